import { DEG_PER_RAD, normalizeAzimuthDeg, RAD_PER_DEG } from './angles';

import type { Vector3 } from '@/types/heading';
import type { SkyPoint } from '@/types/sky';

export function computeDotProduct(a: Vector3, b: Vector3): number {
  return a.x * b.x + a.y * b.y + a.z * b.z;
}

export function computeCrossProduct(a: Vector3, b: Vector3): Vector3 {
  return { x: a.y * b.z - a.z * b.y, y: a.z * b.x - a.x * b.z, z: a.x * b.y - a.y * b.x };
}

export function computeLength(vector: Vector3): number {
  return Math.sqrt(computeDotProduct(vector, vector));
}

export function scaleVector(vector: Vector3, factor: number): Vector3 {
  return { x: vector.x * factor, y: vector.y * factor, z: vector.z * factor };
}

/** Returns aWeight · a + bWeight · b. */
export function combineVectors(a: Vector3, aWeight: number, b: Vector3, bWeight: number): Vector3 {
  return {
    x: a.x * aWeight + b.x * bWeight,
    y: a.y * aWeight + b.y * bWeight,
    z: a.z * aWeight + b.z * bWeight,
  };
}

/** The unit vector of a direction, with x east, y north and z up. */
export function convertToVector(azDeg: number, elDeg: number): Vector3 {
  const azRad = azDeg * RAD_PER_DEG;
  const elRad = elDeg * RAD_PER_DEG;
  const horizontal = Math.cos(elRad);
  return { x: Math.sin(azRad) * horizontal, y: Math.cos(azRad) * horizontal, z: Math.sin(elRad) };
}

/** The inverse of convertToVector. The vector may have any non-zero length. */
export function convertToSkyPoint({ x, y, z }: Vector3): SkyPoint {
  return {
    azDeg: normalizeAzimuthDeg(Math.atan2(x, y) * DEG_PER_RAD),
    elDeg: Math.atan2(z, Math.hypot(x, y)) * DEG_PER_RAD,
  };
}
