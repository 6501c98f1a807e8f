import { getMutationTargets } from '@weeknight/core/sync/mutation-targets.ts';
import { getMutationDefinition } from '@weeknight/core/sync/mutation.ts';
import type { MutationGroup } from '@weeknight/core/sync/protocol.ts';
import type { TableName } from '@weeknight/core/sync/scope-rows.ts';

/** The tables whose rows follow a new member into the household whatever they choose. */
const ALWAYS_TRANSFERRED_TABLES: TableName[] = [
  'importedRecipes',
  'planSettings',
  'recipeFeedback',
  'foodDeclarations',
  'eaters',
];

const NOT_TRANSFERRED_NOTICE =
  'Your unsent changes stayed with your own list and plan, which you didn’t bring to the household.';

export interface Membership {
  householdId: string | null;
  includesListAndPlan: boolean;
}

export interface ParsedGroup extends MutationGroup {
  /** If false, a mutation failed validation and `mutations` lacks it. */
  isValid: boolean;
}

/** Consecutive groups that belong to one scope. */
export interface Batch {
  scopeId: string;
  groups: ParsedGroup[];
  /** Set if the groups are applied where their author no longer looks. */
  notice: string | null;
}

export function isTransferredTable(name: TableName, { includesListAndPlan }: Membership): boolean {
  return includesListAndPlan ? name !== 'collections' : ALWAYS_TRANSFERRED_TABLES.includes(name);
}

/** Sharing a collection deletes its original, which must not delete the household's copy. */
function editsMovedRow({ mutations }: MutationGroup, movedRowIds: ReadonlySet<string>): boolean {
  return mutations
    .filter(({ type }) => type !== 'setCollectionDeleted')
    .some((mutation) => getMutationTargets(mutation).ids.some((id) => movedRowIds.has(id)));
}

/** A group that was queued before its author joined or left a household follows their rows. */
function selectDestination(
  group: MutationGroup,
  userId: string,
  membership: Membership,
  movedRowIds: ReadonlySet<string>,
): Omit<Batch, 'groups'> {
  const { householdId } = membership;
  if (!householdId) return { scopeId: userId, notice: null };
  if (editsMovedRow(group, movedRowIds)) return { scopeId: householdId, notice: null };
  if (group.scopeName === 'personal') return { scopeId: userId, notice: null };
  if (group.householdId === householdId) return { scopeId: householdId, notice: null };

  const tableNames = group.mutations.map(({ type }) => getMutationDefinition(type).tableName);
  if (tableNames.every((name) => name === 'collections')) return { scopeId: userId, notice: null };
  return tableNames.some((name) => isTransferredTable(name, membership))
    ? { scopeId: householdId, notice: null }
    : { scopeId: userId, notice: NOT_TRANSFERRED_NOTICE };
}

/**
 * Selects the leading `groups` that were made in one household and have one destination, which is
 * always the user's own scope or that of `membership`.
 */
export function selectBatch(
  groups: ParsedGroup[],
  userId: string,
  membership: Membership,
  movedRowIds: ReadonlySet<string> = new Set(),
): Batch {
  const [firstGroup] = groups;
  if (!firstGroup) throw new RangeError('groups must not be empty');
  const batch: Batch = {
    ...selectDestination(firstGroup, userId, membership, movedRowIds),
    groups: [],
  };
  for (const group of groups) {
    const { scopeId, notice } = selectDestination(group, userId, membership, movedRowIds);
    if (
      group.householdId !== firstGroup.householdId ||
      scopeId !== batch.scopeId ||
      notice !== batch.notice
    )
      break;
    batch.groups.push(group);
  }
  return batch;
}
