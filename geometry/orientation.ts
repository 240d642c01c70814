import type { MotionSample, Vector3 } from '@/types/heading';

import { clamp, DEG_PER_RAD, normalizeAzimuthDeg } from './angles';
import {
  combineVectors,
  computeCrossProduct,
  computeDotProduct,
  computeLength,
  scaleVector,
} from './vectors';

/** What gravity alone determines. */
export interface Tilt {
  cameraElDeg: number;
  /** Clockwise is positive. */
  rollDeg: number;
  /** The elevation of the screen's normal: 0 when upright, 90 when flat. */
  faceAngleDeg: number;
  isFlat: boolean;
}

/** What the magnetometer adds. Azimuths are magnetic. */
export interface Compass {
  /** The azimuth of the top edge while flat, else that of the camera. */
  headingDeg: number;
  cameraAzDeg: number;
  dipDeg: number;
  strengthMicrotesla: number;
}

export interface Orientation {
  tilt: Tilt;
  compass: Compass | null;
}

/** Balances steadiness against lag; the tests state both requirements. */
const FILTER_TIME_CONSTANT_MS = 260;
const ENTER_FLAT_UP_Z = 0.75;
const LEAVE_FLAT_UP_Z = 0.65;

function computeTilt(up: Vector3, wasFlat: boolean): Tilt {
  const faceAngleDeg = Math.asin(clamp(up.z, -1, 1)) * DEG_PER_RAD;
  return {
    cameraElDeg: -faceAngleDeg,
    rollDeg: Math.atan2(-up.x, up.y) * DEG_PER_RAD,
    faceAngleDeg,
    isFlat: up.z > (wasFlat ? LEAVE_FLAT_UP_Z : ENTER_FLAT_UP_Z),
  };
}

function computeCompass(up: Vector3, field: Vector3, isFlat: boolean): Compass | null {
  // East and north share the length of the horizontal field, which cancels in atan2.
  const east = computeCrossProduct(field, up);
  const north = computeCrossProduct(up, east);
  const horizontalStrength = computeLength(east);
  if (horizontalStrength === 0) return null;

  const cameraAzDeg = normalizeAzimuthDeg(Math.atan2(-east.z, -north.z) * DEG_PER_RAD);
  const topEdgeAzDeg = normalizeAzimuthDeg(Math.atan2(east.y, north.y) * DEG_PER_RAD);
  return {
    headingDeg: isFlat ? topEdgeAzDeg : cameraAzDeg,
    cameraAzDeg,
    dipDeg: Math.atan2(-computeDotProduct(field, up), horizontalStrength) * DEG_PER_RAD,
    strengthMicrotesla: computeLength(field),
  };
}

function smoothVector(previous: Vector3 | null, next: Vector3, weight: number): Vector3 {
  return previous ? combineVectors(previous, 1 - weight, next, weight) : next;
}

/**
 * Returns a stateful function from samples to orientations. It low-pass filters the two vectors
 * and not the angles, which wrap at north. It returns null in free fall, when up is undefined.
 */
export function createOrientationFilter(): (sample: MotionSample) => Orientation | null {
  let up: Vector3 | null = null;
  let field: Vector3 | null = null;
  let previousTimestampMs = 0;
  let isFlat = false;

  return (sample) => {
    const elapsedMs = Math.max(0, sample.timestampMs - previousTimestampMs);
    const weight = 1 - Math.exp(-elapsedMs / FILTER_TIME_CONSTANT_MS);
    previousTimestampMs = sample.timestampMs;
    up = smoothVector(up, sample.up, weight);
    const hasField = sample.field !== null && computeLength(sample.field) > 0;
    field = sample.field && hasField ? smoothVector(field, sample.field, weight) : null;

    const gravity = computeLength(up);
    if (gravity === 0) return null;

    const unitUp = scaleVector(up, 1 / gravity);
    const tilt = computeTilt(unitUp, isFlat);
    isFlat = tilt.isFlat;
    return { tilt, compass: field && computeCompass(unitUp, field, isFlat) };
  };
}
