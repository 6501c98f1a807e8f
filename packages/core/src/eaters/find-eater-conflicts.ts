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
import { memoizePair } from '../caching/memoize-pair.ts';

type TasteConflict = Pick<DietaryConflict, 'eaterName' | 'ingredientName' | 'isOptional'> &
  ({ kind: 'dislike'; dislikedFood: string } | { kind: 'spice' });

export type IngredientConflict = DietaryConflict | TasteConflict;

/**
 * Two kinds are of a recipe whose ingredients require an entitlement: `restricted` if its labels rule
 * it out, and `unchecked` if only its ingredients could tell. An `unsupported` conflict is a diet or
 * an allergen that only a newer app can check.
 */
export type EaterConflict =
  | IngredientConflict
  | { kind: 'restricted' | 'unchecked' | 'unsupported'; eaterName: string; isOptional: false };

type NamedEater = Omit<EaterProfile, 'id'>;

const matchesByDislikedFoods = new WeakMap<string[], Map<string, string[]>>();

/** Lists those of `dislikedFoods` that cover `ingredient`. The result is cached by its key. */
export function listMatchingDislikes(
  ingredient: Pick<Ingredient, 'key'>,
  dislikedFoods: string[],
): string[] {
  if (dislikedFoods.length === 0) return dislikedFoods;
  const matchesByKey = matchesByDislikedFoods.get(dislikedFoods) ?? new Map<string, string[]>();
  const cachedMatches = matchesByKey.get(ingredient.key);
  if (cachedMatches) return cachedMatches;
  const foods = listIngredientFoods(ingredient);
  const matches = dislikedFoods.filter((name) => foods.some((food) => isInFamily(food, name)));
  matchesByDislikedFoods.set(dislikedFoods, matchesByKey.set(ingredient.key, matches));
  return matches;
}

/** Without an entitlement, this is an estimate from the title, the description and the protein. */
function requiresDislikedFood(recipe: CatalogRecipe, dislikedFoods: string[]): boolean {
  if (dislikedFoods.length === 0) return false;
  if (recipe.requiresEntitlement) {
    const tokens = listFoodTokens(
      [recipe.title, recipe.description, recipe.mainProtein].join(', '),
    );
    return dislikedFoods.some((name) => tokens.some(({ food }) => isInFamily(food, name)));
  }
  return recipe.ingredients.some(
    (ingredient) =>
      listMatchingDislikes(ingredient, dislikedFoods).length > 0 &&
      !ingredient.isOptional &&
      !isServedSeparately(ingredient),
  );
}

const satisfiesPreferences = memoizePair(
  (recipe: CatalogRecipe, preferences: EaterPreferences): boolean =>
    recipe.spiceLevel <= preferences.maxSpiceLevel &&
    satisfiesRestrictions(recipe.dietaryProfile, preferences) &&
    !requiresDislikedFood(recipe, preferences.dislikedFoods),
);

/**
 * True if no food that `recipe` requires conflicts with `eaters`. It does not adapt `recipe`. For one that
 * requires an entitlement it is an estimate, which may order a list but is never shown as a claim.
 */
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
  for (const ingredient of recipe.ingredients) {
    const matches = listMatchingDislikes(ingredient, dislikedFoods);
    if (matches.length === 0 || isServedSeparately(ingredient)) continue;
    const { name: ingredientName, isOptional } = ingredient;
    for (const dislikedFood of matches)
      conflicts.push({ kind: 'dislike', dislikedFood, eaterName, ingredientName, isOptional });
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
    if (recipe.requiresEntitlement) {
      if (!satisfiesRestrictions(recipe.dietaryProfile, eater))
        return [{ kind: 'restricted', ...fields }];
      // A disliked food may be absent or replaceable, and so may the chile.
      const mayConflict = eater.dislikedFoods.length > 0 || recipe.spiceLevel > eater.maxSpiceLevel;
      return mayConflict ? [{ kind: 'unchecked', ...fields }] : [];
    }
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
