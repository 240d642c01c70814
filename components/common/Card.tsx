import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useColorTokens } from '@/context/ColorTokensContext';
import { CARD_PADDING, CARD_RADIUS, GAP } from '@/styles/layout';

interface CardProps extends ViewProps {
  /** For content that runs to the card's edges, such as a picture or rows. */
  isFlush?: boolean;
}

export function Card({ isFlush, style, ...viewProps }: CardProps): ReactElement {
  const colors = useColorTokens();
  const surface = { backgroundColor: colors.card, boxShadow: `0 2px 5px ${colors.shadow}` };
  return (
    <View
      {...viewProps}
      style={[styles.card, isFlush ? styles.flush : styles.padded, surface, style]}
    />
  );
}

export function Divider(): ReactElement {
  const colors = useColorTokens();
  return <View style={[styles.divider, { backgroundColor: colors.divider }]} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: CARD_RADIUS },
  padded: { padding: CARD_PADDING, gap: GAP },
  flush: { overflow: 'hidden' },
  divider: { height: 1 },
});
