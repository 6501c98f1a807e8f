import type { PlanGroup } from '@weeknight/core/plan/plan-groups.ts';

/** Returns the route of a sheet that reads `group` with `useEntryParam` and `useDateParam`. */
export function buildEntryHref(
  sheetName: 'entry' | 'move' | 'choose' | 'text',
  { id, date }: PlanGroup,
): string {
  const query = new URLSearchParams({ planEntryId: id, ...(date !== null && { date }) });
  return `/plan/${sheetName}?${query.toString()}`;
}
