import type { ReactElement } from 'react';

import { Notice } from '@/components/common/Notice';
import { ALMOST_OVERHEAD, OBSTRUCTIONS_NOT_CHECKED } from '@/constants/messages';
import { isAlmostOverhead } from '@/geometry/lookAngles';
import { isAboveHorizon, type PlannedSlot, type SitePlan } from '@/geometry/sitePlan';

export function UncheckedNotice(): ReactElement {
  return (
    <Notice
      tone="warning"
      title={OBSTRUCTIONS_NOT_CHECKED}
      message="Trees and buildings are ignored."
    />
  );
}

/** What to know before acting on a slot's figures. */
export function SlotCautions({
  plan,
  planned,
}: {
  plan: SitePlan;
  planned: PlannedSlot;
}): ReactElement {
  return (
    <>
      {isAlmostOverhead(planned.elDeg) && (
        <Notice title={ALMOST_OVERHEAD} message="This high up, azimuth barely matters." />
      )}
      {isAboveHorizon(planned) && plan.site.outlines.length === 0 && <UncheckedNotice />}
    </>
  );
}
