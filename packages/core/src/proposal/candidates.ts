import type { CatalogRecipe } from '../recipes/recipe.ts';
import type { NightLoad } from '../plan/night-load.ts';
import { fitsNightLoad, listAllowedRecipes } from './hard-rules.ts';
import type { PlanHistory } from './plan-history.ts';
import type { ProposalContext } from './proposal.ts';
import { sampleItems, type Random } from '../random/random.ts';

/** Bounds the search, so that its duration does not grow with the catalog. */
const MAX_CANDIDATE_COUNT = 100;
/** Recent recipes fill a shorter list to this length, which leaves a choice for every slot. */
const MIN_CANDIDATE_COUNT = 30;

export type Candidates = Record<NightLoad, CatalogRecipe[]>;

/** Samples the recipes that satisfy rules 1 and 2 for each `nightLoad`. */
export function sampleCandidates(
  context: ProposalContext,
  { recentRecipeIds }: PlanHistory,
  random: Random,
): Candidates {
  const allowedRecipes = listAllowedRecipes(context);

  function sampleRecipes(nightLoad: NightLoad): CatalogRecipe[] {
    const recipes = allowedRecipes.filter((recipe) => fitsNightLoad(recipe, nightLoad));
    const newRecipes = recipes.filter(({ id }) => !recentRecipeIds.has(id));
    const recentRecipes = recipes.filter(({ id }) => recentRecipeIds.has(id));
    return [
      ...sampleItems(newRecipes, MAX_CANDIDATE_COUNT, random),
      ...sampleItems(recentRecipes, MIN_CANDIDATE_COUNT - newRecipes.length, random),
    ];
  }

  return { busy: sampleRecipes('busy'), light: sampleRecipes('light') };
}
