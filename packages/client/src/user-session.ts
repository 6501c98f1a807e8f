import { hasPaidAccess, type Account, type Session } from '@weeknight/core/account/account.ts';
import type { SocketMessage } from '@weeknight/core/sync/protocol.ts';
import { ACCOUNT_KEY, AccountCache } from './account/account-cache.ts';
import type { RetryingTask } from './api/retrying-task.ts';
import { CatalogCache } from './catalog/catalog-cache.ts';
import type { ClientContext } from './context/client-context.ts';
import type { ClientState } from './context/client-state.ts';
import { migrateCookingHistory } from './format-1/migrate-cooking-history.ts';
import { buildRecipeChangeMutations } from './grocery/follow-recipe-changes.ts';
import { buildOriginalDeletions } from './sync/shared-collections.ts';
import { SocketConnection } from './sync/socket-connection.ts';
import { SyncClient } from './sync/sync-client.ts';

/** The caches and connections that exist while a user is signed in. */
export class UserSession {
  readonly accountCache: AccountCache;
  readonly syncClient: SyncClient;
  readonly socket: SocketConnection;
  private readonly context: ClientContext;
  private readonly catalogCache: CatalogCache;
  private readonly unsubscribeFromStore: () => void;
  private hasSocketFailed = false;

  /** Publishes the cached state synchronously and starts to refresh it. */
  constructor(context: ClientContext, { token, account }: Session) {
    this.context = context;
    this.catalogCache = new CatalogCache(context);
    this.syncClient = new SyncClient(context, account.user.id);
    // If the user was removed while their session was expired, `setAccount` drops this household.
    this.syncClient.setHousehold(context.storage.read(ACCOUNT_KEY)?.household ?? null);
    this.unsubscribeFromStore = context.store.subscribe((state, previousState) =>
      this.enqueueDerivedEdits(state, previousState),
    );
    this.accountCache = new AccountCache(context, account, (changedAccount) =>
      this.handleAccountChange(changedAccount),
    );
    this.accountCache.setAccount(account);
    this.accountCache.task.schedule();
    migrateCookingHistory(context.storage, (mutations) =>
      this.syncClient.enqueueGroup(mutations, 'shared'),
    );

    this.socket = new SocketConnection({
      token,
      createSocket: () =>
        context.createSocket(`${context.apiUrl.replace(/^http/, 'ws')}/v1/socket`),
      onMessage: (message) => this.handleSocketMessage(message),
      onDisconnect: () => this.handleSocketFailure(),
    });
    this.socket.connect();
  }

  /** Sends every queued change and pulls every scope. Rejects if a request fails. */
  async synchronize(): Promise<void> {
    await this.accountCache.task.run();
    await Promise.all([this.catalogCache.task.run(), this.syncClient.synchronize()]);
  }

  reconnect(): void {
    this.hasSocketFailed = false;
    this.socket.connect();
    for (const task of this.listTasks()) task.restart();
  }

  stop(): void {
    this.unsubscribeFromStore();
    this.socket.disconnect();
    for (const task of this.listTasks()) task.stop();
  }

  private enqueueDerivedEdits(state: ClientState, previousState: ClientState): void {
    const { clock, store } = this.context;
    const planMutations = buildRecipeChangeMutations(previousState, state, clock.getTime());
    if (planMutations.length > 0) this.syncClient.enqueueGroup(planMutations, 'shared');
    const deletions = buildOriginalDeletions(store.getState());
    if (deletions.length > 0) this.syncClient.enqueueGroup(deletions, 'personal');
  }

  private listTasks(): RetryingTask[] {
    return [this.accountCache.task, this.catalogCache.task, ...this.syncClient.listTasks()];
  }

  /**
   * Catches up on the changes that were made before the socket was subscribed. A request that was
   * sent while the previous socket was failing may have stalled, so it is replaced.
   */
  private handleSocketReady(): void {
    if (!this.hasSocketFailed) return this.scheduleCatchUp();
    for (const task of this.listTasks()) task.restart();
    this.hasSocketFailed = false;
  }

  private handleAccountChange(account: Account): void {
    const { store } = this.context;
    if (JSON.stringify(account) === JSON.stringify(store.getState().account)) return;
    this.syncClient.setHousehold(account.household);
    this.catalogCache.setPaidAccess(hasPaidAccess(account));
    store.setState({ account });
  }

  /**
   * The account request reveals the cause: no network, an ended session or a changed household.
   * The pulls keep the rows current on a network that blocks sockets.
   */
  private handleSocketFailure(): void {
    this.hasSocketFailed = true;
    this.scheduleCatchUp();
  }

  /** Requests what the socket would have reported. The catalog has no events. */
  private scheduleCatchUp(): void {
    this.accountCache.task.schedule();
    for (const task of this.syncClient.listTasks()) task.schedule();
  }

  private handleSocketMessage(message: SocketMessage): void {
    // Only a response sets `isOnline`, and the request that failed may have no retry.
    if (!this.context.store.getState().isOnline) this.accountCache.task.schedule();
    switch (message.type) {
      case 'ready':
        return this.handleSocketReady();
      case 'accountChanged':
        return this.accountCache.task.schedule();
      case 'scopeUpdated':
        return this.syncClient.receiveUpdate(message.update);
      case 'cursor':
        return this.syncClient.receiveCursor(message.scopeId, message.cursor);
    }
  }
}
