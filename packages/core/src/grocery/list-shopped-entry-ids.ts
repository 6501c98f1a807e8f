import { isUpcoming, listPlanGroups } from '../plan/plan-groups.ts';
import { listActiveRows } from '../rows/table.ts';
import type { CalendarDate } from '../time/calendar-date.ts';
import { getDatePart } from '../time/local-date-time.ts';
import { listCheckValues } from './check-state.ts';
import { listGroupNeeds, type Need, type RecipeResolver } from './demand.ts';
import { groupByFoodKey, type GroceryRows, type Purchase } from './grocery-rows.ts';

/** Stock from before the entry was planned, such as a bottle of soy sauce, was not bought for it. */
function isPurchasedFor(purchase: Purchase, { group }: Need): boolean {
  return listCheckValues(purchase).some(
    ({ purchasedAt, lastNeededDate }) =>
      purchasedAt >= group.plannedAt && lastNeededDate >= getDatePart(group.consumedAt),
  );
}

/** Lists the `id` of each upcoming group for which at least one food was bought. */
export function listShoppedEntryIds(
  { planEntries, purchases }: Pick<GroceryRows, 'planEntries' | 'purchases'>,
  resolveRecipe: RecipeResolver,
  today: CalendarDate,
): string[] {
  const purchasesByFoodKey = groupByFoodKey(listActiveRows(purchases));
  const isPurchased = (need: Need): boolean =>
    (purchasesByFoodKey.get(need.foodKey) ?? []).some((purchase) => isPurchasedFor(purchase, need));
  return listPlanGroups(planEntries)
    .filter((group) => isUpcoming(group, today))
    .filter((group) => listGroupNeeds(group, resolveRecipe, today).some(isPurchased))
    .map((group) => group.id);
}
