import type { SyncedRow } from '@weeknight/core/rows/synced-row.ts';
import {
  applyRowChanges,
  EMPTY_SCOPE_ROWS,
  TABLE_NAMES,
  type RowChanges,
  type ScopeRows,
  type TableName,
} from '@weeknight/core/sync/scope-rows.ts';
import { sql, type NotNull, type RawBuilder } from 'kysely';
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

/** Blocks other writers of the scope until `transaction` ends. Returns whether the scope exists. */
export async function lockScope(transaction: Database, scopeId: string): Promise<boolean> {
  const scope = await transaction
    .selectFrom('scopes')
    .select('id')
    .where('id', '=', scopeId)
    .forNoKeyUpdate()
    .executeTakeFirst();
  return scope !== undefined;
}

/**
 * Starts the scope's next version and returns it. Every change to its rows or members needs one,
 * which makes a batch that read the earlier state start over.
 */
export async function incrementScopeVersion(
  transaction: Database,
  scopeId: string,
): Promise<number> {
  const { version } = await transaction
    .updateTable('scopes')
    .set((builder) => ({ version: builder('version', '+', 1), usage: null }))
    .where('id', '=', scopeId)
    .returning('version')
    .executeTakeFirstOrThrow();
  return version;
}

export async function readScopeRows(database: Database, scopeId: string): Promise<ScopeRows> {
  const storedRows = await database
    .selectFrom('scopeRows')
    .select(['tableName', 'data'])
    .where('scopeId', '=', scopeId)
    .where('data', 'is not', null)
    .$narrowType<{ data: NotNull }>()
    .execute();
  return applyRowChanges(EMPTY_SCOPE_ROWS, groupStoredRows(storedRows));
}

/**
 * Builds the upsert of `changes`. `scopeQuery` selects the scope's `id` and the `version` of the
 * rows. If it selects nothing, nothing is written.
 */
export function buildRowUpsert(
  scopeQuery: RawBuilder<unknown>,
  changes: RowChanges,
): RawBuilder<unknown> {
  const records = TABLE_NAMES.flatMap((name) =>
    (changes[name] ?? []).map((data) => ({ name, data })),
  );
  return sql`
    insert into scope_rows (scope_id, id, table_name, version, data)
    select scope.id, records.data ->> 'id', records.name, scope.version, records.data
    from (${scopeQuery}) as scope,
      jsonb_to_recordset(${JSON.stringify(records)}::jsonb) as records (name text, data jsonb)
    on conflict (scope_id, id, table_name) do update
    set version = excluded.version, data = excluded.data, marker_expires_at = null
  `;
}

/** Upserts `changes` as the scope's next version. */
export async function writeScopeRows(
  transaction: Database,
  scopeId: string,
  changes: RowChanges,
): Promise<void> {
  const version = await incrementScopeVersion(transaction, scopeId);
  const scopeQuery = sql`select ${scopeId}::uuid as id, ${version}::integer as version`;
  await buildRowUpsert(scopeQuery, changes).execute(transaction);
}

/** Replaces `rows` with purge markers as the scope's next version. A marker keeps only its row's id. */
export async function purgeScopeRows(
  transaction: Database,
  scopeId: string,
  rows: RowChanges,
): Promise<void> {
  const version = await incrementScopeVersion(transaction, scopeId);
  for (const tableName of TABLE_NAMES) {
    const ids = rows[tableName]?.map((row) => row.id) ?? [];
    if (ids.length === 0) continue;
    await transaction
      .updateTable('scopeRows')
      .set({ version, data: null })
      .where('scopeId', '=', scopeId)
      .where('tableName', '=', tableName)
      .where('id', '=', sql<string>`any(${ids})`)
      .execute();
  }
}
