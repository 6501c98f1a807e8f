import type { PlanEntryFields } from '@weeknight/core/plan/plan-entry.ts';
import type { Mutation } from '@weeknight/core/sync/mutation.ts';

/** A Tuesday. With the fake locale its week is January 10 to 16. */
export const TODAY = '2027-01-12';
export const TOMORROW = '2027-01-13';
export const CURRENT_TIME = Date.parse(`${TODAY}T17:48`);
export const NEXT_WEEK_START = '2027-01-17';

/** Adds a locked entry whose id is `entry-<date>`. */
export function buildAddMutation(
  date: string | null,
  recipeId: string | null,
  overrides: Partial<PlanEntryFields> = {},
): Mutation {
  return {
    type: 'addPlanEntry',
    entry: {
      id: `entry-${date}`,
      date,
      kind: 'recipe',
      recipeId,
      text: null,
      strategy: 'quickest',
      servings: 4,
      nightLoad: 'manual',
      locked: true,
      isListed: true,
      excludedFoodKeys: [],
      substitutions: [],
      plannedAt: `${TODAY}T09:00:00`,
      cookedAt: null,
      ...overrides,
    },
  };
}
