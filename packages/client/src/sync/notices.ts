export const UNREADABLE_QUEUE_NOTICE =
  'Some changes saved on this phone couldn’t be read. Please check your list and plan.';

export function buildHouseholdEndedNotice(householdName: string, hasQueuedGroups: boolean): string {
  const notice = `You’re no longer in ${householdName}.`;
  return hasQueuedGroups ? `${notice} What you added on this phone stays with you.` : notice;
}
