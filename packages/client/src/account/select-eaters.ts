import type { Account, HouseholdMember } from '@weeknight/core/account/account.ts';
import type { EaterRow } from '@weeknight/core/eaters/eater-mutations.ts';
import {
  type EaterProfile,
  mergePreferences,
  selectEaterProfile,
} from '@weeknight/core/eaters/eater-profile.ts';
import { hasSameName } from '@weeknight/core/eaters/has-same-name.ts';
import { listActiveRows, type Table } from '@weeknight/core/rows/table.ts';
import { compareText } from '@weeknight/core/text/compare-text.ts';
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
  const otherMembers = (household?.members ?? []).filter(({ id }) => id !== user.id);
  const rows = listActiveRows(table)
    .filter((row) => !household?.members.some((member) => isReplacedByMember(row, member)))
    .sort((left, right) => left.createdAt - right.createdAt || compareText(left.id, right.id));
  return [user, ...otherMembers, ...rows].map(selectEaterProfile);
}

const selectMemoizedEaters = lruMemoize(listEaters, {
  resultEqualityCheck: (left, right) => JSON.stringify(left) === JSON.stringify(right),
});

/** The result keeps its identity until an eater changes, also across reloads of the account. */
export function selectEaters({ account, sharedRows }: ClientState): EaterProfile[] {
  return selectMemoizedEaters(account, sharedRows.eaters);
}
