import type { RecipeContent } from '@weeknight/core/import/recipe-content.ts';
import { applyRecipeEdit } from '@weeknight/core/import/recipe-edit.ts';
import type { Mutation } from '@weeknight/core/sync/mutation.ts';
import { useClientState } from '../../hooks/use-client.ts';

function applyLaterEdits(
  { id, content }: Mutation<'createRecipe'>,
  laterMutations: Mutation[],
): RecipeContent {
  const edits = laterMutations.flatMap((mutation) =>
    mutation.type === 'updateRecipe' && mutation.id === id ? mutation.edit : [],
  );
  return edits.reduce((editedContent, edit) => applyRecipeEdit(editedContent, edit), content);
}

/** Lists the new recipes that the server did not accept, each with the id of its mutation group. */
export function useRejectedRecipes(): { groupId: string; content: RecipeContent }[] {
  return useClientState((state) => state.rejectedGroups).flatMap(
    ({ id, mutations, laterMutations }) =>
      mutations.flatMap((mutation) =>
        mutation.type === 'createRecipe'
          ? { groupId: id, content: applyLaterEdits(mutation, laterMutations) }
          : [],
      ),
  );
}
