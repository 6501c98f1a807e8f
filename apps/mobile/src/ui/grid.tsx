import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { useHasLargeText } from './font-scale.tsx';
import { SPACING } from './theme/tokens.ts';

export const GRID_GAP = 14;

export function useColumnCount(): number {
  return useHasLargeText() ? 1 : 2;
}

/** A card in a single column has a wide image, so that its title is on the screen with it. */
export function useCardAspectRatio(): number {
  return useColumnCount() === 1 ? 2 : 1;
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
