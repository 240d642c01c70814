import { clamp, normalizeAzimuthDeg } from './angles';
import { getOffsetDeg, type Viewport } from './chartViewport';

import type { SkyPoint } from '@/types/sky';

export interface ScreenPoint {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface PlotSize extends Size {
  /** The band above the viewport's top edge, which holds controls and labels. */
  paddingTop: number;
}

export interface ChartProjection extends PlotSize {
  viewport: Viewport;
  pixelsPerAzDeg: number;
  pixelsPerElDeg: number;
  getX: (offsetDeg: number) => number;
  getY: (elDeg: number) => number;
  projectPoint: (azDeg: number, elDeg: number) => ScreenPoint;
  unprojectPoint: (point: ScreenPoint) => SkyPoint;
}

/** A linear projection: azimuth increases to the right, elevation upwards. */
export function createChartProjection(viewport: Viewport, size: PlotSize): ChartProjection {
  const { centerAzDeg, leftDeg, bottomDeg } = viewport;
  const { width, height, paddingTop } = size;
  const pixelsPerAzDeg = width / viewport.widthDeg;
  const pixelsPerElDeg = (height - paddingTop) / viewport.heightDeg;
  const getX = (offsetDeg: number): number => (offsetDeg - leftDeg) * pixelsPerAzDeg;
  const getY = (elDeg: number): number => height - (elDeg - bottomDeg) * pixelsPerElDeg;

  return {
    viewport,
    width,
    height,
    paddingTop,
    pixelsPerAzDeg,
    pixelsPerElDeg,
    getX,
    getY,
    projectPoint: (azDeg, elDeg) => ({ x: getX(getOffsetDeg(centerAzDeg, azDeg)), y: getY(elDeg) }),
    unprojectPoint: ({ x, y }) => ({
      azDeg: normalizeAzimuthDeg(centerAzDeg + leftDeg + x / pixelsPerAzDeg),
      elDeg: clamp(bottomDeg + (height - y) / pixelsPerElDeg, 0, 90),
    }),
  };
}

export function isOnScreen({ x, y }: ScreenPoint, { width, height }: Size): boolean {
  return x >= 0 && x <= width && y >= 0 && y <= height;
}

/** The index of the point nearest to target, or −1 if none is within maxDistance. */
export function findNearestIndex(
  points: readonly ScreenPoint[],
  target: ScreenPoint,
  maxDistance: number,
): number {
  let nearestIndex = -1;
  let nearestDistance = maxDistance;
  points.forEach((point, index) => {
    const distance = Math.hypot(point.x - target.x, point.y - target.y);
    if (distance <= nearestDistance) {
      nearestIndex = index;
      nearestDistance = distance;
    }
  });
  return nearestIndex;
}
