import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import type { Action } from './Button';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

import { useColorTokens } from '@/context/ColorTokensContext';
import { layout, PILL_RADIUS } from '@/styles/layout';

/** A tinted pill that opens a tool, for a wrapping row on a card. */
export function LinkTile({ label, icon, onPress }: Required<Action>): ReactElement {
  const colors = useColorTokens();
  return (
    <Touchable
      label={label}
      onPress={onPress}
      style={[styles.tile, { backgroundColor: colors.tile }]}
    >
      <Icon name={icon} color="link" size={19} />
      <AppText variant="bodyBold" color="link" style={layout.shrink}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: 12,
    borderRadius: PILL_RADIUS,
  },
});
