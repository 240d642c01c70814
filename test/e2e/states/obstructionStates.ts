import type { AppDriver } from '../AppDriver';

import { openNewPlanner } from './plannerStates';
import type { States } from './siteStates';

async function openEditor(app: AppDriver, siteName?: string): Promise<void> {
  await (siteName ? app.openSampleSite(siteName) : openNewPlanner(app));
  await app.tap('Obstruction');
}

async function openTool(
  app: AppDriver,
  title: string,
  fields: Record<string, string>,
): Promise<void> {
  await openEditor(app);
  await app.tap(title);
  await app.fill(fields);
}

export const OBSTRUCTION_STATES: States = {
  'obstruction-first-visit': (app) => openEditor(app),
  'obstruction-outline': (app) => openEditor(app, 'Test Roof'),
  'obstruction-dragging': async (app) => {
    await openEditor(app, 'Test Roof');
    const start = await app.getPoint(app.getVertexHandle(2));
    await app.pressAndMove([[start, { x: start.x - 30, y: start.y - 30 }]]);
  },
  'obstruction-across-north': (app) => openEditor(app, 'Sydney terrace'),
  'obstruction-several': async (app) => {
    await openEditor(app, 'Berlin balcony');
    await app.tap('Overhang 2', 'radio');
  },
  'obstruction-invalid-row': async (app) => {
    await openEditor(app, 'Test Roof');
    await app.fill({ 'Elevation of point 2': '95' });
    await app.tap('Save');
  },
  'obstruction-end': async (app) => {
    await openEditor(app, 'Test Roof');
    await app.scrollToEnd();
  },
  'obstruction-discard-dialog': async (app) => {
    await openEditor(app, 'Test Roof');
    await app.tap('Clear');
    await app.tap('Back');
  },
  'tool-tree': (app) => openTool(app, 'Tree or building', { Bearing: '150' }),
  'tool-eaves': (app) =>
    openTool(app, 'Eaves', { 'Wall faces': '170', Projection: '0.4', Height: '0.1' }),
  'tool-wall': (app) => openTool(app, 'Mounting wall', { 'Wall faces': '170' }),
};
