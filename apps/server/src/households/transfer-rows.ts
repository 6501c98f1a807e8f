import type { FoodDeclaration } from '@weeknight/core/diets/food-declaration.ts';
import {
  transferGroceryRows,
  type RowTransfer,
} from '@weeknight/core/grocery/transfer-grocery-rows.ts';
import type { EaterRow } from '@weeknight/core/eaters/eater-mutations.ts';
import { mergePreferences } from '@weeknight/core/eaters/eater-profile.ts';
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

/** A member who left with a copy of an import may rejoin the household that has the original. */
function selectLaterImport(personalRow: ImportedRecipe, householdRows: ScopeRows): ImportedRecipe {
  const householdRow = householdRows.importedRecipes.get(personalRow.id);
  if (!householdRow || householdRow.deleted) return personalRow;
  return getLatestEditTime(householdRow) > getLatestEditTime(personalRow)
    ? householdRow
    : personalRow;
}

/** Both copies of a rejoining member's eater may have changed, and neither may lose an allergy. */
function mergeEaters(personalRow: EaterRow, householdRows: ScopeRows): EaterRow {
  const householdRow = householdRows.eaters.get(personalRow.id);
  if (!householdRow || householdRow.deleted) return personalRow;
  return { ...householdRow, ...mergePreferences([householdRow, personalRow]) };
}

/** A food keeps every component that either declaration names, since one may be an allergen. */
function mergeDeclarations(
  personalRow: FoodDeclaration,
  householdRows: ScopeRows,
): FoodDeclaration {
  const householdRow = householdRows.foodDeclarations.get(personalRow.id);
  if (!householdRow || householdRow.deleted) return personalRow;
  const components = [...new Set([...householdRow.components, ...personalRow.components])];
  return { ...householdRow, components };
}

/** Selects the personal rows that move to the household whenever their user joins it. */
export function selectRowsOnJoin(personalRows: ScopeRows, householdRows: ScopeRows): RowChanges {
  return {
    importedRecipes: listActiveRows(personalRows.importedRecipes).map((row) =>
      selectLaterImport(row, householdRows),
    ),
    planSettings: listMissingRows(personalRows.planSettings, householdRows.planSettings),
    eaters: listActiveRows(personalRows.eaters).map((row) => mergeEaters(row, householdRows)),
    recipeFeedback: listMissingRows(personalRows.recipeFeedback, householdRows.recipeFeedback),
    foodDeclarations: listActiveRows(personalRows.foodDeclarations).map((row) =>
      mergeDeclarations(row, householdRows),
    ),
  };
}

/** Selects the household's rows that are copied to the personal scope of a member who leaves. */
export function selectRowsOnLeave(householdRows: ScopeRows, userId: string): RowChanges {
  const importedRecipes = listActiveRows(householdRows.importedRecipes)
    .filter((row) => row.ownerId === userId)
    .map(({ isOwnerOnly, ...row }) => row);
  return {
    importedRecipes,
    recipeFeedback: listActiveRows(householdRows.recipeFeedback),
    foodDeclarations: listActiveRows(householdRows.foodDeclarations),
    eaters: listActiveRows(householdRows.eaters).filter((row) => row.ownerId === userId),
  };
}

/** Builds the whole personal scope of a household's last member, who keeps all of its data. */
export function mergeRowsOnDissolution(
  householdRows: ScopeRows,
  personalRows: ScopeRows,
  transfer: RowTransfer,
): RowChanges {
  const { planEntries, purchases, manualItems } = transferGroceryRows(
    householdRows,
    personalRows,
    transfer,
  );
  // The household's settings are the more recent, so they take precedence.
  const { foodSettings, listSettings } = transferGroceryRows(personalRows, householdRows, transfer);
  const mergedRows = applyRowChanges(householdRows, {
    ...selectRowsOnJoin(personalRows, householdRows),
    collections: listActiveRows(personalRows.collections),
    foodSettings,
    listSettings,
  });
  return {
    ...listAllRows(mergedRows),
    planEntries: [...listActiveRows(personalRows.planEntries), ...planEntries],
    purchases: [...listActiveRows(personalRows.purchases), ...purchases],
    manualItems: [...listActiveRows(personalRows.manualItems), ...manualItems],
  };
}

/** Selects the plan and the list, tombstones included. */
export function selectListAndPlan(rows: ScopeRows): RowChanges {
  const { planEntries, purchases, manualItems, foodSettings, listSettings } = listAllRows(rows);
  return { planEntries, purchases, manualItems, foodSettings, listSettings };
}
