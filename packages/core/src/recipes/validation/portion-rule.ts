import type { Ingredient } from '../../ingredients/ingredient.ts';
import { NUMBER_PATTERN, parseNumber } from '../../quantities/parse-number.ts';
import { findUnit } from '../../quantities/unit-names.ts';
import { toBaseAmount } from '../../quantities/units.ts';
import {
  findIngredientMentions,
  type IngredientMention,
} from '../../ingredients/ingredient-mentions.ts';
import type { Step } from '../recipe.ts';
import { describeStep } from './strategy-rule.ts';

/** A fraction of the listed quantity, an unspecified `part` of it, or null if none is stated. */
type StatedPortion = number | 'part' | null;

const FRACTIONS = new Map([
  ['half', 1 / 2],
  ['a third', 1 / 3],
  ['two thirds', 2 / 3],
  ['a quarter', 1 / 4],
  ['three quarters', 3 / 4],
]);
const TOLERANCE = 0.01;

const FRACTION_PREFIX_PATTERN = new RegExp(
  String.raw`\b(${[...FRACTIONS.keys()].join('|')}) (?:of )?the $`,
  'i',
);
const PART_PREFIX_PATTERN = /\b(?:the remaining|(?:most|some|rest|last) of the) $/i;
const AMOUNT_PREFIX_PATTERN = new RegExp(
  String.raw`(${NUMBER_PATTERN}) ([a-z]+) (?:of the |cold |hot )?$`,
  'i',
);
/** What comes from an ingredient is not measured against its listed quantity. */
const BYPRODUCT_SUFFIX_PATTERN = /^ (?:brine|juice|zest|water|liquid|fat)\b/i;
/** "Half the feta, then the rest" uses all of it. */
const REMAINDER_PATTERN = /\b(?:the rest(?! of)|the other half|each)\b/i;

function readMeasuredPortion(prefix: string, { quantity, unit }: Ingredient): number | null {
  const [, number = '', unitText = ''] = AMOUNT_PREFIX_PATTERN.exec(prefix) ?? [];
  const statedUnit = findUnit(unitText);
  if (quantity === null || statedUnit === null) return null;
  const part = toBaseAmount({ quantity: parseNumber(number), unit: statedUnit });
  const whole = toBaseAmount({ quantity, unit });
  return part.unit === whole.unit ? part.quantity / whole.quantity : null;
}

function readPortion(
  text: string,
  { startIndex, endIndex }: IngredientMention,
  ingredient: Ingredient,
): StatedPortion {
  const prefix = text.slice(0, startIndex);
  const fractionWords = FRACTION_PREFIX_PATTERN.exec(prefix)?.[1];
  if (fractionWords) return FRACTIONS.get(fractionWords.toLowerCase()) ?? null;
  if (PART_PREFIX_PATTERN.test(prefix)) return 'part';
  if (BYPRODUCT_SUFFIX_PATTERN.test(text.slice(endIndex))) return null;
  return readMeasuredPortion(prefix, ingredient);
}

function formatPercentage(fraction: number): string {
  return `${Math.round(100 * fraction)}%`;
}

/** Returns what the text states if it contradicts the `fraction` that the step shows. */
function describeMismatch(
  text: string,
  portions: StatedPortion[],
  fraction: number,
): string | null {
  if (portions.length === 0 || portions.includes(null)) return null;
  if (fraction === 1 && REMAINDER_PATTERN.test(text)) return null;
  if (portions.every((portion) => typeof portion === 'number')) {
    const sum = portions.reduce((total, portion) => total + portion);
    return Math.abs(sum - fraction) < TOLERANCE ? null : formatPercentage(sum);
  }
  return fraction === 1 && portions.length === 1 ? 'a part' : null;
}

/** The amount that a step shows for an ingredient must be the one that its text states. */
export function checkPortions(steps: Step[], ingredients: Ingredient[]): string[] {
  const names = ingredients.map(({ name }) => name);
  return steps.flatMap((step) => {
    const mentions = findIngredientMentions(step.text, names);
    return step.ingredients.flatMap(({ key, fraction }) => {
      const ingredient = ingredients.find((candidate) => candidate.key === key);
      if (!ingredient) return [];
      const portions = mentions
        .filter(({ name }) => name === ingredient.name)
        .map((mention) => readPortion(step.text, mention, ingredient));
      const statedText = describeMismatch(step.text, portions, fraction);
      if (statedText === null) return [];
      return `${describeStep(step)}: text takes ${statedText} of "${ingredient.name}", but uses gives ${formatPercentage(fraction)}`;
    });
  });
}
