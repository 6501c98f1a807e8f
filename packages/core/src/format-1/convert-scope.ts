import type { Mutation } from '../sync/mutation.ts';
import type { RowChanges } from '../sync/scope-rows.ts';
import type { LocalDateTime } from '../time/local-date-time.ts';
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

export function convertScopeRows(rows: Format1Rows, now: LocalDateTime): RowChanges {
  return {
    ...convertListRows(rows, now),
    collections: rows.collections,
    listSettings: rows.listSettings,
    importedRecipes: rows.importedRecipes.map(convertImportedRecipe),
  };
}

/** Converts each mutation of `queue` to a group that has the same effect on the converted `rows`. */
export function convertQueue(
  rows: Format1Rows,
  queue: Format1QueuedMutation[],
  now: LocalDateTime,
): { editedAt: number; mutations: Mutation[] }[] {
  const recipeIds = new Set(rows.importedRecipes.map((row) => row.id));
  let listRows: Format1ListRows = rows;
  let convertedRows = convertListRows(listRows, now);

  function convertListMutation(mutation: Format1ListMutation, editedAt: number): Mutation[] {
    const previousRows = convertedRows;
    listRows = {
      ...listRows,
      ...applyFormat1Mutation(listRows, mutation, { userId: '', deviceId: '', editedAt }),
    };
    convertedRows = convertListRows(listRows, now);
    return diffListRows(previousRows, convertedRows);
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
    .filter((group) => group.mutations.length > 0);
}
