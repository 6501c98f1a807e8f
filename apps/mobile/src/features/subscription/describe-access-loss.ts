import { listMembersLosingAccess, type Household } from '@weeknight/core/account/account.ts';
import { formatList } from '@weeknight/core/text/format-text.ts';

/** Tells `userId` who loses paid access once `memberId` is out of `household`. Null if nobody does. */
export function describeAccessLoss(
  household: Household,
  { memberId, userId }: { memberId: string; userId: string },
): string | null {
  const names = listMembersLosingAccess(household, memberId).map(({ id, displayName }) =>
    id === userId ? 'you' : displayName,
  );
  return names.length > 0 ? `Weeknight Plus ends for ${formatList(names)}.` : null;
}
