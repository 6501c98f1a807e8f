import { createContext, use, type PropsWithChildren, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { getMaxFontScale, MAX_CONTROL_FONT_SCALE, MAX_FONT_SCALE } from './theme/typography.ts';

/** Above this scale, a long word no longer fits in half of the screen. */
const MAX_REGULAR_FONT_SCALE = 1.4;

const FontScaleLimitContext = createContext(MAX_FONT_SCALE);

/** Limits every `Text` of a pinned header or footer to `MAX_CONTROL_FONT_SCALE`. */
export function PinnedContent({ children }: PropsWithChildren): ReactElement {
  return <FontScaleLimitContext value={MAX_CONTROL_FONT_SCALE}>{children}</FontScaleLimitContext>;
}

export function useMaxFontScale(fontSize: number): number {
  return Math.min(use(FontScaleLimitContext), getMaxFontScale(fontSize));
}

/** Whether text is so large that a layout should give it the whole width. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_REGULAR_FONT_SCALE;
}

/** Like `useHasLargeText`, but false inside `PinnedContent`, whose text stays small. */
export function useHasUnpinnedLargeText(): boolean {
  const isPinned = use(FontScaleLimitContext) === MAX_CONTROL_FONT_SCALE;
  return useHasLargeText() && !isPinned;
}
