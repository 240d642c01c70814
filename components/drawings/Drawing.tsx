import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { ChartText } from '@/components/chart/ChartText';
import { useColorTokens } from '@/context/ColorTokensContext';
import type { ColorName } from '@/styles/colorTokens';
import { ROW_RADIUS } from '@/styles/layout';

interface DrawingProps {
  /** Describes the drawing to a screen reader. */
  label: string;
  /** The view box is always 280 wide. */
  height?: number;
  children: ReactNode;
}

interface ShapeProps {
  d: string;
  stroke?: ColorName;
  fill?: ColorName;
  width?: number;
  isDashed?: boolean;
  transform?: string;
}

const VIEW_BOX_WIDTH = 280;

/** The tinted panel of an explanatory drawing. */
export function Drawing({ label, height = 120, children }: DrawingProps): ReactElement {
  const colors = useColorTokens();
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.panel, { backgroundColor: colors.tile }]}
    >
      <Svg width="100%" height={height * 1.1} viewBox={`0 0 ${VIEW_BOX_WIDTH} ${height}`}>
        {children}
      </Svg>
    </View>
  );
}

export function Shape({
  d,
  stroke,
  fill,
  width = 2,
  isDashed,
  transform,
}: ShapeProps): ReactElement {
  const colors = useColorTokens();
  return (
    <Path
      d={d}
      transform={transform}
      fill={fill ? colors[fill] : 'none'}
      stroke={stroke ? colors[stroke] : 'none'}
      strokeWidth={width}
      strokeDasharray={isDashed ? '3 5' : undefined}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

export function Annotation({
  x,
  y,
  children,
}: {
  x: number;
  y: number;
  children: string;
}): ReactElement {
  return (
    <ChartText x={x} y={y} fill={useColorTokens().secondaryText}>
      {children}
    </ChartText>
  );
}

/** A dish in side view, facing right, with the middle of its rim at x, y. The rim is 28 high. */
export function DishSymbol({
  x,
  y,
  tiltDeg = 0,
}: {
  x: number;
  y: number;
  tiltDeg?: number;
}): ReactElement {
  return (
    <Shape
      d="M0 -14Q-14 0 0 14ZM0 14L13 6"
      stroke="heading"
      fill="card"
      transform={`translate(${x} ${y}) rotate(${-tiltDeg})`}
    />
  );
}

/** A tree whose trunk stands at x, y. */
export function TreeSymbol({
  x,
  y,
  scale = 1,
}: {
  x: number;
  y: number;
  scale?: number;
}): ReactElement {
  const transform = `translate(${x} ${y}) scale(${scale})`;
  return (
    <>
      <Shape d="M0 0V-26" stroke="secondaryText" width={4} transform={transform} />
      <Shape
        d="M-14 -22A14 14 0 0 1 -19 -48A19 20 0 1 1 19 -48A14 14 0 0 1 14 -22Z"
        stroke="clear"
        fill="clearTint"
        transform={transform}
      />
    </>
  );
}

const styles = StyleSheet.create({
  panel: { borderRadius: ROW_RADIUS, overflow: 'hidden' },
});
