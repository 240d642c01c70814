import * as Location from 'expo-location';
import { Accelerometer, Magnetometer, MagnetometerUncalibrated } from 'expo-sensors';
import { Platform } from 'react-native';

import { headingSource } from '@/device/headingSource';
import { locationSource } from '@/device/locationSource';
import { motionSource } from '@/device/motionSource';
import { createOrientationFilter } from '@/geometry/orientation';
import samples from '@/test/fixtures/orientationSamples.json';

jest.mock('expo-location');
jest.mock('expo-sensors', () => {
  const createSensor = () => {
    const listeners = new Set();
    return {
      listeners,
      emit: ([x, y, z]) => listeners.forEach((listener) => listener({ x, y, z, timestamp: 1.5 })),
      addListener: (listener) =>
        listeners.add(listener) && { remove: () => listeners.delete(listener) },
      setUpdateInterval: jest.fn(),
      isAvailableAsync: jest.fn(),
    };
  };
  return {
    Accelerometer: createSensor(),
    Magnetometer: createSensor(),
    MagnetometerUncalibrated: createSensor(),
  };
});

const flushPromises = () => new Promise(setImmediate);

function readMotionSamples(accelerometer, magnetometer) {
  const motionSamples = [];
  const stop = motionSource.watchMotion((sample) => motionSamples.push(sample));
  Magnetometer.emit(magnetometer);
  Accelerometer.emit(accelerometer);
  stop();
  return motionSamples;
}

beforeEach(() => jest.clearAllMocks());

describe('the motion source', () => {
  test.each(samples.cases.filter(({ platform }) => platform === Platform.OS))(
    'reads "$name"',
    ({ accelerometer, magnetometer, expected }) => {
      const { tilt, compass } = createOrientationFilter()(
        readMotionSamples(accelerometer, magnetometer)[0],
      );
      const matchAngle = (angleDeg) =>
        angleDeg === null ? expect.any(Number) : expect.closeTo(angleDeg, 2);
      expect([compass.cameraAzDeg, tilt.cameraElDeg, tilt.rollDeg]).toEqual(
        [expected.cameraAzimuth, expected.cameraElevation, expected.roll].map(matchAngle),
      );
    },
  );

  test('converts the timestamp to milliseconds', () => {
    expect(readMotionSamples([0, 0, 1], [0, 1, 0])[0].timestampMs).toBe(1500);
  });

  test('drops a non-finite accelerometer sample', () => {
    expect(readMotionSamples([NaN, 0, 1], [0, 1, 0])).toEqual([]);
  });

  test('drops a non-finite magnetometer sample', () => {
    expect(readMotionSamples([0, 0, 1], [Infinity, 1, 0])[0].field).toBeNull();
  });

  test('removes both listeners when stopped', () => {
    motionSource.watchMotion(() => {})();
    expect([...Accelerometer.listeners, ...Magnetometer.listeners]).toEqual([]);
  });

  test('asks the sensor that really tests the compass on this platform', async () => {
    Magnetometer.isAvailableAsync.mockResolvedValue(Platform.OS === 'ios');
    MagnetometerUncalibrated.isAvailableAsync.mockResolvedValue(Platform.OS !== 'ios');
    expect(await motionSource.hasCompass()).toBe(false);
  });
});

describe('the heading source', () => {
  const subscription = { remove: jest.fn() };

  async function watchHeading(granted = true) {
    Location.getForegroundPermissionsAsync.mockResolvedValue({ granted });
    Location.watchHeadingAsync.mockResolvedValue(subscription);
    const listener = jest.fn();
    headingSource.watchTrueHeading(listener);
    await flushPromises();
    return listener;
  }

  test('neither watches nor asks without location permission', async () => {
    await watchHeading(false);
    expect(Location.watchHeadingAsync).not.toHaveBeenCalled();
    expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  });

  test('watches only on iOS', async () => {
    await watchHeading();
    expect(Location.watchHeadingAsync).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0);
  });

  if (Platform.OS === 'ios') {
    test.each([
      [
        { trueHeading: 10, accuracy: 3 },
        { valueDeg: 10, accuracyDeg: null },
      ],
      [
        { trueHeading: 10, accuracy: 2 },
        { valueDeg: 10, accuracyDeg: 35 },
      ],
      [
        { trueHeading: 10, accuracy: 1 },
        { valueDeg: 10, accuracyDeg: 50 },
      ],
      [
        { trueHeading: 10, accuracy: 0 },
        { valueDeg: 10, accuracyDeg: 180 },
      ],
      [{ trueHeading: -1, accuracy: 3 }, null],
    ])('converts %o to %o', async (event, expected) => {
      const listener = await watchHeading();
      Location.watchHeadingAsync.mock.calls[0][0](event);
      expect(listener).toHaveBeenCalledWith(expected);
    });

    test('removes a subscription that arrives after it was stopped', async () => {
      await watchHeading();
      headingSource.watchTrueHeading(() => {})();
      await flushPromises();
      expect(subscription.remove).toHaveBeenCalledTimes(1);
    });
  }
});

describe('the location source', () => {
  test.each([
    [{ granted: true, canAskAgain: true }, 'granted'],
    [{ granted: false, canAskAgain: true }, 'denied'],
    [{ granted: false, canAskAgain: false }, 'blocked'],
  ])('converts the permission %o to %s', async (response, expected) => {
    Location.requestForegroundPermissionsAsync.mockResolvedValue(response);
    expect(await locationSource.requestPermission()).toBe(expected);
  });

  test('requests a fix that needs no network', async () => {
    Location.getCurrentPositionAsync.mockResolvedValue({
      coords: { latitude: 1, longitude: 2, accuracy: 3 },
    });
    expect(await locationSource.getFix()).toEqual({ lat: 1, lon: 2, accuracyM: 3 });
    expect(Location.getCurrentPositionAsync).toHaveBeenCalledWith({
      accuracy: Location.Accuracy.High,
      mayShowUserSettingsDialog: false,
    });
  });
});
