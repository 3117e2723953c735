import { useWindowDimensions } from 'react-native';
import { GUTTER, SPACE } from './tokens';

/** The most that a column of text, fields or cards takes. */
export const COLUMN_WIDTH = 680;
/** The most that a grid or two panes take. */
export const WIDE_WIDTH = 1280;
export const PANE_GAP = SPACE.s;
const NARROWEST_CARD = 360;

/** True on a tablet or a desktop, where grids gain columns and some screens have two panes. */
export const useIsWide = () => useWindowDimensions().width >= 768;

/** True on a laptop, or a tablet on its side: there are two panes, and little height for each. */
export function useIsWideAndLow(): boolean {
  const { width, height } = useWindowDimensions();
  return useIsWide() && width > height;
}

/** The width between a page's gutters: in a column, on a wide page, or in one of two panes. */
export function useContentWidth(layout: 'column' | 'wide' | 'pane' = 'column'): number {
  const { width } = useWindowDimensions();
  const isWide = useIsWide();
  if (layout === 'pane' && isWide) return (Math.min(width, WIDE_WIDTH) - PANE_GAP) / 2 - 2 * GUTTER;
  return Math.min(width, layout === 'wide' ? WIDE_WIDTH : COLUMN_WIDTH) - 2 * GUTTER;
}

/** How many tiles of at least `tileWidth` a wide page's row holds. A phone always has two. */
export const useColumns = (tileWidth: number) =>
  Math.max(2, Math.floor((useContentWidth('wide') + SPACE.m) / (tileWidth + SPACE.m)));

/** How many cards, each as wide as a phone's, a wide page's row holds. */
export const useCardColumns = () => Math.max(1, Math.floor(useContentWidth('wide') / NARROWEST_CARD));
