import type { ReactElement } from 'react';
import { View } from 'react-native';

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
    <View role="radiogroup" aria-label="Target" style={layout.wrapRow}>
      {slots.map(({ slot }) => (
        <ChoicePill
          key={slot.id}
          title={shortenSlotLabel(slot.label)}
          subtitle={formatEastWest(slot.orbitalLonDeg)}
          isSelected={slot.id === targetId}
          onPress={() => onSelect(slot.id)}
        />
      ))}
    </View>
  );
}
