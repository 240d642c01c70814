import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Caption } from '@/components/common/AppText';
import { useColorTokens } from '@/context/ColorTokensContext';
import { useIsNarrow } from '@/hooks/useContentWidth';
import { ROW_RADIUS } from '@/styles/layout';

interface ValueTileProps {
  label: string;
  value: string;
  detail: string;
  glyph?: ReactNode;
}

export function ValueTile({ label, value, detail, glyph }: ValueTileProps): ReactElement {
  const colors = useColorTokens();
  const isNarrow = useIsNarrow();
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
        {glyph && <View style={isNarrow ? styles.smallGlyph : styles.glyph}>{glyph}</View>}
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
  glyph: { width: 42, height: 42 },
  smallGlyph: { width: 30, height: 30 },
  longValue: { paddingVertical: 4 },
});
