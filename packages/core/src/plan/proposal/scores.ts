import type { CatalogRecipe } from '../../recipes/recipe.ts';
import { countBoughtPackages, listPerishableUses } from '../perishables.ts';
import { fitsNightLoad } from './hard-rules.ts';
import type { NightSlot } from './night-slot.ts';

/** One point is one perishable package bought. The first two outweigh all others together. */
const WEIGHTS = {
  proteinRun: -200,
  recentRepeat: -100,
  sameProtein: -0.25,
  sameCuisine: -0.2,
  sameForm: -0.1,
  longerDinnerOnLightNight: 0.25,
  boughtPackage: -1,
  /** Above 1, so that the best dinner finishes fresh food instead of having none. */
  usedPackage: 1.2,
};

function scoreRepeat(recipe: CatalogRecipe, slot: NightSlot): number {
  return slot.recentRecipeIds.has(recipe.id) ? WEIGHTS.recentRepeat : 0;
}

function scoreVariety({ mainProtein, cuisine, form }: CatalogRecipe, slot: NightSlot): number {
  return (
    WEIGHTS.proteinRun * (slot.proteinRunCounts.get(mainProtein) ?? 0) +
    WEIGHTS.sameProtein * (slot.proteinCounts.get(mainProtein) ?? 0) +
    WEIGHTS.sameCuisine * (slot.cuisineCounts.get(cuisine) ?? 0) +
    WEIGHTS.sameForm * (slot.formCounts.get(form) ?? 0)
  );
}

function scoreDuration(recipe: CatalogRecipe, slot: NightSlot): number {
  return slot.nightLoad === 'light' && !fitsNightLoad(recipe, 'busy')
    ? WEIGHTS.longerDinnerOnLightNight
    : 0;
}

function scorePerishables(recipe: CatalogRecipe, slot: NightSlot): number {
  let score = 0;
  for (const { foodName, packagesPerServing } of listPerishableUses(recipe)) {
    const usedByOthers = slot.usedPackages.get(foodName) ?? 0;
    const usedByRecipe = packagesPerServing * slot.servings;
    const addedPackageCount =
      countBoughtPackages(usedByOthers + usedByRecipe) - countBoughtPackages(usedByOthers);
    score += WEIGHTS.boughtPackage * addedPackageCount + WEIGHTS.usedPackage * usedByRecipe;
  }
  return score;
}

/** Returns how much `recipe` in `slot` adds to the score of the week. Higher is better. */
export function scoreRecipe(recipe: CatalogRecipe, slot: NightSlot): number {
  return (
    scoreRepeat(recipe, slot) +
    scoreVariety(recipe, slot) +
    scoreDuration(recipe, slot) +
    scorePerishables(recipe, slot)
  );
}
