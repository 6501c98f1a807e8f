import type { MainProtein } from '../foods/main-protein.ts';
import type { CatalogRecipe } from '../recipes/recipe.ts';
import { isOutOfSeason } from '../seasons/is-out-of-season.ts';
import { addCalendarDays, DAYS_PER_WEEK } from '../time/calendar-date.ts';
import { listPlannedRecipes, type ProposalContext, type PlanSlot } from './proposal.ts';

/** The days before the proposed slots whose recipes are not repeated. */
const RECENT_DAY_COUNT = 3 * DAYS_PER_WEEK;
const RECENT_FAVORITE_DAY_COUNT = DAYS_PER_WEEK;

/** A `saved` recipe is imported or in a collection. A `known` one was rated or planned before. */
export type Familiarity = 'favorite' | 'saved' | 'known' | 'new';

/** A `ProposalContext` with what the plan holds outside the proposed slots. */
export interface PlanHistory {
  context: ProposalContext;
  /** Recipes that are recent, planned for the week after, being replaced or out of season. */
  avoidedRecipeIds: ReadonlySet<string>;
  recentRecipeIds: ReadonlySet<string>;
  pastRecipeIds: ReadonlySet<string | null>;
  /** Main proteins of the two dates before the first proposed slot, in date order. */
  precedingProteins: (MainProtein | null)[];
  /** Main proteins of the two dates after the last proposed slot, in date order. */
  followingProteins: (MainProtein | null)[];
}

export function getFamiliarity(
  { id, source }: CatalogRecipe,
  { context, pastRecipeIds }: PlanHistory,
): Familiarity {
  const rating = context.feedback.get(id)?.rating;
  if (rating) return rating === 'loved' ? 'favorite' : 'known';
  if (source === 'import' || context.collectionNamesByRecipeId.has(id)) return 'saved';
  return pastRecipeIds.has(id) ? 'known' : 'new';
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
  const followingRecipes = listRecipesByDay(slots.length, DAYS_PER_WEEK);
  const avoidedRecipes = [
    ...recentRecipes.flat().filter(({ id }) => context.feedback.get(id)?.rating !== 'loved'),
    ...recentRecipes.slice(-RECENT_FAVORITE_DAY_COUNT).flat(),
    ...followingRecipes.flat(),
    ...slots.flatMap(({ status, recipe }) => (status === 'open' && recipe ? recipe : [])),
    ...context.recipes.filter((recipe) => isOutOfSeason(recipe, firstDate, context.timeZone)),
  ];
  const pastGroups = [...context.groupsByDate].flatMap(([date, groups]) =>
    date < firstDate ? groups : [],
  );
  return {
    context,
    avoidedRecipeIds: new Set(avoidedRecipes.map(({ id }) => id)),
    recentRecipeIds: new Set(recentRecipes.flat().map(({ id }) => id)),
    pastRecipeIds: new Set(pastGroups.map(({ recipeId }) => recipeId)),
    precedingProteins: recentRecipes.slice(-2).map(getMainProtein),
    followingProteins: followingRecipes.slice(0, 2).map(getMainProtein),
  };
}
