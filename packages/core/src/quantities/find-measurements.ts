import pluralize from 'pluralize';
import type { UnitSystem } from './amount.ts';
import { formatAmount, formatScaledAmount } from './format-amount.ts';
import { convertLengths } from './length.ts';
import { NUMBER_PATTERN, parseNumber, RANGE_PATTERN } from './parse-number.ts';
import type { DisplayOptions } from './scale.ts';
import { formatConvertedTemperature } from './temperature.ts';
import { findUnit } from './unit-names.ts';
import { getUnitSystem, isMeasuringUnit } from './units.ts';

interface MeasurementMatch {
  text: string;
  /** Null for spoons and counts. */
  system: UnitSystem | null;
  format: (options: DisplayOptions) => string;
}

/** An amount, a temperature or a length that starts at `index` of a sentence. */
export interface Measurement extends MeasurementMatch {
  index: number;
}

/** The number of characters examined after the start of a number. */
const WINDOW_LENGTH = 120;
/** "350 degrees" names no scale, but no home oven reaches this temperature in Celsius. */
const MIN_IMPLIED_FAHRENHEIT = 300;
/** Other counts often describe a cut ("into 8 slices"), which must not scale. */
const SCALED_COUNT_UNITS = new Set<string | null>(['clove', 'sprig']);

const NUMBER_START = /(?<![\w.]|\d[/⁄])\.?[\d¼-¾⅐-⅞]/g;
const NUMBERS = new RegExp(NUMBER_PATTERN, 'g');
const TEMPERATURE =
  /^(\d{2,3})(?:°?(?: ?[-–] ?| to )(\d{2,3}))?( ?[°º˚]| deg(?:rees?)?\b)?(?: ?(f|c|fahrenheit|celsius)\b(?: degrees)?)?/i;
const LENGTH = new RegExp(
  String.raw`^((?:${NUMBER_PATTERN}[- ]{0,2}(?:x|×|by|to|[-–])[- ]?){0,2}?${NUMBER_PATTERN})([- ]?)((?:inch(?:es)?|cm|mm|(?<! )in)\b|["”])`,
  'i',
);
const AMOUNT = new RegExp(String.raw`^${RANGE_PATTERN}([- ]?)((?:fl\.? |fluid )?[a-z]+)`, 'i');
/** Foods that a step counts whole. Cuts of meat are left out: "2 thighs" is often a batch size. */
const COUNTED_FOOD = new RegExp(
  String.raw`^(${NUMBER_PATTERN}) ((?:(?:large|medium|small|whole|beaten|chopped|diced|minced|sliced) )?(?:egg(?: yolk| white)?|yolk|garlic clove|lemon|lime|orange|onion|shallot|scallion|carrot|avocado|banana|apple|tomatoe?|potatoe?|bay lea(?:f|ve))s?)\b(?! (?:wedge|slice|half|halves|piece|ring|roll|noodle))`,
  'i',
);
/** A range, a cut, a step number, or a sentence about each portion. */
const FIXED_COUNT_PREFIX = /(?:\d ?(?:[-–]|to|or) ?|\b(?:into|step) |\beach\b[^.]*)$/i;
const CONTAINER_SUFFIX =
  /^\.?\)? (?:baking |mixing |measuring )?(?:can|tin|jar|bag|box|bottle|carton|pack|packet|package|block|pan|saucepan|pot|skillet|dish|casserole|dutch oven|slow cooker|bowl|ramekin|measure|scoop|ladle|portion|ball)s?\b(?! (?:juice|dripping|sauce|liquid))/i;
const PER_PORTION_SUFFIX =
  /^(?: of)?(?: (?!and |then )[a-z]+){0,3}? (?:per|at a time|apiece|(?:into|onto|in|on|over|for|to) each(?! side))\b|^ each(?: ?[.,;)]|$)/i;

function matchTemperature(window: string): MeasurementMatch | null {
  const [text = '', lowerBound, upperBound, degreeSign, scale] = TEMPERATURE.exec(window) ?? [];
  const bounds = [lowerBound, upperBound].filter(Boolean).map(Number);
  const isImpliedFahrenheit = degreeSign && Number(lowerBound) >= MIN_IMPLIED_FAHRENHEIT;
  if (!scale && !isImpliedFahrenheit) return null;
  const system = scale?.toLowerCase().startsWith('c') ? 'metric' : 'us';
  return {
    text,
    system,
    format: ({ unitSystem }) =>
      unitSystem === system ? text : formatConvertedTemperature(bounds, unitSystem),
  };
}

function formatConvertedLength(dimensions: string, separator: string, unitText: string): string {
  const sourceUnit = unitText === 'cm' || unitText === 'mm' ? unitText : 'inch';
  const lengths = (dimensions.match(NUMBERS) ?? []).map(parseNumber);
  const { lengthTexts, unit } = convertLengths(lengths, sourceUnit);
  const converted = dimensions.replace(NUMBERS, () => lengthTexts.shift() ?? '');
  return `${converted}${unit === 'inch' && separator === '-' ? '-' : ' '}${unit}`;
}

function matchLength(window: string): MeasurementMatch | null {
  const match = LENGTH.exec(window);
  if (!match) return null;
  const [text, dimensions = '', separator = '', unitText = ''] = match;
  const system = /^[cm]m$/i.test(unitText) ? 'metric' : 'us';
  return {
    text,
    system,
    format: ({ unitSystem }) =>
      unitSystem === system
        ? text
        : formatConvertedLength(dimensions, separator, unitText.toLowerCase()),
  };
}

function matchAmount(window: string): MeasurementMatch | null {
  const [text = '', lowerBound = '', upperBound, separator, unitText = ''] =
    AMOUNT.exec(window) ?? [];
  const unit = findUnit(unitText);
  if (!isMeasuringUnit(unit) && !SCALED_COUNT_UNITS.has(unit)) return null;
  const amount = {
    quantity: parseNumber(lowerBound),
    quantityMax: upperBound ? parseNumber(upperBound) : null,
    unit,
  };
  // An equivalent may stand between the amount and its container: "400 g (14 oz) can".
  const suffix = window.slice(text.length).replace(/^ ?[(/] ?[\d.]+ ?[a-z]+/i, '');
  const isFixed =
    separator === '-' || CONTAINER_SUFFIX.test(suffix) || PER_PORTION_SUFFIX.test(suffix);
  const system = getUnitSystem(unit);
  const format = (options: DisplayOptions): string => {
    if (!isFixed) return formatScaledAmount(amount, options);
    const needsConversion = system !== null && system !== options.unitSystem;
    return needsConversion ? formatAmount(amount, options.unitSystem) : text;
  };
  return { text, system, format };
}

function matchCount(window: string, precedingText: string): MeasurementMatch | null {
  const [text, count = '', name = ''] = COUNTED_FOOD.exec(window) ?? [];
  if (
    !text ||
    FIXED_COUNT_PREFIX.test(precedingText) ||
    PER_PORTION_SUFFIX.test(window.slice(text.length))
  )
    return null;
  const format = ({ scaleFactor, unitSystem }: DisplayOptions): string => {
    const quantity = parseNumber(count) * scaleFactor;
    const scaledName = pluralize(name, Math.ceil(quantity));
    return scaleFactor === 1
      ? text
      : `${formatAmount({ quantity, unit: null }, unitSystem)} ${scaledName}`;
  };
  return { text, system: null, format };
}

/** Returns the measurements of `text` in order. Durations are not measurements. */
export function findMeasurements(text: string): Measurement[] {
  const measurements: Measurement[] = [];
  let endIndex = 0;
  for (const { index } of text.matchAll(NUMBER_START)) {
    if (index < endIndex) continue;
    const window = text.slice(index, index + WINDOW_LENGTH);
    const match =
      matchTemperature(window) ??
      matchLength(window) ??
      matchAmount(window) ??
      matchCount(window, text.slice(Math.max(0, index - WINDOW_LENGTH), index));
    if (!match) continue;
    measurements.push({ ...match, index });
    endIndex = index + match.text.length;
  }
  return measurements;
}
