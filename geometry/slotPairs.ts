import { computeSeparationDeg, normalizeSignedDeg } from './angles';

import type { LookAngles } from '@/types/slot';

export interface SlotPair<Item> {
  first: Item;
  second: Item;
  /** The short way round: 0 to 180. */
  azimuthDifferenceDeg: number;
  /** The great-circle angle between the two slots. */
  separationDeg: number;
}

export function computeSlotPairs<Item extends LookAngles>(
  slots: readonly Item[],
): SlotPair<Item>[] {
  return slots.flatMap((first, index) =>
    slots.slice(index + 1).map((second) => ({
      first,
      second,
      azimuthDifferenceDeg: Math.abs(normalizeSignedDeg(second.azTrueDeg - first.azTrueDeg)),
      separationDeg: computeSeparationDeg(
        first.azTrueDeg,
        first.elDeg,
        second.azTrueDeg,
        second.elDeg,
      ),
    })),
  );
}
