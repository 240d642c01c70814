import type { ReactNode } from 'react';
import { createStore, type StoreApi } from 'zustand';

export interface DialogAction {
  label: string;
  isDestructive?: boolean;
  onPress: () => void;
}

export interface Dialog {
  title: string;
  illustration?: ReactNode;
  message: string;
  actions: DialogAction[];
  /** The label of the button that only closes the dialog. */
  dismissLabel: string;
}

export interface DialogState {
  dialog: Dialog | null;
  showDialog: (dialog: Dialog) => void;
  /** Runs action only if a dialog was open, so a double tap cannot run it twice. */
  closeDialog: (action?: DialogAction) => void;
}

export function createDialogStore(): StoreApi<DialogState> {
  return createStore<DialogState>((set, get) => ({
    dialog: null,
    showDialog: (dialog) => set({ dialog }),
    closeDialog(action) {
      if (get().dialog === null) return;
      set({ dialog: null });
      action?.onPress();
    },
  }));
}
