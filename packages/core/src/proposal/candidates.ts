import type { NightLoad } from '../plan/night-load.ts';
import { sampleItems, type Random } from '../random/random.ts';
import type { CatalogRecipe } from '../recipes/recipe.ts';
import { fitsNightLoad, listAllowedRecipes } from './hard-rules.ts';
import { getFamiliarity, type PlanHistory } from './plan-history.ts';
import { estimateStockUse } from './stock-uses.ts';

/** Bounds the search, so that its duration does not grow with the catalog. */
const MAX_CANDIDATE_COUNT = 100;
const MAX_FAVORITE_COUNT = 30;
const MAX_SAVED_COUNT = 30;
const MAX_STOCKED_COUNT = 10;
/** Avoided recipes fill a shorter list to this length, which leaves a choice for every slot. */
const MIN_CANDIDATE_COUNT = 30;

function listBestStocked(recipes: CatalogRecipe[], { context }: PlanHistory): CatalogRecipe[] {
  return recipes
    .map((recipe) => ({ recipe, stockUse: estimateStockUse(recipe, context.stock) }))
    .filter(({ stockUse }) => stockUse > 0)
    .sort((left, right) => right.stockUse - left.stockUse)
    .slice(0, MAX_STOCKED_COUNT)
    .map(({ recipe }) => recipe);
}

/**
 * Samples the recipes that satisfy rules 1 and 2, favorites and saved recipes first. Those that use
 * the most stock are always included.
 */
export function sampleCandidates(
  history: PlanHistory,
  nightLoad: NightLoad,
  random: Random,
): CatalogRecipe[] {
  const recipes = listAllowedRecipes(history.context).filter((recipe) =>
    fitsNightLoad(recipe, nightLoad),
  );
  const groups = Map.groupBy(recipes, (recipe) =>
    history.avoidedRecipeIds.has(recipe.id) ? 'avoided' : getFamiliarity(recipe, history),
  );
  const otherRecipes = [...(groups.get('known') ?? []), ...(groups.get('new') ?? [])];
  const candidates = [
    ...sampleItems(groups.get('favorite') ?? [], MAX_FAVORITE_COUNT, random),
    ...sampleItems(groups.get('saved') ?? [], MAX_SAVED_COUNT, random),
  ];
  candidates.push(...sampleItems(otherRecipes, MAX_CANDIDATE_COUNT - candidates.length, random));
  candidates.push(
    ...sampleItems(groups.get('avoided') ?? [], MIN_CANDIDATE_COUNT - candidates.length, random),
  );
  const unavoidedRecipes = recipes.filter(({ id }) => !history.avoidedRecipeIds.has(id));
  return [...new Set([...candidates, ...listBestStocked(unavoidedRecipes, history)])];
}
