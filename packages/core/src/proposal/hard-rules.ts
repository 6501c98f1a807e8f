import { satisfiesRestrictions } from '../diets/restrictions.ts';
import type { CatalogRecipe } from '../recipes/recipe.ts';
import type { NightLoad } from '../plan/night-load.ts';
import type { ProposalContext } from './proposal.ts';

export const MAX_BUSY_TOTAL_MINUTES = 20;

/** The hard rule that left a slot without a recipe. */
export type EmptyReason = 'restrictions' | 'timeLimit' | 'noRepeat';

/** Rule 1: the household has access to the recipe, and it suits every member. */
export function isRecipeAllowed(recipe: CatalogRecipe, { restrictions }: ProposalContext): boolean {
  return !recipe.requiresEntitlement && satisfiesRestrictions(recipe.dietaryProfile, restrictions);
}

export function listAllowedRecipes(context: ProposalContext): CatalogRecipe[] {
  return [...context.recipesById.values()].filter((recipe) => isRecipeAllowed(recipe, context));
}

/** Rule 2: in a busy slot the Quickest time is known and at most `MAX_BUSY_TOTAL_MINUTES`. */
export function fitsNightLoad(recipe: CatalogRecipe, nightLoad: NightLoad): boolean {
  const { totalMinutes } = recipe.strategies.quickest;
  return nightLoad === 'light' || (totalMinutes !== null && totalMinutes <= MAX_BUSY_TOTAL_MINUTES);
}

/** Rule 3: a recipe appears once in a week. */
export function isNewToWeek(recipe: CatalogRecipe, weekRecipeIds: ReadonlySet<string>): boolean {
  return !weekRecipeIds.has(recipe.id);
}

/** Explains an open slot that `proposeWeek` left empty. */
export function getEmptyReason(context: ProposalContext, nightLoad: NightLoad): EmptyReason {
  const recipes = listAllowedRecipes(context);
  if (recipes.length === 0) return 'restrictions';
  return recipes.some((recipe) => fitsNightLoad(recipe, nightLoad)) ? 'noRepeat' : 'timeLimit';
}
