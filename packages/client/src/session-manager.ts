import { ACCOUNT_ENDPOINTS } from '@weeknight/core/account/account-endpoints.ts';
import type { Session } from '@weeknight/core/account/account.ts';
import type { ApiError } from '@weeknight/core/api/api-error.ts';
import { ACCOUNT_KEY } from './account/account-cache.ts';
import { isTransientError } from './api/errors.ts';
import type { ClientContext } from './context/client-context.ts';
import { SIGNED_OUT_STATE } from './context/client-state.ts';
import {
  deleteSessionToken,
  readSessionToken,
  writeSessionToken,
} from './storage/session-token.ts';
import { defineStorageKey } from './storage/storage-key.ts';
import { DEVICE_ID_KEY } from './sync/sync-client.ts';
import { UserSession } from './user-session.ts';

/** The user whose data is in `storage`. It outlives the token of an expired session. */
const OWNER_ID_KEY = defineStorageKey<string>('storageOwnerId');

/** Starts, restores and ends the signed-in user's session. */
export class SessionManager {
  token: string | null = null;
  session: UserSession | null = null;
  private readonly context: ClientContext;

  constructor(context: ClientContext) {
    this.context = context;
  }

  /** Restores the stored session. It contacts the server only if the cached account is missing. */
  async restoreSession(): Promise<void> {
    const { storage, secureStorage, api, reportError } = this.context;
    try {
      // The iOS keychain survives an uninstall, so a token without stored data is stale.
      if (!storage.has(OWNER_ID_KEY)) return await this.expireSession();
      const token = await readSessionToken(secureStorage);
      if (!token) return this.closeSession();
      this.token = token;
      const account =
        storage.read(ACCOUNT_KEY) ?? (await api.requestJson(ACCOUNT_ENDPOINTS.getAccount));
      this.openSession({ token, account });
    } catch (error) {
      if (!isTransientError(error)) reportError(error);
      // Signing in again recovers from an unreadable token or a missing account, and keeps the queue.
      this.closeSession();
    }
  }

  /** Starts `session`. The stored data of a different user is deleted first. */
  async startSession(session: Session): Promise<void> {
    const { storage, secureStorage, reportError } = this.context;
    const ownerId = storage.read(OWNER_ID_KEY);
    if (ownerId && ownerId !== session.account.user.id) await this.clearSession();
    // On a full device the session lasts until the app is terminated.
    await writeSessionToken(secureStorage, session.token).catch(reportError);
    if (this.session) this.closeSession();
    // A device that was set up from another's backup has its id, and always has to sign in.
    storage.remove(DEVICE_ID_KEY);
    this.openSession(session);
  }

  /** Ends the session. The cache and the queue stay, unless the account was deleted. */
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
    await deleteSessionToken(this.context.secureStorage);
  }

  private openSession(session: Session): void {
    this.context.storage.write(OWNER_ID_KEY, session.account.user.id);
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
      sessionStatus: this.context.storage.has(OWNER_ID_KEY) ? 'expired' : 'signedOut',
    });
  }
}
