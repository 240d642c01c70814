import { createStore, type StoreApi } from 'zustand';

import { roundTo } from '@/geometry/angles';
import type { CameraPose } from '@/geometry/cameraProjection';
import type { MagneticField } from '@/geometry/magneticField';
import type { Tilt } from '@/geometry/orientation';
import type { HeadingReading } from '@/types/heading';
import type { SkyPoint } from '@/types/sky';
import { formatHeadingSource } from '@/utils/formatHeading';

export type CompassProblem = 'noCompass' | 'noReading' | 'uncalibrated';

export interface ManualInput {
  text: string;
  isMagnetic: boolean;
}

/** The Align screen's state for one site. It is never stored. */
export interface AlignState {
  siteId: string | null;
  mode: 'compass' | 'manual';
  /** Why the mode fell back to manual, if it did. */
  compassProblem: CompassProblem | null;
  manualInput: ManualInput;
  manualReading: HeadingReading | null;
  sensorReading: HeadingReading | null;
  /** The uncorrected heading behind sensorReading. */
  magneticHeadingDeg: number | null;
  /** The camera's true azimuth according to the sensors. */
  cameraAzDeg: number | null;
  tilt: Tilt | null;
  /** True while the magnetometer reads zero, as it does on iOS before calibration. */
  isUncalibrated: boolean;
  /** True minus magnetic heading, as measured against a shadow. */
  measuredDeclinationDeg: number | null;
  isCameraOn: boolean;
  /** Null unless the user is tracing the skyline. */
  tracedCorners: SkyPoint[] | null;
}

export const NO_SENSOR_VALUES = {
  sensorReading: null,
  magneticHeadingDeg: null,
  cameraAzDeg: null,
  tilt: null,
  isUncalibrated: false,
} satisfies Partial<AlignState>;

export const INITIAL_ALIGN_STATE: AlignState = {
  ...NO_SENSOR_VALUES,
  siteId: null,
  mode: 'compass',
  compassProblem: null,
  manualInput: { text: '', isMagnetic: false },
  manualReading: null,
  measuredDeclinationDeg: null,
  isCameraOn: false,
  tracedCorners: null,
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

/** Rounded to less than a pixel on the dial, so that smaller changes cause no render. */
export function selectHeadingDeg(state: AlignState): number | null {
  const reading = selectReading(state);
  return reading && roundTo(reading.valueDeg, 1);
}

export function selectSourceText(state: AlignState, field: MagneticField): string {
  const reading = selectReading(state);
  if (reading) return formatHeadingSource(reading, field);
  return state.mode === 'manual' ? 'manual · accuracy unknown' : 'waiting for the compass';
}
