import { useSiteState } from './useStoreState';

import { MAX_PIN_COUNT } from '@/constants/limits';
import type { Site } from '@/types/site';
import { attemptWrite, showToast } from '@/utils/toast';

interface Pins {
  /** Returns whether the slot is pinned afterwards. */
  pinSlot: (slotId: string) => boolean;
  unpinSlot: (slotId: string) => void;
}

export function usePins({ id: siteId, pinnedSlotIds }: Site): Pins {
  const savePins = useSiteState((state) => state.savePins);

  return {
    pinSlot(slotId) {
      if (pinnedSlotIds.includes(slotId)) return true;
      if (pinnedSlotIds.length >= MAX_PIN_COUNT) {
        showToast('Up to three pinned slots');
        return false;
      }
      return attemptWrite(
        () => savePins(siteId, [...pinnedSlotIds, slotId]),
        'Could not pin the slot',
      );
    },

    unpinSlot(slotId) {
      const remainingIds = pinnedSlotIds.filter((id) => id !== slotId);
      attemptWrite(() => savePins(siteId, remainingIds), 'Could not unpin the slot');
    },
  };
}
