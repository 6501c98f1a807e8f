import type { ScopeCursor } from '@weeknight/core/sync/protocol.ts';
import { SYNC_ENDPOINTS } from '@weeknight/core/sync/sync-endpoints.ts';
import { RetryingTask } from '../api/retrying-task.ts';
import type { ClientContext } from '../context/client-context.ts';
import { ScopeReplica } from './scope-replica.ts';
import type { ServerClock } from './server-clock.ts';
import { SyncTransport } from './sync-transport.ts';

interface ScopePullerOptions {
  scopeId: string;
  serverClock: ServerClock;
  onPage(): void;
}

/** Pulls one scope's changes into its replica, page by page. An interrupted pull resumes. */
export class ScopePuller {
  readonly scopeId: string;
  readonly replica: ScopeReplica;
  readonly task: RetryingTask;
  private readonly context: ClientContext;
  private readonly transport: SyncTransport;
  private readonly onPage: () => void;

  constructor(context: ClientContext, { scopeId, serverClock, onPage }: ScopePullerOptions) {
    this.context = context;
    this.scopeId = scopeId;
    this.onPage = onPage;
    this.transport = new SyncTransport(serverClock);
    this.replica = new ScopeReplica(context.storage, scopeId);
    this.task = new RetryingTask((signal) => this.pullPages(signal), context.reportError);
  }

  pullIfBehind(serverCursor: ScopeCursor): void {
    if (!this.replica.includesVersion(serverCursor)) this.task.schedule();
  }

  private async pullPages(signal: AbortSignal): Promise<void> {
    const params = { scopeId: this.scopeId };
    do {
      const body = { cursor: this.replica.pullCursor };
      const page = await this.transport.sendRequest(signal, (options) =>
        this.context.api.requestJson(SYNC_ENDPOINTS.pullPage, { ...options, params, body }),
      );
      if (!page) return;
      this.replica.applyPage(page);
      this.onPage();
    } while (this.replica.pullCursor?.lastRow);
  }
}
