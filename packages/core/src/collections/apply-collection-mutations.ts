import { LIMITS } from '../api/limits.ts';
import type { Mutation } from '../sync/mutation.ts';
import { MutationRejectedError } from '../sync/rejection.ts';
import type { RowChanges, ScopeRows } from '../sync/scope-rows.ts';
import { createRow, updateField, type EditContext } from '../sync/synced-row.ts';

export function createCollection(
  rows: ScopeRows,
  { id, name, recipeIds }: Mutation<'createCollection'>,
  context: EditContext,
): RowChanges {
  if (rows.collections.has(id)) return {};
  return { collections: [createRow({ id, name, recipeIds }, context)] };
}

/** Each recipe's membership is its own last-write-wins field, so concurrent additions all survive. */
export function setCollectionRecipe(
  rows: ScopeRows,
  { id, recipeId, isIncluded }: Mutation<'setCollectionRecipe'>,
  context: EditContext,
): RowChanges {
  const collection = rows.collections.get(id);
  if (!collection) return {};
  const otherRecipeIds = collection.recipeIds.filter((otherId) => otherId !== recipeId);
  const recipeIds = isIncluded ? [...otherRecipeIds, recipeId] : otherRecipeIds;
  if (recipeIds.length > LIMITS.recipesPerCollection)
    throw new MutationRejectedError('collection_full');
  return {
    collections: [updateField(collection, `recipeIds/${recipeId}`, { recipeIds }, context)],
  };
}
