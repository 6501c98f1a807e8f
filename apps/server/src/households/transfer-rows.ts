import { groupEaterRows, mergeEater } from '@weeknight/core/eaters/eater-rows.ts';
import { transferGroceryRows } from '@weeknight/core/grocery/transfer-grocery-rows.ts';
import { mergeRecipeCopy } from '@weeknight/core/import/merge-recipe-edit.ts';
import type { SyncedRow } from '@weeknight/core/rows/synced-row.ts';
import { listActiveRows, type Table } from '@weeknight/core/rows/table.ts';
import {
  applyRowChanges,
  listAllRows,
  type RowChanges,
  type ScopeRows,
} from '@weeknight/core/sync/scope-rows.ts';
import type { LocalDateTime } from '@weeknight/core/time/local-date-time.ts';
import { mergeDeclaration, mergeFeedback, mergeRowsById } from './merge-rows.ts';

function listMissingRows<Row extends SyncedRow>(source: Table<Row>, target: Table<Row>): Row[] {
  return listActiveRows(source).filter((row) => !target.has(row.id));
}

/** Selects what the household gets of the personal rows whenever their user joins it. */
export function selectRowsOnJoin(personal: ScopeRows, household: ScopeRows): RowChanges {
  return {
    importedRecipes: mergeRowsById(
      personal.importedRecipes,
      household.importedRecipes,
      mergeRecipeCopy,
    ),
    planSettings: listMissingRows(personal.planSettings, household.planSettings),
    eaters: mergeRowsById(personal.eaters, household.eaters, mergeEater),
    recipeFeedback: mergeRowsById(personal.recipeFeedback, household.recipeFeedback, mergeFeedback),
    foodDeclarations: mergeRowsById(
      personal.foodDeclarations,
      household.foodDeclarations,
      mergeDeclaration,
    ),
  };
}

/**
 * Selects those of `joinedRows` that leave the personal scope. A row with another owner also stays
 * there, which is how `selectRowsOnLeave` knows that the user brought it.
 */
export function selectMovedRows(joinedRows: RowChanges, userId: string): RowChanges {
  return {
    ...joinedRows,
    importedRecipes: joinedRows.importedRecipes?.filter((row) => row.ownerId === userId),
    eaters: joinedRows.eaters?.filter((row) => row.ownerId === userId),
  };
}

/** Selects the household's rows that are copied to the personal scope of a member who leaves. */
export function selectRowsOnLeave(
  household: ScopeRows,
  personal: ScopeRows,
  userId: string,
): RowChanges {
  function keepsRecipe({ id }: SyncedRow): boolean {
    const row = household.importedRecipes.get(id);
    return !row || row.ownerId === userId || personal.importedRecipes.get(id)?.deleted === false;
  }

  const eaters = groupEaterRows(household.eaters).filter((rows) =>
    rows.some(
      ({ id, ownerId }) => ownerId === userId || personal.eaters.get(id)?.deleted === false,
    ),
  );
  return {
    importedRecipes: listActiveRows(household.importedRecipes)
      .filter(keepsRecipe)
      .map(({ isOwnerOnly, ...row }) => row),
    planSettings: listMissingRows(household.planSettings, personal.planSettings),
    eaters: eaters.flat(),
    recipeFeedback: listActiveRows(household.recipeFeedback).filter(keepsRecipe),
    foodDeclarations: listActiveRows(household.foodDeclarations),
  };
}

/** Builds the whole personal scope of a household's last member, who keeps all of its data. */
export function mergeRowsOnDissolution(
  householdRows: ScopeRows,
  personalRows: ScopeRows,
  localTime: LocalDateTime,
): RowChanges {
  return listAllRows(
    applyRowChanges(householdRows, {
      ...selectRowsOnJoin(personalRows, householdRows),
      ...transferGroceryRows(personalRows, householdRows, localTime),
      collections: listMissingRows(personalRows.collections, householdRows.collections),
    }),
  );
}

/** Selects the plan and the list without their tombstones, which a queued Undo may need. */
export function selectListAndPlan(rows: ScopeRows): RowChanges {
  return {
    planEntries: listActiveRows(rows.planEntries),
    purchases: listActiveRows(rows.purchases),
    manualItems: listActiveRows(rows.manualItems),
    foodSettings: listActiveRows(rows.foodSettings),
    listSettings: listActiveRows(rows.listSettings),
  };
}
