import type { CheckableRow } from '../grocery/check-state.ts';
import type {
  FoodSettingsFields,
  ManualGroceryItem,
  Purchase,
  PurchaseDetails,
} from '../grocery/grocery-rows.ts';
import { roundUpCount } from '../grocery/item-amount.ts';
import { getListedFood } from '../grocery/recipe-needs.ts';
import { QUANTITY_EPSILON, sumQuantities } from '../products/stock-amount.ts';
import { getExpiryDate } from '../grocery/purchase-details.ts';
import { getProduct } from '../products/get-product.ts';
import type { Amount } from '../quantities/amount.ts';
import { toBaseAmount } from '../quantities/units.ts';
import { getLatestEditTime } from '../rows/synced-row.ts';
import type { CalendarDate } from '../time/calendar-date.ts';
import { getStartOfDate } from '../time/local-date-time.ts';
import type { Portion } from './list-portions.ts';
import type { Format1GroceryEntry } from './list-rows.ts';

export interface ListConversion {
  /** Prefixes the ids that another scope may have too. */
  scopeId: string;
  /** Entries before this date are past. */
  today: CalendarDate;
}

export interface ConvertedItem {
  foodKey: string;
  purchases: Purchase[];
  manualItems: ManualGroceryItem[];
  /** The additional unchecked items that there would be if `today` were past. */
  pendingItems: ManualGroceryItem[];
  minimumQuantity: FoodSettingsFields['minimumQuantity'];
}

function sumPortions(portions: Portion[]): number {
  return sumQuantities(
    portions.map(({ entry, quantity }) =>
      toBaseAmount({ quantity: quantity ?? 0, unit: entry.unit }),
    ),
  );
}

/** The fields and the check have time 0, so that every edit that a device still has queued applies. */
function createCheckableRow<Value>(
  id: string,
  entry: Format1GroceryEntry,
  value: Value | null,
): Omit<CheckableRow<Value>, 'isCleared'> {
  return {
    id,
    checks: value === null ? [] : [{ deviceId: 'format-1', editedAt: 0, value }],
    deleted: false,
    updatedBy: entry.updatedBy,
    createdAt: 0,
    editedAt: { checks: getLatestEditTime(entry) },
  };
}

function createManualItem(
  { entry, state }: Portion,
  amount: Amount | null,
  { scopeId, today }: ListConversion,
): ManualGroceryItem {
  const { source, packageSize, checkedQuantity, clearedQuantity } = entry;
  const hasUniqueId = source.type === 'manual' || source.type === 'plan';
  const id = hasUniqueId ? entry.id : `${scopeId}/${entry.id}`;
  const isRemainder =
    state !== 'cleared' && (clearedQuantity > 0 || (state === 'unchecked' && checkedQuantity > 0));
  return {
    ...createCheckableRow(
      isRemainder ? `${id}/${state}` : id,
      entry,
      state === 'unchecked' ? null : getStartOfDate(today),
    ),
    ...getListedFood(entry),
    amount: amount && source.type !== 'manual' ? roundUpCount(amount) : amount,
    packageSize,
    note: source.type === 'manual' ? source.note : null,
    isCleared: state === 'cleared',
  };
}

/**
 * Converts one item of the list. Its share for upcoming entries is derived in format 2, so only what
 * was bought or edited of it is kept. Every other share becomes a manual item.
 */
export function convertGroceryItem(
  itemKey: string,
  portions: [Portion, ...Portion[]],
  conversion: ListConversion,
): ConvertedItem {
  const { scopeId, today } = conversion;
  const [{ entry, state }] = portions;
  const food = getListedFood(entry);
  const { packageSize } = entry;
  const { unit } = toBaseAmount({ quantity: 1, unit: entry.unit });
  const plannedPortions = portions.filter(({ planEntry }) => planEntry && planEntry.date >= today);
  const otherPortions = portions.filter((portion) => !plannedPortions.includes(portion));
  const manualPortions = otherPortions.filter(({ entry: { source } }) =>
    state === 'cleared' ? source.type === 'manual' : source.type !== 'adjustment',
  );
  const typedAmount = portions
    .flatMap(({ entry: { source } }) => (source.type === 'adjustment' ? source.typedAmount : []))
    .at(-1);
  const lastNeededDate = plannedPortions
    .flatMap(({ planEntry }) => planEntry?.date ?? [])
    .sort()
    .at(-1);
  /** The part of the item's total that is above the need of upcoming entries. */
  const extraQuantity = sumPortions(otherPortions);

  function getAmount(quantity: number): Amount | null {
    if (quantity <= QUANTITY_EPSILON) return null;
    const isTyped =
      typedAmount && Math.abs(toBaseAmount(typedAmount).quantity - quantity) <= QUANTITY_EPSILON;
    return isTyped ? typedAmount : { quantity, unit };
  }

  function convertPortion(portion: Portion): ManualGroceryItem {
    const amount = portion.quantity
      ? { quantity: portion.quantity, unit: portion.entry.unit }
      : null;
    return createManualItem(portion, amount, conversion);
  }

  function convertEditedTotal(portion: Portion | undefined, quantity: number): ManualGroceryItem[] {
    const amount = getAmount(quantity);
    return portion && amount ? [createManualItem(portion, amount, conversion)] : [];
  }

  function listManualItems(): ManualGroceryItem[] {
    if (!typedAmount) return manualPortions.map(convertPortion);
    const portion =
      lastNeededDate || state === 'cleared'
        ? manualPortions[0]
        : (manualPortions[0] ?? portions[0]);
    return convertEditedTotal(portion, extraQuantity);
  }

  function listPendingItems(): ManualGroceryItem[] {
    const todayPortions = plannedPortions.filter(({ planEntry }) => planEntry?.date === today);
    if (!typedAmount) return todayPortions.map(convertPortion);
    // An edited total stays on the list with any other share.
    const hasOtherShare = lastNeededDate !== today || manualPortions.length > 0;
    return hasOtherShare ? [] : convertEditedTotal(todayPortions[0], sumPortions(portions));
  }

  const manualItems = listManualItems();
  const item: ConvertedItem = {
    foodKey: food.foodKey,
    manualItems,
    pendingItems: state === 'unchecked' ? listPendingItems() : [],
    purchases: [],
    minimumQuantity: null,
  };
  if (!lastNeededDate) return item;

  const editedQuantity = manualItems.length > 0 || !typedAmount ? 0 : extraQuantity;
  const plannedAmount = getAmount(sumPortions(plannedPortions) + Math.max(0, editedQuantity));
  const purchasedAmount =
    state === 'unchecked'
      ? getAmount(-editedQuantity)
      : plannedAmount && roundUpCount(plannedAmount);
  if (state !== 'unchecked' || purchasedAmount) {
    const purchasedAt = getStartOfDate(today);
    const expiryDate = getExpiryDate(purchasedAt, lastNeededDate, getProduct(food.foodKey));
    const isAmountTyped = purchasedAmount === typedAmount;
    const details: PurchaseDetails = {
      origin: state === 'unchecked' ? 'owned' : 'checked',
      amount: purchasedAmount,
      packageSize,
      isAmountTyped,
      purchasedAt,
      lastNeededDate,
      expiryDate,
    };
    item.purchases.push({
      ...createCheckableRow(`${scopeId}/${itemKey}`, entry, details),
      ...food,
      isCleared: state !== 'checked',
      depletedAt: null,
    });
  } else if (plannedAmount && editedQuantity > 0) {
    item.minimumQuantity = { amount: plannedAmount, packageSize, lastNeededDate };
  }
  return item;
}
