import type { Account } from '@weeknight/core/account/account.ts';
import type { ServerContext } from '../context/server-context.ts';
import { getAccount } from './get-account.ts';

/**
 * Tells the user's devices and their household's to reload their accounts, and returns the user's.
 * Call it after the change is committed.
 */
export async function publishAccount(context: ServerContext, userId: string): Promise<Account> {
  const account = await getAccount(context, userId);
  context.events.publishAccountChange(userId);
  if (account.household) context.events.publishAccountChange(account.household.id);
  return account;
}
