import type { CatalogRecipe, MainProtein } from '../recipes/recipe.ts';
import { addCalendarDays, DAYS_PER_WEEK } from '../time/calendar-date.ts';
import { listPlannedRecipes, type ProposalContext, type PlanSlot } from './proposal.ts';

const RECENT_DAY_COUNT = 3 * DAYS_PER_WEEK;

/** What the plan holds outside the proposed slots. */
export interface PlanHistory {
  /** The recipes of the last three weeks, and those of the proposal that is being replaced. */
  recentRecipeIds: ReadonlySet<string>;
  /** Main proteins of the two dates before the first proposed slot, in date order. */
  precedingProteins: (MainProtein | null)[];
  /** Main proteins of the two dates after the last proposed slot, in date order. */
  followingProteins: (MainProtein | null)[];
}

function getMainProtein([mainRecipe]: CatalogRecipe[]): MainProtein | null {
  return mainRecipe?.mainProtein ?? null;
}

/** `slots` are consecutive dates. */
export function buildPlanHistory(
  context: ProposalContext,
  slots: readonly PlanSlot[],
): PlanHistory {
  const firstDate = slots[0]?.date ?? context.today;
  const listRecipesByDay = (dayOffset: number, length: number): CatalogRecipe[][] =>
    Array.from({ length }, (_, index) => addCalendarDays(firstDate, dayOffset + index)).map(
      (date) => listPlannedRecipes(context, date).map(({ recipe }) => recipe),
    );
  const recentRecipes = listRecipesByDay(-RECENT_DAY_COUNT, RECENT_DAY_COUNT);
  const replacedRecipes = slots
    .filter(({ status }) => status === 'open')
    .map(({ recipe }) => recipe);
  return {
    recentRecipeIds: new Set(
      [...recentRecipes.flat(), ...replacedRecipes].flatMap((recipe) => recipe?.id ?? []),
    ),
    precedingProteins: recentRecipes.slice(-2).map(getMainProtein),
    followingProteins: listRecipesByDay(slots.length, 2).map(getMainProtein),
  };
}
