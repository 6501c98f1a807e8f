import type { ComponentProps, ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useHasLargeText, useMaxFontScale } from './font-scale.tsx';
import { Text } from './text.tsx';
import { SPACING } from './theme/tokens.ts';
import { TEXT_VARIANTS } from './theme/typography.ts';

const INNER_SEPARATOR_PATTERN = /\b(?=[@.][a-z]{2})/gi;
const WORD_SEPARATOR_PATTERN = /[\s@.-]/;
const ZERO_WIDTH_SPACE = '\u200B';
/** The average width of a letter, as a part of the font size. */
const LETTER_WIDTH_RATIO = 0.55;

interface BreakableTextProps extends ComponentProps<typeof Text> {
  /** The part of the window's width that the text cannot use. */
  horizontalInset?: number;
  children: string;
}

/**
 * Keeps large text from breaking mid-word. An email address, host or file name wraps before "@" or
 * ".", and the text grows only until its longest word fills a line.
 */
export function BreakableText({
  horizontalInset = 2 * SPACING.screen,
  children,
  ...props
}: BreakableTextProps): ReactElement {
  const hasLargeText = useHasLargeText();
  const lineWidth = useWindowDimensions().width - horizontalInset;
  const { fontSize } = TEXT_VARIANTS[props.variant ?? 'body'];
  const maxWordLength = Math.max(
    ...children.split(WORD_SEPARATOR_PATTERN).map((word) => word.length),
  );
  const fittingScale = lineWidth / (maxWordLength * LETTER_WIDTH_RATIO * fontSize);
  const maxFontScale = Math.max(1, Math.min(fittingScale, useMaxFontScale(fontSize)));
  return (
    <Text maxFontSizeMultiplier={maxFontScale} {...props}>
      {hasLargeText ? children.replace(INNER_SEPARATOR_PATTERN, ZERO_WIDTH_SPACE) : children}
    </Text>
  );
}
