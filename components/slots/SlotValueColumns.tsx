import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { useIsNarrow } from '@/hooks/useContentWidth';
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
  const isNarrow = useIsNarrow();
  return (
    <View style={styles.columns}>
      {COLUMNS.map(({ key, label }) => (
        <View key={key} style={columnStyles[key]}>
          <AppText variant="smallCaption" color="secondaryText">
            {label}
          </AppText>
          <AppText variant={isNarrow ? 'captionBold' : 'bodyBold'}>{values[key]}</AppText>
        </View>
      ))}
    </View>
  );
}

const columnStyles = StyleSheet.create({
  azimuth: { minWidth: '16%' },
  elevation: { minWidth: '18%' },
  skew: { minWidth: '26%', maxWidth: '33%' },
  distance: { minWidth: '23%' },
});

const styles = StyleSheet.create({
  columns: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 8,
    rowGap: 4,
  },
});
