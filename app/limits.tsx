import type { ReactElement } from 'react';

import { Caption } from '@/components/common/AppText';
import { ScrollScreen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { LimitsCard } from '@/components/settings/LimitsCard';

/** The limits of Settings, pushed over the planner so that Back returns to the same site. */
export default function LimitsScreen(): ReactElement {
  return (
    <ScrollScreen header={<ScreenHeader title="Settings" />}>
      <LimitsCard />
      <Caption isCentered>Changes apply at once, to every site.</Caption>
    </ScrollScreen>
  );
}
