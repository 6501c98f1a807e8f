import type { CookRequest } from '@weeknight/core/cooking/cook-session.ts';
import { STRATEGY_LABELS } from '@weeknight/core/recipes/recipe.ts';

/** Produces "Quickest · 4 servings". */
export function describeCookRequest({
  strategyName,
  servings,
}: Omit<CookRequest, 'recipe'>): string {
  return `${STRATEGY_LABELS[strategyName]} · ${servings} ${servings === 1 ? 'serving' : 'servings'}`;
}
