import { hasPaidAccess } from '@weeknight/core/account/account.ts';
import { LIMITS } from '@weeknight/core/api/limits.ts';
import { applyMutation } from '@weeknight/core/sync/apply-mutation.ts';
import { getLatestTargetEditTime } from '@weeknight/core/sync/mutation-targets.ts';
import type { Mutation } from '@weeknight/core/sync/mutation.ts';
import type { QueuedMutation, Rejection } from '@weeknight/core/sync/protocol.ts';
import { MutationRejectedError, REJECTION_MESSAGES } from '@weeknight/core/rows/rejection.ts';
import {
  EMPTY_SCOPE_ROWS,
  listAllRows,
  ScopeRowsBuilder,
  type RowChanges,
  type ScopeRows,
} from '@weeknight/core/sync/scope-rows.ts';
import { getAccount } from '../account/get-account.ts';
import type { ServerContext } from '../dependencies.ts';
import { measureGrowth, readScopeSize, type ScopeSize } from './scope-size.ts';
import type { DeviceKey } from './sync-repository.ts';

/** A null `mutation` failed validation. */
export type ParsedMutation = QueuedMutation<Mutation | null>;

/**
 * Applies `batch` in order to `targetRows` in memory. A rejected mutation changes nothing and does
 * not affect the ones behind it.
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
  let scopeSize: ScopeSize | undefined;

  async function authorizeGrowth(mutation: Mutation, growth: ScopeSize): Promise<void> {
    // Deleting and restoring add only an edit time, and must work in a full scope.
    if (growth.byteCount === 0 || 'deleted' in mutation) return;
    const createsRecipe = mutation.type === 'createRecipe' && growth.rowCount > 0;
    if (createsRecipe && !hasPaidAccess(await getAccount(context, userId)))
      throw new MutationRejectedError('entitlement_required');

    scopeSize ??= await readScopeSize(context.database, scopeId);
    const rowCount = scopeSize.rowCount + growth.rowCount;
    const byteCount = scopeSize.byteCount + growth.byteCount;
    if (growth.rowCount > 0 && rowCount > LIMITS.rowsPerScope)
      throw new MutationRejectedError('scope_full');
    if (byteCount > LIMITS.bytesPerScope) throw new MutationRejectedError('storage_full');
    scopeSize = { rowCount, byteCount };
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
      await authorizeGrowth(mutation, measureGrowth(currentRows.rows, changes));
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
