import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Caption } from '@/components/common/AppText';
import { EmptyState } from '@/components/common/EmptyState';
import { PageList } from '@/components/common/PageList';
import { Screen } from '@/components/common/Screen';
import { BackButton } from '@/components/common/ScreenHeader';
import { SearchField } from '@/components/common/SearchField';
import { SlotRow } from '@/components/slots/SlotRow';
import { SKEW_ABBREVIATIONS } from '@/constants/messages';
import {
  isAboveHorizon,
  type PlannedSlot,
  type SitePlan,
  sortByElevation,
} from '@/geometry/sitePlan';
import { GAP, layout, PAGE_PADDING } from '@/styles/layout';
import { describeChartAbsence } from '@/utils/formatSlots';
import { createSlotMatcher } from '@/utils/slotSearch';

interface SlotSearchScreenProps {
  plan: SitePlan;
  onSelect: (slotId: string) => void;
  onClose: () => void;
}

/** Without a query, suggests the visible slots that carry a named service. */
function findSlots(plan: SitePlan, query: string): PlannedSlot[] {
  const matchesQuery = createSlotMatcher(query);
  const isListed = (planned: PlannedSlot): boolean =>
    query.trim() === ''
      ? planned.slot.services.length > 0 && isAboveHorizon(planned)
      : matchesQuery(planned.slot);
  return sortByElevation(plan.slots.filter(isListed));
}

export function SlotSearchScreen({ plan, onSelect, onClose }: SlotSearchScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const [query, setQuery] = useState('');
  const results = useMemo(() => findSlots(plan, query), [plan, query]);

  function getRemark(planned: PlannedSlot): string {
    const absence = describeChartAbsence(planned, plan.settings.arcWindowDeg);
    return [planned.slot.services.join(', '), absence].filter(Boolean).join('\n');
  }

  return (
    <Screen
      header={
        <View style={styles.header}>
          <BackButton onPress={onClose} />
          <View style={layout.fill}>
            <SearchField
              autoFocus
              label="Search slots"
              placeholder="Freesat, Astra, 28.2E…"
              value={query}
              onChangeText={setQuery}
            />
          </View>
        </View>
      }
    >
      <PageList
        data={results}
        bottomInset={insets.bottom}
        scrollResetKey={query}
        keyExtractor={(planned) => planned.slotId}
        renderItem={({ item }) => (
          <SlotRow
            planned={item}
            latDeg={plan.site.lat}
            remark={getRemark(item)}
            onPress={onSelect}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon="search"
            title="No matching slot"
            message="Try the satellite’s name or its longitude, like 28.2E. Hidden slots are not searched, and you can add your own in the slot catalogue."
          />
        }
        ListFooterComponent={
          results.length > 0 ? (
            <Caption isCentered style={styles.footnote}>
              {SKEW_ABBREVIATIONS}
            </Caption>
          ) : null
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 62,
    paddingLeft: 6,
    paddingRight: PAGE_PADDING,
  },
  footnote: { paddingTop: GAP },
});
