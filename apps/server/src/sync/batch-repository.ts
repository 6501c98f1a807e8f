import type { RejectionCode } from '@weeknight/core/rows/rejection.ts';
import { getMutationTargets } from '@weeknight/core/sync/mutation-targets.ts';
import type { GroupResult, ScopeCursor } from '@weeknight/core/sync/protocol.ts';
import type { RowChanges, TableName } from '@weeknight/core/sync/scope-rows.ts';
import { DAY_MS } from '@weeknight/core/time/durations.ts';
import { sql } from 'kysely';
import type { Database } from '../database/database.ts';
import { executePreparedStatement } from '../database/prepared-statements.ts';
import type { ScopeUsage } from '../database/tables.ts';
import type { ServerContext } from '../context/server-context.ts';
import { buildRowUpsert, type StoredRow } from './scope-repository.ts';
import type { Batch, Membership } from './select-batch.ts';

/** How long after a lost response a device may send a group again without it being applied twice. */
const GROUP_RESULT_RETENTION_MS = 365 * DAY_MS;
/** The tables that may stay personal, and in which two scopes share an id only for the same row. */
const UNIQUE_ID_TABLES: TableName[] = ['planEntries', 'purchases', 'manualItems', 'collections'];

/** Unless `householdId` is the one that the batch was selected for, only the membership is valid. */
export interface BatchState extends ScopeCursor, Membership {
  usage: ScopeUsage | null;
  memberIds: string[];
  /** The batch's groups that an earlier request has processed. */
  processedGroups: { id: string; rejectionCode: RejectionCode | null }[];
  targetRows: StoredRow[];
}

export interface BatchResult {
  changes: RowChanges;
  results: GroupResult[];
  usage: ScopeUsage;
}

/**
 * Reads everything that `batch` needs in one statement, and so from one database snapshot.
 * Returns undefined if the user does not exist.
 */
export async function readBatchState(
  database: Database,
  userId: string,
  { scopeId, groups }: Batch,
): Promise<BatchState | undefined> {
  const targets = groups.flatMap((group) => group.mutations.map(getMutationTargets));
  const { rows } = await executePreparedStatement(
    database,
    sql<BatchState>`
      select
        membership.household_id,
        membership.includes_list_and_plan is true as includes_list_and_plan,
        scopes.epoch,
        scopes.version,
        scopes.usage,
        users.id || array(
          select user_id from household_members where household_id = scopes.id and user_id <> users.id
        ) as member_ids,
        (
          select coalesce(json_agg(json_build_object('id', id, 'rejectionCode', rejection_code)), '[]')
          from processed_groups
          where user_id = users.id and id = any(${groups.map((group) => group.id)})
        ) as processed_groups,
        (
          select coalesce(json_agg(json_build_object('tableName', table_name, 'data', data)), '[]')
          from scope_rows
          where scope_id = scopes.id and id = any(${targets.flatMap((target) => target.ids)})
            and table_name = any(${targets.map((target) => target.tableName)}) and data is not null
        ) as target_rows
      from users
      left join household_members as membership on membership.user_id = users.id
      left join scopes on scopes.id = ${scopeId} and scopes.id in (users.id, membership.household_id)
      where users.id = ${userId}
    `,
  );
  return rows[0];
}

/** Returns the ids of the targets of `batch` that a join or sharing has moved to the household. */
export async function readMovedRowIds(
  database: Database,
  { scopeId, groups }: Batch,
  householdId: string,
): Promise<Set<string>> {
  const targets = groups.flatMap((group) => group.mutations.map(getMutationTargets));
  const { rows } = await sql<{ id: string }>`
    select id from scope_rows
    where scope_id in (${scopeId}, ${householdId}) and id = any(${targets.flatMap(({ ids }) => ids)})
      and table_name = any(${UNIQUE_ID_TABLES}) and data ->> 'deleted' = 'false'
    group by id having every(scope_id = ${householdId})
  `.execute(database);
  return new Set(rows.map(({ id }) => id));
}

/**
 * Stores `result` as the version after `baseVersion` in one statement, and so atomically. Returns
 * false and stores nothing unless the scope is still at `baseVersion`.
 */
export async function commitBatch(
  { database, clock }: Pick<ServerContext, 'database' | 'clock'>,
  { userId, scopeId, baseVersion }: { userId: string; scopeId: string; baseVersion: number },
  { changes, results, usage }: BatchResult,
): Promise<boolean> {
  const expiresAt = new Date(clock.getTime() + GROUP_RESULT_RETENTION_MS);
  const { rows } = await executePreparedStatement(
    database,
    sql`
      with updated_scope as (
        update scopes set version = version + 1, usage = ${JSON.stringify(usage)}
        where id = ${scopeId} and version = ${baseVersion}
        returning id, version
      ),
      written_rows as (${buildRowUpsert(sql`select id, version from updated_scope`, changes)}),
      written_results as (
        insert into processed_groups (user_id, id, rejection_code, expires_at)
        select ${userId}, "groupId", "rejectionCode", ${expiresAt}
        from updated_scope,
          json_to_recordset(${JSON.stringify(results)}) as results ("groupId" uuid, "rejectionCode" text)
        on conflict do nothing
      )
      select id from updated_scope
    `,
  );
  return rows.length > 0;
}
