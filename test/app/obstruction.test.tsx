import { act } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createSkyline, SYDNEY } from '@/test/support/builders';
import { fill, getControl, press, renderApp, screen } from '@/test/support/renderApp';

const WALL = createSkyline([140, 30], [160, 30]);

function openEditor(site = {}) {
  return renderApp({ site, route: '/obstruction' });
}

async function typePoints(...points) {
  for (const [index, [azimuth, elevation]] of points.entries()) {
    await press('Type a point');
    await fill({
      [`Azimuth of point ${index + 1}`]: azimuth,
      [`Elevation of point ${index + 1}`]: elevation,
    });
  }
}

function tapChart(x, y) {
  return act(async () =>
    fireGestureHandler(getByGestureTestId('chart-tap'), [
      { state: State.BEGAN, x, y },
      { state: State.ACTIVE, x, y },
      { state: State.END, x, y },
    ]),
  );
}

test('check 5: an outline over a clear slot makes it blocked', async () => {
  await renderApp({ site: {} });
  expect(getControl(/^Astra 2 28.2°E, Clear/)).toBeOnTheScreen();
  await press('Obstruction');
  await typePoints(['140', '30'], ['150', '30']);
  await press('Save');
  expect(getControl(/^Astra 2 28.2°E, Blocked/)).toBeOnTheScreen();
});

test('an outline across north blocks a slot from Sydney', async () => {
  await openEditor(SYDNEY);
  await typePoints(['350', '60'], ['15', '60']);
  await press('Save');
  expect(getControl(/^Optus .* 156.0°E, Blocked/)).toBeOnTheScreen();
});

test('taps on the chart add vertices in azimuth order', async () => {
  const app = await openEditor();
  for (const x of [100, 400, 250]) await tapChart(x, 100);
  await press('Save');
  const azimuths = app.readStoredSites()[0].outlines[0].vertices.map(({ azDeg }) => azDeg);
  expect(azimuths).toHaveLength(3);
  expect(azimuths).toEqual([...azimuths].sort());
});

test('statuses on the chart follow the draft before it is saved', async () => {
  await openEditor();
  await typePoints(['100', '60'], ['260', '60']);
  expect(screen.getByLabelText('Arc diagram: 0 clear, 0 marginal, 37 blocked')).toBeOnTheScreen();
});

test('Save after Clear stores no outline', async () => {
  const app = await openEditor({ outlines: [WALL] });
  await press('Clear');
  await press('Save');
  expect(app.query('SELECT * FROM outlines')).toEqual([]);
});

test('an invalid value is shown beside its row and prevents saving', async () => {
  const app = await openEditor({ outlines: [WALL] });
  await fill({ 'Elevation of point 2': '95' });
  await press('Save');
  expect(screen.getByText('Elevation: Must be from 0° to 90°')).toBeOnTheScreen();
  expect(app.getPathname()).toMatch(/obstruction$/);
});

test('a failed save keeps the draft', async () => {
  await renderApp({ site: {}, route: '/obstruction', controls: { database: 'writeFailure' } });
  await typePoints(['140', '30'], ['150', '30']);
  await press('Save');
  expect(screen.getByText('Could not save the obstruction')).toBeOnTheScreen();
  expect(screen.getByText('2 of 24 points')).toBeOnTheScreen();
});

test('leaving with an unsaved outline asks first', async () => {
  await openEditor({ outlines: [WALL] });
  await press('Clear');
  await press('Back');
  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

test('measured eaves are added as an overhang beside the existing outline', async () => {
  const app = await openEditor({ outlines: [WALL] });
  await press('Eaves');
  await fill({ 'Wall faces': '180', Projection: '0,4', Height: '0.1' });
  await press('Add to chart');
  await press('Save');
  expect(app.readStoredSites()[0].outlines).toEqual([
    WALL,
    { kind: 'overhang', vertices: expect.arrayContaining([{ azDeg: 180, elDeg: 14 }]) },
  ]);
});

test('a bearing from a hand compass gains the declination', async () => {
  await openEditor();
  await press('Mounting wall');
  await fill({ 'Wall faces': '180' });
  await press('From a hand compass', 'switch');
  expect(screen.getByText('Blocks up to 90.0°, from 271.3° to 91.3° true')).toBeOnTheScreen();
});

test('the Android back button asks before discarding typed measurements', async () => {
  const app = await openEditor();
  await press('Tree or building');
  await fill({ Width: '5' });
  await app.pressAndroidBack();
  await press('Keep editing');
  expect(screen.getByLabelText('Width')).toHaveDisplayValue('5');
});
