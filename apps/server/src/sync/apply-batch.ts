import { hasPaidAccess } from '@weeknight/core/account/account.ts';
import {
  MutationRejectedError,
  REJECTION_MESSAGES,
  type RejectionCode,
} from '@weeknight/core/rows/rejection.ts';
import type { EditAuthor } from '@weeknight/core/rows/synced-row.ts';
import { applyMutationGroup } from '@weeknight/core/sync/apply-mutation.ts';
import { getLatestTargetEditTime } from '@weeknight/core/sync/mutation-targets.ts';
import {
  EMPTY_SCOPE_ROWS,
  listAllRows,
  ScopeRowsBuilder,
  type ScopeRows,
} from '@weeknight/core/sync/scope-rows.ts';
import { getAccount } from '../users/get-account.ts';
import type { ServerContext } from '../context/server-context.ts';
import type { BatchResult, BatchState } from './batch-repository.ts';
import { groupStoredRows } from './scope-repository.ts';
import { addChangesToUsage, measureScopeUsage } from './scope-usage.ts';
import type { Batch, ParsedGroup } from './select-batch.ts';

/**
 * Applies the groups of `batch` in order and in memory, skipping those processed earlier. A rejected
 * group changes nothing and does not affect the ones behind it.
 */
export async function applyBatch(
  context: Pick<ServerContext, 'database' | 'clock'>,
  author: EditAuthor,
  batch: Batch,
  state: BatchState,
): Promise<BatchResult & { targetRows: ScopeRows }> {
  const targetRows = new ScopeRowsBuilder(EMPTY_SCOPE_ROWS);
  targetRows.applyChanges(groupStoredRows(state.targetRows));
  const changedRows = new ScopeRowsBuilder(EMPTY_SCOPE_ROWS);
  let usage = state.usage ?? (await measureScopeUsage(context.database, [batch.scopeId]));
  let canCreateRecipes: boolean | undefined;

  async function applyGroup({ isValid, mutations, editedAt }: ParsedGroup): Promise<void> {
    if (!isValid) throw new MutationRejectedError('invalid_mutation');
    const { rows } = targetRows;
    // Clamps a future time, but never below a time that an instance with a faster clock stored.
    const maxEditTime = Math.max(context.clock.getTime(), getLatestTargetEditTime(rows, mutations));
    const changes = applyMutationGroup(rows, mutations, {
      ...author,
      memberIds: state.memberIds,
      editedAt: Math.min(editedAt, maxEditTime),
    });
    if (changes.importedRecipes?.some((row) => !rows.importedRecipes.has(row.id))) {
      canCreateRecipes ??= hasPaidAccess(await getAccount(context, author.userId));
      if (!canCreateRecipes) throw new MutationRejectedError('entitlement_required');
    }
    usage = addChangesToUsage(usage, rows, changes);
    targetRows.applyChanges(changes);
    changedRows.applyChanges(changes);
  }

  async function processGroup(group: ParsedGroup): Promise<RejectionCode | null> {
    try {
      await applyGroup(group);
      return null;
    } catch (error) {
      if (error instanceof MutationRejectedError) return error.code;
      throw error;
    }
  }

  const rejectionCodes = new Map(
    state.processedGroups.map(({ id, rejectionCode }) => [id, rejectionCode]),
  );
  for (const group of batch.groups) {
    if (!rejectionCodes.has(group.id)) rejectionCodes.set(group.id, await processGroup(group));
  }
  const results = batch.groups.map(({ id }) => {
    const rejectionCode = rejectionCodes.get(id) ?? null;
    const notice = rejectionCode ? REJECTION_MESSAGES[rejectionCode] : batch.notice;
    return { groupId: id, rejectionCode, notice };
  });
  return { changes: listAllRows(changedRows.rows), results, usage, targetRows: targetRows.rows };
}
