// Interface text that more than one screen, or a screen and the PDF, must word identically.

export const SHORT_DISCLAIMER =
  'A planning aid only. Confirm signal and mounting with field equipment.';

export const FULL_DISCLAIMER =
  'ClearArc is a geometric planning aid. It is not a signal meter, spectrum analyser, surveying ' +
  'tool or safety instrument. A clear line of sight does not mean that a satellite’s beam covers ' +
  'the site. Confirm signal and mounting with field equipment.';

export const SKEW_ABBREVIATIONS =
  'Skew is as seen from behind the dish: CW is clockwise, CCW is counter-clockwise.';

export const SLOT_VALUES_LEGEND = `Azimuth is from true north. ${SKEW_ABBREVIATIONS}`;

export const SKEW_VIEWPOINT = 'Skew is as seen from behind the dish, looking at the satellite.';

export const SKEW_CAVEAT =
  'This is geometric skew: a provider’s own figure overrides it, and circular polarisation ' +
  'needs none.';

export const OBSTRUCTIONS_NOT_CHECKED = 'Obstructions not checked';
export const ALMOST_OVERHEAD = 'Almost overhead: set the elevation first';
export const NO_GEOSTATIONARY_VIEW = 'No geostationary view';
export const SUN_WARNING = 'Never look at the sun. Only shadows are needed.';
export const MAGNETIC_MODEL_EXPIRED =
  'The magnetic model is past its validity, so compass bearings may have drifted. Update ' +
  'ClearArc or enter a manual declination in Settings.';
