import type { Settings } from '@/types/settings';

export const DEFAULT_SETTINGS: Settings = {
  minElevationDeg: 5,
  marginalMarginDeg: 3,
  arcWindowDeg: 40,
  declinationMode: 'auto',
  manualDeclinationDeg: 0,
  skewConvention: 'behindDish',
  colorScheme: 'system',
  lengthUnit: 'm',
};
