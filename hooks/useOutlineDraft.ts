import { useState } from 'react';
import { createStore, useStore } from 'zustand';

import { useStableCallback } from './useStableCallback';

import {
  addOutline,
  createDraft,
  type DraftResult,
  type OutlineDraft,
} from '@/stores/outlineDraft';
import type { Outline } from '@/types/sky';
import { showToast } from '@/utils/toast';

/** Applies a transition to the latest draft. A refusal is shown in a toast. */
export type EditDraft = (transition: (draft: OutlineDraft) => DraftResult) => void;

function createInitialDraft(savedOutlines: Outline[], tracedOutline: Outline | null): OutlineDraft {
  const draft = createDraft(savedOutlines);
  const result = tracedOutline ? addOutline(draft, tracedOutline) : draft;
  return typeof result === 'string' ? draft : result;
}

export function useOutlineDraft(
  savedOutlines: Outline[],
  tracedOutline: Outline | null,
): [OutlineDraft, EditDraft] {
  const [store] = useState(() =>
    createStore(() => createInitialDraft(savedOutlines, tracedOutline)),
  );

  const editDraft: EditDraft = useStableCallback((transition) => {
    const result = transition(store.getState());
    if (typeof result === 'string') showToast(result);
    else store.setState(result);
  });

  return [useStore(store), editDraft];
}
