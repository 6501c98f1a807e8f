import { ApiError } from '@weeknight/core/api/api-error.ts';
import type { EditAuthor } from '@weeknight/core/rows/synced-row.ts';
import type { ScopeUpdate } from '@weeknight/core/sync/protocol.ts';
import { listAllRows } from '@weeknight/core/sync/scope-rows.ts';
import type { ServerContext } from '../context/server-context.ts';
import { applyBatch } from './apply-batch.ts';
import { commitBatch, readBatchState, readMovedRowIds } from './batch-repository.ts';
import { readPersonalTombstones } from './read-personal-tombstones.ts';
import { selectBatch, type Batch, type Membership, type ParsedGroup } from './select-batch.ts';

/** An attempt fails only when another commits, so this many devices can write one scope at once. */
const MAX_ATTEMPT_COUNT = 25;

/** Only a member's batch for their own scope costs a query, for the rows that are no longer there. */
async function routeBatch(
  { database }: ServerContext,
  groups: ParsedGroup[],
  userId: string,
  membership: Membership,
): Promise<Batch> {
  const { householdId } = membership;
  const batch = selectBatch(groups, userId, membership);
  if (!householdId || batch.scopeId === householdId) return batch;
  return selectBatch(
    groups,
    userId,
    membership,
    await readMovedRowIds(database, batch, householdId),
  );
}

/** Applies the leading `groups` that belong to one scope, and broadcasts the result. */
export async function pushGroups(
  context: ServerContext,
  author: EditAuthor,
  groups: ParsedGroup[],
): Promise<ScopeUpdate> {
  const { userId } = author;
  // The device is nearly always right about its household, so assuming that saves a query.
  let membership: Membership = {
    householdId: groups[0]?.householdId ?? null,
    includesListAndPlan: false,
  };

  for (let attemptCount = 0; attemptCount < MAX_ATTEMPT_COUNT; attemptCount++) {
    const batch = await routeBatch(context, groups, userId, membership);
    const state = await readBatchState(context.database, userId, batch);
    // The account was deleted during this request, which the device's retry reveals.
    if (!state) break;
    if (state.householdId !== membership.householdId) {
      membership = state;
      continue;
    }

    const { scopeId } = batch;
    const tombstones = await readPersonalTombstones(context.database, userId, batch, state);
    // The scope's own row replaces a tombstone with its id.
    const targetRows = [...tombstones, ...state.targetRows];
    const result = await applyBatch(context, author, batch, { ...state, targetRows });
    const isCommitted = await commitBatch(
      context,
      { userId, scopeId, baseVersion: state.version },
      result,
    );
    // Another batch or a change of members committed after the read.
    if (!isCommitted) continue;

    const update = {
      scopeId,
      cursor: { epoch: state.epoch, version: state.version + 1 },
      changes: listAllRows(result.targetRows),
      results: result.results,
    };
    context.events.publishScopeUpdate(update, state.memberIds);
    return update;
  }
  throw new ApiError(503, 'scope_busy', 'Too many changes arrived at once. Please try again.');
}
