import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { LinkButton } from './LinkButton';

import { useColorTokens } from '@/context/ColorTokensContext';
import type { ColorName } from '@/styles/colorTokens';
import { layout, ROW_RADIUS } from '@/styles/layout';

type Tone = 'info' | 'warning' | 'danger';

interface NoticeProps {
  tone?: Tone;
  title: string;
  message?: string;
  action?: Action;
}

const TONES: Record<Tone, { icon: IconName; foreground: ColorName; background: ColorName }> = {
  info: { icon: 'information-circle', foreground: 'heading', background: 'tile' },
  warning: { icon: 'warning', foreground: 'marginal', background: 'marginalTint' },
  danger: { icon: 'alert-circle', foreground: 'blocked', background: 'blockedTint' },
};

export function Notice({ tone = 'info', title, message, action }: NoticeProps): ReactElement {
  const colors = useColorTokens();
  const { icon, foreground, background } = TONES[tone];
  return (
    <View
      aria-live="polite"
      style={[layout.topRow, styles.notice, { backgroundColor: colors[background] }]}
    >
      <Icon name={icon} color={foreground} size={20} />
      <View style={layout.fill}>
        <AppText variant="bodyBold" color={foreground}>
          {title}
        </AppText>
        {message ? <AppText variant="caption">{message}</AppText> : null}
        {action && (
          <View style={styles.action}>
            <LinkButton {...action} />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { padding: 12, borderRadius: ROW_RADIUS },
  action: { marginTop: -4, marginBottom: -10 },
});
