import {
  createCollection,
  setCollectionRecipe,
} from '../collections/apply-collection-mutations.ts';
import {
  addGroceryEntries,
  setAisleOrder,
  setFoodAisle,
  setGroceryEntriesChecked,
  setGroceryEntriesCleared,
  setGroceryEntriesDeleted,
} from '../grocery/apply-grocery-mutations.ts';
import {
  addPlanEntry,
  deletePlanEntry,
  movePlanEntry,
  updatePlanEntry,
} from '../plan/apply-plan-mutations.ts';
import type { Mutation } from './mutation.ts';
import type { RowChanges, ScopeRows } from './scope-rows.ts';
import { createRow, updateRow, updateRowById, type EditContext } from './synced-row.ts';

/** The first author owns an import, whichever member edits it later. */
function saveRecipe(
  rows: ScopeRows,
  { recipe }: Mutation<'saveRecipe'>,
  context: EditContext,
): RowChanges {
  const existingRow = rows.importedRecipes.get(recipe.id);
  const savedRow = existingRow
    ? updateRow(
        existingRow,
        { recipe: { ...recipe, ownerId: existingRow.recipe.ownerId } },
        context,
      )
    : createRow({ id: recipe.id, recipe: { ...recipe, ownerId: context.userId } }, context);
  return { importedRecipes: [savedRow] };
}

/**
 * Returns the rows that `mutation` changes. The app runs it for the optimistic view and the server
 * for the authoritative result. It reads only the rows that `getMutationTargets` names.
 *
 * @throws MutationRejectedError if the mutation conflicts with `rows`.
 */
export function applyMutation(
  rows: ScopeRows,
  mutation: Mutation,
  context: EditContext,
): RowChanges {
  switch (mutation.type) {
    case 'addGroceryEntries':
      return addGroceryEntries(rows, mutation, context);
    case 'setGroceryEntriesChecked':
      return setGroceryEntriesChecked(rows, mutation, context);
    case 'setGroceryEntriesCleared':
      return setGroceryEntriesCleared(rows, mutation, context);
    case 'setGroceryEntriesDeleted':
      return setGroceryEntriesDeleted(rows, mutation, context);
    case 'setFoodAisle':
      return setFoodAisle(rows, mutation, context);
    case 'setAisleOrder':
      return setAisleOrder(rows, mutation, context);
    case 'addPlanEntry':
      return addPlanEntry(rows, mutation, context);
    case 'movePlanEntry':
      return movePlanEntry(rows, mutation, context);
    case 'updatePlanEntry':
      return updatePlanEntry(rows, mutation, context);
    case 'deletePlanEntry':
      return deletePlanEntry(rows, mutation, context);
    case 'createCollection':
      return createCollection(rows, mutation, context);
    case 'renameCollection':
      return {
        collections: updateRowById(rows.collections, mutation.id, { name: mutation.name }, context),
      };
    case 'setCollectionDeleted':
      return {
        collections: updateRowById(
          rows.collections,
          mutation.id,
          { deleted: mutation.deleted },
          context,
        ),
      };
    case 'setCollectionRecipe':
      return setCollectionRecipe(rows, mutation, context);
    case 'saveRecipe':
      return saveRecipe(rows, mutation, context);
    case 'setRecipeDeleted':
      return {
        importedRecipes: updateRowById(
          rows.importedRecipes,
          mutation.id,
          { deleted: mutation.deleted },
          context,
        ),
      };
  }
}
