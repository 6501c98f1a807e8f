import { isUpcoming, listPlanGroups, type PlanGroup } from '../plan/plan-groups.ts';
import type { PlanMutation } from '../plan/plan-mutations.ts';
import { listActiveRows } from '../rows/table.ts';
import type { CalendarDate } from '../time/calendar-date.ts';
import {
  findConsumptionRecord,
  isListedRecipe,
  listAmountsPerServing,
  type RecipeResolver,
} from './demand.ts';
import type { GroceryRows } from './grocery-rows.ts';

export interface RecipeChange {
  recipeId: string;
  /** The date on which the recipe was edited, deleted or restricted. */
  changeDate: CalendarDate;
  resolvePreviousRecipe: RecipeResolver;
  resolveCurrentRecipe: RecipeResolver;
}

/**
 * Records what the consumed entries of a recipe needed before it changed, so that their draws on the
 * stock stay the same. Only foods that were bought are recorded, so a record reveals no further
 * ingredient of a signature recipe.
 */
export function buildConsumptionMutations(rows: GroceryRows, change: RecipeChange): PlanMutation[] {
  const groups = listPlanGroups(rows.planEntries).filter(
    (group) =>
      group.recipeId === change.recipeId &&
      isListedRecipe(group) &&
      !isUpcoming(group, change.changeDate) &&
      !findConsumptionRecord(group),
  );
  if (groups.length === 0) return [];
  const purchasedFoodKeys = new Set(listActiveRows(rows.purchases).map(({ foodKey }) => foodKey));

  return groups.flatMap((group: PlanGroup): PlanMutation[] => {
    const [previousAmounts = [], currentAmounts] = [
      change.resolvePreviousRecipe,
      change.resolveCurrentRecipe,
    ].map((resolveRecipe) =>
      listAmountsPerServing(resolveRecipe(group)).filter(({ foodKey }) =>
        purchasedFoodKeys.has(foodKey),
      ),
    );
    if (
      previousAmounts.length === 0 ||
      JSON.stringify(previousAmounts) === JSON.stringify(currentAmounts)
    )
      return [];
    const record = { consumedAt: group.consumedAt, amountsPerServing: previousAmounts };
    return [{ type: 'recordConsumption', id: group.id, record }];
  });
}
