import { press, renderApp, screen } from '@/test/support/renderApp';

test('a database that will not open shows its cause', async () => {
  await renderApp({ controls: { database: 'openFailure' } });
  expect(screen.getByText('unable to open database file')).toBeOnTheScreen();
});

test('Retry opens the same data once the cause is gone', async () => {
  const { controls } = await renderApp({ site: {}, controls: { database: 'openFailure' } });
  controls.setState({ database: 'working' });
  await press('Retry');
  expect(screen.getByRole('heading', { name: 'Test Roof' })).toBeOnTheScreen();
});

test('a database from a newer version asks for an update', async () => {
  await renderApp({
    arrange: (_stores, { database }) => database.exec('PRAGMA user_version = 99'),
  });
  expect(screen.getByText('Update ClearArc to open your sites')).toBeOnTheScreen();
});

test.each([
  ['/sites/deleted/align', 'Site not found'],
  ['/slots/deleted', 'Slot not found'],
  ['/unknown', 'Nothing here'],
])('the link %s shows "%s" and leads back to Sites', async (route, title) => {
  await renderApp({ route });
  expect(screen.getByText(title)).toBeOnTheScreen();
  await press('Go to Sites');
  expect(screen.getByText('No sites yet')).toBeOnTheScreen();
});

test('a render error shows a recovery screen from which the app restarts', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const { services } = await renderApp({ route: '/settings' });
  const listFiles = jest.spyOn(services.files, 'listFiles').mockImplementation(() => {
    throw new Error('Directory is unreadable');
  });
  await press('Saved PDFs');
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

  listFiles.mockRestore();
  await press('Try again');
  expect(screen.queryByText('Something went wrong')).toBeNull();
  consoleError.mockRestore();
});
