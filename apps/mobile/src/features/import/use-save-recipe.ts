import { buildImportedRecipe } from '@weeknight/core/import/build-imported-recipe.ts';
import type { RecipeContent } from '@weeknight/core/import/recipe-content.ts';
import type { Recipe } from '@weeknight/core/recipes/recipe.ts';
import { useAccount } from '../../hooks/use-account.ts';
import { useServices } from '../../services/services-provider.tsx';
import { playSuccessHaptic } from '../../ui/haptics.ts';

/** Returns a function that saves valid content as a new recipe. */
export function useSaveRecipe(): (content: RecipeContent, id?: string) => Recipe {
  const { client, generateId } = useServices();
  const ownerId = useAccount().user.id;
  return (content, id = generateId()) => {
    client.applyMutations([{ type: 'createRecipe', id, content }]);
    playSuccessHaptic();
    return buildImportedRecipe({ ...content, id, ownerId });
  };
}
