import {
  DEFAULT_PROFILE,
  type Account,
  type Household,
  type Profile,
} from '@weeknight/core/account/account.ts';
import { diffProfile, type ProfileChanges } from '@weeknight/core/account/profile-changes.ts';
import { NO_PREFERENCES } from '@weeknight/core/eaters/eater-profile.ts';

interface Format1Account extends Omit<Account, 'household'> {
  household: Omit<Household, 'subscriberIds'> | null;
}

export function convertAccount({ household, ...account }: Format1Account): Account {
  const subscriberId = household?.entitlementSourceUserId;
  const subscriberIds = subscriberId ? [subscriberId] : [];
  const members = (household?.members ?? []).map((member) => ({ ...NO_PREFERENCES, ...member }));
  return {
    ...account,
    user: { ...NO_PREFERENCES, ...account.user },
    household: household && { ...household, members, subscriberIds },
  };
}

/** Format 1 queued whole lists of diets and allergens, which would overwrite another device's. */
export function convertProfileChanges(
  fields: Partial<Profile>,
  { readValue }: { readValue(name: string): unknown },
): ProfileChanges {
  const account = readValue('account') as Format1Account | null;
  return diffProfile(account?.user ?? DEFAULT_PROFILE, fields);
}
