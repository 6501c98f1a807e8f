import { listPlanGroups } from '../plan/plan-groups.ts';
import { getProduct } from '../products/get-product.ts';
import type { LocalDateTime } from '../time/local-date-time.ts';
import { isChecked } from './check-state.ts';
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

/** Appends the first sequence number whose purchase is absent or void. */
export function getNextPurchaseId({ purchases }: GroceryRows, idPrefix: string): string {
  for (let sequenceNumber = 1; ; sequenceNumber += 1) {
    const id = `${idPrefix}/${sequenceNumber}`;
    const purchase = purchases.get(id);
    if (!purchase || !isChecked(purchase)) return id;
  }
}

/**
 * Records `itemAmount` as bought for `needs`. The id names the entry of the first, so two devices that
 * check one line write one row, and two that shop for different entries or scopes write two.
 */
export function buildPurchaseMutation(
  { food, needs }: Pick<FoodDemand, 'food' | 'needs'>,
  itemAmount: ItemAmount,
  origin: PurchaseDetails['origin'],
  { rows, now }: ActionContext,
): Extract<GroceryMutation, { type: 'recordPurchase' }> {
  const [firstNeed] = needs;
  const entryId = firstNeed?.group.id;
  const idPrefix = [food.foodKey, firstNeed?.amount?.unit, entryId, origin].join('/');
  const precedingEntryIds = listPlanGroups(rows.planEntries)
    .filter((group) => group.cookedAt !== null && group.consumedAt >= now)
    .map((group) => group.id);
  return {
    type: 'recordPurchase',
    id: getNextPurchaseId(rows, idPrefix),
    food,
    details: {
      ...buildPurchaseDetails(itemAmount, needs, now, getProduct(food.foodKey)),
      origin,
      entryId,
      precedingEntryIds,
    },
    isCleared: origin === 'owned',
  };
}
