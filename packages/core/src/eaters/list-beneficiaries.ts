import { satisfiesRestrictions } from '../diets/restrictions.ts';
import type { CatalogRecipe } from '../recipes/recipe.ts';
import type { EaterProfile } from './eater-profile.ts';
import { findListedConflicts } from './find-eater-conflicts.ts';

function hasFewerConflicts(
  variant: CatalogRecipe,
  recipe: CatalogRecipe,
  eaters: readonly EaterProfile[],
): boolean {
  return findListedConflicts(variant, eaters).length < findListedConflicts(recipe, eaters).length;
}

/** Lists the `eaters` who can eat `variant`, and have fewer conflicts with it than with `recipe`. */
export function listBeneficiaries(
  variant: CatalogRecipe,
  recipe: CatalogRecipe,
  eaters: readonly EaterProfile[],
): EaterProfile[] {
  return eaters.filter(
    (eater) =>
      satisfiesRestrictions(variant.dietaryProfile, eater) &&
      hasFewerConflicts(variant, recipe, [eater]),
  );
}

/** True if `variant` is worth offering in place of `recipe`. */
export function isBetterVariant(
  variant: CatalogRecipe,
  recipe: CatalogRecipe,
  eaters: readonly EaterProfile[],
): boolean {
  return (
    hasFewerConflicts(variant, recipe, eaters) &&
    listBeneficiaries(variant, recipe, eaters).length > 0
  );
}
