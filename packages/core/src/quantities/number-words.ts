import { buildAlternation, splitWordList } from '../text/word-lists.ts';
import { NUMBER_PATTERN, parseNumber } from './parse-number.ts';

const ONES = 'one two three four five six seven eight nine';
const TEENS = 'ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen';
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety';

const VALUE_BY_WORD = new Map([
  ...splitWordList(`${ONES} ${TEENS}`).map((word, index) => [word, index + 1] as const),
  ...splitWordList(TENS).map((word, index) => [word, (index + 2) * 10] as const),
]);
const DENOMINATOR_BY_WORD = new Map(
  Object.entries({ half: 2, third: 3, quarter: 4, fourth: 4, eighth: 8 }),
);

const BELOW_HUNDRED = `(?:${buildAlternation(TENS)}(?:[- ]${buildAlternation(ONES)})?|${buildAlternation(`${TEENS} ${ONES}`)})`;
const CARDINAL = `(?:(?:a|${buildAlternation(ONES)}) hundred(?: (?:and )?${BELOW_HUNDRED})?|${BELOW_HUNDRED})`;
const FRACTION = buildAlternation(`
  (?:(?:an?|one|1)-)?(?:half|quarter) (?:an?|one|1)-(?:third|fourth|eighth)
  two-thirds? three-(?:quarter|fourth|eighth)s?
`);

/**
 * Regular expression source, without capture groups, for a number that has a word in it: "forty
 * five", "two thirds", "1 and a half".
 */
export const NUMBER_WORDS_PATTERN = String.raw`(?:(?:(?:${CARDINAL}|\d{1,3})[- ](?:and|&)[- ])?${FRACTION}|${CARDINAL})\b`;

const DIGITS_PATTERN = new RegExp(`^${NUMBER_PATTERN}$`);
const FINAL_FRACTION_PATTERN = new RegExp(String.raw`\b${FRACTION}$`);

function parseCardinal(text: string): number {
  return text
    .split(/[- ]/)
    .reduce(
      (value, word) =>
        word === 'hundred'
          ? (value || 1) * 100
          : value + (VALUE_BY_WORD.get(word) ?? (Number(word) || 0)),
      0,
    );
}

function parseFraction(text: string): number {
  const denominatorWord = text.replace(/^.*[- ]|s$/g, '');
  return (parseCardinal(text) || 1) / (DENOMINATOR_BY_WORD.get(denominatorWord) ?? 1);
}

/** Returns the value of `text`, which must match `NUMBER_WORDS_PATTERN` or `NUMBER_PATTERN`. */
export function parseWrittenNumber(text: string): number {
  const lowercaseText = text.toLowerCase();
  if (DIGITS_PATTERN.test(lowercaseText)) return parseNumber(lowercaseText);
  const fraction = FINAL_FRACTION_PATTERN.exec(lowercaseText);
  return (
    parseCardinal(lowercaseText.slice(0, fraction?.index)) +
    (fraction ? parseFraction(fraction[0]) : 0)
  );
}
