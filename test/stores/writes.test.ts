import {
  ASTRA_1,
  ASTRA_2,
  createEnvironment,
  createOverhang,
  createSkyline,
  HOT_BIRD,
  readState,
  SITE_DETAILS,
  TURKSAT,
} from '@/test/support/builders';

const OUTLINES = [createSkyline([140, 30], [160, 30]), createOverhang([100, 50], [200, 50])];

async function createPopulatedApp(onStatement) {
  const environment = await createEnvironment({ onStatement });
  const stores = environment.openStores();
  const sites = stores.siteStore.getState();
  const slots = stores.slotStore.getState();
  const savePdf = async (site) =>
    stores.pdfArchive.savePdf(site, await environment.services.printPdf(''));

  slots.createSlot({ label: 'Mine', orbitalLonDeg: 1 });
  const userSlotId = readState(stores).slots.find((slot) => !slot.builtIn).id;
  const site = sites.createSite(SITE_DETAILS);
  sites.savePins(site.id, [ASTRA_2, userSlotId]);
  sites.saveOutlines(site.id, OUTLINES);
  const pdfPath = await savePdf(site);
  return { ...environment, stores, sites, slots, site, userSlotId, pdfPath, savePdf };
}

test.each(
  Object.entries({
    createSite: ({ sites }) => sites.createSite(SITE_DETAILS),
    updateSite: ({ sites, site }) =>
      sites.updateSite(site.id, { ...SITE_DETAILS, lat: 40 }, { clearsOutlines: true }),
    saveOutlines: ({ sites, site }) => sites.saveOutlines(site.id, [...OUTLINES].reverse()),
    savePins: ({ sites, site }) => sites.savePins(site.id, [ASTRA_1, HOT_BIRD]),
    saveDish: ({ sites, site }) => sites.saveDish(site.id, { offsetDeg: 22, isInverted: true }),
    deleteSite: ({ sites, site }) => sites.deleteSite(site.id),
    createSlot: ({ slots }) => slots.createSlot({ label: 'Other', orbitalLonDeg: 2 }),
    updateSlot: ({ slots, userSlotId }) =>
      slots.updateSlot(userSlotId, { label: 'Other', orbitalLonDeg: 2 }),
    deleteSlot: ({ slots, userSlotId }) => slots.deleteSlot(userSlotId),
    hideSlot: ({ slots }) => slots.hideSlot(ASTRA_2),
    updateSettings: ({ stores }) =>
      stores.settingsStore.getState().updateSettings({ arcWindowDeg: 60 }),
    savePdf: ({ savePdf, site }) => savePdf(site),
  }),
)('%s changes nothing if any one of its statements fails', async (_name, write) => {
  let remainingCount = Infinity;
  const app = await createPopulatedApp(() => {
    if (remainingCount-- === 0) throw new Error('Injected failure');
  });
  const takeSnapshot = () => [
    app.dumpTables(),
    readState(app.stores),
    [...app.services.savedPdfs.keys()],
  ];
  const expectedSnapshot = takeSnapshot();

  for (let statementIndex = 0; ; statementIndex++) {
    remainingCount = statementIndex;
    try {
      await write(app);
      break;
    } catch (error) {
      expect([error.message, takeSnapshot()]).toEqual(['Injected failure', expectedSnapshot]);
    }
  }
  expect(takeSnapshot()).not.toEqual(expectedSnapshot);
});

test.each(
  Object.entries({
    'a latitude of 95': ({ sites }) => sites.createSite({ ...SITE_DETAILS, lat: 95 }),
    'an empty name': ({ sites }) => sites.createSite({ ...SITE_DETAILS, name: '' }),
    'a note of 2,001 characters': ({ sites }) =>
      sites.createSite({ ...SITE_DETAILS, note: 'x'.repeat(2001) }),
    'a fourth pin': ({ sites, site }) =>
      sites.savePins(site.id, [ASTRA_1, ASTRA_2, HOT_BIRD, TURKSAT]),
    'a pin of an unknown slot': ({ sites, site }) => sites.savePins(site.id, ['unknown']),
    'a ninth outline': ({ sites, site }) => sites.saveOutlines(site.id, Array(9).fill(OUTLINES[0])),
    'a 25th vertex': ({ sites, site }) =>
      sites.saveOutlines(site.id, [createSkyline(...Array(25).fill([1, 1]))]),
  }),
)('the schema refuses %s', async (_value, write) => {
  const app = await createPopulatedApp();
  expect(() => write(app)).toThrow(/constraint failed/);
});

test('deleting a site removes its pins, outlines and export records', async () => {
  const { sites, site, query } = await createPopulatedApp();
  sites.deleteSite(site.id);
  const tables = ['pins', 'outlines', 'obstruction_vertices', 'export_records'];
  expect(tables.flatMap((table) => query(`SELECT * FROM ${table}`))).toEqual([]);
});

test('deleting a site leaves its PDF', async () => {
  const { sites, site, stores, pdfPath } = await createPopulatedApp();
  sites.deleteSite(site.id);
  expect(stores.pdfArchive.listAllPdfs()).toMatchObject([{ path: pdfPath }]);
});

test('a PDF stays if its record cannot be deleted', async () => {
  const { controls, stores, pdfPath, site } = await createPopulatedApp();
  controls.setState({ database: 'writeFailure' });
  expect(() => stores.pdfArchive.deletePdf(pdfPath)).toThrow();
  expect(stores.pdfArchive.listSitePdfs(site.id)).toMatchObject([
    { path: pdfPath, isMissing: false },
  ]);
});

test('a bundled slot cannot be deleted', async () => {
  const { slots, stores } = await createPopulatedApp();
  const expectedState = readState(stores);
  expect(() => slots.deleteSlot(ASTRA_2)).toThrow(/built-in/);
  expect(readState(stores)).toEqual(expectedState);
});

test('a 501st user slot is refused', async () => {
  const { database, openStores } = await createEnvironment();
  openStores();
  for (let index = 0; index < 500; index++) {
    database.run(
      "INSERT INTO slots (id, label, orbital_lon_deg, built_in) VALUES (?, 'Mine', 0, 0)",
      [`own${index}`],
    );
  }
  expect(() =>
    openStores().slotStore.getState().createSlot({ label: 'Extra', orbitalLonDeg: 0 }),
  ).toThrow(/up to 500/);
});

test('SQL, quotes and emoji in a site are stored as text', async () => {
  const { sites, openStores } = await createPopulatedApp();
  const details = {
    ...SITE_DETAILS,
    name: '📡'.repeat(60),
    note: '\'); DROP TABLE sites; --\n"مرحبا"',
  };
  sites.createSite(details);
  expect(readState(openStores()).sites[0]).toMatchObject(details);
});
