import { createStore, type StoreApi } from 'zustand';

import type { SiteState } from './siteStore';

import { MAX_USER_SLOT_COUNT } from '@/constants/limits';
import { deleteSlotPins } from '@/database/pinRepository';
import * as slotRepository from '@/database/slotRepository';
import { runTransaction } from '@/database/transaction';
import type { DatabaseConnection, Services } from '@/device/services';
import type { Slot, SlotDetails } from '@/types/slot';

export const TOO_MANY_USER_SLOTS = `You can add up to ${MAX_USER_SLOT_COUNT} slots of your own`;

export function canAddUserSlot(slots: readonly Slot[]): boolean {
  return slots.filter((slot) => !slot.builtIn).length < MAX_USER_SLOT_COUNT;
}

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
  return createStore<SlotState>((set, get) => {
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

      createSlot(details) {
        if (!canAddUserSlot(get().slots)) throw new RangeError(TOO_MANY_USER_SLOTS);
        commitSlots(() => slotRepository.insertUserSlot(database, services.generateId(), details));
      },

      updateSlot: (slotId, details) =>
        commitSlots(() => slotRepository.updateUserSlot(database, slotId, details)),

      deleteSlot(slotId) {
        if (get().slots.some((slot) => slot.id === slotId && slot.builtIn)) {
          throw new Error(`Slot ${slotId} is built-in, so it can be hidden but not deleted`);
        }
        commitRemoval(slotId, () => slotRepository.deleteUserSlot(database, slotId));
      },

      hideSlot: (slotId) =>
        commitRemoval(slotId, () => slotRepository.updateSlotHidden(database, slotId, true)),

      showSlot: (slotId) =>
        commitSlots(() => slotRepository.updateSlotHidden(database, slotId, false)),
    };
  });
}
