import { RAD_PER_DEG } from './angles';
import type { ScreenPoint } from './chartProjection';

import type { ChartStatus } from '@/types/slot';

// Each layer is one SVG path, because every SVG element is a native view on a phone.

function formatPoint(x: number, y: number): string {
  return `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;
}

export function buildPolylinePath(points: readonly ScreenPoint[]): string {
  let path = '';
  for (let index = 0; index < points.length; index++) {
    path += (index === 0 ? 'M' : 'L') + formatPoint(points[index].x, points[index].y);
  }
  return path;
}

export function buildCirclesPath(centers: readonly ScreenPoint[], radius: number): string {
  const halfCircle = `a${radius} ${radius} 0 1 0`;
  const outline = `${halfCircle} ${2 * radius} 0${halfCircle} ${-2 * radius} 0Z`;
  return centers.map(({ x, y }) => `M${formatPoint(x - radius, y)}${outline}`).join('');
}

function buildDiamondsPath(centers: readonly ScreenPoint[], radius: number): string {
  const outline = `l${radius} ${radius}l${-radius} ${radius}l${-radius} ${-radius}Z`;
  return centers.map(({ x, y }) => `M${formatPoint(x, y - radius)}${outline}`).join('');
}

/** Diamonds for marginal slots and circles for the others, with a similar area. */
export function buildMarkersPath(
  status: ChartStatus,
  centers: readonly ScreenPoint[],
  radius: number,
): string {
  return status === 'marginal'
    ? buildDiamondsPath(centers, radius * 1.25)
    : buildCirclesPath(centers, radius);
}

/** The point at radius from center, at angleDeg clockwise from the top of the screen. */
export function getPolarPoint(center: ScreenPoint, radius: number, angleDeg: number): ScreenPoint {
  const angleRad = angleDeg * RAD_PER_DEG;
  return { x: center.x + radius * Math.sin(angleRad), y: center.y - radius * Math.cos(angleRad) };
}

/** A circular arc of at most 180° between two angles, measured as in getPolarPoint. */
export function buildArcPath(
  center: ScreenPoint,
  radius: number,
  startDeg: number,
  endDeg: number,
): string {
  const start = getPolarPoint(center, radius, startDeg);
  const end = getPolarPoint(center, radius, endDeg);
  const sweepFlag = endDeg > startDeg ? 1 : 0;
  return `M${formatPoint(start.x, start.y)}A${radius} ${radius} 0 0 ${sweepFlag} ${formatPoint(end.x, end.y)}`;
}
