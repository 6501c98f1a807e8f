import type { Table } from '../rows/table.ts';
import {
  createRow,
  updateField,
  updateRow,
  updateRowById,
  type EditContext,
} from '../rows/synced-row.ts';
import { SECOND_MS } from '../time/durations.ts';
import type { Aisle } from '../ingredients/aisles.ts';
import {
  LIST_SETTINGS_ID,
  type AisleCorrection,
  type GroceryEntry,
  type GroceryEntryFields,
  type ListSettings,
} from './grocery-entry.ts';

/** A check wins over another device's uncheck that is at most this much later. */
const CHECK_PRIORITY_WINDOW_MS = 5 * SECOND_MS;

export function addGroceryEntries(
  table: Table<GroceryEntry>,
  { entries }: { entries: GroceryEntryFields[] },
  context: EditContext,
): GroceryEntry[] {
  const groceryEntries = entries.map((fields): GroceryEntry => {
    const existingEntry = table.get(fields.id);
    if (!existingEntry)
      return createRow({ ...fields, checks: [], checkedQuantity: 0, clearedQuantity: 0 }, context);
    return updateRow(
      updateField<GroceryEntry>(existingEntry, 'source', fields, context),
      { deleted: false },
      context,
    );
  });
  return groceryEntries;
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
  table: Table<GroceryEntry>,
  { entries }: { entries: { id: string; checkedQuantity: number }[] },
  context: EditContext,
): GroceryEntry[] {
  const groceryEntries = entries.flatMap(({ id, checkedQuantity }) => {
    const entry = table.get(id);
    return entry ? [recordCheck(entry, checkedQuantity, context)] : [];
  });
  return groceryEntries;
}

export function setGroceryEntriesCleared(
  table: Table<GroceryEntry>,
  { entries }: { entries: { id: string; clearedQuantity: number }[] },
  context: EditContext,
): GroceryEntry[] {
  return entries.flatMap(({ id, clearedQuantity }) =>
    updateRowById(table, id, { clearedQuantity }, context),
  );
}

export function setGroceryEntriesDeleted(
  table: Table<GroceryEntry>,
  { ids, deleted }: { ids: string[]; deleted: boolean },
  context: EditContext,
): GroceryEntry[] {
  return ids.flatMap((id) => updateRowById(table, id, { deleted }, context));
}

export function setFoodAisle(
  table: Table<AisleCorrection>,
  { foodKey, aisle }: { foodKey: string; aisle: Aisle },
  context: EditContext,
): AisleCorrection[] {
  const correction = table.get(foodKey) ?? createRow({ id: foodKey, aisle }, context);
  return [updateRow(correction, { aisle }, context)];
}

export function setAisleOrder(
  table: Table<ListSettings>,
  { aisleOrder }: { aisleOrder: Aisle[] },
  context: EditContext,
): ListSettings[] {
  const settings =
    table.get(LIST_SETTINGS_ID) ?? createRow({ id: LIST_SETTINGS_ID, aisleOrder }, context);
  return [updateRow(settings, { aisleOrder }, context)];
}
