import { array, boolean, object } from 'yup';
import { keySchema, nameSchema } from '../api/field-schemas.ts';
import { LIMITS } from '../api/limits.ts';
import { defineMutation } from '../rows/define-mutation.ts';
import { MutationRejectedError } from '../rows/rejection.ts';
import {
  createRow,
  updateField,
  updateRow,
  updateRowById,
  type EditContext,
} from '../rows/synced-row.ts';
import { listRowsByIds, type Table } from '../rows/table.ts';
import type { Collection } from './collection.ts';

/** A shared copy may be newer than an edit that is still queued for its original. */
function clampToCreation(context: EditContext, { createdAt }: Collection): EditContext {
  return { ...context, editedAt: Math.max(context.editedAt, createdAt) };
}

export const COLLECTION_MUTATIONS = {
  createCollection: defineMutation({
    tableName: 'collections',
    schema: object({
      id: keySchema,
      name: nameSchema,
      recipeIds: array(keySchema).max(LIMITS.recipesPerCollection).required(),
    }),
    listTargetIds: ({ id }) => [id],
    apply: (collections: Table<Collection>, { id, name, recipeIds }, context) =>
      collections.has(id) ? [] : [createRow({ id, name, recipeIds }, context)],
  }),

  renameCollection: defineMutation({
    tableName: 'collections',
    schema: object({ id: keySchema, name: nameSchema }),
    listTargetIds: ({ id }) => [id],
    apply: (collections: Table<Collection>, { id, name }, context) =>
      listRowsByIds(collections, [id]).map((collection) =>
        updateRow(collection, { name }, clampToCreation(context, collection)),
      ),
  }),

  setCollectionDeleted: defineMutation({
    tableName: 'collections',
    schema: object({ id: keySchema, deleted: boolean().required() }),
    listTargetIds: ({ id }) => [id],
    apply: (collections: Table<Collection>, { id, deleted }, context) =>
      updateRowById(collections, id, { deleted }, context),
  }),

  /** Each recipe's membership is its own last-write-wins field, so concurrent additions all survive. */
  setCollectionRecipe: defineMutation({
    tableName: 'collections',
    schema: object({ id: keySchema, recipeId: keySchema, isIncluded: boolean().required() }),
    listTargetIds: ({ id }) => [id],
    apply(collections: Table<Collection>, { id, recipeId, isIncluded }, context) {
      const collection = collections.get(id);
      if (isIncluded && (!collection || collection.deleted))
        throw new MutationRejectedError('collection_deleted');
      if (!collection) return [];
      const otherRecipeIds = collection.recipeIds.filter((otherId) => otherId !== recipeId);
      const recipeIds = isIncluded ? [...otherRecipeIds, recipeId] : otherRecipeIds;
      if (recipeIds.length > LIMITS.recipesPerCollection)
        throw new MutationRejectedError('collection_full');
      const editContext = clampToCreation(context, collection);
      return [updateField(collection, `recipeIds/${recipeId}`, { recipeIds }, editContext)];
    },
  }),
};
