/** Reads a post from the page that a browser has rendered, whose class names are generated. */
import { getSeparator } from '../html/element-rules.ts';
import { getElementText, type Page, type PageElement } from '../html/page.ts';

const MIN_CAPTION_LENGTH = 50;
const MAX_CAPTION_COUNT = 20;
const TRANSCRIPT_SEGMENT_TAG_PATTERN = /transcript-segment-(?:renderer|view-model)$/;

/** Lists the long texts that have no block in them but line breaks, in document order. */
export function listCaptionCandidates(page: Page): string[] {
  const blockContainers = new Set<PageElement | null>([null]);
  for (const { tagName, parent } of page.elements) {
    if (tagName === 'br' || getSeparator(tagName) !== '\n') continue;
    for (
      let ancestor = parent;
      ancestor && !blockContainers.has(ancestor);
      ancestor = ancestor.parent
    )
      blockContainers.add(ancestor);
  }
  return page.elements
    .filter((element) => !blockContainers.has(element) && blockContainers.has(element.parent))
    .filter(({ tagName }) => tagName !== 'title')
    .map((element) => getElementText(page, element))
    .filter((text) => text.length >= MIN_CAPTION_LENGTH)
    .slice(0, MAX_CAPTION_COUNT);
}

/** Returns the text of YouTube's open transcript panel. A segment's last line follows its time. */
export function readTranscriptPanel(page: Page): string {
  return page.elements
    .filter(({ tagName }) => TRANSCRIPT_SEGMENT_TAG_PATTERN.test(tagName))
    .map((segment) => getElementText(page, segment).trim().split('\n').at(-1))
    .join(' ');
}
