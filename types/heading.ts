export interface Vector3 {
  x: number;
  y: number;
  z: number;
}

/** Vectors in device axes: x to the right, y to the top edge, z out of the screen. */
export interface MotionSample {
  /** Points away from the ground, in g. */
  up: Vector3;
  /** Microtesla. Null without a magnetometer sample; zero while iOS is uncalibrated. */
  field: Vector3 | null;
  timestampMs: number;
}

export interface TrueHeadingSample {
  valueDeg: number;
  accuracyDeg: number | null;
}

export interface HeadingReading {
  /** Clockwise from true north. */
  valueDeg: number;
  source: 'trueSensor' | 'magneticCorrected' | 'manual';
  accuracyDeg: number | null;
  /** Milliseconds since the Unix epoch. */
  at: number;
  hasInterference: boolean;
  /** The shadow correction included in valueDeg, or null if there is none. */
  shadowOffsetDeg: number | null;
}
