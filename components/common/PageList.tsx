import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import {
  type ReactElement,
  type Ref,
  useCallback,
  useEffect,
  useImperativeHandle,
  useRef,
} from 'react';
import { StyleSheet, View } from 'react-native';

import { layout, PAGE_PADDING } from '@/styles/layout';

export interface PageListRef {
  scrollToTop: () => void;
}

interface PageListProps<Item> extends FlashListProps<Item> {
  ref?: Ref<PageListRef>;
  /** The safe-area inset, on a screen that has no footer. */
  bottomInset?: number;
  /** The list returns to the top when this changes, as for a new search. */
  scrollResetKey?: string;
}

// Rows are reordered by edits and filters; holding the old first row in view would hide the new one.
const KEEP_SCROLL_OFFSET = { disabled: true };

function RowGap(): ReactElement {
  return <View style={styles.rowGap} />;
}

/** A recycling list of cards with the page's padding. */
export function PageList<Item>(props: PageListProps<Item>): ReactElement {
  const { ref, bottomInset = 0, scrollResetKey, ...listProps } = props;
  const listRef = useRef<FlashListRef<Item>>(null);
  const scrollToTop = useCallback(() => listRef.current?.scrollToOffset({ offset: 0 }), []);
  useImperativeHandle(ref, () => ({ scrollToTop }));
  useEffect(() => {
    if (scrollResetKey !== undefined) scrollToTop();
  }, [scrollToTop, scrollResetKey]);

  return (
    <FlashList
      ref={listRef}
      contentContainerStyle={{ ...layout.pageContent, paddingBottom: PAGE_PADDING + bottomInset }}
      ItemSeparatorComponent={RowGap}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  rowGap: { height: 8 },
});
