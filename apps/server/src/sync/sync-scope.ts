import { ApiError } from '@weeknight/core/api/api-error.ts';
import { LIMITS } from '@weeknight/core/api/limits.ts';
import { getMutationTargets } from '@weeknight/core/sync/mutation-targets.ts';
import type { ScopeCursor, ScopeUpdate } from '@weeknight/core/sync/protocol.ts';
import { applyRowChanges, EMPTY_SCOPE_ROWS, listAllRows } from '@weeknight/core/sync/scope-rows.ts';
import type { ServerContext } from '../dependencies.ts';
import { applyBatch, type ParsedMutation } from './apply-batch.ts';
import { groupStoredRows, lockScope, writeScopeRows } from './scope-repository.ts';
import {
  readSyncState,
  saveAcknowledgement,
  type DeviceKey,
  type SyncState,
} from './sync-repository.ts';

/** A missing scope and another user's scope give the same error. */
function requireMembership(
  state: SyncState | undefined,
  userId: string,
): asserts state is SyncState {
  if (!state?.memberIds.includes(userId))
    throw new ApiError(403, 'not_a_member', 'You’re not a member of this household.');
}

/** Returns the rows that changed after `cursor`. */
export async function pullScope(
  { database }: ServerContext,
  device: DeviceKey,
  cursor: ScopeCursor | null,
): Promise<ScopeUpdate> {
  const state = await readSyncState(database, device, cursor, []);
  requireMembership(state, device.userId);
  const { epoch, version, lastSequenceNumber, rejections } = state;
  return {
    cursor: { epoch, version },
    changes: groupStoredRows(state.rows),
    acknowledgement: { deviceId: device.deviceId, lastSequenceNumber, rejections },
  };
}

/** Returns the state before the batch, and the update that the batch alone made. */
function commitBatch(
  { database, clock }: ServerContext,
  device: DeviceKey,
  cursor: ScopeCursor | null,
  batch: ParsedMutation[],
): Promise<{ state: SyncState; update: ScopeUpdate }> {
  const targets = batch.flatMap(({ mutation }) => (mutation ? getMutationTargets(mutation) : []));
  const sequenceNumbers = batch.map((queued) => queued.sequenceNumber);

  return database.transaction().execute(async (transaction) => {
    // Membership is read after the lock, so a concurrent removal is either seen or waits.
    await lockScope(transaction, device.scopeId);
    const state = await readSyncState(transaction, device, cursor, targets);
    requireMembership(state, device.userId);

    const newMutations = batch.filter((queued) => queued.sequenceNumber > state.lastSequenceNumber);
    const targetRows = applyRowChanges(EMPTY_SCOPE_ROWS, groupStoredRows(state.rows));
    const { changes, rejections } = await applyBatch(
      { database: transaction, clock },
      device,
      targetRows,
      newMutations,
    );
    // A batch starts at the head of the queue, so rejections from there on may not have arrived.
    const unseenRejections = state.rejections.filter(
      (rejection) => rejection.sequenceNumber >= Math.min(...sequenceNumbers),
    );
    const acknowledgement = {
      deviceId: device.deviceId,
      lastSequenceNumber: Math.max(state.lastSequenceNumber, ...sequenceNumbers),
      rejections: [...unseenRejections, ...rejections].slice(-LIMITS.mutationsPerBatch),
    };
    await writeScopeRows(transaction, device.scopeId, changes);
    await saveAcknowledgement(transaction, device, acknowledgement);
    return {
      state,
      update: { cursor: { epoch: state.epoch, version: state.version }, changes, acknowledgement },
    };
  });
}

/** Applies `batch`, broadcasts the result, and returns the rows that changed after `cursor`. */
export async function pushMutations(
  context: ServerContext,
  device: DeviceKey,
  cursor: ScopeCursor | null,
  batch: ParsedMutation[],
): Promise<ScopeUpdate> {
  const { state, update } = await commitBatch(context, device, cursor, batch);
  context.events.publishScopeUpdate(device.scopeId, state.memberIds, update);

  const earlierRows = applyRowChanges(
    EMPTY_SCOPE_ROWS,
    groupStoredRows(state.rows.filter((row) => row.isAfterCursor)),
  );
  return { ...update, changes: listAllRows(applyRowChanges(earlierRows, update.changes)) };
}
