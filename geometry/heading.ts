import { normalizeSignedDeg } from './angles';

import type { HeadingReading } from '@/types/heading';

const MAX_CONFIDENT_ACCURACY_DEG = 15;

/** An error within arriveDeg counts as arrival, which then holds until the error exceeds leaveDeg. */
export interface ArrivalTolerance {
  arriveDeg: number;
  leaveDeg: number;
}

export const SENSOR_HEADING_TOLERANCE: ArrivalTolerance = { arriveDeg: 1, leaveDeg: 2 };
/** A typed heading has no noise, so it needs no hysteresis. */
export const MANUAL_HEADING_TOLERANCE: ArrivalTolerance = { arriveDeg: 1, leaveDeg: 1 };
export const FACE_ANGLE_TOLERANCE: ArrivalTolerance = { arriveDeg: 0.3, leaveDeg: 0.6 };

/** The shorter turn to the target: −180 to 180, positive is right. */
export function computeTurnDeg(headingDeg: number, targetAzDeg: number): number {
  return normalizeSignedDeg(targetAzDeg - headingDeg);
}

export function computeArrival(
  errorDeg: number,
  hadArrived: boolean,
  { arriveDeg, leaveDeg }: ArrivalTolerance,
): boolean {
  return Math.abs(errorDeg) <= (hadArrived ? leaveDeg : arriveDeg);
}

export function isLowConfidence({ accuracyDeg, hasInterference }: HeadingReading): boolean {
  return hasInterference || (accuracyDeg !== null && accuracyDeg > MAX_CONFIDENT_ACCURACY_DEG);
}

/** False for an uncorrected phone compass, which typically errs by 5–10°. */
export function isVerifiedHeading(reading: HeadingReading): boolean {
  const hasReference = reading.source === 'manual' || reading.shadowOffsetDeg !== null;
  return hasReference && !isLowConfidence(reading);
}
