import { createSkyline } from '@/test/support/builders';
import {
  advanceTime,
  fill,
  getControl,
  press,
  pressInDialog,
  pressTwice,
  renderApp,
  screen,
  typeText,
} from '@/test/support/renderApp';

const TEST_ROOF = { Name: 'Test Roof', Latitude: '51.5', Longitude: '-0.1' };
const LOCATION_OFF = 'Location off — enter coordinates manually';

function openNewSite(controls = {}) {
  return renderApp({ route: '/sites/new', controls });
}

test('check 2: a new site’s planner shows Astra 2 at 145.5° and 25.4°', async () => {
  await openNewSite();
  await fill(TEST_ROOF);
  await press('Save');
  expect(
    getControl(
      'Astra 2 28.2°E, Clear, Azimuth 145.5°, Elevation 25.4°, Skew 20.7° CCW, Distance 39,034 km',
    ),
  ).toBeOnTheScreen();
});

test('check 2: a new site appears in the list', async () => {
  await openNewSite();
  await fill(TEST_ROOF);
  await press('Save');
  await press('Back');
  expect(getControl(/^Test Roof, 51.5000°N, 0.1000°W/)).toBeOnTheScreen();
});

test('check 3: latitude 95 shows an error and disables Save', async () => {
  await openNewSite();
  await fill({ ...TEST_ROOF, Latitude: '95' });
  expect(screen.getByText('Latitude must be from −90 to 90')).toBeOnTheScreen();
  expect(getControl('Save')).toBeDisabled();
});

test('a double tap on Save creates one site', async () => {
  const app = await openNewSite();
  await fill(TEST_ROOF);
  await pressTwice('Save');
  expect(app.readStoredSites()).toHaveLength(1);
});

test('a failed write shows a toast and keeps the form', async () => {
  await openNewSite({ database: 'writeFailure' });
  await fill(TEST_ROOF);
  await press('Save');
  expect(screen.getByText('Could not save the site')).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Test Roof');
});

test('leaving with unsaved changes asks first', async () => {
  const app = await openNewSite();
  await fill({ Name: 'Test Roof' });
  await press('Cancel');
  await press('Keep editing');
  expect(app.getPathname()).toBe('/sites/new');
});

test('a note over the limit is kept whole and refused', async () => {
  await openNewSite();
  await fill({ ...TEST_ROOF, Note: 'x'.repeat(2001) });
  expect(screen.getByText('2,001 / 2,000')).toBeOnTheScreen();
  expect(getControl('Save')).toBeDisabled();
});

describe('coordinates', () => {
  test('take their sign from the switches', async () => {
    await openNewSite();
    await fill({ Latitude: '33,87', Longitude: '70.6' });
    await press('South', 'radio');
    await press('West', 'radio');
    expect(screen.getByText('33.8700°S, 70.6000°W')).toBeOnTheScreen();
  });

  test.each(['Latitude', 'Longitude'])(
    'are both filled by a pair pasted into %s',
    async (label) => {
      await openNewSite();
      await fill({ [label]: '51.5, -0.1' });
      expect(screen.getByText('51.5000°N, 0.1000°W')).toBeOnTheScreen();
    },
  );

  test('name the cause when a pasted pair is out of range', async () => {
    await openNewSite();
    await fill({ Latitude: '151.2, -33.9' });
    expect(screen.getByText('Latitude must be from −90 to 90')).toBeOnTheScreen();
  });

  test('are not split when a pair is typed', async () => {
    await openNewSite();
    await typeText('Latitude', '51.5, -0.1');
    expect(screen.getByText(/looks like two values/)).toBeOnTheScreen();
  });
});

describe('the current location', () => {
  test('is stored with its accuracy', async () => {
    const app = await openNewSite();
    await fill({ Name: 'Here' });
    await press('Use current location');
    await press('Save');
    expect(app.readStoredSites()).toMatchObject([{ lat: 51.5, lon: -0.1, locationAccuracyM: 8 }]);
  });

  test('loses its accuracy when a coordinate is edited', async () => {
    const app = await renderApp({ site: { locationAccuracyM: 8 }, route: '/edit' });
    await fill({ Latitude: '51.6' });
    await press('Save');
    expect(app.readStoredSites()[0].locationAccuracyM).toBeNull();
  });

  test.each(['denied', 'blocked', 'servicesOff'])(
    'check 4: when %s, asks for manual entry and leaves the fields editable',
    async (location) => {
      await openNewSite({ location });
      await press('Use current location');
      expect(screen.getByText(LOCATION_OFF)).toBeOnTheScreen();
      expect(screen.getByLabelText('Latitude')).toBeEnabled();
    },
  );

  test('offers the phone’s settings when blocked', async () => {
    const { services } = await openNewSite({ location: 'blocked' });
    await press('Use current location');
    await press('Open phone settings');
    expect(services.counters.systemSettingsOpenCount).toBe(1);
  });

  test('times out after 15 seconds', async () => {
    await openNewSite({ location: 'hang' });
    await press('Use current location');
    await advanceTime(14_900);
    expect(screen.queryByText(/No location fix/)).toBeNull();
    await advanceTime(200);
    expect(screen.getByText(/No location fix after 15 seconds/)).toBeOnTheScreen();
  });

  test('does not overwrite a coordinate typed while it was pending', async () => {
    const { services } = await openNewSite();
    services.location.getFix = () =>
      new Promise((resolve) => setTimeout(resolve, 5000, { lat: 1, lon: 2, accuracyM: 3 }));
    await press('Use current location');
    await fill({ Latitude: '40' });
    await advanceTime(6000);
    expect(screen.getByLabelText('Latitude')).toHaveDisplayValue('40');
  });
});

describe('moving a site with an obstruction', () => {
  async function moveSite(latitudeText) {
    const app = await renderApp({
      site: { outlines: [createSkyline([140, 30], [160, 30])] },
      route: '/edit',
    });
    await fill({ Latitude: latitudeText });
    await press('Save');
    return app;
  }

  test('by 89 m saves without a question', async () => {
    expect((await moveSite('51.5008')).readStoredSites()[0].lat).toBe(51.5008);
  });

  test.each([
    ['Keep obstruction', 1],
    ['Remove obstruction', 0],
  ])('by 111 m asks, and "%s" leaves %d outline', async (answer, expectedCount) => {
    const app = await moveSite('51.501');
    await press(answer);
    const [{ lat, outlines }] = app.readStoredSites();
    expect([lat, outlines.length]).toEqual([51.501, expectedCount]);
  });

  test('saves nothing if the question is dismissed', async () => {
    const app = await moveSite('51.501');
    await pressInDialog('Keep editing');
    expect(app.readStoredSites()[0].lat).toBe(51.5);
  });
});
