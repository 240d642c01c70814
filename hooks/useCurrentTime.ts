import { useEffect, useState } from 'react';

import { useIsScreenActive } from './useIsScreenActive';

import { useServices } from '@/context/ServicesContext';

/** The time, refreshed every intervalMs while the screen is active and as soon as it becomes so. */
export function useCurrentTime(intervalMs: number): Date {
  const services = useServices();
  const isActive = useIsScreenActive();
  const [now, setNow] = useState(() => services.getCurrentTime());

  useEffect(() => {
    if (!isActive) return undefined;
    const refreshTime = (): void => setNow(services.getCurrentTime());
    const timer = setInterval(refreshTime, intervalMs);
    refreshTime();
    return () => clearInterval(timer);
  }, [services, isActive, intervalMs]);

  return now;
}
