import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { STATUS_LABELS } from '@/constants/statuses';
import { useColorTokens } from '@/context/ColorTokensContext';
import { PILL_RADIUS } from '@/styles/layout';
import { STATUS_COLORS } from '@/styles/statusColors';
import type { SlotStatus } from '@/types/slot';

/** The shape that the chart uses for a status: a filled circle, a diamond or a hollow ring. */
export function StatusShape({ status }: { status: SlotStatus }): ReactElement {
  const color = useColorTokens()[STATUS_COLORS[status].foreground];
  const colorStyle = status === 'blocked' ? { borderColor: color } : { backgroundColor: color };
  return <View style={[shapeStyles[status], colorStyle]} />;
}

export function StatusChip({ status }: { status: SlotStatus }): ReactElement {
  const colors = useColorTokens();
  const { foreground, background } = STATUS_COLORS[status];
  return (
    <View style={[styles.chip, { backgroundColor: colors[background] }]}>
      <StatusShape status={status} />
      <AppText variant="captionBold" color={foreground}>
        {STATUS_LABELS[status]}
      </AppText>
    </View>
  );
}

const shapeStyles = StyleSheet.create({
  clear: { width: 11, height: 11, borderRadius: PILL_RADIUS },
  marginal: { width: 9, height: 9, margin: 1, transform: [{ rotate: '45deg' }] },
  blocked: { width: 11, height: 11, borderWidth: 2.5, borderRadius: PILL_RADIUS },
  belowHorizon: { width: 11, height: 3, borderRadius: PILL_RADIUS },
});

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: PILL_RADIUS,
  },
});
