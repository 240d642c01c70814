import { RAD_PER_DEG } from './angles';
import type { ScreenPoint, Size } from './chartProjection';
import { combineVectors, computeCrossProduct, computeDotProduct, convertToVector } from './vectors';

import type { Vector3 } from '@/types/heading';
import type { SkyPoint } from '@/types/sky';

/** Where the camera looks, and the phone's clockwise roll about that direction. */
export interface CameraPose extends SkyPoint {
  rollDeg: number;
}

/** The phone's axes in sky coordinates (x east, y north, z up). */
export interface CameraAxes {
  right: Vector3;
  up: Vector3;
  forward: Vector3;
}

export interface Camera extends CameraAxes, Size {}

/** Directions with less depth than this are far outside the view and are clipped. */
const NEAR_DEPTH = 0.4;

export function computeCameraAxes({ azDeg, elDeg, rollDeg }: CameraPose): CameraAxes {
  const forward = convertToVector(azDeg, elDeg);
  const levelRight = convertToVector(azDeg + 90, 0);
  const levelUp = computeCrossProduct(levelRight, forward);
  const sinRoll = Math.sin(rollDeg * RAD_PER_DEG);
  const cosRoll = Math.cos(rollDeg * RAD_PER_DEG);
  return {
    right: combineVectors(levelRight, cosRoll, levelUp, -sinRoll),
    up: combineVectors(levelRight, sinRoll, levelUp, cosRoll),
    forward,
  };
}

export function createCamera(pose: CameraPose, size: Size): Camera {
  return { ...computeCameraAxes(pose), ...size };
}

/**
 * A pinhole model. expo-camera exposes no field of view, so the focal length is assumed to equal
 * the view's width; the error of that assumption vanishes at the center.
 */
function projectAtDepth(camera: Camera, direction: Vector3, depth: number): ScreenPoint {
  const scale = camera.width / depth;
  return {
    x: camera.width / 2 + scale * computeDotProduct(direction, camera.right),
    y: camera.height / 2 - scale * computeDotProduct(direction, camera.up),
  };
}

/** Returns null for a direction that is beside or behind the camera. */
export function projectDirection(camera: Camera, direction: Vector3): ScreenPoint | null {
  const depth = computeDotProduct(direction, camera.forward);
  return depth < NEAR_DEPTH ? null : projectAtDepth(camera, direction, depth);
}

/** Projects a chain of great-circle segments, clipped to the part in front of the camera. */
export function projectPolyline(camera: Camera, directions: readonly Vector3[]): ScreenPoint[] {
  const points: ScreenPoint[] = [];
  let previousDepth = 0;
  for (let index = 0; index < directions.length; index++) {
    const direction = directions[index];
    const depth = computeDotProduct(direction, camera.forward);
    if (index > 0 && depth < NEAR_DEPTH !== previousDepth < NEAR_DEPTH) {
      const fraction = (NEAR_DEPTH - previousDepth) / (depth - previousDepth);
      const clipped = combineVectors(directions[index - 1], 1 - fraction, direction, fraction);
      points.push(projectAtDepth(camera, clipped, NEAR_DEPTH));
    }
    if (depth >= NEAR_DEPTH) points.push(projectAtDepth(camera, direction, depth));
    previousDepth = depth;
  }
  return points;
}

/** A position on the view's border, and an angle clockwise from up, that point to a direction. */
export function computeEdgeArrow(
  camera: Camera,
  direction: Vector3,
  inset: Size,
): ScreenPoint & { angleDeg: number } {
  const angleRad = Math.atan2(
    computeDotProduct(direction, camera.right),
    computeDotProduct(direction, camera.up),
  );
  const distance = Math.min(
    (camera.width / 2 - inset.width) / Math.abs(Math.sin(angleRad)),
    (camera.height / 2 - inset.height) / Math.abs(Math.cos(angleRad)),
  );
  return {
    x: camera.width / 2 + distance * Math.sin(angleRad),
    y: camera.height / 2 - distance * Math.cos(angleRad),
    angleDeg: angleRad / RAD_PER_DEG,
  };
}
