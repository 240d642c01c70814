import type { ChartProjection } from './chartProjection';
import { getOffsetDeg } from './chartViewport';
import { BASE_ELEVATION_DEG, type OutlineEdge } from './outlineEdges';
import { buildPolylinePath } from './svgPaths';

export interface ObstructionPaths {
  fillPath: string;
  strokePath: string;
}

/**
 * One trapezoid per edge. All are wound the same way, so the nonzero fill rule paints their union
 * and an outline that doubles back has no holes.
 */
export function buildObstructionPaths(
  edges: readonly OutlineEdge[],
  { viewport, getX, getY }: ChartProjection,
): ObstructionPaths {
  let fillPath = '';
  let strokePath = '';
  for (const edge of edges) {
    const offsetDeg = getOffsetDeg(viewport.centerAzDeg, edge.leftAzDeg);
    const baseY = getY(BASE_ELEVATION_DEG[edge.kind]);

    // The copy 360° to the left is the part of an edge that crosses the chart's right border.
    for (const leftDeg of [offsetDeg, offsetDeg - 360]) {
      const rightDeg = leftDeg + edge.widthDeg;
      if (rightDeg < viewport.leftDeg || leftDeg > viewport.leftDeg + viewport.widthDeg) continue;

      const left = { x: getX(leftDeg), y: getY(edge.leftElDeg) };
      const right = { x: getX(rightDeg), y: getY(edge.rightElDeg) };
      const corners = [left, right, { x: right.x, y: baseY }, { x: left.x, y: baseY }];
      strokePath += buildPolylinePath([left, right]);
      fillPath += `${buildPolylinePath(edge.kind === 'skyline' ? corners : corners.reverse())}Z`;
    }
  }
  return { fillPath, strokePath };
}
