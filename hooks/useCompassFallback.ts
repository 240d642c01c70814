import { useEffect } from 'react';

import { useAlignState } from './useStoreState';

import { useServices } from '@/context/ServicesContext';
import { useStores } from '@/context/StoresContext';
import type { CompassProblem } from '@/stores/alignStore';

const FIRST_READING_TIMEOUT_MS = 3000;

/** Switches to manual mode, and records why, if compass mode has no reading to show. */
export function useCompassFallback(isActive: boolean): void {
  const { motion } = useServices();
  const { alignStore } = useStores();
  const isWaiting = useAlignState(
    (state) => state.mode === 'compass' && state.sensorReading === null,
  );

  useEffect(() => {
    if (!isActive || !isWaiting) return undefined;

    let isCancelled = false;
    function fallBack(compassProblem: CompassProblem): void {
      if (!isCancelled) alignStore.setState({ mode: 'manual', compassProblem });
    }

    motion.hasCompass().then(
      (hasCompass) => hasCompass || fallBack('noCompass'),
      () => fallBack('noReading'),
    );
    const timer = setTimeout(
      () => fallBack(alignStore.getState().isUncalibrated ? 'uncalibrated' : 'noReading'),
      FIRST_READING_TIMEOUT_MS,
    );
    return () => {
      isCancelled = true;
      clearTimeout(timer);
    };
  }, [isActive, isWaiting, motion, alignStore]);
}
