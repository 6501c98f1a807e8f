import type { Food } from '../foods/food.ts';
import { findProduct } from '../products/find-product.ts';
import { createReferenceMatcher } from './create-reference-matcher.ts';
import { findProseFoods } from './find-prose-foods.ts';
import type { IngredientText } from './list-ingredient-mentions.ts';

/** Authors leave water, salt, pepper and oil out on purpose. */
function isWorthListing(food: Food): boolean {
  return !food.isNeverListed && !findProduct(food.name)?.isAlwaysInStock;
}

/** Lists the names of the foods that `stepTexts` use and `ingredients` lack, without suggestions. */
export function listMissingFoods(
  ingredients: readonly IngredientText[],
  stepTexts: readonly string[],
): string[] {
  const isListed = createReferenceMatcher(
    ingredients.flatMap(({ name, note }) => [name, note ?? '']),
  );
  const namesByFood = new Map<Food, string>();
  for (const { token, mention } of stepTexts.flatMap((text) => findProseFoods(text, isListed))) {
    const { food } = token;
    if (!mention.isOptional && isWorthListing(food) && !namesByFood.has(food)) {
      namesByFood.set(food, mention.name);
    }
  }
  return [...namesByFood.values()];
}
