import { clamp } from './angles';
import type { ScreenPoint, Size } from './chartProjection';

export type Rect = ScreenPoint & Size;

export interface LabelRequest extends Size {
  anchor: ScreenPoint;
  /** A required label tries more positions, and as a last resort may cover leaders, then markers. */
  isRequired: boolean;
}

export interface LabelLayoutInput<Request> {
  /** In descending priority. */
  requests: readonly Request[];
  bounds: Size;
  /** Controls and axis labels, which no label may overlap. */
  reservedAreas: readonly Rect[];
  /** The centers of all markers. */
  markers: readonly ScreenPoint[];
}

export interface PlacedLabel<Request> {
  request: Request;
  rect: Rect;
}

/** A direction from the anchor, in half label sizes, and the gap to the label's near side. */
type Placement = readonly [directionX: number, directionY: number, gap: number];

const DIRECTIONS = [
  [0, -1],
  [0, 1],
  [-0.8, -1],
  [0.8, -1],
  [-0.8, 1],
  [0.8, 1],
  [1, 0],
  [-1, 0],
  [1.3, -1],
  [-1.3, -1],
  [1.3, 1],
  [-1.3, 1],
];
const REQUIRED_PLACEMENTS = [16, 28, 40, 52, 64, 88, 112].flatMap((gap) =>
  DIRECTIONS.map(([x, y]): Placement => [x, y, gap]),
);
const OPTIONAL_PLACEMENTS: Placement[] = [
  [0, -1, 15],
  [0, 1, 15],
  [1, 0, 13],
  [-1, 0, 13],
];

const BOUNDS_INSET = 3;
const LABEL_GAP = 3;
const MARKER_CLEARANCE = 7;
/** An optional label is skipped if its anchor is this close to the anchor of a placed label. */
const MIN_ANCHOR_SPACING = 26;

/** Places labels greedily. A label for which there is no free position is left out. */
export function layOutLabels<Request extends LabelRequest>(
  input: LabelLayoutInput<Request>,
): PlacedLabel<Request>[] {
  const { requests, bounds, markers } = input;
  const labelAreas = [...input.reservedAreas];
  const labelAndLeaderAreas = [...input.reservedAreas];
  const labels: PlacedLabel<Request>[] = [];
  const labeledAnchors: ScreenPoint[] = [];

  for (const request of requests) {
    if (!request.isRequired && isNearAnyPoint(request.anchor, labeledAnchors)) continue;

    const rect = request.isRequired
      ? (findFreeRect(request, REQUIRED_PLACEMENTS, bounds, labelAndLeaderAreas, markers) ??
        findFreeRect(request, REQUIRED_PLACEMENTS, bounds, labelAreas, markers) ??
        findFreeRect(request, REQUIRED_PLACEMENTS, bounds, labelAreas, [request.anchor]))
      : findFreeRect(request, OPTIONAL_PLACEMENTS, bounds, labelAndLeaderAreas, markers);
    if (!rect) continue;

    labels.push({ request, rect });
    labeledAnchors.push(request.anchor);
    labelAreas.push(rect);
    labelAndLeaderAreas.push(rect, getLeaderArea(request.anchor, rect));
  }
  return labels;
}

/** The point of a label at which its leader line ends. */
export function getLeaderEnd(anchor: ScreenPoint, rect: Rect): ScreenPoint {
  const isBeside = anchor.y > rect.y && anchor.y < rect.y + rect.height;
  const cornerInset = isBeside ? 0 : rect.height / 2;
  return {
    x: clamp(anchor.x, rect.x + cornerInset, rect.x + rect.width - cornerInset),
    y: clamp(anchor.y, rect.y, rect.y + rect.height),
  };
}

function getLeaderArea(anchor: ScreenPoint, rect: Rect): Rect {
  const end = getLeaderEnd(anchor, rect);
  return {
    x: Math.min(anchor.x, end.x),
    y: Math.min(anchor.y, end.y),
    width: Math.abs(end.x - anchor.x),
    height: Math.abs(end.y - anchor.y),
  };
}

function findFreeRect(
  { anchor, width, height }: LabelRequest,
  placements: readonly Placement[],
  bounds: Size,
  occupiedAreas: readonly Rect[],
  markers: readonly ScreenPoint[],
): Rect | undefined {
  for (const [directionX, directionY, gap] of placements) {
    const centerX = anchor.x + directionX * (width / 2 + (directionY === 0 ? gap : 0));
    const x = clamp(centerX - width / 2, BOUNDS_INSET, bounds.width - BOUNDS_INSET - width);
    const y = anchor.y + directionY * (height / 2 + gap) - height / 2;
    if (y < BOUNDS_INSET || y + height > bounds.height - BOUNDS_INSET) continue;

    const rect = { x, y, width, height };
    if (!overlapsAnyArea(rect, occupiedAreas) && !coversAnyMarker(rect, markers)) return rect;
  }
  return undefined;
}

function isNearAnyPoint({ x, y }: ScreenPoint, points: readonly ScreenPoint[]): boolean {
  return points.some((point) => (point.x - x) ** 2 + (point.y - y) ** 2 < MIN_ANCHOR_SPACING ** 2);
}

function overlapsAnyArea(rect: Rect, areas: readonly Rect[]): boolean {
  const left = rect.x - LABEL_GAP;
  const right = rect.x + rect.width + LABEL_GAP;
  const top = rect.y - LABEL_GAP;
  const bottom = rect.y + rect.height + LABEL_GAP;
  return areas.some(
    (area) =>
      area.x < right && area.x + area.width > left && area.y < bottom && area.y + area.height > top,
  );
}

function coversAnyMarker(rect: Rect, markers: readonly ScreenPoint[]): boolean {
  const left = rect.x - MARKER_CLEARANCE;
  const right = rect.x + rect.width + MARKER_CLEARANCE;
  const top = rect.y - MARKER_CLEARANCE;
  const bottom = rect.y + rect.height + MARKER_CLEARANCE;
  return markers.some(({ x, y }) => x > left && x < right && y > top && y < bottom);
}
