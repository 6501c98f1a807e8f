import type { ConsumptionRecord } from '../plan/plan-entry.ts';
import { isUpcoming, listPlanGroups } from '../plan/plan-groups.ts';
import type { PlanMutation } from '../plan/plan-mutations.ts';
import type { CatalogRecipe } from '../recipes/recipe.ts';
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

  function listAmounts(recipe: CatalogRecipe | undefined): ConsumptionRecord['amountsPerServing'] {
    return listAmountsPerServing(recipe).filter(({ foodKey }) => purchasedFoodKeys.has(foodKey));
  }

  return groups.flatMap((group): PlanMutation[] => {
    const amountsPerServing = listAmounts(change.resolvePreviousRecipe(group));
    const currentAmounts = listAmounts(change.resolveCurrentRecipe(group));
    const isUnchanged = JSON.stringify(amountsPerServing) === JSON.stringify(currentAmounts);
    if (amountsPerServing.length === 0 || isUnchanged) return [];
    const record = { consumedAt: group.consumedAt, amountsPerServing };
    return [{ type: 'recordConsumption', id: group.id, record }];
  });
}
