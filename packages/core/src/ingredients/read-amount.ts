import type { Amount } from '../quantities/amount.ts';
import { parseNumber, RANGE_PATTERN } from '../quantities/parse-number.ts';
import { findUnit } from '../quantities/unit-names.ts';
import {
  convertAmount,
  getUnitSystem,
  isMeasuringUnit,
  toBaseAmount,
} from '../quantities/units.ts';

/** A value read from the start of a string, and the trimmed text after it. */
type ReadResult<T> = T & { rest: string };

interface QuantityRange {
  quantity: number;
  quantityMax: number | null;
}

const NUMBER_WORDS = 'one two three four five six seven eight nine ten eleven twelve'.split(' ');
const NUMBER_WORD = `(${NUMBER_WORDS.join('|')})`;
const NUMBER_WORD_RANGE = new RegExp(`^${NUMBER_WORD}(?: (?:or|to) ${NUMBER_WORD})?(?= )`, 'i');
const NUMBER_WORD_BEFORE_DIGIT = new RegExp(String.raw`^${NUMBER_WORD} (?=[\d¼-¾⅐-⅞])`, 'i');
const QUANTITY_PHRASES: [RegExp, string][] = [
  [/^(\d+) and a half /i, '$1 1/2 '],
  [/^(?:a |1 |one-)?half[- ](?!(?:and|&|n)[- ]half)/i, '1/2 '],
  [/^(?:a |1 |one-)quarter /i, '1/4 '],
  [/^(?:a )?couple /i, '2 '],
  [/^an? (?=[\d¼-¾⅐-⅞])/i, ''],
  [/^(?:an? (?!few |little |bit )|(?=dozen ))/i, '1 '],
];
const QUANTITY = new RegExp(`^${RANGE_PATTERN}((?: an?)? dozen\\b)?(?: (?:of )?an?(?= ))?`, 'i');
const UNIT_WORD = /^-?((?:fl\.? ?|fluid )?[a-z]+)(?:\(e?s\))?\.?(?=$|[ ,;:/()|+]|[-–]\d)/i;

function replaceQuantityWords(text: string): string {
  const toDigits = (word: string): number => NUMBER_WORDS.indexOf(word.toLowerCase()) + 1;
  // The multiplication sign keeps "one ½-pound steak" from reading as 1½ pounds.
  const separated = text.replace(NUMBER_WORD_BEFORE_DIGIT, '$1 x ');
  const withDigits = separated.replace(NUMBER_WORD_RANGE, (_, lower: string, upper?: string) =>
    upper ? `${toDigits(lower)}-${toDigits(upper)}` : String(toDigits(lower)),
  );
  return QUANTITY_PHRASES.reduce(
    (result, [pattern, digits]) => result.replace(pattern, digits),
    withDigits,
  );
}

/** Reads "1 1/2", "4-5", "two" or "half a dozen". */
export function readQuantity(text: string): ReadResult<QuantityRange> | null {
  const normalized = replaceQuantityWords(text);
  const match = QUANTITY.exec(normalized);
  if (!match) return null;
  const [matchedText, lowerBound = '', upperBound, dozen] = match;
  const multiplier = dozen ? 12 : 1;
  const quantity = parseNumber(lowerBound) * multiplier;
  const quantityMax = upperBound ? parseNumber(upperBound) * multiplier : quantity;
  if (quantity === 0) return null;
  const rest = normalized.slice(matchedText.length).trim();
  return { quantity, quantityMax: quantityMax > quantity ? quantityMax : null, rest };
}

/** Reads a whole word that names a unit, so the "l" of "limes" is not a liter. */
export function readUnit(text: string): ReadResult<{ unit: string }> | null {
  const [matchedText = '', word = ''] = UNIT_WORD.exec(text) ?? [];
  const unit = findUnit(word);
  return unit ? { unit, rest: text.slice(matchedText.length).trim() } : null;
}

function readSingleMeasure(text: string): ReadResult<Amount & QuantityRange> | null {
  const range = readQuantity(text);
  const unit = range && readUnit(range.rest);
  return unit && isMeasuringUnit(unit.unit) ? { ...range, ...unit } : null;
}

function isAddend(first: Amount, second: Amount): boolean {
  const firstSystem = getUnitSystem(first.unit);
  const isSameSystem = (getUnitSystem(second.unit) ?? firstSystem) === firstSystem;
  return isSameSystem && toBaseAmount(first).unit === toBaseAmount(second).unit;
}

/** Reads a mass or a volume. The parts of "1 lb 4 oz" or "1 cup plus 2 tbsp" are summed. */
export function readMeasure(text: string): ReadResult<Amount & QuantityRange> | null {
  const first = readSingleMeasure(text);
  if (!first) return null;
  const [separator = '', rangeSeparator] =
    /^(?:plus |and |\+ ?|(to |[-–] ?))/i.exec(first.rest) ?? [];
  const second = readSingleMeasure(first.rest.slice(separator.length));
  if (!second || !isAddend(first, second)) return first;
  const { quantity } = convertAmount(second, first.unit);
  if (!rangeSeparator)
    return { ...first, quantity: first.quantity + quantity, quantityMax: null, rest: second.rest };
  return quantity > first.quantity ? { ...first, quantityMax: quantity, rest: second.rest } : first;
}

/** An amount that describes the main amount. `scope` is set when the author states it. */
export interface SecondaryAmount {
  amount: Amount;
  scope: 'each' | 'total' | null;
}

/** Parses text that consists of one measure, such as "about 6 oz each" or "14 oz / 400 g". */
export function parseSecondaryAmount(text: string): SecondaryAmount | null {
  const measure = readMeasure(
    text.trim().replace(/^(?:about|around|roughly|approx\w*\.?|~) ?/i, ''),
  );
  if (!measure) return null;
  const equivalent = readMeasure(measure.rest.replace(/^(?:[/;,|]|or ) ?/, ''));
  const suffix = (equivalent ?? measure).rest.toLowerCase();
  if (suffix !== '' && suffix !== 'each' && suffix !== 'total') return null;
  return { amount: { quantity: measure.quantity, unit: measure.unit }, scope: suffix || null };
}
