import { getSpareQuantity } from '../grocery/spare-stock.ts';
import type { CatalogRecipe } from '../recipes/recipe.ts';
import { getTotalMinutes } from '../recipes/total-minutes.ts';
import { getCuisineRegion } from './cuisine-regions.ts';
import { getExpectedWaste } from './expected-waste.ts';
import { listFoodUses } from './food-uses.ts';
import { fitsNightLoad, MAX_BUSY_TOTAL_MINUTES } from './hard-rules.ts';
import { getMainStarch } from './main-starch.ts';
import { getPerishability } from './perishability.ts';
import { getFamiliarity } from './plan-history.ts';
import type { ScoringContext } from './scoring-context.ts';
import { findSpareMeat, isFullyInStock } from './stock-uses.ts';

const MAX_RECIPES_PER_REGION = 3;

/** The first two outweigh all others together. */
const WEIGHTS = {
  proteinRun: -200,
  avoidedRecipe: -100,
  familiarity: { favorite: 4, saved: 3.5, known: 0 },
  /** For the week's first and second new recipe. Further ones score 0. */
  newRecipe: [8, 3],
  recentFavorite: -1,
  sameProtein: -0.4,
  sameCuisine: -0.35,
  /** For a recipe beyond `MAX_RECIPES_PER_REGION`. Outweighs the groceries that it shares. */
  excessRegionRecipe: -2,
  sameForm: -0.15,
  sameStarch: -0.3,
  longerRecipeInLightSlot: 0.25,
  /** In a busy slot, for each minute that the recipe exceeds the limit at the slot's servings. */
  excessMinute: -0.1,
  /** Multiplied by the recipe's perishability. */
  storageDay: -0.8,
  groceryItem: -0.12,
  /** For each perishable in stock that no other recipe of the week uses. */
  spareFood: 0.2,
  /** Outweighs a favorite, since meat and seafood cost the most and spoil first. */
  spareMeat: 5,
  /** Outweighs a new recipe, so that one that was shopped for and then dropped returns. */
  fullyInStock: 9,
  wastedPackage: -3,
  /** Above 0, so that the best recipe finishes fresh food instead of having none. */
  usedPackage: 0.8,
};

function scoreFamiliarity(
  recipe: CatalogRecipe,
  { history, newRecipeCount }: ScoringContext,
): number {
  if (history.avoidedRecipeIds.has(recipe.id)) return WEIGHTS.avoidedRecipe;
  const familiarity = getFamiliarity(recipe, history);
  if (familiarity === 'new') return WEIGHTS.newRecipe[newRecipeCount] ?? 0;
  return (
    WEIGHTS.familiarity[familiarity] +
    (history.recentRecipeIds.has(recipe.id) ? WEIGHTS.recentFavorite : 0)
  );
}

function scoreVariety(recipe: CatalogRecipe, context: ScoringContext): number {
  const { mainProtein, cuisine, form } = recipe;
  const regionCount = context.regionCounts.get(getCuisineRegion(cuisine)) ?? 0;
  return (
    WEIGHTS.proteinRun * (context.proteinRunCounts.get(mainProtein) ?? 0) +
    WEIGHTS.sameProtein * (context.proteinCounts.get(mainProtein) ?? 0) +
    WEIGHTS.sameCuisine * (context.cuisineCounts.get(cuisine) ?? 0) +
    (regionCount >= MAX_RECIPES_PER_REGION ? WEIGHTS.excessRegionRecipe : 0) +
    WEIGHTS.sameForm * (context.formCounts.get(form) ?? 0) +
    WEIGHTS.sameStarch * (context.starchCounts.get(getMainStarch(recipe)) ?? 0)
  );
}

function getExcessMinutes(recipe: CatalogRecipe, servings: number): number {
  return Math.max(0, (getTotalMinutes(recipe, 'quickest', servings) ?? 0) - MAX_BUSY_TOTAL_MINUTES);
}

function scoreDuration(recipe: CatalogRecipe, { nightLoad, servings }: ScoringContext): number {
  if (nightLoad === 'busy') return WEIGHTS.excessMinute * getExcessMinutes(recipe, servings);
  return fitsNightLoad(recipe, 'busy') ? 0 : WEIGHTS.longerRecipeInLightSlot;
}

function scoreFreshness(recipe: CatalogRecipe, storageDays: number): number {
  return WEIGHTS.storageDay * storageDays * getPerishability(recipe);
}

function scorePackages(usedPackages: number): number {
  if (usedPackages <= 0) return 0;
  return (
    WEIGHTS.usedPackage * usedPackages + WEIGHTS.wastedPackage * getExpectedWaste(usedPackages)
  );
}

/** Scores what `recipe` adds to the week's shopping, after the stock and the other recipes. */
function scoreGroceries(
  recipe: CatalogRecipe,
  { history, date, servings, usedQuantities }: ScoringContext,
): number {
  const { stock } = history.context;
  let score = 0;
  for (const { foodKey, quantityPerServing, unit, packageQuantity } of listFoodUses(recipe)) {
    const usedQuantity = usedQuantities.get(foodKey);
    const spareFood = stock.get(foodKey);
    const spareQuantity = spareFood ? getSpareQuantity(spareFood, unit, date) : 0;
    const previousShortfall = (usedQuantity ?? 0) - spareQuantity;
    const shortfall = previousShortfall + quantityPerServing * servings;
    const wasListed = usedQuantity !== undefined && previousShortfall >= 0;

    if (!wasListed && (shortfall > 0 || spareQuantity === 0)) score += WEIGHTS.groceryItem;
    if (spareQuantity > 0 && usedQuantity === undefined && spareFood?.isPerishable)
      score += WEIGHTS.spareFood;
    if (packageQuantity !== null)
      score +=
        scorePackages(shortfall / packageQuantity) -
        scorePackages(previousShortfall / packageQuantity);
  }
  return score;
}

/** Returns how much `recipe` adds to the score of the week. Higher is better. */
export function scoreRecipe(recipe: CatalogRecipe, context: ScoringContext): number {
  return (
    scoreFamiliarity(recipe, context) +
    scoreVariety(recipe, context) +
    scoreDuration(recipe, context) +
    scoreFreshness(recipe, context.storageDays) +
    scoreGroceries(recipe, context) +
    (findSpareMeat(recipe, context) ? WEIGHTS.spareMeat : 0) +
    (isFullyInStock(recipe, context) ? WEIGHTS.fullyInStock : 0)
  );
}
