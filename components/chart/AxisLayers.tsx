import type { ReactElement } from 'react';
import { Line, Path, Rect } from 'react-native-svg';

import { ChartText } from './ChartText';

import type { ChartProjection } from '@/geometry/chartProjection';
import type { Tick } from '@/geometry/chartTicks';
import type { ChartPalette } from '@/styles/chartPalettes';
import { type AxisLabel, AXIS_HEIGHT } from '@/utils/axisLabels';

interface LayerProps {
  projection: ChartProjection;
  palette: ChartPalette;
}

interface GridLayerProps extends LayerProps {
  azimuthTicks: readonly Tick[];
  elevationTicks: readonly Tick[];
}

interface AxisLayerProps extends LayerProps {
  labels: readonly AxisLabel[];
  minElevationDeg: number;
}

export function GridLayer({
  azimuthTicks,
  elevationTicks,
  projection,
  palette,
}: GridLayerProps): ReactElement {
  const verticals = azimuthTicks.map(
    ({ position }) => `M${Math.round(position)} 0V${projection.height}`,
  );
  const horizontals = elevationTicks.map(
    ({ position }) => `M0 ${Math.round(position)}H${projection.width}`,
  );
  return <Path d={[...verticals, ...horizontals].join('')} fill="none" stroke={palette.grid} />;
}

/** The minimum-elevation line, the azimuth band under the plot and the labels of both axes. */
export function AxisLayer({
  labels,
  minElevationDeg,
  projection,
  palette,
}: AxisLayerProps): ReactElement {
  const { width, height } = projection;
  const minElevationY = projection.getY(minElevationDeg);
  return (
    <>
      <Line
        x1={0}
        x2={width}
        y1={minElevationY}
        y2={minElevationY}
        stroke={palette.line}
        strokeOpacity={0.65}
        strokeDasharray="4 4"
      />
      <Rect x={0} y={height} width={width} height={AXIS_HEIGHT} fill={palette.axis} />
      {labels.map(({ key, text, rect, isCentered }) => (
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
}
