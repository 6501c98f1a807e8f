import { type DietaryConflict, findDietaryConflicts } from '../diets/find-dietary-conflicts.ts';
import { canCheckRestrictions, satisfiesRestrictions } from '../diets/restrictions.ts';
import { splitAlternatives } from '../diets/split-alternatives.ts';
import { isInFamily } from '../foods/food-families.ts';
import { listFoodTokens } from '../foods/tokenize-name.ts';
import type { Ingredient } from '../ingredients/ingredient.ts';
import { listIngredientFoods } from '../ingredients/list-ingredient-foods.ts';
import { isServedSeparately } from '../ingredients/serving-notes.ts';
import type { CatalogRecipe, Recipe } from '../recipes/recipe.ts';
import { listExcessiveIngredients } from '../spice/derive-spice-level.ts';
import { MAX_SPICE_LEVEL } from '../spice/spice-level.ts';
import { combinePreferences, type EaterPreferences, type EaterProfile } from './eater-profile.ts';
import { memoizePair } from './memoize-pair.ts';

type TasteConflict = Pick<DietaryConflict, 'eaterName' | 'ingredientName' | 'isOptional'> &
  ({ kind: 'dislike'; dislikedFood: string } | { kind: 'spice' });

export type IngredientConflict = DietaryConflict | TasteConflict;

/**
 * A `restricted` conflict is that of a recipe whose ingredients require an entitlement. An
 * `unsupported` one is a diet or an allergen that only a newer app can check.
 */
export type EaterConflict =
  | IngredientConflict
  | { kind: 'restricted'; eaterName: string; isOptional: false }
  | { kind: 'unsupported'; eaterName: string; isOptional: false };

type NamedEater = Omit<EaterProfile, 'id'>;

export function isDisliked(ingredient: Pick<Ingredient, 'key'>, dislikedFood: string): boolean {
  return listIngredientFoods(ingredient).some((food) => isInFamily(food, dislikedFood));
}

function listDislikedIngredients({ ingredients }: Recipe, dislikedFood: string): Ingredient[] {
  return ingredients.filter(
    (ingredient) => isDisliked(ingredient, dislikedFood) && !isServedSeparately(ingredient),
  );
}

/** Without an entitlement, only the title and the description can be checked. */
function requiresFood(recipe: CatalogRecipe, dislikedFood: string): boolean {
  if (!recipe.requiresEntitlement)
    return listDislikedIngredients(recipe, dislikedFood).some(({ isOptional }) => !isOptional);
  const text = [recipe.title, recipe.description, recipe.mainProtein].join(', ');
  return listFoodTokens(text).some(({ food }) => isInFamily(food, dislikedFood));
}

const satisfiesPreferences = memoizePair(
  (recipe: CatalogRecipe, preferences: EaterPreferences): boolean =>
    recipe.spiceLevel <= preferences.maxSpiceLevel &&
    satisfiesRestrictions(recipe.dietaryProfile, preferences) &&
    !preferences.dislikedFoods.some((dislikedFood) => requiresFood(recipe, dislikedFood)),
);

/** True if no food that `recipe` requires conflicts with `eaters`. It does not adapt `recipe`. */
export function suitsEaters(recipe: CatalogRecipe, eaters: readonly EaterPreferences[]): boolean {
  return satisfiesPreferences(recipe, combinePreferences(eaters));
}

/** A conflict names the first alternative of "feta or goat cheese, optional". */
export function causesConflict(
  { name, isOptional }: Ingredient,
  conflict: IngredientConflict,
): boolean {
  // A second, required line of the same food has a conflict of its own.
  if (conflict.isOptional && !isOptional) return false;
  const names = isOptional ? [name, ...splitAlternatives(name).slice(0, 1)] : [name];
  return names.some((text) => text.toLowerCase() === conflict.ingredientName.toLowerCase());
}

export function findIngredientConflicts(recipe: Recipe, eater: NamedEater): IngredientConflict[] {
  const { displayName: eaterName, dislikedFoods, maxSpiceLevel } = eater;
  const conflicts: IngredientConflict[] = findDietaryConflicts(recipe, [eater]);
  for (const dislikedFood of dislikedFoods) {
    for (const { name, isOptional } of listDislikedIngredients(recipe, dislikedFood))
      conflicts.push({
        kind: 'dislike',
        dislikedFood,
        eaterName,
        ingredientName: name,
        isOptional,
      });
  }
  const hasOptionalIngredient = recipe.ingredients.some(({ isOptional }) => isOptional);
  if (maxSpiceLevel < (hasOptionalIngredient ? MAX_SPICE_LEVEL : recipe.spiceLevel)) {
    for (const { name, isOptional } of listExcessiveIngredients(recipe, maxSpiceLevel))
      conflicts.push({ kind: 'spice', eaterName, ingredientName: name, isOptional });
  }
  return conflicts;
}

/** Lists the conflicts of `recipe` as it is given, by eater. It does not adapt `recipe`. */
export function findEaterConflicts(
  recipe: CatalogRecipe,
  eaters: readonly NamedEater[],
): EaterConflict[] {
  return eaters.flatMap((eater): EaterConflict[] => {
    const fields = { eaterName: eater.displayName, isOptional: false } as const;
    if (recipe.requiresEntitlement)
      return suitsEaters(recipe, [eater]) ? [] : [{ kind: 'restricted', ...fields }];
    const conflicts = findIngredientConflicts(recipe, eater);
    return canCheckRestrictions(eater)
      ? conflicts
      : [...conflicts, { kind: 'unsupported', ...fields }];
  });
}

/** Like `findEaterConflicts`, without the alternatives and suggestions, which nobody buys or cooks. */
export function findListedConflicts(
  recipe: CatalogRecipe,
  eaters: readonly NamedEater[],
): EaterConflict[] {
  const ingredients = recipe.requiresEntitlement ? [] : recipe.ingredients;
  return findEaterConflicts(recipe, eaters).filter(
    (conflict) =>
      !conflict.isOptional ||
      ingredients.some((ingredient) => causesConflict(ingredient, conflict)),
  );
}
