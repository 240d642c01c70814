import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { NoteCard } from './NoteCard';

import { Card } from '@/components/common/Card';
import { NavigationRow } from '@/components/common/NavigationRow';
import { SectionHeader } from '@/components/common/SectionHeader';
import { UncheckedNotice } from '@/components/slots/SlotCautions';
import { SlotRow } from '@/components/slots/SlotRow';
import { MAX_PIN_COUNT } from '@/constants/limits';
import type { SitePlan } from '@/geometry/sitePlan';
import { GAP, layout } from '@/styles/layout';
import type { ChartStatus } from '@/types/slot';
import { describeChartAbsence } from '@/utils/formatSlots';

interface PlannerSectionsProps {
  plan: SitePlan;
  statusFilter: ChartStatus | null;
  onSelect: (slotId: string) => void;
  onSearch: () => void;
}

/** Everything between the chart and the rows of nearby slots. */
export const PlannerSections = memo(function PlannerSections(
  props: PlannerSectionsProps,
): ReactElement {
  const { plan, statusFilter, onSelect, onSearch } = props;
  const { site, settings, hasView, pinnedSlots } = plan;

  return (
    <View style={[layout.stack, styles.sections]}>
      {hasView && site.outlines.length === 0 && <UncheckedNotice />}
      <NoteCard site={site} />
      {pinnedSlots.length > 0 && (
        <SectionHeader title={`Pinned · ${pinnedSlots.length} of ${MAX_PIN_COUNT}`} />
      )}
      {pinnedSlots.map((planned) => (
        <SlotRow
          key={planned.slotId}
          planned={planned}
          latDeg={site.lat}
          remark={describeChartAbsence(planned, settings.arcWindowDeg)}
          onPress={onSelect}
        />
      ))}
      {hasView && pinnedSlots.length === 0 && (
        <Card isFlush>
          <NavigationRow
            icon="search"
            label="Find your satellite"
            detail="By service, name or longitude"
            onPress={onSearch}
          />
        </Card>
      )}
      {hasView && (
        <SectionHeader
          title={statusFilter ? `Viable nearby · ${statusFilter} only` : 'Viable nearby'}
          action={{ label: 'Search', icon: 'search', onPress: onSearch }}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  sections: { paddingVertical: GAP },
});
