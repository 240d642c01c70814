import { memo, type ReactElement } from 'react';

import { StatusFilter } from './StatusFilter';

import { InteractiveChart } from '@/components/chart/InteractiveChart';
import { getViewSwitchArea } from '@/components/chart/ViewSwitch';
import { Card } from '@/components/common/Card';
import { EmptyState } from '@/components/common/EmptyState';
import { NO_GEOSTATIONARY_VIEW } from '@/constants/messages';
import {
  type ChartProjection,
  findNearestIndex,
  type ScreenPoint,
} from '@/geometry/chartProjection';
import {
  createChartScene,
  fitScene,
  getSkyPoint,
  projectSlots,
  type SlotMarker,
} from '@/geometry/chartScene';
import { isInsideRect } from '@/geometry/labelLayout';
import {
  getChartSlots,
  isAboveHorizon,
  type PlannedSlot,
  type SitePlan,
} from '@/geometry/sitePlan';
import { FINGER_REACH } from '@/styles/layout';
import type { ChartStatus } from '@/types/slot';
import { getReservedAreas, layOutAxes } from '@/utils/axisLabels';
import { layOutSlotLabels } from '@/utils/slotLabels';

interface PlannerChartProps {
  plan: SitePlan;
  plotHeight: number;
  selected: PlannedSlot | undefined;
  statusFilter: ChartStatus | null;
  onSelect: (slotId: string | null) => void;
  onFilter: (status: ChartStatus | null) => void;
}

export const PlannerChart = memo(function PlannerChart(props: PlannerChartProps): ReactElement {
  const { plan, plotHeight, selected, statusFilter, onSelect, onFilter } = props;
  if (!plan.hasView) {
    return (
      <EmptyState
        icon="planet-outline"
        title={NO_GEOSTATIONARY_VIEW}
        message="Beyond about 81° north or south the whole arc is below the horizon. If that is not where the dish is, check the latitude."
      />
    );
  }

  const slots = getChartSlots(plan, selected ? [selected] : []).filter(
    (planned) => !statusFilter || planned.status === statusFilter || planned === selected,
  );
  const scene = createChartScene(plan, slots);

  function selectTappedSlot(point: ScreenPoint, projection: ChartProjection): void {
    const markers = projectSlots(slots, projection);
    const axes = layOutAxes(projection, scene.minElevationDeg);
    const labels = layOutSlotLabels({
      markers,
      selectedSlotId: selected?.slotId ?? null,
      bounds: projection,
      reservedAreas: getReservedAreas(axes, getViewSwitchArea(projection.width)),
    });
    const label = labels.find(({ rect }) => isInsideRect(point, rect));
    const marker: SlotMarker | undefined = markers[findNearestIndex(markers, point, FINGER_REACH)];
    onSelect(label?.request.slotId ?? marker?.planned.slotId ?? null);
  }

  return (
    <Card isFlush>
      <InteractiveChart
        scene={scene}
        fittedViewport={fitScene(scene)}
        focusPoint={selected && isAboveHorizon(selected) ? getSkyPoint(selected) : null}
        plotHeight={plotHeight}
        selectedSlotId={selected?.slotId}
        onTap={selectTappedSlot}
      />
      <StatusFilter slots={plan.nearbySlots} value={statusFilter} onChange={onFilter} />
    </Card>
  );
});
