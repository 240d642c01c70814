import { clear, get, setMany } from 'idb-keyval';
import type { Database } from 'sql.js';

import { createFakeControls, type FakeControls } from '@/test/fakes/fakeControls';
import type { FakePdf } from '@/test/fakes/fakeDocuments';

const CONTROLS_KEY = 'cleararc-controls';

interface StoredData {
  databaseContent: Uint8Array | undefined;
  pdfs: Map<string, FakePdf>;
}

/** Controls that survive a reload, so that a failure at launch can be simulated. */
export function createStoredControls(): FakeControls {
  const storedValues = JSON.parse(sessionStorage.getItem(CONTROLS_KEY) ?? '{}');
  // Raised, so that the camera starts on the skyline and not on the ground.
  const controls = createFakeControls({ pitchDeg: 20, ...storedValues });
  controls.subscribe((values) => sessionStorage.setItem(CONTROLS_KEY, JSON.stringify(values)));
  return controls;
}

export async function readStoredData(): Promise<StoredData> {
  return { databaseContent: await get('database'), pdfs: (await get('pdfs')) ?? new Map() };
}

export function writeStoredData(database: Database, pdfs: Map<string, FakePdf>): Promise<void> {
  const databaseContent = database.export();
  // export() reopens the database, which resets the connection's PRAGMAs.
  database.exec('PRAGMA foreign_keys = ON');
  return setMany([
    ['database', databaseContent],
    ['pdfs', pdfs],
  ]);
}

export function clearStoredData(): Promise<void> {
  sessionStorage.removeItem(CONTROLS_KEY);
  return clear();
}
