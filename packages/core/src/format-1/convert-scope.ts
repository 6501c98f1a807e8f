import { isChecked, listCheckValues } from '../grocery/check-state.ts';
import { getListDates } from '../grocery/derive-food-items.ts';
import { omitEmptyMutations } from '../grocery/grocery-mutations.ts';
import type { Mutation } from '../sync/mutation.ts';
import type { RowChanges } from '../sync/scope-rows.ts';
import type { CalendarDate } from '../time/calendar-date.ts';
import { HOUR_MS } from '../time/durations.ts';
import { getDatePart } from '../time/local-date-time.ts';
import type { ListConversion } from './convert-grocery-item.ts';
import {
  convertImportedRecipe,
  convertSaveRecipe,
  type Format1ImportedRecipe,
  type Format1Recipe,
} from './convert-imported-recipe.ts';
import { convertListRows } from './convert-list-rows.ts';
import { diffListRows } from './diff-list-rows.ts';
import {
  applyFormat1Mutation,
  type Format1ListMutation,
  type Format1ListRows,
} from './list-rows.ts';

export interface Format1Rows
  extends Format1ListRows, Required<Pick<RowChanges, 'collections' | 'listSettings'>> {
  importedRecipes: Format1ImportedRecipe[];
}

export const EMPTY_FORMAT_1_ROWS: Format1Rows = {
  groceryEntries: [],
  aisleCorrections: [],
  listSettings: [],
  planEntries: [],
  collections: [],
  importedRecipes: [],
};

export interface Format1QueuedMutation {
  editedAt: number;
  mutation:
    | Format1ListMutation
    | { type: 'saveRecipe'; recipe: Format1Recipe }
    | Mutation<
        | 'setAisleOrder'
        | 'createCollection'
        | 'renameCollection'
        | 'setCollectionDeleted'
        | 'setCollectionRecipe'
        | 'setRecipeDeleted'
      >;
}

interface ConvertedGroup {
  editedAt: number;
  mutations: Mutation[];
}

/**
 * Returns the server's `today`. Format 1 stores no time zone, so this is the date in UTC-12, before
 * which every entry is past on every device. `buildPendingItemGroups` corrects for a later local date.
 */
export function getEarliestDate(time: number): CalendarDate {
  return getDatePart(new Date(time - 12 * HOUR_MS).toISOString());
}

export function convertScopeRows(rows: Format1Rows, conversion: ListConversion): RowChanges {
  return {
    ...convertListRows(rows, conversion),
    collections: rows.collections,
    listSettings: rows.listSettings,
    importedRecipes: rows.importedRecipes.map(convertImportedRecipe),
  };
}

/**
 * Tells the server which entries are past on this device, by restoring their pending items. Those of
 * `today` get a later deletion, so that a device which upgrades on another date cannot restore them.
 * Both edit times precede every edit of a user.
 */
function buildPendingItemGroups(rows: Format1Rows, conversion: ListConversion): ConvertedGroup[] {
  const items = convertListRows(rows, conversion).manualItems.filter(
    (item) => !isChecked(item) && rows.planEntries.some(({ id }) => item.id.startsWith(`${id}/`)),
  );
  return [false, true].map((deleted) => {
    const ids = items.filter((item) => item.deleted === deleted).map((item) => item.id);
    return {
      editedAt: deleted ? 1 : 0,
      mutations: omitEmptyMutations([{ type: 'updateManualItems', ids, changes: { deleted } }]),
    };
  });
}

/** Lists the checked items that the server may have as purchases, because it used an earlier date. */
function listPastPurchaseIds(rows: Format1ListRows, { scopeId, today }: ListConversion): string[] {
  const { firstShownCheckDate } = getListDates(today);
  return convertListRows(rows, { scopeId, today: firstShownCheckDate })
    .purchases.filter((purchase) =>
      listCheckValues(purchase).every((value) => value.lastNeededDate < today),
    )
    .map((purchase) => purchase.id);
}

/** Converts each mutation of `queue` to a group that has the same effect on the converted `rows`. */
export function convertQueue(
  rows: Format1Rows,
  queue: Format1QueuedMutation[],
  conversion: ListConversion,
): ConvertedGroup[] {
  const recipeIds = new Set(rows.importedRecipes.map((row) => row.id));
  let listRows: Format1ListRows = rows;
  let convertedRows = convertListRows(listRows, conversion);
  let pastPurchaseIds = listPastPurchaseIds(listRows, conversion);

  function convertListMutation(mutation: Format1ListMutation, editedAt: number): Mutation[] {
    const [previousRows, previousIds] = [convertedRows, pastPurchaseIds];
    listRows = {
      ...listRows,
      ...applyFormat1Mutation(listRows, mutation, { userId: '', deviceId: '', editedAt }),
    };
    convertedRows = convertListRows(listRows, conversion);
    pastPurchaseIds = listPastPurchaseIds(listRows, conversion);
    const remainingIds = [...pastPurchaseIds, ...convertedRows.purchases.map(({ id }) => id)];
    const ids = previousIds.filter((id) => !remainingIds.includes(id));
    return omitEmptyMutations([
      { type: 'updatePurchases', ids, changes: { isCleared: true } },
      ...diffListRows(previousRows, convertedRows),
    ]);
  }

  function convertMutation({ mutation, editedAt }: Format1QueuedMutation): Mutation[] {
    switch (mutation.type) {
      case 'setAisleOrder':
      case 'createCollection':
      case 'renameCollection':
      case 'setCollectionDeleted':
      case 'setCollectionRecipe':
      case 'setRecipeDeleted':
        return [mutation];
      case 'saveRecipe':
        // An edit of a cached recipe must not create it again if it has been purged since.
        return convertSaveRecipe(mutation).filter(
          (converted) => converted.type !== 'createRecipe' || !recipeIds.has(converted.id),
        );
      default:
        return convertListMutation(mutation, editedAt);
    }
  }

  return queue
    .map((queued) => ({ editedAt: queued.editedAt, mutations: convertMutation(queued) }))
    .concat(buildPendingItemGroups(rows, conversion))
    .filter((group) => group.mutations.length > 0);
}
