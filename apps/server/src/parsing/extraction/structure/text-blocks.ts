import { UNIT_PATTERN } from '@weeknight/core/quantities/unit-names.ts';
import { findClosest, type Page, type PageElement } from '../../html/page.ts';

export interface TextBlock {
  text: string;
  startOffset: number;
  /** The innermost element that contains all of the text. */
  element: PageElement;
  /** The list item or table row that contains the text. */
  listItem: PageElement | null;
}

const MAX_BLOCK_COUNT = 5_000;
const MAX_ROW_LENGTH = 120;
const MAX_LIST_ITEM_LENGTH = 2_000;
const BARE_AMOUNT_PATTERN = new RegExp(
  String.raw`^[\d¼-¾⅐-⅞][\d¼-¾⅐-⅞ ./⁄–-]{0,12}(?:x|cm|each|${UNIT_PATTERN})?\.?(?:, [a-z ]{1,30})?$`,
  'i',
);

/** A longer item or row is page layout rather than one entry of a list. */
function isListItem(element: PageElement): boolean {
  return /^(?:li|tr)$/.test(element.tagName) && getTextLength(element) <= MAX_LIST_ITEM_LENGTH;
}

function getTextLength(element: PageElement | null): number {
  return element ? element.endOffset - element.startOffset : Infinity;
}

/** True when a layout has put one line's amount, name or note into separate blocks. */
function continuesBlock(previous: TextBlock, block: TextBlock): boolean {
  if (previous.listItem !== block.listItem) return false;
  if (getTextLength(block.listItem) <= MAX_ROW_LENGTH) return true;
  if (BARE_AMOUNT_PATTERN.test(previous.text))
    return block.listItem !== null || /^[a-z]/i.test(block.text);
  // A name and then its amount, alone in one element.
  const row = findClosest(block.element, ({ startOffset }) => startOffset <= previous.startOffset);
  return (
    BARE_AMOUNT_PATTERN.test(block.text) &&
    !/^\d/.test(previous.text) &&
    getTextLength(row) <= MAX_ROW_LENGTH
  );
}

/** Splits the page's text at block boundaries, in one pass over the text and the elements. */
export function splitTextBlocks(page: Page): TextBlock[] {
  const blocks: TextBlock[] = [];
  let elementIndex = 0;
  for (const match of page.text.matchAll(/\S[^\n]*/g)) {
    const text = match[0].trimEnd();
    const startOffset = match.index;
    const containsEnd = ({ endOffset }: PageElement): boolean =>
      endOffset >= startOffset + text.length;
    while ((page.elements[elementIndex + 1]?.startOffset ?? Infinity) <= startOffset) {
      elementIndex += 1;
    }
    const element = findClosest(page.elements[elementIndex] ?? null, containsEnd);
    if (!element) continue;
    const block = { text, startOffset, element, listItem: findClosest(element, isListItem) };
    const previous = blocks.at(-1);
    if (previous && continuesBlock(previous, block)) {
      previous.text += ` ${text}`;
      previous.element = findClosest(previous.element, containsEnd) ?? element;
    } else if (blocks.push(block) === MAX_BLOCK_COUNT) {
      break;
    }
  }
  return blocks;
}
