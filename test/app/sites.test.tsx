import { createSkyline } from '@/test/support/builders';
import {
  fill,
  getControl,
  press,
  pressInDialog,
  pressTwice,
  renderApp,
  screen,
  storeSite,
} from '@/test/support/renderApp';

function storeNumberedSites(count) {
  return (stores) =>
    Array.from({ length: count }, (_, index) => storeSite(stores, { name: `Site ${index + 1}` }));
}

test('check 1: the first launch shows "No sites yet"', async () => {
  await renderApp();
  expect(screen.getByText('No sites yet')).toBeOnTheScreen();
});

test('a card gives the name, coordinates, pin count and last edit', async () => {
  await renderApp({ arrange: (stores) => storeSite(stores, { pins: ['e028.2'] }) });
  expect(getControl('Test Roof, 51.5000°N, 0.1000°W, 1 pinned, edited just now')).toBeOnTheScreen();
});

test('the most recently edited site comes first', async () => {
  await renderApp({
    arrange(stores, { controls }) {
      const [firstId] = storeNumberedSites(2)(stores);
      controls.setState({ fixedTime: '2027-04-13T10:00:00Z' });
      stores.siteStore.getState().savePins(firstId, ['e028.2']);
    },
  });
  expect(screen.getAllByLabelText(/^Site \d,/)[0]).toHaveAccessibleName(/^Site 1,/);
});

test('eight sites have no search field', async () => {
  await renderApp({ arrange: storeNumberedSites(8) });
  expect(screen.queryByLabelText('Search sites')).toBeNull();
});

test('nine sites can be searched', async () => {
  await renderApp({ arrange: storeNumberedSites(9) });
  await fill({ 'Search sites': 'site 7' });
  expect(screen.getAllByLabelText(/^Site \d,/)).toHaveLength(1);
});

test('check 12: deleting a site removes it and its obstruction records', async () => {
  const app = await renderApp({
    site: { outlines: [createSkyline([140, 30], [160, 30])] },
    route: '/edit',
  });
  await press('Delete site');
  await pressInDialog('Delete');

  expect(screen.getByText('No sites yet')).toBeOnTheScreen();
  expect(app.query('SELECT * FROM obstruction_vertices')).toEqual([]);
});

test('cancelling the confirmation keeps the site', async () => {
  const app = await renderApp({ site: {}, route: '/edit' });
  await press('Delete site');
  await pressInDialog('Cancel');
  expect(app.readStoredSites()).toHaveLength(1);
});

test('a double tap on a card opens one planner', async () => {
  const app = await renderApp({ arrange: (stores) => storeSite(stores, {}) });
  await pressTwice(/^Test Roof,/);
  await press('Back');
  expect(app.getPathname()).toBe('/');
});

test('the side menu lists the three latest sites', async () => {
  await renderApp({ arrange: storeNumberedSites(4) });
  await press('Open menu');
  expect(screen.getAllByLabelText(/^Open Site/).map((row) => row.props.accessibilityLabel)).toEqual(
    ['Open Site 4', 'Open Site 3', 'Open Site 2'],
  );
});
