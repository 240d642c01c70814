import { normalizeSignedDeg } from './angles';
import { computeHorizonDeltaDeg, computeLookAngles } from './lookAngles';

import type { SkyPoint } from '@/types/sky';

export interface ArcCurve {
  /** Horizon to horizon; empty if the arc is not visible. */
  points: SkyPoint[];
  /** The part inside the arc window. */
  windowPoints: SkyPoint[];
}

const SAMPLE_COUNT_PER_SIDE = 36;

export function computeArcCurve(latDeg: number, arcWindowDeg: number): ArcCurve {
  const horizonDeltaDeg = computeHorizonDeltaDeg(latDeg);
  if (horizonDeltaDeg === null) return { points: [], windowPoints: [] };

  const site = { lat: latDeg, lon: 0 };
  const getPoint = (deltaDeg: number): SkyPoint => {
    const { azTrueDeg, elDeg } = computeLookAngles(site, deltaDeg);
    return { azDeg: azTrueDeg, elDeg };
  };

  // Near the equator the azimuth swings through 180° around Δ = 0, so samples cluster there.
  const exponent = Math.abs(latDeg) < 15 ? 3 : 1.5;
  const windowDeltaDeg = Math.min(arcWindowDeg, horizonDeltaDeg);
  const points: SkyPoint[] = [];
  const windowPoints = [getPoint(-windowDeltaDeg)];
  for (let index = -SAMPLE_COUNT_PER_SIDE; index <= SAMPLE_COUNT_PER_SIDE; index++) {
    const fraction = (Math.abs(index) / SAMPLE_COUNT_PER_SIDE) ** exponent;
    const deltaDeg = Math.sign(index) * fraction * horizonDeltaDeg;
    const point = getPoint(deltaDeg);
    points.push(point);
    if (Math.abs(deltaDeg) < windowDeltaDeg) windowPoints.push(point);
  }
  windowPoints.push(getPoint(windowDeltaDeg));
  return { points, windowPoints };
}

/** The sample of the arc whose azimuth is nearest to azDeg; undefined if the arc is not visible. */
export function findNearestArcPoint({ points }: ArcCurve, azDeg: number): SkyPoint | undefined {
  const distancesDeg = points.map((point) => Math.abs(normalizeSignedDeg(point.azDeg - azDeg)));
  return points[distancesDeg.indexOf(Math.min(...distancesDeg))];
}
