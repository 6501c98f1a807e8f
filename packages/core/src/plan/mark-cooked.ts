import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { LIMITS } from '../api/limits.ts';
import type { Recipe, StrategyName } from '../recipes/recipe.ts';
import { listSubstitutions } from '../substitutions/substitution.ts';
import { parseCalendarDate, type CalendarDate } from '../time/calendar-date.ts';
import { getDatePart, type LocalDateTime } from '../time/local-date-time.ts';
import { buildPostponeMutations, getDisplacementDate } from './move-entry.ts';
import { buildCreateMutation, buildUpdateMutation, type PlanEditContext } from './plan-edits.ts';
import { isUpcoming, type PlanGroup } from './plan-groups.ts';
import type { PlanMutation } from './plan-mutations.ts';
import { listRecipeGroups } from './plan-queries.ts';

/** An older uncooked entry is more likely last week's unmarked one than a skipped one. */
const MAX_SKIPPED_DAYS = 6;
/** A later entry is another occasion, and stays planned. */
const MAX_ADVANCE_DAYS = 14;
/** An undated entry ranks after one on the cooked date, and before one on any other date. */
const UNDATED_DISTANCE = 0.5;

interface CookedRecipe {
  recipe: Pick<Recipe, 'id' | 'title' | 'adaptation'>;
  strategyName: StrategyName;
  servings: number;
}

/** The `text` of a cooked entry, which the history shows once the recipe is deleted. */
export function getCookedText(recipeTitle: string): string {
  return recipeTitle.slice(0, LIMITS.nameLength);
}

/** Returns the days between `group` and `cookedDate`, or Infinity if cooking does not complete it. */
function getDayDistance(group: PlanGroup, cookedDate: CalendarDate): number {
  if (group.cookedAt !== null) return Infinity;
  if (group.date === null) return isUpcoming(group, cookedDate) ? UNDATED_DISTANCE : Infinity;
  const dayOffset = differenceInCalendarDays(
    parseCalendarDate(group.date),
    parseCalendarDate(cookedDate),
  );
  const isInRange = dayOffset >= -MAX_SKIPPED_DAYS && dayOffset <= MAX_ADVANCE_DAYS;
  return isInRange ? Math.abs(dayOffset) : Infinity;
}

/** Of two equally near groups, returns the earlier one. */
function findNearestGroup(groups: PlanGroup[], cookedDate: CalendarDate): PlanGroup | undefined {
  return groups
    .map((group) => ({ group, distance: getDayDistance(group, cookedDate) }))
    .filter(({ distance }) => distance !== Infinity)
    .sort((left, right) => left.distance - right.distance)[0]?.group;
}

/**
 * Completes the nearest uncooked entry of the recipe and moves it to the date of `cookedAt`, or adds
 * one. A recipe counts as cooked once per date.
 */
export function buildRecipeCookedMutations(
  context: PlanEditContext,
  { recipe, strategyName, servings }: CookedRecipe,
  cookedAt: LocalDateTime,
): PlanMutation[] {
  const date = getDatePart(cookedAt);
  const groups = listRecipeGroups(context.groups, recipe.id);
  if (groups.some((group) => group.date === date && group.cookedAt !== null)) return [];

  const text = getCookedText(recipe.title);
  const fields = {
    date,
    plannedAt: cookedAt,
    cookedAt,
    servings,
    strategy: strategyName,
    text,
    substitutions: listSubstitutions(recipe),
  };
  const group = findNearestGroup(groups, date);
  return group
    ? [
        buildUpdateMutation(group, fields),
        ...buildPostponeMutations(context, new Map([[group.id, date]])),
      ]
    : [buildCreateMutation(context, { kind: 'recipe', recipeId: recipe.id, ...fields })];
}

interface Displacement {
  groups: PlanGroup[];
  date: CalendarDate;
}

/** If another date's entry of `recipeId` is cooked today, returns today's uncooked recipes and a date for them. */
export function findCookingDisplacement(
  groups: readonly PlanGroup[],
  recipeId: string,
  today: CalendarDate,
): Displacement | null {
  const group = findNearestGroup(listRecipeGroups(groups, recipeId), today);
  const displacedGroups = groups.filter(
    ({ date, kind, cookedAt }) => date === today && kind === 'recipe' && cookedAt === null,
  );
  if (!group || group.date === today || displacedGroups.length === 0) return null;
  return {
    groups: displacedGroups,
    date: getDisplacementDate(groups, { group, date: today }, today),
  };
}

/** Marks a group of today or of a past date as cooked on its own date. */
export function buildGroupCookedMutation(
  { now }: PlanEditContext,
  group: PlanGroup,
  recipeTitle: string,
): PlanMutation {
  const { date, plannedAt, consumedAt } = group;
  const cookedAt = consumedAt < now ? consumedAt : now;
  // `date` is written too, since the group may include an undated entry.
  return buildUpdateMutation(group, {
    date,
    plannedAt,
    cookedAt,
    text: getCookedText(recipeTitle),
  });
}
