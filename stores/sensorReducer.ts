import type { AlignState } from './alignStore';

import { convertToTrueDeg, type MagneticField } from '@/geometry/magneticField';
import { createHeadingFilter, createOrientationFilter } from '@/geometry/orientation';
import { computeSensorReading } from '@/geometry/sensorReading';
import { computeLength } from '@/geometry/vectors';
import type { MotionSample, TrueHeadingSample } from '@/types/heading';

interface SensorInput {
  motion: MotionSample;
  /** The platform's latest true heading. A still phone sends no new one. */
  trueHeading: TrueHeadingSample | null;
  at: number;
}

type SensorReducer = (state: AlignState, input: SensorInput) => Partial<AlignState>;

/** Returns a stateful function from one set of samples to the changes of the align store. */
export function createSensorReducer(expectedField: MagneticField): SensorReducer {
  const filterOrientation = createOrientationFilter();
  const filterTrueHeading = createHeadingFilter();

  return ({ isCameraOn, measuredDeclinationDeg }, { motion, trueHeading, at }) => {
    const orientation = filterOrientation(motion);
    if (!orientation) return {};

    const { tilt, compass } = orientation;
    // The platform's heading is that of the top edge, which can be 180° wrong unless it is flat.
    const usableTrueHeading =
      tilt.isFlat && !isCameraOn && trueHeading !== null
        ? { ...trueHeading, valueDeg: filterTrueHeading(trueHeading.valueDeg, motion.timestampMs) }
        : null;
    const declinationDeg = measuredDeclinationDeg ?? expectedField.declinationDeg;

    return {
      tilt,
      isUncalibrated: motion.field !== null && computeLength(motion.field) === 0,
      magneticHeadingDeg: compass && compass.headingDeg,
      cameraAzDeg: compass && convertToTrueDeg(compass.cameraAzDeg, declinationDeg),
      sensorReading: computeSensorReading({
        compass,
        trueHeading: usableTrueHeading,
        expectedField,
        measuredDeclinationDeg,
        at,
      }),
    };
  };
}
