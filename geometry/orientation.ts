import { clamp, DEG_PER_RAD, normalizeAzimuthDeg } from './angles';
import {
  combineVectors,
  computeCrossProduct,
  computeDotProduct,
  computeLength,
  convertToSkyPoint,
  convertToVector,
  scaleVector,
} from './vectors';

import type { MotionSample, Vector3 } from '@/types/heading';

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

/** A low-pass filter. It smooths vectors and not angles, which wrap at north. */
function createVectorFilter(): (vector: Vector3, timestampMs: number) => Vector3 {
  let smoothed: Vector3 | null = null;
  let previousTimestampMs = 0;

  return (vector, timestampMs) => {
    const elapsedMs = Math.max(0, timestampMs - previousTimestampMs);
    const weight = 1 - Math.exp(-elapsedMs / FILTER_TIME_CONSTANT_MS);
    previousTimestampMs = timestampMs;
    smoothed = smoothed ? combineVectors(smoothed, 1 - weight, vector, weight) : vector;
    return smoothed;
  };
}

export function createHeadingFilter(): (headingDeg: number, timestampMs: number) => number {
  const filterVector = createVectorFilter();
  return (headingDeg, timestampMs) =>
    convertToSkyPoint(filterVector(convertToVector(headingDeg, 0), timestampMs)).azDeg;
}

/** Returns a stateful function from samples to orientations, or to null if gravity reads zero. */
export function createOrientationFilter(): (sample: MotionSample) => Orientation | null {
  const filterUp = createVectorFilter();
  const filterField = createVectorFilter();
  let isFlat = false;

  return ({ up, field, timestampMs }) => {
    const smoothedUp = filterUp(up, timestampMs);
    const gravity = computeLength(smoothedUp);
    if (gravity === 0) return null;

    const unitUp = scaleVector(smoothedUp, 1 / gravity);
    const tilt = computeTilt(unitUp, isFlat);
    isFlat = tilt.isFlat;
    if (field === null || computeLength(field) === 0) return { tilt, compass: null };
    return { tilt, compass: computeCompass(unitUp, filterField(field, timestampMs), isFlat) };
  };
}
