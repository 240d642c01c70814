import { createStore, type StoreApi } from 'zustand';

import { deleteSlotPins } from '@/database/pinRepository';
import * as slotRepository from '@/database/slotRepository';
import { runTransaction } from '@/database/transaction';
import type { DatabaseConnection, Services } from '@/device/services';
import type { Slot, SlotDetails } from '@/types/slot';

import type { SiteState } from './siteStore';

/** Every write throws if it fails, and then leaves the database and the store unchanged. */
export interface SlotState {
  /** West to east, hidden slots included. */
  slots: Slot[];
  createSlot: (details: SlotDetails) => void;
  updateSlot: (slotId: string, details: SlotDetails) => void;
  deleteSlot: (slotId: string) => void;
  hideSlot: (slotId: string) => void;
  showSlot: (slotId: string) => void;
}

export function createSlotStore(
  database: DatabaseConnection,
  services: Services,
  siteStore: StoreApi<SiteState>,
): StoreApi<SlotState> {
  return createStore<SlotState>((set) => {
    function commitSlots(write: () => void): void {
      const slots = runTransaction(database, () => {
        write();
        return slotRepository.listSlots(database);
      });
      set({ slots });
    }

    function commitRemoval(slotId: string, write: () => void): void {
      commitSlots(() => {
        deleteSlotPins(database, slotId);
        write();
      });
      siteStore.getState().applySlotRemoval(slotId);
    }

    return {
      slots: slotRepository.listSlots(database),

      createSlot: (details) =>
        commitSlots(() => slotRepository.insertUserSlot(database, services.generateId(), details)),

      updateSlot: (slotId, details) =>
        commitSlots(() => slotRepository.updateUserSlot(database, slotId, details)),

      deleteSlot: (slotId) =>
        commitRemoval(slotId, () => slotRepository.deleteUserSlot(database, slotId)),

      hideSlot: (slotId) =>
        commitRemoval(slotId, () => slotRepository.updateSlotHidden(database, slotId, true)),

      showSlot: (slotId) =>
        commitSlots(() => slotRepository.updateSlotHidden(database, slotId, false)),
    };
  });
}
