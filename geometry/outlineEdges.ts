import { normalizeAzimuthDeg, normalizeSignedDeg } from './angles';

import type { Outline, OutlineKind, SkyPoint } from '@/types/sky';

/** A straight line on the chart, stored in the direction of increasing azimuth. */
export interface OutlineEdge {
  kind: OutlineKind;
  leftAzDeg: number;
  /** 0 to 180. */
  widthDeg: number;
  leftElDeg: number;
  rightElDeg: number;
  minElDeg: number;
  maxElDeg: number;
}

/** The elevation up or down to which an outline blocks the sky. */
export const BASE_ELEVATION_DEG: Record<OutlineKind, number> = { skyline: 0, overhang: 90 };

/** The signed azimuth span of a segment, the short way round; clockwise at exactly 180°. */
export function computeSpanDeg(from: SkyPoint, to: SkyPoint): number {
  const spanDeg = normalizeSignedDeg(to.azDeg - from.azDeg);
  // The tolerance absorbs binary rounding: 256.1 − 76.1 is 180.00000000000003.
  return spanDeg < -180 + 1e-9 ? 180 : spanDeg;
}

function createEdge(kind: OutlineKind, from: SkyPoint, to: SkyPoint): OutlineEdge {
  const spanDeg = computeSpanDeg(from, to);
  const left = spanDeg < 0 ? to : from;
  const right = spanDeg < 0 ? from : to;
  return {
    kind,
    leftAzDeg: normalizeAzimuthDeg(left.azDeg),
    widthDeg: Math.abs(spanDeg),
    leftElDeg: left.elDeg,
    rightElDeg: right.elDeg,
    minElDeg: Math.min(from.elDeg, to.elDeg),
    maxElDeg: Math.max(from.elDeg, to.elDeg),
  };
}

/**
 * The edges that bound the blocked sky: each segment, and a vertical side wherever an outline
 * ends or reverses. The vertical edge of any other vertex is interior, so it is never the nearest.
 */
export function buildOutlineEdges(outlines: readonly Outline[]): OutlineEdge[] {
  const edges: OutlineEdge[] = [];
  for (const { kind, vertices } of outlines) {
    let previousSpanDeg = 0;
    vertices.forEach((vertex, index) => {
      const next: SkyPoint | undefined = vertices[index + 1];
      const spanDeg = next ? computeSpanDeg(vertex, next) : 0;
      if (next) edges.push(createEdge(kind, vertex, next));
      if (previousSpanDeg * spanDeg <= 0) {
        const base = { azDeg: vertex.azDeg, elDeg: BASE_ELEVATION_DEG[kind] };
        edges.push(createEdge(kind, vertex, base));
      }
      previousSpanDeg = spanDeg;
    });
  }
  return edges;
}

/** The point at a fraction (0 to 1) of an edge. Its azimuth may exceed 360°. */
export function interpolateEdge(edge: OutlineEdge, fraction: number): SkyPoint {
  return {
    azDeg: edge.leftAzDeg + edge.widthDeg * fraction,
    elDeg: edge.leftElDeg + (edge.rightElDeg - edge.leftElDeg) * fraction,
  };
}
