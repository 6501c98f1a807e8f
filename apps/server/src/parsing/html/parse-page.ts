import { Parser } from 'htmlparser2';
import { areSpacedApart, getSeparator, isUnreadable } from './element-rules.ts';
import type { Page, PageElement } from './page.ts';

/** The parser's cost per tag grows with the depth, so parsing stops here to stay linear. */
const MAX_DEPTH = 256;
const MAX_ELEMENT_COUNT = 50_000;
const MAX_TEXT_LENGTH = 300_000;
/** Leaves single spaces unmatched, so that most text is not copied. */
const IRREGULAR_WHITESPACE_PATTERN = /\s{2,}|[^\S ]/g;

/** Parses `html` until its end, or until its depth, element count or text exceeds a limit. */
export function parsePage(html: string): Page {
  const page: Page = { text: '', elements: [] };
  const openElements: PageElement[] = [];
  let unreadableElement: PageElement | null = null;
  let lastClosedElement: PageElement | undefined;
  let endsWithDigit = false;

  const parser: Parser = new Parser({
    onopentag(tagName, attributes): void {
      const isAdjacent = lastClosedElement?.endOffset === page.text.length;
      const needsSpace = isAdjacent && areSpacedApart(lastClosedElement, { tagName, attributes });
      if (!unreadableElement) page.text += getSeparator(tagName) || (needsSpace ? ' ' : '');
      const parent = openElements.at(-1) ?? null;
      const startOffset = page.text.length;
      const element = { tagName, attributes, parent, startOffset, endOffset: Infinity };
      openElements.push(element);
      if (!unreadableElement) page.elements.push(element);
      if (!unreadableElement && isUnreadable(element)) unreadableElement = element;
      if (openElements.length > MAX_DEPTH || page.elements.length > MAX_ELEMENT_COUNT) {
        parser.pause();
      }
    },
    ontext(text): void {
      if (unreadableElement) return;
      // The numerator in "1<sup>1</sup>/<sub>2</sub>" must not join the whole number.
      const isNumerator =
        endsWithDigit && openElements.at(-1)?.tagName === 'sup' && /^\d/.test(text);
      page.text +=
        (isNumerator ? ' ' : '') +
        text.slice(0, MAX_TEXT_LENGTH).replace(IRREGULAR_WHITESPACE_PATTERN, ' ');
      endsWithDigit = /\d/.test(text.slice(-1));
      if (page.text.length > MAX_TEXT_LENGTH) parser.pause();
    },
    onclosetag(tagName): void {
      lastClosedElement = openElements.pop();
      if (lastClosedElement) lastClosedElement.endOffset = page.text.length;
      if (lastClosedElement === unreadableElement) unreadableElement = null;
      if (!unreadableElement) page.text += getSeparator(tagName);
    },
  });
  parser.end(html);
  return page;
}

/** Returns the text of a short HTML fragment, with a line feed at each block boundary. */
export function convertHtmlToText(html: string): string {
  return /[<&]/.test(html) ? parsePage(html.replace(/\n/g, '<br>')).text : html;
}
