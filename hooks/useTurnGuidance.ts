import { useArrival } from './useArrival';
import { usePacedAnnouncement } from './usePacedAnnouncement';
import { useAlignState } from './useStoreState';

import { roundTo } from '@/geometry/angles';
import {
  computeTurnDeg,
  isLowConfidence,
  isVerifiedHeading,
  MANUAL_HEADING_TOLERANCE,
  SENSOR_HEADING_TOLERANCE,
} from '@/geometry/heading';
import { selectReading } from '@/stores/alignStore';
import { formatTurn } from '@/utils/formatHeading';

export interface TurnGuidance {
  text: string;
  /** "onTarget" needs a manual or shadow-corrected heading. */
  phase: 'waiting' | 'turning' | 'roughlyOnBearing' | 'onTarget';
  hasArrived: boolean;
  hasLowConfidence: boolean;
}

/** The turn to targetAzDeg in words. Its component renders with the heading, so keep it small. */
export function useTurnGuidance(targetAzDeg: number): TurnGuidance {
  const { isManual, turnDeg, isVerified, hasLowConfidence } = useAlignState((state) => {
    const reading = selectReading(state);
    return {
      isManual: state.mode === 'manual',
      turnDeg: reading && roundTo(computeTurnDeg(reading.valueDeg, targetAzDeg), 2),
      isVerified: reading !== null && isVerifiedHeading(reading),
      hasLowConfidence: reading !== null && isLowConfidence(reading),
    };
  });
  const hasArrived = useArrival(
    turnDeg,
    isManual ? MANUAL_HEADING_TOLERANCE : SENSOR_HEADING_TOLERANCE,
  );

  function describeTurn(): Pick<TurnGuidance, 'text' | 'phase'> {
    if (turnDeg === null)
      return { phase: 'waiting', text: isManual ? 'Enter your heading' : 'Reading the compass…' };
    if (!hasArrived) return { phase: 'turning', text: formatTurn(turnDeg) };
    return isVerified
      ? { phase: 'onTarget', text: 'On target' }
      : { phase: 'roughlyOnBearing', text: 'Roughly on bearing' };
  }

  const guidance = { ...describeTurn(), hasArrived, hasLowConfidence };
  usePacedAnnouncement(hasLowConfidence ? `${guidance.text}, low confidence` : guidance.text);
  return guidance;
}
