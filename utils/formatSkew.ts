import { formatAngle } from './formatNumbers';

import { SKEW_VIEWPOINT } from '@/constants/messages';
import { roundTo } from '@/geometry/angles';
import { isNearEquator } from '@/geometry/lookAngles';

// Calculators disagree on the sign of skew, so it is always shown as a magnitude and a direction.

/** Near the equator a smaller computed magnitude means that the slot is almost overhead. */
const MIN_QUARTER_TURN_DEG = 85;

export interface SkewText {
  /** "20.7°" or "≈90°". */
  figure: string;
  /** "counter-clockwise" or "(near equator)". */
  qualifier: string;
  /** For tables: "20.7° CCW". */
  short: string;
  /** "20.7° counter-clockwise". */
  full: string;
  /** The direction for someone facing the dish; null if there is none to give. */
  facingDirection: string | null;
}

function getDirection(skewDeg: number): string {
  return skewDeg > 0 ? 'counter-clockwise' : 'clockwise';
}

export function formatSkew(skewDeg: number, latDeg: number): SkewText {
  const magnitude = formatAngle(Math.abs(skewDeg));
  const isZero = roundTo(skewDeg, 1) === 0;
  const computed: SkewText = {
    figure: magnitude,
    qualifier: isZero ? 'no rotation' : getDirection(skewDeg),
    short: isZero ? magnitude : `${magnitude} ${skewDeg > 0 ? 'CCW' : 'CW'}`,
    full: isZero ? magnitude : `${magnitude} ${getDirection(skewDeg)}`,
    facingDirection: isZero ? null : getDirection(-skewDeg),
  };
  if (!isNearEquator(latDeg)) return computed;

  const showsComputed = Math.abs(skewDeg) < MIN_QUARTER_TURN_DEG;
  const getQualifier = (computedText: string): string =>
    showsComputed ? `(near equator), computed ${computedText}` : '(near equator)';
  return {
    figure: '≈90°',
    qualifier: getQualifier(computed.full),
    short: `≈90° ${getQualifier(computed.short)}`,
    full: `≈90° ${getQualifier(computed.full)}`,
    facingDirection: showsComputed ? computed.facingDirection : null,
  };
}

export function describeSkewViewpoint({ facingDirection }: SkewText): string {
  const facingText = facingDirection ? ` Facing the dish, it is ${facingDirection}.` : '';
  return SKEW_VIEWPOINT + facingText;
}
