import { formatEastWest } from './formatNumbers';
import { formatSlotName, shortenSlotLabel } from './formatSlots';

import type { Size } from '@/geometry/chartProjection';
import type { SlotMarker } from '@/geometry/chartScene';
import {
  type LabelRequest,
  layOutLabels,
  type PlacedLabel,
  type Rect,
} from '@/geometry/labelLayout';

export const LABEL_FONT_SIZE = 11;

export interface SlotLabelRequest extends LabelRequest {
  slotId: string;
  text: string;
  variant: 'selected' | 'pinned' | 'longitude';
}

export type SlotLabel = PlacedLabel<SlotLabelRequest>;

interface SlotLabelsInput {
  markers: readonly SlotMarker[];
  selectedSlotId: string | null;
  /** False labels only the pinned and selected slots. */
  hasLongitudes?: boolean;
  bounds: Size;
  reservedAreas: readonly Rect[];
}

const PILL_SIZE = { paddingX: 8, height: 20 };
/** Wide enough for "179.6°W". */
const LONGITUDE_SIZE = { width: 43, height: 12 };

/** An upper estimate for a bold font: SVG text cannot be measured synchronously on a phone. */
export function estimateTextWidth(text: string, fontSize: number): number {
  const wideCount = text.match(/[MWmw@%…\u0590-\uffff]/g)?.length ?? 0;
  const narrowCount = text.match(/[ .,'’°filtrI]/g)?.length ?? 0;
  return fontSize * (text.length * 0.64 + wideCount * 0.45 - narrowCount * 0.24);
}

function createPillRequests(
  markers: readonly SlotMarker[],
  selectedSlotId: string | null,
): SlotLabelRequest[] {
  const shortLabels = markers.map((marker) => shortenSlotLabel(marker.planned.slot.label));
  return markers.map((marker, index) => {
    const { slot } = marker.planned;
    const shortLabel = shortLabels[index];
    const isShared = shortLabels.filter((label) => label === shortLabel).length > 1;
    const text = isShared ? formatSlotName({ ...slot, label: shortLabel }) : shortLabel;
    return {
      slotId: slot.id,
      text,
      variant: slot.id === selectedSlotId ? 'selected' : 'pinned',
      anchor: marker,
      width: estimateTextWidth(text, LABEL_FONT_SIZE) + 2 * PILL_SIZE.paddingX,
      height: PILL_SIZE.height,
      isRequired: true,
    };
  });
}

function createLongitudeRequest(marker: SlotMarker): SlotLabelRequest {
  return {
    slotId: marker.planned.slotId,
    text: formatEastWest(marker.planned.slot.orbitalLonDeg),
    variant: 'longitude',
    anchor: marker,
    width: LONGITUDE_SIZE.width,
    height: LONGITUDE_SIZE.height,
    isRequired: false,
  };
}

/** Names the pinned and selected slots, then adds the longitudes of the others where they fit. */
export function layOutSlotLabels(input: SlotLabelsInput): SlotLabel[] {
  const { markers, selectedSlotId, hasLongitudes = true, bounds, reservedAreas } = input;
  const hasPill = ({ planned }: SlotMarker): boolean =>
    planned.isPinned || planned.slotId === selectedSlotId;
  const pillMarkers = markers.filter(hasPill).sort((a, b) => a.x - b.x);
  const requests = [
    ...createPillRequests(pillMarkers, selectedSlotId),
    ...markers.filter((marker) => hasLongitudes && !hasPill(marker)).map(createLongitudeRequest),
  ];
  return layOutLabels({ requests, bounds, reservedAreas, markers });
}
