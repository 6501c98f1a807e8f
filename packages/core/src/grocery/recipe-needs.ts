import { LIMITS } from '../api/limits.ts';
import { findFood } from '../foods/find-food.ts';
import { getFoodKey } from '../foods/get-food-key.ts';
import { isFryingOil } from '../ingredients/frying-oil.ts';
import type { Ingredient, ParsedIngredient } from '../ingredients/ingredient.ts';
import { findSourceFood } from '../products/find-source-food.ts';
import { getProduct } from '../products/get-product.ts';
import { toStockAmount } from '../products/stock-amount.ts';
import type { Amount } from '../quantities/amount.ts';
import type { Recipe } from '../recipes/recipe.ts';
import { splitWordList } from '../text/word-lists.ts';
import type { ListedFood } from './grocery-rows.ts';

/** Units without a definite size. A need in one of them has no amount. */
const INDEFINITE_UNITS = new Set<string | null>(
  splitWordList('dash dollop drizzle drop glug handful pinch splash spoonful'),
);

/** One ingredient of a recipe, as the list counts it. */
export interface RecipeNeed {
  food: ListedFood;
  ingredient: Ingredient;
  /** In the stock unit. Null if the servings set no amount, as for frying oil or "parsley, to serve". */
  amountPerServing: Amount | null;
}

const needsByRecipe = new WeakMap<Recipe, RecipeNeed[]>();

export function getListedFood({
  name,
  aisle,
}: Pick<ParsedIngredient, 'name' | 'aisle'>): ListedFood {
  // A can of tomatoes is another purchase than tomatoes, and only its aisle says so.
  const isCanned = aisle === 'Cans and Jars' && (findFood(name)?.aisle ?? aisle) !== aisle;
  // An imported ingredient's name may be longer than the server accepts for an item.
  const listedName = (isCanned ? `canned ${name}` : name).slice(0, LIMITS.itemNameLength);
  return { foodKey: getFoodKey(listedName), name: listedName, aisle };
}

/** A shopper buys the upper bound of a range. */
export function getPurchaseAmount({
  quantity,
  quantityMax,
  unit,
}: ParsedIngredient): Amount | null {
  const upperBound = quantityMax ?? quantity;
  return upperBound ? { quantity: upperBound, unit } : null;
}

/** Replaces "3 tbsp lemon juice" with 1 lemon, which shares the line and the stock of other lemons. */
function toPurchasedIngredient(ingredient: Ingredient): Ingredient {
  const source = findSourceFood(ingredient.name, ingredient.unit);
  if (!source) return ingredient;
  const { name, aisle, piecesPerUnit } = source;
  const amount = getPurchaseAmount(ingredient);
  const quantity = amount && amount.quantity * piecesPerUnit;
  return { ...ingredient, name, aisle, quantity, quantityMax: null, unit: null, packageSize: null };
}

function buildRecipeNeed(ingredient: Ingredient, servings: number): RecipeNeed {
  const food = getListedFood(ingredient);
  const amount = getPurchaseAmount(ingredient);
  if (!amount || INDEFINITE_UNITS.has(amount.unit) || isFryingOil(ingredient))
    return { food, ingredient, amountPerServing: null };
  const { quantity, unit } = toStockAmount(
    amount,
    ingredient.packageSize,
    getProduct(food.foodKey),
  );
  return { food, ingredient, amountPerServing: { quantity: quantity / servings, unit } };
}

/** Lists the ingredients of `recipe` except water and ice. The result is cached for each recipe. */
export function listRecipeNeeds(recipe: Recipe): RecipeNeed[] {
  const needs =
    needsByRecipe.get(recipe) ??
    recipe.ingredients
      .filter(({ name }) => !findFood(name)?.isNeverListed)
      .map((ingredient) => buildRecipeNeed(toPurchasedIngredient(ingredient), recipe.servings));
  needsByRecipe.set(recipe, needs);
  return needs;
}
