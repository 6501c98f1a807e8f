import type { CatalogRecipe } from '../../recipes/recipe.ts';
import { sampleCandidates, type Candidates } from './candidates.ts';
import { isNewToWeek } from './hard-rules.ts';
import { buildNightSlot, type NightSlot } from './night-slot.ts';
import { buildPlanHistory, type PlanHistory } from './plan-history.ts';
import {
  reconcileNights,
  updateNight,
  type ProposalContext,
  type ProposedNight,
} from './proposal.ts';
import { createRandom, sampleItems, type Random } from './random.ts';
import { scoreRecipe } from './scores.ts';

const ROUND_COUNT = 24;
const NIGHTS_PER_ROUND = 3;
const PERTURBATION_SAMPLE_SIZE = 12;
/** Below the score of any week of recipes, so that no round trades a dinner for an empty night. */
const EMPTY_NIGHT_SCORE = -10_000;

interface Search {
  candidates: Candidates;
  history: PlanHistory;
  random: Random;
}

function listOpenNights(nights: ProposedNight[]): ProposedNight[] {
  return nights.filter((night) => night.status === 'open');
}

function removeRecipes(nights: ProposedNight[], targetNights: ProposedNight[]): ProposedNight[] {
  return targetNights.reduce((week, { date }) => updateNight(week, date, { recipe: null }), nights);
}

function findBestRecipe(recipes: CatalogRecipe[], slot: NightSlot): CatalogRecipe | null {
  let bestRecipe: CatalogRecipe | null = null;
  let bestScore = -Infinity;
  for (const recipe of recipes) {
    if (!isNewToWeek(recipe, slot.weekRecipeIds)) continue;
    const score = scoreRecipe(recipe, slot);
    if (score <= bestScore) continue;
    bestRecipe = recipe;
    bestScore = score;
  }
  return bestRecipe;
}

/**
 * Gives each of `targetNights` in turn its best recipe. The first chooses from a small random
 * sample, which moves the search out of a local optimum.
 */
function fillNights(
  nights: ProposedNight[],
  targetNights: ProposedNight[],
  { candidates, history, random }: Search,
): ProposedNight[] {
  let week = removeRecipes(nights, targetNights);
  targetNights.forEach((night, index) => {
    const recipes = candidates[night.nightLoad];
    const choices = index === 0 ? sampleItems(recipes, PERTURBATION_SAMPLE_SIZE, random) : recipes;
    const recipe = findBestRecipe(choices, buildNightSlot(week, night, history));
    week = updateNight(week, night.date, { recipe });
  });
  return week;
}

/** Adds the open nights one by one, so that each pair of dinners is scored once. */
function scoreWeek(nights: ProposedNight[], history: PlanHistory): number {
  const openNights = listOpenNights(nights);
  let week = removeRecipes(nights, openNights);
  let score = 0;
  for (const night of openNights) {
    score += night.recipe
      ? scoreRecipe(night.recipe, buildNightSlot(week, night, history))
      : EMPTY_NIGHT_SCORE;
    week = updateNight(week, night.date, night);
  }
  return score;
}

/** Refills a few random nights in each round, and keeps the result if the week scores higher. */
function improveWeek(nights: ProposedNight[], search: Search): ProposedNight[] {
  let bestWeek = nights;
  let bestScore = scoreWeek(nights, search.history);
  for (let roundIndex = 0; roundIndex < ROUND_COUNT; roundIndex++) {
    const targetNights = sampleItems(listOpenNights(nights), NIGHTS_PER_ROUND, search.random);
    const week = fillNights(bestWeek, targetNights, search);
    const score = scoreWeek(week, search.history);
    if (score <= bestScore) continue;
    bestWeek = week;
    bestScore = score;
  }
  return bestWeek;
}

/**
 * Chooses a recipe for every open night of `currentNights`, which are consecutive dates. The result
 * satisfies the rules in hard-rules.ts and seeks the highest total of scores.ts. A night that no
 * recipe fits stays empty. Equal arguments give an equal result.
 */
export function proposeWeek(
  context: ProposalContext,
  currentNights: readonly ProposedNight[],
  seed: number,
): ProposedNight[] {
  const nights = reconcileNights(context, currentNights);
  const random = createRandom(seed);
  const history = buildPlanHistory(context, nights);
  const search = { candidates: sampleCandidates(context, history, random), history, random };

  // Busy nights choose first, since a light night could otherwise take the last fast recipe.
  const targetNights = ['busy', 'light'].flatMap((nightLoad) =>
    listOpenNights(nights).filter((night) => night.nightLoad === nightLoad),
  );
  return improveWeek(fillNights(nights, targetNights, search), search);
}
