import { MutationRejectedError } from '../rows/rejection.ts';
import { type EditContext, getFieldEditTime } from '../rows/synced-row.ts';
import type { ImportedRecipe } from './imported-recipe.ts';
import { LIST_NAMES, type ListName, RECIPE_LIMITS } from './recipe-content.ts';
import {
  applyRecipeEdit,
  diffRecipeContent,
  type ListEdit,
  type RecipeEdit,
} from './recipe-edit.ts';

/** The last write wins separately for each field, each line and the order of each list. */
function applyLaterChanges(
  row: ImportedRecipe,
  edit: RecipeEdit,
  getEditTime: (fieldName: string) => number,
): ImportedRecipe {
  const editedAt = { ...row.editedAt };

  /** Returns false, and records no edit time, if `fieldName` has a later edit. */
  function acceptChange(fieldName: string): boolean {
    if (getEditTime(fieldName) < getFieldEditTime(row, fieldName)) return false;
    editedAt[fieldName] = getEditTime(fieldName);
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
  return { ...editedRow, editedAt };
}

/**
 * Applies the parts of `edit` that `row` has no later edit of.
 *
 * @throws MutationRejectedError if a merged list exceeds `RECIPE_LIMITS.lineCount`.
 */
export function mergeRecipeEdit(
  row: ImportedRecipe,
  edit: RecipeEdit,
  context: EditContext,
): ImportedRecipe {
  const editedRow = applyLaterChanges(row, edit, () => context.editedAt);
  if (LIST_NAMES.some((listName) => editedRow[listName].length > RECIPE_LIMITS.lineCount))
    throw new MutationRejectedError('mutation_too_large');
  return { ...editedRow, updatedBy: context.userId };
}

/** Adds to `row` the edits that its `copy` has received in another scope. */
export function mergeRecipeCopy(row: ImportedRecipe, copy: ImportedRecipe): ImportedRecipe {
  return applyLaterChanges(row, diffRecipeContent(row, copy), (fieldName) =>
    getFieldEditTime(copy, fieldName),
  );
}
