import { boolean, object } from 'yup';
import { keySchema } from '../api/field-schemas.ts';
import { defineMutation } from '../rows/define-mutation.ts';
import { createRow, updateRow, updateRowById } from '../rows/synced-row.ts';
import type { Table } from '../rows/table.ts';
import { importedRecipeSchema } from './imported-recipe-schema.ts';
import type { ImportedRecipe } from './imported-recipe.ts';

export const RECIPE_MUTATIONS = {
  /** Creating a recipe requires paid access; editing one does not. The first author stays its owner. */
  saveRecipe: defineMutation({
    tableName: 'importedRecipes',
    schema: object({ recipe: importedRecipeSchema }),
    listTargetIds: ({ recipe }) => [recipe.id],
    apply(recipes: Table<ImportedRecipe>, { recipe }, context): ImportedRecipe[] {
      const row = recipes.get(recipe.id);
      if (row)
        return [updateRow(row, { recipe: { ...recipe, ownerId: row.recipe.ownerId } }, context)];
      return [
        createRow({ id: recipe.id, recipe: { ...recipe, ownerId: context.userId } }, context),
      ];
    },
  }),

  setRecipeDeleted: defineMutation({
    tableName: 'importedRecipes',
    schema: object({ id: keySchema, deleted: boolean().required() }),
    listTargetIds: ({ id }) => [id],
    apply: (recipes: Table<ImportedRecipe>, { id, deleted }, context) =>
      updateRowById(recipes, id, { deleted }, context),
  }),
};
