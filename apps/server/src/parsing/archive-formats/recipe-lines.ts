import { cleanLine, collapseWhitespace } from '@weeknight/core/import/text/clean-line.ts';
import {
  attachGroupHeadings,
  isGroupHeading,
  type StepLine,
} from '@weeknight/core/import/text/section-headings.ts';

/** Far above what a recipe can keep, so `buildDraft` still reports the overflow. */
const MAX_FIELD_LENGTH = 200_000;
/** A Markdown heading, or a line in bold. */
const HEADING_PATTERN = /^\s*(?:#+(?!\d)|\*\*[^*\d][^*]{0,80}\*\*:?\s*$)/;
const MARKDOWN_LINK_PATTERN = /!?\[([^[\]]{0,300})\]\(([^()\s]{0,2048})\)/g;
const EMPHASIS_PATTERN = /(?<![\w*])([*_])(\w[^*_\n]{0,200})\1(?![\w*])/g;
/** Paprika's references to another recipe and to a photo. */
const REFERENCE_PATTERN = /\[(?:recipe:([^[\]]{0,300})|photo:[^[\]]{0,300})\]/g;

/** Returns the plain text of a field. A link keeps its address. */
export function removeMarkup(text: string): string {
  return text
    .slice(0, MAX_FIELD_LENGTH)
    .replace(MARKDOWN_LINK_PATTERN, '$1 ($2)')
    .replace(REFERENCE_PATTERN, '$1')
    .replace(/\*\*|^#+ /gm, '')
    .split('\n')
    .map(collapseWhitespace)
    .join('\n')
    .trim();
}

function readLines(text: string): StepLine[] {
  return text
    .slice(0, MAX_FIELD_LENGTH)
    .replace(MARKDOWN_LINK_PATTERN, '$1')
    .replace(REFERENCE_PATTERN, '$1')
    .replace(EMPHASIS_PATTERN, '$2')
    .split(/[\r\n\u2028]+/)
    .filter((line) => cleanLine(line) !== '')
    .map((line, index, lines) => ({
      text: cleanLine(line),
      // The last line has nothing to be the heading of.
      isHeading:
        index < lines.length - 1 && (HEADING_PATTERN.test(line) || isGroupHeading(cleanLine(line))),
    }));
}

export function readIngredientLines(field: string): string[] {
  return readLines(field).map(({ text, isHeading }) =>
    isHeading ? text.replace(/:?$/, ':') : text,
  );
}

export function readStepTexts(field: string): string[] {
  return attachGroupHeadings(readLines(field));
}
