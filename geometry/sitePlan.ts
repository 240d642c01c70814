import { normalizeSignedDeg } from './angles';
import { type ArcCurve, computeArcCurve } from './arcCurve';
import { computeSlotResults } from './slotResults';

import type { Settings } from '@/types/settings';
import type { Site } from '@/types/site';
import type { Slot, SlotResult, SlotStatus } from '@/types/slot';

export interface PlannedSlot extends SlotResult {
  slot: Slot;
  /** The slot's longitude relative to the site; east is positive. */
  deltaLonDeg: number;
  isInWindow: boolean;
  isPinned: boolean;
}

export interface SitePlan {
  site: Site;
  settings: Settings;
  arc: ArcCurve;
  hasView: boolean;
  /** Every slot that is not hidden. */
  slots: PlannedSlot[];
  /** Above the horizon and inside the arc window. */
  nearbySlots: PlannedSlot[];
  /** In pin order, whatever their status. */
  pinnedSlots: PlannedSlot[];
  /** Above the horizon and outside the arc window. */
  outsideWindowCount: number;
}

/** Absorbs binary rounding, so that a slot exactly on the window's edge is inside it. */
const WINDOW_TOLERANCE_DEG = 1e-9;

export function computeSitePlan(
  site: Site,
  allSlots: readonly Slot[],
  settings: Settings,
): SitePlan {
  const shownSlots = allSlots.filter((slot) => !slot.hidden);
  const results = computeSlotResults({
    site,
    slots: shownSlots,
    outlines: site.outlines,
    settings,
  });
  const slots = results.map((result, index): PlannedSlot => {
    const slot = shownSlots[index];
    const deltaLonDeg = normalizeSignedDeg(slot.orbitalLonDeg - site.lon);
    return Object.assign(result, {
      slot,
      deltaLonDeg,
      isInWindow: Math.abs(deltaLonDeg) <= settings.arcWindowDeg + WINDOW_TOLERANCE_DEG,
      isPinned: site.pinnedSlotIds.includes(slot.id),
    });
  });
  const aboveHorizonSlots = slots.filter(isAboveHorizon);
  const nearbySlots = aboveHorizonSlots.filter((planned) => planned.isInWindow);
  const arc = computeArcCurve(site.lat, settings.arcWindowDeg);

  return {
    site,
    settings,
    arc,
    hasView: arc.points.length > 0,
    slots,
    nearbySlots,
    pinnedSlots: site.pinnedSlotIds.flatMap((slotId) => findPlannedSlot(slots, slotId) ?? []),
    outsideWindowCount: aboveHorizonSlots.length - nearbySlots.length,
  };
}

export function isAboveHorizon(result: SlotResult): boolean {
  return result.status !== 'belowHorizon';
}

export function findPlannedSlot(
  slots: readonly PlannedSlot[],
  slotId: string | null | undefined,
): PlannedSlot | undefined {
  return slots.find((planned) => planned.slotId === slotId);
}

/** Highest first. */
export function sortByElevation(slots: readonly PlannedSlot[]): PlannedSlot[] {
  return [...slots].sort((a, b) => b.elDeg - a.elDeg);
}

/** The nearby slots, plus each of extraSlots that is above the horizon but outside the window. */
export function getChartSlots(plan: SitePlan, extraSlots: readonly PlannedSlot[]): PlannedSlot[] {
  const outsideSlots = extraSlots.filter((planned) => !planned.isInWindow);
  return [...plan.nearbySlots, ...outsideSlots.filter(isAboveHorizon)];
}

/** The slots to the left and right of the selected one on the chart. */
export function findNeighborSlots(
  plan: SitePlan,
  selected: PlannedSlot,
): { previous: PlannedSlot | undefined; next: PlannedSlot | undefined } {
  // East is on the left when facing south, and on the right when facing north.
  const direction = plan.site.lat >= 0 ? -1 : 1;
  const ordered = getChartSlots(plan, [selected]).sort(
    (a, b) => direction * (a.deltaLonDeg - b.deltaLonDeg),
  );
  const index = ordered.indexOf(selected);
  if (index === -1) return { previous: undefined, next: undefined };
  return { previous: ordered[index - 1], next: ordered[index + 1] };
}

export function countByStatus(slots: readonly PlannedSlot[], status: SlotStatus): number {
  return slots.filter((planned) => planned.status === status).length;
}
