import type { RecipeContent } from '@weeknight/core/import/recipe-content.ts';
import { useClientState } from '../../hooks/use-client.ts';

/** Lists the new recipes that the server did not accept, each with the id of its mutation group. */
export function useRejectedRecipes(): { groupId: string; content: RecipeContent }[] {
  return useClientState((state) => state.rejectedGroups).flatMap(({ id, mutations }) =>
    mutations.flatMap((mutation) =>
      mutation.type === 'createRecipe' ? { groupId: id, content: mutation.content } : [],
    ),
  );
}
