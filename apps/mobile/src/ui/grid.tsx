import type { PropsWithChildren, ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { SPACING } from './theme/tokens.ts';

export const GRID_GAP = 14;
const MAX_TWO_COLUMN_FONT_SCALE = 1.4;

/** Returns two, or one when the text is too large for a long word to fit in half of the screen. */
export function useColumnCount(): number {
  return useWindowDimensions().fontScale > MAX_TWO_COLUMN_FONT_SCALE ? 1 : 2;
}

/** Spaces the item at `index` in a full-width grid of `useColumnCount()` columns. */
export function GridCell({ index, children }: PropsWithChildren<{ index: number }>): ReactElement {
  const columnCount = useColumnCount();
  const columnIndex = index % columnCount;
  const paddingLeft = columnIndex === 0 ? SPACING.screen : GRID_GAP / 2;
  const paddingRight = columnIndex === columnCount - 1 ? SPACING.screen : GRID_GAP / 2;
  return (
    <View style={{ paddingLeft, paddingRight, paddingBottom: SPACING.screen }}>{children}</View>
  );
}
