import type { StoreApi } from 'zustand';

import { type AlignState, createAlignStore } from './alignStore';
import { createDialogStore, type DialogState } from './dialogStore';
import { createPdfArchive, type PdfArchive } from './pdfArchive';
import { createSettingsStore, type SettingsState } from './settingsStore';
import { createSiteStore, type SiteState } from './siteStore';
import { createSlotStore, type SlotState } from './slotStore';

import catalog from '@/assets/orbitalSlots.json';
import { prepareDatabase } from '@/database/prepareDatabase';
import type { Services } from '@/device/services';

export interface AppStores {
  siteStore: StoreApi<SiteState>;
  slotStore: StoreApi<SlotState>;
  settingsStore: StoreApi<SettingsState>;
  alignStore: StoreApi<AlignState>;
  dialogStore: StoreApi<DialogState>;
  pdfArchive: PdfArchive;
}

/** Opens and reads the database. After a failure it is closed and otherwise left as it was. */
export function createAppStores(services: Services): AppStores {
  const database = services.openDatabase();
  try {
    prepareDatabase(database, catalog);
    const siteStore = createSiteStore(database, services);
    return {
      siteStore,
      slotStore: createSlotStore(database, services, siteStore),
      settingsStore: createSettingsStore(database),
      alignStore: createAlignStore(),
      dialogStore: createDialogStore(),
      pdfArchive: createPdfArchive(database, services),
    };
  } catch (error) {
    database.closeSync();
    throw error;
  }
}
