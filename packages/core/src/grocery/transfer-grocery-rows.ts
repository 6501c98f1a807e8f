import type { SyncedRow } from '../rows/synced-row.ts';
import { listActiveRows, type Table } from '../rows/table.ts';
import type { LocalDateTime } from '../time/local-date-time.ts';
import type { FoodSettings, GroceryRows } from './grocery-rows.ts';

const SCOPE_ID_PREFIX_LENGTH = 8;

export interface RowTransfer {
  sourceScopeId: string;
  transferredAt: LocalDateTime;
}

type RowLists<Tables> = {
  [Name in keyof Tables]: Tables[Name] extends Table<infer Row extends SyncedRow> ? Row[] : never;
};

/** Purchase ids are derived, so two scopes may use one id for different purchases. */
export function getTransferredId(id: string, sourceScopeId: string): string {
  return `${sourceScopeId.slice(0, SCOPE_ID_PREFIX_LENGTH)}/${id}`;
}

/** Prefixes `id` until `table` lacks it, so that a transfer replaces none of its rows. */
function getUnusedId(table: Table<SyncedRow>, id: string, sourceScopeId: string): string {
  return table.has(id)
    ? getUnusedId(table, getTransferredId(id, sourceScopeId), sourceScopeId)
    : id;
}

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

/** Returns the rows that add the plan and the list of `source` to those of `target`. */
export function transferGroceryRows(
  source: GroceryRows,
  target: GroceryRows,
  { sourceScopeId, transferredAt }: RowTransfer,
): RowLists<GroceryRows> {
  return {
    planEntries: listActiveRows(source.planEntries).map((entry) => ({ ...entry, transferredAt })),
    purchases: listActiveRows(source.purchases).map((purchase) => ({
      ...purchase,
      id: getUnusedId(
        target.purchases,
        getTransferredId(purchase.id, sourceScopeId),
        sourceScopeId,
      ),
      transferredAt,
    })),
    // An item that was a recipe's ingredient in format 1 has a derived id too.
    manualItems: listActiveRows(source.manualItems).map((item) => ({
      ...item,
      id: getUnusedId(target.manualItems, item.id, sourceScopeId),
    })),
    foodSettings: listActiveRows(source.foodSettings).map((settings) =>
      mergeFoodSettings(settings, target.foodSettings.get(settings.id)),
    ),
    listSettings: listActiveRows(source.listSettings).filter(
      ({ id }) => !target.listSettings.has(id),
    ),
  };
}
