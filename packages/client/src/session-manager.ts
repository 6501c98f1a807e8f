import type { Account, Session } from '@weeknight/core/account/account.ts';
import type { ApiError } from '@weeknight/core/api/api-error.ts';
import { getStoredAccount } from './account/account-cache.ts';
import type { ClientContext } from './client-context.ts';
import { SIGNED_OUT_STATE } from './client-state.ts';
import { STORAGE_KEY_PREFIX, StoredValue } from './storage/stored-value.ts';
import { UserSession } from './user-session.ts';

const TOKEN_KEY = `${STORAGE_KEY_PREFIX}session`;

/** Starts, restores and ends the signed-in user's session. */
export class SessionManager {
  token: string | null = null;
  session: UserSession | null = null;
  private readonly context: ClientContext;
  /** The user whose data is in `storage`. It outlives the token of an expired session. */
  private readonly storageOwnerId: StoredValue<string>;

  constructor(context: ClientContext) {
    this.context = context;
    this.storageOwnerId = new StoredValue(context.storage, 'storageOwnerId');
  }

  /** Restores the stored session. It contacts the server only if the cached account is missing. */
  async restoreSession(): Promise<void> {
    const { storage, secureStorage, api } = this.context;
    try {
      // The iOS keychain survives an uninstall, so a token without stored data is stale.
      if (!this.storageOwnerId.exists()) return await this.expireSession();
      const token = await secureStorage.getItem(TOKEN_KEY);
      if (!token) return this.closeSession();
      this.token = token;
      const account =
        getStoredAccount(storage).read() ?? (await api.requestJson<Account>('GET', '/v1/account'));
      this.openSession({ token, account });
    } catch {
      // Signing in again recovers from an unreadable token or a missing account, and keeps the queues.
      this.closeSession();
    }
  }

  /** Starts `session`. The stored data of a different user is deleted first. */
  async startSession(session: Session): Promise<void> {
    const ownerId = this.storageOwnerId.read();
    if (ownerId && ownerId !== session.account.user.id) await this.clearSession();
    await this.context.secureStorage.setItem(TOKEN_KEY, session.token);
    if (this.session) this.closeSession();
    this.openSession(session);
    // A phone that was set up from another's backup has its queues, and always has to sign in.
    this.session?.syncClient.regenerateDeviceIds();
  }

  /** Ends the session. The cache and the queues stay, unless the account was deleted. */
  async handleTokenRejection({ code, message }: ApiError): Promise<void> {
    if (code !== 'account_deleted') return this.expireSession();
    this.context.emitNotice(message);
    await this.clearSession();
  }

  /** Ends the session and deletes everything that the device stores. */
  async clearSession(): Promise<void> {
    this.context.storage.clearAll();
    await this.expireSession();
  }

  private async expireSession(): Promise<void> {
    this.closeSession();
    await this.context.secureStorage.deleteItem(TOKEN_KEY);
  }

  private openSession(session: Session): void {
    this.storageOwnerId.write(session.account.user.id);
    this.token = session.token;
    this.session = new UserSession(this.context, session);
    this.context.store.setState({ sessionStatus: 'signedIn' });
  }

  private closeSession(): void {
    this.session?.stop();
    this.session = null;
    this.token = null;
    this.context.store.setState({
      ...SIGNED_OUT_STATE,
      sessionStatus: this.storageOwnerId.exists() ? 'expired' : 'signedOut',
    });
  }
}
