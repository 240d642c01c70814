import { memo, type ReactElement } from 'react';
import { Line, Path, Rect } from 'react-native-svg';

import { ChartText } from './ChartText';

import type { ChartProjection } from '@/geometry/chartProjection';
import type { ChartPalette } from '@/styles/chartPalettes';
import { type Axes, AXIS_HEIGHT } from '@/utils/axisLabels';

interface AxisLayerProps {
  axes: Axes;
  projection: ChartProjection;
  palette: ChartPalette;
}

export const GridLayer = memo(function GridLayer({
  axes,
  projection,
  palette,
}: AxisLayerProps): ReactElement {
  const verticals = axes.azimuthTicks.map(
    ({ position }) => `M${Math.round(position)} 0V${projection.height}`,
  );
  const horizontals = axes.elevationTicks.map(
    ({ position }) => `M0 ${Math.round(position)}H${projection.width}`,
  );
  return <Path d={[...verticals, ...horizontals].join('')} fill="none" stroke={palette.grid} />;
});

/** The minimum-elevation line, the azimuth band under the plot and the labels of both axes. */
export const AxisLayer = memo(function AxisLayer({
  axes,
  projection,
  palette,
}: AxisLayerProps): ReactElement {
  const { width, height } = projection;
  return (
    <>
      <Line
        x1={0}
        x2={width}
        y1={axes.minElevationY}
        y2={axes.minElevationY}
        stroke={palette.line}
        strokeOpacity={0.65}
        strokeDasharray="4 4"
      />
      <Rect x={0} y={height} width={width} height={AXIS_HEIGHT} fill={palette.axis} />
      {[...axes.elevationLabels, ...axes.azimuthLabels].map(({ key, text, rect, isCentered }) => (
        <ChartText
          key={key}
          x={isCentered ? rect.x + rect.width / 2 : rect.x}
          y={rect.y + rect.height / 2}
          textAnchor={isCentered ? 'middle' : 'start'}
          fill={palette.text}
        >
          {text}
        </ChartText>
      ))}
    </>
  );
});
