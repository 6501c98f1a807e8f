import type { ErrorReporter } from '@weeknight/core/api/error-reporter.ts';
import { hasSameElements } from '@weeknight/core/rows/has-same-elements.ts';
import { MutationRejectedError } from '@weeknight/core/rows/rejection.ts';
import type { EditAuthor, SyncedRow } from '@weeknight/core/rows/synced-row.ts';
import { applyMutationGroup } from '@weeknight/core/sync/apply-mutation.ts';
import { getLatestTargetEditTime, listTargetRows } from '@weeknight/core/sync/mutation-targets.ts';
import type { MutationGroup } from '@weeknight/core/sync/protocol.ts';
import {
  EMPTY_SCOPE_ROWS,
  ScopeRowsBuilder,
  type RowChanges,
  type ScopeRows,
} from '@weeknight/core/sync/scope-rows.ts';

/** One scope's confirmed rows with its queued groups applied. */
export class OptimisticView {
  /** The users who share the scope, as far as the device knows. */
  memberIds: readonly string[];
  private readonly author: EditAuthor;
  private readonly reportError: ErrorReporter;
  private confirmedRows = EMPTY_SCOPE_ROWS;
  private groups: MutationGroup[] = [];
  private publishedRows = EMPTY_SCOPE_ROWS;
  /** Holds the changes since `publishedRows`, so that many groups copy a table once. */
  private builder: ScopeRowsBuilder | null = null;
  /** Screens memoize by row, so a replay reuses the rows of a group whose targets are unchanged. */
  private readonly lastResults = new WeakMap<
    MutationGroup,
    { targetRows: SyncedRow[]; changes: RowChanges }
  >();

  constructor(author: EditAuthor, reportError: ErrorReporter) {
    this.author = author;
    this.memberIds = [author.userId];
    this.reportError = reportError;
  }

  /** Returns an immutable value, which keeps its identity until the view changes. */
  buildRows(): ScopeRows {
    this.publishedRows = this.builder?.rows ?? this.publishedRows;
    this.builder = null;
    return this.publishedRows;
  }

  /**
   * Applies a new group. Returns it with an `editedAt` that is later than the edits that it replaces.
   *
   * @throws MutationRejectedError if it conflicts with the visible rows.
   */
  appendGroup(newGroup: MutationGroup): MutationGroup {
    const builder = (this.builder ??= new ScopeRowsBuilder(this.publishedRows));
    const editedAt = Math.max(
      newGroup.editedAt,
      getLatestTargetEditTime(builder.rows, newGroup.mutations) + 1,
    );
    const group = { ...newGroup, editedAt };
    this.applyGroup(builder, group);
    this.groups.push(group);
    return group;
  }

  /** Replays `groups` on `confirmedRows`, unless the view already shows exactly that. */
  rebaseGroups(confirmedRows: ScopeRows, groups: MutationGroup[]): void {
    if (confirmedRows === this.confirmedRows && hasSameElements(groups, this.groups)) return;
    this.confirmedRows = confirmedRows;
    this.groups = groups;
    this.builder = new ScopeRowsBuilder(confirmedRows);
    for (const group of groups) {
      try {
        this.applyGroup(this.builder, group);
      } catch (error) {
        // The group stays queued: only the server's result removes it.
        if (!(error instanceof MutationRejectedError)) this.reportError(error);
      }
    }
  }

  private applyGroup(builder: ScopeRowsBuilder, group: MutationGroup): void {
    const { mutations, editedAt } = group;
    const context = { ...this.author, memberIds: this.memberIds, editedAt };
    const targetRows = listTargetRows(builder.rows, mutations);
    const lastResult = this.lastResults.get(group);
    const changes =
      lastResult && hasSameElements(lastResult.targetRows, targetRows)
        ? lastResult.changes
        : applyMutationGroup(builder.rows, mutations, context);
    this.lastResults.set(group, { targetRows, changes });
    builder.applyChanges(changes);
  }
}
