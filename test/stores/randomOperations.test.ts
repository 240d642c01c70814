import * as fc from 'fast-check';

import { DEFAULT_SETTINGS } from '@/constants/defaultSettings';
import {
  ASTRA_1,
  ASTRA_2,
  createEnvironment,
  HOT_BIRD,
  NOW,
  PROPERTY_OPTIONS,
  readState,
} from '@/test/support/builders';

const BUNDLED_IDS = [ASTRA_1, ASTRA_2, HOT_BIRD];

const tenths = (min, max) =>
  fc.integer({ min: min * 10, max: max * 10 }).map((value) => value / 10);
const texts = (maxLength) => fc.string({ unit: 'grapheme-composite', minLength: 1, maxLength });
const siteDetails = fc.record({
  name: texts(20),
  lat: tenths(-90, 90),
  lon: tenths(-180, 180),
  locationAccuracyM: fc.option(tenths(0, 99)),
  note: texts(50),
});
const outlines = fc.array(
  fc.record({
    kind: fc.constantFrom('skyline', 'overhang'),
    vertices: fc.array(fc.record({ azDeg: tenths(0, 360), elDeg: tenths(0, 90) }), {
      minLength: 2,
      maxLength: 24,
    }),
  }),
  { maxLength: 8 },
);

function selectItem(items, selector) {
  return items[selector % items.length];
}

function editSite(model, site, changes) {
  model.sites = [{ ...site, ...changes }, ...model.sites.filter((other) => other !== site)];
}

function unpinEverywhere(model, slotId) {
  model.sites = model.sites.map((site) => ({
    ...site,
    pinnedSlotIds: site.pinnedSlotIds.filter((id) => id !== slotId),
  }));
}

/** Each operation applies one change to both the plain model and the real stores. */
const OPERATIONS = {
  createSite(model, { sites }, { details }) {
    const { id } = sites.createSite(details);
    model.sites.unshift({ id, ...details, pinnedSlotIds: [], outlines: [] });
  },
  updateSite(model, { sites }, { site, details }) {
    sites.updateSite(site.id, details);
    editSite(model, site, details);
  },
  saveOutlines(model, { sites }, { site, newOutlines }) {
    sites.saveOutlines(site.id, newOutlines);
    editSite(model, site, { outlines: newOutlines });
  },
  pinSlot(model, { sites }, { site, selector }) {
    const slotId = selectItem([...BUNDLED_IDS, ...model.userSlotIds], selector);
    if (model.hiddenIds.has(slotId)) return;
    const pinnedSlotIds = [...new Set([slotId, ...site.pinnedSlotIds])].slice(0, 3);
    sites.savePins(site.id, pinnedSlotIds);
    editSite(model, site, { pinnedSlotIds });
  },
  deleteSite(model, { sites }, { site }) {
    sites.deleteSite(site.id);
    model.sites = model.sites.filter((other) => other !== site);
  },
  createSlot(model, { slots, stores }, { details }) {
    slots.createSlot({ label: details.name, orbitalLonDeg: details.lon });
    model.userSlotIds.push(
      readState(stores).slots.find((slot) => !slot.builtIn && !model.userSlotIds.includes(slot.id))
        .id,
    );
  },
  deleteSlot(model, { slots }) {
    const slotId = model.userSlotIds.shift();
    if (!slotId) return;
    slots.deleteSlot(slotId);
    unpinEverywhere(model, slotId);
  },
  toggleHidden(model, { slots }, { selector }) {
    const slotId = selectItem(BUNDLED_IDS, selector);
    if (model.hiddenIds.delete(slotId)) return slots.showSlot(slotId);
    slots.hideSlot(slotId);
    model.hiddenIds.add(slotId);
    unpinEverywhere(model, slotId);
  },
  updateSettings(model, { stores }, { selector }) {
    const changes = { minElevationDeg: selector % 46 };
    stores.settingsStore.getState().updateSettings(changes);
    Object.assign(model.settings, changes);
  },
};

const steps = fc.array(
  fc.record({
    name: fc.constantFrom(...Object.keys(OPERATIONS)),
    selector: fc.nat(),
    details: siteDetails,
    newOutlines: outlines,
    reopens: fc.boolean(),
  }),
  { minLength: 20, maxLength: 40 },
);

test('the stores match a plain model through random operations and reopening', async () => {
  await fc.assert(
    fc.asyncProperty(steps, async (stepList) => {
      const model = {
        sites: [],
        userSlotIds: [],
        hiddenIds: new Set(),
        settings: { ...DEFAULT_SETTINGS },
      };
      let environment = await createEnvironment();
      let stores = environment.openStores();

      for (const [stepIndex, step] of stepList.entries()) {
        environment.controls.setState({
          fixedTime: new Date(Date.parse(NOW) + stepIndex * 1000).toISOString(),
        });
        const site = selectItem(model.sites, step.selector);
        const app = {
          stores,
          sites: stores.siteStore.getState(),
          slots: stores.slotStore.getState(),
        };
        OPERATIONS[site ? step.name : 'createSite'](model, app, { ...step, site });
        if (step.reopens) {
          const fileContent = environment.database.export();
          environment.database.close();
          environment = await createEnvironment({ fileContent });
          stores = environment.openStores();
        }

        const { sites, slots, settings } = readState(stores);
        const getIds = (predicate) => new Set(slots.filter(predicate).map((slot) => slot.id));
        expect(sites).toMatchObject(model.sites);
        expect(settings).toEqual(model.settings);
        expect([getIds((slot) => slot.hidden), getIds((slot) => !slot.builtIn)]).toEqual([
          model.hiddenIds,
          new Set(model.userSlotIds),
        ]);
      }
    }),
    { ...PROPERTY_OPTIONS, numRuns: 30 },
  );
});
