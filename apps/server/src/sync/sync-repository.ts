import type { MutationTargets } from '@weeknight/core/sync/mutation-targets.ts';
import type { Rejection, ScopeCursor, ScopeUpdate } from '@weeknight/core/sync/protocol.ts';
import { sql } from 'kysely';
import type { Database } from '../database/database.ts';
import { PREPARED } from '../database/prepared-statements.ts';
import { buildRowUpsert, type StoredRow } from './scope-repository.ts';

export interface DeviceKey {
  scopeId: string;
  userId: string;
  deviceId: string;
}

export interface SyncState extends ScopeCursor {
  memberIds: string[];
  lastSequenceNumber: number;
  rejections: Rejection[];
  /** The rows that changed after the cursor, and the rows that `targets` name. A row may repeat. */
  rows: (StoredRow & { isAfterCursor: boolean })[];
}

/**
 * Reads everything that a sync request needs in one statement, and so from one database snapshot.
 * Returns undefined if the scope does not exist.
 */
export async function readSyncState(
  database: Database,
  { scopeId, userId, deviceId }: DeviceKey,
  cursor: ScopeCursor | null,
  targets: MutationTargets[],
): Promise<SyncState | undefined> {
  const targetIds = targets.flatMap((target) => target.ids);
  const targetDates = targets.flatMap((target) => target.planDate ?? []);
  const { rows } = await sql<SyncState>`
    ${PREPARED}
    select
      scopes.epoch,
      scopes.version,
      array(
        select user_id from household_members where household_id = scopes.id
        union all
        select id from users where id = scopes.id
      ) as member_ids,
      coalesce(scope_devices.last_sequence_number, 0) as last_sequence_number,
      coalesce(scope_devices.rejections, '[]') as rejections,
      (
        select coalesce(json_agg(json_build_object(
          'tableName', table_name, 'data', data, 'isAfterCursor', version > cursor_version
        )), '[]')
        from (
          select table_name, data, version from scope_rows
          where scope_id = scopes.id and version > cursor_version
          union all
          select table_name, data, version from scope_rows
          where scope_id = scopes.id and id = any(${targetIds})
          union all
          select table_name, data, version from scope_rows
          where scope_id = scopes.id and plan_date = any(${targetDates})
        ) as selected_rows
      ) as rows
    from scopes
    cross join lateral (
      select case when scopes.epoch = ${cursor?.epoch ?? null} then ${cursor?.version ?? 0} else -1 end as cursor_version
    ) as request
    left join scope_devices
      on scope_devices.scope_id = scopes.id and user_id = ${userId} and device_id = ${deviceId}
    where scopes.id = ${scopeId}
  `.execute(database);
  return rows[0];
}

/**
 * Stores the rows, acknowledgement and version of `update` in one statement, and so atomically.
 * Returns false and stores nothing unless the scope is still at the preceding version.
 */
export async function commitUpdate(
  database: Database,
  { scopeId, userId, deviceId }: DeviceKey,
  { cursor, changes, acknowledgement }: ScopeUpdate,
): Promise<boolean> {
  const { lastSequenceNumber, rejections } = acknowledgement;
  const { numAffectedRows } = await sql`
    ${PREPARED}
    with locked_scope as (
      update scopes set version = version + 1
      where id = ${scopeId} and version = ${cursor.version - 1}
      returning id, version
    ),
    written_rows as (${buildRowUpsert(changes)})
    insert into scope_devices (scope_id, user_id, device_id, last_sequence_number, rejections)
    select id, ${userId}, ${deviceId}, ${lastSequenceNumber}, ${JSON.stringify(rejections)} from locked_scope
    on conflict (scope_id, user_id, device_id) do update
    set last_sequence_number = excluded.last_sequence_number, rejections = excluded.rejections
  `.execute(database);
  return numAffectedRows === 1n;
}
