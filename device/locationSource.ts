import * as Location from 'expo-location';

import { getPermissionResult } from './permissions';
import type { LocationSource } from './services';

export const locationSource: LocationSource = {
  isEnabled: () => Location.hasServicesEnabledAsync(),

  requestPermission: async () =>
    getPermissionResult(await Location.requestForegroundPermissionsAsync()),

  async getFix() {
    // The default accuracy relies on the network, and the settings dialog offers network location.
    const { coords } = await Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.High,
      mayShowUserSettingsDialog: false,
    });
    return { lat: coords.latitude, lon: coords.longitude, accuracyM: coords.accuracy };
  },
};
