import { cleanLine } from '@weeknight/core/import/text/clean-line.ts';
import {
  findClosest,
  findMetaContent,
  getElementText,
  type Page,
  type PageElement,
} from '../../html/page.ts';
import type { PageLine } from './page-lines.ts';

/** How many lines above the ingredients a recipe card's title may be. */
const MAX_CARD_DISTANCE = 60;
const MAX_TITLE_LENGTH = 300;
/** The fraction of its words that a line must share with the document's title, by its markup. */
const MIN_OVERLAPS = { titleClass: 0.3, headline: 0.3, subheading: 0.75 };
const CARD_TITLE_CLASS_PATTERN = /recipe[\w-]{0,20}(?:name|title)|title[\w-]{0,3}recipe/i;

function getWords(text: string): string[] {
  return (
    text
      .slice(0, MAX_TITLE_LENGTH)
      .toLowerCase()
      .match(/\p{L}{3,}/gu) ?? []
  );
}

/** Returns the fraction of the words of `text` that `reference` also has. */
function getWordOverlap(text: string, reference: string): number {
  const referenceWords = new Set(getWords(reference));
  const words = getWords(text).filter((word) => word !== 'recipe');
  return words.filter((word) => referenceWords.has(word)).length / (words.length || 1);
}

function getDocumentTitle(page: Page): string {
  const element = page.elements.find(({ tagName }) => tagName === 'title');
  return cleanLine(
    findMetaContent(page, 'og:title') ?? (element ? getElementText(page, element) : ''),
  );
}

function hasTag(line: PageLine, tagPattern: RegExp): boolean {
  return findClosest(line.element, ({ tagName }) => tagPattern.test(tagName)) !== null;
}

function hasCardTitleClass({ element }: PageLine): boolean {
  return [element, element.parent].some((candidate) =>
    CARD_TITLE_CLASS_PATTERN.test(candidate?.attributes.class ?? ''),
  );
}

/** True for a heading with a title class in an element that is named as a recipe or card. */
function isInRecipeCard({ element }: PageLine): boolean {
  const hasClass = (pattern: RegExp) => (candidate: PageElement) =>
    pattern.test(candidate.attributes.class ?? '');
  return (
    hasClass(/title|name|^fn$/i)(element) && findClosest(element, hasClass(/recipe|card/i)) !== null
  );
}

/**
 * Prefers the title of the recipe card, which names the dish, to the headline, which is often
 * written for search engines. `precedingLines` are the lines above the ingredients.
 */
export function findPageTitle(page: Page, precedingLines: PageLine[]): string {
  const documentTitle = getDocumentTitle(page);
  const candidates = precedingLines.filter(
    (line) =>
      !line.sectionName && !line.listItem && line.hint !== 'other' && !/^by |\?$/i.test(line.text),
  );
  const cardLines = candidates.slice(-MAX_CARD_DISTANCE).filter((line) => !line.isLink);
  const matchesDocument = (line: PageLine, minOverlap: number): boolean =>
    getWordOverlap(line.text, documentTitle) >= minOverlap;
  const headlines = candidates.filter((line) => hasTag(line, /^h1$/));
  const cardHeadings = cardLines.filter(
    (line) =>
      hasTag(line, /^h[1-3]$/) &&
      matchesDocument(line, MIN_OVERLAPS.subheading) &&
      line.text.includes(' '),
  );
  const titleLine =
    cardLines.findLast(
      (line) => hasCardTitleClass(line) && matchesDocument(line, MIN_OVERLAPS.titleClass),
    ) ??
    cardHeadings.findLast(isInRecipeCard) ??
    headlines.findLast((line) => matchesDocument(line, MIN_OVERLAPS.headline)) ??
    cardHeadings.at(-1);
  const titleParts = documentTitle.slice(0, MAX_TITLE_LENGTH).split(/ [|–—•·-] /);
  const titleWithoutSiteName =
    titleParts.find((part) => cardLines.some((line) => line.isHeading && line.text === part)) ??
    titleParts[0];
  return (
    titleLine?.text.replace(/^(?:\w+ ){0,2}recipe: /i, '') ??
    (titleWithoutSiteName || (candidates.findLast((line) => line.isHeading)?.text ?? ''))
  );
}
