export interface NumberRange {
  min: number;
  max: number;
}

export const MAX_SITE_NAME_LENGTH = 60;
export const MAX_NOTE_LENGTH = 2000;
export const MAX_SLOT_LABEL_LENGTH = 40;
export const MAX_USER_SLOT_COUNT = 500;
export const MAX_PIN_COUNT = 3;
export const MAX_OUTLINE_COUNT = 8;
export const MIN_VERTEX_COUNT = 2;
export const MAX_VERTEX_COUNT = 24;

export const AZIMUTH_RANGE: NumberRange = { min: 0, max: 360 };
export const ELEVATION_RANGE: NumberRange = { min: 0, max: 90 };
export const HEADING_RANGE: NumberRange = { min: 0, max: 359.9 };
export const MIN_ELEVATION_RANGE: NumberRange = { min: 0, max: 45 };
export const MARGINAL_MARGIN_RANGE: NumberRange = { min: 0, max: 15 };
export const ARC_WINDOW_RANGE: NumberRange = { min: 5, max: 90 };
export const DISH_OFFSET_RANGE: NumberRange = { min: 0, max: 60 };
