import { magneticField, MODEL_EPOCH, MODEL_VALID_UNTIL } from 'magvar';

import { normalizeAzimuthDeg } from './angles';

import type { Settings } from '@/types/settings';
import type { GeoPosition } from '@/types/sky';

export const MAGNETIC_MODEL_YEARS = { first: MODEL_EPOCH, last: MODEL_VALID_UNTIL - 1 };

/** The geomagnetic field expected at a site. */
export interface MagneticField {
  /** East is positive. */
  declinationDeg: number;
  isDeclinationManual: boolean;
  /** True if declinationDeg is extrapolated beyond the World Magnetic Model's validity. */
  isDeclinationExpired: boolean;
  /** Down is positive. */
  dipDeg: number;
  strengthMicrotesla: number;
}

export function computeMagneticField(
  site: GeoPosition,
  date: Date,
  settings: Pick<Settings, 'declinationMode' | 'manualDeclinationDeg'>,
): MagneticField {
  const model = magneticField(site.lat, site.lon, 0, date);
  const isDeclinationManual = settings.declinationMode === 'manual';
  return {
    declinationDeg: isDeclinationManual ? settings.manualDeclinationDeg : model.declination,
    isDeclinationManual,
    isDeclinationExpired: !isDeclinationManual && model.decimalYear >= MODEL_VALID_UNTIL,
    dipDeg: model.inclination,
    strengthMicrotesla: model.f / 1000,
  };
}

export function convertToMagneticDeg(trueDeg: number, declinationDeg: number): number {
  return normalizeAzimuthDeg(trueDeg - declinationDeg);
}

export function convertToTrueDeg(magneticDeg: number, declinationDeg: number): number {
  return normalizeAzimuthDeg(magneticDeg + declinationDeg);
}
