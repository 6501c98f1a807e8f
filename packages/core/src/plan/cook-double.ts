import { MAX_SERVINGS } from '../recipes/recipe.ts';
import { addCalendarDays, type CalendarDate } from '../time/calendar-date.ts';
import { LEFTOVERS_SHELF_LIFE_DAYS, listLeftovers } from './leftovers.ts';
import { buildMoveMutations } from './move-entry.ts';
import { buildCreateMutation, buildUpdateMutation, type PlanEditContext } from './plan-edits.ts';
import { isUpcoming, type PlanGroup } from './plan-groups.ts';
import type { PlanMutation } from './plan-mutations.ts';
import { findFirstEmptyDate } from './plan-queries.ts';

export interface DoubleBatch {
  /** Twice the group's servings, up to `MAX_SERVINGS`. */
  servings: number;
  leftoversDate: CalendarDate;
  /** The recipes of `leftoversDate`, which move to `displacementDate`. */
  displacedGroups: PlanGroup[];
  displacementDate: CalendarDate;
}

/**
 * Lists the ways to double an upcoming dated recipe that can grow and has no leftovers yet. The
 * leftovers take the first empty date within their shelf life. Without one, each date within it that
 * holds only recipes is an option.
 */
export function listDoubleBatches(
  groups: readonly PlanGroup[],
  group: PlanGroup,
  today: CalendarDate,
): DoubleBatch[] {
  const { kind, date, servings } = group;
  if (kind !== 'recipe' || date === null || !isUpcoming(group, today)) return [];
  if (servings === MAX_SERVINGS || listLeftovers(groups, group).length > 0) return [];
  const emptyDate = findFirstEmptyDate(groups, date);
  const dates = Array.from({ length: LEFTOVERS_SHELF_LIFE_DAYS }, (_, index) =>
    addCalendarDays(date, index + 1),
  );
  return (dates.includes(emptyDate) ? [emptyDate] : dates)
    .map((leftoversDate) => ({
      servings: Math.min(2 * servings, MAX_SERVINGS),
      leftoversDate,
      displacedGroups: groups.filter((other) => other.date === leftoversDate),
      displacementDate: emptyDate,
    }))
    .filter(({ displacedGroups }) => displacedGroups.every((other) => other.kind === 'recipe'));
}

export function buildCookDoubleMutations(
  context: PlanEditContext,
  group: PlanGroup,
  { servings, leftoversDate, displacedGroups, displacementDate }: DoubleBatch,
): PlanMutation[] {
  return [
    ...displacedGroups.flatMap((displacedGroup) =>
      buildMoveMutations(context, {
        group: displacedGroup,
        date: displacementDate,
        displacedGroups: [],
      }),
    ),
    buildUpdateMutation(group, { servings, locked: true }),
    buildCreateMutation(context, {
      date: leftoversDate,
      kind: 'leftovers',
      recipeId: group.recipeId,
      servings: group.servings,
    }),
  ];
}
