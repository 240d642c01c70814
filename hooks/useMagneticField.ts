import { useMemo } from 'react';

import { useSettings } from './useStoreState';

import { useServices } from '@/context/ServicesContext';
import { computeMagneticField, type MagneticField } from '@/geometry/magneticField';
import type { GeoPosition } from '@/types/sky';

export function useMagneticField({ lat, lon }: GeoPosition): MagneticField {
  const services = useServices();
  const { declinationMode, manualDeclinationDeg } = useSettings();
  return useMemo(
    () =>
      computeMagneticField({ lat, lon }, services.getCurrentTime(), {
        declinationMode,
        manualDeclinationDeg,
      }),
    [services, lat, lon, declinationMode, manualDeclinationDeg],
  );
}
