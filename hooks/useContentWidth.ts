import { useWindowDimensions } from 'react-native';

import { MAX_PAGE_WIDTH, PAGE_PADDING } from '@/styles/layout';

/** The width of a card. Unlike a measured width, it is known on the first frame. */
export function useContentWidth(): number {
  return Math.min(useWindowDimensions().width, MAX_PAGE_WIDTH) - 2 * PAGE_PADDING;
}
