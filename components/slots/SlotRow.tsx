import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SlotName } from './SlotName';
import { describeSlotValues, SlotValueColumns } from './SlotValueColumns';
import { StatusChip } from './StatusChip';

import { Caption } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { STATUS_LABELS } from '@/constants/statuses';
import { useColorTokens } from '@/context/ColorTokensContext';
import type { PlannedSlot } from '@/geometry/sitePlan';
import { layout, ROW_RADIUS } from '@/styles/layout';
import { STATUS_COLORS } from '@/styles/statusColors';
import { formatSlotName, formatSlotValues } from '@/utils/formatSlots';

interface SlotRowProps {
  planned: PlannedSlot;
  latDeg: number;
  remark?: string | null;
  onPress: (slotId: string) => void;
}

export const SlotRow = memo(function SlotRow(props: SlotRowProps): ReactElement {
  const { planned, latDeg, remark, onPress } = props;
  const { slot, status, isPinned } = planned;
  const colors = useColorTokens();
  const values = formatSlotValues(planned, latDeg);
  const spokenParts = [
    formatSlotName(slot),
    isPinned && 'pinned',
    STATUS_LABELS[status],
    describeSlotValues(values),
    remark,
  ];

  return (
    <Touchable
      label={spokenParts.filter(Boolean).join(', ')}
      onPress={() => onPress(slot.id)}
      style={[
        styles.row,
        {
          backgroundColor: colors.card,
          borderLeftColor: colors[STATUS_COLORS[status].foreground],
          boxShadow: `0 1px 3px ${colors.shadow}`,
        },
      ]}
    >
      <View style={styles.titleRow}>
        {isPinned && <Icon name="pin" color="accent" size={18} />}
        <View style={layout.fill}>
          <SlotName slot={slot} />
        </View>
        <StatusChip status={status} />
      </View>
      <SlotValueColumns values={values} />
      {remark ? <Caption>{remark}</Caption> : null}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    gap: 4,
    paddingVertical: 10,
    paddingHorizontal: 10,
    borderLeftWidth: 5,
    borderRadius: ROW_RADIUS,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
