import { MEASURING_UNIT_PATTERN } from '../../quantities/unit-names.ts';
import { buildAlternation } from '../../text/word-lists.ts';

const LIGATURE_PATTERN = /[ﬀ-ﬆ]/g;
/** A word that continues in the next line. "Sauce-" on a line of its own is a heading. */
const HYPHENATION_PATTERN = /(?<=\S [A-Za-z]{2,20})[-\u00AD]\n(?=[a-z]{2})/g;
/** The second part of a compound whose hyphen stays: "medium-high", "all-purpose". */
const COMPOUND_END = buildAlternation('high low purpose virgin free fat fry dried sodium grain');
const WRAPPED_COMPOUND_PATTERN = new RegExp(String.raw`-\n(?=${COMPOUND_END}\b)`, 'g');
const COUNTED_WORD = `(?:${MEASURING_UNIT_PATTERN}|large|medium|small|minutes|hour|degrees)`;
/** A number before its unit, in which "l" or "I" may stand for 1 and "O" for 0: "l/2 cup". */
const MISREAD_NUMBER_PATTERN = new RegExp(
  String.raw`(?:^[lI]|\b[lI\d][lO\d/]{1,3})(?<!\dl)(?= ${COUNTED_WORD}|°)`,
  'gm',
);

/** Repairs what a printed page leaves in text that was recognized from a photo or copied from a PDF. */
export function repairScannedText(text: string): string {
  return text
    .replace(LIGATURE_PATTERN, (ligature) => ligature.normalize('NFKC'))
    .replace(WRAPPED_COMPOUND_PATTERN, '-')
    .replace(HYPHENATION_PATTERN, '')
    .replace(MISREAD_NUMBER_PATTERN, (number) => number.replace(/[lI]/g, '1').replaceAll('O', '0'));
}
