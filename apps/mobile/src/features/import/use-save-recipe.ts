import { buildRecipeEditMutations } from '@weeknight/core/grocery/follow-plan.ts';
import { buildImportedRecipe } from '@weeknight/core/import/build-imported-recipe.ts';
import type { RecipeDraft } from '@weeknight/core/import/recipe-draft.ts';
import type { Recipe } from '@weeknight/core/recipes/recipe.ts';
import { useAccount } from '../../hooks/use-account.ts';
import { useToday } from '../../hooks/use-today.ts';
import { useServices } from '../../services/services-provider.tsx';
import { playSuccessHaptic } from '../../ui/haptics.ts';

/** Saves a draft as a new recipe, or over the recipe `id` together with its grocery entries. */
export function useSaveRecipe(): (draft: RecipeDraft, id?: string) => Recipe {
  const { client, generateId } = useServices();
  const ownerId = useAccount().user.id;
  const today = useToday();
  return (draft, id = generateId()) => {
    const recipe = buildImportedRecipe(draft, { id, ownerId });
    const groceryMutations = buildRecipeEditMutations(
      client.store.getState().sharedRows,
      recipe,
      today,
    );
    client.applyMutations([{ type: 'saveRecipe', recipe }, ...groceryMutations]);
    playSuccessHaptic();
    return recipe;
  };
}
