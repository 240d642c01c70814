import { normalizeAzimuthDeg, roundTo } from '@/geometry/angles';
import type { LengthUnit } from '@/types/settings';
import type { GeoPosition } from '@/types/sky';

const COMPASS_POINTS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'];

/** "25.4°" or "−5.0°"; never "−0.0°". */
export function formatAngle(angleDeg: number): string {
  return `${roundTo(angleDeg, 1).toFixed(1).replace('-', '−')}°`;
}

/** "145.5°"; never "360.0°". */
export function formatAzimuth(azDeg: number): string {
  return formatAngle(roundTo(normalizeAzimuthDeg(azDeg), 1) % 360);
}

/** "133°"; never "360°". */
export function formatHeading(headingDeg: number): string {
  return `${Math.round(normalizeAzimuthDeg(headingDeg)) % 360}°`;
}

/** The compass point at exactly azDeg, or undefined between points. */
export function findCompassPoint(azDeg: number): string | undefined {
  return COMPASS_POINTS[azDeg / 45];
}

export function formatInteger(value: number): string {
  return String(Math.round(value)).replace(/\B(?=(\d{3})+$)/g, ',');
}

export function formatDistance(distanceKm: number): string {
  return `${formatInteger(distanceKm)} km`;
}

export function formatAccuracy(accuracyM: number): string {
  return `±${formatInteger(Math.ceil(accuracyM))} m`;
}

/** Rounds down, to 0.1 m or to the foot, so that a height limit is never overstated. */
export function formatHeightLimit(height: number, unit: LengthUnit): string {
  // Rounding first keeps a product such as 9.999999999999998 from dropping a whole step.
  const exact = roundTo(height, 6);
  if (unit === 'ft') return `${formatInteger(Math.floor(exact))} ft`;
  return `${(Math.floor(roundTo(exact * 10, 5)) / 10).toFixed(1)} m`;
}

/** Text for an input field: at most six decimals, no exponent and no trailing zeros. */
export function formatInputNumber(value: number): string {
  return value.toFixed(6).replace(/\.?0+$/, '');
}

/** "28.2°E", for an orbital longitude or a declination. 0° and 180° have no letter. */
export function formatEastWest(angleDeg: number): string {
  const magnitudeDeg = roundTo(Math.abs(angleDeg), 1);
  const letter = angleDeg < 0 ? 'W' : 'E';
  return `${magnitudeDeg.toFixed(1)}°${magnitudeDeg % 180 === 0 ? '' : letter}`;
}

function formatCoordinate(
  valueDeg: number,
  positiveLetter: string,
  negativeLetter: string,
): string {
  const roundedDeg = roundTo(valueDeg, 4);
  return `${Math.abs(roundedDeg).toFixed(4)}°${roundedDeg < 0 ? negativeLetter : positiveLetter}`;
}

/** "51.5000°N, 0.1000°W". */
export function formatPosition({ lat, lon }: GeoPosition): string {
  return `${formatCoordinate(lat, 'N', 'S')}, ${formatCoordinate(lon, 'E', 'W')}`;
}

/** "1 slot" or "2 slots". */
export function formatCount(count: number, noun: string): string {
  return `${formatInteger(count)} ${noun}${count === 1 ? '' : 's'}`;
}
