import { DEG_PER_RAD, RAD_PER_DEG } from './angles';
import { insertGreatCircleVertices } from './greatCircle';
import { roundVertex } from './vertexEditing';

import type { Outline } from '@/types/sky';

// Lengths may be in any one unit, because only their ratios matter. Bearings are true.

interface StructureMeasurements {
  bearingDeg: number;
  /** Level distance to the middle of the near face. */
  distance: number;
  width: number;
  /** Above the dish's lower rim. */
  height: number;
}

interface EavesMeasurements {
  facingDeg: number;
  /** Horizontally outwards from the dish's top rim. */
  projection: number;
  /** Above the dish's top rim. */
  height: number;
}

interface ClearanceMeasurements {
  elDeg: number;
  marginDeg: number;
  distance: number;
  dishHeight: number;
}

/** A tree or building, modeled as a rectangle square to the line of sight. */
export function createStructureOutline(measurements: StructureMeasurements): Outline {
  const { bearingDeg, distance, width, height } = measurements;
  const halfWidthDeg = Math.atan2(width / 2, distance) * DEG_PER_RAD;
  const cornerElDeg = Math.atan2(height, Math.hypot(distance, width / 2)) * DEG_PER_RAD;
  return {
    kind: 'skyline',
    vertices: insertGreatCircleVertices([
      { azDeg: bearingDeg - halfWidthDeg, elDeg: cornerElDeg },
      { azDeg: bearingDeg + halfWidthDeg, elDeg: cornerElDeg },
    ]),
  };
}

/** Eaves of unlimited length, whose edge meets the horizon along the wall in both directions. */
export function createEavesOutline({ facingDeg, projection, height }: EavesMeasurements): Outline {
  return {
    kind: 'overhang',
    vertices: insertGreatCircleVertices([
      { azDeg: facingDeg - 90, elDeg: 0 },
      { azDeg: facingDeg, elDeg: Math.atan2(height, projection) * DEG_PER_RAD },
      { azDeg: facingDeg + 90, elDeg: 0 },
    ]),
  };
}

/** The half of the sky behind the mounting wall. */
export function createWallOutline(facingDeg: number): Outline {
  return {
    kind: 'skyline',
    vertices: [90, 180, 270].map((turnDeg) =>
      roundVertex({ azDeg: facingDeg + turnDeg, elDeg: 90 }),
    ),
  };
}

/** Heights of an object at distance, measured from the same level as dishHeight. */
export function computeClearanceHeights(measurements: ClearanceMeasurements): {
  blockingHeight: number;
  safeHeight: number;
} {
  const { elDeg, marginDeg, distance, dishHeight } = measurements;
  return {
    blockingHeight: dishHeight + distance * Math.tan(elDeg * RAD_PER_DEG),
    safeHeight: dishHeight + distance * Math.tan((elDeg - marginDeg) * RAD_PER_DEG),
  };
}
