import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { ChartText } from '@/components/chart/ChartText';
import { useColorTokens } from '@/context/ColorTokensContext';
import { computeTurnDeg } from '@/geometry/heading';
import { buildArcPath, buildPolylinePath, getPolarPoint } from '@/geometry/svgPaths';
import { useAlignState } from '@/hooks/useStoreState';
import { selectHeadingDeg } from '@/stores/alignStore';
import { findCompassPoint, formatHeading } from '@/utils/formatNumbers';

const SIZE = 256;
const CENTER = { x: 0, y: 0 };
const FACE_RADIUS = 108;
const TARGET_RADIUS = 118;
const LABEL_RADIUS = 82;

function listAngles(stepDeg: number): number[] {
  return Array.from({ length: 360 / stepDeg }, (_, index) => index * stepDeg);
}

function buildTicksPath(stepDeg: number, length: number): string {
  return listAngles(stepDeg)
    .map((angleDeg) =>
      buildPolylinePath([
        getPolarPoint(CENTER, FACE_RADIUS, angleDeg),
        getPolarPoint(CENTER, FACE_RADIUS - length, angleDeg),
      ]),
    )
    .join('');
}

const MINOR_TICKS_PATH = buildTicksPath(5, 5);
const MAJOR_TICKS_PATH = buildTicksPath(30, 11);
const LABEL_ANGLES_DEG = listAngles(30);

/** The card turns under a fixed pointer. Labels are moved and not rotated, so they stay upright. */
export function CompassDial({ targetAzDeg }: { targetAzDeg: number }): ReactElement {
  const colors = useColorTokens();
  const headingDeg = useAlignState(selectHeadingDeg);
  const dialDeg = headingDeg ?? 0;
  const turnDeg = computeTurnDeg(dialDeg, targetAzDeg);
  const target = getPolarPoint(CENTER, TARGET_RADIUS, turnDeg);
  const headingText = headingDeg === null ? '–' : formatHeading(headingDeg);

  return (
    <View
      accessible
      role="img"
      aria-label={headingDeg === null ? 'No heading' : `Heading ${headingText}`}
      style={styles.dial}
    >
      <Svg width={SIZE} height={SIZE} viewBox={`${-SIZE / 2} ${-SIZE / 2} ${SIZE} ${SIZE}`}>
        <Circle r={FACE_RADIUS} fill={colors.tile} />
        <Circle r={54} fill={colors.card} />
        <Path d={MINOR_TICKS_PATH} stroke={colors.inputBorder} transform={`rotate(${-dialDeg})`} />
        <Path
          d={MAJOR_TICKS_PATH}
          stroke={colors.secondaryText}
          strokeWidth={2}
          transform={`rotate(${-dialDeg})`}
        />
        {LABEL_ANGLES_DEG.map((angleDeg) => {
          const compassPoint = findCompassPoint(angleDeg);
          const pointColor = angleDeg === 0 ? colors.blocked : colors.heading;
          return (
            <ChartText
              key={angleDeg}
              {...getPolarPoint(CENTER, LABEL_RADIUS, angleDeg - dialDeg)}
              fill={compassPoint ? pointColor : colors.secondaryText}
              fontSize={compassPoint ? 16 : 12}
            >
              {compassPoint ?? String(angleDeg)}
            </ChartText>
          );
        })}
        {headingDeg !== null && (
          <Path
            d={buildArcPath(CENTER, TARGET_RADIUS, 0, turnDeg)}
            fill="none"
            stroke={colors.accent}
            strokeWidth={5}
          />
        )}
        <Circle
          cx={target.x}
          cy={target.y}
          r={8}
          fill={colors.accent}
          stroke={colors.card}
          strokeWidth={2}
        />
        {headingDeg !== null && (
          <Path d="M-8 -127H8L0 -101Z" fill={colors.link} stroke={colors.card} />
        )}
        <ChartText x={0} y={-20} fill={colors.secondaryText} fontSize={12}>
          Heading
        </ChartText>
        <ChartText x={0} y={7} fill={colors.heading} fontSize={32}>
          {headingText}
        </ChartText>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  dial: { alignSelf: 'center', marginBottom: -12 },
});
