import type { CalendarDate } from '../time/calendar-date.ts';
import { getDatePart } from '../time/local-date-time.ts';
import { findLeftoversSource } from './leftovers.ts';
import { buildUpdateMutation, type PlanEditContext } from './plan-edits.ts';
import type { PlanGroup } from './plan-groups.ts';
import type { PlanMutation } from './plan-mutations.ts';
import { findFirstEmptyDate } from './plan-queries.ts';

export interface EntryMove {
  group: PlanGroup;
  date: CalendarDate;
  /** The groups that leave `date`. Its other groups stay beside `group`. */
  displacedGroups: readonly PlanGroup[];
}

/** Displaced groups take the moved group's date. If that is past or null, they take the next empty date. */
export function getDisplacementDate(
  groups: readonly PlanGroup[],
  { group, date }: Omit<EntryMove, 'displacedGroups'>,
  today: CalendarDate,
): CalendarDate {
  return group.date !== null && group.date >= today ? group.date : findFirstEmptyDate(groups, date);
}

/** Moves to the next empty date all leftovers that the new dates in `datesById` put before their source. */
export function buildPostponeMutations(
  { groups, now }: PlanEditContext,
  datesById: ReadonlyMap<string, CalendarDate>,
): PlanMutation[] {
  const newDatesById = new Map(datesById);
  const getDate = (group: PlanGroup): CalendarDate =>
    newDatesById.get(group.id) ?? group.date ?? '';
  return groups.flatMap((leftovers) => {
    const source = findLeftoversSource(groups, leftovers);
    const isMoved = source && (datesById.has(source.id) || datesById.has(leftovers.id));
    if (!isMoved || getDate(leftovers) > getDate(source)) return [];
    const movedGroups = groups.map((group) => ({ date: getDate(group) }));
    const date = findFirstEmptyDate(movedGroups, getDate(source));
    newDatesById.set(leftovers.id, date);
    return buildUpdateMutation(leftovers, { date, plannedAt: now, locked: true });
  });
}

/** Every group that changes its date is locked, since the user arranged it. */
export function buildMoveMutations(context: PlanEditContext, move: EntryMove): PlanMutation[] {
  const { groups, now } = context;
  const displacementDate = getDisplacementDate(groups, move, getDatePart(now));
  const datesById = new Map(move.displacedGroups.map(({ id }) => [id, displacementDate]));
  datesById.set(move.group.id, move.date);
  const moveMutations = groups.flatMap((group) => {
    const date = datesById.get(group.id);
    return date ? buildUpdateMutation(group, { date, plannedAt: now, locked: true }) : [];
  });
  return [...moveMutations, ...buildPostponeMutations(context, datesById)];
}
