import { useEffect, useState } from 'react';

import { useServices } from '@/context/ServicesContext';
import { type ArrivalTolerance, computeArrival } from '@/geometry/heading';

/** Whether errorDeg counts as arrival, with hysteresis. Each arrival gives one haptic pulse. */
export function useArrival(errorDeg: number | null, tolerance: ArrivalTolerance): boolean {
  const { pulseHaptics } = useServices();
  const [hadArrived, setHadArrived] = useState(false);
  const hasArrived = errorDeg !== null && computeArrival(errorDeg, hadArrived, tolerance);
  if (hasArrived !== hadArrived) setHadArrived(hasArrived);

  useEffect(() => {
    if (hasArrived) pulseHaptics();
  }, [hasArrived, pulseHaptics]);

  return hasArrived;
}
