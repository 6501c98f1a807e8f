import {
  applySubstitutions,
  getOriginalRecipe,
} from '@weeknight/core/eaters/apply-substitutions.ts';
import type { CatalogRecipe } from '@weeknight/core/recipes/recipe.ts';
import { parseSubstitutions } from '@weeknight/core/substitutions/substitution.ts';
import { useLocalSearchParams } from 'expo-router';

/** Returns `recipe` with the route's `substitutions` parameter, or undefined if the route has none. */
export function useRouteVariant(recipe: CatalogRecipe | undefined): CatalogRecipe | undefined {
  const { substitutions } = useLocalSearchParams<{ substitutions?: string }>();
  if (typeof substitutions !== 'string' || !recipe || recipe.requiresEntitlement) return undefined;
  const { ingredients } = getOriginalRecipe(recipe);
  return applySubstitutions(recipe, parseSubstitutions(substitutions, ingredients));
}
