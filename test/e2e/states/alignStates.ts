import type { AppDriver } from '../AppDriver';

import { openNewPlanner } from './plannerStates';
import type { States } from './siteStates';

import type { FakeControlValues } from '@/test/fakes/fakeControls';

/** Long enough for the sensor filter to follow a change of pose. */
const SENSOR_SETTLE_MS = 2000;

async function openAlign(
  app: AppDriver,
  controls: Partial<FakeControlValues> = {},
  siteName = 'Test Roof',
): Promise<void> {
  await app.openSampleSite(siteName);
  await app.setControls(controls);
  await app.tap('Align');
}

async function openCamera(app: AppDriver, controls: Partial<FakeControlValues>): Promise<void> {
  await openAlign(app, controls);
  await app.tap('Camera', 'switch');
}

async function openElevation(app: AppDriver): Promise<void> {
  await openAlign(app, { pitchDeg: 0.3 });
  await app.tap('Elevation', 'radio');
}

async function traceGable(app: AppDriver): Promise<void> {
  await openCamera(app, { headingDeg: 116, pitchDeg: 10 });
  await app.tap('Trace the skyline');
  await app.tapInDialog('Start tracing');
  await app.tap('Add 1');
  await app.setControls({ headingDeg: 124, pitchDeg: 18 });
  await app.page.waitForTimeout(SENSOR_SETTLE_MS);
  await app.tap('Add 2');
  await app.setControls({ headingDeg: 132, pitchDeg: 11 });
  await app.page.waitForTimeout(SENSOR_SETTLE_MS);
}

export const ALIGN_STATES: States = {
  'align-no-pins': async (app) => {
    await openNewPlanner(app);
    await app.tap('Align');
  },
  'align-no-view': (app) => openAlign(app, {}, 'Ice camp'),
  'align-turn': (app) => openAlign(app),
  'align-arrived': (app) => openAlign(app, { headingDeg: 145.5 }),
  'align-low-confidence': (app) => openAlign(app, { trueHeadingAccuracy: '35' }),
  'align-source-dialog': async (app) => {
    await openAlign(app, { hasInterference: true });
    await app.tap(/^Heading source.*interference/);
  },
  'align-manual': async (app) => {
    await openAlign(app, { compass: 'missing' });
    await app.fill({ 'Your heading': '145' });
  },
  'align-blocked': async (app) => {
    await openAlign(app, { lat: 52.52, lon: 13.4 }, 'Berlin balcony');
    await app.tap(/^Türksat/, 'radio');
  },
  'align-sun-check': async (app) => {
    await openAlign(app);
    await app.tap('Sun check');
    await app.find('button', 'Correct the compass').scrollIntoViewIfNeeded();
  },
  'align-night': async (app) => {
    await openAlign(app, { fixedTime: '2027-04-12T22:00:00Z' });
    await app.tap('Sun check');
    await app.scrollToEnd();
  },
  'align-offset-form': openElevation,
  'align-face-angle': async (app) => {
    await openElevation(app);
    await app.fill({ 'Offset angle': '22.5' });
    await app.tap('Use this offset');
  },
  'align-bracket-scale': async (app) => {
    await openElevation(app);
    await app.tap('I don’t know');
  },
  'align-skew': async (app) => {
    await openAlign(app);
    await app.tap('Skew', 'radio');
  },
  'camera-target': (app) => openCamera(app, { headingDeg: 152, pitchDeg: 22, rollDeg: 4 }),
  'camera-edge-arrow': (app) => openCamera(app, { headingDeg: 203, pitchDeg: 20 }),
  'camera-blocked': (app) => openCamera(app, { camera: 'blocked' }),
  'camera-failed': (app) => openCamera(app, { camera: 'mountError' }),
  'camera-trace-dialog': async (app) => {
    await openCamera(app, { pitchDeg: 10 });
    await app.tap('Trace the skyline');
  },
  'camera-tracing': traceGable,
  'camera-trace-review': async (app) => {
    await traceGable(app);
    await app.tap('Add 3');
    await app.tap('Review');
  },
};
