import { normalizeAzimuthDeg } from './angles';
import type { ChartProjection } from './chartProjection';

export interface Tick {
  valueDeg: number;
  /** x for azimuth, y for elevation. */
  position: number;
}

// Every azimuth step divides 90°, so the cardinal points always have a tick.
const AZIMUTH_STEPS_DEG = [1, 2, 5, 15, 30, 45, 90];
const ELEVATION_STEPS_DEG = [0.5, 1, 2, 5, 10, 15, 30];
const MIN_AZIMUTH_SPACING = 43;
const MIN_ELEVATION_SPACING = 27;

function chooseStepDeg(stepsDeg: number[], pixelsPerDeg: number, minSpacing: number): number {
  return stepsDeg.find((stepDeg) => stepDeg * pixelsPerDeg >= minSpacing) ?? Math.max(...stepsDeg);
}

function listMultiples(step: number, min: number, max: number): number[] {
  const multiples: number[] = [];
  for (let value = Math.ceil(min / step) * step; value <= max; value += step) multiples.push(value);
  return multiples;
}

export function computeAzimuthTicks(projection: ChartProjection): Tick[] {
  const { centerAzDeg, leftDeg, widthDeg } = projection.viewport;
  const stepDeg = chooseStepDeg(AZIMUTH_STEPS_DEG, projection.pixelsPerAzDeg, MIN_AZIMUTH_SPACING);
  return listMultiples(stepDeg, leftDeg, leftDeg + widthDeg).map((offsetDeg) => ({
    valueDeg: normalizeAzimuthDeg(centerAzDeg + offsetDeg),
    position: projection.getX(offsetDeg),
  }));
}

export function computeElevationTicks(projection: ChartProjection): Tick[] {
  const { viewport, pixelsPerElDeg, height } = projection;
  const stepDeg = chooseStepDeg(ELEVATION_STEPS_DEG, pixelsPerElDeg, MIN_ELEVATION_SPACING);
  const topDeg = Math.min(90, viewport.bottomDeg + height / pixelsPerElDeg);
  return listMultiples(stepDeg, Math.max(viewport.bottomDeg, stepDeg), topDeg).map((valueDeg) => ({
    valueDeg,
    position: projection.getY(valueDeg),
  }));
}
