import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';

import { attemptWrite } from '@/utils/toast';

import { useShowDialog } from './useStoreState';

/** Runs write once and then navigate, unguarded. After a failure the form stays and can retry. */
type SaveAndLeave = (write: () => void, failureMessage: string, navigate: () => void) => void;

/** Asks before the screen is removed, by any means, while it has unsaved changes. */
export function useUnsavedChangesGuard(hasChanges: boolean): SaveAndLeave {
  const navigation = useNavigation();
  const showDialog = useShowDialog();
  const isSavedRef = useRef(false);

  usePreventRemove(hasChanges, ({ data }) => {
    const leaveScreen = (): void => navigation.dispatch(data.action);
    if (isSavedRef.current) {
      leaveScreen();
      return;
    }
    showDialog({
      title: 'Discard changes?',
      message: 'What you changed here has not been saved.',
      actions: [{ label: 'Discard', isDestructive: true, onPress: leaveScreen }],
      dismissLabel: 'Keep editing',
    });
  });

  return (write, failureMessage, navigate) => {
    if (isSavedRef.current) return;
    isSavedRef.current = attemptWrite(write, failureMessage);
    if (isSavedRef.current) navigate();
  };
}
