import type { Aisle } from '../foods/aisles.ts';
import type { PlanEntryFields } from '../plan/plan-entry.ts';
import type { Amount } from '../quantities/amount.ts';
import { createRow, updateRow, type EditContext, type SyncedRow } from '../rows/synced-row.ts';
import type { CalendarDate } from '../time/calendar-date.ts';

type Format1PlanFields = Pick<
  PlanEntryFields,
  'id' | 'kind' | 'recipeId' | 'strategy' | 'servings' | 'nightLoad' | 'locked'
> & { date: CalendarDate };

export type Format1PlanEntry = Format1PlanFields & SyncedRow;

interface Format1GroceryFields {
  id: string;
  name: string;
  foodKey: string;
  aisle: Aisle;
  unit: string | null;
  packageSize: Amount | null;
  source:
    | { type: 'plan'; planEntryId: string; quantityPerServing: number | null }
    | { type: 'recipe'; quantity: number | null }
    | { type: 'manual'; quantity: number | null; note: string | null }
    /** The signed difference that made an item's total equal `typedAmount`. */
    | { type: 'adjustment'; quantity: number; typedAmount: Amount };
}

/** One amount from one source. */
export interface Format1GroceryEntry extends Format1GroceryFields, SyncedRow {
  /** It includes `clearedQuantity`. */
  checkedQuantity: number;
  clearedQuantity: number;
}

/** The plan and the grocery list in format 1. */
export interface Format1ListRows {
  planEntries: Format1PlanEntry[];
  groceryEntries: Format1GroceryEntry[];
  /** The id is the food key. */
  aisleCorrections: (SyncedRow & { aisle: Aisle })[];
}

export type Format1ListMutation =
  | { type: 'addGroceryEntries'; entries: Format1GroceryFields[] }
  | { type: 'setGroceryEntriesChecked'; entries: { id: string; checkedQuantity: number }[] }
  | { type: 'setGroceryEntriesCleared'; entries: { id: string; clearedQuantity: number }[] }
  | { type: 'setGroceryEntriesDeleted'; ids: string[]; deleted: boolean }
  | { type: 'setFoodAisle'; foodKey: string; aisle: Aisle }
  | { type: 'addPlanEntry'; entry: Format1PlanFields; replacedEntryId: string | null }
  | { type: 'movePlanEntry'; id: string; date: CalendarDate; swappedEntryId: string | null }
  | { type: 'updatePlanEntry'; id: string; changes: Partial<Format1PlanFields> }
  | { type: 'deletePlanEntry'; id: string };

/** Applies each of `updates` to the row with its `id`, after creating those of `newRows` that are absent. */
function updateRows<Row extends SyncedRow>(
  rows: Row[],
  updates: (Omit<Partial<NoInfer<Row>>, 'id'> & { id: string | null })[],
  context: EditContext,
  newRows: Row[] = [],
): Row[] {
  const rowsById = new Map<string | null, Row>([...newRows, ...rows].map((row) => [row.id, row]));
  for (const { id, ...changes } of updates) {
    const row = rowsById.get(id);
    if (row) rowsById.set(id, updateRow(row, changes as object, context));
  }
  return [...rowsById.values()];
}

/** Applies a queued `mutation` as the device showed it. */
export function applyFormat1Mutation(
  rows: Format1ListRows,
  mutation: Format1ListMutation,
  context: EditContext,
): Partial<Format1ListRows> {
  const { planEntries, groceryEntries, aisleCorrections } = rows;
  switch (mutation.type) {
    case 'addGroceryEntries': {
      const newRows = mutation.entries.map((entry) =>
        createRow({ ...entry, checkedQuantity: 0, clearedQuantity: 0 }, context),
      );
      const updates = mutation.entries.map((entry) => ({ ...entry, deleted: false }));
      return { groceryEntries: updateRows(groceryEntries, updates, context, newRows) };
    }
    case 'setGroceryEntriesChecked':
    case 'setGroceryEntriesCleared':
      return { groceryEntries: updateRows(groceryEntries, mutation.entries, context) };
    case 'setGroceryEntriesDeleted': {
      const updates = mutation.ids.map((id) => ({ id, deleted: mutation.deleted }));
      return { groceryEntries: updateRows(groceryEntries, updates, context) };
    }
    case 'setFoodAisle': {
      const fields = { id: mutation.foodKey, aisle: mutation.aisle };
      return {
        aisleCorrections: updateRows(aisleCorrections, [fields], context, [
          createRow(fields, context),
        ]),
      };
    }
    case 'addPlanEntry': {
      const updates = [
        { id: mutation.replacedEntryId, deleted: true },
        { ...mutation.entry, deleted: false },
      ];
      return {
        planEntries: updateRows(planEntries, updates, context, [
          createRow(mutation.entry, context),
        ]),
      };
    }
    case 'movePlanEntry': {
      const previousDate = planEntries.find(({ id }) => id === mutation.id)?.date;
      const updates = [
        { id: mutation.id, date: mutation.date },
        { id: mutation.swappedEntryId, date: previousDate },
      ];
      return { planEntries: updateRows(planEntries, updates, context) };
    }
    case 'updatePlanEntry':
      return {
        planEntries: updateRows(planEntries, [{ ...mutation.changes, id: mutation.id }], context),
      };
    case 'deletePlanEntry':
      return {
        planEntries: updateRows(planEntries, [{ id: mutation.id, deleted: true }], context),
      };
  }
}
