/** Degrees; north and east are positive. */
export interface GeoPosition {
  lat: number;
  lon: number;
}

/** A direction from the site: azimuth clockwise from true north, elevation above the horizon. */
export interface SkyPoint {
  azDeg: number;
  elDeg: number;
}

/** A skyline blocks the sky below its vertices; an overhang blocks the sky above them. */
export type OutlineKind = 'skyline' | 'overhang';

export interface Outline {
  kind: OutlineKind;
  vertices: SkyPoint[];
}
