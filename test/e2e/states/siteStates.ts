import type { AppDriver } from '../AppDriver';

export type States = Record<string, (app: AppDriver) => Promise<unknown>>;

export const LONG_NAME = 'Llanfairpwllgwyngyllgogerychwyrndrobwllllantysiliogogogoch60';

async function openNewSite(app: AppDriver): Promise<void> {
  await app.launch();
  await app.tap('New site');
}

async function requestLocation(
  app: AppDriver,
  location: 'fix' | 'denied' | 'blocked' | 'servicesOff' | 'hang',
): Promise<void> {
  await openNewSite(app);
  await app.setControls({ location });
  await app.tap('Use current location');
}

export const SITE_STATES: States = {
  'sites-empty': (app) => app.launch(),
  'sites-list': (app) => app.launchWithSamples(),
  'sites-list-end': async (app) => {
    await app.launchWithSamples();
    await app.scrollToEnd();
  },
  'sites-no-match': async (app) => {
    await app.launchWithSamples();
    await app.fill({ 'Search sites': 'lighthouse' });
  },
  'sites-swiped': async (app) => {
    await app.launchWithSamples();
    await app.swipeRow(/^Test Roof,/);
  },
  'sites-delete-dialog': async (app) => {
    await app.launchWithSamples();
    await app.swipeRow(/^Test Roof,/);
    await app.tap('Delete Test Roof');
  },
  'sites-menu': async (app) => {
    await app.launchWithSamples();
    await app.tap('Open menu');
  },
  'editor-new': openNewSite,
  'editor-errors': async (app) => {
    await openNewSite(app);
    await app.fill({ Name: `${LONG_NAME}!`, Latitude: '95', Longitude: '-0.1 W' });
  },
  'editor-fix': (app) => requestLocation(app, 'fix'),
  'editor-locating': (app) => requestLocation(app, 'hang'),
  'editor-location-blocked': (app) => requestLocation(app, 'blocked'),
  'editor-save-failed': async (app) => {
    await requestLocation(app, 'fix');
    await app.fill({ Name: 'Test Roof' });
    await app.setControls({ database: 'writeFailure' });
    await app.tap('Save');
  },
  'editor-moved-dialog': async (app) => {
    await app.openSampleSite('Test Roof');
    await app.tap('Edit');
    await app.fill({ Latitude: '51.52' });
    await app.tap('Save');
  },
  'editor-note': async (app) => {
    await app.openSampleSite('Test Roof');
    await app.tap(/^Edit note/);
  },
  'error-database': async (app) => {
    await app.launch();
    await app.setControls({ database: 'openFailure' });
    await app.page.reload();
    await app.expectText('Retry');
  },
  'error-site-not-found': async (app) => {
    await app.page.goto('/sites/deleted');
    await app.expectText('Site not found');
  },
  'error-unknown-route': async (app) => {
    await app.page.goto('/unknown');
    await app.expectText('Nothing here');
  },
};
