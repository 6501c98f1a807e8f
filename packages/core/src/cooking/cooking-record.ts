import type { PlanGroup } from '../plan/plan-groups.ts';
import type { StrategyName } from '../recipes/recipe.ts';
import type { CalendarDate } from '../time/calendar-date.ts';
import { getDatePart } from '../time/local-date-time.ts';

/** A plan group that was marked cooked. */
export interface CookingRecord {
  id: string;
  recipeId: string;
  /** The title when the recipe was cooked. */
  recipeTitle: string | null;
  strategyName: StrategyName;
  servings: number;
  cookedDate: CalendarDate;
}

/** Lists the cooked ones among `groups`, newest first. */
export function listCookingRecords(groups: readonly PlanGroup[]): CookingRecord[] {
  return groups
    .flatMap(({ id, recipeId, text, strategy, servings, cookedAt }) => {
      if (cookedAt === null || recipeId === null) return [];
      const cookedDate = getDatePart(cookedAt);
      return { id, recipeId, recipeTitle: text, strategyName: strategy, servings, cookedDate };
    })
    .reverse();
}
