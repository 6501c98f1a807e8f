import type { Amount } from '../quantities/amount.ts';
import { convertAmount, isMeasuringUnit, toBaseAmount } from '../quantities/units.ts';
import { QUANTITY_EPSILON } from './entry-portions.ts';
import type { EntryPortion, ItemDescription } from './grocery-item.ts';

function getBaseQuantity({ entry, quantity }: EntryPortion): number {
  return toBaseAmount({ quantity: quantity ?? 0, unit: entry.unit }).quantity;
}

/**
 * Sums `portions` in their base unit. A negative adjustment subtracts at most what its
 * `adjustedEntryIds` contribute, so it never reduces an entry that was added later.
 */
export function sumBaseQuantities(portions: EntryPortion[]): number {
  const quantitiesById = new Map<string, number>();
  for (const portion of portions) {
    quantitiesById.set(portion.entry.id, Math.max(0, getBaseQuantity(portion)));
  }
  for (const portion of portions) {
    const { source } = portion.entry;
    if (source.type !== 'adjustment' || source.quantity >= 0) continue;
    let remainder = -getBaseQuantity(portion);
    for (const id of source.adjustedEntryIds) {
      const quantity = quantitiesById.get(id) ?? 0;
      quantitiesById.set(id, Math.max(0, quantity - remainder));
      remainder = Math.max(0, remainder - quantity);
    }
  }
  let sum = 0;
  for (const quantity of quantitiesById.values()) sum += quantity;
  return sum;
}

function getTypedAmount({ entry: { source, unit } }: EntryPortion): Amount | null {
  if (source.type === 'adjustment') return source.typedAmount;
  if (source.type !== 'manual' || source.quantity === null) return null;
  return { quantity: source.quantity, unit };
}

/** Finds the first typed amount that still equals the total, `baseQuantity`. */
function findTypedTotal(portions: EntryPortion[], baseQuantity: number): Amount | null {
  for (const portion of portions) {
    const amount = getTypedAmount(portion);
    if (amount && Math.abs(toBaseAmount(amount).quantity - baseQuantity) < QUANTITY_EPSILON) {
      return amount;
    }
  }
  return null;
}

/** Keeps a unit that all portions share, and keeps a sum of spoons in spoons. */
function selectUnit(portions: EntryPortion[], baseUnit: string | null): string | null {
  const units = portions
    .filter((portion) => portion.quantity !== null)
    .map((portion) => (getTypedAmount(portion) ?? portion.entry).unit);
  if (units.every((unit) => unit === units[0])) return units[0] ?? baseUnit;
  return units.every((unit) => unit === 'tsp' || unit === 'tbsp') ? 'tsp' : baseUnit;
}

/** Returns the total of `portions`, which are in naming order and convertible to `baseUnit`. */
export function sumPortions(
  portions: EntryPortion[],
  baseUnit: string | null,
): Pick<ItemDescription, 'amount' | 'isAmountTyped'> {
  const quantity = sumBaseQuantities(portions);
  if (quantity <= QUANTITY_EPSILON) return { amount: null, isAmountTyped: false };

  const typedAmount = findTypedTotal(portions, quantity);
  if (typedAmount) return { amount: typedAmount, isAmountTyped: true };

  const amount = isMeasuringUnit(baseUnit)
    ? convertAmount({ quantity, unit: baseUnit }, selectUnit(portions, baseUnit))
    : { quantity: Math.ceil(quantity - QUANTITY_EPSILON), unit: baseUnit };
  return { amount, isAmountTyped: false };
}
