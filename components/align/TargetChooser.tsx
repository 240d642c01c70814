import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Caption } from '@/components/common/AppText';
import { EmptyState } from '@/components/common/EmptyState';
import { Notice } from '@/components/common/Notice';
import { PageList } from '@/components/common/PageList';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { UncheckedNotice } from '@/components/slots/SlotCautions';
import { SlotRow } from '@/components/slots/SlotRow';
import { NO_GEOSTATIONARY_VIEW, SKEW_ABBREVIATIONS } from '@/constants/messages';
import { type SitePlan, sortByElevation } from '@/geometry/sitePlan';
import { usePins } from '@/hooks/usePins';
import { useScreenNavigation } from '@/hooks/useScreenNavigation';
import { GAP, layout } from '@/styles/layout';

/** Align without a pin: offers the site's clear slots. */
export function TargetChooser({ plan }: { plan: SitePlan }): ReactElement {
  const { site } = plan;
  const { pinSlot } = usePins(site);
  const { goBack } = useScreenNavigation();
  const insets = useSafeAreaInsets();
  const clearSlots = sortByElevation(plan.nearbySlots.filter(({ status }) => status === 'clear'));

  const introduction = (
    <View style={[layout.stack, styles.introduction]}>
      <Notice
        title="Choose a target"
        message="Tap one of this site’s clear slots to pin it and start aligning."
      />
      {site.outlines.length === 0 && <UncheckedNotice />}
      <Caption isCentered>{SKEW_ABBREVIATIONS}</Caption>
    </View>
  );

  return (
    <Screen header={<ScreenHeader title="Align" subtitle={site.name} />}>
      <PageList
        data={clearSlots}
        bottomInset={insets.bottom}
        keyExtractor={(planned) => planned.slotId}
        renderItem={({ item }) => (
          <SlotRow
            planned={item}
            latDeg={site.lat}
            remark={item.slot.services.join(', ')}
            onPress={pinSlot}
          />
        )}
        ListHeaderComponent={clearSlots.length > 0 ? introduction : null}
        ListEmptyComponent={
          <EmptyState
            icon="compass-outline"
            title={plan.hasView ? 'No clear slots here' : NO_GEOSTATIONARY_VIEW}
            message={
              plan.hasView
                ? 'Try another mounting position, or pin a marginal slot from the diagram.'
                : 'The whole arc is below the horizon, so there is nothing to point at.'
            }
            action={{ label: 'Back to the site', onPress: goBack }}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { paddingBottom: GAP },
});
