import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Caption } from '@/components/common/AppText';
import { useColorTokens } from '@/context/ColorTokensContext';
import { ROW_RADIUS } from '@/styles/layout';

interface ValueTileProps {
  label: string;
  value: string;
  detail: string;
  glyph?: ReactNode;
}

export function ValueTile({ label, value, detail, glyph }: ValueTileProps): ReactElement {
  const colors = useColorTokens();
  return (
    <View accessible style={[styles.tile, { backgroundColor: colors.tile }]}>
      <View style={styles.figureRow}>
        <View>
          <AppText variant="label" color="secondaryText">
            {label}
          </AppText>
          <AppText
            variant={glyph ? 'display' : 'title'}
            color="heading"
            style={!glyph && styles.longValue}
          >
            {value}
          </AppText>
        </View>
        {glyph}
      </View>
      <Caption>{detail}</Caption>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: '45%',
    paddingHorizontal: 10,
    paddingVertical: 8,
    borderRadius: ROW_RADIUS,
  },
  figureRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  longValue: { paddingVertical: 4 },
});
