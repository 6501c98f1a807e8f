import { describeConflicts } from '@weeknight/core/eaters/describe-conflicts.ts';
import { findListedConflicts } from '@weeknight/core/eaters/find-eater-conflicts.ts';
import type { CatalogRecipe } from '@weeknight/core/recipes/recipe.ts';
import { useConfirm } from '../../hooks/use-confirm.ts';
import { useEaters } from '../../hooks/use-eaters.ts';

interface DietaryWarning {
  /** Resolves with true when there is no conflict or the user plans `recipes` regardless. */
  confirmRecipes: (recipes: CatalogRecipe[]) => Promise<boolean>;
}

export function useDietaryWarning(): DietaryWarning {
  const eaters = useEaters();
  const confirm = useConfirm();

  async function confirmRecipes(recipes: CatalogRecipe[]): Promise<boolean> {
    const conflicts = recipes.flatMap((recipe) => findListedConflicts(recipe, eaters));
    const message = describeConflicts(conflicts).join('\n');
    return (
      message === '' ||
      confirm({ title: 'This may not suit everyone', message, confirmLabel: 'Plan anyway' })
    );
  }

  return { confirmRecipes };
}
