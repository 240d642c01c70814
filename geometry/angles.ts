export const RAD_PER_DEG = Math.PI / 180;
export const DEG_PER_RAD = 180 / Math.PI;

export function clamp(value: number, min: number, max: number): number {
  return value < min ? min : value > max ? max : value;
}

/** Returns 0 ≤ angle < 360. */
export function normalizeAzimuthDeg(angleDeg: number): number {
  return angleDeg > 0 && angleDeg < 360 ? angleDeg : ((angleDeg % 360) + 360) % 360;
}

/** Returns −180 < angle ≤ 180, so a half turn is clockwise. */
export function normalizeSignedDeg(angleDeg: number): number {
  return angleDeg > -180 && angleDeg <= 180 ? angleDeg : 180 - normalizeAzimuthDeg(180 - angleDeg);
}

/** Rounds to decimalCount places and never returns −0. */
export function roundTo(value: number, decimalCount: number): number {
  const scale = 10 ** decimalCount;
  return (Math.sign(value) * Math.round(Math.abs(value) * scale)) / scale + 0;
}

/** The great-circle angle between two directions, by the haversine formula. */
export function computeSeparationDeg(
  firstAzDeg: number,
  firstElDeg: number,
  secondAzDeg: number,
  secondElDeg: number,
): number {
  const elevationTerm = Math.sin(((secondElDeg - firstElDeg) * RAD_PER_DEG) / 2);
  const azimuthTerm = Math.sin(((secondAzDeg - firstAzDeg) * RAD_PER_DEG) / 2);
  const azimuthScale = Math.cos(firstElDeg * RAD_PER_DEG) * Math.cos(secondElDeg * RAD_PER_DEG);
  const haversine = elevationTerm * elevationTerm + azimuthScale * azimuthTerm * azimuthTerm;
  return 2 * Math.asin(Math.sqrt(haversine < 1 ? haversine : 1)) * DEG_PER_RAD;
}
