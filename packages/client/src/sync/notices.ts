import type { PlanEntry } from '@weeknight/core/plan/plan-entry.ts';
import { parseCalendarDate } from '@weeknight/core/time/calendar-date.ts';

export const UNREADABLE_QUEUE_NOTICE =
  'Some changes saved on this phone couldn’t be read. Please check your list and plan.';

export function buildSupersededNotice(entry: PlanEntry): string {
  const weekday = parseCalendarDate(entry.date).toLocaleDateString('en-US', { weekday: 'long' });
  return `${weekday} was just planned on another phone, which replaced your pick.`;
}

export function buildHouseholdEndedNotice(
  householdName: string,
  droppedMutationCount: number,
): string {
  const notice = `You’re no longer in ${householdName}.`;
  return droppedMutationCount > 0 ? `${notice} Your latest changes there weren’t saved.` : notice;
}
