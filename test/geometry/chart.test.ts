import { createChartProjection, findNearestIndex } from '@/geometry/chartProjection';
import { createChartScene, fitScene, projectSlots } from '@/geometry/chartScene';
import {
  createFullSkyViewport,
  panViewport,
  revealPoint,
  zoomViewport,
} from '@/geometry/chartViewport';
import { buildObstructionPaths } from '@/geometry/obstructionPaths';
import { buildOutlineEdges } from '@/geometry/outlineEdges';
import { createPlan, createSkyline, LONDON, NAIROBI, SYDNEY } from '@/test/support/builders';
import { layOutSlotLabels } from '@/utils/slotLabels';

const CITIES = Object.entries({
  London: LONDON,
  Sydney: SYDNEY,
  Nairobi: NAIROBI,
  Quito: { lat: -0.18, lon: -78.47 },
  Singapore: { lat: 1.35, lon: 103.82 },
  'Los Angeles': { lat: 34.05, lon: -118.24 },
  Suva: { lat: -18.14, lon: 178.44 },
  Longyearbyen: { lat: 78.22, lon: 15.63 },
});
const SMALL_PLOT = { width: 288, height: 170, paddingTop: 44 };
const CONTROL_AREA = { x: 158, y: 0, width: 130, height: 44 };

/** Pins three adjacent slots and selects a fourth, which is the most crowded case. */
function layOutChart(position, zoomScale = 1) {
  const slotIds = createPlan(position)
    .nearbySlots.slice(8, 12)
    .map(({ slotId }) => slotId);
  const plan = createPlan({ ...position, pinnedSlotIds: slotIds.slice(0, 3) });
  const scene = createChartScene(plan, plan.nearbySlots);
  const { azTrueDeg, elDeg } = plan.pinnedSlots[0];
  const viewport = zoomViewport(fitScene(scene), zoomScale, { azDeg: azTrueDeg, elDeg });
  const markers = projectSlots(scene.slots, createChartProjection(viewport, SMALL_PLOT));
  const labels = layOutSlotLabels({
    markers,
    selectedSlotId: slotIds[3],
    bounds: SMALL_PLOT,
    reservedAreas: [CONTROL_AREA],
  });
  return { plan, markers, labels };
}

function isOverlapping(a, b) {
  return a.x < b.x + b.width && b.x < a.x + a.width && a.y < b.y + b.height && b.y < a.y + a.height;
}

describe.each(CITIES)('in %s', (_city, position) => {
  test('the fitted view shows every nearby slot', () => {
    const { plan, markers } = layOutChart(position);
    expect(markers).toHaveLength(plan.nearbySlots.length);
  });

  test('no label overlaps another label or the control', () => {
    const rects = [CONTROL_AREA, ...layOutChart(position).labels.map(({ rect }) => rect)];
    expect(
      rects.filter((rect) => rects.some((other) => other !== rect && isOverlapping(rect, other))),
    ).toEqual([]);
  });

  test('every pinned or selected slot has a pill', () => {
    expect(layOutChart(position).labels.filter(({ request }) => request.isRequired)).toHaveLength(
      4,
    );
  });
});

test('a larger share of the visible slots is labeled when zoomed in', () => {
  const getShare = ({ labels, markers }) => labels.length / markers.length;
  expect(getShare(layOutChart(LONDON, 5))).toBeGreaterThan(2 * getShare(layOutChart(LONDON)));
});

test('pills that share a label also show their longitudes', () => {
  const plan = createPlan({ pinnedSlotIds: ['e007.0', 'e016.0'] });
  const scene = createChartScene(plan, plan.pinnedSlots);
  const markers = projectSlots(scene.slots, createChartProjection(fitScene(scene), SMALL_PLOT));
  const labels = layOutSlotLabels({
    markers,
    selectedSlotId: null,
    bounds: SMALL_PLOT,
    reservedAreas: [],
  });
  expect(labels.map(({ request }) => request.text)).toEqual(['Eutelsat 16.0°E', 'Eutelsat 7.0°E']);
});

test('azimuth increases to the right across north in the southern hemisphere', () => {
  const { projectPoint } = createChartProjection(createFullSkyViewport(0), SMALL_PLOT);
  expect(projectPoint(10, 0).x).toBeGreaterThan(projectPoint(350, 0).x);
});

test('zooming keeps the focus at the same screen position', () => {
  const viewport = createFullSkyViewport(180);
  const before = createChartProjection(viewport, SMALL_PLOT).projectPoint(150, 25);
  const after = createChartProjection(
    zoomViewport(viewport, 3, { azDeg: 150, elDeg: 25 }),
    SMALL_PLOT,
  ).projectPoint(150, 25);
  expect(after).toEqual({ x: expect.closeTo(before.x), y: expect.closeTo(before.y) });
});

test('panning stops at the border of the sky', () => {
  const viewport = { centerAzDeg: 180, leftDeg: 0, widthDeg: 60, bottomDeg: 10, heightDeg: 30 };
  expect(panViewport(viewport, 500, -500)).toMatchObject({ leftDeg: 120, bottomDeg: 0 });
});

test('revealing a point outside the view centers it', () => {
  const viewport = { centerAzDeg: 180, leftDeg: 0, widthDeg: 20, bottomDeg: 0, heightDeg: 10 };
  expect(revealPoint(viewport, { azDeg: 140, elDeg: 25 })).toMatchObject({
    leftDeg: -50,
    bottomDeg: 20,
  });
});

test('an outline across the chart border is shaded on both sides', () => {
  const projection = createChartProjection(createFullSkyViewport(180), {
    width: 360,
    height: 90,
    paddingTop: 0,
  });
  const { fillPath } = buildObstructionPaths(
    buildOutlineEdges([createSkyline([350, 30], [10, 30])]),
    projection,
  );
  expect(fillPath).toContain('M350 60L370 60L370 90L350 90Z');
  expect(fillPath).toContain('M-10 60L10 60L10 90L-10 90Z');
});

test.each([
  [{ x: 7, y: 0 }, 1],
  [{ x: 50, y: 0 }, -1],
])('a tap at %o selects index %d', (tap, expectedIndex) => {
  const points = [
    { x: 0, y: 0 },
    { x: 10, y: 0 },
  ];
  expect(findNearestIndex(points, tap, 26)).toBe(expectedIndex);
});
