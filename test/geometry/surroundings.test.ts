import { MAX_VERTEX_COUNT } from '@/constants/limits';
import { DEG_PER_RAD, RAD_PER_DEG } from '@/geometry/angles';
import { computeFaceAngleDeg } from '@/geometry/dishFace';
import { createEdgeIndex } from '@/geometry/edgeIndex';
import { computeGroundDistanceM } from '@/geometry/groundDistance';
import { computeBlockedDepthDeg } from '@/geometry/obstruction';
import { buildOutlineEdges } from '@/geometry/outlineEdges';
import {
  computeClearanceHeights,
  createEavesOutline,
  createStructureOutline,
  createWallOutline,
} from '@/geometry/surroundings';

function getEdgeElevationDeg(outline, azDeg) {
  const baseElDeg = outline.kind === 'skyline' ? 0 : 90;
  return Math.abs(
    baseElDeg -
      computeBlockedDepthDeg(
        createEdgeIndex(buildOutlineEdges([outline])),
        (azDeg + 360) % 360,
        baseElDeg,
      ),
  );
}

describe.each([180, 0])('facing %d°', (facingDeg) => {
  const ridge = createStructureOutline({
    bearingDeg: facingDeg,
    distance: 10,
    height: 6,
    width: 20 * Math.tan(50 * RAD_PER_DEG),
  });
  const eaves = createEavesOutline({ facingDeg, projection: 0.4, height: 0.1 });

  test('a ridge 6 m up and 10 m away peaks at 31°', () => {
    expect(getEdgeElevationDeg(ridge, facingDeg)).toBeCloseTo(31, 1);
  });

  test('that ridge has its corners at ±50° and 21°', () => {
    expect([ridge.vertices[0], ridge.vertices.at(-1)]).toEqual([
      { azDeg: (facingDeg + 310) % 360, elDeg: 21.1 },
      { azDeg: facingDeg + 50, elDeg: 21.1 },
    ]);
  });

  test.each([-43, -17, 9, 31])(
    'that ridge follows the great circle at %d° from its middle',
    (offsetDeg) => {
      const expectedDeg = Math.atan(0.6 * Math.cos(offsetDeg * RAD_PER_DEG)) * DEG_PER_RAD;
      expect(
        Math.abs(getEdgeElevationDeg(ridge, facingDeg + offsetDeg) - expectedDeg),
      ).toBeLessThan(0.2);
    },
  );

  test('eaves 0.4 m out and 0.1 m up are an overhang at 14° straight ahead', () => {
    expect([eaves.kind, getEdgeElevationDeg(eaves, facingDeg)]).toEqual(['overhang', 14]);
  });

  test('eaves hang lower to the side', () => {
    expect(getEdgeElevationDeg(eaves, facingDeg + 60)).toBeCloseTo(7.1, 0);
  });

  test.each([
    [0, false],
    [89, false],
    [91, true],
    [180, true],
    [271, false],
  ])('the mounting wall blocks %d° from its facing: %s', (offsetDeg, expected) => {
    const edges = createEdgeIndex(buildOutlineEdges([createWallOutline(facingDeg)]));
    expect(computeBlockedDepthDeg(edges, (facingDeg + offsetDeg) % 360, 80) >= 0).toBe(expected);
  });
});

test('a very close, wide building still fits one outline', () => {
  const { vertices } = createStructureOutline({
    bearingDeg: 180,
    distance: 0.5,
    width: 200,
    height: 30,
  });
  expect(vertices.length).toBeLessThanOrEqual(MAX_VERTEX_COUNT);
});

test('at 35°, 60 ft away and 15 ft up, a tree blocks at 57 ft and is safe under 52.5 ft', () => {
  expect(
    computeClearanceHeights({ elDeg: 35, marginDeg: 3, distance: 60, dishHeight: 15 }),
  ).toEqual({
    blockingHeight: expect.closeTo(57.0, 1),
    safeHeight: expect.closeTo(52.5, 1),
  });
});

test.each([
  [{ offsetDeg: 25, isInverted: false }, -5],
  [{ offsetDeg: 25, isInverted: true }, 45],
  [{ offsetDeg: 0, isInverted: false }, 20],
])('at 20° elevation the dish %o has face angle %d', (dish, expectedDeg) => {
  expect(computeFaceAngleDeg(20, dish)).toBe(expectedDeg);
});

test('ground distance is continuous across the antimeridian', () => {
  expect(computeGroundDistanceM({ lat: 0, lon: 179.9995 }, { lat: 0, lon: -179.9995 })).toBeCloseTo(
    111.2,
    1,
  );
});
