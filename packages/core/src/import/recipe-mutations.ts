import { boolean, object } from 'yup';
import { keySchema, uuidSchema } from '../api/field-schemas.ts';
import { defineMutation } from '../rows/define-mutation.ts';
import { createRow, updateRowById } from '../rows/synced-row.ts';
import type { Table } from '../rows/table.ts';
import type { ImportedRecipe } from './imported-recipe.ts';
import { mergeRecipeEdit } from './merge-recipe-edit.ts';
import { recipeContentSchema } from './recipe-content.ts';
import { recipeEditSchema } from './recipe-edit.ts';

export const RECIPE_MUTATIONS = {
  /** Requires paid access. Changes nothing if a row with `id` exists, even a deleted one. */
  createRecipe: defineMutation({
    tableName: 'importedRecipes',
    schema: object({ id: uuidSchema, content: recipeContentSchema }),
    listTargetIds: ({ id }) => [id],
    apply: (recipes: Table<ImportedRecipe>, { id, content }, context): ImportedRecipe[] =>
      recipes.has(id) ? [] : [createRow({ ...content, id, ownerId: context.userId }, context)],
  }),

  /** Neither restores a deleted recipe nor creates a purged one. */
  updateRecipe: defineMutation({
    tableName: 'importedRecipes',
    schema: object({ id: uuidSchema, edit: recipeEditSchema }),
    listTargetIds: ({ id }) => [id],
    apply(recipes: Table<ImportedRecipe>, { id, edit }, context): ImportedRecipe[] {
      const row = recipes.get(id);
      return row ? [mergeRecipeEdit(row, edit, context)] : [];
    },
  }),

  /** Another user's recipe becomes `isOwnerOnly` instead, unless its owner has left with a copy. */
  setRecipeDeleted: defineMutation({
    tableName: 'importedRecipes',
    schema: object({ id: keySchema, deleted: boolean().required() }),
    listTargetIds: ({ id }) => [id],
    apply(recipes: Table<ImportedRecipe>, { id, deleted }, context): ImportedRecipe[] {
      const ownerId = recipes.get(id)?.ownerId ?? context.userId;
      const hasOwnerLeft = context.memberIds?.includes(ownerId) === false;
      const canDelete = ownerId === context.userId || hasOwnerLeft;
      const changes =
        deleted && !canDelete ? { isOwnerOnly: true } : { deleted, isOwnerOnly: false };
      return updateRowById(recipes, id, changes, context);
    },
  }),
};
