import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Caption } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { NavigationRow } from '@/components/common/NavigationRow';
import { Notice } from '@/components/common/Notice';
import { SLOT_VALUES_LEGEND } from '@/constants/messages';
import type { SitePlan } from '@/geometry/sitePlan';
import { useScreenNavigation } from '@/hooks/useScreenNavigation';
import { GAP, layout } from '@/styles/layout';
import type { ChartStatus } from '@/types/slot';
import { formatCount } from '@/utils/formatNumbers';

interface NearbyFooterProps {
  plan: SitePlan;
  statusFilter: ChartStatus | null;
  isEmpty: boolean;
}

export const NearbyFooter = memo(function NearbyFooter(
  props: NearbyFooterProps,
): ReactElement | null {
  const { plan, statusFilter, isEmpty } = props;
  const { openRoute } = useScreenNavigation();
  if (!plan.hasView) return null;

  const windowText = `±${plan.settings.arcWindowDeg}° arc window`;
  return (
    <View style={[layout.stack, !isEmpty && styles.afterRows]}>
      {isEmpty && (
        <Notice
          title={statusFilter ? `No ${statusFilter} slots` : `No slots in the ${windowText}`}
          message={
            statusFilter
              ? 'Tap the count again to show them all.'
              : 'Widen the window, or add your own slot in the catalogue.'
          }
        />
      )}
      <Card isFlush>
        <NavigationRow
          icon="resize"
          label="Change the arc window"
          detail={`${formatCount(plan.outsideWindowCount, 'slot')} above the horizon outside the ${windowText}`}
          onPress={() => openRoute('/limits')}
        />
      </Card>
      <Caption isCentered>{SLOT_VALUES_LEGEND}</Caption>
    </View>
  );
});

const styles = StyleSheet.create({
  afterRows: { paddingTop: GAP },
});
