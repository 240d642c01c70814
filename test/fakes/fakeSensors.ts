import { type FakeControls, getFakeTime } from './fakeControls';

import { DEFAULT_SETTINGS } from '@/constants/defaultSettings';
import type { HeadingSource, MotionSource, Unsubscribe } from '@/device/services';
import { type CameraPose, computeCameraAxes } from '@/geometry/cameraProjection';
import { computeMagneticField } from '@/geometry/magneticField';
import { computeDotProduct, convertToVector, scaleVector } from '@/geometry/vectors';
import type { MotionSample, Vector3 } from '@/types/heading';

const SAMPLE_INTERVAL_MS = 33;
const INTERFERENCE_FACTOR = 1.4;

export interface FakeSensors extends HeadingSource, MotionSource {
  getSubscriptionCount(): number;
}

/** What ideal sensors read in a pose. skyField has x east, y north and z up. */
export function createMotionSample(
  pose: CameraPose,
  skyField: Vector3,
  timestampMs: number,
): MotionSample & { field: Vector3 } {
  const { right, up, forward } = computeCameraAxes(pose);
  const convertToDeviceAxes = (vector: Vector3): Vector3 => ({
    x: computeDotProduct(vector, right),
    y: computeDotProduct(vector, up),
    z: -computeDotProduct(vector, forward),
  });
  return {
    up: convertToDeviceAxes({ x: 0, y: 0, z: 1 }),
    field: convertToDeviceAxes(skyField),
    timestampMs,
  };
}

function readMotionSample(controls: FakeControls): MotionSample {
  const values = controls.getState();
  const model = computeMagneticField(values, getFakeTime(controls), DEFAULT_SETTINGS);
  const interferenceFactor = values.hasInterference ? INTERFERENCE_FACTOR : 1;
  const strength =
    values.compass === 'uncalibrated' ? 0 : model.strengthMicrotesla * interferenceFactor;
  const sample = createMotionSample(
    { azDeg: values.headingDeg, elDeg: values.pitchDeg, rollDeg: values.rollDeg },
    scaleVector(convertToVector(model.declinationDeg, -model.dipDeg), strength),
    Date.now(),
  );
  return values.compass === 'missing' ? { ...sample, field: null } : sample;
}

export function createFakeSensors(controls: FakeControls): FakeSensors {
  let subscriptionCount = 0;

  function startSampling(emitSample: () => void): Unsubscribe {
    subscriptionCount++;
    const timer = setInterval(() => {
      if (controls.getState().compass !== 'silent') emitSample();
    }, SAMPLE_INTERVAL_MS);
    return () => {
      subscriptionCount--;
      clearInterval(timer);
    };
  }

  return {
    getSubscriptionCount: () => subscriptionCount,

    hasCompass: async () => controls.getState().compass !== 'missing',

    watchMotion: (listener) => startSampling(() => listener(readMotionSample(controls))),

    watchTrueHeading: (listener) =>
      startSampling(() => {
        const { trueHeadingAccuracy, headingDeg } = controls.getState();
        const accuracyDeg = trueHeadingAccuracy === 'unknown' ? null : Number(trueHeadingAccuracy);
        listener(trueHeadingAccuracy === 'off' ? null : { valueDeg: headingDeg, accuracyDeg });
      }),
  };
}
