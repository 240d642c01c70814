import type { ReactElement } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { TOUCH_TARGET } from '@/styles/layout';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  /** What a screen reader announces. */
  label: string;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, a label, a full-size touch target and press feedback. */
export function Touchable({ label, style, ...pressableProps }: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      {...pressableProps}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET },
  pressed: { opacity: 0.65 },
});
