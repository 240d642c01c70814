import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState } from 'react';

import { useStableCallback } from './useStableCallback';
import { useAlignState } from './useStoreState';

import { useServices } from '@/context/ServicesContext';
import { useStores } from '@/context/StoresContext';

export type CameraProblem = 'denied' | 'blocked' | 'failed';

interface CameraToggle {
  isCameraOn: boolean;
  problem: CameraProblem | null;
  toggleCamera: () => Promise<void>;
  reportFailure: () => void;
}

/** The camera toggle, which is off whenever the screen gains focus. */
export function useCameraToggle(): CameraToggle {
  const { camera } = useServices();
  const { alignStore } = useStores();
  const isCameraOn = useAlignState((state) => state.isCameraOn);
  const [problem, setProblem] = useState<CameraProblem | null>(null);
  const isFocusedRef = useRef(false);

  useFocusEffect(
    useCallback(() => {
      isFocusedRef.current = true;
      return () => {
        isFocusedRef.current = false;
        alignStore.setState({ isCameraOn: false });
      };
    }, [alignStore]),
  );

  const reportFailure = useStableCallback(() => {
    alignStore.setState({ isCameraOn: false });
    setProblem('failed');
  });

  async function toggleCamera(): Promise<void> {
    if (isCameraOn) {
      alignStore.setState({ isCameraOn: false });
      return;
    }
    const permission = await camera.requestPermission().catch(() => 'failed' as const);
    if (!isFocusedRef.current) return;
    setProblem(permission === 'granted' ? null : permission);
    alignStore.setState({ isCameraOn: permission === 'granted' });
  }

  return { isCameraOn, problem, toggleCamera, reportFailure };
}
