import {
  applyRowChanges,
  EMPTY_SCOPE_ROWS,
  TABLE_NAMES,
  type RowChanges,
  type ScopeRows,
  type TableName,
} from '@weeknight/core/sync/scope-rows.ts';
import type { SyncedRow } from '@weeknight/core/rows/synced-row.ts';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../database/database.ts';

export interface StoredRow {
  tableName: TableName;
  data: SyncedRow;
}

export function groupStoredRows(storedRows: StoredRow[]): RowChanges {
  const changes: Partial<Record<TableName, SyncedRow[]>> = {};
  for (const { tableName, data } of storedRows) (changes[tableName] ??= []).push(data);
  return changes as RowChanges;
}

/**
 * Locks the scope until `transaction` ends and returns whether it exists. Every change to a scope's
 * rows or members increments its version, which makes a batch that read the earlier state start over.
 */
export async function lockScope(transaction: Database, scopeId: string): Promise<boolean> {
  const { numUpdatedRows } = await transaction
    .updateTable('scopes')
    .set((builder) => ({ version: builder('version', '+', 1) }))
    .where('id', '=', scopeId)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0n;
}

export async function readScopeRows(database: Database, scopeId: string): Promise<ScopeRows> {
  const storedRows = await database
    .selectFrom('scopeRows')
    .select(['tableName', 'data'])
    .where('scopeId', '=', scopeId)
    .execute();
  return applyRowChanges(EMPTY_SCOPE_ROWS, groupStoredRows(storedRows));
}

/** Builds the upsert of `changes`. It reads `id` and `version` from a query named `locked_scope`. */
export function buildRowUpsert(changes: RowChanges): RawBuilder<unknown> {
  const records = TABLE_NAMES.flatMap((name) =>
    (changes[name] ?? []).map((data) => ({ name, data })),
  );
  return sql`
    insert into scope_rows (scope_id, id, table_name, version, data)
    select locked_scope.id, records.data ->> 'id', records.name, locked_scope.version, records.data
    from locked_scope, jsonb_to_recordset(${JSON.stringify(records)}::jsonb) as records (name text, data jsonb)
    on conflict (scope_id, id, table_name) do update set version = excluded.version, data = excluded.data
  `;
}

/** Upserts `changes`, stamped with the scope's version. The caller holds the scope's lock. */
export async function writeScopeRows(
  transaction: Database,
  scopeId: string,
  changes: RowChanges,
): Promise<void> {
  await sql`
    with locked_scope as (select id, version from scopes where id = ${scopeId})
    ${buildRowUpsert(changes)}
  `.execute(transaction);
}

/**
 * Removes `rows` without leaving tombstones and starts a new epoch, which makes every device pull a
 * snapshot. The caller holds the scope's lock.
 */
export async function purgeScopeRows(
  transaction: Database,
  scopeId: string,
  rows: RowChanges,
): Promise<void> {
  for (const tableName of TABLE_NAMES) {
    const ids = rows[tableName]?.map((row) => row.id) ?? [];
    if (ids.length === 0) continue;
    await transaction
      .deleteFrom('scopeRows')
      .where('scopeId', '=', scopeId)
      .where('tableName', '=', tableName)
      .where('id', '=', sql<string>`any(${ids})`)
      .execute();
  }
  await transaction
    .updateTable('scopes')
    .set({ epoch: sql`gen_random_uuid()` })
    .where('id', '=', scopeId)
    .execute();
}
