import { Accelerometer, Magnetometer, MagnetometerUncalibrated } from 'expo-sensors';
import { Platform } from 'react-native';

import type { MotionSource } from './services';

import { scaleVector } from '@/geometry/vectors';
import type { Vector3 } from '@/types/heading';

const UPDATE_INTERVAL_MS = 33;

function isFiniteVector({ x, y, z }: Vector3): boolean {
  return Number.isFinite(x + y + z);
}

// Listening needs no permission; requestPermissionsAsync would ask for fitness access.
// DeviceMotion is not used: its frame differs by platform, and on Android it needs a gyroscope.
export const motionSource: MotionSource = {
  // On iOS, Magnetometer.isAvailableAsync tests device motion and not the compass.
  hasCompass: () =>
    (Platform.OS === 'ios' ? MagnetometerUncalibrated : Magnetometer).isAvailableAsync(),

  watchMotion(listener) {
    // iOS reports gravity, which points down. Android reports the reaction to it.
    const upSign = Platform.OS === 'ios' ? -1 : 1;
    let field: Vector3 | null = null;

    Magnetometer.setUpdateInterval(UPDATE_INTERVAL_MS);
    Accelerometer.setUpdateInterval(UPDATE_INTERVAL_MS);
    const subscriptions = [
      Magnetometer.addListener((sample) => {
        if (isFiniteVector(sample)) field = sample;
      }),
      Accelerometer.addListener((sample) => {
        if (!isFiniteVector(sample)) return;
        listener({ up: scaleVector(sample, upSign), field, timestampMs: sample.timestamp * 1000 });
      }),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
