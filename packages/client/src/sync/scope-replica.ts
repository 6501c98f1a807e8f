import { LIMITS } from '@weeknight/core/api/limits.ts';
import { applyMutation } from '@weeknight/core/sync/apply-mutation.ts';
import { getLatestTargetEditTime } from '@weeknight/core/sync/mutation-targets.ts';
import type { Mutation } from '@weeknight/core/sync/mutation.ts';
import type {
  Acknowledgement,
  QueuedMutation,
  ScopeUpdate,
} from '@weeknight/core/sync/protocol.ts';
import { MutationRejectedError } from '@weeknight/core/rows/rejection.ts';
import {
  applyRowChanges,
  EMPTY_SCOPE_ROWS,
  ScopeRowsBuilder,
  type ScopeRows,
} from '@weeknight/core/sync/scope-rows.ts';
import type { EditContext } from '@weeknight/core/rows/synced-row.ts';
import type { ClientContext } from '../client-context.ts';
import { buildSupersededNotice, UNREADABLE_QUEUE_NOTICE } from './notices.ts';
import { ScopeStorage, type ConfirmedState, type MutationQueue } from './scope-storage.ts';

/** The device's persistent copy of one scope. It does no networking. */
export class ScopeReplica {
  confirmedState: ConfirmedState;
  queue: MutationQueue;
  /** The confirmed rows with the queue applied. */
  visibleRows: ScopeRows;
  private readonly context: ClientContext;
  private readonly userId: string;
  private readonly storage: ScopeStorage;

  constructor(context: ClientContext, scopeId: string, userId: string) {
    this.context = context;
    this.userId = userId;
    this.storage = new ScopeStorage(context.storage, scopeId);
    this.confirmedState = this.storage.readConfirmedState();
    this.queue = context.storage.read(this.storage.queue) ?? this.createQueue();
    this.visibleRows = this.replayQueue();
  }

  /**
   * Persists `mutation` and then shows it. Its time is always later than the edits it replaces.
   *
   * @throws MutationRejectedError if it is too large or conflicts with the visible rows.
   */
  enqueueMutation(mutation: Mutation, currentTime: number): void {
    if (JSON.stringify(mutation).length > LIMITS.batchCharacters)
      throw new MutationRejectedError('mutation_too_large');
    const editedAt = Math.max(currentTime, getLatestTargetEditTime(this.visibleRows, mutation) + 1);
    const changes = applyMutation(this.visibleRows, mutation, this.buildEditContext(editedAt));
    const sequenceNumber = this.queue.lastSequenceNumber + 1;
    this.saveQueue({
      ...this.queue,
      lastSequenceNumber: sequenceNumber,
      mutations: [...this.queue.mutations, { sequenceNumber, editedAt, mutation }],
    });
    this.visibleRows = applyRowChanges(this.visibleRows, changes);
  }

  /** Must be called before `batch` is sent. */
  markBatchSent(batch: QueuedMutation[]): void {
    const lastSentSequenceNumber = batch.at(-1)?.sequenceNumber ?? 0;
    if (lastSentSequenceNumber > this.queue.lastSentSequenceNumber)
      this.saveQueue({ ...this.queue, lastSentSequenceNumber });
  }

  /** `update` holds every row after the confirmed cursor, or a snapshot if its epoch differs. */
  applyUpdate({ cursor, changes, acknowledgement }: ScopeUpdate): void {
    const { confirmedState: previousState, queue: previousQueue } = this;
    const isSnapshot = cursor.epoch !== previousState.cursor?.epoch;
    if (isSnapshot || cursor.version > (previousState.cursor?.version ?? 0)) {
      const state = {
        cursor,
        rows: applyRowChanges(isSnapshot ? EMPTY_SCOPE_ROWS : previousState.rows, changes),
      };
      this.storage.writeConfirmedState(state, previousState);
      this.confirmedState = state;
      this.reportSupersededEntries(changes);
    }
    if (acknowledgement.deviceId === this.queue.deviceId)
      this.applyAcknowledgement(acknowledgement);
    if (this.confirmedState !== previousState || this.queue !== previousQueue)
      this.visibleRows = this.replayQueue();
  }

  /**
   * A queue that was restored from a phone's backup repeats sequence numbers, and the server would
   * skip its new mutations as duplicates. Under a new id it skips none.
   */
  regenerateDeviceId(): void {
    this.saveQueue({ ...this.queue, deviceId: this.context.generateId() });
  }

  deleteStoredData(): void {
    this.storage.removeAll();
  }

  private createQueue(): MutationQueue {
    if (this.context.storage.has(this.storage.queue))
      this.context.emitNotice(UNREADABLE_QUEUE_NOTICE);
    const queue = {
      deviceId: this.context.generateId(),
      lastSequenceNumber: 0,
      lastSentSequenceNumber: 0,
      mutations: [],
    };
    this.context.storage.write(this.storage.queue, queue);
    return queue;
  }

  private saveQueue(queue: MutationQueue): void {
    this.context.storage.write(this.storage.queue, queue);
    this.queue = queue;
  }

  /** An acknowledgement can arrive twice; only the rejections of still-queued mutations are reported. */
  private applyAcknowledgement({ lastSequenceNumber, rejections }: Acknowledgement): void {
    if (lastSequenceNumber > this.queue.lastSentSequenceNumber) return this.regenerateDeviceId();
    const firstSequenceNumber = this.queue.mutations[0]?.sequenceNumber ?? Infinity;
    if (firstSequenceNumber > lastSequenceNumber) return;
    this.saveQueue({
      ...this.queue,
      mutations: this.queue.mutations.filter(
        (queued) => queued.sequenceNumber > lastSequenceNumber,
      ),
    });
    const messages = rejections
      .filter((rejection) => rejection.sequenceNumber >= firstSequenceNumber)
      .map((rejection) => rejection.message);
    for (const message of new Set(messages)) this.context.emitNotice(message);
  }

  private reportSupersededEntries({ planEntries = [] }: ScopeUpdate['changes']): void {
    for (const entry of planEntries) {
      const wasVisible = this.visibleRows.planEntries.get(entry.id)?.deleted === false;
      if (wasVisible && entry.superseded && entry.updatedBy === this.userId)
        this.context.emitNotice(buildSupersededNotice(entry));
    }
  }

  private replayQueue(): ScopeRows {
    const builder = new ScopeRowsBuilder(this.confirmedState.rows);
    for (const { mutation, editedAt } of this.queue.mutations) {
      try {
        builder.applyChanges(
          applyMutation(builder.rows, mutation, this.buildEditContext(editedAt)),
        );
      } catch (error) {
        // The mutation stays queued: only the server's rejection removes it.
        if (!(error instanceof MutationRejectedError)) throw error;
      }
    }
    return builder.rows;
  }

  private buildEditContext(editedAt: number): EditContext {
    return { userId: this.userId, deviceId: this.queue.deviceId, editedAt };
  }
}
