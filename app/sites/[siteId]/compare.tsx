import type { ReactElement } from 'react';

import { Caption } from '@/components/common/AppText';
import { EmptyState } from '@/components/common/EmptyState';
import { Notice } from '@/components/common/Notice';
import { ScrollScreen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { SectionHeader } from '@/components/common/SectionHeader';
import { SiteRoute, type SiteScreenProps } from '@/components/common/SiteRoute';
import { ComparisonTable } from '@/components/compare/ComparisonTable';
import { PairTable } from '@/components/compare/PairTable';
import { PinsChart } from '@/components/compare/PinsChart';
import { RooftopIllustration } from '@/components/drawings/RooftopIllustration';
import { UncheckedNotice } from '@/components/slots/SlotCautions';
import { SLOT_VALUES_LEGEND } from '@/constants/messages';
import { usePins } from '@/hooks/usePins';
import { useScreenNavigation } from '@/hooks/useScreenNavigation';
import { useSitePlan } from '@/hooks/useSitePlan';

export default function CompareRoute(): ReactElement {
  return <SiteRoute screen={CompareScreen} />;
}

function CompareScreen({ site }: SiteScreenProps): ReactElement {
  const plan = useSitePlan(site);
  const { unpinSlot } = usePins(site);
  const { goBack } = useScreenNavigation();
  const header = <ScreenHeader title="Compare" subtitle={site.name} />;

  if (plan.pinnedSlots.length === 0) {
    return (
      <ScrollScreen header={header}>
        <EmptyState
          illustration={<RooftopIllustration />}
          title="Pin up to three slots from the diagram"
          message="Tap a dot, then Pin. Their angles appear here side by side."
          action={{ label: 'Back to the diagram', onPress: goBack }}
        />
      </ScrollScreen>
    );
  }

  return (
    <ScrollScreen header={header}>
      <PinsChart plan={plan} />
      <ComparisonTable plan={plan} onUnpin={unpinSlot} />
      <SectionHeader title="Azimuth difference" />
      {plan.pinnedSlots.length > 1 ? (
        <PairTable slots={plan.pinnedSlots} />
      ) : (
        <Notice
          title="Pin a second slot to see the difference"
          action={{ label: 'Back to the diagram', onPress: goBack }}
        />
      )}
      {plan.hasView && site.outlines.length === 0 && <UncheckedNotice />}
      <Caption isCentered>{SLOT_VALUES_LEGEND}</Caption>
    </ScrollScreen>
  );
}
