import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';

import { useConfirmations } from './useConfirmations';

import { attemptWrite } from '@/utils/toast';

/** Runs write once and then navigate, unguarded. After a failure the form stays and can retry. */
type SaveAndLeave = <Result>(
  write: () => Result,
  failureMessage: string,
  navigate: (result: Result) => void,
) => void;

/** Asks before the screen is removed, by any means, while it has unsaved changes. */
export function useUnsavedChangesGuard(hasChanges: boolean): SaveAndLeave {
  const navigation = useNavigation();
  const { confirmDiscard } = useConfirmations();
  const isSavedRef = useRef(false);

  usePreventRemove(hasChanges, ({ data }) => {
    const leaveScreen = (): void => navigation.dispatch(data.action);
    if (isSavedRef.current) leaveScreen();
    else confirmDiscard(leaveScreen);
  });

  return (write, failureMessage, navigate) => {
    if (isSavedRef.current) return;
    attemptWrite(() => {
      const result = write();
      isSavedRef.current = true;
      navigate(result);
    }, failureMessage);
  };
}
