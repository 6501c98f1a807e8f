import { toBaseAmount } from '../quantities/units.ts';
import type { GroceryEntryFields } from './grocery-entry.ts';

/** Returns `g` for a mass, `ml` for a volume, and any other unit unchanged. */
export function getBaseUnit(unit: string | null): string | null {
  return toBaseAmount({ quantity: 1, unit }).unit;
}

/** Entries with equal merge keys have quantities that can be added. */
export function getMergeKey({
  foodKey,
  unit,
  packageSize,
}: Pick<GroceryEntryFields, 'foodKey' | 'unit' | 'packageSize'>): string {
  const key = `${foodKey}:${getBaseUnit(unit) ?? 'count'}`;
  if (!packageSize) return key;
  const baseSize = toBaseAmount(packageSize);
  return `${key}:${baseSize.quantity.toFixed(1)}${baseSize.unit ?? ''}`;
}
