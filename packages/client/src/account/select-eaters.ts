import type { Account, HouseholdMember } from '@weeknight/core/account/account.ts';
import type { EaterRow } from '@weeknight/core/eaters/eater-mutations.ts';
import {
  type EaterProfile,
  mergePreferences,
  selectEaterProfile,
} from '@weeknight/core/eaters/eater-profile.ts';
import { groupEaterRows, mergeEater } from '@weeknight/core/eaters/eater-rows.ts';
import { hasSameName } from '@weeknight/core/eaters/has-same-name.ts';
import type { Table } from '@weeknight/core/rows/table.ts';
import { lruMemoize } from 'reselect';
import type { ClientState } from '../context/client-state.ts';

/** Whether `row` was added for `member` before they joined, and their own profile is at least as strict. */
function isReplacedByMember(row: EaterRow, member: HouseholdMember): boolean {
  return (
    row.ownerId !== member.id &&
    row.createdAt < Date.parse(member.joinedAt) &&
    hasSameName(row, member) &&
    JSON.stringify(mergePreferences([member, row])) === JSON.stringify(mergePreferences([member]))
  );
}

function listEaters(account: Account | null, table: Table<EaterRow>): EaterProfile[] {
  if (!account) return [];
  const { user, household } = account;
  const members = household?.members ?? [];
  const otherMembers = members.filter(({ id }) => id !== user.id);
  const isReplaced = (row: EaterRow): boolean =>
    members.some((member) => isReplacedByMember(row, member));
  const addedEaters = groupEaterRows(table)
    .filter((rows) => !rows.every(isReplaced))
    .map((rows) => rows.reduce(mergeEater));
  return [user, ...otherMembers, ...addedEaters].map(selectEaterProfile);
}

const selectMemoizedEaters = lruMemoize(listEaters, {
  resultEqualityCheck: (left, right) => JSON.stringify(left) === JSON.stringify(right),
});

/** The result keeps its identity until an eater changes, also across reloads of the account. */
export function selectEaters({ account, sharedRows }: ClientState): EaterProfile[] {
  return selectMemoizedEaters(account, sharedRows.eaters);
}
