import type { Household, HouseholdMember } from '@weeknight/core/account/account.ts';
import { describeAccessLoss } from '../subscription/describe-access-loss.ts';

function joinParagraphs(...paragraphs: (string | null)[]): string {
  return paragraphs.filter((paragraph) => paragraph !== null).join('\n\n');
}

export function describeLeaving(household: Household, userId: string): string {
  if (household.members.length === 1)
    return 'You’re the only member, so this ends the household. You keep its plan, list and collections.';
  return joinParagraphs(
    'The plan, the list and shared collections stay here, including what you brought. You keep your own collections, the recipes and people you added, and a copy of the ratings and notes.',
    describeAccessLoss(household, { memberId: userId, userId }),
  );
}

/** Tells the owner what follows from removing `member`. */
export function describeRemoval(household: Household, member: HouseholdMember): string {
  return joinParagraphs(
    `The plan, the list and shared collections stay here, including what ${member.displayName} brought. They keep copies of the recipes and people they added, and of the ratings and notes. The invite code changes.`,
    describeAccessLoss(household, { memberId: member.id, userId: household.ownerId }),
  );
}
