import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { useColorTokens } from '@/context/ColorTokensContext';
import { CARD_PADDING, HEADER_HEIGHT, layout, ROW_RADIUS } from '@/styles/layout';

function ToastCard({
  type,
  text1,
  text2,
  isVisible,
}: ToastConfigParams<unknown>): ReactElement | null {
  const colors = useColorTokens();
  const isError = type === 'error';

  useEffect(() => {
    if (isVisible && text1) AccessibilityInfo.announceForAccessibility(text1);
  }, [isVisible, text1]);

  if (!text1) return null;
  return (
    <View
      role="alert"
      aria-hidden={!isVisible}
      style={[
        layout.row,
        styles.card,
        { backgroundColor: isError ? colors.dangerButton : colors.toast },
      ]}
    >
      <Icon name={isError ? 'alert-circle' : 'information-circle'} color="onFill" />
      <View style={layout.fill}>
        <AppText variant="bodyBold" color="onFill">
          {text1}
        </AppText>
        {text2 ? (
          <AppText variant="caption" color="onFill" numberOfLines={3}>
            {text2}
          </AppText>
        ) : null}
      </View>
    </View>
  );
}

function renderToast(params: ToastConfigParams<unknown>): ReactElement {
  return <ToastCard {...params} />;
}

// "success" is the library's initial type, which it renders while idle.
const TOAST_CONFIG: ToastConfig = { success: renderToast, info: renderToast, error: renderToast };

/** Toasts appear under the header, where they cover no button and the keyboard cannot cover them. */
export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  return <Toast swipeable={false} config={TOAST_CONFIG} topOffset={insets.top + HEADER_HEIGHT} />;
}

const styles = StyleSheet.create({
  card: {
    pointerEvents: 'none',
    width: '92%',
    maxWidth: 480,
    padding: CARD_PADDING,
    borderRadius: ROW_RADIUS,
  },
});
