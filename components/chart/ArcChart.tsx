import { type ReactElement, type ReactNode, useMemo } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import { ArcLayer } from './ArcLayer';
import { AxisLayer, GridLayer } from './AxisLayers';
import { LabelLayer } from './LabelLayer';
import { MarkerLayer } from './MarkerLayer';
import { ObstructionLayer } from './ObstructionLayer';
import { SkyBackground } from './SkyBackground';

import { CHART_STATUSES } from '@/constants/statuses';
import type { ChartProjection } from '@/geometry/chartProjection';
import { type ChartScene, projectSlots } from '@/geometry/chartScene';
import type { Rect } from '@/geometry/labelLayout';
import { buildObstructionPaths } from '@/geometry/obstructionPaths';
import { countByStatus } from '@/geometry/sitePlan';
import type { ChartPalette } from '@/styles/chartPalettes';
import { AXIS_HEIGHT, getReservedAreas, layOutAxes } from '@/utils/axisLabels';
import { layOutSlotLabels } from '@/utils/slotLabels';

export interface ArcChartProps {
  scene: ChartScene;
  projection: ChartProjection;
  palette: ChartPalette;
  selectedSlotId?: string | null;
  hidesSlotLabels?: boolean;
  /** The area of a control on top of the chart, which labels avoid. */
  controlArea?: Rect;
  /** Enlarges the whole drawing, for print. */
  scale?: number;
  /** SVG elements above all other layers. */
  children?: ReactNode;
}

/** Markers shrink as the view widens, so that neighbors stay apart. */
function getMarkerRadius({ pixelsPerAzDeg }: ChartProjection): number {
  return pixelsPerAzDeg < 1.6 ? 3.6 : 4.6;
}

function describeScene({ slots }: ChartScene): string {
  const counts = CHART_STATUSES.map((status) => `${countByStatus(slots, status)} ${status}`);
  return `Arc diagram: ${counts.join(', ')}`;
}

export function ArcChart(props: ArcChartProps): ReactElement {
  const {
    scene,
    projection,
    palette,
    selectedSlotId = null,
    hidesSlotLabels,
    controlArea,
    scale = 1,
  } = props;
  const width = projection.width;
  const height = projection.height + AXIS_HEIGHT;
  const axes = useMemo(
    () => layOutAxes(projection, scene.minElevationDeg),
    [projection, scene.minElevationDeg],
  );
  const markers = projectSlots(scene.slots, projection);
  const reservedAreas = getReservedAreas(axes, controlArea);
  const slotLabels = hidesSlotLabels
    ? []
    : layOutSlotLabels({ markers, selectedSlotId, bounds: projection, reservedAreas });

  return (
    <View accessible role="img" aria-label={describeScene(scene)} collapsable={false}>
      <SkyBackground palette={palette} />
      <View>
        <Svg width={width * scale} height={height * scale} viewBox={`0 0 ${width} ${height}`}>
          <GridLayer axes={axes} projection={projection} palette={palette} />
          <ObstructionLayer
            paths={buildObstructionPaths(scene.edges, projection)}
            palette={palette}
          />
          <ArcLayer arc={scene.arc} projection={projection} palette={palette} />
          <LabelLayer labels={slotLabels} palette={palette} />
          <MarkerLayer
            markers={markers}
            radius={getMarkerRadius(projection)}
            palette={palette}
            selectedSlotId={selectedSlotId}
          />
          <AxisLayer axes={axes} projection={projection} palette={palette} />
          {props.children}
        </Svg>
      </View>
    </View>
  );
}
