import { computeSeparationDeg } from './angles';
import { computeSpanDeg } from './outlineEdges';
import { combineVectors, convertToSkyPoint, convertToVector } from './vectors';
import { roundVertex } from './vertexEditing';

import { MAX_VERTEX_COUNT } from '@/constants/limits';
import type { SkyPoint } from '@/types/sky';

const MAX_DEVIATION_DEG = 0.1;

function computeMidpoint(from: SkyPoint, to: SkyPoint): SkyPoint {
  const fromVector = convertToVector(from.azDeg, from.elDeg);
  const toVector = convertToVector(to.azDeg, to.elDeg);
  return convertToSkyPoint(combineVectors(fromVector, 1, toVector, 1));
}

/** The angle between the middle of the chart's straight segment and that of the great circle. */
function computeDeviationDeg(from: SkyPoint, to: SkyPoint): number {
  const midpoint = computeMidpoint(from, to);
  const chartAzDeg = from.azDeg + computeSpanDeg(from, to) / 2;
  const chartElDeg = (from.elDeg + to.elDeg) / 2;
  return computeSeparationDeg(midpoint.azDeg, midpoint.elDeg, chartAzDeg, chartElDeg);
}

/**
 * A straight edge is a great circle on the sky, which is a curve on the chart. Splits the worst
 * segment until each is within MAX_DEVIATION_DEG of its great circle or the outline is full.
 */
export function insertGreatCircleVertices(corners: readonly SkyPoint[]): SkyPoint[] {
  const vertices = [...corners];
  while (vertices.length < MAX_VERTEX_COUNT) {
    const deviations = vertices
      .slice(1)
      .map((to, index) => computeDeviationDeg(vertices[index], to));
    const maxDeviationDeg = Math.max(...deviations);
    if (maxDeviationDeg <= MAX_DEVIATION_DEG) break;

    const index = deviations.indexOf(maxDeviationDeg);
    vertices.splice(index + 1, 0, computeMidpoint(vertices[index], vertices[index + 1]));
  }
  return vertices.map(roundVertex);
}
