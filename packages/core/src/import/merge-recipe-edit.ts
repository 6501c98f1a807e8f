import { MutationRejectedError } from '../rows/rejection.ts';
import { type EditContext, getFieldEditTime } from '../rows/synced-row.ts';
import type { ImportedRecipe } from './imported-recipe.ts';
import { LIST_NAMES, type ListName, RECIPE_LIMITS } from './recipe-content.ts';
import { applyRecipeEdit, type ListEdit, type RecipeEdit } from './recipe-edit.ts';

/**
 * Applies `edit` to `row`. The last write wins separately for each field, each line and the order
 * of each list.
 *
 * @throws MutationRejectedError if a merged list exceeds `RECIPE_LIMITS.lineCount`.
 */
export function mergeRecipeEdit(
  row: ImportedRecipe,
  edit: RecipeEdit,
  context: EditContext,
): ImportedRecipe {
  const editedAt = { ...row.editedAt };

  /** Returns false, and records no edit time, if `fieldName` has a later edit. */
  function acceptChange(fieldName: string): boolean {
    if (context.editedAt < getFieldEditTime(row, fieldName)) return false;
    editedAt[fieldName] = context.editedAt;
    return true;
  }

  function acceptListChanges(listName: ListName): ListEdit {
    const { changedLines, removedIds, orderedIds, isReordered } = edit[listName];
    return {
      changedLines: changedLines.filter(({ id }) => acceptChange(`${listName}.${id}`)),
      removedIds: removedIds.filter((id) => acceptChange(`${listName}.${id}`)),
      orderedIds,
      isReordered: isReordered && acceptChange(listName),
    };
  }

  const editedRow = applyRecipeEdit(row, {
    fields: Object.fromEntries(Object.entries(edit.fields).filter(([name]) => acceptChange(name))),
    ingredients: acceptListChanges('ingredients'),
    steps: acceptListChanges('steps'),
  });
  if (LIST_NAMES.some((listName) => editedRow[listName].length > RECIPE_LIMITS.lineCount))
    throw new MutationRejectedError('mutation_too_large');
  return { ...editedRow, editedAt, updatedBy: context.userId };
}
