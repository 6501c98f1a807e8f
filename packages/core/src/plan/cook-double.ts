import { MAX_SERVINGS } from '../recipes/recipe.ts';
import { addCalendarDays, type CalendarDate } from '../time/calendar-date.ts';
import { getDatePart } from '../time/local-date-time.ts';
import { LEFTOVERS_SHELF_LIFE_DAYS, listLeftovers } from './leftovers.ts';
import { buildCreateMutation, buildUpdateMutation, type PlanEditContext } from './plan-edits.ts';
import { isUpcoming, type PlanGroup } from './plan-groups.ts';
import type { PlanMutation } from './plan-mutations.ts';
import { findFirstEmptyDate } from './plan-queries.ts';

export interface DoubleBatch {
  /** Twice the group's servings, up to `MAX_SERVINGS`. */
  servings: number;
  /** The next empty date within the shelf life of leftovers, or else the next date. */
  leftoversDate: CalendarDate;
}

/** Returns null unless `group` is an upcoming dated recipe that can grow and has no leftovers yet. */
export function findDoubleBatch(
  groups: readonly PlanGroup[],
  group: PlanGroup,
  today: CalendarDate,
): DoubleBatch | null {
  if (group.kind !== 'recipe' || group.date === null || !isUpcoming(group, today)) return null;
  if (group.servings === MAX_SERVINGS || listLeftovers(groups, group).length > 0) return null;
  const nextDate = addCalendarDays(group.date, 1);
  const emptyDate = findFirstEmptyDate(groups, nextDate);
  const maxDate = addCalendarDays(group.date, LEFTOVERS_SHELF_LIFE_DAYS);
  return {
    servings: Math.min(2 * group.servings, MAX_SERVINGS),
    leftoversDate: emptyDate <= maxDate ? emptyDate : nextDate,
  };
}

export function buildCookDoubleMutations(
  context: PlanEditContext,
  group: PlanGroup,
): PlanMutation[] {
  const batch = findDoubleBatch(context.groups, group, getDatePart(context.now));
  if (!batch) return [];
  return [
    buildUpdateMutation(group, { servings: batch.servings, locked: true }),
    buildCreateMutation(context, {
      date: batch.leftoversDate,
      kind: 'leftovers',
      recipeId: group.recipeId,
      servings: group.servings,
    }),
  ];
}
