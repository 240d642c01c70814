import { createStore, type StoreApi } from 'zustand';

import { getSettings, replaceSettings } from '@/database/settingsRepository';
import type { DatabaseConnection } from '@/device/services';
import type { Settings } from '@/types/settings';

export interface SettingsState {
  settings: Settings;
  /** Throws if the write fails, and then leaves the settings unchanged. */
  updateSettings: (changes: Partial<Settings>) => void;
}

export function createSettingsStore(database: DatabaseConnection): StoreApi<SettingsState> {
  return createStore<SettingsState>((set, get) => ({
    settings: getSettings(database),

    updateSettings(changes) {
      const settings = { ...get().settings, ...changes };
      replaceSettings(database, settings);
      set({ settings });
    },
  }));
}
