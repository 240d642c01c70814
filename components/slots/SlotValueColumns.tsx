import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import type { SlotValues } from '@/utils/formatSlots';

const COLUMNS: { key: keyof SlotValues; label: string }[] = [
  { key: 'azimuth', label: 'Azimuth' },
  { key: 'elevation', label: 'Elevation' },
  { key: 'skew', label: 'Skew' },
  { key: 'distance', label: 'Distance' },
];

export function describeSlotValues(values: SlotValues): string {
  return COLUMNS.map(({ key, label }) => `${label} ${values[key]}`).join(', ');
}

/** The four values under their captions. Minimum widths align the columns from row to row. */
export function SlotValueColumns({ values }: { values: SlotValues }): ReactElement {
  return (
    <View style={styles.columns}>
      {COLUMNS.map(({ key, label }) => (
        <View key={key} style={columnStyles[key]}>
          <AppText variant="caption" color="secondaryText">
            {label}
          </AppText>
          <AppText variant="bodyBold">{values[key]}</AppText>
        </View>
      ))}
    </View>
  );
}

const columnStyles = StyleSheet.create({
  azimuth: { minWidth: 50 },
  elevation: { minWidth: 54 },
  skew: { minWidth: 76, maxWidth: '36%' },
  distance: { minWidth: 72 },
});

const styles = StyleSheet.create({
  columns: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 2,
    rowGap: 4,
  },
});
