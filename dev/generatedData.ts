import { MAX_VERTEX_COUNT } from '@/constants/limits';
import { getCenterAzimuthDeg } from '@/geometry/chartViewport';
import { roundVertex } from '@/geometry/vertexEditing';
import type { AppStores } from '@/stores/appStores';
import type { Outline } from '@/types/sky';

function createJaggedSkyline(latDeg: number, vertexCount: number): Outline {
  const vertices = Array.from({ length: vertexCount }, (_, index) =>
    roundVertex({
      azDeg: getCenterAzimuthDeg(latDeg) - 55 + (110 * index) / (vertexCount - 1),
      elDeg: 14 + ((index * 11) % 23),
    }),
  );
  return { kind: 'skyline', vertices };
}

/** Deterministic bulk data for the scale measurements. The newest site is in London and has a full outline. */
export function insertGeneratedData(
  { siteStore, slotStore }: AppStores,
  siteCount: number,
  userSlotCount: number,
): void {
  for (let index = 0; index < userSlotCount; index++) {
    slotStore
      .getState()
      .createSlot({ label: `Own slot ${index + 1}`, orbitalLonDeg: ((index * 137.5) % 360) - 180 });
  }

  const { createSite, savePins, saveOutlines } = siteStore.getState();
  for (let index = siteCount - 1; index >= 0; index--) {
    const lat = ((111.5 + index * 37) % 120) - 60;
    const lon = ((179.9 + index * 71) % 360) - 180;
    const note = `Job ${index + 1}. Chimney mount, cable through the loft.`;
    const { id } = createSite({
      name: `Site ${index + 1}`,
      lat,
      lon,
      note,
      locationAccuracyM: null,
    });
    savePins(id, ['e028.2', 'e019.2']);
    saveOutlines(id, [createJaggedSkyline(lat, index === 0 ? MAX_VERTEX_COUNT : 2 + (index % 7))]);
  }
}
