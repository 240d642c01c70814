import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Touchable } from '@/components/common/Touchable';
import { StatusShape } from '@/components/slots/StatusChip';
import { CHART_STATUSES } from '@/constants/statuses';
import { useColorTokens } from '@/context/ColorTokensContext';
import { countByStatus, type PlannedSlot } from '@/geometry/sitePlan';
import { STATUS_COLORS } from '@/styles/statusColors';
import type { ChartStatus } from '@/types/slot';

interface StatusFilterProps {
  slots: readonly PlannedSlot[];
  value: ChartStatus | null;
  onChange: (status: ChartStatus | null) => void;
}

/** The chart's legend. Each count toggles a filter on its status. */
export const StatusFilter = memo(function StatusFilter({
  slots,
  value,
  onChange,
}: StatusFilterProps): ReactElement {
  const colors = useColorTokens();
  return (
    <View style={styles.row}>
      {CHART_STATUSES.map((status) => {
        const isActive = status === value;
        const text = `${countByStatus(slots, status)} ${status}`;
        const { foreground, background } = STATUS_COLORS[status];
        return (
          <Touchable
            key={status}
            role="switch"
            label={`Show only ${text}`}
            aria-checked={isActive}
            onPress={() => onChange(isActive ? null : status)}
            style={[styles.count, isActive && { backgroundColor: colors[background] }]}
          >
            <StatusShape status={status} />
            <AppText variant="captionBold" color={isActive ? foreground : 'text'}>
              {text}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  count: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 4,
  },
});
