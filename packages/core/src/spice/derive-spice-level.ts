import { getIngredientFoodKey } from '../ingredients/assign-ingredient-keys.ts';
import type { Ingredient } from '../ingredients/ingredient.ts';
import { listIngredientFoods } from '../ingredients/list-ingredient-foods.ts';
import { isServedSeparately } from '../ingredients/serving-notes.ts';
import { getProduct } from '../products/get-product.ts';
import { isMeasuringUnit, toBaseAmount } from '../quantities/units.ts';
import { buildWordPattern } from '../text/word-lists.ts';
import { type Pungency, PUNGENCY_BY_FOOD_KEY } from './pungency.ts';
import { MAX_SPICE_LEVEL, SPICE_LEVELS, type SpiceLevel } from './spice-level.ts';

interface SpicedRecipe {
  ingredients: readonly Ingredient[];
  servings: number;
}

/** A level covers the points per serving below its limit. */
const POINT_LIMITS: Record<SpiceLevel, number> = { 0: 0.25, 1: 1.2, 2: 2.5, 3: Infinity };
const TEASPOON_SIZE = toBaseAmount({ quantity: 1, unit: 'tsp' }).quantity;
/** The size of a unit without a known weight, such as a pinch or a dash. */
const INDEFINITE_TEASPOONS = 1 / 16;
const MILDER_FORM_PATTERN = buildWordPattern('mild seeded deseeded seeds-removed left-whole');
const MILDER_FORM_FACTOR = 0.4;

function findPungency(ingredient: Pick<Ingredient, 'key'>): Pungency | undefined {
  const food = listIngredientFoods(ingredient).find(({ name }) => PUNGENCY_BY_FOOD_KEY.has(name));
  if (!food) return undefined;
  // "Red chili powder" has an entry of its own.
  return (
    PUNGENCY_BY_FOOD_KEY.get(getIngredientFoodKey(ingredient)) ??
    PUNGENCY_BY_FOOD_KEY.get(food.name)
  );
}

export function isPungent(ingredient: Pick<Ingredient, 'key'>): boolean {
  return findPungency(ingredient) !== undefined;
}

function getTeaspoonsPerUnit({ name, unit, packageSize }: Ingredient): number {
  const size = toBaseAmount(packageSize ?? { quantity: 1, unit });
  if (isMeasuringUnit(size.unit)) return size.quantity / TEASPOON_SIZE;
  const grams = getProduct(name).gramsPerUnit[unit ?? 'count'];
  return grams ? grams / TEASPOON_SIZE : INDEFINITE_TEASPOONS;
}

/** A chile without an amount counts as one, and a seasoning without an amount as a pinch. */
function countPoints(ingredient: Ingredient): number {
  const pungency = findPungency(ingredient);
  if (!pungency || isServedSeparately(ingredient)) return 0;
  const { name, note, quantity, unit, packageSize } = ingredient;
  const isCounted = (unit === null || unit === 'piece') && packageSize === null;
  const pointsPerUnit =
    (isCounted && pungency.perPiece) || pungency.perTeaspoon * getTeaspoonsPerUnit(ingredient);
  const factor = MILDER_FORM_PATTERN.test(`${name} ${note ?? ''}`) ? MILDER_FORM_FACTOR : 1;
  return (quantity ?? 1) * pointsPerUnit * factor;
}

/** An optional ingredient and one that is served separately do not count. */
export function deriveSpiceLevel({ ingredients, servings }: SpicedRecipe): SpiceLevel {
  const points = ingredients
    .filter(({ isOptional }) => !isOptional)
    .reduce((sum, ingredient) => sum + countPoints(ingredient), 0);
  return SPICE_LEVELS.find((level) => points < POINT_LIMITS[level] * servings) ?? MAX_SPICE_LEVEL;
}

/** Lists the fewest ingredients without which `recipe` is within `maxLevel`, optional ones included. */
export function listExcessiveIngredients(recipe: SpicedRecipe, maxLevel: SpiceLevel): Ingredient[] {
  const candidates = recipe.ingredients
    .map((ingredient) => ({ ingredient, points: countPoints(ingredient) }))
    .filter(({ points }) => points > 0)
    .sort(
      (left, right) =>
        Number(left.ingredient.isOptional) - Number(right.ingredient.isOptional) ||
        left.points - right.points,
    );
  const excessiveIngredients: Ingredient[] = [];
  let totalPoints = 0;
  for (const { ingredient, points } of candidates) {
    if (totalPoints + points < POINT_LIMITS[maxLevel] * recipe.servings) totalPoints += points;
    else excessiveIngredients.unshift(ingredient);
  }
  return excessiveIngredients;
}
