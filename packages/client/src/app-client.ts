import type { Profile, Session } from '@weeknight/core/account/account.ts';
import type { Mutation } from '@weeknight/core/sync/mutation.ts';
import { createStore } from 'zustand/vanilla';
import { HouseholdClient } from './account/household-client.ts';
import { ApiClient } from './api/api-client.ts';
import { createHttpAuthClient, type AuthClient } from './api/auth-client.ts';
import type { RetryingTask } from './api/retrying-task.ts';
import type { ClientOptions } from './client-options.ts';
import { INITIAL_STATE, type ClientState } from './client-state.ts';
import { loadAppConfig } from './config-cache.ts';
import { SessionManager } from './session-manager.ts';
import type { ScopeName } from './sync/sync-client.ts';
import type { UserSession } from './user-session.ts';

/** The app's whole data layer: session, caches, sync and API. It does not depend on React. */
export class AppClient {
  readonly store = createStore<ClientState>(() => INITIAL_STATE);
  readonly apiUrl: string;
  readonly api: ApiClient;
  readonly auth: AuthClient;
  readonly households: HouseholdClient;
  private readonly sessionManager: SessionManager;
  private readonly configTask: RetryingTask;
  private readonly noticeListeners = new Set<(message: string) => void>();

  constructor(options: ClientOptions) {
    this.apiUrl = options.apiUrl;
    this.api = new ApiClient({
      apiUrl: options.apiUrl,
      fetch: options.fetch,
      getToken: () => this.sessionManager.token,
      onUnauthenticated: (error) => void this.sessionManager.handleTokenRejection(error),
      onReachability: (isOnline) => this.store.setState({ isOnline }),
    });
    const context = {
      ...options,
      api: this.api,
      store: this.store,
      emitNotice: (message: string) =>
        this.noticeListeners.forEach((listener) => listener(message)),
    };
    this.auth = options.authClient ?? createHttpAuthClient(this.api);
    this.households = new HouseholdClient(this.api, () => this.requireSession());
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
    this.noticeListeners.add(listener);
    return () => void this.noticeListeners.delete(listener);
  }

  /** Signs in with a session that `auth` returned. */
  startSession(session: Session): Promise<void> {
    return this.sessionManager.startSession(session);
  }

  /** Deletes everything on the device, queued edits included, without waiting for the server. */
  async signOut(): Promise<void> {
    // If the request fails, the token is still deleted here and expires on the server.
    this.api.requestJson('DELETE', '/v1/account/session').catch(() => {});
    await this.sessionManager.clearSession();
  }

  /** Deletes the account on the server, then everything on the device. Rejects when offline. */
  async deleteAccount(): Promise<void> {
    await this.api.requestJson('DELETE', '/v1/account');
    await this.sessionManager.clearSession();
  }

  /** Persists and shows `mutations` at once, and sends them as soon as the server is reachable. */
  applyMutations(mutations: Mutation[], scopeName: ScopeName = 'shared'): void {
    this.requireSession().syncClient.enqueueMutations(mutations, scopeName);
  }

  /** Like `applyMutations`, for the profile. @throws ValidationError if `changes` is invalid. */
  updateProfile(changes: Partial<Profile>): void {
    this.requireSession().accountCache.updateProfile(changes);
  }

  /** Sends every queued change and reloads the account, catalog and rows. Rejects when offline. */
  async synchronize(): Promise<void> {
    await this.requireSession().synchronize();
  }

  /** Replaces the socket and catches up. Call it on return to the foreground or a network change. */
  reconnect(): void {
    this.configTask.schedule();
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
