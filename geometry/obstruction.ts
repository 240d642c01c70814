import { clamp, computeSeparationDeg, DEG_PER_RAD, RAD_PER_DEG } from './angles';
import { type EdgeIndex, findNearbyEdges } from './edgeIndex';
import type { OutlineEdge } from './outlineEdges';

const SAMPLE_STEP_DEG = 0.5;

/**
 * How far in elevation a direction lies inside the blocked sky: 0 on an edge, and negative if
 * nothing blocks it. azDeg is 0 to 360.
 */
export function computeBlockedDepthDeg(edgeIndex: EdgeIndex, azDeg: number, elDeg: number): number {
  let maxDepthDeg = -Infinity;
  for (const edge of findNearbyEdges(edgeIndex, azDeg, 0)) {
    const offsetDeg = azDeg - edge.leftAzDeg + (azDeg < edge.leftAzDeg ? 360 : 0);
    if (offsetDeg > edge.widthDeg) continue;

    // A vertical edge counts with its first vertex; the edge that starts at the other covers it.
    const fraction = edge.widthDeg === 0 ? 0 : offsetDeg / edge.widthDeg;
    const edgeElDeg = edge.leftElDeg + (edge.rightElDeg - edge.leftElDeg) * fraction;
    const depthDeg = edge.kind === 'skyline' ? edgeElDeg - elDeg : elDeg - edgeElDeg;
    if (depthDeg > maxDepthDeg) maxDepthDeg = depthDeg;
  }
  return maxDepthDeg;
}

/**
 * The great-circle distance to the nearest edge, or Infinity if none is within radiusDeg. With
 * acceptsAnyEdge it is the distance to the first edge found within radiusDeg, which is faster.
 */
export function computeEdgeDistanceDeg(
  edgeIndex: EdgeIndex,
  azDeg: number,
  elDeg: number,
  radiusDeg: number,
  { acceptsAnyEdge = false } = {},
): number {
  const azRadiusDeg = computeAzimuthRadiusDeg(elDeg, radiusDeg);
  const lowElDeg = elDeg - radiusDeg;
  const highElDeg = elDeg + radiusDeg;
  let minDistanceDeg = Infinity;

  for (const edge of findNearbyEdges(edgeIndex, azDeg, azRadiusDeg)) {
    if (edge.maxElDeg < lowElDeg || edge.minElDeg > highElDeg) continue;

    // The azimuth from the edge's left end, wrapped to within 180° of the edge's middle.
    const halfWidthDeg = edge.widthDeg / 2;
    const offsetDeg = ((azDeg - edge.leftAzDeg - halfWidthDeg + 900) % 360) - 180 + halfWidthDeg;
    if (offsetDeg < -azRadiusDeg || offsetDeg > edge.widthDeg + azRadiusDeg) continue;

    const distanceDeg = sampleEdgeDistanceDeg(edge, offsetDeg, elDeg, azRadiusDeg, radiusDeg);
    if (acceptsAnyEdge && distanceDeg <= radiusDeg) return distanceDeg;
    if (distanceDeg < minDistanceDeg) minDistanceDeg = distanceDeg;
  }
  return minDistanceDeg <= radiusDeg ? minDistanceDeg : Infinity;
}

/** Half the azimuth width of a circle on the sky; Infinity if the circle contains the zenith. */
function computeAzimuthRadiusDeg(elDeg: number, radiusDeg: number): number {
  if (elDeg + radiusDeg >= 90) return Infinity;
  return Math.asin(Math.sin(radiusDeg * RAD_PER_DEG) / Math.cos(elDeg * RAD_PER_DEG)) * DEG_PER_RAD;
}

/** Samples the part of an edge inside the bounding box of the search circle. */
function sampleEdgeDistanceDeg(
  edge: OutlineEdge,
  offsetDeg: number,
  elDeg: number,
  azRadiusDeg: number,
  elRadiusDeg: number,
): number {
  const { widthDeg, leftElDeg } = edge;
  const riseDeg = edge.rightElDeg - leftElDeg;
  const [azStart, azEnd] = findFractionRange(offsetDeg, azRadiusDeg, widthDeg);
  const [elStart, elEnd] = findFractionRange(elDeg - leftElDeg, elRadiusDeg, riseDeg);
  const start = Math.max(azStart, elStart);
  const end = Math.min(azEnd, elEnd);
  if (start > end) return Infinity;

  const getDistanceDeg = (fraction: number): number =>
    computeSeparationDeg(offsetDeg, elDeg, widthDeg * fraction, leftElDeg + riseDeg * fraction);

  const stepCount = Math.ceil((Math.hypot(widthDeg, riseDeg) * (end - start)) / SAMPLE_STEP_DEG);
  let minDistanceDeg = getDistanceDeg(start);
  for (let stepIndex = 1; stepIndex <= stepCount; stepIndex++) {
    const distanceDeg = getDistanceDeg(start + ((end - start) * stepIndex) / stepCount);
    if (distanceDeg < minDistanceDeg) minDistanceDeg = distanceDeg;
  }

  // Samples alone overstate a very small distance by up to half a step. The foot of the
  // perpendicular in the tangent plane is one more sample, and is accurate in exactly that case.
  const azScale = Math.cos(elDeg * RAD_PER_DEG) ** 2;
  const squaredLength = widthDeg * widthDeg * azScale + riseDeg * riseDeg;
  const projection = offsetDeg * widthDeg * azScale + (elDeg - leftElDeg) * riseDeg;
  const footFraction = squaredLength === 0 ? 0 : clamp(projection / squaredLength, 0, 1);
  return Math.min(minDistanceDeg, getDistanceDeg(footFraction));
}

/** The fractions (0 to 1) of span that lie within radius of center. */
function findFractionRange(center: number, radius: number, span: number): [number, number] {
  if (span === 0) return [0, 1];
  const middle = center / span;
  const halfRange = radius / Math.abs(span);
  return [Math.max(0, middle - halfRange), Math.min(1, middle + halfRange)];
}
