import { findPlanEntryByDate } from '../plan/plan-entry.ts';
import type { CalendarDate } from '../time/calendar-date.ts';
import { getMutationDefinition, type Mutation } from './mutation.ts';
import {
  EMPTY_SCOPE_ROWS,
  listAllRows,
  ScopeRowsBuilder,
  type ScopeRows,
  type TableName,
} from './scope-rows.ts';
import { getLatestEditTime, type SyncedRow } from '../rows/synced-row.ts';

/** The rows that a mutation reads or writes. */
interface MutationTargets {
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

/** Selects the rows that `mutations` read or write. */
export function selectTargetRows(rows: ScopeRows, mutations: Mutation[]): ScopeRows {
  const builder = new ScopeRowsBuilder(EMPTY_SCOPE_ROWS);
  for (const { tableName, ids, planDate } of mutations.map(getMutationTargets)) {
    builder.applyChanges({ [tableName]: ids.flatMap((id) => rows[tableName].get(id) ?? []) });
    const planEntry = planDate && findPlanEntryByDate(rows.planEntries, planDate);
    if (planEntry) builder.applyChanges({ planEntries: [planEntry] });
  }
  return builder.rows;
}

export function listTargetRows(rows: ScopeRows, mutations: Mutation[]): SyncedRow[] {
  return Object.values(listAllRows(selectTargetRows(rows, mutations))).flat();
}

/** Returns the time of the latest edit of any row that `mutations` target, or 0 if there is none. */
export function getLatestTargetEditTime(rows: ScopeRows, mutations: Mutation[]): number {
  return listTargetRows(rows, mutations).reduce(
    (latestTime, row) => Math.max(latestTime, getLatestEditTime(row)),
    0,
  );
}
