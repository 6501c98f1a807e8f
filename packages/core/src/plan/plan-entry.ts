import type { StrategyName } from '../recipes/recipe.ts';
import { listActiveRows } from '../rows/table.ts';
import type { SyncedRow } from '../rows/synced-row.ts';
import type { CalendarDate } from '../time/calendar-date.ts';

export const PLAN_ENTRY_KINDS = ['recipe', 'leftovers', 'eatingOut'] as const;
export const NIGHT_LOADS = ['busy', 'light', 'manual'] as const;

export interface PlanEntryFields {
  id: string;
  date: CalendarDate;
  kind: (typeof PLAN_ENTRY_KINDS)[number];
  /** Null unless `kind` is `recipe`. */
  recipeId: string | null;
  strategy: StrategyName;
  servings: number;
  nightLoad: (typeof NIGHT_LOADS)[number];
  locked: boolean;
}

export interface PlanEntry extends PlanEntryFields, SyncedRow {
  /** Whether the entry was deleted by a later entry for its date whose author had not seen it. */
  superseded: boolean;
}

/** Finds the entry for `date`. At most one entry per date is not deleted. */
export function findPlanEntryByDate(
  planEntries: ReadonlyMap<string, PlanEntry>,
  date: CalendarDate,
): PlanEntry | undefined {
  for (const entry of planEntries.values()) {
    if (entry.date === date && !entry.deleted) return entry;
  }
  return undefined;
}

/** Indexes the entries that are not deleted. */
export function indexPlanEntriesByDate(
  planEntries: ReadonlyMap<string, PlanEntry>,
): ReadonlyMap<CalendarDate, PlanEntry> {
  return new Map(listActiveRows(planEntries).map((entry) => [entry.date, entry]));
}
