import type { Product } from './product.ts';
import type { Amount } from '../quantities/amount.ts';
import { convertAmount, toBaseAmount } from '../quantities/units.ts';

/** Remainders below this are floating-point error. */
export const QUANTITY_EPSILON = 1e-6;

/** An amount as written: "2 (15 oz) cans" has an `amount` of 2 cans and a `packageSize` of 15 oz. */
export interface PackagedAmount {
  amount: Amount | null;
  packageSize: Amount | null;
}

function getGramsPerUnit(unit: string | null, product: Product): number | undefined {
  if (unit !== 'ml') return product.gramsPerUnit[unit ?? 'count'];
  const gramsPerCup = product.gramsPerUnit.cup;
  return gramsPerCup && gramsPerCup * convertAmount({ quantity: 1, unit }, 'cup').quantity;
}

/**
 * Converts to the unit in which demand and stock are compared: `g` if the weight is known, otherwise
 * `ml` for a volume, otherwise the unit as written.
 */
export function toStockAmount(
  amount: Amount,
  packageSize: Amount | null,
  product: Product,
): Amount {
  const { quantity, unit } = toBaseAmount(
    packageSize ? { ...packageSize, quantity: amount.quantity * packageSize.quantity } : amount,
  );
  const gramsPerUnit = getGramsPerUnit(unit, product);
  return gramsPerUnit ? { quantity: quantity * gramsPerUnit, unit: 'g' } : { quantity, unit };
}

/** Converts `stockQuantity` to `unit`, which must have the same stock unit. */
export function fromStockQuantity(
  stockQuantity: number,
  unit: string | null,
  packageSize: Amount | null,
  product: Product,
): Amount {
  const unitSize = toStockAmount({ quantity: 1, unit }, packageSize, product).quantity;
  return { quantity: stockQuantity / unitSize, unit };
}

export function findStockAmount(
  { amount, packageSize }: PackagedAmount,
  product: Product,
): Amount | null {
  return amount && toStockAmount(amount, packageSize, product);
}

export function sumQuantities(amounts: (Amount | null)[]): number {
  return amounts.reduce((sum, amount) => sum + (amount?.quantity ?? 0), 0);
}

/** Groups `values` by stock unit. Those without an amount join the first group. */
export function groupByStockUnit<Value>(
  values: Value[],
  getStockAmount: (value: Value) => Amount | null,
): Value[][] {
  const amounts = values.map(getStockAmount);
  const firstAmount = amounts.find((amount) => amount !== null);
  return [
    ...Map.groupBy(values, (_value, index) => (amounts[index] ?? firstAmount)?.unit).values(),
  ];
}
