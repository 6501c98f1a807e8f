import { ApiError } from '@weeknight/core/api/api-error.ts';
import { LIMITS } from '@weeknight/core/api/limits.ts';
import { getMutationTargets } from '@weeknight/core/sync/mutation-targets.ts';
import type { ScopeCursor, ScopeUpdate } from '@weeknight/core/sync/protocol.ts';
import { applyRowChanges, EMPTY_SCOPE_ROWS, listAllRows } from '@weeknight/core/sync/scope-rows.ts';
import type { ServerContext } from '../dependencies.ts';
import { applyBatch, type ParsedMutation } from './apply-batch.ts';
import { groupStoredRows } from './scope-repository.ts';
import { commitUpdate, readSyncState, type DeviceKey, type SyncState } from './sync-repository.ts';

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

/** Computes the scope's next version from `state`, skipping the mutations that it already includes. */
async function buildUpdate(
  context: ServerContext,
  device: DeviceKey,
  state: SyncState,
  batch: ParsedMutation[],
): Promise<ScopeUpdate> {
  const sequenceNumbers = batch.map((queued) => queued.sequenceNumber);
  const newMutations = batch.filter((queued) => queued.sequenceNumber > state.lastSequenceNumber);
  const targetRows = applyRowChanges(EMPTY_SCOPE_ROWS, groupStoredRows(state.rows));
  const { changes, rejections } = await applyBatch(context, device, targetRows, newMutations);
  // A batch starts at the head of the queue, so rejections from there on may not have arrived.
  const unseenRejections = state.rejections.filter(
    (rejection) => rejection.sequenceNumber >= Math.min(...sequenceNumbers),
  );
  return {
    cursor: { epoch: state.epoch, version: state.version + 1 },
    changes,
    acknowledgement: {
      deviceId: device.deviceId,
      lastSequenceNumber: Math.max(state.lastSequenceNumber, ...sequenceNumbers),
      rejections: [...unseenRejections, ...rejections].slice(-LIMITS.mutationsPerBatch),
    },
  };
}

/** Applies `batch`, broadcasts the result, and returns the rows that changed after `cursor`. */
export async function pushMutations(
  context: ServerContext,
  device: DeviceKey,
  cursor: ScopeCursor | null,
  batch: ParsedMutation[],
): Promise<ScopeUpdate> {
  const targets = batch.flatMap(({ mutation }) => (mutation ? getMutationTargets(mutation) : []));
  const state = await readSyncState(context.database, device, cursor, targets);
  requireMembership(state, device.userId);
  const update = await buildUpdate(context, device, state, batch);
  const isCommitted = await commitUpdate(context.database, device, update);
  // Another batch or a change of members committed after the read, so this batch starts over.
  if (!isCommitted) return pushMutations(context, device, cursor, batch);
  context.events.publishScopeUpdate(device.scopeId, state.memberIds, update);

  const earlierRows = applyRowChanges(
    EMPTY_SCOPE_ROWS,
    groupStoredRows(state.rows.filter((row) => row.isAfterCursor)),
  );
  return { ...update, changes: listAllRows(applyRowChanges(earlierRows, update.changes)) };
}
