import { createStore, type StoreApi } from 'zustand';

import type { CameraPose } from '@/geometry/cameraProjection';
import type { Tilt } from '@/geometry/orientation';
import type { HeadingReading } from '@/types/heading';
import type { SkyPoint } from '@/types/sky';

export type CompassProblem = 'noCompass' | 'noReading' | 'uncalibrated';

/** The Align screen's state for one site. It is never stored. */
export interface AlignState {
  siteId: string | null;
  mode: 'compass' | 'manual';
  /** Why the mode fell back to manual, if it did. */
  compassProblem: CompassProblem | null;
  manualReading: HeadingReading | null;
  sensorReading: HeadingReading | null;
  /** The uncorrected heading behind sensorReading. */
  magneticHeadingDeg: number | null;
  /** The camera's true azimuth according to the sensors. */
  cameraAzDeg: number | null;
  tilt: Tilt | null;
  /** True minus magnetic heading, as measured against a shadow. */
  measuredDeclinationDeg: number | null;
  isCameraOn: boolean;
  tracedCorners: SkyPoint[];
}

export const NO_SENSOR_VALUES = {
  sensorReading: null,
  magneticHeadingDeg: null,
  cameraAzDeg: null,
  tilt: null,
} satisfies Partial<AlignState>;

export const INITIAL_ALIGN_STATE: AlignState = {
  ...NO_SENSOR_VALUES,
  siteId: null,
  mode: 'compass',
  compassProblem: null,
  manualReading: null,
  measuredDeclinationDeg: null,
  isCameraOn: false,
  tracedCorners: [],
};

export function createAlignStore(): StoreApi<AlignState> {
  return createStore<AlignState>(() => INITIAL_ALIGN_STATE);
}

/** A manual heading overrides the sensor. */
export function selectReading(state: AlignState): HeadingReading | null {
  return state.mode === 'manual' ? state.manualReading : state.sensorReading;
}

/** With a manual heading, the pose still takes its elevation and roll from the sensors. */
export function selectCameraPose(state: AlignState): CameraPose | null {
  const azDeg =
    state.mode === 'manual' ? (state.manualReading?.valueDeg ?? null) : state.cameraAzDeg;
  if (azDeg === null || state.tilt === null) return null;
  return { azDeg, elDeg: state.tilt.cameraElDeg, rollDeg: state.tilt.rollDeg };
}
