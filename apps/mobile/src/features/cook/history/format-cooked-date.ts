import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

/** Produces "Jan 9", with the year if it is not that of `currentTime`. */
export function formatCookedDate(finishedAt: number, currentTime: number): string {
  return format(finishedAt, isSameYear(finishedAt, currentTime) ? 'MMM d' : 'MMM d, yyyy');
}
