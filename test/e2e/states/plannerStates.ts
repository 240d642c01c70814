import type { AppDriver } from '../AppDriver';

import { LONG_NAME, type States } from './siteStates';

const WORLD_SITE_NAMES = [
  'Sydney terrace',
  'Berlin balcony',
  'Nairobi office',
  'Quito hillside',
  'Singapore rooftop',
  'Los Angeles garage',
  'Suva harbour',
  'Longyearbyen station',
  'Ice camp',
];

export async function openNewPlanner(app: AppDriver): Promise<void> {
  await app.launch();
  await app.createSite('Test Roof', '51.5', '-0.1');
}

async function openSheet(app: AppDriver, siteName: string, query: string): Promise<void> {
  await app.openSampleSite(siteName);
  await app.openSlot(query);
}

export const PLANNER_STATES: States = {
  'planner-london': (app) => app.openSampleSite('Test Roof'),
  'planner-new': openNewPlanner,
  'planner-long-text': async (app) => {
    await app.launch();
    await app.createSite(LONG_NAME, '51.5', '-0.1', 'A long note about the mount. '.repeat(60));
  },
  'planner-full-sky': async (app) => {
    await app.openSampleSite('Test Roof');
    await app.tap('Full sky', 'radio');
  },
  'planner-zoomed': async (app) => {
    await app.openSampleSite('Test Roof');
    await app.pinchOpen(await app.getPoint(app.getChart(), 0.32, 0.38));
  },
  'planner-filtered': async (app) => {
    await openNewPlanner(app);
    await app.tap('Show only 0 blocked', 'switch');
  },
  'planner-list-end': async (app) => {
    await app.openSampleSite('Test Roof');
    await app.scrollToEnd();
  },
  ...Object.fromEntries(
    WORLD_SITE_NAMES.map((name) => [
      `planner-${name.split(' ')[0].toLowerCase()}`,
      (app: AppDriver) => app.openSampleSite(name),
    ]),
  ),
  'search-suggestions': async (app) => {
    await openNewPlanner(app);
    await app.tap('Search');
  },
  'search-off-chart': async (app) => {
    await openNewPlanner(app);
    await app.tap('Search');
    await app.fill({ 'Search slots': 'sky' });
  },
  'search-no-match': async (app) => {
    await openNewPlanner(app);
    await app.tap('Search');
    await app.fill({ 'Search slots': 'sputnik' });
  },
  'sheet-clear': (app) => openSheet(app, 'Test Roof', 'freesat'),
  'sheet-blocked': (app) => openSheet(app, 'Test Roof', 'hispasat'),
  'sheet-overhead': (app) => openSheet(app, 'Nairobi office', '36E'),
  'sheet-equator': (app) => openSheet(app, 'Quito hillside', '78.8W'),
  'sheet-below-horizon': (app) => openSheet(app, 'Test Roof', 'foxtel'),
  'sheet-pin-limit': async (app) => {
    await openSheet(app, 'Test Roof', 'turksat');
    await app.tap('Pin');
  },
  'tool-clearance': async (app) => {
    await openSheet(app, 'Test Roof', 'freesat');
    await app.tap('Will it clear?');
    await app.fill({ 'Level distance': '18', 'Dish height': '4.5' });
  },
  'tool-sun': async (app) => {
    await openSheet(app, 'Test Roof', 'freesat');
    await app.tap('Sun check');
  },
  'tool-sun-no-crossing': async (app) => {
    await openSheet(app, 'Singapore rooftop', '103E');
    await app.tap('Sun check');
  },
  'compare-none': async (app) => {
    await openNewPlanner(app);
    await app.tap('Compare');
  },
  ...Object.fromEntries(
    Object.entries({
      one: 'Suva harbour',
      two: 'Sydney terrace',
      three: 'Test Roof',
      blocked: 'Berlin balcony',
      'below-horizon': 'Los Angeles garage',
    }).map(([suffix, siteName]) => [
      `compare-${suffix}`,
      async (app: AppDriver) => {
        await app.openSampleSite(siteName);
        await app.tap('Compare');
      },
    ]),
  ),
};
