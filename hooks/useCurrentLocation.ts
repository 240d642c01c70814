import { useEffect, useRef, useState } from 'react';

import { useServices } from '@/context/ServicesContext';
import type { LocationFix } from '@/device/services';
import { applyTimeout, TimeoutError } from '@/utils/timeout';
import { showErrorToast } from '@/utils/toast';

export type LocationStatus = 'idle' | 'locating' | 'denied' | 'blocked' | 'servicesOff';

interface CurrentLocation {
  status: LocationStatus;
  requestLocation: () => Promise<void>;
  /** Discards the pending fix. The platform request itself cannot be cancelled. */
  cancelRequest: () => void;
}

const FIX_TIMEOUT_MS = 15_000;

export function useCurrentLocation(onFix: (fix: LocationFix) => void): CurrentLocation {
  const { location } = useServices();
  const [status, setStatus] = useState<LocationStatus>('idle');
  const activeRequestRef = useRef<symbol | null>(null);

  useEffect(
    () => () => {
      activeRequestRef.current = null;
    },
    [],
  );

  async function acquireFix(): Promise<LocationFix | LocationStatus> {
    if (!(await location.isEnabled())) return 'servicesOff';
    const permission = await location.requestPermission();
    return permission === 'granted' ? applyTimeout(location.getFix(), FIX_TIMEOUT_MS) : permission;
  }

  async function requestLocation(): Promise<void> {
    const request = Symbol('location request');
    activeRequestRef.current = request;
    setStatus('locating');
    try {
      const result = await acquireFix();
      if (activeRequestRef.current !== request) return;
      setStatus(typeof result === 'string' ? result : 'idle');
      if (typeof result !== 'string') onFix(result);
    } catch (error) {
      if (activeRequestRef.current !== request) return;
      setStatus('idle');
      if (error instanceof TimeoutError) {
        showErrorToast('No location fix after 15 seconds. Try outdoors, or type the coordinates');
      } else {
        showErrorToast('Could not get your location. Type the coordinates instead', error);
      }
    }
  }

  function cancelRequest(): void {
    activeRequestRef.current = null;
    setStatus((current) => (current === 'locating' ? 'idle' : current));
  }

  return { status, requestLocation, cancelRequest };
}
