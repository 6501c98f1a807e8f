import {
  describeDietaryConflicts,
  describeUnknownIngredients,
} from '@weeknight/core/diets/describe-diets.ts';
import { findDietaryConflicts } from '@weeknight/core/diets/find-dietary-conflicts.ts';
import type { CatalogRecipe } from '@weeknight/core/recipes/recipe.ts';
import { useMembers } from '../../hooks/use-account.ts';
import { useConfirm } from '../../hooks/use-confirm.ts';

interface DietaryWarning {
  /** Names each member and ingredient that conflict. Empty when there is no conflict. */
  getWarning: (recipes: CatalogRecipe[]) => string;
  /** Resolves with true when there is no conflict or the user plans `recipes` regardless. */
  confirmRecipes: (recipes: CatalogRecipe[]) => Promise<boolean>;
}

export function useDietaryWarning(): DietaryWarning {
  const members = useMembers();
  const confirm = useConfirm();

  function getWarning(recipes: CatalogRecipe[]): string {
    const conflicts = recipes
      .flatMap((recipe) => findDietaryConflicts(recipe, members))
      .filter(({ isOptional }) => !isOptional);
    const sentences = describeDietaryConflicts(conflicts);
    const unknownNames = new Set(
      conflicts
        .filter(({ kind }) => kind === 'unknown')
        .map(({ ingredientName }) => ingredientName),
    );
    if (unknownNames.size > 0) sentences.push(describeUnknownIngredients([...unknownNames]));
    return sentences.join('\n');
  }

  async function confirmRecipes(recipes: CatalogRecipe[]): Promise<boolean> {
    const message = getWarning(recipes);
    return (
      message === '' ||
      confirm({ title: 'This may not suit everyone', message, confirmLabel: 'Plan anyway' })
    );
  }

  return { getWarning, confirmRecipes };
}
