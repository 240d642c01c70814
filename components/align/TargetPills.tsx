import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChoicePill } from '@/components/common/ChoicePill';
import type { PlannedSlot } from '@/geometry/sitePlan';
import { layout } from '@/styles/layout';
import { formatEastWest } from '@/utils/formatNumbers';
import { shortenSlotLabel } from '@/utils/formatSlots';

interface TargetPillsProps {
  slots: readonly PlannedSlot[];
  targetId: string;
  onSelect: (slotId: string) => void;
}

export function TargetPills({ slots, targetId, onSelect }: TargetPillsProps): ReactElement {
  return (
    <View role="radiogroup" aria-label="Target" style={styles.row}>
      {slots.map(({ slot }) => (
        <ChoicePill
          key={slot.id}
          title={shortenSlotLabel(slot.label)}
          subtitle={formatEastWest(slot.orbitalLonDeg)}
          isSelected={slot.id === targetId}
          onPress={() => onSelect(slot.id)}
          style={layout.fill}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
});
