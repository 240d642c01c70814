import {
  AZIMUTH_RANGE,
  ELEVATION_RANGE,
  MAX_OUTLINE_COUNT,
  MAX_VERTEX_COUNT,
  MIN_VERTEX_COUNT,
} from '@/constants/limits';
import { isVertexRequired, roundVertex, type VertexEdit } from '@/geometry/vertexEditing';
import type { Outline, OutlineKind, SkyPoint } from '@/types/sky';
import { parseAngle, type ParsedNumber } from '@/utils/parseNumber';

export type VertexAxis = keyof SkyPoint;

/** Text that the user typed into a row, which may not be a valid angle. */
export interface TypedTexts extends Partial<Record<VertexAxis, string>> {
  /** The vertex before typing began. Invalid text restores it, so "95" does not leave 9 behind. */
  originalVertex?: SkyPoint;
}

interface Snapshot {
  /** Never empty. An outline may have too few vertices while it is being drawn. */
  outlines: Outline[];
  activeIndex: number;
}

/** The obstruction editor's unsaved state. The functions below are its pure transitions. */
export interface OutlineDraft extends Snapshot {
  history: Snapshot[];
  selectedVertexIndex: number | null;
  /** By row index. An entry one past the last vertex is a new row that is not yet complete. */
  typedRows: Record<number, TypedTexts>;
  /** The points that the chart is fitted to. Taps and drags leave them, so the chart holds still. */
  fittedPoints: SkyPoint[];
}

/** The new draft, or a message for the user that says why the edit was refused. */
export type DraftResult = OutlineDraft | string;

export const EMPTY_OUTLINE: Outline = { kind: 'skyline', vertices: [] };
export const TOO_MANY_VERTICES = `An outline can have up to ${MAX_VERTEX_COUNT} points`;
export const TOO_MANY_OUTLINES = `A site can have up to ${MAX_OUTLINE_COUNT} outlines`;
const TOO_FEW_VERTICES = `An outline needs at least ${MIN_VERTEX_COUNT} points`;

export function getActiveOutline({ outlines, activeIndex }: Snapshot): Outline {
  return outlines[activeIndex];
}

export function getDrawnOutlines({ outlines }: Snapshot): Outline[] {
  return outlines.filter((outline) => outline.vertices.length > 0);
}

export function replaceActiveOutline(snapshot: Snapshot, changes: Partial<Outline>): Outline[] {
  return snapshot.outlines.map((outline, index) =>
    index === snapshot.activeIndex ? { ...outline, ...changes } : outline,
  );
}

export function parseVertexText(text: string, axis: VertexAxis): ParsedNumber {
  return parseAngle(text, axis === 'azDeg' ? AZIMUTH_RANGE : ELEVATION_RANGE);
}

function showSnapshot(snapshot: Snapshot, history: Snapshot[]): OutlineDraft {
  const fittedPoints = getActiveOutline(snapshot).vertices;
  return { ...snapshot, history, fittedPoints, selectedVertexIndex: null, typedRows: {} };
}

function extendHistory({ outlines, activeIndex, history }: OutlineDraft): Snapshot[] {
  return [...history, { outlines, activeIndex }];
}

function createSnapshot(outlines: Outline[], activeIndex: number): Snapshot {
  return outlines.length > 0
    ? { outlines, activeIndex }
    : { outlines: [EMPTY_OUTLINE], activeIndex: 0 };
}

export function createDraft(outlines: Outline[]): OutlineDraft {
  return showSnapshot(createSnapshot(outlines, 0), []);
}

export function undoEdit(draft: OutlineDraft): OutlineDraft {
  const previous = draft.history.at(-1);
  return previous ? showSnapshot(previous, draft.history.slice(0, -1)) : draft;
}

export function selectOutline(
  { outlines, history }: OutlineDraft,
  activeIndex: number,
): OutlineDraft {
  return showSnapshot({ outlines, activeIndex }, history);
}

export function addOutline(draft: OutlineDraft, outline: Outline): DraftResult {
  const outlines = [...getDrawnOutlines(draft), outline];
  if (outlines.length > MAX_OUTLINE_COUNT) return TOO_MANY_OUTLINES;
  return showSnapshot({ outlines, activeIndex: outlines.length - 1 }, extendHistory(draft));
}

export function removeActiveOutline(draft: OutlineDraft): OutlineDraft {
  const outlines = draft.outlines.filter((_, index) => index !== draft.activeIndex);
  return showSnapshot(
    createSnapshot(outlines, Math.max(0, draft.activeIndex - 1)),
    extendHistory(draft),
  );
}

export function clearOutlines(draft: OutlineDraft): OutlineDraft {
  return showSnapshot(createSnapshot([], 0), extendHistory(draft));
}

export function setOutlineKind(draft: OutlineDraft, kind: OutlineKind): OutlineDraft {
  return {
    ...draft,
    outlines: replaceActiveOutline(draft, { kind }),
    history: extendHistory(draft),
  };
}

function replaceVertices(
  draft: OutlineDraft,
  vertices: SkyPoint[],
  selectedVertexIndex: number | null,
): OutlineDraft {
  const outlines = replaceActiveOutline(draft, { vertices });
  return { ...draft, outlines, selectedVertexIndex, history: extendHistory(draft), typedRows: {} };
}

export function applyVertexEdit(draft: OutlineDraft, { vertices, index }: VertexEdit): DraftResult {
  return vertices.length > MAX_VERTEX_COUNT
    ? TOO_MANY_VERTICES
    : replaceVertices(draft, vertices, index);
}

export function deleteRow(draft: OutlineDraft, rowIndex: number): DraftResult {
  const { vertices } = getActiveOutline(draft);
  if (rowIndex === vertices.length) {
    const { [rowIndex]: _incompleteRow, ...typedRows } = draft.typedRows;
    return { ...draft, typedRows };
  }
  if (vertices.length === MIN_VERTEX_COUNT)
    return `${TOO_FEW_VERTICES}. Remove the outline instead`;
  if (isVertexRequired(vertices, rowIndex)) {
    return 'Without this point its neighbours would join the other way round the sky. Move it instead';
  }
  return replaceVertices(
    draft,
    vertices.filter((_, index) => index !== rowIndex),
    null,
  );
}

export function addTypedRow(draft: OutlineDraft): DraftResult {
  const rowIndex = getActiveOutline(draft).vertices.length;
  if (rowIndex >= MAX_VERTEX_COUNT) return TOO_MANY_VERTICES;
  const texts = draft.typedRows[rowIndex] ?? { azDeg: '', elDeg: '' };
  return { ...draft, typedRows: { ...draft.typedRows, [rowIndex]: texts } };
}

/** The vertex that a row describes, or null if one of its texts is invalid. */
function parseRow(texts: TypedTexts, vertex: SkyPoint | undefined): SkyPoint | null {
  const azimuth = parseVertexText(texts.azDeg ?? String(vertex?.azDeg), 'azDeg');
  const elevation = parseVertexText(texts.elDeg ?? String(vertex?.elDeg), 'elDeg');
  return azimuth.ok && elevation.ok
    ? roundVertex({ azDeg: azimuth.value, elDeg: elevation.value })
    : null;
}

/** The vertex follows every valid keystroke, and the whole entry is one undo step. */
export function typeIntoRow(
  draft: OutlineDraft,
  rowIndex: number,
  axis: VertexAxis,
  text: string,
): OutlineDraft {
  const vertices = [...getActiveOutline(draft).vertices];
  const texts = {
    ...(draft.typedRows[rowIndex] ?? { originalVertex: vertices[rowIndex] }),
    [axis]: text,
  };
  const isFirstKeystroke = !(rowIndex in draft.typedRows);
  const vertex = parseRow(texts, vertices[rowIndex]);
  const completesNewRow = vertex !== null && rowIndex === vertices.length;
  const shownVertex = vertex ?? texts.originalVertex;
  if (shownVertex) vertices[rowIndex] = shownVertex;

  return {
    ...draft,
    outlines: replaceActiveOutline(draft, { vertices }),
    history: isFirstKeystroke || completesNewRow ? extendHistory(draft) : draft.history,
    typedRows: { ...draft.typedRows, [rowIndex]: texts },
  };
}

/** Valid text gives way to the formatted value. Invalid text stays, with its error. */
export function finishTyping(draft: OutlineDraft, rowIndex: number): OutlineDraft {
  const { vertices } = getActiveOutline(draft);
  const { [rowIndex]: texts, ...typedRows } = draft.typedRows;
  if (!texts || !parseRow(texts, vertices[rowIndex])) return draft;
  return { ...draft, typedRows, fittedPoints: vertices };
}

/** A message for the user that says why the draft cannot be saved, or null if it can. */
export function findSaveProblem(draft: OutlineDraft): string | null {
  const { vertices } = getActiveOutline(draft);
  for (const [rowKey, texts] of Object.entries(draft.typedRows)) {
    const vertex: SkyPoint | undefined = vertices[Number(rowKey)];
    const isBlankNewRow = !vertex && texts.azDeg === '' && texts.elDeg === '';
    if (!isBlankNewRow && !parseRow(texts, vertex))
      return `Correct or delete point ${Number(rowKey) + 1} first`;
  }
  const shortIndex = draft.outlines.findIndex((outline) => outline.vertices.length === 1);
  return shortIndex === -1
    ? null
    : `${TOO_FEW_VERTICES}. Add one to outline ${shortIndex + 1}, or remove it`;
}
