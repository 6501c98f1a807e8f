import type { MutationTargets } from '@weeknight/core/sync/mutation-targets.ts';
import type { Acknowledgement, Rejection, ScopeCursor } from '@weeknight/core/sync/protocol.ts';
import { sql } from 'kysely';
import type { Database } from '../database/database.ts';
import { PREPARED } from '../database/prepared-statements.ts';
import type { StoredRow } from './scope-repository.ts';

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

export async function saveAcknowledgement(
  transaction: Database,
  device: DeviceKey,
  { lastSequenceNumber, rejections }: Acknowledgement,
): Promise<void> {
  const progress = { lastSequenceNumber, rejections: JSON.stringify(rejections) };
  await transaction
    .insertInto('scopeDevices')
    .values({ ...device, ...progress })
    .onConflict((conflict) =>
      conflict.columns(['scopeId', 'userId', 'deviceId']).doUpdateSet(progress),
    )
    .modifyEnd(PREPARED)
    .execute();
}
