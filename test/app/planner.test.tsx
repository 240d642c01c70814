import { ASTRA_1, ASTRA_2, createSkyline, HOT_BIRD, TURKSAT } from '@/test/support/builders';
import { fill, getControl, openSlot, press, renderApp, screen } from '@/test/support/renderApp';

const WALL_OVER_ASTRA_2 = createSkyline([144, 28], [147, 28]);
const SLOT_ROW = /Azimuth .*, Distance/;

test('the nearby list starts with the highest slot', async () => {
  await renderApp({ site: {} });
  expect(screen.getAllByLabelText(SLOT_ROW)[0]).toHaveAccessibleName(/^Meteosat \(weather\) 0.0°/);
});

test('tapping a status count filters the list', async () => {
  await renderApp({ site: { outlines: [WALL_OVER_ASTRA_2] } });
  await press('Show only 1 blocked', 'switch');
  expect(screen.getByLabelText(SLOT_ROW)).toHaveAccessibleName(/^Astra 2 28.2°E, Blocked/);
});

test('a site without an outline says that obstructions were not checked', async () => {
  await renderApp({ site: {} });
  expect(screen.getByText('Obstructions not checked')).toBeOnTheScreen();
});

test('a site at 85°N has no geostationary view', async () => {
  await renderApp({ site: { lat: 85 } });
  expect(screen.getByText('No geostationary view')).toBeOnTheScreen();
});

test('widening the arc window from the end of the list brings in more slots', async () => {
  await renderApp({ site: {} });
  expect(
    screen.getByText('37 slots above the horizon outside the ±40° arc window'),
  ).toBeOnTheScreen();
  await press('Change the arc window');
  await fill({ 'Arc window': '90' });
  await press('Back');
  expect(screen.getByLabelText(/^Arc diagram/)).toHaveAccessibleName(/Arc diagram: 6\d clear/);
});

test('the note can be edited from the planner', async () => {
  await renderApp({ site: {} });
  await press('Add a note');
  await fill({ Note: 'Chimney mount' });
  await press('Save');
  expect(getControl('Edit note: Chimney mount')).toBeOnTheScreen();
});

test.each([
  ['turksat', 'Not on the chart: outside the ±40° arc window'],
  ['foxtel', 'Not on the chart: below the horizon from this site'],
])('a search for %s says "%s"', async (query, expectedReason) => {
  await renderApp({ site: {} });
  await press('Search');
  await fill({ 'Search slots': query });
  expect(screen.getByLabelText(SLOT_ROW).props.accessibilityLabel).toContain(expectedReason);
});

describe('the slot sheet', () => {
  test.each([
    '145.5°',
    '144.2° on a compass',
    'counter-clockwise',
    'Clears the minimum elevation by 20.4°.',
    /Facing the dish, it is clockwise/,
  ])('for Astra 2 shows %s', async (text) => {
    await renderApp({ site: {} });
    await openSlot('freesat');
    expect(screen.getAllByText(text).at(-1)).toBeOnTheScreen();
  });

  test('says how far a blocked slot is behind the obstruction', async () => {
    await renderApp({ site: { outlines: [WALL_OVER_ASTRA_2] } });
    await openSlot('freesat');
    expect(screen.getByText('Behind the obstruction, by 2.6° of elevation.')).toBeOnTheScreen();
  });

  test('says to set the elevation first for a slot almost overhead', async () => {
    await renderApp({ site: { lat: -1.29, lon: 36.82 } });
    await openSlot('36E');
    expect(screen.getByText('Almost overhead: set the elevation first')).toBeOnTheScreen();
  });

  test('warns from 2030 that the declination is extrapolated', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    await renderApp({ site: {}, controls: { fixedTime: '2030-06-01T12:00:00Z' } });
    await openSlot('freesat');
    expect(screen.getByText('Declination is an estimate')).toBeOnTheScreen();
  });

  test('steps to a neighbor 0.1° away', async () => {
    await renderApp({ site: {} });
    await openSlot('badr');
    await press('Next slot');
    expect(screen.getByRole('heading', { name: 'QO-100 (Es’hail 2)' })).toBeOnTheScreen();
  });

  test('pins a slot outside the arc window', async () => {
    const app = await renderApp({ site: {} });
    await openSlot('turksat');
    await press('Pin');
    expect(app.readStoredSites()[0].pinnedSlotIds).toEqual([TURKSAT]);
  });

  test('check 6: refuses a fourth pin', async () => {
    const pins = [ASTRA_2, ASTRA_1, HOT_BIRD];
    const app = await renderApp({ site: { pins } });
    await openSlot('thor');
    await press('Pin');
    expect(screen.getByText('Up to three pinned slots')).toBeOnTheScreen();
    expect(app.readStoredSites()[0].pinnedSlotIds).toEqual(pins);
  });

  test('opens Align on its slot, pinning it', async () => {
    await renderApp({ site: { pins: [HOT_BIRD] } });
    await openSlot('freesat');
    await press('Align');
    expect(getControl('Astra 2 28.2°E', 'radio')).toBeChecked();
  });

  test('closes on the Android back button, which then does not leave the planner', async () => {
    const app = await renderApp({ site: {} });
    await openSlot('freesat');
    await app.pressAndroidBack();
    expect([screen.queryByLabelText('Pin'), app.getPathname()]).toEqual([
      null,
      `/sites/${app.siteId}`,
    ]);
  });
});

describe('the slot tools', () => {
  test('"Will it clear?" gives 57 ft and 52 ft at 35°, 60 ft away and 15 ft up', async () => {
    await renderApp({ site: { lat: 47.88, lon: 28.2 }, route: `/clearance?slotId=${ASTRA_2}` });
    await press('Feet', 'radio');
    await fill({ 'Level distance': '60', 'Dish height': '15' });
    expect(screen.getAllByText(/^\d+ ft$/).map((text) => text.props.children)).toEqual([
      '57 ft',
      '52 ft',
    ]);
  });

  test.each(['Tue 13 Apr', '11:21 GMT+1', '10 Oct – 14 Oct 2027', /time zone, Europe\/London/])(
    'the sun check for Astra 2 shows %s',
    async (text) => {
      await renderApp({ site: {}, route: `/sun?slotId=${ASTRA_2}` });
      expect(screen.getByText(text)).toBeOnTheScreen();
    },
  );

  test('the sun check says when the sun does not reach the azimuth', async () => {
    await renderApp({ site: { lat: 1.35, lon: 103.82 }, route: '/sun?slotId=e103.0' });
    expect(screen.getByText(/not at this slot’s azimuth in daylight/)).toBeOnTheScreen();
  });
});
