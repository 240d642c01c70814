import { useIsFocused } from 'expo-router';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** The iOS state "inactive" counts as foreground: it also covers permission prompts. */
function isInForeground(): boolean {
  return AppState.currentState !== 'background';
}

/** True while the screen has focus and the app is in the foreground. */
export function useIsScreenActive(): boolean {
  const isFocused = useIsFocused();
  const isForeground = useSyncExternalStore(subscribeToAppState, isInForeground);
  return isFocused && isForeground;
}
