import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useLayoutEffect } from 'react';

import { useConfirmations } from './useConfirmations';
import { useAlignState } from './useStoreState';

import { useStores } from '@/context/StoresContext';
import { INITIAL_ALIGN_STATE } from '@/stores/alignStore';

/** Binds the align store to a site for as long as Align is open, and guards an unsaved trace. */
export function useAlignSession(siteId: string): void {
  const { alignStore } = useStores();
  const navigation = useNavigation();
  const { confirmDiscard } = useConfirmations();
  const hasTrace = useAlignState((state) => Boolean(state.tracedCorners?.length));

  useLayoutEffect(() => {
    if (alignStore.getState().siteId !== siteId)
      alignStore.setState({ ...INITIAL_ALIGN_STATE, siteId });
    return () => alignStore.setState({ tracedCorners: null });
  }, [alignStore, siteId]);

  usePreventRemove(hasTrace, ({ data }) => {
    const leaveScreen = (): void => navigation.dispatch(data.action);
    // Saving in the editor clears the trace and pops this screen before it has rendered again.
    if (alignStore.getState().tracedCorners === null) leaveScreen();
    else confirmDiscard(leaveScreen);
  });
}
