import { LIST_SETTINGS_ID } from '../grocery/grocery-entry.ts';
import { findPlanEntryByDate } from '../plan/plan-entry.ts';
import type { CalendarDate } from '../time/calendar-date.ts';
import type { Mutation } from './mutation.ts';
import type { ScopeRows, TableName } from './scope-rows.ts';
import { getLatestEditTime } from './synced-row.ts';

/** The rows that a mutation reads or writes. */
export interface MutationTargets {
  tableName: TableName;
  ids: string[];
  /** Also targets the plan entry on this date. */
  planDate?: CalendarDate;
}

export function getMutationTargets(mutation: Mutation): MutationTargets {
  switch (mutation.type) {
    case 'addGroceryEntries':
    case 'setGroceryEntriesChecked':
    case 'setGroceryEntriesCleared':
      return { tableName: 'groceryEntries', ids: mutation.entries.map((entry) => entry.id) };
    case 'setGroceryEntriesDeleted':
      return { tableName: 'groceryEntries', ids: mutation.ids };
    case 'setFoodAisle':
      return { tableName: 'aisleCorrections', ids: [mutation.foodKey] };
    case 'setAisleOrder':
      return { tableName: 'listSettings', ids: [LIST_SETTINGS_ID] };
    case 'addPlanEntry':
      return { tableName: 'planEntries', ids: [mutation.entry.id], planDate: mutation.entry.date };
    case 'movePlanEntry':
      return { tableName: 'planEntries', ids: [mutation.id], planDate: mutation.date };
    case 'updatePlanEntry':
    case 'deletePlanEntry':
      return { tableName: 'planEntries', ids: [mutation.id] };
    case 'createCollection':
    case 'renameCollection':
    case 'setCollectionDeleted':
    case 'setCollectionRecipe':
      return { tableName: 'collections', ids: [mutation.id] };
    case 'saveRecipe':
      return { tableName: 'importedRecipes', ids: [mutation.recipe.id] };
    case 'setRecipeDeleted':
      return { tableName: 'importedRecipes', ids: [mutation.id] };
  }
}

/** Returns the time of the latest edit of any row that `mutation` targets, or 0 if there is none. */
export function getLatestTargetEditTime(rows: ScopeRows, mutation: Mutation): number {
  const { tableName, ids, planDate } = getMutationTargets(mutation);
  const targetRows = ids.map((id) => rows[tableName].get(id));
  if (planDate) targetRows.push(findPlanEntryByDate(rows.planEntries, planDate));
  return Math.max(0, ...targetRows.map((row) => (row ? getLatestEditTime(row) : 0)));
}
