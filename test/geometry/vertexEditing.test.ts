import { insertVertex, isVertexRequired, moveVertex } from '@/geometry/vertexEditing';
import { createVertices } from '@/test/support/builders';

function createLevelVertices(azimuthsDeg) {
  return createVertices(...azimuthsDeg.map((azDeg) => [azDeg, 20]));
}

function getAzimuths({ vertices }) {
  return vertices.map(({ azDeg }) => azDeg);
}

test.each([
  ['into the segment that contains it', [100, 150, 200], 170, 180, [100, 150, 170, 200]],
  ['into a segment drawn right to left', [200, 100], 150, 180, [200, 150, 100]],
  ['before the first vertex if that is nearer', [100, 150], 80, 180, [80, 100, 150]],
  ['after the last vertex if that is nearer', [100, 150], 190, 180, [100, 150, 190]],
  ['across north in the southern hemisphere', [330, 350], 20, 0, [330, 350, 20]],
  ['across north at the border of a northern chart', [330, 350], 20, 180, [330, 350, 20]],
  ['with a midpoint if the drawn segment spans over 180°', [60], 300, 180, [60, 180, 300]],
  ['with a midpoint if the drawn segment spans exactly 180°', [270], 90, 180, [270, 180, 90]],
])('a tap inserts a vertex %s', (_rule, azimuthsDeg, azDeg, centerAzDeg, expected) => {
  expect(
    getAzimuths(insertVertex(createLevelVertices(azimuthsDeg), { azDeg, elDeg: 20 }, centerAzDeg)),
  ).toEqual(expected);
});

test('a drag past north wraps the azimuth', () => {
  expect(getAzimuths(moveVertex(createLevelVertices([330, 350]), 1, 25, 20))).toEqual([330, 15]);
});

test('a drag that stretches a segment to 180° inserts a midpoint and follows the moved vertex', () => {
  const edit = moveVertex(createLevelVertices([100, 200]), 1, 100, 20);
  expect([getAzimuths(edit), edit.index]).toEqual([[100, 200, 300], 2]);
});

test.each([
  [[60, 180, 300], true],
  [[100, 150, 200], false],
])('the middle vertex of %j is required: %s', (azimuthsDeg, expected) => {
  expect(isVertexRequired(createLevelVertices(azimuthsDeg), 1)).toBe(expected);
});
