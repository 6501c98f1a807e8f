import { hasPaidAccess } from '@weeknight/core/account/account.ts';
import { LIMITS } from '@weeknight/core/api/limits.ts';
import { applyMutation } from '@weeknight/core/sync/apply-mutation.ts';
import { getLatestTargetEditTime } from '@weeknight/core/sync/mutation-targets.ts';
import type { Mutation } from '@weeknight/core/sync/mutation.ts';
import type { QueuedMutation, Rejection } from '@weeknight/core/sync/protocol.ts';
import { MutationRejectedError, REJECTION_MESSAGES } from '@weeknight/core/sync/rejection.ts';
import {
  EMPTY_SCOPE_ROWS,
  listAllRows,
  ScopeRowsBuilder,
  TABLE_NAMES,
  type RowChanges,
  type ScopeRows,
} from '@weeknight/core/sync/scope-rows.ts';
import { getAccount } from '../account/get-account.ts';
import type { ServerContext } from '../dependencies.ts';
import { countActiveRows } from './scope-repository.ts';
import type { DeviceKey } from './sync-repository.ts';

/** A null `mutation` failed validation. */
export type ParsedMutation = QueuedMutation<Mutation | null>;

function countCreatedRows(rows: ScopeRows, changes: RowChanges): number {
  return TABLE_NAMES.flatMap(
    (name) => changes[name]?.filter((row) => !rows[name].has(row.id)).map((row) => row.id) ?? [],
  ).length;
}

/**
 * Applies `batch` in order to `targetRows` in memory. A rejected mutation changes nothing and does
 * not affect the ones behind it. `context.database` is the transaction that holds the scope's lock.
 */
export async function applyBatch(
  context: Pick<ServerContext, 'database' | 'clock'>,
  { scopeId, userId, deviceId }: DeviceKey,
  targetRows: ScopeRows,
  batch: ParsedMutation[],
): Promise<{ changes: RowChanges; rejections: Rejection[] }> {
  const currentRows = new ScopeRowsBuilder(targetRows);
  const changedRows = new ScopeRowsBuilder(EMPTY_SCOPE_ROWS);
  const rejections: Rejection[] = [];
  let rowCount: number | undefined;

  async function authorizeRowCreation(mutation: Mutation, createdRowCount: number): Promise<void> {
    if (mutation.type === 'saveRecipe' && !hasPaidAccess(await getAccount(context, userId))) {
      throw new MutationRejectedError('entitlement_required');
    }
    rowCount ??= await countActiveRows(context.database, scopeId);
    if (rowCount + createdRowCount > LIMITS.rowsPerScope)
      throw new MutationRejectedError('scope_full');
    rowCount += createdRowCount;
  }

  for (const { sequenceNumber, editedAt, mutation } of batch) {
    try {
      if (!mutation) throw new MutationRejectedError('invalid_mutation');
      // Clamps a future time, but never below a time that an instance with a faster clock stored.
      const maxEditTime = Math.max(
        context.clock.getTime(),
        getLatestTargetEditTime(currentRows.rows, mutation),
      );
      const changes = applyMutation(currentRows.rows, mutation, {
        userId,
        deviceId,
        editedAt: Math.min(editedAt, maxEditTime),
      });
      const createdRowCount = countCreatedRows(currentRows.rows, changes);
      if (createdRowCount > 0) await authorizeRowCreation(mutation, createdRowCount);
      currentRows.applyChanges(changes);
      changedRows.applyChanges(changes);
    } catch (error) {
      if (!(error instanceof MutationRejectedError)) throw error;
      rejections.push({
        sequenceNumber,
        code: error.code,
        message: REJECTION_MESSAGES[error.code],
      });
    }
  }
  return { changes: listAllRows(changedRows.rows), rejections };
}
