import { splitSentences } from '../steps/split-step-text.ts';
import { cleanLine, PICTOGRAPHS } from './clean-line.ts';
import { hasLink } from './find-links.ts';
import { normalizeLetterCase } from './letter-case.ts';
import { INGREDIENTS_HEADING_WORDS, STEPS_HEADING_WORDS } from './section-headings.ts';

const LINE_BREAK = /[\r\n\v\f\u0085\u2028\u2029]/;
const INLINE_HEADING = new RegExp(
  String.raw`\b(?:${INGREDIENTS_HEADING_WORDS}|${STEPS_HEADING_WORDS})(?: ?\([^()]{1,30}\))? ?:`,
  'gi',
);
/** A bullet, a dash that is not part of a range, or the space before a step number. */
const INLINE_SEPARATOR =
  /[•·‣|]|(?<!\d) [-–*] ?(?=[\w¼-¾])| {2,}|(?<!step) (?=(?:step \d{1,2}\b|\d{1,2}[.)] [a-z]))/gi;
const HASHTAG = /(?:^|\s)#[a-z][^\s#]*(?:#[^\s#]+)*/gi;
const CHAPTER_MARKER = /^[([]?\d{1,2}:\d{2}\b| \d{1,2}:\d{2}$/;
const PROMOTION =
  /\b(?:follow (?:me|us|for|along|@)|subscribe|(?:link|recipe) (?:is )?in (?:my |our |the )?bio|save this (?:recipe|post|one|for later)|tag (?:me|us|a friend|someone)|comment below|in the comments|use (?:my )?code|check out (?:my|our)|let (?:me|us) know|turn on notifications)/i;

/** Restores the line breaks of a caption that a social site has flattened to one line. */
function restoreLineBreaks(text: string): string {
  return text
    .replace(/(\d)\uFE0F?\u20E3 ?/g, '\n$1. ')
    .replace(PICTOGRAPHS, '\n')
    .replace(INLINE_SEPARATOR, '\n');
}

function removePromotions(line: string): string {
  return splitSentences(line)
    .filter((sentence) => !PROMOTION.test(sentence))
    .join(' ');
}

function isRecipeLine(line: string): boolean {
  return /[\p{L}\d]/u.test(line) && !hasLink(line) && !CHAPTER_MARKER.test(line);
}

/** Splits pasted text or a caption into clean lines, without links, hashtags and promotions. */
export function splitTextLines(text: string): string[] {
  const trimmedText = text.normalize('NFC').replace(HASHTAG, '').trim();
  return (LINE_BREAK.test(trimmedText) ? trimmedText : restoreLineBreaks(trimmedText))
    .replace(INLINE_HEADING, '\n$&\n')
    .split(LINE_BREAK)
    .map((line) => normalizeLetterCase(removePromotions(cleanLine(line))))
    .filter(isRecipeLine);
}
