export type LengthUnit = 'm' | 'ft';

export interface StatusLimits {
  minElevationDeg: number;
  marginalMarginDeg: number;
}

export interface Settings extends StatusLimits {
  arcWindowDeg: number;
  declinationMode: 'auto' | 'manual';
  /** East is positive. */
  manualDeclinationDeg: number;
  skewConvention: 'behindDish';
  colorScheme: 'system' | 'light' | 'dark';
  lengthUnit: LengthUnit;
}
