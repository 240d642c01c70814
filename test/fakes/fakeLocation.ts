import type { FakeControls } from './fakeControls';

import type { LocationSource } from '@/device/services';

const FIX_ACCURACY_M = 8;

export function createFakeLocation(controls: FakeControls): LocationSource {
  return {
    isEnabled: async () => controls.getState().location !== 'servicesOff',

    async requestPermission() {
      const { location } = controls.getState();
      return location === 'denied' || location === 'blocked' ? location : 'granted';
    },

    getFix() {
      const { location, lat, lon } = controls.getState();
      if (location === 'hang') return new Promise(() => {});
      return Promise.resolve({ lat, lon, accuracyM: FIX_ACCURACY_M });
    },
  };
}
