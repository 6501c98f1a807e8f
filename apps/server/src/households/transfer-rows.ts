import { listActiveRows } from '@weeknight/core/rows/table.ts';
import type { ImportedRecipe } from '@weeknight/core/import/imported-recipe.ts';
import {
  applyRowChanges,
  listAllRows,
  type RowChanges,
  type ScopeRows,
} from '@weeknight/core/sync/scope-rows.ts';
import { getLatestEditTime, type SyncedRow } from '@weeknight/core/rows/synced-row.ts';

function listMissingRows<Row extends SyncedRow>(
  source: ReadonlyMap<string, Row>,
  target: ReadonlyMap<string, Row>,
): Row[] {
  return listActiveRows(source).filter((row) => !target.has(row.id));
}

/** Selects the list and plan of `source` that fit into `target`, whose entry wins a shared date. */
function selectListAndPlan(source: ScopeRows, target: ScopeRows): RowChanges {
  const plannedDates = new Set(listActiveRows(target.planEntries).map((entry) => entry.date));
  const planEntries = listActiveRows(source.planEntries).filter(
    (entry) => !plannedDates.has(entry.date),
  );
  const planEntryIds = new Set(planEntries.map((entry) => entry.id));
  return {
    planEntries,
    groceryEntries: listMissingRows(source.groceryEntries, target.groceryEntries).filter(
      (entry) => entry.source.type !== 'plan' || planEntryIds.has(entry.source.planEntryId),
    ),
    aisleCorrections: listMissingRows(source.aisleCorrections, target.aisleCorrections),
    listSettings: listMissingRows(source.listSettings, target.listSettings),
  };
}

/** A member who left with a copy of an import may rejoin the household that has the original. */
function selectLaterImport(personalRow: ImportedRecipe, householdRows: ScopeRows): ImportedRecipe {
  const householdRow = householdRows.importedRecipes.get(personalRow.id);
  if (!householdRow || householdRow.deleted) return personalRow;
  return getLatestEditTime(householdRow) > getLatestEditTime(personalRow)
    ? householdRow
    : personalRow;
}

/** Selects the personal rows that move to the household when their user joins it. */
export function selectRowsOnJoin(
  personalRows: ScopeRows,
  householdRows: ScopeRows,
  includesListAndPlan: boolean,
): RowChanges {
  return {
    ...(includesListAndPlan ? selectListAndPlan(personalRows, householdRows) : {}),
    importedRecipes: listActiveRows(personalRows.importedRecipes).map((row) =>
      selectLaterImport(row, householdRows),
    ),
    recipeFeedback: listMissingRows(personalRows.recipeFeedback, householdRows.recipeFeedback),
    foodDeclarations: listMissingRows(
      personalRows.foodDeclarations,
      householdRows.foodDeclarations,
    ),
  };
}

/** Selects the household's rows that are copied to the personal scope of a member who leaves. */
export function selectRowsOnLeave(householdRows: ScopeRows, userId: string): RowChanges {
  const importedRecipes = listActiveRows(householdRows.importedRecipes).filter(
    (row) => row.ownerId === userId,
  );
  return {
    importedRecipes,
    recipeFeedback: importedRecipes.flatMap(({ id }) => householdRows.recipeFeedback.get(id) ?? []),
    foodDeclarations: listActiveRows(householdRows.foodDeclarations),
  };
}

/** Builds the whole personal scope of a household's last member, who keeps all of its data. */
export function mergeRowsOnDissolution(
  householdRows: ScopeRows,
  personalRows: ScopeRows,
): RowChanges {
  return listAllRows(
    applyRowChanges(householdRows, {
      ...selectRowsOnJoin(personalRows, householdRows, true),
      collections: listActiveRows(personalRows.collections),
    }),
  );
}
