import { ACCOUNT_ENDPOINTS } from '@weeknight/core/account/account-endpoints.ts';
import type { Profile, Session } from '@weeknight/core/account/account.ts';
import type { GroupReceipt } from '@weeknight/core/sync/group-outcome.ts';
import type { Mutation } from '@weeknight/core/sync/mutation.ts';
import type { ScopeName } from '@weeknight/core/sync/protocol.ts';
import { createStore } from 'zustand/vanilla';
import { HouseholdClient } from './household-client.ts';
import { ApiClient } from './api/api-client.ts';
import { createHttpAuthClient, type AuthClient } from './api/auth-client.ts';
import type { RetryingTask } from './api/retrying-task.ts';
import type { ClientOptions } from './context/client-options.ts';
import { INITIAL_STATE, type ClientState } from './context/client-state.ts';
import { loadAppConfig } from './config-cache.ts';
import { migrateStorage } from './format-1/migrate-storage.ts';
import { NoticeEmitter } from './notice-emitter.ts';
import { SessionManager } from './session-manager.ts';
import { DeviceStorage } from './storage/device-storage.ts';
import type { UserSession } from './user-session.ts';

const STORAGE_FULL_NOTICE =
  'This phone’s storage is full. Free up some space so your changes are kept.';

/** The app's whole data layer: session, caches, sync and API. It does not depend on React. */
export class AppClient {
  readonly store = createStore<ClientState>(() => INITIAL_STATE);
  readonly apiUrl: string;
  readonly storage: DeviceStorage;
  readonly api: ApiClient;
  readonly auth: AuthClient;
  readonly households: HouseholdClient;
  private readonly sessionManager: SessionManager;
  private readonly configTask: RetryingTask;
  private readonly notices = new NoticeEmitter();

  constructor(options: ClientOptions) {
    this.apiUrl = options.apiUrl;
    this.storage = new DeviceStorage(options.storage, {
      reportError: options.reportError,
      onFull: () => this.notices.emitNotice(STORAGE_FULL_NOTICE),
    });
    this.api = new ApiClient({
      apiUrl: options.apiUrl,
      fetch: options.fetch,
      getToken: () => this.sessionManager.token,
      onUnauthenticated: (error) => void this.sessionManager.handleTokenRejection(error),
      onReachability: (isOnline) => this.store.setState({ isOnline }),
    });
    const context = {
      ...options,
      storage: this.storage,
      api: this.api,
      store: this.store,
      emitNotice: (message: string) => this.notices.emitNotice(message),
    };
    migrateStorage(context);
    this.auth = options.authClient ?? createHttpAuthClient(this.api);
    this.households = new HouseholdClient(this.api, options.clock, () => this.requireSession());
    this.sessionManager = new SessionManager(context);
    this.configTask = loadAppConfig(context);
  }

  /** Restores the stored session and caches, then refreshes them in the background. */
  async start(): Promise<void> {
    this.configTask.schedule();
    await this.sessionManager.restoreSession();
  }

  /** Closes the socket and cancels retries. A stopped client cannot be started again. */
  stop(): void {
    this.configTask.stop();
    this.sessionManager.session?.stop();
  }

  /** Subscribes to messages for the user, such as a rejected edit. Returns the unsubscribe function. */
  subscribeToNotices(listener: (message: string) => void): () => void {
    return this.notices.subscribe(listener);
  }

  /** Signs in with a session that `auth` returned. */
  startSession(session: Session): Promise<void> {
    return this.sessionManager.startSession(session);
  }

  /** Deletes everything on the device, queued edits included, without waiting for the server. */
  async signOut(): Promise<void> {
    // If the request fails, the token is still deleted here and expires on the server.
    this.api.requestJson(ACCOUNT_ENDPOINTS.deleteSession).catch(() => {});
    await this.sessionManager.clearSession();
  }

  /** Deletes the account on the server, then everything on the device. Rejects when offline. */
  async deleteAccount(): Promise<void> {
    await this.api.requestJson(ACCOUNT_ENDPOINTS.deleteAccount);
    await this.sessionManager.clearSession();
  }

  /**
   * Persists and shows `mutations` at once as one atomic group, and sends them as soon as the server
   * is reachable. A rejection reverts all of them, emits a notice and adds to `rejectedGroups`.
   */
  applyMutations(mutations: Mutation[], scopeName: ScopeName = 'shared'): GroupReceipt {
    return this.requireSession().syncClient.enqueueGroup(mutations, scopeName);
  }

  /** Like `applyMutations` for each of `groups`, with one update of the store. */
  applyMutationGroups(groups: Mutation[][], scopeName: ScopeName = 'shared'): GroupReceipt[] {
    return this.requireSession().syncClient.enqueueGroups(groups, scopeName);
  }

  /** Removes an entry of `rejectedGroups`, once its input has been given back or discarded. */
  dismissRejectedGroup(id: string): void {
    this.requireSession().syncClient.dismissRejectedGroup(id);
  }

  /** Like `applyMutations`, for the profile. @throws ValidationError if `changes` is invalid. */
  updateProfile(changes: Partial<Profile>): void {
    this.requireSession().accountCache.updateProfile(changes);
  }

  /** Sends every queued change and reloads the account, catalog and rows. Rejects when offline. */
  async synchronize(): Promise<void> {
    await this.requireSession().synchronize();
  }

  /** Replaces the socket and every request in flight. Call it on return to the foreground or a network change. */
  reconnect(): void {
    this.storage.flush();
    this.configTask.restart();
    this.sessionManager.session?.reconnect();
  }

  /** Closes the socket until `reconnect`, so that heartbeats use no battery in the background. */
  closeSocket(): void {
    this.sessionManager.session?.socket.disconnect();
  }

  private requireSession(): UserSession {
    const { session } = this.sessionManager;
    if (!session)
      throw new Error(
        `Expected sessionStatus signedIn, received ${this.store.getState().sessionStatus}`,
      );
    return session;
  }
}
