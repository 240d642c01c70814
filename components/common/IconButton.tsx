import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Action } from './Button';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

import type { ColorName } from '@/styles/colorTokens';
import { layout } from '@/styles/layout';

interface IconButtonProps extends Required<Action> {
  color?: ColorName;
  size?: number;
  isDisabled?: boolean;
}

export function IconButton(props: IconButtonProps): ReactElement {
  const { label, icon, onPress, color = 'link', size = 24, isDisabled } = props;
  return (
    <Touchable
      label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[layout.centered, isDisabled && styles.disabled]}
    >
      <Icon name={icon} color={color} size={size} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  disabled: { opacity: 0.3 },
});
