import type { MagneticField } from '@/geometry/magneticField';
import type { PlannedSlot, SitePlan } from '@/geometry/sitePlan';

/** What every part of Align receives. None of it changes with a sensor reading. */
export interface AlignProps {
  plan: SitePlan;
  target: PlannedSlot;
  field: MagneticField;
}
