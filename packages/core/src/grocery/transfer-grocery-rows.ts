import type { SyncedRow } from '../rows/synced-row.ts';
import { listActiveRows, type Table } from '../rows/table.ts';
import type { LocalDateTime } from '../time/local-date-time.ts';
import { isChecked } from './check-state.ts';
import type { FoodSettings, GroceryRows } from './grocery-rows.ts';

type RowLists<Tables> = {
  [Name in keyof Tables]: Tables[Name] extends Table<infer Row extends SyncedRow> ? Row[] : never;
};

/** `target` keeps each setting that it has. */
function mergeFoodSettings(source: FoodSettings, target: FoodSettings = source): FoodSettings {
  return {
    ...target,
    aisle: target.aisle ?? source.aisle,
    displayName: target.displayName ?? source.displayName,
    note: [...new Set([target.note, source.note])].filter(Boolean).join(', ') || null,
    isAlwaysInStock: target.isAlwaysInStock ?? source.isAlwaysInStock,
    minimumQuantity:
      (target.minimumQuantity?.lastNeededDate ?? '') >=
      (source.minimumQuantity?.lastNeededDate ?? '')
        ? target.minimumQuantity
        : source.minimumQuantity,
  };
}

/**
 * Returns the rows that add the plan and the list of `source` to those of `target`. They keep their
 * ids, so an edit that is still queued on a device finds its row after any number of transfers.
 */
export function transferGroceryRows(
  source: GroceryRows,
  target: GroceryRows,
  transferredAt: LocalDateTime,
): RowLists<GroceryRows> {
  // Both scopes have a purchase if a member's check arrived after they had left.
  const checkedIds = new Set(
    listActiveRows(target.purchases).flatMap((row) => (isChecked(row) ? row.id : [])),
  );
  return {
    planEntries: listActiveRows(source.planEntries).map((entry) => ({ ...entry, transferredAt })),
    purchases: listActiveRows(source.purchases)
      .filter(({ id }) => !checkedIds.has(id))
      .map((purchase) => ({ ...purchase, transferredAt })),
    manualItems: listActiveRows(source.manualItems),
    foodSettings: listActiveRows(source.foodSettings).map((settings) =>
      mergeFoodSettings(settings, target.foodSettings.get(settings.id)),
    ),
    listSettings: listActiveRows(source.listSettings).filter(
      ({ id }) => !target.listSettings.has(id),
    ),
  };
}
