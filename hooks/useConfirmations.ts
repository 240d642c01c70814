import { useShowDialog } from './useStoreState';

import { useStores } from '@/context/StoresContext';
import type { Site } from '@/types/site';
import type { Slot } from '@/types/slot';
import { formatCount } from '@/utils/formatNumbers';
import { formatSlotName } from '@/utils/formatSlots';

interface Confirmations {
  confirmDiscard: (onConfirm: () => void) => void;
  confirmPdfDeletion: (fileName: string, onConfirm: () => void) => void;
  confirmSiteDeletion: (site: Site, onConfirm: () => void) => void;
  confirmSlotDeletion: (slot: Slot, onConfirm: () => void) => void;
  /** Hiding is reversible, so it asks only if it would remove pins. */
  confirmSlotHiding: (slot: Slot, onConfirm: () => void) => void;
}

export function useConfirmations(): Confirmations {
  const { siteStore } = useStores();
  const showDialog = useShowDialog();

  function confirmAction(
    label: string,
    subject: string,
    message: string,
    onPress: () => void,
  ): void {
    showDialog({
      title: `${label} ${subject}?`,
      message,
      actions: [{ label, isDestructive: true, onPress }],
      dismissLabel: 'Cancel',
    });
  }

  function describeUnpinning(slot: Slot): string | null {
    const { sites } = siteStore.getState();
    const siteCount = sites.filter((site) => site.pinnedSlotIds.includes(slot.id)).length;
    return siteCount === 0 ? null : `It will be unpinned from ${formatCount(siteCount, 'site')}.`;
  }

  return {
    confirmDiscard: (onConfirm) =>
      showDialog({
        title: 'Discard changes?',
        message: 'What you changed here has not been saved.',
        actions: [{ label: 'Discard', isDestructive: true, onPress: onConfirm }],
        dismissLabel: 'Keep editing',
      }),

    confirmPdfDeletion: (fileName, onConfirm) =>
      confirmAction(
        'Delete',
        'this PDF',
        `${fileName} will be removed from this phone.`,
        onConfirm,
      ),

    confirmSiteDeletion(site, onConfirm) {
      const message = 'Its note, pins and obstruction go too. Saved PDFs stay, in Settings.';
      confirmAction('Delete', `“${site.name}”`, message, onConfirm);
    },

    confirmSlotDeletion(slot, onConfirm) {
      const message = describeUnpinning(slot) ?? 'It is not pinned at any site.';
      confirmAction('Delete', formatSlotName(slot), message, onConfirm);
    },

    confirmSlotHiding(slot, onConfirm) {
      const message = describeUnpinning(slot);
      if (message === null) onConfirm();
      else confirmAction('Hide', formatSlotName(slot), message, onConfirm);
    },
  };
}
