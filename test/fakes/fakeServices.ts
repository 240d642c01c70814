import type { Database } from 'sql.js';

import { createFakeCamera } from './fakeCamera';
import { type FakeControls, getFakeTime } from './fakeControls';
import { createFakeDocuments, type FakeDocuments, throwIfStepFails } from './fakeDocuments';
import { createFakeLocation } from './fakeLocation';
import { createFakeSensors, type FakeSensors } from './fakeSensors';
import { createSqlJsConnection, isWriteStatement } from './sqlJsConnection';

import type { Services } from '@/device/services';

export interface FakeServices extends Services, FakeDocuments {
  motion: FakeSensors;
  counters: { hapticPulseCount: number; keepAwakeCount: number; systemSettingsOpenCount: number };
}

/** A PNG of one pixel. */
const FAKE_PNG_BASE64 =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==';

export function createFakeServices(
  controls: FakeControls,
  database: Database,
  onStatement?: (sql: string) => void,
): FakeServices {
  const sensors = createFakeSensors(controls);
  const counters = { hapticPulseCount: 0, keepAwakeCount: 0, systemSettingsOpenCount: 0 };

  return {
    ...createFakeDocuments(controls),
    counters,
    location: createFakeLocation(controls),
    heading: sensors,
    motion: sensors,
    camera: createFakeCamera(controls),
    generateId: () => crypto.randomUUID(),
    getCurrentTime: () => getFakeTime(controls),
    getRegionCode: () => controls.getState().regionCode,
    getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
    pulseHaptics: () => void counters.hapticPulseCount++,
    openSystemSettings: () => void counters.systemSettingsOpenCount++,

    openDatabase() {
      if (controls.getState().database === 'openFailure')
        throw new Error('unable to open database file');
      return createSqlJsConnection(database, (sql) => {
        if (controls.getState().database === 'writeFailure' && isWriteStatement(sql)) {
          throw new Error('database or disk is full');
        }
        onStatement?.(sql);
      });
    },

    async captureImage() {
      throwIfStepFails(controls, 'capture');
      return FAKE_PNG_BASE64;
    },

    keepScreenAwake() {
      counters.keepAwakeCount++;
      return () => void counters.keepAwakeCount--;
    },
  };
}
