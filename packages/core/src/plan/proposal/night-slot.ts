import type { CatalogRecipe, MainProtein } from '../../recipes/recipe.ts';
import type { NightLoad } from '../night-load.ts';
import { sumUsedPackages } from '../perishables.ts';
import type { PlanHistory } from './plan-history.ts';
import type { ProposedNight } from './proposal.ts';

type ValueCounts = ReadonlyMap<string | null, number>;

/** A night to fill, with totals over the week's other nights, so that scoring a recipe is O(1). */
export interface NightSlot {
  nightLoad: NightLoad;
  servings: number;
  weekRecipeIds: ReadonlySet<string>;
  recentRecipeIds: ReadonlySet<string>;
  proteinCounts: ValueCounts;
  cuisineCounts: ValueCounts;
  formCounts: ValueCounts;
  /** By protein, the number of three-night runs that it would complete on this night. */
  proteinRunCounts: ValueCounts;
  usedPackages: ReadonlyMap<string, number>;
}

/** Counts the occurrences of each value other than null. */
function countValues(values: (string | null)[]): ValueCounts {
  const counts = new Map<string, number>();
  for (const value of values) {
    if (value !== null) counts.set(value, (counts.get(value) ?? 0) + 1);
  }
  return counts;
}

/** Offsets of the other two nights of each three-night run that includes a night. */
const RUN_OFFSETS = [
  [-2, -1],
  [-1, 1],
  [1, 2],
] as const;

function countProteinRuns(proteins: (MainProtein | null)[], index: number): ValueCounts {
  return countValues(
    RUN_OFFSETS.map(([firstOffset, secondOffset]) => {
      const protein = proteins[index + firstOffset] ?? null;
      return protein === proteins[index + secondOffset] ? protein : null;
    }),
  );
}

export function buildNightSlot(
  nights: readonly ProposedNight[],
  { date, nightLoad, servings }: ProposedNight,
  { recentRecipeIds, precedingProteins, followingProteins }: PlanHistory,
): NightSlot {
  const otherNights = nights.filter((night) => night.date !== date);
  const recipes = otherNights.flatMap((night): CatalogRecipe | [] => night.recipe ?? []);
  const weekProteins = nights.map((night) => night.recipe?.mainProtein ?? null);
  return {
    nightLoad,
    servings,
    recentRecipeIds,
    weekRecipeIds: new Set(recipes.map((recipe) => recipe.id)),
    proteinCounts: countValues(recipes.map((recipe) => recipe.mainProtein)),
    cuisineCounts: countValues(recipes.map((recipe) => recipe.cuisine)),
    formCounts: countValues(recipes.map((recipe) => recipe.form)),
    proteinRunCounts: countProteinRuns(
      [...precedingProteins, ...weekProteins, ...followingProteins],
      precedingProteins.length + nights.findIndex((night) => night.date === date),
    ),
    usedPackages: sumUsedPackages(otherNights),
  };
}
