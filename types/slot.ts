/** The fields that the slot editor writes. */
export interface SlotDetails {
  label: string;
  /** East is positive. */
  orbitalLonDeg: number;
}

export interface CatalogSlot extends SlotDetails {
  id: string;
  /** Search aliases, such as broadcaster names. */
  services: string[];
}

export interface Catalog {
  /** ISO date of the orbital data. It also identifies the catalog revision. */
  date: string;
  slots: CatalogSlot[];
}

export interface Slot extends CatalogSlot {
  builtIn: boolean;
  hidden: boolean;
}

export interface LookAngles {
  azTrueDeg: number;
  elDeg: number;
  /** Positive is counter-clockwise as seen from behind the dish. */
  skewDeg: number;
  distanceKm: number;
}

export type SlotStatus = 'clear' | 'marginal' | 'blocked' | 'belowHorizon';

/** The statuses that have a marker on the chart. */
export type ChartStatus = Exclude<SlotStatus, 'belowHorizon'>;

export interface SlotResult extends LookAngles {
  slotId: string;
  status: SlotStatus;
}
