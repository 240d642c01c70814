import type { ReactElement } from 'react';

import { Button, ButtonRow } from '@/components/common/Button';
import type { PlannedSlot } from '@/geometry/sitePlan';
import { usePins } from '@/hooks/usePins';
import { useScreenNavigation } from '@/hooks/useScreenNavigation';
import { layout } from '@/styles/layout';
import type { Site } from '@/types/site';

/** The slot sheet's buttons. They take the planner's footer, so they never scroll out of reach. */
export function SlotActions({ site, planned }: { site: Site; planned: PlannedSlot }): ReactElement {
  const { pinSlot, unpinSlot } = usePins(site);
  const { openRoute } = useScreenNavigation();
  const { slotId, isPinned } = planned;

  function alignToSlot(): void {
    if (pinSlot(slotId)) openRoute(`/sites/${site.id}/align?slotId=${slotId}`);
  }

  return (
    <ButtonRow>
      <Button
        label={isPinned ? 'Unpin' : 'Pin'}
        icon={isPinned ? 'pin' : 'pin-outline'}
        variant="secondary"
        onPress={() => (isPinned ? unpinSlot(slotId) : pinSlot(slotId))}
        style={layout.fill}
      />
      <Button label="Align" icon="compass" onPress={alignToSlot} style={layout.fill} />
    </ButtonRow>
  );
}
