import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import type { Action } from './Button';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

import type { ColorName } from '@/styles/colorTokens';
import { layout } from '@/styles/layout';

interface LinkButtonProps extends Action {
  color?: ColorName;
  isDisabled?: boolean;
  /** Makes the control a switch in this state. */
  isOn?: boolean;
}

export function LinkButton(props: LinkButtonProps): ReactElement {
  const { label, icon, onPress, color = 'link', isDisabled, isOn } = props;
  return (
    <Touchable
      label={label}
      role={isOn === undefined ? 'button' : 'switch'}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.link, isDisabled && styles.disabled]}
    >
      {icon && <Icon name={icon} color={color} size={19} />}
      <AppText variant="bodyBold" color={color} style={layout.shrink}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: 'row', alignItems: 'center', gap: 5, maxWidth: '100%' },
  disabled: { opacity: 0.45 },
});
