import type { NightLoad } from '../plan/night-load.ts';
import type { CatalogRecipe } from '../recipes/recipe.ts';
import { sampleCandidates } from './candidates.ts';
import { fitsNightLoad, isNewToWeek } from './hard-rules.ts';
import { buildScoringContext, type ScoringContext } from './scoring-context.ts';
import { getPerishability } from './perishability.ts';
import { buildPlanHistory, type PlanHistory } from './plan-history.ts';
import {
  reconcileSlots,
  setSlotRecipe,
  updateSlot,
  type ProposalContext,
  type PlanSlot,
} from './proposal.ts';
import { createRandom, sampleItems, type Random } from '../random/random.ts';
import { scoreRecipe } from './scores.ts';

const ROUND_COUNT = 14;
const SLOTS_PER_ROUND = 3;
const PERTURBATION_SAMPLE_SIZE = 12;
/** Below the score of any week of recipes, so that no round trades a recipe for an empty slot. */
const EMPTY_SLOT_SCORE = -10_000;

interface Search {
  candidates: Record<NightLoad, CatalogRecipe[]>;
  history: PlanHistory;
  random: Random;
}

function listOpenSlots(slots: PlanSlot[]): PlanSlot[] {
  return slots.filter((slot) => slot.status === 'open');
}

function removeRecipes(slots: PlanSlot[], targetSlots: PlanSlot[]): PlanSlot[] {
  return targetSlots.reduce((week, { date }) => setSlotRecipe(week, date, null), slots);
}

function findBestRecipe(recipes: CatalogRecipe[], scoring: ScoringContext): CatalogRecipe | null {
  let bestRecipe: CatalogRecipe | null = null;
  let bestScore = -Infinity;
  for (const recipe of recipes) {
    if (!isNewToWeek(recipe, scoring.weekRecipeIds)) continue;
    const score = scoreRecipe(recipe, scoring);
    if (score <= bestScore) continue;
    bestRecipe = recipe;
    bestScore = score;
  }
  return bestRecipe;
}

/**
 * Gives each of `targetSlots` in turn its best recipe. The first chooses from a small random
 * sample, which moves the search out of a local optimum.
 */
function fillSlots(
  slots: PlanSlot[],
  targetSlots: PlanSlot[],
  { candidates, history, random }: Search,
): PlanSlot[] {
  let week = removeRecipes(slots, targetSlots);
  targetSlots.forEach((slot, index) => {
    const recipes = candidates[slot.nightLoad];
    const choices = index === 0 ? sampleItems(recipes, PERTURBATION_SAMPLE_SIZE, random) : recipes;
    const recipe = findBestRecipe(choices, buildScoringContext(week, slot, history));
    week = updateSlot(week, slot.date, { recipe });
  });
  return week;
}

/** Adds the open slots one by one, so that each pair of recipes is scored once. */
function scoreWeek(slots: PlanSlot[], history: PlanHistory): number {
  const openSlots = listOpenSlots(slots);
  let week = removeRecipes(slots, openSlots);
  let score = 0;
  for (const slot of openSlots) {
    score += slot.recipe
      ? scoreRecipe(slot.recipe, buildScoringContext(week, slot, history))
      : EMPTY_SLOT_SCORE;
    week = updateSlot(week, slot.date, slot);
  }
  return score;
}

/** Refills a few random slots in each round, and keeps the result if the week scores higher. */
function improveWeek(slots: PlanSlot[], search: Search): PlanSlot[] {
  let bestWeek = slots;
  let bestScore = scoreWeek(slots, search.history);
  for (let roundIndex = 0; roundIndex < ROUND_COUNT; roundIndex++) {
    const targetSlots = sampleItems(listOpenSlots(slots), SLOTS_PER_ROUND, search.random);
    const week = fillSlots(bestWeek, targetSlots, search);
    const score = scoreWeek(week, search.history);
    if (score <= bestScore) continue;
    bestWeek = week;
    bestScore = score;
  }
  return bestWeek;
}

/** Exchanges the recipes of two open slots if that brings the more perishable one forward. */
function exchangeRecipes(
  slots: PlanSlot[],
  earlier?: PlanSlot,
  later?: PlanSlot,
): PlanSlot[] | null {
  if (earlier?.status !== 'open' || later?.status !== 'open' || !earlier.recipe || !later.recipe)
    return null;
  if (getPerishability(later.recipe) <= getPerishability(earlier.recipe)) return null;
  if (
    !fitsNightLoad(later.recipe, earlier.nightLoad) ||
    !fitsNightLoad(earlier.recipe, later.nightLoad)
  )
    return null;
  const week = updateSlot(slots, earlier.date, { recipe: later.recipe });
  return updateSlot(week, later.date, { recipe: earlier.recipe });
}

/** Tries an exchange for each pair of slots, and keeps it if the week scores higher. */
function reorderWeek(slots: PlanSlot[], history: PlanHistory): PlanSlot[] {
  let bestWeek = slots;
  for (let earlierIndex = 0; earlierIndex < slots.length; earlierIndex++) {
    for (let laterIndex = slots.length - 1; laterIndex > earlierIndex; laterIndex--) {
      const week = exchangeRecipes(bestWeek, bestWeek[earlierIndex], bestWeek[laterIndex]);
      if (week && scoreWeek(week, history) > scoreWeek(bestWeek, history)) bestWeek = week;
    }
  }
  return bestWeek;
}

/**
 * Chooses a recipe for every open slot of `currentSlots`, which are consecutive dates. The result
 * satisfies the rules in hard-rules.ts and seeks the highest total of scores.ts. A slot that no
 * recipe fits stays empty. Equal arguments give an equal result.
 */
export function proposeWeek(
  context: ProposalContext,
  currentSlots: readonly PlanSlot[],
  seed: number,
): PlanSlot[] {
  const slots = reconcileSlots(context, currentSlots);
  const random = createRandom(seed);
  const history = buildPlanHistory(context, slots);
  const candidates = {
    busy: sampleCandidates(history, 'busy', random),
    light: sampleCandidates(history, 'light', random),
  };
  const search = { candidates, history, random };

  // Busy slots choose first, since a light slot could otherwise take the last fast recipe.
  const targetSlots = ['busy', 'light'].flatMap((nightLoad) =>
    listOpenSlots(slots).filter((slot) => slot.nightLoad === nightLoad),
  );
  return reorderWeek(improveWeek(fillSlots(slots, targetSlots, search), search), history);
}
