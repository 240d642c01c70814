import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useColorTokens } from '@/context/ColorTokensContext';
import { GAP, layout, PAGE_PADDING } from '@/styles/layout';

interface ScreenProps {
  header?: ReactNode;
  /** Primary actions. They stay above the home bar and the keyboard. */
  footer?: ReactNode;
  onFooterLayout?: (event: LayoutChangeEvent) => void;
  children: ReactNode;
}

interface ScrollScreenProps extends Omit<ScreenProps, 'onFooterLayout'> {
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
}

/** Room between the caret and the footer for a field's error message. */
const FIELD_CLEARANCE = 56;

export function Screen({ header, footer, onFooterLayout, children }: ScreenProps): ReactElement {
  const colors = useColorTokens();
  const insets = useSafeAreaInsets();
  const footerSurface = { backgroundColor: colors.card, boxShadow: `0 -1px 4px ${colors.shadow}` };

  return (
    <View style={[layout.fill, { paddingTop: insets.top, backgroundColor: colors.page }]}>
      <View style={[layout.fill, layout.pageColumn]}>
        {header}
        <View style={styles.body}>{children}</View>
      </View>
      {footer ? (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View style={[footerSurface, { paddingBottom: insets.bottom }]}>
            <View style={[layout.pageColumn, styles.footer]} onLayout={onFooterLayout}>
              {footer}
            </View>
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

/** A screen whose content is a scrolling stack, which keeps the focused field visible. */
export function ScrollScreen({
  header,
  footer,
  scrollRef,
  children,
}: ScrollScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <Screen
      header={header}
      footer={footer}
      onFooterLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
    >
      <KeyboardAwareScrollView
        ref={scrollRef}
        focusable
        bottomOffset={footerHeight + FIELD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.scrollContent}
      >
        <View
          style={[layout.pageContent, styles.stack, !footer && { marginBottom: insets.bottom }]}
        >
          {children}
        </View>
      </KeyboardAwareScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, overflow: 'hidden' },
  footer: { paddingHorizontal: PAGE_PADDING, paddingVertical: GAP },
  scrollContent: { flexGrow: 1 },
  stack: { flexGrow: 1, gap: GAP },
});
