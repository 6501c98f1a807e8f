import type { CookSession } from '@weeknight/core/cooking/cook-session.ts';
import type { PlanGroup } from '@weeknight/core/plan/plan-groups.ts';
import { getLocalDateTime } from '@weeknight/core/time/local-date-time.ts';

/** Whether `session` cooks the recipe of the uncooked `group`, and started by the end of its date. */
export function isSessionOfGroup({ recipe, startedAt }: CookSession, group: PlanGroup): boolean {
  const { kind, recipeId, cookedAt, consumedAt } = group;
  return (
    kind === 'recipe' &&
    recipeId === recipe.id &&
    cookedAt === null &&
    getLocalDateTime(startedAt) <= consumedAt
  );
}
