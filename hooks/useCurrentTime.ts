import { useEffect, useState } from 'react';

import { useIsScreenActive } from './useIsScreenActive';

import { useServices } from '@/context/ServicesContext';

/** Keeps the refresh on mount from repeating all work that depends on the time. */
const MIN_CHANGE_MS = 1000;

/** The time, refreshed every intervalMs while the screen is active and as soon as it becomes so. */
export function useCurrentTime(intervalMs: number): Date {
  const services = useServices();
  const isActive = useIsScreenActive();
  const [now, setNow] = useState(() => services.getCurrentTime());

  useEffect(() => {
    if (!isActive) return undefined;
    function refreshTime(): void {
      const time = services.getCurrentTime();
      setNow((shown) =>
        Math.abs(time.getTime() - shown.getTime()) < MIN_CHANGE_MS ? shown : time,
      );
    }
    const timer = setInterval(refreshTime, intervalMs);
    refreshTime();
    return () => clearInterval(timer);
  }, [services, isActive, intervalMs]);

  return now;
}
