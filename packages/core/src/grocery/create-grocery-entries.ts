import { LIMITS } from '../api/limits.ts';
import { getFoodKey } from '../foods/get-food-key.ts';
import type { Ingredient, ParsedIngredient } from '../ingredients/ingredient.ts';
import type { Recipe } from '../recipes/recipe.ts';
import type { GroceryEntryFields, GrocerySource } from './grocery-entry.ts';

function buildEntry(
  id: string,
  ingredient: ParsedIngredient,
  source: GrocerySource,
): GroceryEntryFields {
  const { aisle, unit, packageSize } = ingredient;
  // An imported ingredient's name may be longer than the server accepts for an entry.
  const name = ingredient.name.slice(0, LIMITS.itemNameLength);
  return { id, name, foodKey: getFoodKey(name), aisle, unit, packageSize, source };
}

/** A shopper buys the upper bound of a range. */
export function scalePurchaseQuantity(
  { quantity, quantityMax }: ParsedIngredient,
  scaleFactor: number,
): number | null {
  return quantity === null ? null : (quantityMax ?? quantity) * scaleFactor;
}

/** The id is derived from the plan entry and the ingredient, so adding it twice adds nothing. */
export function createPlanGroceryEntry(
  planEntryId: string,
  recipe: Recipe,
  ingredient: Ingredient,
): GroceryEntryFields {
  const quantityPerServing = scalePurchaseQuantity(ingredient, 1 / recipe.servings);
  return buildEntry(`${planEntryId}/${ingredient.key}`, ingredient, {
    type: 'plan',
    planEntryId,
    ingredientKey: ingredient.key,
    quantityPerServing,
  });
}

export function createRecipeGroceryEntry(
  id: string,
  recipe: Recipe,
  ingredient: Ingredient,
  servings: number,
): GroceryEntryFields {
  return buildEntry(id, ingredient, {
    type: 'recipe',
    recipeId: recipe.id,
    quantity: scalePurchaseQuantity(ingredient, servings / recipe.servings),
  });
}

export function createManualGroceryEntry(
  id: string,
  ingredient: ParsedIngredient,
): GroceryEntryFields {
  return buildEntry(id, ingredient, {
    type: 'manual',
    quantity: scalePurchaseQuantity(ingredient, 1),
    note: ingredient.note,
  });
}
