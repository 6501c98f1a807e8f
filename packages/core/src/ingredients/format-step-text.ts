import { findMeasurements, type Measurement } from '../quantities/find-measurements.ts';
import type { FoodMeasure } from '../quantities/food-measure.ts';
import type { DisplayOptions } from '../quantities/scale.ts';
import { OIL_PATTERN } from './frying-oil.ts';
import { getFoodMeasure } from './get-food-measure.ts';
import { findIngredientMentions } from './ingredient-mentions.ts';
import type { ParsedIngredient } from './ingredient.ts';

interface StepTextOptions extends DisplayOptions {
  /** The foods that the text may measure, so that it shows them as the ingredient list does. */
  ingredientNames?: string[];
  /** Replaces `scaleFactor` for the result of `findMeasuredWater`. */
  waterScaleFactor?: number;
  /** The ingredient that satisfies `isFryingOil`. Its amount in the text does not scale. */
  fryingOil?: ParsedIngredient;
}

const LIQUID: FoodMeasure = { consistency: 'liquid', isRatioSensitive: true };

/** The text between equivalents, as in "1 cup (240 ml)" and "200C/180C fan/400F". */
const EQUIVALENT_SEPARATOR_PATTERN = /^(?: fan)? ?(?:[(/]|or) ?(?:fan |about )?$/i;
const WATER_SUFFIX_PATTERN = /^(?: \([^)]*\))?(?: of)?(?: (?!pasta|and|with|in)[a-z-]+)? water\b/i;
/** The words after an amount that can name its food. */
const FOOD_SUFFIX_PATTERN = /^(?: (?!(?:and|with|in|into|to|over|on)\b)[a-zà-ÿ'’-]+){1,5}/i;

function getEndIndex({ index, text }: Measurement): number {
  return index + text.length;
}

function groupEquivalents(text: string): Measurement[][] {
  const groups: Measurement[][] = [];
  let endIndex = 0;
  for (const measurement of findMeasurements(text)) {
    const lastGroup = groups.at(-1);
    const separator = text.slice(endIndex, measurement.index);
    if (lastGroup && EQUIVALENT_SEPARATOR_PATTERN.test(separator)) lastGroup.push(measurement);
    else groups.push([measurement]);
    endIndex = getEndIndex(measurement);
  }
  return groups;
}

/** Returns the first amount of plain water that `text` adds. */
export function findMeasuredWater(text: string): Measurement | undefined {
  return findMeasurements(text).find(
    (measurement) => measurement.amount && isWater(text, measurement),
  );
}

function isWater(text: string, measurement: Measurement): boolean {
  return WATER_SUFFIX_PATTERN.test(text.slice(getEndIndex(measurement)));
}

function getFoodSuffix(text: string, measurement: Measurement): string {
  return FOOD_SUFFIX_PATTERN.exec(text.slice(getEndIndex(measurement)))?.[0] ?? '';
}

/** Returns the scale factor for a `group` of equivalent measurements in `text`. */
function getGroupScaleFactor(
  text: string,
  group: Measurement[],
  { scaleFactor, waterScaleFactor, fryingOil }: StepTextOptions,
): number {
  if (waterScaleFactor && group[0]?.index === findMeasuredWater(text)?.index)
    return waterScaleFactor;
  const measuresFryingOil =
    fryingOil !== undefined &&
    group.some(
      ({ amount }) => amount?.quantity === fryingOil.quantity && amount.unit === fryingOil.unit,
    ) &&
    group.some((measurement) => OIL_PATTERN.test(getFoodSuffix(text, measurement)));
  return measuresFryingOil ? 1 : scaleFactor;
}

function findMeasuredFood(text: string, measurement: Measurement, names: string[]): FoodMeasure {
  if (isWater(text, measurement)) return LIQUID;
  const suffix = getFoodSuffix(text, measurement);
  if (suffix.includes(' juice')) return LIQUID;
  const [mention] = findIngredientMentions(suffix, names);
  return mention ? getFoodMeasure(mention.name) : {};
}

/**
 * Scales the amounts in a step's `text`, and converts its amounts, temperatures and lengths.
 * Durations, temperatures, package sizes, pan sizes and amounts per portion do not scale.
 * A measurement that the author also gives in `unitSystem` is not converted.
 */
export function formatStepText(text: string, options: StepTextOptions): string {
  const { unitSystem, ingredientNames = [] } = options;
  let formatted = '';
  let endIndex = 0;
  for (const group of groupEquivalents(text)) {
    const needsConversion = group.every(({ system }) => system !== null && system !== unitSystem);
    const scaleFactor = getGroupScaleFactor(text, group, options);
    for (const measurement of group) {
      const system = needsConversion ? unitSystem : (measurement.system ?? unitSystem);
      const isFood = measurement.amount && group.length === 1;
      const food = isFood ? findMeasuredFood(text, measurement, ingredientNames) : {};
      formatted += text.slice(endIndex, measurement.index);
      formatted += measurement.format({ scaleFactor, unitSystem: system }, food);
      endIndex = getEndIndex(measurement);
    }
  }
  return formatted + text.slice(endIndex);
}
