import { getSeparator } from '../../html/element-rules.ts';
import { findClosest } from '../../html/page.ts';
import type { PageLine } from './page-lines.ts';

/**
 * Returns the tag and first class of the line's block. The items of one list share a style, which
 * tells them from the advertisements and controls between them.
 */
export function getLineStyle({ listItem, element }: PageLine): string {
  if (listItem) return listItem.tagName;
  const block = findClosest(element, ({ tagName }) => getSeparator(tagName) === '\n') ?? element;
  const [className = ''] = (block.attributes.class ?? '').split(/[\s\d]/, 1);
  return `${block.tagName}.${className}`;
}
