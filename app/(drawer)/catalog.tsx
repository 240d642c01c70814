import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CatalogRow } from '@/components/catalog/CatalogRow';
import { EmptyState, type EmptyStateProps } from '@/components/common/EmptyState';
import { LinkButton } from '@/components/common/LinkButton';
import { PageList } from '@/components/common/PageList';
import { Screen } from '@/components/common/Screen';
import { MenuButton, ScreenHeader } from '@/components/common/ScreenHeader';
import { SearchField } from '@/components/common/SearchField';
import { type Segment, SegmentedControl } from '@/components/common/SegmentedControl';
import { useScreenNavigation } from '@/hooks/useScreenNavigation';
import { useSlotState } from '@/hooks/useStoreState';
import { canAddUserSlot, TOO_MANY_USER_SLOTS } from '@/stores/slotStore';
import { PAGE_PADDING } from '@/styles/layout';
import type { Slot } from '@/types/slot';
import { formatCount } from '@/utils/formatNumbers';
import { createSlotMatcher } from '@/utils/slotSearch';
import { showToast } from '@/utils/toast';

type CatalogFilter = 'all' | 'mine' | 'hidden';

const FILTER_SEGMENTS: Segment<CatalogFilter>[] = [
  { value: 'all', label: 'All' },
  { value: 'mine', label: 'Mine' },
  { value: 'hidden', label: 'Hidden' },
];

const FILTER_PREDICATES: Record<CatalogFilter, (slot: Slot) => boolean> = {
  all: () => true,
  mine: (slot) => !slot.builtIn,
  hidden: (slot) => slot.hidden,
};

export default function CatalogScreen(): ReactElement {
  const slots = useSlotState((state) => state.slots);
  const { openRoute } = useScreenNavigation();
  const insets = useSafeAreaInsets();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<CatalogFilter>('all');
  const shownSlots = useMemo(
    () => slots.filter(FILTER_PREDICATES[filter]).filter(createSlotMatcher(query)),
    [slots, filter, query],
  );

  function addSlot(): void {
    if (!canAddUserSlot(slots)) {
      showToast(TOO_MANY_USER_SLOTS);
      return;
    }
    // The new slot is then on the screen when the user returns.
    setQuery('');
    setFilter('mine');
    openRoute('/slots/new');
  }

  function getEmptyState(): EmptyStateProps {
    const action = { label: 'Add a slot', icon: 'add' as const, onPress: addSlot };
    if (query.trim() !== '') {
      return {
        icon: 'search',
        title: 'No matching slot',
        message: 'Try a name or a longitude, like 28.2E, or add it yourself.',
        action,
      };
    }
    return filter === 'hidden'
      ? {
          icon: 'eye-off-outline',
          title: 'No hidden slots',
          message: 'Tap the eye beside a bundled slot to keep it off your charts.',
        }
      : {
          icon: 'planet-outline',
          title: 'No slots of your own',
          message: 'Add any satellite by its orbital longitude.',
          action,
        };
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title="Slot catalogue"
          subtitle={formatCount(shownSlots.length, 'slot')}
          leading={<MenuButton />}
          action={<LinkButton label="Add" icon="add" onPress={addSlot} />}
        />
      }
    >
      <View style={styles.controls}>
        <SearchField label="Search the catalogue" value={query} onChangeText={setQuery} />
        <SegmentedControl
          label="Slots to list"
          segments={FILTER_SEGMENTS}
          value={filter}
          onChange={setFilter}
          trackColor="card"
        />
      </View>
      <PageList
        data={shownSlots}
        bottomInset={insets.bottom}
        scrollResetKey={`${filter} ${query}`}
        keyExtractor={(slot) => slot.id}
        getItemType={(slot) => (slot.builtIn ? 'builtIn' : 'own')}
        renderItem={({ item }) => <CatalogRow slot={item} />}
        ListEmptyComponent={<EmptyState {...getEmptyState()} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: 8, paddingHorizontal: PAGE_PADDING, paddingBottom: 6 },
});
