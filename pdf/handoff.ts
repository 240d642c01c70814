import {
  ALMOST_OVERHEAD,
  FULL_DISCLAIMER,
  MAGNETIC_MODEL_EXPIRED,
  NO_GEOSTATIONARY_VIEW,
  OBSTRUCTIONS_NOT_CHECKED,
  SKEW_CAVEAT,
  SKEW_VIEWPOINT,
} from '@/constants/messages';
import { OUTLINE_KIND_LABELS } from '@/constants/outlineKinds';
import { computeFaceAngleDeg } from '@/geometry/dishFace';
import { isLowConfidence } from '@/geometry/heading';
import { isAlmostOverhead } from '@/geometry/lookAngles';
import type { MagneticField } from '@/geometry/magneticField';
import type { PlannedSlot, SitePlan } from '@/geometry/sitePlan';
import type { HeadingReading } from '@/types/heading';
import type { Dish } from '@/types/site';
import type { SlotStatus } from '@/types/slot';
import { formatDate, formatDateTime } from '@/utils/formatDates';
import { formatHeadingSource } from '@/utils/formatHeading';
import { formatAccuracy, formatAngle, formatAzimuth, formatPosition } from '@/utils/formatNumbers';
import { formatSkew } from '@/utils/formatSkew';
import {
  describeStatus,
  formatDeclination,
  formatMagneticBearing,
  formatSlotName,
  formatSlotValues,
} from '@/utils/formatSlots';

export interface HandoffField {
  label: string;
  value: string;
  /** True if the value needs a wider table column. */
  isWide?: boolean;
}

export interface HandoffSlot {
  id: string;
  name: string;
  status: SlotStatus;
  /** The same labels, in the same order, for every slot of a handoff. */
  fields: HandoffField[];
  remarks: string;
}

/** The text of a handoff. The preview and the PDF both render it, so they cannot disagree. */
export interface Handoff {
  siteName: string;
  position: string;
  date: string;
  slots: HandoffSlot[];
  /** Explains the slot table, or says that it is empty. */
  slotsCaption: string;
  basis: HandoffField[];
  outlines: { title: string; vertices: string[] }[];
  /** Explains the vertices, or says that there are none. */
  outlinesCaption: string;
  note: string;
  disclaimer: string;
}

interface HandoffInput {
  plan: SitePlan;
  field: MagneticField;
  reading: HeadingReading | null;
  date: Date;
}

function createSlot(planned: PlannedSlot, plan: SitePlan, field: MagneticField): HandoffSlot {
  const { lat, dish } = plan.site;
  const values = formatSlotValues(planned, lat);
  const skew = formatSkew(planned.skewDeg, lat);
  const fields: HandoffField[] = [
    { label: 'Azimuth (true)', value: values.azimuth },
    { label: 'Azimuth (magnetic)', value: formatMagneticBearing(planned.azTrueDeg, field) },
    { label: 'Elevation', value: values.elevation },
    { label: 'Skew, from behind', value: skew.full, isWide: true },
    { label: 'Distance', value: values.distance },
  ];
  if (dish) {
    fields.push({
      label: 'Face angle',
      value: formatAngle(computeFaceAngleDeg(planned.elDeg, dish)),
    });
  }
  const remarks = [describeStatus(planned, plan)];
  if (skew.facingDirection) remarks.push(`Facing the dish, the skew is ${skew.facingDirection}.`);
  if (isAlmostOverhead(planned.elDeg)) remarks.push(`${ALMOST_OVERHEAD}.`);

  return {
    id: planned.slotId,
    name: formatSlotName(planned.slot),
    status: planned.status,
    fields,
    remarks: remarks.join(' '),
  };
}

function describeSlots({ hasView, pinnedSlots }: SitePlan): string {
  if (!hasView) return `${NO_GEOSTATIONARY_VIEW} from this site.`;
  if (pinnedSlots.length === 0) return 'No slots pinned.';
  return `${SKEW_VIEWPOINT} ${SKEW_CAVEAT}`;
}

function describeReading(reading: HeadingReading | null, field: MagneticField): string {
  if (!reading) return 'not measured';
  const confidence = isLowConfidence(reading) ? ' · low confidence' : '';
  const time = formatDateTime(new Date(reading.at));
  return `${formatHeadingSource(reading, field)}${confidence} · last reading ${time}`;
}

function describeDish({ offsetDeg, isInverted }: Dish): string {
  const mounting = isInverted ? ', mounted upside down' : '';
  return `${formatAngle(offsetDeg)}${mounting}. Face angle is the rim’s tilt back from upright.`;
}

function createBasis({ plan, field, reading }: HandoffInput): HandoffField[] {
  const { site, settings } = plan;
  const expiry = field.isDeclinationExpired ? `. ${MAGNETIC_MODEL_EXPIRED}` : '';
  return [
    { label: 'Heading source', value: describeReading(reading, field) },
    { label: 'Declination', value: formatDeclination(field) + expiry },
    { label: 'Minimum elevation', value: `${settings.minElevationDeg}°` },
    { label: 'Marginal margin', value: `${settings.marginalMarginDeg}°` },
    { label: 'Arc window', value: `±${settings.arcWindowDeg}°` },
    ...(site.dish ? [{ label: 'Dish offset', value: describeDish(site.dish) }] : []),
  ];
}

export function createHandoff(input: HandoffInput): Handoff {
  const { plan, field, date } = input;
  const { site } = plan;
  const accuracy =
    site.locationAccuracyM === null ? 'entered by hand' : formatAccuracy(site.locationAccuracyM);

  return {
    siteName: site.name,
    position: `${formatPosition(site)} (${accuracy})`,
    date: formatDate(date),
    slots: plan.pinnedSlots.map((planned) => createSlot(planned, plan, field)),
    slotsCaption: describeSlots(plan),
    basis: createBasis(input),
    outlines: site.outlines.map(({ kind, vertices }, index) => ({
      title: `${OUTLINE_KIND_LABELS[kind]} ${index + 1}`,
      vertices: vertices.map(
        ({ azDeg, elDeg }) => `${formatAzimuth(azDeg)} / ${formatAngle(elDeg)}`,
      ),
    })),
    outlinesCaption:
      site.outlines.length === 0
        ? `${OBSTRUCTIONS_NOT_CHECKED}. “Clear” says nothing about trees or buildings.`
        : 'Points are true azimuth / elevation. A skyline blocks the sky below it, an overhang the sky above.',
    note: site.note.trim(),
    disclaimer: FULL_DISCLAIMER,
  };
}
