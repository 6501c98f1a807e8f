import { AISLES, type Aisle } from '../ingredients/aisles.ts';
import type { ScopeRows } from '../sync/scope-rows.ts';
import { LIST_SETTINGS_ID } from './grocery-entry.ts';
import type { GroceryItem } from './grocery-item.ts';

/** Lists every aisle once: the saved order, then the aisles that it lacks. */
export function getAisleOrder({ listSettings }: Pick<ScopeRows, 'listSettings'>): Aisle[] {
  const savedOrder = listSettings.get(LIST_SETTINGS_ID)?.aisleOrder ?? [];
  return [...new Set([...savedOrder, ...AISLES])];
}

/**
 * Applies the aisle corrections, then sorts by aisle and name. All items of one food sort under the
 * same name, so they are adjacent even if they use different aliases.
 */
export function arrangeItems(items: GroceryItem[], rows: ScopeRows): GroceryItem[] {
  const aisleOrder = getAisleOrder(rows);
  const namesByFoodKey = new Map<string, string>();
  for (const item of items) {
    const name = item.name.toLowerCase();
    const otherName = namesByFoodKey.get(item.foodKey);
    if (otherName === undefined || name < otherName) namesByFoodKey.set(item.foodKey, name);
  }

  return items
    .map((item) => {
      const aisle = rows.aisleCorrections.get(item.foodKey)?.aisle ?? item.aisle;
      return {
        item: aisle === item.aisle ? item : { ...item, aisle },
        aisleIndex: aisleOrder.indexOf(aisle),
        sortKey: `${namesByFoodKey.get(item.foodKey)}\n${item.id}`,
      };
    })
    .sort(
      (left, right) =>
        left.aisleIndex - right.aisleIndex || (left.sortKey < right.sortKey ? -1 : 1),
    )
    .map(({ item }) => item);
}
