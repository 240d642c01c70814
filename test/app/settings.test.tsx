import { DEFAULT_SETTINGS } from '@/constants/defaultSettings';
import { ASTRA_2, readState } from '@/test/support/builders';
import {
  fill,
  getControl,
  openSlot,
  press,
  pressInDialog,
  renderApp,
  screen,
  storeSite,
  typeText,
} from '@/test/support/renderApp';

describe('Settings', () => {
  const readStoredSettings = (app) => readState(app.openStores()).settings;

  test('stores a typed limit', async () => {
    const app = await renderApp({ route: '/settings' });
    await typeText('Minimum elevation', '12,5');
    expect(readStoredSettings(app).minElevationDeg).toBe(12.5);
  });

  test('keeps the previous value when typing ends out of range', async () => {
    const app = await renderApp({ route: '/settings' });
    await typeText('Marginal margin', '16');
    expect(screen.getByText('Must be from 0° to 15°. Still using 3°.')).toBeOnTheScreen();
    expect(readStoredSettings(app).marginalMarginDeg).toBe(3);
  });

  test('says when a value could not be saved', async () => {
    await renderApp({ route: '/settings', controls: { database: 'writeFailure' } });
    await fill({ 'Arc window': '60' });
    expect(screen.getByText('Not saved. Still using 40°.')).toBeOnTheScreen();
  });

  test('stores a western manual declination as negative', async () => {
    const app = await renderApp({ route: '/settings' });
    await press('Manual', 'radio');
    await press('West', 'radio');
    await fill({ 'Manual declination': '4' });
    expect(readStoredSettings(app)).toMatchObject({
      declinationMode: 'manual',
      manualDeclinationDeg: -4,
    });
  });

  test('applies the dark scheme at once', async () => {
    await renderApp({ route: '/settings' });
    await press('Dark', 'radio');
    expect(screen.getByText('Planning limits')).toHaveStyle({ color: '#FFFFFF' });
  });

  test('resets to the defaults', async () => {
    const app = await renderApp({ route: '/settings' });
    await fill({ 'Arc window': '60' });
    await press('Reset to defaults');
    await pressInDialog('Reset');
    expect(readStoredSettings(app)).toEqual(DEFAULT_SETTINGS);
    expect(screen.getByLabelText('Arc window')).toHaveDisplayValue('40');
  });

  test('a manual declination is named wherever a compass bearing uses it', async () => {
    await renderApp({
      site: {},
      arrange: ({ settingsStore }) =>
        settingsStore
          .getState()
          .updateSettings({ declinationMode: 'manual', manualDeclinationDeg: -4 }),
    });
    await openSlot('freesat');
    expect(screen.getByText('149.5° on a compass (manual declination)')).toBeOnTheScreen();
  });
});

describe('the slot catalog', () => {
  const readUserSlots = (app) => readState(app.openStores()).slots.filter((slot) => !slot.builtIn);

  test.each([
    ['127W', -127],
    ['12.7°W', -12.7],
    ['-0,8', -0.8],
    ['180', 180],
  ])('keeps the longitude %s through saving and saving again', async (text, expectedDeg) => {
    const app = await renderApp({ route: '/catalog' });
    await press('Add');
    await fill({ Label: 'Uplink', 'Orbital longitude': text });
    await press('Save');
    await press(/^Edit Uplink/);
    await fill({ Label: 'Renamed' });
    await press('Save');
    expect(readUserSlots(app)).toMatchObject([{ label: 'Renamed', orbitalLonDeg: expectedDeg }]);
  });

  test('refuses a label of 41 characters', async () => {
    await renderApp({ route: '/slots/new' });
    await fill({ Label: 'x'.repeat(41), 'Orbital longitude': '1' });
    expect(screen.getByText('Use at most 40 characters')).toBeOnTheScreen();
  });

  test('deletes an own slot', async () => {
    const app = await renderApp({
      route: '/catalog',
      arrange: ({ slotStore }) =>
        slotStore.getState().createSlot({ label: 'Uplink', orbitalLonDeg: -179 }),
    });
    await press(/^Edit Uplink/);
    await press('Delete slot');
    await pressInDialog('Delete');
    expect([readUserSlots(app), app.getPathname()]).toEqual([[], '/catalog']);
  });

  test('names the affected sites before hiding a pinned slot, then unpins it', async () => {
    const app = await renderApp({
      route: '/catalog',
      arrange: (stores) => [1, 2].map(() => storeSite(stores, { pins: [ASTRA_2] })),
    });
    await fill({ 'Search the catalogue': 'freesat' });
    await press('Hide Astra 2 28.2°E');
    expect(screen.getByText('It will be unpinned from 2 sites.')).toBeOnTheScreen();
    await pressInDialog('Hide');
    expect(app.query('SELECT * FROM pins')).toEqual([]);
  });

  test('shows a hidden slot again', async () => {
    await renderApp({
      route: '/catalog',
      arrange: ({ slotStore }) => slotStore.getState().hideSlot(ASTRA_2),
    });
    await press('Hidden', 'radio');
    await press('Show Astra 2 28.2°E');
    expect(screen.getByText('No hidden slots')).toBeOnTheScreen();
  });

  test('is reached from Settings', async () => {
    await renderApp({ route: '/settings' });
    await press('Slot catalogue');
    expect(getControl('All', 'radio')).toBeChecked();
  });
});

test.each([
  /not a signal meter/,
  /ClearArc sends nothing/,
  'Version 1.0.0',
  /as of 2 January 2027/,
  /valid to the end of 2029/,
])('About states %s', async (text) => {
  await renderApp({ route: '/about' });
  expect(screen.getByText(text)).toBeOnTheScreen();
});
