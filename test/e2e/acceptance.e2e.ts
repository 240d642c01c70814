import type { AppDriver } from './AppDriver';
import { expect, test } from './fixtures';
import { printHandoff } from './printHandoff';

import { FULL_DISCLAIMER } from '@/constants/messages';

function createTestRoof(app: AppDriver, note = ''): Promise<void> {
  return app.createSite('Test Roof', '51.5', '−0.1', note);
}

/** Taps two low points on either side of Astra 2, then drags both above it. */
async function drawWallOverAstra2(app: AppDriver): Promise<void> {
  await app.tap('Obstruction');
  await app.tapChart(0.13, 0.75);
  await app.tapChart(0.33, 0.75);
  for (const vertexNumber of [1, 2])
    await app.drag(await app.getPoint(app.getVertexHandle(vertexNumber)), 0, -120);
  await app.tap('Save');
}

test.beforeEach(async ({ app, context }) => {
  await app.launch();
  await context.setOffline(true);
});

test('check 1: the first launch shows "No sites yet"', async ({ app }) => {
  await app.expectText('No sites yet');
});

test('check 2: a new site is listed, and its planner shows Astra 2 at 145.5° and 25.4°', async ({
  app,
}) => {
  await createTestRoof(app);
  await app.openSlot('28.2E');
  for (const text of ['145.5°', '25.4°', '20.7°', 'counter-clockwise', '39,034 km'])
    await app.expectText(text);
  await app.tap('Back');
  await expect(app.find('button', /^Test Roof, 51.5000°N, 0.1000°W/)).toBeVisible();
});

test('check 3: latitude 95 shows an error and disables Save', async ({ app }) => {
  await app.tap('New site');
  await app.fill({ Name: 'Test Roof', Latitude: '95', Longitude: '0' });
  await app.expectText('Latitude must be from −90 to 90');
  await expect(app.find('button', 'Save')).toBeDisabled();
});

test('check 4: denied location asks for manual entry and leaves the fields editable', async ({
  app,
}) => {
  await app.setControls({ location: 'denied' });
  await app.tap('New site');
  await app.tap('Use current location');
  await app.expectText('Location off — enter coordinates manually');
  await expect(app.find('textbox', 'Latitude')).toBeEditable();
});

test('check 5: an outline dragged over a clear slot makes it blocked', async ({ app }) => {
  await createTestRoof(app);
  await app.pinSlots('28.2E');
  await expect(app.find('button', /^Astra 2 28.2°E, pinned, Clear/)).toBeVisible();
  await drawWallOverAstra2(app);
  await expect(app.find('button', /^Astra 2 28.2°E, pinned, Blocked/)).toBeVisible();
});

test('check 6: a fourth pin is refused', async ({ app }) => {
  await createTestRoof(app);
  await app.pinSlots('28.2E', '19.2E', '13E', '0.8W');
  await app.expectText('Up to three pinned slots');
  await app.expectText('Pinned · 3 of 3');
});

test('check 7: Compare shows two rows of four values and their azimuth difference', async ({
  app,
}) => {
  await createTestRoof(app);
  await app.pinSlots('28.2E', '19.2E');
  await app.tap('Compare');
  for (const text of [
    '145.5°',
    '25.4°',
    '20.7° CCW',
    '39,034 km',
    '155.9°',
    '28.3°',
    '14.7° CCW',
    '38,762 km',
    '10.4°',
  ]) {
    await app.expectText(text);
  }
});

test('check 8: manual heading 100 with target 146 reads "turn 46° right"', async ({ app }) => {
  await app.setControls({ compass: 'missing' });
  await app.createSite('Test Roof', '51.5', '0.37');
  await app.openSlot('28.2E');
  await app.tap('Align');
  await app.fill({ 'Your heading': '100' });
  for (const text of ['146.0°', 'manual · accuracy unknown', 'turn 46° right'])
    await app.expectText(text);
});

test('check 9: a denied camera shows the notice and no preview', async ({ app, page }) => {
  await app.setControls({ camera: 'denied' });
  await createTestRoof(app);
  await app.openSlot('28.2E');
  await app.tap('Align');
  await app.tap('Camera', 'switch');
  await app.expectText('Camera not allowed — diagram mode');
  await expect(page.getByTestId('camera-preview')).toHaveCount(0);
});

test('check 10: the shared PDF contains the note, the slot table, the disclaimer and the chart', async ({
  app,
}) => {
  await createTestRoof(app, 'Chimney mount');
  await app.pinSlots('28.2E');
  await app.tap('Export');
  await app.tap('Create PDF');

  const { pages, firstPageImageWidths } = await printHandoff(app, 'check-10');
  for (const text of [
    'Chimney mount',
    'Astra 2 28.2°E',
    '145.5° 144.2° 25.4° 20.7° counter-clockwise 39,034 km',
    FULL_DISCLAIMER,
  ]) {
    expect(pages[0]).toContain(text);
  }
  expect(firstPageImageWidths).toEqual([1680]);
});

test('check 11: every screen of a job works offline and makes no request', async ({
  app,
  page,
}) => {
  const requestUrls: string[] = [];
  page.on(
    'request',
    (request) => request.url().startsWith('http') && requestUrls.push(request.url()),
  );
  await createTestRoof(app);
  await app.pinSlots('28.2E');
  await drawWallOverAstra2(app);
  for (const screenName of ['Compare', 'Align']) {
    await app.tap(screenName);
    await app.tap('Back');
  }
  await app.tap('Export');
  await app.tap('Create PDF');
  await app.expectText('PDF created');

  expect(await page.evaluate(() => navigator.onLine)).toBe(false);
  expect(requestUrls).toEqual([]);
});

test('check 12: deleting a site by a swipe removes it and its obstruction records', async ({
  app,
}) => {
  await createTestRoof(app);
  await drawWallOverAstra2(app);
  expect(await app.queryDatabase('SELECT * FROM obstruction_vertices')).toHaveLength(2);
  await app.tap('Back');
  await app.swipeRow(/^Test Roof,/);
  await app.tap('Delete Test Roof');
  await app.tapInDialog('Delete');

  await app.expectText('No sites yet');
  expect(await app.queryDatabase('SELECT * FROM obstruction_vertices')).toEqual([]);
});
