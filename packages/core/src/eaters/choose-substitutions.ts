import { deriveLabels } from '../diets/derive-labels.ts';
import { satisfiesRestrictions } from '../diets/restrictions.ts';
import type { Ingredient } from '../ingredients/ingredient.ts';
import type { Recipe } from '../recipes/recipe.ts';
import { isPungent } from '../spice/derive-spice-level.ts';
import { getSubstituteFood, type SubstituteFood } from '../substitutions/substitute-ingredient.ts';
import type { Substitution } from '../substitutions/substitution.ts';
import type { EaterPreferences } from './eater-profile.ts';
import {
  causesConflict,
  findIngredientConflicts,
  type IngredientConflict,
  listMatchingDislikes,
} from './find-eater-conflicts.ts';
import { memoizePair } from '../caching/memoize-pair.ts';

const isSuitable = memoizePair(
  (food: SubstituteFood, preferences: EaterPreferences): boolean =>
    satisfiesRestrictions(deriveLabels([food.mention]), preferences) &&
    listMatchingDislikes(food, preferences.dislikedFoods).length === 0,
);

/** Returns null to leave `ingredient` out, and undefined if it has no suitable substitute. */
function findSubstitute(
  { isOptional, substitutes }: Ingredient,
  preferences: EaterPreferences,
): string | null | undefined {
  return isOptional
    ? null
    : substitutes?.find(
        (name) => name === null || isSuitable(getSubstituteFood(name), preferences),
      );
}

/** Identifies the diet, allergen, dislike or limit that `conflict` violates. */
function getCauseKey(conflict: IngredientConflict): string {
  switch (conflict.kind) {
    case 'allergen':
      return `allergen ${conflict.allergen}`;
    case 'diet':
      return `diet ${conflict.diet}`;
    case 'dislike':
      return `dislike ${conflict.dislikedFood}`;
    default:
      return conflict.kind;
  }
}

/** Returns the substitutions that remove `conflict`, or null if there are none. */
function resolveConflict(
  recipe: Recipe,
  conflict: IngredientConflict,
  preferences: EaterPreferences,
): Substitution[] | null {
  // An unknown food is named for the household to check, and is not left out.
  if (conflict.kind === 'unknown') return null;
  const substitutions: Substitution[] = [];
  for (const ingredient of recipe.ingredients) {
    if (!causesConflict(ingredient, conflict)) continue;
    const substitute = findSubstitute(ingredient, preferences);
    if (substitute === undefined) return null;
    if (conflict.kind === 'spice' && substitute && isPungent(getSubstituteFood(substitute)))
      return null;
    substitutions.push({ ingredientKey: ingredient.key, substitute });
  }
  return substitutions.length > 0 || conflict.isOptional ? substitutions : null;
}

/** Returns the substitutions that remove all `conflicts`, or none if one would remain. */
function resolveAllConflicts(
  recipe: Recipe,
  conflicts: IngredientConflict[],
  preferences: EaterPreferences,
): Substitution[] {
  const substitutions: Substitution[] = [];
  for (const conflict of conflicts) {
    const resolution = resolveConflict(recipe, conflict, preferences);
    if (!resolution) return [];
    substitutions.push(...resolution);
  }
  return substitutions;
}

/**
 * Returns the substitutions for each preference that `recipe` can satisfy in full, in the order of its
 * ingredients. A chicken stew keeps its chicken broth for a vegetarian, but may become gluten-free.
 */
export function chooseSubstitutions(recipe: Recipe, preferences: EaterPreferences): Substitution[] {
  if (!recipe.ingredients.some(({ isOptional, substitutes }) => isOptional || substitutes))
    return [];
  const conflicts = findIngredientConflicts(recipe, { ...preferences, displayName: '' });
  if (conflicts.length === 0) return [];
  const substitutions = [...Map.groupBy(conflicts, getCauseKey).values()].flatMap((group) =>
    resolveAllConflicts(recipe, group, preferences),
  );
  if (substitutions.length === 0) return [];
  return recipe.ingredients.flatMap(
    ({ key }) => substitutions.find(({ ingredientKey }) => ingredientKey === key) ?? [],
  );
}
