import type { MainProtein } from '../recipes/recipe.ts';
import type { NightLoad } from '../plan/night-load.ts';
import { sumUsedPackages } from './perishables.ts';
import type { PlanHistory } from './plan-history.ts';
import { listSlotRecipes, updateSlot, type PlanSlot } from './proposal.ts';

type ValueCounts = ReadonlyMap<string | null, number>;

/** A slot to fill, with totals over the week's other slots, so that scoring a recipe is O(1). */
export interface ScoringContext {
  nightLoad: NightLoad;
  servings: number;
  weekRecipeIds: ReadonlySet<string>;
  recentRecipeIds: ReadonlySet<string>;
  proteinCounts: ValueCounts;
  cuisineCounts: ValueCounts;
  formCounts: ValueCounts;
  /** By protein, the number of three-day runs that it would complete on this slot. */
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

/** Offsets of the other two slots of each three-day run that includes a slot. */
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

export function buildScoringContext(
  slots: readonly PlanSlot[],
  { date, nightLoad, servings }: PlanSlot,
  { recentRecipeIds, precedingProteins, followingProteins }: PlanHistory,
): ScoringContext {
  const otherRecipes = listSlotRecipes(updateSlot(slots, date, { recipe: null }));
  const recipes = otherRecipes.map(({ recipe }) => recipe);
  const weekProteins = slots.map((slot) => slot.recipe?.mainProtein ?? null);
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
      precedingProteins.length + slots.findIndex((slot) => slot.date === date),
    ),
    usedPackages: sumUsedPackages(otherRecipes),
  };
}
