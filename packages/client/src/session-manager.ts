import type { Account, Session } from '@weeknight/core/account/account.ts';
import { getStoredAccount } from './account/account-cache.ts';
import type { ClientContext } from './client-context.ts';
import { SIGNED_OUT_STATE } from './client-state.ts';
import { STORAGE_KEY_PREFIX, StoredValue } from './storage/stored-value.ts';
import { UserSession } from './user-session.ts';

const CREDENTIALS_KEY = `${STORAGE_KEY_PREFIX}session`;

interface Credentials {
  userId: string;
  token: string;
}

/** Starts, restores and ends the signed-in user's session. */
export class SessionManager {
  token: string | null = null;
  session: UserSession | null = null;
  private readonly context: ClientContext;
  /** The user whose data is in `storage`. It outlives the credentials of an expired session. */
  private readonly storageOwnerId: StoredValue<string>;

  constructor(context: ClientContext) {
    this.context = context;
    this.storageOwnerId = new StoredValue(context.storage, 'storageOwnerId');
  }

  /** Restores the stored session. It contacts the server only if the cached account is missing. */
  async restoreSession(): Promise<void> {
    const { storage, secureStorage, api } = this.context;
    try {
      const credentials = JSON.parse(
        (await secureStorage.getItem(CREDENTIALS_KEY)) ?? 'null',
      ) as Credentials | null;
      if (!credentials) return this.closeSession();
      this.token = credentials.token;
      const account =
        getStoredAccount(storage).read() ?? (await api.requestJson<Account>('GET', '/v1/account'));
      this.openSession({ token: credentials.token, account });
    } catch {
      // Signing in again recovers from unreadable credentials or a missing account, and keeps the queues.
      this.closeSession();
    }
  }

  /** Starts `session`. The stored data of a different user is deleted first. */
  async startSession(session: Session): Promise<void> {
    const credentials: Credentials = { userId: session.account.user.id, token: session.token };
    const ownerId = this.storageOwnerId.read();
    if (ownerId && ownerId !== credentials.userId) await this.clearSession();
    await this.context.secureStorage.setItem(CREDENTIALS_KEY, JSON.stringify(credentials));
    if (this.session) this.closeSession();
    this.openSession(session);
  }

  /** Ends a session that the server no longer accepts. The cache and the queues stay. */
  async expireSession(): Promise<void> {
    this.closeSession();
    await this.context.secureStorage.deleteItem(CREDENTIALS_KEY);
  }

  /** Ends the session and deletes everything that the device stores. */
  async clearSession(): Promise<void> {
    this.context.storage.clearAll();
    await this.expireSession();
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
