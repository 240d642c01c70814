import type { ArcCurve } from './arcCurve';
import { type ChartProjection, isOnScreen, type ScreenPoint } from './chartProjection';
import { fitViewport, getCenterAzimuthDeg, type Viewport } from './chartViewport';
import { createEdgeIndex } from './edgeIndex';
import { buildOutlineEdges, type OutlineEdge } from './outlineEdges';
import { getChartSlots, type PlannedSlot, type SitePlan } from './sitePlan';
import { computeStatus } from './slotResults';

import type { Outline, SkyPoint } from '@/types/sky';
import type { LookAngles } from '@/types/slot';

/** Everything that a chart draws, in sky coordinates. */
export interface ChartScene {
  centerAzDeg: number;
  minElevationDeg: number;
  arc: ArcCurve;
  edges: OutlineEdge[];
  slots: readonly PlannedSlot[];
}

export interface SlotMarker extends ScreenPoint {
  planned: PlannedSlot;
}

export function createChartScene(
  plan: SitePlan,
  slots: readonly PlannedSlot[],
  outlines: readonly Outline[] = plan.site.outlines,
): ChartScene {
  return {
    centerAzDeg: getCenterAzimuthDeg(plan.site.lat),
    minElevationDeg: plan.settings.minElevationDeg,
    arc: plan.arc,
    edges: buildOutlineEdges(outlines),
    slots,
  };
}

export function getSkyPoint({ azTrueDeg, elDeg }: LookAngles): SkyPoint {
  return { azDeg: azTrueDeg, elDeg };
}

/** A viewport that contains the arc window, the scene's slots and extraPoints. */
export function fitScene(scene: ChartScene, extraPoints: readonly SkyPoint[] = []): Viewport {
  const slotPoints = scene.slots.map(getSkyPoint);
  return fitViewport(scene.centerAzDeg, [...scene.arc.windowPoints, ...slotPoints, ...extraPoints]);
}

/** The markers of the slots that are inside the plot. */
export function projectSlots(
  slots: readonly PlannedSlot[],
  projection: ChartProjection,
): SlotMarker[] {
  const markers: SlotMarker[] = [];
  for (const planned of slots) {
    const point = projection.projectPoint(planned.azTrueDeg, planned.elDeg);
    if (isOnScreen(point, projection)) markers.push({ x: point.x, y: point.y, planned });
  }
  return markers;
}

/** The nearby slots with the statuses that they would have behind unsaved outlines. */
export function createDraftScene(plan: SitePlan, outlines: readonly Outline[]): ChartScene {
  const scene = createChartScene(plan, [], outlines);
  const edgeIndex = createEdgeIndex(scene.edges);
  const slots = plan.nearbySlots.map((planned) => {
    const status = computeStatus(planned.azTrueDeg, planned.elDeg, edgeIndex, plan.settings);
    return status === planned.status ? planned : { ...planned, status };
  });
  return { ...scene, slots };
}

/** The nearby slots and every pin above the horizon, even outside the arc window. */
export function createSceneWithPins(plan: SitePlan): ChartScene {
  return createChartScene(plan, getChartSlots(plan, plan.pinnedSlots));
}
