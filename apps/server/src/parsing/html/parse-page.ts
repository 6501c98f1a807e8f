import { setImmediate } from 'node:timers/promises';
import { Parser } from 'htmlparser2';
import { areSpacedApart, getSeparator, isUnreadable } from './element-rules.ts';
import type { Page, PageElement } from './page.ts';

/** The parser's cost per tag grows with the depth, so parsing stops here to stay linear. */
const MAX_DEPTH = 256;
const MAX_ELEMENT_COUNT = 50_000;
const CHUNK_LENGTH = 32_768;

/** Returns a parser that appends to `page`, and ignores all input after a limit is reached. */
function createPageParser(page: Page): Parser {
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
      page.text += (isNumerator ? ' ' : '') + text.replace(/\s+/g, ' ');
      endsWithDigit = /\d/.test(text.slice(-1));
    },
    onclosetag(tagName): void {
      lastClosedElement = openElements.pop();
      if (lastClosedElement) lastClosedElement.endOffset = page.text.length;
      if (lastClosedElement === unreadableElement) unreadableElement = null;
      if (!unreadableElement) page.text += getSeparator(tagName);
    },
  });
  return parser;
}

/** Parses a document in chunks, yielding to the event loop after each. */
export async function parsePage(html: string): Promise<Page> {
  const page: Page = { text: '', elements: [] };
  const parser = createPageParser(page);
  for (let offset = 0; offset < html.length; offset += CHUNK_LENGTH) {
    parser.write(html.slice(offset, offset + CHUNK_LENGTH));
    await setImmediate();
  }
  parser.end();
  return page;
}

/** Returns the text of a short HTML fragment, with a line feed at each block boundary. */
export function convertHtmlToText(html: string): string {
  if (!/[<&]/.test(html)) return html;
  const page: Page = { text: '', elements: [] };
  createPageParser(page).end(html.replace(/\n/g, '<br>'));
  return page.text;
}
