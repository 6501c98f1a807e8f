import { buildConsumptionMutations } from '@weeknight/core/grocery/record-consumption.ts';
import { listPlanGroups } from '@weeknight/core/plan/plan-groups.ts';
import type { PlanMutation } from '@weeknight/core/plan/plan-mutations.ts';
import { getLatestEditTime } from '@weeknight/core/rows/synced-row.ts';
import { getCalendarDate } from '@weeknight/core/time/calendar-date.ts';
import type { ClientState } from '../context/client-state.ts';
import { selectRecipeResolver } from './select-grocery-list.ts';

/** Returns the time of each change by recipe id. Only an import's row tells when it changed. */
function findChangeTimes(
  previous: ClientState,
  current: ClientState,
  currentTime: number,
): Map<string, number> {
  const changeTimes = new Map<string, number>();
  if (previous.catalog !== current.catalog) {
    const currentRecipes = new Set(current.catalog);
    for (const recipe of previous.catalog)
      if (!currentRecipes.has(recipe)) changeTimes.set(recipe.id, currentTime);
  }
  if (previous.sharedRows.importedRecipes !== current.sharedRows.importedRecipes) {
    for (const [id, previousRow] of previous.sharedRows.importedRecipes) {
      const row = current.sharedRows.importedRecipes.get(id);
      if (row && row !== previousRow) changeTimes.set(id, getLatestEditTime(row));
    }
  }
  return changeTimes;
}

/** Keeps what consumed plan entries drew from the stock when their recipe changes between two states. */
export function buildRecipeChangeMutations(
  previous: ClientState,
  current: ClientState,
  currentTime: number,
): PlanMutation[] {
  const changeTimes = findChangeTimes(previous, current, currentTime);
  if (changeTimes.size === 0) return [];
  const plannedRecipeIds = new Set(
    listPlanGroups(current.sharedRows.planEntries).map((group) => group.recipeId),
  );
  const resolvePreviousRecipe = selectRecipeResolver(previous);
  const resolveCurrentRecipe = selectRecipeResolver(current);
  return [...changeTimes]
    .filter(([recipeId]) => plannedRecipeIds.has(recipeId))
    .flatMap(([recipeId, changeTime]) =>
      buildConsumptionMutations(current.sharedRows, {
        recipeId,
        changeDate: getCalendarDate(changeTime),
        resolvePreviousRecipe,
        resolveCurrentRecipe,
      }),
    );
}
