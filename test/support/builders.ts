import catalog from '@/assets/orbitalSlots.json';
import { DEFAULT_SETTINGS } from '@/constants/defaultSettings';
import { computeSitePlan } from '@/geometry/sitePlan';
import { createAppStores } from '@/stores/appStores';
import { createFakeControls } from '@/test/fakes/fakeControls';
import { createFakeServices } from '@/test/fakes/fakeServices';
import { createSqlJsConnection, createSqlJsDatabase } from '@/test/fakes/sqlJsConnection';

export const NOW = '2027-04-12T10:30:00.000Z';
export const LONDON = { lat: 51.5, lon: -0.1 };
export const SYDNEY = { lat: -33.8688, lon: 151.2093 };
export const NAIROBI = { lat: -1.2921, lon: 36.8219 };
export const ASTRA_2 = 'e028.2';
export const ASTRA_1 = 'e019.2';
export const HOT_BIRD = 'e013.0';
export const TURKSAT = 'e042.0';
export const OPTUS = 'e156.0';

export const SITE_DETAILS = { name: 'Test Roof', ...LONDON, locationAccuracyM: null, note: '' };
export const CATALOG_SLOTS = catalog.slots.map((slot) => ({
  ...slot,
  builtIn: true,
  hidden: false,
}));

/** Fixes fast-check's seed, so that a failure reproduces. */
export const PROPERTY_OPTIONS = { seed: 20270111, numRuns: 500 };

export function createVertices(...corners) {
  return corners.map(([azDeg, elDeg]) => ({ azDeg, elDeg }));
}

export function createSkyline(...corners) {
  return { kind: 'skyline', vertices: createVertices(...corners) };
}

export function createOverhang(...corners) {
  return { kind: 'overhang', vertices: createVertices(...corners) };
}

export function createPlan(siteOverrides = {}, settingsOverrides = {}, slots = CATALOG_SLOTS) {
  const site = {
    id: 'site',
    ...SITE_DETAILS,
    pinnedSlotIds: [],
    outlines: [],
    dish: null,
    createdAt: NOW,
    updatedAt: NOW,
    ...siteOverrides,
  };
  return computeSitePlan(site, slots, { ...DEFAULT_SETTINGS, ...settingsOverrides });
}

/** Fake services on a new in-memory database. openStores() is one launch of the app. */
export async function createEnvironment({
  controls: controlValues = {},
  fileContent = undefined,
  onStatement = undefined,
} = {}) {
  const controls = createFakeControls({ fixedTime: NOW, ...controlValues });
  const database = await createSqlJsDatabase(fileContent);
  const services = createFakeServices(controls, database, onStatement);
  const connection = createSqlJsConnection(database);
  const query = (sql) => connection.getAllSync(sql, []);

  return {
    controls,
    database,
    connection,
    services,
    query,
    openStores: () => createAppStores(services),
    dumpTables: () =>
      query("SELECT name FROM sqlite_schema WHERE type = 'table'").map(({ name }) => [
        name,
        query(`SELECT * FROM ${name}`),
      ]),
  };
}

export function readState({ siteStore, slotStore, settingsStore }) {
  return {
    sites: siteStore.getState().sites,
    slots: slotStore.getState().slots,
    settings: settingsStore.getState().settings,
  };
}
