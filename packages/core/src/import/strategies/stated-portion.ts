import type { Ingredient } from '../../ingredients/ingredient.ts';
import { parseIngredientLine } from '../../ingredients/parse-ingredient-line.ts';
import type { Amount } from '../../quantities/amount.ts';
import { parseNumber } from '../../quantities/parse-number.ts';
import { MEASURING_UNIT_PATTERN } from '../../quantities/unit-names.ts';
import { toBaseAmount } from '../../quantities/units.ts';

/**
 * How much of an ingredient a phrase takes: a fraction of its listed amount, an `unknown` part of
 * that amount, or an `extra` dash that the list does not count.
 */
export type Portion = number | 'unknown' | 'extra';

const FRACTION_WORDS = new Map([
  ['half', 1 / 2],
  ['third', 1 / 3],
  ['two thirds', 2 / 3],
  ['quarter', 1 / 4],
  ['three quarters', 3 / 4],
]);
const FRACTION_WORD = 'half|two[- ]thirds|three[- ]quarters|(?:third|quarter)(?= of )';
const VAGUE_WORD =
  'some|most|part|more|additional|a (?:little|bit|few|pinch|splash|dash|drizzle|handful)';
const FRACTION_PATTERN = new RegExp(
  String.raw`^(?:(${FRACTION_WORD})|(\d/\d|[¼-¾⅐-⅞])) (?:of (?:the |your )?|the |your )`,
  'i',
);
const VAGUE_AMOUNT_PATTERN = new RegExp(`^(?:${VAGUE_WORD})( of the)?(?: of)? `, 'i');
const NAME_END_PATTERN = / (?:and|or|in|into|to|on|over|with|then|until)\b|[,.;]/i;
const BARE_AMOUNT_PATTERN = new RegExp(
  String.raw`^[^a-z]{1,10}${MEASURING_UNIT_PATTERN}(?=[,;)]|\.?$| (?:for|to|in)\b)`,
  'i',
);
const NON_FOOD_UNIT_PATTERN = /^(?:°|(?:more )?(?:sec|min|hour|hr|degree|time|inch))/i;

/** The space before a stated portion, but not the one within "1 1/2" or "2 to 3". */
export const PORTION_START_PATTERN = new RegExp(
  String.raw`(?<!\d|\d (?:to|or|and|[-–])) (?=[\d¼-¾⅐-⅞]|(?:${FRACTION_WORD}) (?:of|the|your) |(?:${VAGUE_WORD}) )`,
  'i',
);

export interface StatedPortion {
  /** The words that name the measured food. */
  name: string;
  getPortion: (ingredient: Ingredient) => Portion;
}

function divideAmounts(stated: Amount, ingredient: Ingredient): Portion {
  const { quantity, unit, alternativeAmount } = ingredient;
  if (quantity === null) return 1;
  const part = toBaseAmount(stated);
  const total = [{ quantity, unit }, ...(alternativeAmount ? [alternativeAmount] : [])]
    .map(toBaseAmount)
    .find((amount) => amount.unit === part.unit);
  return total ? part.quantity / total.quantity : 'unknown';
}

function readName(text: string): string {
  return text.split(NAME_END_PATTERN, 1)[0] ?? '';
}

/** Reads "1 tbsp of the oil", "half the cheese" or "some of the stock" at the start of `phrase`. */
export function readStatedPortion(phrase: string): StatedPortion | null {
  const [fractionText, word = '', digits = ''] = FRACTION_PATTERN.exec(phrase) ?? [];
  if (fractionText) {
    const fraction =
      FRACTION_WORDS.get(word.toLowerCase().replace('-', ' ')) ?? parseNumber(digits);
    return { name: readName(phrase.slice(fractionText.length)), getPortion: () => fraction };
  }
  const [vagueText, definiteArticle] = VAGUE_AMOUNT_PATTERN.exec(phrase) ?? [];
  if (vagueText) {
    const portion = definiteArticle ? 'unknown' : 'extra';
    return { name: readName(phrase.slice(vagueText.length)), getPortion: () => portion };
  }
  if (!/^[\d¼-¾⅐-⅞]/.test(phrase)) return null;
  const bareAmount = BARE_AMOUNT_PATTERN.exec(phrase)?.[0];
  // The line parser reads an amount only before a name.
  const { quantity, unit, name } = parseIngredientLine(bareAmount ? `${bareAmount} food` : phrase);
  if (quantity === null || (unit === null && NON_FOOD_UNIT_PATTERN.test(name))) return null;
  return {
    name: bareAmount ? '' : readName(name),
    // "2 garlic cloves and the ginger" parses without its unit.
    getPortion: (ingredient) =>
      divideAmounts(
        { quantity, unit: unit ?? (ingredient.unit === 'clove' ? 'clove' : null) },
        ingredient,
      ),
  };
}
