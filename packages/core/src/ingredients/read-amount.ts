import type { Amount } from '../quantities/amount.ts';
import { NUMBER_WORDS_PATTERN, parseWrittenNumber } from '../quantities/number-words.ts';
import { parseNumber, RANGE_PATTERN } from '../quantities/parse-number.ts';
import { findUnit, UNIT_PATTERN } from '../quantities/unit-names.ts';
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

const NUMBER_WORD_RANGE_PATTERN = new RegExp(
  `^(${NUMBER_WORDS_PATTERN})(?: (?:or|to) (${NUMBER_WORDS_PATTERN}))?(?: |-(?=${UNIT_PATTERN}|dozen|inch))`,
  'i',
);
const HALF_AND_HALF_PATTERN = /^half[- ](?:and|&|n)[- ]half/i;
const STARTS_WITH_NUMBER_PATTERN = /^[\d¼-¾⅐-⅞]/;
const QUANTITY_PHRASES: [RegExp, string][] = [
  [/^(?:a )?(?:couple|pair) /i, '2 '],
  [/^an? (?=[\d¼-¾⅐-⅞])/i, ''],
  [/^(?:an? (?!few |little |bit )|(?=dozen ))/i, '1 '],
  [new RegExp(String.raw`^(\d+) (${UNIT_PATTERN}) and a half\b`, 'i'), '$1 1/2 $2'],
  [new RegExp(String.raw`^(\d+) (${UNIT_PATTERN}) and a quarter\b`, 'i'), '$1 1/4 $2'],
];
const QUANTITY_PATTERN = new RegExp(
  `^${RANGE_PATTERN}((?: an?)? dozen\\b)?(?: (?:of )?an?(?= ))?`,
  'i',
);
const UNIT_WORD_PATTERN =
  /^-?((?:(?:fluid|table|tea) |fl\.? ?)?[a-z]+)(?:\(e?s\))?[.*?]{0,2}(?: weight)?(?=$|[ ,;:/()|+]|[-–]\d)/i;

function replaceNumberWords(text: string): string {
  const [matchedText, ...bounds] = NUMBER_WORD_RANGE_PATTERN.exec(text) ?? [];
  if (!matchedText || HALF_AND_HALF_PATTERN.test(text)) return text;
  const rest = text.slice(matchedText.length);
  const digits = bounds.filter(Boolean).map(parseWrittenNumber).join('-');
  // The multiplication sign keeps "one ½-pound steak" from reading as 1½ pounds.
  return STARTS_WITH_NUMBER_PATTERN.test(rest) ? `${digits} x ${rest}` : `${digits} ${rest}`;
}

function replaceQuantityWords(text: string): string {
  return QUANTITY_PHRASES.reduce(
    (result, [pattern, digits]) => result.replace(pattern, digits),
    replaceNumberWords(text),
  );
}

/** Reads "1 1/2", "4-5", "two" or "half a dozen". */
export function readQuantity(text: string): ReadResult<QuantityRange> | null {
  const normalized = replaceQuantityWords(text);
  const match = QUANTITY_PATTERN.exec(normalized);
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
  const [matchedText = '', word = ''] = UNIT_WORD_PATTERN.exec(text) ?? [];
  const unit = findUnit(word);
  return unit ? { unit, rest: text.slice(matchedText.length).trim() } : null;
}

function readSingleMeasure(text: string): ReadResult<Amount & QuantityRange> | null {
  const range = readQuantity(text);
  const unit = range && readUnit(range.rest);
  return unit && isMeasuringUnit(unit.unit) ? { ...range, ...unit } : null;
}

/** True if `second` converts to the unit of `first` and is not its equivalent in the other system. */
export function isAddend(first: Amount, second: Amount): boolean {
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
