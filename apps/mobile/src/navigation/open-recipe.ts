import type { CatalogRecipe, StrategyName } from '@weeknight/core/recipes/recipe.ts';
import {
  listSubstitutions,
  serializeSubstitutions,
} from '@weeknight/core/substitutions/substitution.ts';
import { router } from 'expo-router';
import { openPaywall } from './open-paywall.ts';

interface RecipeParameters {
  strategy?: StrategyName;
  planEntryId?: string;
}

/** Opens Recipe Detail, by way of the Paywall if `recipe` requires an entitlement. */
export function openRecipe(
  recipe: CatalogRecipe,
  { strategy, planEntryId }: RecipeParameters = {},
): void {
  const substitutions = listSubstitutions(recipe);
  const query = new URLSearchParams({
    ...(strategy && { strategy }),
    ...(planEntryId && { planEntryId }),
    // A filter can adapt a card further than the household's eaters do.
    ...(!planEntryId &&
      substitutions.length > 0 && { substitutions: serializeSubstitutions(substitutions) }),
  });
  const path = `/recipe/${recipe.id}?${query.toString()}`;
  if (recipe.requiresEntitlement) openPaywall(path);
  else router.push(path);
}
