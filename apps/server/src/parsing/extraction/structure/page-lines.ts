import { classifyLine, type LineKind } from '@weeknight/core/import/text/classify-line.ts';
import { cleanLine, countWords } from '@weeknight/core/import/text/clean-line.ts';
import {
  findSectionName,
  isGroupHeading,
  type SectionName,
} from '@weeknight/core/import/text/section-headings.ts';
import { findClosest, type Page, type PageElement } from '../../html/page.ts';
import { type ClassHint, collectClassHints } from './class-hints.ts';
import { splitTextBlocks, type TextBlock } from './text-blocks.ts';

/** One line as a reader sees it, with the evidence about its role. */
export interface PageLine extends TextBlock {
  kind: LineKind;
  hint: ClassHint | null;
  /** The section that this line opens, such as "Ingredients" or "Notes". */
  sectionName: SectionName | null;
  /** True for a heading element, a short bold line, or a line worded as a heading. */
  isHeading: boolean;
  isLink: boolean;
}

const MAX_HEADING_WORD_COUNT = 10;

function isEmphasized(element: PageElement): boolean {
  return /^(?:h[1-6]|b|strong|u|th|summary|legend)$/.test(element.tagName);
}

/** An anchor that only opens a tab or an accordion is not a link to another page. */
function isPageLink({ tagName, attributes }: PageElement): boolean {
  return tagName === 'a' && /^[^#]/.test(attributes.href ?? '');
}

function buildPageLine(block: TextBlock, hint: ClassHint | null): PageLine {
  const text = cleanLine(block.text);
  const kind = classifyLine(text);
  const isFoodItem = kind === 'food' && block.listItem !== null && text.includes(',');
  const canBeHeading =
    kind !== 'measured-food' && !isFoodItem && countWords(text) <= MAX_HEADING_WORD_COUNT;
  return {
    ...block,
    text,
    kind,
    hint,
    sectionName: findSectionName(text),
    isHeading:
      isGroupHeading(text) || (canBeHeading && findClosest(block.element, isEmphasized) !== null),
    isLink: findClosest(block.element, isPageLink) !== null,
  };
}

export function isSameList(line: PageLine, other: PageLine | undefined): boolean {
  return line.listItem !== null && line.listItem.parent === other?.listItem?.parent;
}

/** Returns the lines of the page's content, without navigation, buttons and reader comments. */
export function getPageLines(page: Page): PageLine[] {
  const hints = collectClassHints(page.elements);
  return splitTextBlocks(page)
    .filter((block) => hints.get(block.element) !== 'comments')
    .map((block) => buildPageLine(block, hints.get(block.element) ?? null))
    .filter((line) => line.text !== '' && (line.hint !== 'control' || line.sectionName));
}
