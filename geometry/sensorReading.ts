import { normalizeSignedDeg } from './angles';
import { convertToTrueDeg, type MagneticField } from './magneticField';
import type { Compass } from './orientation';

import type { HeadingReading, TrueHeadingSample } from '@/types/heading';

const MAX_STRENGTH_ERROR_RATIO = 0.15;
const MAX_DIP_ERROR_DEG = 10;

interface SensorReadingInput {
  compass: Compass | null;
  /** Null unless the platform supplies one that applies to the way the phone is held. */
  trueHeading: TrueHeadingSample | null;
  expectedField: MagneticField;
  /** True minus magnetic heading as measured against a shadow. It replaces the declination. */
  measuredDeclinationDeg: number | null;
  at: number;
}

/** One-sided: a disturbance across the field can turn the heading by 14° and still pass. */
function detectInterference(compass: Compass, expectedField: MagneticField): boolean {
  const strengthRatio = compass.strengthMicrotesla / expectedField.strengthMicrotesla;
  return (
    Math.abs(strengthRatio - 1) > MAX_STRENGTH_ERROR_RATIO ||
    Math.abs(compass.dipDeg - expectedField.dipDeg) > MAX_DIP_ERROR_DEG
  );
}

export function computeSensorReading(input: SensorReadingInput): HeadingReading | null {
  const { compass, trueHeading, expectedField, measuredDeclinationDeg, at } = input;
  const { declinationDeg } = expectedField;
  const hasInterference = compass !== null && detectInterference(compass, expectedField);

  // A shadow correction is measured on the magnetic heading, so it applies to that source only.
  if (trueHeading && measuredDeclinationDeg === null) {
    return { ...trueHeading, source: 'trueSensor', at, hasInterference, shadowOffsetDeg: null };
  }
  if (!compass) return null;
  return {
    valueDeg: convertToTrueDeg(compass.headingDeg, measuredDeclinationDeg ?? declinationDeg),
    source: 'magneticCorrected',
    accuracyDeg: null,
    at,
    hasInterference,
    shadowOffsetDeg:
      measuredDeclinationDeg === null
        ? null
        : normalizeSignedDeg(measuredDeclinationDeg - declinationDeg),
  };
}
