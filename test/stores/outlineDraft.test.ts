import {
  addOutline,
  addTypedRow,
  applyVertexEdit,
  clearOutlines,
  createDraft,
  deleteRow,
  findSaveProblem,
  finishTyping,
  getDrawnOutlines,
  typeIntoRow,
  undoEdit,
} from '@/stores/outlineDraft';
import { createSkyline, createVertices } from '@/test/support/builders';

const WALL = createSkyline([140, 30], [160, 30]);
const FULL_OUTLINE = createSkyline(...Array.from({ length: 24 }, (_, index) => [100 + index, 20]));

function typeKeystrokes(draft, rowIndex, axis, text) {
  return [...text].reduce(
    (current, _, index) => typeIntoRow(current, rowIndex, axis, text.slice(0, index + 1)),
    draft,
  );
}

test('a new draft invents no outline', () => {
  expect(getDrawnOutlines(createDraft([]))).toEqual([]);
});

test('a 25th vertex is refused with a message', () => {
  const edit = { vertices: [...FULL_OUTLINE.vertices, { azDeg: 130, elDeg: 20 }], index: 24 };
  expect(applyVertexEdit(createDraft([FULL_OUTLINE]), edit)).toMatch(/up to 24 points/);
});

test('deleting one of two vertices is refused with a message', () => {
  expect(deleteRow(createDraft([WALL]), 0)).toMatch(/at least 2 points/);
});

test('a ninth outline is refused with a message', () => {
  expect(addOutline(createDraft(Array(8).fill(WALL)), WALL)).toMatch(/up to 8 outlines/);
});

test('an outline of one vertex cannot be saved', () => {
  const draft = applyVertexEdit(createDraft([]), { vertices: createVertices([140, 30]), index: 0 });
  expect(findSaveProblem(draft)).toMatch(/at least 2 points/);
});

test('undo restores cleared outlines', () => {
  expect(undoEdit(clearOutlines(createDraft([WALL, FULL_OUTLINE]))).outlines).toEqual([
    WALL,
    FULL_OUTLINE,
  ]);
});

test('a typed value is one undo step', () => {
  const draft = finishTyping(typeKeystrokes(createDraft([WALL]), 0, 'azDeg', '135'), 0);
  expect(undoEdit(draft).outlines).toEqual([WALL]);
});

test('a typed value that ends out of range prevents saving', () => {
  const draft = finishTyping(typeKeystrokes(createDraft([WALL]), 1, 'elDeg', '95'), 1);
  expect(findSaveProblem(draft)).toBe('Correct or delete point 2 first');
});

test('an invalid typed value does not leave its valid prefix in the outline', () => {
  const draft = typeKeystrokes(createDraft([WALL]), 1, 'elDeg', '95');
  expect(draft.outlines).toEqual([WALL]);
});

test('a new row becomes the last vertex once both values are valid', () => {
  const draft = typeKeystrokes(
    typeKeystrokes(addTypedRow(createDraft([WALL])), 2, 'azDeg', '10'),
    2,
    'elDeg',
    '12,5',
  );
  expect(draft.outlines[0].vertices[2]).toEqual({ azDeg: 10, elDeg: 12.5 });
});

test('a half-typed new row prevents saving', () => {
  expect(
    findSaveProblem(typeKeystrokes(addTypedRow(createDraft([WALL])), 2, 'azDeg', '10')),
  ).toMatch(/point 3/);
});

test('a blank new row does not prevent saving', () => {
  expect(findSaveProblem(addTypedRow(createDraft([WALL])))).toBeNull();
});
