import {
  type ReactElement,
  useCallback,
  useDeferredValue,
  useEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import { Keyboard, useWindowDimensions } from 'react-native';

import { Deferred } from '@/components/common/Deferred';
import { LinkButton } from '@/components/common/LinkButton';
import { PageList, type PageListRef } from '@/components/common/PageList';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { SiteRoute, type SiteScreenProps } from '@/components/common/SiteRoute';
import { NearbyFooter } from '@/components/planner/NearbyFooter';
import { PlannerActions } from '@/components/planner/PlannerActions';
import { PlannerChart } from '@/components/planner/PlannerChart';
import { PlannerSections } from '@/components/planner/PlannerSections';
import { SlotActions } from '@/components/planner/SlotActions';
import { SlotSearchScreen } from '@/components/planner/SlotSearchScreen';
import { SlotSheet } from '@/components/planner/SlotSheet';
import { SlotRow } from '@/components/slots/SlotRow';
import { useStores } from '@/context/StoresContext';
import { clamp } from '@/geometry/angles';
import { findPlannedSlot, type PlannedSlot, sortByElevation } from '@/geometry/sitePlan';
import { useBackInterceptor } from '@/hooks/useBackInterceptor';
import { useScreenNavigation } from '@/hooks/useScreenNavigation';
import { useSitePlan } from '@/hooks/useSitePlan';
import { useStableCallback } from '@/hooks/useStableCallback';
import { INITIAL_ALIGN_STATE } from '@/stores/alignStore';
import type { ChartStatus } from '@/types/slot';
import { AXIS_HEIGHT } from '@/utils/axisLabels';
import { formatPosition } from '@/utils/formatNumbers';

const NO_SLOTS: PlannedSlot[] = [];

export default function PlannerRoute(): ReactElement {
  return <SiteRoute screen={PlannerScreen} />;
}

function PlannerScreen({ site }: SiteScreenProps): ReactElement {
  const plan = useSitePlan(site);
  const { alignStore } = useStores();
  const { openRoute } = useScreenNavigation();
  const plotHeight = clamp(Math.round(useWindowDimensions().height * 0.28), 170, 260);
  const listRef = useRef<PageListRef>(null);
  const [selectedSlotId, setSelectedSlotId] = useState<string | null>(null);
  const [statusFilter, setStatusFilter] = useState<ChartStatus | null>(null);
  const [isSearching, setIsSearching] = useState(false);

  const selected = findPlannedSlot(plan.slots, selectedSlotId);
  const listedSlots = useMemo(
    () =>
      sortByElevation(
        plan.nearbySlots.filter(({ status }) => !statusFilter || status === statusFilter),
      ),
    [plan, statusFilter],
  );

  // The rows are mostly off the screen, so they follow the chart and the sheet by a frame.
  const rowSlots = useDeferredValue(listedSlots, NO_SLOTS);

  const selectSlot = useStableCallback((slotId: string | null) => {
    Keyboard.dismiss();
    setIsSearching(false);
    setSelectedSlotId(slotId);
    // The sheet leaves only the chart uncovered.
    if (slotId) listRef.current?.scrollToTop();
  });
  const openSearch = useStableCallback(() => setIsSearching(true));
  const renderRow = useCallback(
    ({ item }: { item: PlannedSlot }) => (
      <SlotRow planned={item} latDeg={site.lat} onPress={selectSlot} />
    ),
    [site.lat, selectSlot],
  );

  useBackInterceptor(isSearching || selected !== undefined, () => selectSlot(null));
  // Headings and the shadow correction belong to one site, so leaving it clears them.
  useEffect(() => () => alignStore.setState(INITIAL_ALIGN_STATE), [alignStore]);

  if (isSearching)
    return <SlotSearchScreen plan={plan} onSelect={selectSlot} onClose={() => selectSlot(null)} />;

  return (
    <Screen
      header={
        <ScreenHeader
          title={site.name}
          subtitle={formatPosition(site)}
          action={
            <LinkButton
              label="Edit"
              icon="create-outline"
              onPress={() => openRoute(`/sites/${site.id}/edit`)}
            />
          }
        />
      }
      footer={
        selected ? <SlotActions site={site} planned={selected} /> : <PlannerActions site={site} />
      }
    >
      <PageList
        ref={listRef}
        data={rowSlots}
        keyExtractor={getSlotId}
        renderItem={renderRow}
        ListHeaderComponent={
          <>
            <PlannerChart
              plan={plan}
              plotHeight={plotHeight}
              selected={selected}
              statusFilter={statusFilter}
              onSelect={selectSlot}
              onFilter={setStatusFilter}
            />
            <Deferred>
              <PlannerSections
                plan={plan}
                statusFilter={statusFilter}
                onSelect={selectSlot}
                onSearch={openSearch}
              />
            </Deferred>
          </>
        }
        ListFooterComponent={
          <Deferred>
            <NearbyFooter
              plan={plan}
              statusFilter={statusFilter}
              isEmpty={listedSlots.length === 0}
            />
          </Deferred>
        }
      />
      {selected && (
        <SlotSheet
          plan={plan}
          planned={selected}
          topInset={plotHeight + AXIS_HEIGHT + 4}
          onSelect={selectSlot}
        />
      )}
    </Screen>
  );
}

function getSlotId(planned: PlannedSlot): string {
  return planned.slotId;
}
