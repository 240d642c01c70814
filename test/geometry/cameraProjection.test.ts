import {
  computeEdgeArrow,
  createCamera,
  projectDirection,
  projectPolyline,
} from '@/geometry/cameraProjection';
import { convertToVector } from '@/geometry/vectors';

function createTestCamera(azDeg, elDeg, rollDeg = 0) {
  return createCamera({ azDeg, elDeg, rollDeg }, { width: 390, height: 520 });
}

test.each([0, 30])('centers the direction it looks at, rolled by %d°', (rollDeg) => {
  const point = projectDirection(createTestCamera(146, 25, rollDeg), convertToVector(146, 25));
  expect(point).toEqual({ x: expect.closeTo(195), y: expect.closeTo(260) });
});

test('puts 155°/25° at (257.2, 257.7) for a camera at 145°/25°', () => {
  const point = projectDirection(createTestCamera(145, 25), convertToVector(155, 25));
  expect(point).toEqual({ x: expect.closeTo(257.2, 1), y: expect.closeTo(257.7, 1) });
});

test('moves a point on the right upwards when the phone rolls clockwise', () => {
  expect(projectDirection(createTestCamera(180, 0, 20), convertToVector(195, 0)).y).toBeLessThan(
    240,
  );
});

test('moves the marker smoothly as the camera sweeps through the horizon', () => {
  const ys = [-1, -0.5, 0, 0.5, 1].map(
    (elDeg) => projectDirection(createTestCamera(146, elDeg), convertToVector(146, 25)).y,
  );
  const steps = ys.slice(1).map((y, index) => y - ys[index]);
  expect(steps).toEqual(steps.map(() => expect.closeTo(4.1, 0)));
});

test('does not project a direction behind the camera', () => {
  expect(projectDirection(createTestCamera(0, 0), convertToVector(180, 0))).toBeNull();
});

test('clips a line that leaves the view outside the frame', () => {
  const points = projectPolyline(createTestCamera(180, 0), [
    convertToVector(180, 0),
    convertToVector(280, 0),
  ]);
  expect(points[1].x).toBeGreaterThan(390);
});

test.each([
  [240, 370, 90],
  [20, 20, -90],
])('points the edge arrow the short way to azimuth %d°', (azDeg, x, angleDeg) => {
  const arrow = computeEdgeArrow(createTestCamera(180, 0), convertToVector(azDeg, 0), {
    width: 20,
    height: 20,
  });
  expect(arrow).toMatchObject({ x: expect.closeTo(x), angleDeg: expect.closeTo(angleDeg) });
});
