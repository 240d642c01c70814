import { formatAngle } from './formatNumbers';

import type { MagneticField } from '@/geometry/magneticField';
import type { HeadingReading } from '@/types/heading';

/** "turn 12° right". */
export function formatTurn(turnDeg: number): string {
  return `turn ${Math.round(Math.abs(turnDeg))}° ${turnDeg < 0 ? 'left' : 'right'}`;
}

/** "raise 3.2°". */
export function formatTiltCorrection(errorDeg: number): string {
  return `${errorDeg < 0 ? 'lower' : 'raise'} ${formatAngle(Math.abs(errorDeg))}`;
}

function formatSourceName({ source }: HeadingReading, field: MagneticField): string {
  switch (source) {
    case 'trueSensor':
      return 'true sensor';
    case 'magneticCorrected':
      return field.isDeclinationManual ? 'magnetic + manual declination' : 'magnetic + declination';
    case 'manual':
      return 'manual';
  }
}

/** "magnetic + declination · accuracy unknown". */
export function formatHeadingSource(reading: HeadingReading, field: MagneticField): string {
  const { accuracyDeg, shadowOffsetDeg, hasInterference } = reading;
  const parts = [
    formatSourceName(reading, field),
    accuracyDeg === null ? 'accuracy unknown' : `±${Math.round(accuracyDeg)}°`,
  ];
  if (shadowOffsetDeg !== null) {
    parts.push(`shadow ${shadowOffsetDeg < 0 ? '' : '+'}${formatAngle(shadowOffsetDeg)}`);
  }
  if (hasInterference) parts.push('interference');
  return parts.join(' · ');
}

/** Instructions that need no sensor. turnDeg is from the sun's azimuth to the target's. */
export function describeShadowBearing(turnDeg: number): string {
  const isAligned = Math.round(turnDeg) === 0;
  const ending = isAligned ? 'and you face the target' : `then ${formatTurn(turnDeg)}`;
  return `Stand with your shadow straight behind you, ${ending}`;
}
