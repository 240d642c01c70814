import { normalizeAzimuthDeg, roundTo } from './angles';
import { getOffsetDeg } from './chartViewport';
import { computeSpanDeg } from './outlineEdges';

import type { SkyPoint } from '@/types/sky';

/** The vertices after an edit, and the index of the vertex that was added or moved. */
export interface VertexEdit {
  vertices: SkyPoint[];
  index: number;
}

/** Two points this close across the chart's border join across it, not through the middle. */
const MAX_BORDER_CROSSING_DEG = 60;

/** Rounds to the 0.1° that the editor displays, so that what is shown is what is stored. */
export function roundVertex({ azDeg, elDeg }: SkyPoint): SkyPoint {
  return { azDeg: roundTo(normalizeAzimuthDeg(azDeg), 1) % 360, elDeg: roundTo(elDeg, 1) };
}

/**
 * Vertices join the short way round, so a segment that is meant to span 180° or more needs a
 * midpoint. Returns that midpoint, or an empty array.
 */
function createMidpoints(from: SkyPoint, to: SkyPoint, spanDeg: number): SkyPoint[] {
  if (Math.abs(spanDeg) < 180) return [];
  return [roundVertex({ azDeg: from.azDeg + spanDeg / 2, elDeg: (from.elDeg + to.elDeg) / 2 })];
}

function computeDrawnSpanDeg(from: SkyPoint, to: SkyPoint, centerAzDeg: number): number {
  const shortSpanDeg = computeSpanDeg(from, to);
  return Math.abs(shortSpanDeg) <= MAX_BORDER_CROSSING_DEG
    ? shortSpanDeg
    : getOffsetDeg(centerAzDeg, to.azDeg) - getOffsetDeg(centerAzDeg, from.azDeg);
}

function isWithinSegment(point: SkyPoint, from: SkyPoint, to: SkyPoint): boolean {
  const fraction = computeSpanDeg(from, point) / computeSpanDeg(from, to);
  return fraction > 0 && fraction < 1;
}

/** Adds a tapped point into the segment whose azimuths contain it, else at the nearer end. */
export function insertVertex(
  vertices: readonly SkyPoint[],
  point: SkyPoint,
  centerAzDeg: number,
): VertexEdit {
  if (vertices.length === 0) return { vertices: [point], index: 0 };

  const index = vertices.findIndex(
    (vertex, vertexIndex) =>
      vertexIndex > 0 && isWithinSegment(point, vertices[vertexIndex - 1], vertex),
  );
  if (index !== -1) {
    return { vertices: [...vertices.slice(0, index), point, ...vertices.slice(index)], index };
  }

  const first = vertices[0];
  const last = vertices[vertices.length - 1];
  const spanToFirstDeg = computeDrawnSpanDeg(point, first, centerAzDeg);
  const spanFromLastDeg = computeDrawnSpanDeg(last, point, centerAzDeg);
  if (Math.abs(spanToFirstDeg) < Math.abs(spanFromLastDeg)) {
    const midpoints = createMidpoints(point, first, spanToFirstDeg);
    return { vertices: [point, ...midpoints, ...vertices], index: 0 };
  }
  const appended = [...vertices, ...createMidpoints(last, point, spanFromLastDeg), point];
  return { vertices: appended, index: appended.length - 1 };
}

/** Moves a vertex by a signed azimuth, without any of its segments flipping round the sky. */
export function moveVertex(
  vertices: readonly SkyPoint[],
  index: number,
  shiftAzDeg: number,
  elDeg: number,
): VertexEdit {
  const original = vertices[index];
  const moved = roundVertex({ azDeg: original.azDeg + shiftAzDeg, elDeg });
  const roundedShiftDeg = roundTo(shiftAzDeg, 1);
  const before = vertices.slice(0, index);
  const after = vertices.slice(index + 1);
  if (before.length > 0) {
    const previous = vertices[index - 1];
    const spanDeg = roundTo(computeSpanDeg(previous, original) + roundedShiftDeg, 1);
    before.push(...createMidpoints(previous, moved, spanDeg));
  }
  if (after.length > 0) {
    const next = vertices[index + 1];
    const spanDeg = roundTo(computeSpanDeg(original, next) - roundedShiftDeg, 1);
    after.unshift(...createMidpoints(moved, next, spanDeg));
  }
  return { vertices: [...before, moved, ...after], index: before.length };
}

/** True if the neighbors of a vertex would join the other way round the sky without it. */
export function isVertexRequired(vertices: readonly SkyPoint[], index: number): boolean {
  if (index === 0 || index === vertices.length - 1) return false;
  const [previous, vertex, next] = vertices.slice(index - 1, index + 2);
  const spanDeg = computeSpanDeg(previous, vertex) + computeSpanDeg(vertex, next);
  return Math.abs(spanDeg - computeSpanDeg(previous, next)) > 180;
}
