import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { IconButton } from '@/components/common/IconButton';
import { StatusChip } from '@/components/slots/StatusChip';
import { findNeighborSlots, type PlannedSlot, type SitePlan } from '@/geometry/sitePlan';
import { layout, PAGE_PADDING } from '@/styles/layout';
import { formatEastWest } from '@/utils/formatNumbers';
import { formatSlotName } from '@/utils/formatSlots';

interface SlotSheetHeaderProps {
  plan: SitePlan;
  planned: PlannedSlot;
  onSelect: (slotId: string | null) => void;
}

export function SlotSheetHeader({ plan, planned, onSelect }: SlotSheetHeaderProps): ReactElement {
  const { slot, status } = planned;
  const { previous, next } = findNeighborSlots(plan, planned);
  const name = formatSlotName(slot);

  useEffect(() => AccessibilityInfo.announceForAccessibility(`${name} details`), [name]);

  return (
    <View style={styles.header}>
      <View style={layout.fill}>
        <AppText variant="title" color="heading" role="heading" numberOfLines={2}>
          {slot.label}
        </AppText>
        <View style={styles.subtitle}>
          <AppText color="secondaryText">{formatEastWest(slot.orbitalLonDeg)}</AppText>
          <StatusChip status={status} />
        </View>
      </View>
      <IconButton
        label="Previous slot"
        icon="chevron-back"
        isDisabled={!previous}
        onPress={() => previous && onSelect(previous.slotId)}
      />
      <IconButton
        label="Next slot"
        icon="chevron-forward"
        isDisabled={!next}
        onPress={() => next && onSelect(next.slotId)}
      />
      <IconButton
        label="Close slot details"
        icon="close"
        color="secondaryText"
        onPress={() => onSelect(null)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: PAGE_PADDING,
    paddingRight: 6,
    paddingBottom: 8,
  },
  subtitle: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
});
