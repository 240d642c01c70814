import type { GeoPosition, Outline } from './sky';

/** The fields that the site editor writes. */
export interface SiteDetails extends GeoPosition {
  name: string;
  locationAccuracyM: number | null;
  note: string;
}

export interface Dish {
  /** Angle between the beam and the normal of the rim plane; 0 for prime focus. */
  offsetDeg: number;
  isInverted: boolean;
}

export interface Site extends SiteDetails {
  id: string;
  pinnedSlotIds: string[];
  outlines: Outline[];
  /** Null until the user enters an offset angle. */
  dish: Dish | null;
  createdAt: string;
  updatedAt: string;
}
