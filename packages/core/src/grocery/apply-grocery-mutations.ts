import type { Mutation } from '../sync/mutation.ts';
import type { RowChanges, ScopeRows } from '../sync/scope-rows.ts';
import {
  createRow,
  updateField,
  updateRow,
  updateRowById,
  type EditContext,
} from '../sync/synced-row.ts';
import { SECOND_MS } from '../time/durations.ts';
import { LIST_SETTINGS_ID, type GroceryEntry } from './grocery-entry.ts';

/** A check wins over another device's uncheck that is at most this much later. */
const CHECK_PRIORITY_WINDOW_MS = 5 * SECOND_MS;

export function addGroceryEntries(
  rows: ScopeRows,
  { entries }: Mutation<'addGroceryEntries'>,
  context: EditContext,
): RowChanges {
  const groceryEntries = entries.map((fields): GroceryEntry => {
    const existingEntry = rows.groceryEntries.get(fields.id);
    if (!existingEntry)
      return createRow({ ...fields, checks: [], checkedQuantity: 0, clearedQuantity: 0 }, context);
    return updateRow(
      updateField<GroceryEntry>(existingEntry, 'source', fields, context),
      { deleted: false },
      context,
    );
  });
  return { groceryEntries };
}

/**
 * Keeps each device's latest check within the priority window of the newest one and takes the
 * largest quantity, so the result does not depend on the order of arrival.
 */
function recordCheck(
  entry: GroceryEntry,
  checkedQuantity: number,
  context: EditContext,
): GroceryEntry {
  const { deviceId, editedAt } = context;
  const previousCheck = entry.checks.find((check) => check.deviceId === deviceId);
  if (previousCheck && previousCheck.editedAt > editedAt) return entry;

  const newestTime = Math.max(editedAt, entry.editedAt.checks ?? 0);
  const checks = [
    ...entry.checks.filter((check) => check.deviceId !== deviceId),
    { deviceId, checkedQuantity, editedAt },
  ].filter((check) => newestTime - check.editedAt <= CHECK_PRIORITY_WINDOW_MS);
  return {
    ...entry,
    checks,
    checkedQuantity: Math.max(0, ...checks.map((check) => check.checkedQuantity)),
    updatedBy: editedAt === newestTime ? context.userId : entry.updatedBy,
    editedAt: { ...entry.editedAt, checks: newestTime },
  };
}

export function setGroceryEntriesChecked(
  rows: ScopeRows,
  { entries }: Mutation<'setGroceryEntriesChecked'>,
  context: EditContext,
): RowChanges {
  const groceryEntries = entries.flatMap(({ id, checkedQuantity }) => {
    const entry = rows.groceryEntries.get(id);
    return entry ? [recordCheck(entry, checkedQuantity, context)] : [];
  });
  return { groceryEntries };
}

export function setGroceryEntriesCleared(
  rows: ScopeRows,
  { entries }: Mutation<'setGroceryEntriesCleared'>,
  context: EditContext,
): RowChanges {
  return {
    groceryEntries: entries.flatMap(({ id, clearedQuantity }) =>
      updateRowById(rows.groceryEntries, id, { clearedQuantity }, context),
    ),
  };
}

export function setGroceryEntriesDeleted(
  rows: ScopeRows,
  { ids, deleted }: Mutation<'setGroceryEntriesDeleted'>,
  context: EditContext,
): RowChanges {
  return {
    groceryEntries: ids.flatMap((id) =>
      updateRowById(rows.groceryEntries, id, { deleted }, context),
    ),
  };
}

export function setFoodAisle(
  rows: ScopeRows,
  { foodKey, aisle }: Mutation<'setFoodAisle'>,
  context: EditContext,
): RowChanges {
  const correction =
    rows.aisleCorrections.get(foodKey) ?? createRow({ id: foodKey, aisle }, context);
  return { aisleCorrections: [updateRow(correction, { aisle }, context)] };
}

export function setAisleOrder(
  rows: ScopeRows,
  { aisleOrder }: Mutation<'setAisleOrder'>,
  context: EditContext,
): RowChanges {
  const settings =
    rows.listSettings.get(LIST_SETTINGS_ID) ??
    createRow({ id: LIST_SETTINGS_ID, aisleOrder }, context);
  return { listSettings: [updateRow(settings, { aisleOrder }, context)] };
}
