import { memo, type ReactElement } from 'react';

import { StatusFilter } from './StatusFilter';

import { InteractiveChart } from '@/components/chart/InteractiveChart';
import { Card } from '@/components/common/Card';
import { EmptyState } from '@/components/common/EmptyState';
import { NO_GEOSTATIONARY_VIEW } from '@/constants/messages';
import {
  type ChartProjection,
  findNearestIndex,
  type ScreenPoint,
} from '@/geometry/chartProjection';
import { createChartScene, fitScene, getSkyPoint, projectSlots } from '@/geometry/chartScene';
import {
  getChartSlots,
  isAboveHorizon,
  type PlannedSlot,
  type SitePlan,
} from '@/geometry/sitePlan';
import { FINGER_REACH } from '@/styles/layout';
import type { ChartStatus } from '@/types/slot';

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

  function selectNearestSlot(point: ScreenPoint, projection: ChartProjection): void {
    const markers = projectSlots(slots, projection);
    const index = findNearestIndex(markers, point, FINGER_REACH);
    onSelect(index === -1 ? null : markers[index].planned.slotId);
  }

  return (
    <Card isFlush>
      <InteractiveChart
        scene={scene}
        fittedViewport={fitScene(scene)}
        focusPoint={selected && isAboveHorizon(selected) ? getSkyPoint(selected) : null}
        plotHeight={plotHeight}
        selectedSlotId={selected?.slotId}
        onTap={selectNearestSlot}
      />
      <StatusFilter slots={plan.nearbySlots} value={statusFilter} onChange={onFilter} />
    </Card>
  );
});
