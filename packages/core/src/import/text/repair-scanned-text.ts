import { isUnrecognized } from '../../diets/analyze-ingredient.ts';
import { tokenizeName } from '../../foods/tokenize-name.ts';
import { MEASURING_UNIT_PATTERN } from '../../quantities/unit-names.ts';
import { findSectionName, isGroupHeading } from './section-headings.ts';

const LIGATURE_PATTERN = /[ﬀ-ﬆ]/g;
/** The groups are a line up to its last word, that word before a hyphen, and the next line's first. */
const HYPHENATION_PATTERN = /^(.*\S )([A-Za-z]{2,20})[-\u00AD][ \t]*\n(?=([a-z]{2,}))/gm;
const COUNTED_WORD = `(?:${MEASURING_UNIT_PATTERN}|large|medium|small|minutes|hour|degrees)`;
/** An "I" that is not the pronoun of "I pound the chicken". */
const MISREAD_ONE = String.raw`^(?:l|I(?!.* (?:the|it|them|my)\b))`;
/** A number before its unit, in which "l" or "I" may stand for 1 and "O" for 0: "l/2 cup". */
const MISREAD_NUMBER_PATTERN = new RegExp(
  String.raw`(?:${MISREAD_ONE}|\b[lI\d][lO\d/]{1,3})(?<!\dl)(?= ${COUNTED_WORD}|°)`,
  'gm',
);

function isKnownWord(word: string): boolean {
  return !tokenizeName(word).some(isUnrecognized);
}

/** Joins "vege-table", keeps the hyphen of "bone-in", and leaves the heading "For the sauce-". */
function joinHyphenatedLine(line: string, prefix: string, start: string, end: string): string {
  const text = prefix + start;
  if (isKnownWord(start + end)) return text;
  if (isGroupHeading(text) || findSectionName(text)) return line;
  return isKnownWord(end) ? `${text}-` : text;
}

/** Repairs what a printed page leaves in text that was recognized from a photo or copied from a PDF. */
export function repairScannedText(text: string): string {
  return text
    .replace(LIGATURE_PATTERN, (ligature) => ligature.normalize('NFKC'))
    .replace(HYPHENATION_PATTERN, joinHyphenatedLine)
    .replace(MISREAD_NUMBER_PATTERN, (number) => number.replace(/[lI]/g, '1').replaceAll('O', '0'));
}
