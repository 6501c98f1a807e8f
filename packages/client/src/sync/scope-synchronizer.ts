import { LIMITS } from '@weeknight/core/api/limits.ts';
import type {
  QueuedMutation,
  ScopeCursor,
  ScopeUpdate,
  SyncRequest,
  SyncResponse,
} from '@weeknight/core/sync/protocol.ts';
import { SYNC_ENDPOINT } from '@weeknight/core/sync/sync-endpoints.ts';
import { LARGE_TRANSFER_TIMEOUT_MS } from '../api/api-client.ts';
import { RetryingTask } from '../api/retrying-task.ts';
import type { ClientContext } from '../client-context.ts';
import { ScopeReplica } from './scope-replica.ts';
import type { ServerClock } from './server-clock.ts';

interface ScopeSynchronizerOptions {
  scopeId: string;
  userId: string;
  serverClock: ServerClock;
  onChange(): void;
}

/** Returns the longest prefix of `mutations` that fits the batch limits. */
function selectBatch(mutations: QueuedMutation[]): QueuedMutation[] {
  const batch: QueuedMutation[] = [];
  let characterCount = 0;
  for (const queued of mutations.slice(0, LIMITS.mutationsPerBatch)) {
    characterCount += JSON.stringify(queued.mutation).length;
    if (characterCount > LIMITS.batchCharacters) break;
    batch.push(queued);
  }
  return batch;
}

/** Keeps one scope's replica in sync with the server, with one request in flight at a time. */
export class ScopeSynchronizer {
  readonly scopeId: string;
  readonly replica: ScopeReplica;
  /** Sends the whole queue and pulls the scope's changes. */
  readonly task: RetryingTask;
  private readonly context: ClientContext;
  private readonly options: ScopeSynchronizerOptions;
  private usesLongTimeout = false;
  /** The first request is a pull, whose acknowledgement reveals a queue restored from a backup. */
  private hasPulled = false;

  constructor(context: ClientContext, options: ScopeSynchronizerOptions) {
    this.context = context;
    this.options = options;
    this.task = new RetryingTask((signal) => this.drainQueue(signal), context.reportError);
    this.scopeId = options.scopeId;
    this.replica = new ScopeReplica(context, options.scopeId, options.userId);
  }

  /** Applies a broadcast of one version if it is the next one, and pulls if any was missed. */
  receiveUpdate(update: ScopeUpdate): void {
    const { cursor } = this.replica.confirmedState;
    const isNextVersion =
      cursor?.epoch === update.cursor.epoch && cursor.version + 1 === update.cursor.version;
    if (isNextVersion) this.applyUpdate(update);
    else this.receiveCursor(update.cursor);
  }

  receiveCursor(serverCursor: ScopeCursor): void {
    const { cursor } = this.replica.confirmedState;
    if (cursor?.epoch !== serverCursor.epoch || cursor.version < serverCursor.version)
      this.task.schedule();
  }

  private applyUpdate(update: ScopeUpdate): void {
    const previousRows = this.replica.visibleRows;
    this.replica.applyUpdate(update);
    if (this.replica.visibleRows !== previousRows) this.options.onChange();
  }

  private async drainQueue(signal: AbortSignal): Promise<void> {
    do {
      const requestTime = this.context.clock.getTime();
      const response = await this.sendBatch(signal);
      if (signal.aborted) return;
      this.options.serverClock.recordServerTime(response.serverTime, requestTime);
      this.applyUpdate(response);
      this.hasPulled = true;
    } while (this.replica.queue.mutations.length > 0);
  }

  /**
   * Retries alternate between the default timeout, which abandons a dead connection early, and the
   * long one, which lets a snapshot or a large batch finish on a slow connection.
   */
  private async sendBatch(signal: AbortSignal): Promise<SyncResponse> {
    const { queue, confirmedState } = this.replica;
    const body: SyncRequest = {
      deviceId: queue.deviceId,
      cursor: confirmedState.cursor,
      mutations: this.hasPulled ? selectBatch(queue.mutations) : [],
    };
    this.replica.markBatchSent(body.mutations);
    const timeoutMs = this.usesLongTimeout ? LARGE_TRANSFER_TIMEOUT_MS : undefined;
    this.usesLongTimeout = !this.usesLongTimeout;
    const response = await this.context.api.requestJson(SYNC_ENDPOINT, {
      params: { scopeId: this.scopeId },
      body,
      timeoutMs,
      signal,
    });
    this.usesLongTimeout = false;
    return response;
  }
}
