import type { MainProtein } from '../foods/main-protein.ts';
import type { NightLoad } from '../plan/night-load.ts';
import type { CalendarDate } from '../time/calendar-date.ts';
import { getCuisineRegion } from './cuisine-regions.ts';
import { listFoodUses } from './food-uses.ts';
import { getMainStarch } from './main-starch.ts';
import { getFamiliarity, type PlanHistory } from './plan-history.ts';
import { listSlotRecipes, updateSlot, type PlanSlot } from './proposal.ts';

type ValueCounts = ReadonlyMap<string | null, number>;

/** A slot to fill, with totals over the week's other slots, so that scoring a recipe is O(1). */
export interface ScoringContext {
  history: PlanHistory;
  date: CalendarDate;
  nightLoad: NightLoad;
  servings: number;
  storageDays: number;
  newRecipeCount: number;
  weekRecipeIds: ReadonlySet<string>;
  proteinCounts: ValueCounts;
  cuisineCounts: ValueCounts;
  regionCounts: ValueCounts;
  formCounts: ValueCounts;
  starchCounts: ValueCounts;
  /** By protein, the number of three-day runs that it would complete on this slot. */
  proteinRunCounts: ValueCounts;
  /** By food key, in the stock unit. */
  usedQuantities: ReadonlyMap<string, number>;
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

/** Food is bought on the first upcoming date, and is fresh on that date and the next. */
export function countStorageDays(
  slots: readonly PlanSlot[],
  date: CalendarDate,
  today: CalendarDate,
): number {
  return Math.max(0, slots.filter((slot) => slot.date >= today && slot.date < date).length - 1);
}

function sumUsedQuantities(slots: PlanSlot[]): Map<string, number> {
  const quantities = new Map<string, number>();
  for (const { recipe, servings } of listSlotRecipes(slots)) {
    for (const { foodKey, quantityPerServing } of listFoodUses(recipe))
      quantities.set(foodKey, (quantities.get(foodKey) ?? 0) + quantityPerServing * servings);
  }
  return quantities;
}

export function buildScoringContext(
  slots: readonly PlanSlot[],
  { date, nightLoad, servings }: PlanSlot,
  history: PlanHistory,
): ScoringContext {
  const { context, precedingProteins, followingProteins } = history;
  const otherSlots = updateSlot(slots, date, { recipe: null });
  const recipes = listSlotRecipes(otherSlots).map(({ recipe }) => recipe);
  const weekProteins = slots.map((slot) => slot.recipe?.mainProtein ?? null);
  return {
    history,
    date,
    nightLoad,
    servings,
    storageDays: countStorageDays(slots, date, context.today),
    newRecipeCount: recipes.filter((recipe) => getFamiliarity(recipe, history) === 'new').length,
    weekRecipeIds: new Set(recipes.map((recipe) => recipe.id)),
    proteinCounts: countValues(recipes.map((recipe) => recipe.mainProtein)),
    cuisineCounts: countValues(recipes.map((recipe) => recipe.cuisine)),
    regionCounts: countValues(recipes.map((recipe) => getCuisineRegion(recipe.cuisine))),
    formCounts: countValues(recipes.map((recipe) => recipe.form)),
    starchCounts: countValues(recipes.map(getMainStarch)),
    proteinRunCounts: countProteinRuns(
      [...precedingProteins, ...weekProteins, ...followingProteins],
      precedingProteins.length + slots.findIndex((slot) => slot.date === date),
    ),
    usedQuantities: sumUsedQuantities(otherSlots.filter((slot) => slot.date >= context.today)),
  };
}
