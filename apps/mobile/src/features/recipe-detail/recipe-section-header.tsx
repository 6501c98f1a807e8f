import type { ComponentProps, ReactElement } from 'react';
import { SectionHeader } from '../../ui/section-header.tsx';
import { useIsNarrowWindow } from '../../ui/use-is-narrow-window.ts';

/** Shrinks with the recipe's title in a narrow window, so that the servings fit beside "Ingredients". */
export function RecipeSectionHeader(
  props: Omit<ComponentProps<typeof SectionHeader>, 'size'>,
): ReactElement {
  return <SectionHeader size={useIsNarrowWindow() ? 'small' : 'large'} {...props} />;
}
