import { splitSentences } from '../steps/split-step-text.ts';
import { cleanLine } from './clean-line.ts';
import { hasLink } from './find-links.ts';
import { normalizeLetterCase } from './letter-case.ts';
import { restoreLineBreaks } from './restore-line-breaks.ts';
import { INGREDIENTS_HEADING_WORDS, STEPS_HEADING_WORDS } from './section-headings.ts';

const LINE_BREAK = /[\r\n\v\f\u0085\u2028\u2029]/;
const INLINE_HEADING = new RegExp(
  String.raw`\b(?:${INGREDIENTS_HEADING_WORDS}|${STEPS_HEADING_WORDS})(?: ?\([^()]{1,30}\))? ?:`,
  'gi',
);
const HASHTAG = /(?:^|\s)#[a-z][^\s#]*(?:#[^\s#]+)*/gi;
const USER_HANDLE = / @[a-z][\w.]{0,30}\w/gi;
const CHAPTER_MARKER = /^[([]?\d{1,2}:\d{2}\b| \d{1,2}:\d{2}$/;
const PROMOTION =
  /\b(?:follow (?:me|us|for|along|@)|subscribe|(?:link|recipe) (?:is )?in (?:my |our |the )?bio|save this\b|sponsor|affiliate|qualifying purchases|thanks for watching|like (?:and|&) share|leave a (?:like|comment)|\d% off\b|tag (?:me|us|a friend|someone)|comment below|in the comments|use (?:my )?code|check out (?:my|our)|let (?:me|us) know|turn on notifications)/i;

/** Bold and italic letters from Unicode's mathematical alphabets, which captions use as fonts. */
const STYLED_LETTERS = /[\u{1D400}-\u{1D7FF}]+/gu;
const STEP_SYMBOL = /(?:\d\uFE0F?\u20E3|[①-⑳]) ?/g;

function replaceSymbols(text: string): string {
  return text
    .normalize('NFC')
    .replace(STYLED_LETTERS, (letters) => letters.normalize('NFKC'))
    .replace(STEP_SYMBOL, (symbol) => ` ${symbol.charAt(0).normalize('NFKC')}. `);
}

function removePromotions(line: string): string {
  return splitSentences(line)
    .filter((sentence) => !PROMOTION.test(sentence))
    .join(' ')
    .replace(USER_HANDLE, '');
}

function isRecipeLine(line: string): boolean {
  return /[\p{L}\d]/u.test(line) && !hasLink(line) && !CHAPTER_MARKER.test(line);
}

/** Splits pasted text or a caption into clean lines, without links, hashtags and promotions. */
export function splitTextLines(text: string): string[] {
  const trimmedText = replaceSymbols(text).replace(HASHTAG, '').trim();
  return (LINE_BREAK.test(trimmedText) ? trimmedText : restoreLineBreaks(trimmedText))
    .replace(INLINE_HEADING, '\n$&\n')
    .split(LINE_BREAK)
    .map((line) => normalizeLetterCase(removePromotions(cleanLine(line))))
    .filter(isRecipeLine);
}
