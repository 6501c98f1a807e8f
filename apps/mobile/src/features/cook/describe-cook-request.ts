import type { CookRequest } from '@weeknight/core/cooking/cook-session.ts';
import { STRATEGY_LABELS } from '@weeknight/core/recipes/recipe.ts';
import { formatCount } from '@weeknight/core/text/format-text.ts';

/** Produces "Quickest · 4 servings". */
export function describeCookRequest({
  strategyName,
  servings,
}: Omit<CookRequest, 'recipe'>): string {
  return `${STRATEGY_LABELS[strategyName]} · ${formatCount(servings, 'serving')}`;
}
