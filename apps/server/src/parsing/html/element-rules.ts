import type { PageElement } from './page.ts';

const BLOCK_TAG_NAMES = new Set(
  `address article aside blockquote body br dd details div dl dt fieldset figcaption figure footer
  form h1 h2 h3 h4 h5 h6 header hr legend li main nav ol p pre section summary table title tr ul`.split(
    /\s+/,
  ),
);
const UNREADABLE_TAG_NAMES = new Set(
  'script style noscript template svg select textarea iframe video audio canvas'.split(' '),
);
const SCREEN_READER_CLASS_PATTERN = /sr-only|screen-reader|visually-?hidden/i;

/** Returns the whitespace that separates the element's text from the text around it. */
export function getSeparator(tagName: string): string {
  if (BLOCK_TAG_NAMES.has(tagName)) return '\n';
  return tagName === 'td' || tagName === 'th' ? ' ' : '';
}

/** True for an element whose text a sighted reader never sees as page content. */
export function isUnreadable({ tagName, attributes }: PageElement): boolean {
  return (
    UNREADABLE_TAG_NAMES.has(tagName) || SCREEN_READER_CLASS_PATTERN.test(attributes.class ?? '')
  );
}

type Tag = Pick<PageElement, 'tagName' | 'attributes'>;

/**
 * Adjacent inline elements, such as a quantity and a unit, are usually spaced by the style sheet.
 * Runs with the same formatting come from a word processor instead, which may split a word.
 */
export function areSpacedApart(previous: Tag | undefined, next: Tag): boolean {
  if (!previous || [previous, next].some(({ tagName }) => /^su[bp]$/.test(tagName))) return false;
  const formatting = next.attributes.class ?? next.attributes.style;
  return (
    formatting === undefined ||
    formatting !== (previous.attributes.class ?? previous.attributes.style)
  );
}
