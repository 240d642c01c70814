import { readFileSync } from 'node:fs';

import catalog from '@/assets/orbitalSlots.json';
import { MIGRATIONS } from '@/database/migrations';
import { NewerSchemaError, prepareDatabase } from '@/database/prepareDatabase';
import { listSites } from '@/database/siteRepository';
import { listSlots } from '@/database/slotRepository';
import expectedRelease from '@/test/fixtures/release-1.0.json';
import {
  ASTRA_2,
  createEnvironment,
  createSkyline,
  readState,
  SITE_DETAILS,
} from '@/test/support/builders';

const VERSION_1_SQL = `
  ${MIGRATIONS[0]}
  PRAGMA user_version = 1;
  INSERT INTO sites VALUES ('site', 'Roof', 51.5, -0.1, 8, 'Note', '2027-01-01', '2027-01-02');
  INSERT INTO obstruction_vertices VALUES ('b', 'site', 1, 160, 25.5), ('a', 'site', 0, 140, 30);
  INSERT INTO settings VALUES (1, 7, 2, 60, 'manual', -3, 'behindDish', 'dark');`;

test('the first launch seeds 150 bundled slots', async () => {
  const { slots } = readState((await createEnvironment()).openStores());
  expect(slots.filter((slot) => slot.builtIn)).toHaveLength(150);
});

describe('a version 1 database', () => {
  test('gets its outline as one skyline', async () => {
    const { database, openStores } = await createEnvironment();
    database.exec(VERSION_1_SQL);
    expect(readState(openStores()).sites).toMatchObject([
      { name: 'Roof', note: 'Note', dish: null, outlines: [createSkyline([140, 30], [160, 25.5])] },
    ]);
  });

  test('keeps its settings', async () => {
    const { database, openStores } = await createEnvironment();
    database.exec(VERSION_1_SQL);
    expect(readState(openStores()).settings).toMatchObject({
      minElevationDeg: 7,
      manualDeclinationDeg: -3,
      colorScheme: 'dark',
      lengthUnit: 'm',
    });
  });

  test('is unchanged after a failure at any statement of its upgrade', async () => {
    let remainingCount = Infinity;
    const { database, openStores, dumpTables, query } = await createEnvironment({
      onStatement: (sql) => {
        if (remainingCount-- === 0) throw new Error('Injected failure');
        if (sql === 'COMMIT') remainingCount = Infinity;
      },
    });
    database.exec(VERSION_1_SQL);
    const expectedTables = dumpTables();

    for (let statementIndex = 0; ; statementIndex++) {
      remainingCount = statementIndex;
      try {
        openStores();
        break;
      } catch {
        expect([dumpTables(), query('PRAGMA user_version')]).toEqual([
          expectedTables,
          [{ user_version: 1 }],
        ]);
      }
    }
    expect.hasAssertions();
  });
});

test('a database from a newer version is refused and left byte for byte', async () => {
  const { database, openStores } = await createEnvironment();
  database.exec(`CREATE TABLE future (id); PRAGMA user_version = ${MIGRATIONS.length + 1}`);
  const expectedContent = database.export();
  expect(openStores).toThrow(NewerSchemaError);
  expect(database.export()).toEqual(expectedContent);
});

test('the database of release 1.0 opens whole', async () => {
  const { openStores } = await createEnvironment({
    fileContent: readFileSync('test/fixtures/release-1.0.sqlite'),
  });
  const stores = openStores();
  const { sites, slots, settings } = readState(stores);
  expect({
    sites,
    settings,
    userSlots: slots.filter((slot) => !slot.builtIn),
    hiddenSlotIds: slots.filter((slot) => slot.hidden).map((slot) => slot.id),
    pdfPaths: sites
      .flatMap((site) => stores.pdfArchive.listSitePdfs(site.id))
      .map((pdf) => pdf.path),
  }).toMatchObject(expectedRelease);
});

describe('a later catalog', () => {
  async function upgradeCatalog(changeSlots) {
    const { connection, openStores } = await createEnvironment();
    const { siteStore, slotStore } = openStores();
    siteStore.getState().savePins(siteStore.getState().createSite(SITE_DETAILS).id, [ASTRA_2]);
    slotStore.getState().hideSlot('e013.0');
    slotStore.getState().createSlot({ label: 'Mine', orbitalLonDeg: 1 });
    prepareDatabase(connection, { date: '2028-01-01', slots: changeSlots(catalog.slots) });
    const slots = listSlots(connection);
    return {
      slots,
      getSlot: (slotId) => slots.find(({ id }) => id === slotId),
      site: listSites(connection)[0],
    };
  }

  const renameSlots = (slots) => slots.map((slot) => ({ ...slot, label: 'Renamed' }));

  test('updates a hidden slot and keeps it hidden', async () => {
    expect((await upgradeCatalog(renameSlots)).getSlot('e013.0')).toMatchObject({
      label: 'Renamed',
      hidden: true,
    });
  });

  test('keeps pins', async () => {
    expect((await upgradeCatalog(renameSlots)).site.pinnedSlotIds).toEqual([ASTRA_2]);
  });

  test('removes retired slots, but keeps the pinned ones and the user’s as own slots', async () => {
    const { slots } = await upgradeCatalog(() => []);
    expect(slots).toMatchObject([
      { label: 'Mine', builtIn: false },
      { id: ASTRA_2, builtIn: false },
    ]);
  });
});
