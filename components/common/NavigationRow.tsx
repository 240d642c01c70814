import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Caption } from './AppText';
import type { Action } from './Button';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

import { CARD_PADDING, layout } from '@/styles/layout';

interface NavigationRowProps extends Required<Action> {
  detail: string;
  /** Makes the row expand content below it, and not open a screen. */
  isExpanded?: boolean;
}

/** A row for a flush Card. */
export function NavigationRow({
  label,
  icon,
  detail,
  isExpanded,
  onPress,
}: NavigationRowProps): ReactElement {
  const disclosureIcon = isExpanded ? 'chevron-up' : 'chevron-down';
  return (
    <Touchable
      label={label}
      accessibilityHint={detail}
      aria-expanded={isExpanded}
      onPress={onPress}
      style={[layout.row, styles.row]}
    >
      <Icon name={icon} color="link" />
      <View style={layout.fill}>
        <AppText variant="bodyBold">{label}</AppText>
        <Caption>{detail}</Caption>
      </View>
      <Icon
        name={isExpanded === undefined ? 'chevron-forward' : disclosureIcon}
        color="secondaryText"
        size={18}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: CARD_PADDING, paddingVertical: 10 },
});
