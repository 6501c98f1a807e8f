import type { PlanGroup } from '../plan/plan-groups.ts';
import { listRecipeGroups } from '../plan/plan-queries.ts';
import { getLocalDateTime } from '../time/local-date-time.ts';
import type { CookSession } from './cook-session.ts';

/** Whether any member has marked the recipe of `session` as cooked since the session started. */
export function wasMarkedCooked(
  { recipe, startedAt }: CookSession,
  groups: readonly PlanGroup[],
): boolean {
  return listRecipeGroups(groups, recipe.id).some(
    ({ cookedAt }) => cookedAt !== null && cookedAt >= getLocalDateTime(startedAt),
  );
}
