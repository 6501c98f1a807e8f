import { findPlanEntryByDate } from '../plan/plan-entry.ts';
import type { CalendarDate } from '../time/calendar-date.ts';
import { getMutationDefinition, type Mutation } from './mutation.ts';
import type { ScopeRows, TableName } from './scope-rows.ts';
import { getLatestEditTime } from '../rows/synced-row.ts';

/** The rows that a mutation reads or writes. */
export interface MutationTargets {
  tableName: TableName;
  ids: string[];
  /** Also targets the plan entry on this date. */
  planDate?: CalendarDate;
}

export function getMutationTargets(mutation: Mutation): MutationTargets {
  const { tableName, listTargetIds } = getMutationDefinition(mutation.type);
  const targets = { tableName, ids: listTargetIds(mutation) };
  if (mutation.type === 'addPlanEntry') return { ...targets, planDate: mutation.entry.date };
  return mutation.type === 'movePlanEntry' ? { ...targets, planDate: mutation.date } : targets;
}

/** Returns the time of the latest edit of any row that `mutation` targets, or 0 if there is none. */
export function getLatestTargetEditTime(rows: ScopeRows, mutation: Mutation): number {
  const { tableName, ids, planDate } = getMutationTargets(mutation);
  const targetRows = ids.map((id) => rows[tableName].get(id));
  if (planDate) targetRows.push(findPlanEntryByDate(rows.planEntries, planDate));
  return Math.max(0, ...targetRows.map((row) => (row ? getLatestEditTime(row) : 0)));
}
