import { StyleSheet } from 'react-native';

export const PAGE_PADDING = 16;
export const CARD_PADDING = 14;
export const GAP = 10;
export const CARD_RADIUS = 16;
export const ROW_RADIUS = 12;
export const PILL_RADIUS = 999;
export const TOUCH_TARGET = 44;
export const HEADER_HEIGHT = 58;
/** How far from a chart marker a touch still selects it. */
export const FINGER_REACH = 26;
/** On a tablet the content is a centered column of this width. */
export const MAX_PAGE_WIDTH = 600;

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  stack: { gap: GAP },
  tightStack: { gap: 4 },
  row: { flexDirection: 'row', alignItems: 'center', gap: GAP },
  topRow: { flexDirection: 'row', alignItems: 'flex-start', gap: GAP },
  /** Items at both ends, which wrap when the text is large. */
  spreadRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: GAP,
    rowGap: 2,
  },
  wrapRow: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  centered: { alignItems: 'center', justifyContent: 'center' },
  pageColumn: { width: '100%', maxWidth: MAX_PAGE_WIDTH, alignSelf: 'center' },
  pageContent: { paddingHorizontal: PAGE_PADDING, paddingTop: 4, paddingBottom: PAGE_PADDING },
  /** Covers its parent and lets touches through. */
  overlay: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, pointerEvents: 'none' },
});
