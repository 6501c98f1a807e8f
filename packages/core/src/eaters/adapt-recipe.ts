import type { DietaryLabels } from '../diets/diets.ts';
import { satisfiesRestrictions } from '../diets/restrictions.ts';
import type { CatalogRecipe, Recipe, RestrictedRecipe } from '../recipes/recipe.ts';
import {
  adaptDietaryProfile,
  applySubstitutions,
  getOriginalRecipe,
} from './apply-substitutions.ts';
import { chooseSubstitutions } from './choose-substitutions.ts';
import { describeAdaptation } from './describe-adaptation.ts';
import { combinePreferences, type EaterPreferences } from './eater-profile.ts';
import { memoizePair } from '../caching/memoize-pair.ts';

/** Lists the distinct labels that `recipe` has under any choice of substitutes, its own first. */
export function listPossibleLabels(recipe: Recipe): DietaryLabels[] {
  let choices = [new Map<string, string | null>()];
  for (const { key, substitutes = [] } of recipe.ingredients) {
    const extendedChoices = substitutes.flatMap((substitute) =>
      choices.map((choice) => new Map(choice).set(key, substitute)),
    );
    choices = [...choices, ...extendedChoices];
  }
  const labelsByJson = new Map<string, DietaryLabels>();
  for (const choice of choices.sort((left, right) => left.size - right.size)) {
    const { mentions, ...labels } = adaptDietaryProfile(recipe, choice);
    labelsByJson.set(JSON.stringify(labels), labels);
  }
  return [...labelsByJson.values()];
}

function adaptLabels(recipe: RestrictedRecipe, preferences: EaterPreferences): RestrictedRecipe {
  const { adaptation, ...fields } = recipe;
  const [ownLabels = recipe.dietaryProfile, ...otherLabels] = recipe.possibleLabels;
  const original = adaptation
    ? { ...fields, dietaryProfile: { ...ownLabels, mentions: [] } }
    : recipe;
  if (satisfiesRestrictions(ownLabels, preferences)) return original;
  const labels = otherLabels.find((candidate) => satisfiesRestrictions(candidate, preferences));
  if (!labels) return original;
  return {
    ...original,
    dietaryProfile: { ...labels, mentions: [] },
    adaptation: { substitutions: [], summary: describeAdaptation(original, labels, []) },
  };
}

const adaptOriginal = memoizePair(
  (original: CatalogRecipe, preferences: EaterPreferences): CatalogRecipe =>
    original.requiresEntitlement
      ? adaptLabels(original, preferences)
      : applySubstitutions(original, chooseSubstitutions(original, preferences)),
);

/**
 * Returns `recipe` with the substitutions that `eaters` need, or its original if they need none.
 * `recipe` may itself be adapted. Conflicts can remain: see `suitsEaters`. The result is cached, and
 * equal preferences return one object.
 */
export function adaptRecipe(recipe: Recipe, eaters: readonly EaterPreferences[]): Recipe;
export function adaptRecipe(
  recipe: CatalogRecipe,
  eaters: readonly EaterPreferences[],
): CatalogRecipe;
export function adaptRecipe(
  recipe: CatalogRecipe,
  eaters: readonly EaterPreferences[],
): CatalogRecipe {
  return adaptOriginal(getOriginalRecipe(recipe), combinePreferences(eaters));
}
