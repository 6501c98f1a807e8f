import type { ComponentProps, ReactElement } from 'react';
import { useHasLargeText } from './font-scale.tsx';
import { Text } from './text.tsx';

const INNER_SEPARATOR_PATTERN = /\b(?=[@.][a-z]{2})/gi;
const ZERO_WIDTH_SPACE = '\u200B';

/** With large text, lets an email address, host or file name wrap before "@" or "." and not mid-word. */
export function BreakableText({
  children,
  ...props
}: ComponentProps<typeof Text> & { children: string }): ReactElement {
  const hasLargeText = useHasLargeText();
  return (
    <Text {...props}>
      {hasLargeText ? children.replace(INNER_SEPARATOR_PATTERN, ZERO_WIDTH_SPACE) : children}
    </Text>
  );
}
