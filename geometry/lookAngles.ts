import { DEG_PER_RAD, normalizeSignedDeg, RAD_PER_DEG } from './angles';

import type { GeoPosition } from '@/types/sky';
import type { LookAngles } from '@/types/slot';

// Bound once: an interpreter such as Hermes repeats the lookup of Math on every call.
const { atan, atan2, cos, sin, sqrt } = Math;

const ORBIT_RADIUS_KM = 42164;
const EARTH_RADIUS_KM = 6378;
const RADIUS_RATIO = 0.15127;
const RADIUS_SQUARE_SUM = ORBIT_RADIUS_KM ** 2 + EARTH_RADIUS_KM ** 2;
const RADIUS_DOUBLE_PRODUCT = 2 * ORBIT_RADIUS_KM * EARTH_RADIUS_KM;

const NEAR_EQUATOR_LAT_DEG = 0.5;
const ALMOST_OVERHEAD_EL_DEG = 85;

/**
 * Look angles on a spherical Earth. Delta is the slot's longitude relative to the site; beta is
 * the central angle between the site and the sub-satellite point. At the zenith the azimuth is
 * 180° and the skew is 0°.
 */
export function computeLookAngles(site: GeoPosition, orbitalLonDeg: number): LookAngles {
  // Adding 0 converts −0 to 0, which atan2 and the division below would read as southern.
  const latRad = site.lat * RAD_PER_DEG + 0;
  const deltaRad = normalizeSignedDeg(orbitalLonDeg - site.lon) * RAD_PER_DEG;
  const sinLat = sin(latRad);
  const cosLat = cos(latRad);
  const sinDelta = sin(deltaRad);
  const cosDelta = cos(deltaRad);
  const cosBeta = cosLat * cosDelta;
  // atan2(tan Δ, sin φ) gives the same angle for visible slots but is 180° off for |Δ| > 90°.
  const azDeg = 180 - atan2(sinDelta, sinLat * cosDelta) * DEG_PER_RAD;

  return {
    azTrueDeg: azDeg < 360 ? azDeg : 0,
    elDeg: atan((cosBeta - RADIUS_RATIO) / sqrt(1 - cosBeta * cosBeta)) * DEG_PER_RAD,
    skewDeg: sinDelta === 0 ? 0 : atan((sinDelta * cosLat) / sinLat) * DEG_PER_RAD,
    distanceKm: sqrt(RADIUS_SQUARE_SUM - RADIUS_DOUBLE_PRODUCT * cosBeta),
  };
}

/** The |Δ| at which the arc meets the horizon, or null if no part of the arc is above it. */
export function computeHorizonDeltaDeg(latDeg: number): number | null {
  const cosDelta = RADIUS_RATIO / cos(latDeg * RAD_PER_DEG);
  return cosDelta > 1 ? null : Math.acos(cosDelta) * DEG_PER_RAD;
}

export function isNearEquator(latDeg: number): boolean {
  return Math.abs(latDeg) < NEAR_EQUATOR_LAT_DEG;
}

export function isAlmostOverhead(elDeg: number): boolean {
  return elDeg > ALMOST_OVERHEAD_EL_DEG;
}
