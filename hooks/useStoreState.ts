import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useStores } from '@/context/StoresContext';
import type { AlignState } from '@/stores/alignStore';
import type { DialogState } from '@/stores/dialogStore';
import type { SiteState } from '@/stores/siteStore';
import type { SlotState } from '@/stores/slotStore';
import type { Settings } from '@/types/settings';

export function useSiteState<Value>(selector: (state: SiteState) => Value): Value {
  return useStore(useStores().siteStore, selector);
}

export function useSlotState<Value>(selector: (state: SlotState) => Value): Value {
  return useStore(useStores().slotStore, selector);
}

export function useSettings(): Settings {
  return useStore(useStores().settingsStore, (state) => state.settings);
}

/** The store changes 30 times a second, so a selected object is compared by its properties. */
export function useAlignState<Value>(selector: (state: AlignState) => Value): Value {
  return useStore(useStores().alignStore, useShallow(selector));
}

export function useShowDialog(): DialogState['showDialog'] {
  return useStores().dialogStore.getState().showDialog;
}
