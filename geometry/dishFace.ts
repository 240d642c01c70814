import type { Dish } from '@/types/site';

/** The tilt of the rim plane from upright at which the beam has elDeg; backwards is positive. */
export function computeFaceAngleDeg(elDeg: number, { offsetDeg, isInverted }: Dish): number {
  return isInverted ? elDeg + offsetDeg : elDeg - offsetDeg;
}
