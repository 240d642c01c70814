import { createStore, type StoreApi } from 'zustand';

/** What the fakes do. Tests and the dev entry point change these values at any time. */
export interface FakeControlValues {
  /** Where the phone is. It sets the location fix and the simulated geomagnetic field. */
  lat: number;
  lon: number;
  location: 'fix' | 'denied' | 'blocked' | 'servicesOff' | 'hang';
  database: 'working' | 'writeFailure' | 'openFailure';
  compass: 'working' | 'missing' | 'silent' | 'uncalibrated';
  /** True azimuth of the camera, and of the top edge when the phone is flat. */
  headingDeg: number;
  /** Camera elevation: 0 is upright and −90 is flat with the screen up. */
  pitchDeg: number;
  rollDeg: number;
  /** Simulates the iOS true heading with this accuracy; "off" simulates Android. */
  trueHeadingAccuracy: 'off' | 'unknown' | '35' | '50' | '180';
  hasInterference: boolean;
  camera: 'granted' | 'denied' | 'blocked' | 'mountError' | 'hang';
  exportFailure: 'none' | 'capture' | 'print' | 'printHang' | 'move' | 'share';
  regionCode: string;
  /** An ISO time at which the clock stands still; empty for the real clock. */
  fixedTime: string;
}

export type FakeControls = StoreApi<FakeControlValues>;

export function createFakeControls(overrides: Partial<FakeControlValues> = {}): FakeControls {
  return createStore<FakeControlValues>(() => ({
    lat: 51.5,
    lon: -0.1,
    location: 'fix',
    database: 'working',
    compass: 'working',
    headingDeg: 133,
    pitchDeg: -90,
    rollDeg: 0,
    trueHeadingAccuracy: 'off',
    hasInterference: false,
    camera: 'granted',
    exportFailure: 'none',
    regionCode: 'GB',
    fixedTime: '',
    ...overrides,
  }));
}

export function getFakeTime(controls: FakeControls): Date {
  const { fixedTime } = controls.getState();
  return fixedTime === '' ? new Date() : new Date(fixedTime);
}
