import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Caption } from './AppText';
import { Touchable } from './Touchable';

import { useColorTokens } from '@/context/ColorTokensContext';
import { layout, PILL_RADIUS } from '@/styles/layout';

interface SwitchRowProps {
  label: string;
  hint?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the control, so that it can be hit with a gloved thumb. */
export function SwitchRow({ label, hint, isOn, onChange }: SwitchRowProps): ReactElement {
  const colors = useColorTokens();
  return (
    <Touchable
      role="switch"
      label={label}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={layout.row}
    >
      <View style={layout.fill}>
        <AppText variant="bodyBold">{label}</AppText>
        {hint ? <Caption>{hint}</Caption> : null}
      </View>
      <View style={[styles.track, { backgroundColor: isOn ? colors.button : colors.inputBorder }]}>
        <View style={[styles.thumb, isOn && styles.thumbOn, { backgroundColor: colors.onFill }]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: { width: 50, padding: 3, borderRadius: PILL_RADIUS },
  thumb: { width: 24, height: 24, borderRadius: PILL_RADIUS },
  thumbOn: { alignSelf: 'flex-end' },
});
