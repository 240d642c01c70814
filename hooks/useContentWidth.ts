import { useWindowDimensions } from 'react-native';

import { MAX_PAGE_WIDTH, PAGE_PADDING } from '@/styles/layout';

const MIN_REGULAR_CONTENT_WIDTH = 325;

/** The width of a card. Unlike a measured width, it is known on the first frame. */
export function useContentWidth(): number {
  return Math.min(useWindowDimensions().width, MAX_PAGE_WIDTH) - 2 * PAGE_PADDING;
}

/** True on phones that are too narrow for four figures in a row at their usual size. */
export function useIsNarrow(): boolean {
  return useContentWidth() < MIN_REGULAR_CONTENT_WIDTH;
}
