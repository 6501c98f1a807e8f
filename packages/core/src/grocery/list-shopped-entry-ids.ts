import { isUpcoming, listPlanGroups } from '../plan/plan-groups.ts';
import { listActiveRows } from '../rows/table.ts';
import type { CalendarDate } from '../time/calendar-date.ts';
import { getDatePart } from '../time/local-date-time.ts';
import { listCheckValues } from './check-state.ts';
import { deriveDemand, type Need, type RecipeResolver } from './demand.ts';
import type { GroceryRows, Purchase } from './grocery-rows.ts';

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
  const purchasesByFoodKey = Map.groupBy(listActiveRows(purchases), ({ foodKey }) => foodKey);
  const groups = listPlanGroups(planEntries).filter((group) => isUpcoming(group, today));
  const purchasedNeeds = deriveDemand(groups, resolveRecipe, today).upcomingNeeds.filter((need) =>
    purchasesByFoodKey.get(need.foodKey)?.some((purchase) => isPurchasedFor(purchase, need)),
  );
  return [...new Set(purchasedNeeds.map((need) => need.group.id))];
}
