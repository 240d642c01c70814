import type { AppDriver } from '../AppDriver';

import { openNewPlanner } from './plannerStates';
import type { States } from './siteStates';

async function openPage(app: AppDriver, name: string): Promise<void> {
  await app.launch();
  await app.openMenuItem(name);
}

async function openExport(app: AppDriver): Promise<void> {
  await app.openSampleSite('Test Roof');
  await app.tap('Export');
}

async function createPdf(app: AppDriver): Promise<void> {
  await openExport(app);
  await app.tap('Create PDF');
  await app.getSharedHtml();
}

async function fillSlotForm(app: AppDriver): Promise<void> {
  await openPage(app, 'Slot catalogue');
  await app.tap('Add');
  await app.fill({
    Label: 'Outside broadcast uplink, spare capacity',
    'Orbital longitude': '12.7W',
  });
}

export const EXPORT_STATES: States = {
  'export-preview': openExport,
  'export-minimal': async (app) => {
    await openNewPlanner(app);
    await app.tap('Export');
  },
  'export-creating': async (app) => {
    await openExport(app);
    await app.setControls({ exportFailure: 'printHang' });
    await app.tap('Create PDF');
  },
  'export-failed': async (app) => {
    await openExport(app);
    await app.setControls({ exportFailure: 'print' });
    await app.tap('Create PDF');
  },
  'export-history': async (app) => {
    await createPdf(app);
    await app.scrollToEnd();
  },
  'saved-pdfs-empty': async (app) => {
    await openPage(app, 'Settings');
    await app.tap('Saved PDFs');
  },
  'saved-pdfs': async (app) => {
    await createPdf(app);
    await app.relaunch();
    await app.tap('Settings');
    await app.tap('Saved PDFs');
  },
};

export const MENU_STATES: States = {
  catalog: (app) => openPage(app, 'Slot catalogue'),
  'catalog-none-hidden': async (app) => {
    await openPage(app, 'Slot catalogue');
    await app.tap('Hidden', 'radio');
  },
  'catalog-slot-form': fillSlotForm,
  'catalog-mine': async (app) => {
    await fillSlotForm(app);
    await app.tap('Save');
  },
  'catalog-hide-dialog': async (app) => {
    await app.launchWithSamples();
    await app.openMenuItem('Slot catalogue');
    await app.fill({ 'Search the catalogue': 'astra' });
    await app.tap('Hide Astra 3 23.5°E');
    await app.tap('Hide Astra 1 19.2°E');
  },
  settings: (app) => openPage(app, 'Settings'),
  'settings-invalid': async (app) => {
    await openPage(app, 'Settings');
    await app.tap('Manual', 'radio');
    await app.fill({ 'Arc window': '120' });
  },
  'settings-end': async (app) => {
    await openPage(app, 'Settings');
    await app.scrollToEnd();
  },
  about: (app) => openPage(app, 'About'),
};
