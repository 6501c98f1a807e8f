import { profileChangesSchema } from '@weeknight/core/account/account-schemas.ts';
import type { Account, Profile } from '@weeknight/core/account/account.ts';
import { RetryingTask } from '../api/retrying-task.ts';
import type { ClientContext } from '../client-context.ts';
import type { KeyValueStorage } from '../storage/storage.ts';
import { StoredValue } from '../storage/stored-value.ts';

export function getStoredAccount(storage: KeyValueStorage): StoredValue<Account> {
  return new StoredValue(storage, 'account');
}

/** Applies `changes` to the user and to their entry in the household's member list. */
function applyProfileChanges(account: Account, changes: Partial<Profile>): Account {
  const user = { ...account.user, ...changes };
  const { id, displayName, diets, allergens } = user;
  const household = account.household && {
    ...account.household,
    members: account.household.members.map((member) =>
      member.id === id ? { ...member, displayName, diets, allergens } : member,
    ),
  };
  return { ...account, user, household };
}

/** The cached account, with the profile changes that the server has not yet confirmed. */
export class AccountCache {
  /** Sends pending profile changes and reloads the account. */
  readonly task = new RetryingTask((signal) => this.fetchAccount(signal));
  private readonly context: ClientContext;
  private readonly onChange: (account: Account) => void;
  private readonly storedChanges: StoredValue<Partial<Profile> | null>;
  private confirmedAccount: Account;
  private pendingChanges: Partial<Profile> | null;

  constructor(context: ClientContext, account: Account, onChange: (account: Account) => void) {
    this.context = context;
    this.onChange = onChange;
    this.confirmedAccount = account;
    this.storedChanges = new StoredValue(context.storage, 'pendingProfileChanges');
    this.pendingChanges = this.storedChanges.read();
  }

  setAccount(account: Account): void {
    this.confirmedAccount = account;
    getStoredAccount(this.context.storage).write(account);
    this.publishAccount();
  }

  /** @throws ValidationError if `changes` is invalid. */
  updateProfile(changes: Partial<Profile>): void {
    this.savePendingChanges({
      ...this.pendingChanges,
      ...profileChangesSchema.validateSync(changes),
    });
    this.publishAccount();
    this.task.schedule();
  }

  private savePendingChanges(changes: Partial<Profile> | null): void {
    this.storedChanges.write(changes);
    this.pendingChanges = changes;
  }

  private publishAccount(): void {
    this.onChange(applyProfileChanges(this.confirmedAccount, this.pendingChanges ?? {}));
  }

  private async fetchAccount(signal: AbortSignal): Promise<void> {
    const { api } = this.context;
    const { pendingChanges: sentChanges, confirmedAccount: accountBeforeRequest } = this;
    const account = sentChanges
      ? await api.requestJson<Account>('PATCH', '/v1/account/profile', { body: sentChanges })
      : await api.requestJson<Account>('GET', '/v1/account');
    if (signal.aborted) return;
    // Another request set the account in the meantime, so this response may be the older one.
    if (this.confirmedAccount !== accountBeforeRequest) return this.fetchAccount(signal);
    if (this.pendingChanges === sentChanges) this.savePendingChanges(null);
    this.setAccount(account);
  }
}
