import type { MainProtein } from '../../recipes/recipe.ts';
import { addCalendarDays, DAYS_PER_WEEK } from '../../time/calendar-date.ts';
import { findPlannedRecipe, type ProposalContext, type ProposedNight } from './proposal.ts';

const RECENT_DAY_COUNT = 3 * DAYS_PER_WEEK;

/** What the plan holds outside the proposed nights. */
export interface PlanHistory {
  /** The recipes of the last three weeks, and those of the proposal that is being replaced. */
  recentRecipeIds: ReadonlySet<string>;
  /** Main proteins of the two nights before the first proposed night, in date order. */
  precedingProteins: (MainProtein | null)[];
  /** Main proteins of the two nights after the last proposed night, in date order. */
  followingProteins: (MainProtein | null)[];
}

/** `nights` are consecutive dates. */
export function buildPlanHistory(
  context: ProposalContext,
  nights: readonly ProposedNight[],
): PlanHistory {
  const firstDate = nights[0]?.date ?? context.today;
  const listRecipes = (dayOffset: number, length: number): ProposedNight['recipe'][] =>
    Array.from({ length }, (_, index) =>
      findPlannedRecipe(context, addCalendarDays(firstDate, dayOffset + index)),
    );
  const recentRecipes = listRecipes(-RECENT_DAY_COUNT, RECENT_DAY_COUNT);
  const replacedRecipes = nights
    .filter(({ status }) => status === 'open')
    .map(({ recipe }) => recipe);
  return {
    recentRecipeIds: new Set(
      [...recentRecipes, ...replacedRecipes].flatMap((recipe) => recipe?.id ?? []),
    ),
    precedingProteins: recentRecipes.slice(-2).map((recipe) => recipe?.mainProtein ?? null),
    followingProteins: listRecipes(nights.length, 2).map((recipe) => recipe?.mainProtein ?? null),
  };
}
