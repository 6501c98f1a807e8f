import { buildAlternation } from '../../text/word-lists.ts';

const EMOJI = String.raw`[\u{1F000}-\u{1FAFF}\u{E0020}-\u{E007F}]`;
const SYMBOL = String.raw`[\u2190-\u21FF\u2300-\u23FF\u25A0-\u27BF\u2B00-\u2BFF]`;
/** Emoji, dingbats, arrows and geometric shapes, with their joiners and variation selectors. */
export const PICTOGRAPH_PATTERN = new RegExp(String.raw`${EMOJI}|${SYMBOL}|\uFE0F|\u200D`, 'gu');
const INVISIBLE_PATTERN = /[\u00AD\u200B\u200E\u200F\u2060-\u2064\uFEFF]|\u200C/g;
/** What a site leaves before "½", "°" or a no-break space after reading UTF-8 as Latin-1. */
const MISDECODED_PREFIX_PATTERN = /Â(?=[\s\u00A1-\u00BF])/g;
const SPACE = String.raw`[\s\p{Cc}\p{Cs}\u2800]`;
/** Leaves single spaces unmatched, so that most text is not copied. */
const IRREGULAR_SPACE_PATTERN = new RegExp(`${SPACE}{2,}|(?! )${SPACE}`, 'gu');
const BULLET_PATTERN = /^(?:[-–—•·‣⁃∙*+>#_\uF0B7 ]|\[[ x]?\])+/i;

const ORDINAL = String.raw`(?:\d{1,2}|${buildAlternation('one two three four five six seven eight nine ten')})`;
const LABELED_NUMBER = String.raw`step ?${ORDINAL}\b(?: ?(?:of|/) ?\d{1,2})? ?[-–—.:)]*`;
const PUNCTUATED_NUMBER = String.raw`\(?\d{1,2} ?(?:\.?\)|[.:](?!\d)-?)|\d{1,2}(?: [-–—]|-) (?=[a-z])`;
const STEP_NUMBER_PATTERN = new RegExp(`^(?:${LABELED_NUMBER}|${PUNCTUATED_NUMBER}) ?`, 'i');

/** Replaces each run of whitespace or control characters with one space. */
export function collapseWhitespace(text: string): string {
  return text.replace(INVISIBLE_PATTERN, '').replace(IRREGULAR_SPACE_PATTERN, ' ').trim();
}

/** Removes a line's bullet, emoji and Markdown emphasis. A keycap emoji becomes a step number. */
export function cleanLine(line: string): string {
  const text = line
    .replace(/(\d)\uFE0F?\u20E3/g, '$1. ')
    .replace(MISDECODED_PREFIX_PATTERN, '')
    .replace(PICTOGRAPH_PATTERN, ' ')
    .replace(/\*\*|__/g, '');
  return collapseWhitespace(text).replace(BULLET_PATTERN, '');
}

export function hasStepNumber(line: string): boolean {
  return STEP_NUMBER_PATTERN.test(line);
}

export function removeStepNumber(line: string): string {
  return line.replace(STEP_NUMBER_PATTERN, '');
}

/** Removes the "1." of a numbered ingredient list. The number of "2 - eggs" is a quantity. */
export function removeListNumber(line: string): string {
  return line.replace(/^\(?\d{1,2}(?:\.?\)|\.(?!\d)) ?/, '');
}

export function countWords(line: string): number {
  return line.split(' ').length;
}
