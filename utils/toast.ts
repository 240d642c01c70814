import Toast from 'react-native-toast-message';

import { getErrorMessage } from './text';

const ERROR_VISIBILITY_MS = 6000;

export function showToast(message: string): void {
  Toast.show({ type: 'info', text1: message });
}

export function showErrorToast(message: string, cause?: unknown): void {
  Toast.show({
    type: 'error',
    text1: message,
    text2: cause === undefined ? undefined : getErrorMessage(cause),
    visibilityTime: ERROR_VISIBILITY_MS,
  });
}

/** Runs a write and returns whether it succeeded. A failure shows failureMessage and its cause. */
export function attemptWrite(write: () => void, failureMessage: string): boolean {
  try {
    write();
    return true;
  } catch (error) {
    showErrorToast(failureMessage, error);
    return false;
  }
}
