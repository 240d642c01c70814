import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { BackHandler } from 'react-native';

import { useStableCallback } from './useStableCallback';

/** While isEnabled, the Android back button calls onBack instead of leaving the screen. */
export function useBackInterceptor(isEnabled: boolean, onBack: () => void): void {
  const handleBack = useStableCallback(onBack);

  useFocusEffect(
    useCallback(() => {
      if (!isEnabled) return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        handleBack();
        return true;
      });
      return () => subscription.remove();
    }, [isEnabled, handleBack]),
  );
}
