import { ASTRA_1, ASTRA_2, HOT_BIRD, OPTUS } from '@/test/support/builders';
import { press, renderApp, screen } from '@/test/support/renderApp';

function openCompare(...pins) {
  return renderApp({ site: { pins }, route: '/compare' });
}

test('without pins it invites the user to pin', async () => {
  await openCompare();
  expect(screen.getByText('Pin up to three slots from the diagram')).toBeOnTheScreen();
});

test('check 7: two pins give two rows of four values and their azimuth difference', async () => {
  await openCompare(ASTRA_2, ASTRA_1);
  expect(screen.getAllByLabelText(/: Azimuth/).map((row) => row.props['aria-label'])).toEqual([
    'Astra 2 28.2°E: Azimuth 145.5°, Elevation 25.4°, Skew 20.7° CCW, Distance 39,034 km',
    'Astra 1 19.2°E: Azimuth 155.9°, Elevation 28.3°, Skew 14.7° CCW, Distance 38,762 km',
  ]);
  expect(screen.getByText('10.4°')).toBeOnTheScreen();
});

test('three pins give three separations', async () => {
  await openCompare(ASTRA_2, ASTRA_1, HOT_BIRD);
  expect(screen.getAllByText(/° apart$/)).toHaveLength(3);
});

test('a pin below the horizon says so', async () => {
  await openCompare(OPTUS);
  expect(screen.getByText(/below the horizon, so it cannot be received here/)).toBeOnTheScreen();
});

test('a slot can be unpinned', async () => {
  const app = await openCompare(ASTRA_2, ASTRA_1);
  await press('Unpin Astra 2 28.2°E');
  expect(app.readStoredSites()[0].pinnedSlotIds).toEqual([ASTRA_1]);
});
