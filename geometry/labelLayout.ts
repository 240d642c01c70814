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

interface Placement {
  /** From the anchor to the label's center, in half label sizes. */
  direction: ScreenPoint;
  /** From the anchor to the label's near side. */
  gap: number;
}

const ABOVE_AND_BELOW = [
  { x: 0, y: -1 },
  { x: 0, y: 1 },
];
const BESIDE = [
  { x: 1, y: 0 },
  { x: -1, y: 0 },
];
const DIAGONAL = [-0.8, 0.8, -1.3, 1.3].flatMap((x) => ABOVE_AND_BELOW.map(({ y }) => ({ x, y })));

function createPlacements(gaps: number[], directions: ScreenPoint[]): Placement[] {
  return gaps.flatMap((gap) => directions.map((direction) => ({ direction, gap })));
}

const REQUIRED_PLACEMENTS = createPlacements(
  [16, 28, 40, 52, 64, 88, 112],
  [...ABOVE_AND_BELOW, ...DIAGONAL, ...BESIDE],
);
const OPTIONAL_PLACEMENTS = createPlacements([14], [...ABOVE_AND_BELOW, ...BESIDE]);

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
  const labels: PlacedLabel<Request>[] = [];
  const labelAreas = [...input.reservedAreas];
  const leaderAreas: Rect[] = [];
  const labeledAnchors: ScreenPoint[] = [];

  for (const request of requests) {
    const { anchor, isRequired } = request;
    if (!isRequired && isNearAnyPoint(anchor, labeledAnchors)) continue;

    const avoidsLabels = (rect: Rect): boolean =>
      !overlapsAnyArea(rect, labelAreas) && !coversAnyMarker(rect, [anchor]);
    const avoidsMarkers = (rect: Rect): boolean =>
      avoidsLabels(rect) && !coversAnyMarker(rect, markers);
    const avoidsLeaders = (rect: Rect): boolean =>
      avoidsMarkers(rect) &&
      !overlapsAnyArea(rect, leaderAreas) &&
      !overlapsAnyArea(getLeaderArea(anchor, rect), labelAreas);

    const rect = isRequired
      ? (findRect(request, REQUIRED_PLACEMENTS, bounds, avoidsLeaders) ??
        findRect(request, REQUIRED_PLACEMENTS, bounds, avoidsMarkers) ??
        findRect(request, REQUIRED_PLACEMENTS, bounds, avoidsLabels))
      : findRect(request, OPTIONAL_PLACEMENTS, bounds, avoidsLeaders);
    if (!rect) continue;

    labels.push({ request, rect });
    labelAreas.push(rect);
    leaderAreas.push(getLeaderArea(anchor, rect));
    labeledAnchors.push(anchor);
  }
  return labels;
}

export function isInsideRect({ x, y }: ScreenPoint, rect: Rect): boolean {
  return x >= rect.x && x <= rect.x + rect.width && y >= rect.y && y <= rect.y + rect.height;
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

function findRect(
  { anchor, width, height }: LabelRequest,
  placements: readonly Placement[],
  bounds: Size,
  isAcceptable: (rect: Rect) => boolean,
): Rect | undefined {
  for (const { direction, gap } of placements) {
    const centerX = anchor.x + direction.x * (width / 2 + (direction.y === 0 ? gap : 0));
    const x = clamp(centerX - width / 2, BOUNDS_INSET, bounds.width - BOUNDS_INSET - width);
    const y = anchor.y + direction.y * (height / 2 + gap) - height / 2;
    if (y < BOUNDS_INSET || y + height > bounds.height - BOUNDS_INSET) continue;

    const rect = { x, y, width, height };
    if (isAcceptable(rect)) return rect;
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
