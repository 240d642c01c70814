import * as Location from 'expo-location';
import { Platform } from 'react-native';

import type { HeadingSource } from './services';

import type { TrueHeadingSample } from '@/types/heading';

/** Indexed by expo-location's accuracy level. Level 3 only means "20° or better", so it is unknown. */
const ACCURACY_DEG_BY_LEVEL = [180, 50, 35, null];

async function subscribeIfPermitted(
  listener: (sample: TrueHeadingSample | null) => void,
): Promise<Location.LocationSubscription | null> {
  // Android's watchHeadingAsync reads the location, which the app does only on the user's request.
  if (Platform.OS !== 'ios') return null;
  if (!(await Location.getForegroundPermissionsAsync()).granted) return null;

  return Location.watchHeadingAsync(
    ({ trueHeading, accuracy }) =>
      listener(
        trueHeading < 0
          ? null
          : { valueDeg: trueHeading, accuracyDeg: ACCURACY_DEG_BY_LEVEL[accuracy] },
      ),
    // Without a compass, iOS calls only this handler.
    () => listener(null),
  );
}

export const headingSource: HeadingSource = {
  watchTrueHeading(listener) {
    // After a rejection there is no true heading, and the magnetic source applies.
    const pendingSubscription = subscribeIfPermitted(listener).catch(() => null);
    return () => void pendingSubscription.then((subscription) => subscription?.remove());
  },
};
