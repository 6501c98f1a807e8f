import type { Account } from '@weeknight/core/account/account.ts';

/** Returns the name of the member whose subscription covers the household. */
export function getSubscriberName({ household }: Account): string {
  const subscriber = household?.members.find(({ id }) => id === household.entitlementSourceUserId);
  return subscriber?.displayName || 'A household member';
}
