import type { CatalogRecipe } from '../recipes/recipe.ts';
import type { RecipeMatch } from './filter-recipes.ts';

const LOOKAHEAD_COUNT = 16;
/** In a grid of two columns, a card can touch each of the three cards before it. */
const NEIGHBOR_COUNT = 3;
const SIMILARITY_WEIGHTS = { backdropColor: 4, form: 2, mainProtein: 1 };

function getSimilarity(first: CatalogRecipe, second: CatalogRecipe): number {
  return (
    (first.image?.backdropColor === second.image?.backdropColor
      ? SIMILARITY_WEIGHTS.backdropColor
      : 0) +
    (first.form === second.form ? SIMILARITY_WEIGHTS.form : 0) +
    (first.mainProtein === second.mainProtein ? SIMILARITY_WEIGHTS.mainProtein : 0)
  );
}

/** Reorders `matches` so that neighbors differ in backdrop color, form and protein where possible. */
export function diversifyMatches(matches: readonly RecipeMatch[]): RecipeMatch[] {
  const remainingMatches = [...matches];
  const orderedMatches: RecipeMatch[] = [];
  while (remainingMatches.length > 0) {
    const neighbors = orderedMatches.slice(-NEIGHBOR_COUNT);
    const similarities = remainingMatches
      .slice(0, LOOKAHEAD_COUNT)
      .map(({ recipe }) =>
        neighbors.reduce((sum, neighbor) => sum + getSimilarity(recipe, neighbor.recipe), 0),
      );
    const bestIndex = similarities.indexOf(Math.min(...similarities));
    orderedMatches.push(...remainingMatches.splice(bestIndex, 1));
  }
  return orderedMatches;
}
