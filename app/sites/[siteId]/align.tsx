import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { AlignGuide } from '@/components/align/AlignGuide';
import { TargetChooser } from '@/components/align/TargetChooser';
import { SiteRoute, type SiteScreenProps } from '@/components/common/SiteRoute';
import { findPlannedSlot } from '@/geometry/sitePlan';
import { useAlignSession } from '@/hooks/useAlignSession';
import { useSitePlan } from '@/hooks/useSitePlan';

export default function AlignRoute(): ReactElement {
  return <SiteRoute screen={AlignScreen} />;
}

function AlignScreen({ site }: SiteScreenProps): ReactElement {
  const { slotId } = useLocalSearchParams<{ slotId?: string }>();
  const plan = useSitePlan(site);
  const [targetId, setTargetId] = useState(slotId);
  useAlignSession(site.id);

  const target = findPlannedSlot(plan.pinnedSlots, targetId) ?? plan.pinnedSlots.at(0);
  if (!target) return <TargetChooser plan={plan} />;
  return <AlignGuide plan={plan} target={target} onSelectTarget={setTargetId} />;
}
