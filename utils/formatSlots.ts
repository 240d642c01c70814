import { formatAngle, formatAzimuth, formatDistance, formatEastWest } from './formatNumbers';
import { formatSkew } from './formatSkew';
import { truncateText } from './text';

import { convertToMagneticDeg, type MagneticField } from '@/geometry/magneticField';
import { isAboveHorizon, type PlannedSlot, type SitePlan } from '@/geometry/sitePlan';
import { computeClearance } from '@/geometry/slotResults';
import type { SlotDetails } from '@/types/slot';

const MAX_SHORT_LABEL_LENGTH = 14;

export interface SlotValues {
  azimuth: string;
  elevation: string;
  skew: string;
  distance: string;
}

/** Labels repeat, so a slot is named by its label and longitude together. */
export function formatSlotName({ label, orbitalLonDeg }: SlotDetails): string {
  // A left-to-right mark keeps the longitude from being reordered into a right-to-left label.
  const separator = /[\u0590-\u08ff]/.test(label) ? '\u200e ' : ' ';
  return `${label}${separator}${formatEastWest(orbitalLonDeg)}`;
}

/** "Thor / Intelsat" becomes "Thor". */
export function shortenSlotLabel(label: string): string {
  return truncateText(label.split(/ [/(]/)[0], MAX_SHORT_LABEL_LENGTH);
}

export function formatSlotValues(planned: PlannedSlot, latDeg: number): SlotValues {
  return {
    azimuth: formatAzimuth(planned.azTrueDeg),
    elevation: formatAngle(planned.elDeg),
    skew: formatSkew(planned.skewDeg, latDeg).short,
    distance: formatDistance(planned.distanceKm),
  };
}

export function formatMagneticBearing(azTrueDeg: number, field: MagneticField): string {
  return formatAzimuth(convertToMagneticDeg(azTrueDeg, field.declinationDeg));
}

/** "144.2° on a compass", which also says so if the declination is manual. */
export function describeCompassBearing(azTrueDeg: number, field: MagneticField): string {
  const suffix = field.isDeclinationManual ? ' (manual declination)' : '';
  return `${formatMagneticBearing(azTrueDeg, field)} on a compass${suffix}`;
}

/** "1.3°E (computed)". */
export function formatDeclination(field: MagneticField): string {
  const origin = field.isDeclinationManual ? 'manual' : 'computed';
  return `${formatEastWest(field.declinationDeg)} (${origin})`;
}

/** Why a slot has its status, with the clearance in degrees. */
export function describeStatus(planned: PlannedSlot, { site, settings }: SitePlan): string {
  const { limit, clearanceDeg } = computeClearance(planned, site.outlines, settings);
  const angle = formatAngle(Math.abs(clearanceDeg));
  const limitName = limit === 'obstruction' ? 'the obstruction' : 'the minimum elevation';

  switch (planned.status) {
    case 'belowHorizon':
      return `${angle} below the horizon, so it cannot be received here.`;
    case 'blocked':
      return limit === 'obstruction'
        ? `Behind the obstruction, by ${angle} of elevation.`
        : `${angle} below the minimum elevation of ${settings.minElevationDeg}°.`;
    case 'marginal':
      return `Clears ${limitName} by only ${angle}, inside the ${settings.marginalMarginDeg}° margin.`;
    case 'clear':
      return `Clears ${limitName} by ${angle}.`;
  }
}

/** Why a slot is not among the planner's nearby slots, or null if it is. */
export function describeChartAbsence(planned: PlannedSlot, arcWindowDeg: number): string | null {
  if (!isAboveHorizon(planned)) return 'Not on the chart: below the horizon from this site';
  return planned.isInWindow ? null : `Not on the chart: outside the ±${arcWindowDeg}° arc window`;
}
