import type { CatalogRecipe, StrategyName } from '@weeknight/core/recipes/recipe.ts';
import { router } from 'expo-router';
import { openPaywall } from '../paywall/open-paywall.ts';

interface RecipeParameters {
  strategy?: StrategyName;
  planEntryId?: string;
}

/** Opens Recipe Detail, by way of the Paywall if `recipe` requires an entitlement. */
export function openRecipe(
  recipe: CatalogRecipe,
  { strategy, planEntryId }: RecipeParameters = {},
): void {
  const query = new URLSearchParams({
    ...(strategy && { strategy }),
    ...(planEntryId && { planEntryId }),
  });
  const path = `/recipe/${recipe.id}?${query.toString()}`;
  if (recipe.requiresEntitlement) openPaywall(path);
  else router.push(path);
}
