import type { AppDriver } from './AppDriver';
import { expect, test } from './fixtures';
import { ANIMATION_SETTLE_MS } from './states';

function readChartLabels(app: AppDriver): Promise<string[]> {
  return app.getChart().locator('text').allTextContents();
}

async function getChartTop(app: AppDriver): Promise<number> {
  return (await app.getPoint(app.getChart(), 0, 0)).y;
}

/** Where Astra 2 is on the fitted chart of Test Roof, as fractions of its size. */
const ASTRA_2_FRACTIONS = [0.23, 0.4] as const;

test.describe('the planner', () => {
  test.beforeEach(({ app }) => app.openSampleSite('Test Roof'));

  test('a tap near a dot opens its sheet, which leaves the chart uncovered', async ({
    app,
    page,
  }) => {
    await app.tapChart(...ASTRA_2_FRACTIONS);
    await page.waitForTimeout(ANIMATION_SETTLE_MS);
    const sheetTitle = await app.getPoint(app.find('heading', 'Astra 2'), 0, 0);
    expect(sheetTitle.y).toBeGreaterThan((await app.getPoint(app.getChart(), 0, 1)).y);
  });

  test('a tap on a label opens its slot', async ({ app, page }) => {
    const { x, y } = await app.getPoint(app.getChart().getByText('Hot Bird'));
    await page.touchscreen.tap(x, y);
    await expect(app.find('heading', 'Hot Bird')).toBeVisible();
  });

  test('dragging the sheet down closes it', async ({ app, page }) => {
    await app.openSlot('freesat');
    await page.waitForTimeout(ANIMATION_SETTLE_MS);
    await app.drag(await app.getPoint(app.find('heading', 'Astra 2')), 0, 320);
    await expect(app.find('button', 'Obstruction')).toBeVisible();
  });

  test('a pinch zooms about the fingers', async ({ app }) => {
    await app.pinchOpen(await app.getPoint(app.getChart(), 0.32, 0.36));
    await expect
      .poll(() => readChartLabels(app))
      .toEqual(expect.arrayContaining(['Astra 1', '25°']));
  });

  test('a horizontal drag pans the chart and not the page', async ({ app }) => {
    const expectedTop = await getChartTop(app);
    await app.drag(await app.getPoint(app.getChart(), 0.8, 0.7), -200, -20);
    await expect.poll(() => readChartLabels(app)).toContain('W 270°');
    expect(await getChartTop(app)).toBe(expectedTop);
  });

  test('a vertical drag on the chart scrolls the page', async ({ app }) => {
    const initialTop = await getChartTop(app);
    await app.drag(await app.getPoint(app.getChart(), 0.5, 0.8), 0, -120);
    await expect.poll(() => getChartTop(app)).toBeLessThan(initialTop - 50);
  });

  test('the zoom buttons replace the pinch', async ({ app }) => {
    await app.tap('Zoom in');
    await app.tap('Zoom in');
    await expect.poll(() => readChartLabels(app)).toContain('175°');
  });
});

test.describe('the obstruction editor', () => {
  test.beforeEach(async ({ app }) => {
    await app.openSampleSite('Test Roof');
    await app.tap('Obstruction');
  });

  test('statuses and the read-out change during a drag', async ({ app }) => {
    const initialLabel = await app.getChart().getAttribute('aria-label');
    const start = await app.getPoint(app.getVertexHandle(1));
    await app.pressAndMove([[start, { x: start.x - 120, y: start.y - 110 }]]);
    await expect(app.getChart()).not.toHaveAttribute('aria-label', String(initialLabel));
    await expect(app.getChart().getByText(/^\d+\.\d° · \d+\.\d°$/)).toBeVisible();
  });

  test('a vertical drag of a vertex does not scroll the page', async ({ app }) => {
    const expectedTop = await getChartTop(app);
    await app.drag(await app.getPoint(app.getVertexHandle(1)), 0, -100);
    await expect(app.find('textbox', 'Elevation of point 1')).not.toHaveValue('14.0°');
    expect(await getChartTop(app)).toBe(expectedTop);
  });

  test('a whole drag is one undo step', async ({ app }) => {
    await app.drag(await app.getPoint(app.getVertexHandle(1)), -40, -40);
    await app.tap('Undo');
    await expect(app.find('textbox', 'Azimuth of point 1')).toHaveValue('190.0°');
  });

  test('a tapped vertex can be deleted', async ({ app, page }) => {
    const { x, y } = await app.getPoint(app.getVertexHandle(3));
    await page.touchscreen.tap(x, y);
    await app.tap('Delete point');
    await expect(app.find('textbox', 'Azimuth of point 3')).toHaveValue('219.0°');
  });
});

test('a card still opens after a swipe that was too short to reveal Delete', async ({
  app,
  page,
}) => {
  await app.launchWithSamples();
  const start = await app.getPoint(app.find('button', /^Test Roof,/));
  await app.pressAndMove([[start, { x: start.x - 30, y: start.y }]]);
  await page.waitForTimeout(ANIMATION_SETTLE_MS);
  await app.liftFingers();
  await app.tap(/^Test Roof,/);
  await expect(app.find('button', 'Edit')).toBeVisible();
});

test('a real double tap on Save creates one site', async ({ app, page }) => {
  await app.launch();
  await app.tap('New site');
  await app.fill({ Name: 'Test Roof', Latitude: '51.5, -0.1' });
  await expect(app.find('button', 'Save')).toBeEnabled();
  const { x, y } = await app.getPoint(app.find('button', 'Save'));
  await Promise.all([page.touchscreen.tap(x, y), page.touchscreen.tap(x, y)]);
  await expect
    .poll(() => app.queryDatabase('SELECT name FROM sites'))
    .toEqual([{ name: 'Test Roof' }]);
});
