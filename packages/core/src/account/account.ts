import type { Subscription } from '../billing/subscription.ts';
import {
  type EaterPreferences,
  type EaterProfile,
  NO_PREFERENCES,
} from '../eaters/eater-profile.ts';
import type { UnitSystem } from '../quantities/amount.ts';

export interface Profile extends EaterPreferences {
  /** Empty until the user enters one. */
  displayName: string;
  units: UnitSystem;
  defaultServings: number;
  /** Local time as `HH:mm`. */
  dinnerTime: string;
  isOnboarded: boolean;
}

export const DEFAULT_PROFILE: Profile = {
  ...NO_PREFERENCES,
  displayName: '',
  units: 'us',
  defaultServings: 4,
  dinnerTime: '18:30',
  isOnboarded: false,
};

export interface User extends Profile {
  id: string;
  email: string;
  createdAt: string;
}

export interface HouseholdMember extends EaterProfile {
  joinedAt: string;
}

export interface Household {
  id: string;
  name: string;
  ownerId: string;
  inviteCode: string;
  /** Ordered by `joinedAt`. */
  members: HouseholdMember[];
  entitlementActive: boolean;
  entitlementSourceUserId: string | null;
  /** Every member with an entitlement of their own. The first is `entitlementSourceUserId`. */
  subscriberIds: string[];
}

export interface Account {
  user: User;
  /** Whether the user's own subscription is active. */
  entitlementActive: boolean;
  /** The user's own subscription, which may have ended. */
  subscription: Subscription | null;
  household: Household | null;
}

export interface Session {
  token: string;
  account: Account;
}

/** The access rule for every paid feature. */
export function hasPaidAccess(account: Account): boolean {
  return account.entitlementActive || (account.household?.entitlementActive ?? false);
}

/** Lists who loses paid access once `memberId` is out of `household`: that member, the others or nobody. */
export function listMembersLosingAccess(
  { members, subscriberIds }: Household,
  memberId: string,
): HouseholdMember[] {
  if (subscriberIds.length === 0) return [];
  if (!subscriberIds.includes(memberId)) return members.filter(({ id }) => id === memberId);
  return subscriberIds.length === 1 ? members.filter(({ id }) => id !== memberId) : [];
}
