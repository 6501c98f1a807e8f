import type { CatalogRecipe } from '@weeknight/core/recipes/recipe.ts';
import { useClientState } from '../../hooks/use-client.ts';
import { useRecipes } from '../../hooks/use-recipes.ts';
import { useCollections } from '../collections/use-collections.ts';

interface RecipeSource {
  id: string;
  name: string;
  recipes: CatalogRecipe[];
}

/** Returns the favorites, the imports and each collection, without those that are empty. */
export function useRecipeSources(): RecipeSource[] {
  const recipes = useRecipes();
  const feedback = useClientState((state) => state.sharedRows.recipeFeedback);
  const favorites = recipes.filter(({ id }) => feedback.get(id)?.rating === 'loved');
  const imports = recipes.filter(({ source }) => source === 'import');
  return [
    { id: 'favorites', name: 'Favorites', recipes: favorites },
    { id: 'imports', name: 'My recipes', recipes: imports },
    ...useCollections(),
  ].filter((source) => source.recipes.length > 0);
}
