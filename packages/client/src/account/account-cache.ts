import { ACCOUNT_ENDPOINTS } from '@weeknight/core/account/account-endpoints.ts';
import type { Account, Profile } from '@weeknight/core/account/account.ts';
import {
  applyProfileChanges,
  diffProfile,
  mergeProfileChanges,
  profileChangesSchema,
  type ProfileChanges,
} from '@weeknight/core/account/profile-changes.ts';
import { selectEaterProfile } from '@weeknight/core/eaters/eater-profile.ts';
import { RetryingTask } from '../api/retrying-task.ts';
import type { ClientContext } from '../context/client-context.ts';
import { defineStorageKey } from '../storage/storage-key.ts';

export const ACCOUNT_KEY = defineStorageKey<Account>('account');
export const PENDING_PROFILE_CHANGES_KEY = defineStorageKey<ProfileChanges | null>(
  'pendingProfileChanges',
);

/** Applies `changes` to the user and to their entry in the household's member list. */
function applyAccountChanges(account: Account, changes: ProfileChanges): Account {
  const user = applyProfileChanges(account.user, changes);
  const household = account.household && {
    ...account.household,
    members: account.household.members.map((member) =>
      member.id === user.id ? { ...member, ...selectEaterProfile(user) } : member,
    ),
  };
  return { ...account, user, household };
}

/** The cached account, with the profile changes that the server has not yet confirmed. */
export class AccountCache {
  /** Sends pending profile changes and reloads the account. */
  readonly task: RetryingTask;
  private readonly context: ClientContext;
  private readonly onChange: (account: Account) => void;
  private confirmedAccount: Account;
  private pendingChanges: ProfileChanges | null;

  constructor(context: ClientContext, account: Account, onChange: (account: Account) => void) {
    this.context = context;
    this.onChange = onChange;
    this.confirmedAccount = account;
    this.task = new RetryingTask((signal) => this.fetchAccount(signal), context.reportError);
    this.pendingChanges = context.storage.read(PENDING_PROFILE_CHANGES_KEY);
  }

  setAccount(account: Account): void {
    this.confirmedAccount = account;
    // Publishing drops a former household's rows. If that is interrupted, the next launch repeats it.
    this.publishAccount();
    this.context.storage.write(ACCOUNT_KEY, account);
  }

  /** Queues the difference between the shown profile and `fields`. @throws ValidationError if it is invalid. */
  updateProfile(fields: Partial<Profile>): void {
    const earlierChanges = this.pendingChanges ?? {};
    const shownProfile = applyProfileChanges(this.confirmedAccount.user, earlierChanges);
    const changes = profileChangesSchema.validateSync(diffProfile(shownProfile, fields));
    this.savePendingChanges(mergeProfileChanges(earlierChanges, changes));
    this.publishAccount();
    this.task.schedule();
  }

  private savePendingChanges(changes: ProfileChanges | null): void {
    this.context.storage.write(PENDING_PROFILE_CHANGES_KEY, changes);
    this.pendingChanges = changes;
  }

  private publishAccount(): void {
    this.onChange(applyAccountChanges(this.confirmedAccount, this.pendingChanges ?? {}));
  }

  private async fetchAccount(signal: AbortSignal): Promise<void> {
    const { api } = this.context;
    const { pendingChanges: sentChanges, confirmedAccount: accountBeforeRequest } = this;
    const account = sentChanges
      ? await api.requestJson(ACCOUNT_ENDPOINTS.updateProfile, { body: sentChanges, signal })
      : await api.requestJson(ACCOUNT_ENDPOINTS.getAccount, { signal });
    if (signal.aborted) return;
    // Another request set the account in the meantime, so this response may be the older one.
    if (this.confirmedAccount !== accountBeforeRequest) return this.fetchAccount(signal);
    if (this.pendingChanges === sentChanges) this.savePendingChanges(null);
    this.setAccount(account);
  }
}
