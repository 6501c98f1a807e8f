import type { RecipeContent } from '@weeknight/core/import/recipe-content.ts';
import { applyRecipeEdit } from '@weeknight/core/import/recipe-edit.ts';
import type { RejectedGroup } from '@weeknight/core/sync/group-outcome.ts';
import type { Mutation } from '@weeknight/core/sync/mutation.ts';

export interface RejectedRecipe {
  groupId: string;
  /** Plan entries and collections that were queued behind the recipe refer to it by this id. */
  recipeId: string;
  content: RecipeContent;
}

function applyLaterEdits(
  { id, content }: Mutation<'createRecipe'>,
  laterMutations: Mutation[],
): RecipeContent {
  const edits = laterMutations.flatMap((mutation) =>
    mutation.type === 'updateRecipe' && mutation.id === id ? mutation.edit : [],
  );
  return edits.reduce((editedContent, edit) => applyRecipeEdit(editedContent, edit), content);
}

/** Lists the new recipes that the server did not accept, as the user last edited them. */
export function listRejectedRecipes(groups: readonly RejectedGroup[]): RejectedRecipe[] {
  return groups.flatMap(({ id, mutations, laterMutations }) =>
    mutations
      .filter((mutation) => mutation.type === 'createRecipe')
      .map((creation) => ({
        groupId: id,
        recipeId: creation.id,
        content: applyLaterEdits(creation, laterMutations),
      })),
  );
}
