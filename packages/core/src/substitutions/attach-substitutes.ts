import { normalizeWords } from '../foods/normalize-words.ts';
import { tokenizeName } from '../foods/tokenize-name.ts';
import type { Ingredient } from '../ingredients/ingredient.ts';
import { isGarnish } from '../ingredients/serving-notes.ts';
import { getProduct } from '../products/get-product.ts';
import { isMeasuringUnit, toBaseAmount } from '../quantities/units.ts';
import { buildWordPattern } from '../text/word-lists.ts';
import { SUBSTITUTION_RULES, type SubstitutionRule } from './substitution-table.ts';

interface RecipeContext {
  title: string;
  servings: number;
}

const RULES_BY_FOOD_NAME = new Map(
  SUBSTITUTION_RULES.flatMap((rule) => rule.foods.split(', ').map((name) => [name, rule] as const)),
);
/** The substitutes are not sold in these forms, so the amount or the method would be wrong. */
const OTHER_FORM_PATTERN = buildWordPattern(
  'cooked precooked leftover powder powdered concentrate concentrated cubes? granules',
);
const LEAVENING_PATTERN = buildWordPattern('baking-powder baking-soda (?<!nutritional-)yeast');
const BAKED_TITLE_PATTERN = buildWordPattern(
  'bars brownies cookies crumble dough dumplings pastry shortbread',
);
/** A larger yield counts pieces, so it raises no `maxAmountPerServing`. */
const MAX_COUNTED_SERVINGS = 6;

/** Finds the rule for a `name` that is one food, apart from words such as "unsalted". */
function findRule(name: string): SubstitutionRule | undefined {
  const [token, ...otherTokens] = tokenizeName(name).filter(
    ({ kind, words }) => kind !== 'descriptor' && kind !== 'qualifier' && words.length > 0,
  );
  if (token?.kind !== 'food' || otherTokens.length > 0) return undefined;
  return OTHER_FORM_PATTERN.test(name) ? undefined : RULES_BY_FOOD_NAME.get(token.food.name);
}

/** Returns grams or milliliters, or 0 if the amount is unknown. */
function estimateAmount({ name, quantity, unit, packageSize }: Ingredient): number {
  const size = toBaseAmount(packageSize ?? { quantity: 1, unit });
  const unitAmount = isMeasuringUnit(size.unit)
    ? size.quantity
    : getProduct(name).gramsPerUnit[unit ?? 'count'];
  return (quantity ?? 0) * (unitAmount ?? 0);
}

/** True for honey in "Honeyed Feta" and for butter in "Garlic Butter Shrimp". */
function isNamedInTitle(name: string, title: string): boolean {
  const titleWords = normalizeWords(title);
  return normalizeWords(name).some(
    (word) => titleWords.includes(word) || titleWords.includes(`${word}ed`),
  );
}

function listTableSubstitutes(
  { name }: Ingredient,
  ingredients: Ingredient[],
  { title, servings }: RecipeContext,
): string[] {
  const rule = findRule(name);
  if (!rule || (rule.changesFlavor && isNamedInTitle(name, title))) return [];
  if (rule.maxAmountPerServing === undefined) return rule.substitutes;
  // A dough or a batter depends on its flour and fat in any amount.
  if (BAKED_TITLE_PATTERN.test(title)) return [];
  if (ingredients.some((ingredient) => LEAVENING_PATTERN.test(ingredient.name))) return [];
  const totalAmount = ingredients
    .filter((ingredient) => findRule(ingredient.name) === rule)
    .reduce((sum, ingredient) => sum + estimateAmount(ingredient), 0);
  return totalAmount <= rule.maxAmountPerServing * Math.min(servings, MAX_COUNTED_SERVINGS)
    ? rule.substitutes
    : [];
}

/** Sets `substitutes` from the table. The recipe's `overrides`, by ingredient key, replace it. */
export function attachSubstitutes(
  ingredients: Ingredient[],
  context: RecipeContext,
  overrides: ReadonlyMap<string, (string | null)[]> = new Map(),
): Ingredient[] {
  return ingredients.map((ingredient) => {
    const substitutes = overrides.get(ingredient.key) ?? [
      ...listTableSubstitutes(ingredient, ingredients, context),
      ...(isGarnish(ingredient) ? [null] : []),
    ];
    return substitutes.length > 0 ? { ...ingredient, substitutes } : ingredient;
  });
}
