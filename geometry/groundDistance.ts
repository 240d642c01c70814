import { computeSeparationDeg, RAD_PER_DEG } from './angles';

import type { GeoPosition } from '@/types/sky';

const MEAN_EARTH_RADIUS_M = 6_371_000;

export function computeGroundDistanceM(from: GeoPosition, to: GeoPosition): number {
  const centralAngleDeg = computeSeparationDeg(from.lon, from.lat, to.lon, to.lat);
  return centralAngleDeg * RAD_PER_DEG * MEAN_EARTH_RADIUS_M;
}
