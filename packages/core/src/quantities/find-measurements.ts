import pluralize from 'pluralize';
import { buildAlternation, splitWordList } from '../text/word-lists.ts';
import type { Amount, UnitSystem } from './amount.ts';
import { type FoodMeasure, isIndivisibleFood } from './food-measure.ts';
import { formatAmount, formatScaledAmount } from './format-amount.ts';
import { formatFraction } from './format-number.ts';
import { convertLengths } from './length.ts';
import { NUMBER_PATTERN, parseNumber, RANGE_PATTERN } from './parse-number.ts';
import { roundAmount } from './round-amount.ts';
import type { DisplayOptions } from './scale.ts';
import { formatConvertedTemperature } from './temperature.ts';
import { findUnit, isPackageUnit, MEASURING_UNIT_PATTERN } from './unit-names.ts';
import { getUnitSystem, isMeasuringUnit } from './units.ts';

interface MeasurementMatch {
  text: string;
  /** Null for spoons and counts. */
  system: UnitSystem | null;
  /** Present for a mass or a volume that scales with the servings. */
  amount?: Amount;
  format: (options: DisplayOptions, food?: FoodMeasure) => string;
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
const SCALED_COUNT_UNITS = new Set<string | null>(
  splitWordList('can carton clove envelope package sachet sprig'),
);

const COUNTED_FOOD_ADJECTIVE = buildAlternation(
  'large medium small whole beaten chopped diced minced sliced',
);
/** Foods that a step counts whole. Cuts of meat are left out: "2 thighs" is often a batch size. */
const COUNTED_FOOD_NAME = buildAlternation(`
  egg-yolk egg-white egg yolk garlic-clove lemon lime orange onion shallot scallion carrot avocado
  banana apple tomatoe? potatoe? bay-leaf bay-leave`);
const CUT_NAME = buildAlternation('wedge slice half halves piece ring roll noodle');
const CONTAINER_NAME = buildAlternation(`
  can tin jar bag box bottle carton pack packet package block pan saucepan pot skillet dish
  casserole dutch-oven slow-cooker bowl ramekin measure scoop ladle portion ball`);
const PER_PORTION_PHRASE = '(?:per|at a time|apiece|(?:into|onto|in|on|over|for|to) each(?! side))';

const NUMBER_START_PATTERN = /(?<![\w.]|\d[/⁄])\.?[\d¼-¾⅐-⅞]/g;
const NUMBERS_PATTERN = new RegExp(NUMBER_PATTERN, 'g');
const TEMPERATURE_PATTERN = new RegExp(
  String.raw`^(\d{2,3})(?:°?(?: ?[-–] ?| to )(\d{2,3}))?( ?[°º˚]| deg(?:rees?)?\b)?` +
    String.raw`(?: ?(f|c|fahrenheit|celsius)\b(?: degrees)?)?`,
  'i',
);
/** What precedes a temperature without a degree sign: "Preheat oven to 375". */
const OVEN_SETTING_PREFIX_PATTERN = /\b(?:oven|preheat|bake|roast)\b[^.]{0,40} (?:at|on|to) $/i;
const LENGTH_PATTERN = new RegExp(
  String.raw`^((?:${NUMBER_PATTERN}[- ]{0,2}(?:x|×|by|to|[-–])[- ]?){0,2}?${NUMBER_PATTERN})` +
    String.raw`([- ]?)((?:inch(?:es)?|cm|mm|(?<! )in)\b|["”])`,
  'i',
);
const AMOUNT_PATTERN = new RegExp(
  String.raw`^${RANGE_PATTERN}([- ]?)((?:fl\.? |fluid )?[a-z]+)`,
  'i',
);
const PACKAGE_SIZE = String.raw`\d{1,4}(?:\.\d{1,2})?[- ]?${MEASURING_UNIT_PATTERN}`;
/** The groups are the count, what precedes the size, the size, what follows it, and the package. */
const PACKAGES_PATTERN = new RegExp(
  String.raw`^(${NUMBER_PATTERN})( ?[x×(] ?| )(${PACKAGE_SIZE})(\.?(?: each)?\)? )([a-z]+)`,
  'i',
);
/** The verb in "the other 2 can wait" and "step 1 can be done ahead". */
const MODAL_VERB_PATTERN = /^(?:[2-9] can|1 can (?:be|also))\b/i;
const COUNTED_FOOD_PATTERN = new RegExp(
  String.raw`^(${NUMBER_PATTERN}) ((?:${COUNTED_FOOD_ADJECTIVE} )?${COUNTED_FOOD_NAME}s?)\b(?! ${CUT_NAME})`,
  'i',
);
/** A range, a cut, a step number, or a sentence about each portion. */
const FIXED_COUNT_PREFIX_PATTERN = /(?:\d ?(?:[-–]|to|or) ?|\b(?:into|step) |\beach\b[^.]*)$/i;
const CONTAINER_SUFFIX_PATTERN = new RegExp(
  String.raw`^\.?\)? (?:baking |mixing |measuring )?${CONTAINER_NAME}s?\b(?! (?:juice|dripping|sauce|liquid))`,
  'i',
);
const PER_PORTION_SUFFIX_PATTERN = new RegExp(
  String.raw`^(?: of)?(?: (?!and |then )[a-z]+){0,3}? ${PER_PORTION_PHRASE}\b|^ each(?: ?[.,;)]|$)`,
  'i',
);

function matchTemperature(window: string, precedingText: string): MeasurementMatch | null {
  const [text = '', lowerBound, upperBound, degreeSign, scale] =
    TEMPERATURE_PATTERN.exec(window) ?? [];
  const bounds = [lowerBound, upperBound].filter(Boolean).map(Number);
  const isOvenSetting = OVEN_SETTING_PREFIX_PATTERN.test(precedingText) && !matchAmount(window);
  const isImpliedFahrenheit =
    (degreeSign !== undefined || isOvenSetting) && Number(lowerBound) >= MIN_IMPLIED_FAHRENHEIT;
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
  const lengths = (dimensions.match(NUMBERS_PATTERN) ?? []).map(parseNumber);
  const { lengthTexts, unit } = convertLengths(lengths, sourceUnit);
  const converted = dimensions.replace(NUMBERS_PATTERN, () => lengthTexts.shift() ?? '');
  return `${converted}${unit === 'inch' && separator === '-' ? '-' : ' '}${unit}`;
}

function matchLength(window: string): MeasurementMatch | null {
  const match = LENGTH_PATTERN.exec(window);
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
    AMOUNT_PATTERN.exec(window) ?? [];
  const unit = findUnit(unitText);
  if (!isMeasuringUnit(unit) && !SCALED_COUNT_UNITS.has(unit)) return null;
  if (MODAL_VERB_PATTERN.test(window)) return null;
  const amount = {
    quantity: parseNumber(lowerBound),
    quantityMax: upperBound ? parseNumber(upperBound) : null,
    unit,
  };
  // An equivalent may stand between the amount and its container: "400 g (14 oz) can".
  const suffix = window.slice(text.length).replace(/^ ?[(/] ?[\d.]+ ?[a-z]+/i, '');
  const isFixed =
    separator === '-' ||
    CONTAINER_SUFFIX_PATTERN.test(suffix) ||
    PER_PORTION_SUFFIX_PATTERN.test(suffix);
  const system = getUnitSystem(unit);
  const format = (options: DisplayOptions, food?: FoodMeasure): string => {
    if (!isFixed) return formatScaledAmount(amount, options, food);
    const needsConversion = system !== null && system !== options.unitSystem;
    return needsConversion ? formatAmount(amount, options.unitSystem) : text;
  };
  return { text, system, format, ...(!isFixed && isMeasuringUnit(unit) && { amount }) };
}

/** Returns the measurable count nearest to `quantity`, and `name` in that count's number. */
function formatCount(quantity: number, name: string): [countText: string, name: string] {
  const food = { isIndivisible: isIndivisibleFood(name) };
  const [rounded] = roundAmount({ quantity, unit: null }, 'us', food);
  return [formatFraction(rounded.quantity), pluralize(name, Math.ceil(rounded.quantity))];
}

/** Matches "2 (15 oz) cans", whose count scales and whose size only converts. */
function matchPackages(window: string): MeasurementMatch | null {
  const [text, count = '', opening, sizeText, closing, name = ''] =
    PACKAGES_PATTERN.exec(window) ?? [];
  const size = sizeText && isPackageUnit(findUnit(name)) && matchAmount(`${sizeText} package`);
  if (!text || !size) return null;
  const format = (options: DisplayOptions): string => {
    const { scaleFactor } = options;
    const [countText, inflectedName] =
      scaleFactor === 1 ? [count, name] : formatCount(parseNumber(count) * scaleFactor, name);
    return [countText, opening, size.format(options), closing, inflectedName].join('');
  };
  return { text, system: size.system, format };
}

function matchCount(window: string, precedingText: string): MeasurementMatch | null {
  const [text, count = '', name = ''] = COUNTED_FOOD_PATTERN.exec(window) ?? [];
  if (
    !text ||
    FIXED_COUNT_PREFIX_PATTERN.test(precedingText) ||
    PER_PORTION_SUFFIX_PATTERN.test(window.slice(text.length))
  )
    return null;
  const format = ({ scaleFactor }: DisplayOptions): string =>
    scaleFactor === 1 ? text : formatCount(parseNumber(count) * scaleFactor, name).join(' ');
  return { text, system: null, format };
}

/** Returns the measurements of `text` in order. Durations are not measurements. */
export function findMeasurements(text: string): Measurement[] {
  const measurements: Measurement[] = [];
  let endIndex = 0;
  for (const { index } of text.matchAll(NUMBER_START_PATTERN)) {
    if (index < endIndex) continue;
    const window = text.slice(index, index + WINDOW_LENGTH);
    const precedingText = text.slice(Math.max(0, index - WINDOW_LENGTH), index);
    const match =
      matchPackages(window) ??
      matchTemperature(window, precedingText) ??
      matchLength(window) ??
      matchAmount(window) ??
      matchCount(window, precedingText);
    if (!match) continue;
    measurements.push({ ...match, index });
    endIndex = index + match.text.length;
  }
  return measurements;
}
