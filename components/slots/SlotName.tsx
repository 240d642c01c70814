import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { layout } from '@/styles/layout';
import type { SlotDetails } from '@/types/slot';
import { formatEastWest } from '@/utils/formatNumbers';

export function SlotName({ slot }: { slot: SlotDetails }): ReactElement {
  return (
    <View style={styles.name}>
      <AppText variant="heading" style={layout.shrink}>
        {slot.label}
      </AppText>
      <AppText color="secondaryText">{formatEastWest(slot.orbitalLonDeg)}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  name: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 6,
  },
});
