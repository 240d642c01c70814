import { type Camera, projectDirection, projectPolyline } from './cameraProjection';
import { isOnScreen } from './chartProjection';
import type { ChartScene, SlotMarker } from './chartScene';
import type { ObstructionPaths } from './obstructionPaths';
import { BASE_ELEVATION_DEG, interpolateEdge, type OutlineEdge } from './outlineEdges';
import type { PlannedSlot } from './sitePlan';
import { buildPolylinePath } from './svgPaths';
import { convertToVector } from './vectors';

import type { Vector3 } from '@/types/heading';

/** A chart scene as unit vectors, computed once so that each frame needs no trigonometry. */
export interface CameraScene {
  arc: Vector3[];
  slots: { planned: PlannedSlot; direction: Vector3 }[];
  obstructionSlices: { edge: Vector3[]; area: Vector3[] }[];
}

export interface CameraFrame extends ObstructionPaths {
  arcPath: string;
  markers: SlotMarker[];
}

/** An edge is straight on the chart but curved on the sky, so it is drawn in narrow slices. */
const MAX_SLICE_WIDTH_DEG = 6;

function sliceEdge(edge: OutlineEdge): CameraScene['obstructionSlices'] {
  const sliceCount = Math.max(1, Math.ceil(edge.widthDeg / MAX_SLICE_WIDTH_DEG));
  const baseElDeg = BASE_ELEVATION_DEG[edge.kind];
  return Array.from({ length: sliceCount }, (_, index) => {
    const leftPoint = interpolateEdge(edge, index / sliceCount);
    const rightPoint = interpolateEdge(edge, (index + 1) / sliceCount);
    const left = convertToVector(leftPoint.azDeg, leftPoint.elDeg);
    const right = convertToVector(rightPoint.azDeg, rightPoint.elDeg);
    const leftBase = convertToVector(leftPoint.azDeg, baseElDeg);
    const rightBase = convertToVector(rightPoint.azDeg, baseElDeg);
    const area = [left, right, rightBase, leftBase, left];
    // Every area has the same winding, so the nonzero fill rule paints their union.
    return { edge: [left, right], area: edge.kind === 'skyline' ? area : area.reverse() };
  });
}

export function createCameraScene(scene: ChartScene): CameraScene {
  return {
    arc: scene.arc.points.map((point) => convertToVector(point.azDeg, point.elDeg)),
    slots: scene.slots.map((planned) => ({
      planned,
      direction: convertToVector(planned.azTrueDeg, planned.elDeg),
    })),
    obstructionSlices: scene.edges.flatMap(sliceEdge),
  };
}

export function projectCameraScene(scene: CameraScene, camera: Camera): CameraFrame {
  const markers: SlotMarker[] = [];
  for (const { planned, direction } of scene.slots) {
    const point = projectDirection(camera, direction);
    if (point && isOnScreen(point, camera)) markers.push({ x: point.x, y: point.y, planned });
  }

  let fillPath = '';
  let strokePath = '';
  for (const { edge, area } of scene.obstructionSlices) {
    const corners = projectPolyline(camera, area);
    if (corners.length === 0) continue;
    fillPath += `${buildPolylinePath(corners)}Z`;
    strokePath += buildPolylinePath(projectPolyline(camera, edge));
  }

  const arcPath = buildPolylinePath(projectPolyline(camera, scene.arc));
  return { arcPath, markers, fillPath, strokePath };
}
