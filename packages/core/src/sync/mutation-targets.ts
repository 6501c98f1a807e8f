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
}

export function getMutationTargets(mutation: Mutation): MutationTargets {
  const { tableName, listTargetIds } = getMutationDefinition(mutation.type);
  return { tableName, ids: listTargetIds(mutation) };
}

/** Selects the rows that `mutations` read or write. */
export function selectTargetRows(rows: ScopeRows, mutations: Mutation[]): ScopeRows {
  const builder = new ScopeRowsBuilder(EMPTY_SCOPE_ROWS);
  for (const { tableName, ids } of mutations.map(getMutationTargets)) {
    builder.applyChanges({ [tableName]: ids.flatMap((id) => rows[tableName].get(id) ?? []) });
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
