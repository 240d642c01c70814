import type { ReactElement } from 'react';
import {
  ActivityIndicator,
  type StyleProp,
  StyleSheet,
  View,
  type ViewProps,
  type ViewStyle,
} from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

import { useColorTokens } from '@/context/ColorTokensContext';
import type { ColorName } from '@/styles/colorTokens';
import { layout, ROW_RADIUS } from '@/styles/layout';

export interface Action {
  label: string;
  icon?: IconName;
  onPress: () => void;
}

type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'dangerSecondary';

interface ButtonProps extends Action {
  variant?: ButtonVariant;
  isDisabled?: boolean;
  isBusy?: boolean;
  /** Makes the control a radio button in this state. */
  isChecked?: boolean;
  style?: StyleProp<ViewStyle>;
}

type ButtonColors = Record<'fill' | 'border' | 'content', ColorName>;

const VARIANT_COLORS: Record<ButtonVariant, ButtonColors> = {
  primary: { fill: 'button', border: 'button', content: 'onFill' },
  secondary: { fill: 'card', border: 'link', content: 'link' },
  danger: { fill: 'dangerButton', border: 'dangerButton', content: 'onFill' },
  dangerSecondary: { fill: 'card', border: 'blocked', content: 'blocked' },
};
const DISABLED_COLORS: ButtonColors = { fill: 'tile', border: 'divider', content: 'secondaryText' };

export function Button(props: ButtonProps): ReactElement {
  const { label, icon, onPress, variant = 'primary', isDisabled, isBusy, isChecked, style } = props;
  const colors = useColorTokens();
  const { fill, border, content } = isDisabled ? DISABLED_COLORS : VARIANT_COLORS[variant];

  return (
    <Touchable
      label={label}
      disabled={isDisabled || isBusy}
      role={isChecked === undefined ? 'button' : 'radio'}
      aria-checked={isChecked}
      aria-busy={isBusy}
      onPress={onPress}
      style={[styles.button, { backgroundColor: colors[fill], borderColor: colors[border] }, style]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[content]} />}
      {icon && !isBusy && <Icon name={icon} color={content} size={20} />}
      <AppText variant="heading" color={content} isCentered style={layout.shrink}>
        {label}
      </AppText>
    </Touchable>
  );
}

export function ButtonRow(props: ViewProps): ReactElement {
  return <View {...props} style={styles.row} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 8 },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 48,
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderWidth: 1.5,
    borderRadius: ROW_RADIUS,
  },
});
