import { addCalendarDays, type CalendarDate } from '../time/calendar-date.ts';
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

/** Adds to `datesById` a later date for all leftovers that the move would put before their source. */
function postponeLeftovers(
  groups: readonly PlanGroup[],
  move: EntryMove,
  datesById: Map<string, CalendarDate>,
): void {
  const getDate = (group: PlanGroup): CalendarDate => datesById.get(group.id) ?? group.date ?? '';
  for (const leftovers of groups) {
    const source = findLeftoversSource(groups, leftovers);
    if (!source || leftovers.id === move.group.id) continue;
    const isMoved = datesById.has(source.id) || datesById.has(leftovers.id);
    if (!isMoved || getDate(leftovers) > getDate(source)) continue;
    const movedGroups = groups.map((group) => ({ date: getDate(group) }));
    datesById.set(
      leftovers.id,
      findFirstEmptyDate(movedGroups, addCalendarDays(getDate(source), 1)),
    );
  }
}

/** Every group that changes its date is locked, since the user arranged it. */
export function buildMoveMutations(
  { groups, now }: PlanEditContext,
  move: EntryMove,
): PlanMutation[] {
  const displacementDate = getDisplacementDate(groups, move, getDatePart(now));
  const datesById = new Map(move.displacedGroups.map(({ id }) => [id, displacementDate]));
  datesById.set(move.group.id, move.date);
  postponeLeftovers(groups, move, datesById);
  return groups.flatMap((group) => {
    const date = datesById.get(group.id);
    return date ? buildUpdateMutation(group, { date, plannedAt: now, locked: true }) : [];
  });
}
