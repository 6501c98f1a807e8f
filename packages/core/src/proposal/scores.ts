import type { CatalogRecipe } from '../recipes/recipe.ts';
import { getTotalMinutes } from '../recipes/total-minutes.ts';
import { countBoughtPackages, listPerishableUses } from './perishables.ts';
import { fitsNightLoad, MAX_BUSY_TOTAL_MINUTES } from './hard-rules.ts';
import type { ScoringContext } from './scoring-context.ts';

/** One point is one perishable package bought. The first two outweigh all others together. */
const WEIGHTS = {
  proteinRun: -200,
  recentRepeat: -100,
  sameProtein: -0.25,
  sameCuisine: -0.2,
  sameForm: -0.1,
  longerRecipeInLightSlot: 0.25,
  /** In a busy slot, for each minute that the recipe exceeds the limit at the slot's servings. */
  excessMinute: -0.1,
  boughtPackage: -1,
  /** Above 1, so that the best recipe finishes fresh food instead of having none. */
  usedPackage: 1.2,
};

const excessMinutesByRecipe = new WeakMap<CatalogRecipe, number[]>();

function scoreRepeat(recipe: CatalogRecipe, context: ScoringContext): number {
  return context.recentRecipeIds.has(recipe.id) ? WEIGHTS.recentRepeat : 0;
}

function scoreVariety(
  { mainProtein, cuisine, form }: CatalogRecipe,
  context: ScoringContext,
): number {
  return (
    WEIGHTS.proteinRun * (context.proteinRunCounts.get(mainProtein) ?? 0) +
    WEIGHTS.sameProtein * (context.proteinCounts.get(mainProtein) ?? 0) +
    WEIGHTS.sameCuisine * (context.cuisineCounts.get(cuisine) ?? 0) +
    WEIGHTS.sameForm * (context.formCounts.get(form) ?? 0)
  );
}

/** Cached, since the time of an import at other servings takes two timelines to compute. */
function getExcessMinutes(recipe: CatalogRecipe, servings: number): number {
  const minutesByServings = excessMinutesByRecipe.get(recipe) ?? [];
  excessMinutesByRecipe.set(recipe, minutesByServings);
  minutesByServings[servings] ??= Math.max(
    0,
    (getTotalMinutes(recipe, 'quickest', servings) ?? 0) - MAX_BUSY_TOTAL_MINUTES,
  );
  return minutesByServings[servings];
}

function scoreDuration(recipe: CatalogRecipe, { nightLoad, servings }: ScoringContext): number {
  if (nightLoad === 'busy') return WEIGHTS.excessMinute * getExcessMinutes(recipe, servings);
  return fitsNightLoad(recipe, 'busy') ? 0 : WEIGHTS.longerRecipeInLightSlot;
}

function scorePerishables(recipe: CatalogRecipe, context: ScoringContext): number {
  let score = 0;
  for (const { foodName, packagesPerServing } of listPerishableUses(recipe)) {
    const usedByOthers = context.usedPackages.get(foodName) ?? 0;
    const usedByRecipe = packagesPerServing * context.servings;
    const addedPackageCount =
      countBoughtPackages(usedByOthers + usedByRecipe) - countBoughtPackages(usedByOthers);
    score += WEIGHTS.boughtPackage * addedPackageCount + WEIGHTS.usedPackage * usedByRecipe;
  }
  return score;
}

/** Returns how much `recipe` adds to the score of the week. Higher is better. */
export function scoreRecipe(recipe: CatalogRecipe, context: ScoringContext): number {
  return (
    scoreRepeat(recipe, context) +
    scoreVariety(recipe, context) +
    scoreDuration(recipe, context) +
    scorePerishables(recipe, context)
  );
}
