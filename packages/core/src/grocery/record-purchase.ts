import { listPlanGroups } from '../plan/plan-groups.ts';
import { getProduct } from '../products/get-product.ts';
import { listActiveRows, listRowsByIds } from '../rows/table.ts';
import type { LocalDateTime } from '../time/local-date-time.ts';
import { isChecked, listCheckValues } from './check-state.ts';
import type { FoodDemand } from './grocery-item.ts';
import type { GroceryMutation } from './grocery-mutations.ts';
import type { GroceryRows, PurchaseDetails } from './grocery-rows.ts';
import type { ItemAmount } from './item-amount.ts';
import { buildPurchaseDetails } from './purchase-details.ts';

/** The device's rows and local time when the user acts. */
export interface ActionContext {
  rows: GroceryRows;
  now: LocalDateTime;
}

function appendSequenceNumber(prefix: string, isUsed: (key: string) => boolean): string {
  let sequenceNumber = 1;
  while (isUsed(`${prefix}/${sequenceNumber}`)) sequenceNumber += 1;
  return `${prefix}/${sequenceNumber}`;
}

/** Appends the first sequence number whose purchase is absent or void. */
export function getNextPurchaseId({ purchases }: GroceryRows, idPrefix: string): string {
  return appendSequenceNumber(idPrefix, (id) => listRowsByIds(purchases, [id]).some(isChecked));
}

/** Appends the first sequence number that no check of the food has. */
function getNextItemKey({ purchases }: GroceryRows, foodKey: string, keyPrefix: string): string {
  const checks = listActiveRows(purchases)
    .filter((purchase) => purchase.foodKey === foodKey)
    .flatMap(listCheckValues);
  return appendSequenceNumber(keyPrefix, (key) => checks.some(({ itemKey }) => itemKey === key));
}

/**
 * Records `itemAmount` as bought for `needs`. The id names the entry of the first, which makes it
 * unique across scopes. Devices that each planned that entry write two rows with one `itemKey`.
 */
export function buildPurchaseMutation(
  { food, needs }: Pick<FoodDemand, 'food' | 'needs'>,
  itemAmount: ItemAmount,
  origin: PurchaseDetails['origin'],
  { rows, now }: ActionContext,
): Extract<GroceryMutation, { type: 'recordPurchase' }> {
  const [firstNeed] = needs;
  const { id: entryId, date, recipeId } = firstNeed?.group ?? {};
  const unit = firstNeed?.amount?.unit;
  const precedingEntryIds = listPlanGroups(rows.planEntries)
    .filter((group) => group.cookedAt !== null && group.consumedAt >= now)
    .map((group) => group.id);
  return {
    type: 'recordPurchase',
    id: getNextPurchaseId(rows, [food.foodKey, unit, entryId, origin].join('/')),
    food,
    details: {
      ...buildPurchaseDetails(itemAmount, needs, now, getProduct(food.foodKey)),
      origin,
      entryId,
      itemKey: getNextItemKey(rows, food.foodKey, [unit, date, recipeId, origin].join('/')),
      precedingEntryIds,
    },
    isCleared: origin === 'owned',
  };
}
