import { clamp, normalizeSignedDeg } from './angles';

import type { SkyPoint } from '@/types/sky';

/** The visible part of the chart. Horizontal positions are offsets from centerAzDeg, −180 to 180. */
export interface Viewport {
  centerAzDeg: number;
  leftDeg: number;
  widthDeg: number;
  bottomDeg: number;
  heightDeg: number;
}

const MIN_WIDTH_DEG = 3;
const MIN_HEIGHT_DEG = 1;
const MIN_FITTED_WIDTH_DEG = 44;
const MIN_FITTED_HEIGHT_DEG = 12;
/** Right of the middle, which leaves room for the elevation labels. */
const FITTED_CENTER_FRACTION = 0.53;
const FITTED_WIDTH_FACTOR = 1.22;
const FITTED_HEIGHT_FACTOR = 1.18;

/** The equator-facing azimuth, on which the chart is centered. */
export function getCenterAzimuthDeg(latDeg: number): number {
  return latDeg >= 0 ? 180 : 0;
}

export function getOffsetDeg(centerAzDeg: number, azDeg: number): number {
  return normalizeSignedDeg(azDeg - centerAzDeg);
}

export function createFullSkyViewport(centerAzDeg: number): Viewport {
  return { centerAzDeg, leftDeg: -180, widthDeg: 360, bottomDeg: 0, heightDeg: 90 };
}

/** Moves a viewport, and shrinks it if necessary, so that it lies inside the full sky. */
function constrainViewport(viewport: Viewport): Viewport {
  const widthDeg = Math.min(viewport.widthDeg, 360);
  const heightDeg = Math.min(viewport.heightDeg, 90);
  return {
    centerAzDeg: viewport.centerAzDeg,
    leftDeg: clamp(viewport.leftDeg, -180, 180 - widthDeg),
    widthDeg,
    bottomDeg: clamp(viewport.bottomDeg, 0, 90 - heightDeg),
    heightDeg,
  };
}

/** A viewport that contains the points and the horizon; the full sky if there are no points. */
export function fitViewport(centerAzDeg: number, points: readonly SkyPoint[]): Viewport {
  if (points.length === 0) return createFullSkyViewport(centerAzDeg);

  const offsets = points.map((point) => getOffsetDeg(centerAzDeg, point.azDeg));
  const minOffsetDeg = Math.min(...offsets);
  const maxOffsetDeg = Math.max(...offsets);
  const maxElDeg = Math.max(...points.map((point) => point.elDeg));
  const widthDeg = Math.max(
    (maxOffsetDeg - minOffsetDeg) * FITTED_WIDTH_FACTOR,
    MIN_FITTED_WIDTH_DEG,
  );
  return constrainViewport({
    centerAzDeg,
    leftDeg: (minOffsetDeg + maxOffsetDeg) / 2 - widthDeg * FITTED_CENTER_FRACTION,
    widthDeg,
    bottomDeg: 0,
    heightDeg: Math.max(maxElDeg * FITTED_HEIGHT_FACTOR, MIN_FITTED_HEIGHT_DEG),
  });
}

export function panViewport(viewport: Viewport, rightDeg: number, upDeg: number): Viewport {
  return constrainViewport({
    ...viewport,
    leftDeg: viewport.leftDeg + rightDeg,
    bottomDeg: viewport.bottomDeg + upDeg,
  });
}

/** Magnifies by scale (below 1 zooms out) while focus keeps its position on the screen. */
export function zoomViewport(viewport: Viewport, scale: number, focus: SkyPoint): Viewport {
  const { leftDeg, widthDeg, bottomDeg, heightDeg } = viewport;
  const limitedScale = Math.min(scale, widthDeg / MIN_WIDTH_DEG, heightDeg / MIN_HEIGHT_DEG);
  const focusOffsetDeg = getOffsetDeg(viewport.centerAzDeg, focus.azDeg);
  return constrainViewport({
    centerAzDeg: viewport.centerAzDeg,
    leftDeg: focusOffsetDeg - (focusOffsetDeg - leftDeg) / limitedScale,
    widthDeg: widthDeg / limitedScale,
    bottomDeg: focus.elDeg - (focus.elDeg - bottomDeg) / limitedScale,
    heightDeg: heightDeg / limitedScale,
  });
}

export function centerViewport(viewport: Viewport, point: SkyPoint): Viewport {
  return constrainViewport({
    ...viewport,
    leftDeg: getOffsetDeg(viewport.centerAzDeg, point.azDeg) - viewport.widthDeg / 2,
    bottomDeg: point.elDeg - viewport.heightDeg / 2,
  });
}

export function isPointVisible(viewport: Viewport, point: SkyPoint): boolean {
  const x =
    (getOffsetDeg(viewport.centerAzDeg, point.azDeg) - viewport.leftDeg) / viewport.widthDeg;
  const y = (point.elDeg - viewport.bottomDeg) / viewport.heightDeg;
  return x >= 0.04 && x <= 0.96 && y >= 0 && y <= 1;
}

/** Returns the same viewport if it shows the point, and otherwise one centered on it. */
export function revealPoint(viewport: Viewport, point: SkyPoint): Viewport {
  return isPointVisible(viewport, point) ? viewport : centerViewport(viewport, point);
}
