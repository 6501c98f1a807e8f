import { REJECTION_MESSAGES, type RejectionCode } from '@weeknight/core/rows/rejection.ts';
import type {
  GroupOutcome,
  GroupReceipt,
  RejectedGroup,
} from '@weeknight/core/sync/group-outcome.ts';
import { getMutationTargets } from '@weeknight/core/sync/mutation-targets.ts';
import type { Mutation } from '@weeknight/core/sync/mutation.ts';
import type { GroupResult, MutationGroup } from '@weeknight/core/sync/protocol.ts';
import type { ClientContext } from '../context/client-context.ts';
import { StoredList } from '../storage/stored-list.ts';
import { UNREADABLE_QUEUE_NOTICE } from './notices.ts';

const QUEUE_NAME = 'queue';
const REJECTED_LIST_NAME = 'rejectedGroups';

/** Reads `storage`, so that it also counts the groups of an expired session. */
export function countQueuedGroups(storage: ClientContext['storage']): number {
  return new StoredList(storage, QUEUE_NAME).items.length;
}

/** Like `countQueuedGroups`, this also works after a session has expired. */
export function readRejectedGroups(storage: ClientContext['storage']): readonly RejectedGroup[] {
  return new StoredList<RejectedGroup>(storage, REJECTED_LIST_NAME).items;
}

function listTargetKeys(mutation: Mutation): string[] {
  const { tableName, ids } = getMutationTargets(mutation);
  return ids.map((id) => `${tableName}/${id}`);
}

/** Lists the mutations behind `group` in `queuedGroups` that target any of its rows. */
function listLaterMutations(
  queuedGroups: readonly MutationGroup[],
  group: MutationGroup,
): Mutation[] {
  const index = queuedGroups.indexOf(group);
  if (index === -1) return [];
  const targetKeys = new Set(group.mutations.flatMap(listTargetKeys));
  return queuedGroups
    .slice(index + 1)
    .flatMap((laterGroup) => laterGroup.mutations)
    .filter((mutation) => listTargetKeys(mutation).some((key) => targetKeys.has(key)));
}

/** The groups that await the server's result, for all scopes, and the groups that were rejected. */
export class GroupQueue {
  private readonly queuedList: StoredList<MutationGroup>;
  private readonly rejectedList: StoredList<RejectedGroup>;
  private readonly outcomeResolvers = new Map<string, (outcome: GroupOutcome) => void>();
  private readonly emitNotice: (message: string) => void;

  constructor({ storage, emitNotice }: Pick<ClientContext, 'storage' | 'emitNotice'>) {
    this.emitNotice = emitNotice;
    this.queuedList = new StoredList(storage, QUEUE_NAME);
    this.rejectedList = new StoredList(storage, REJECTED_LIST_NAME);
    this.rejectedList.removeUnreadableItems();
    if (this.queuedList.removeUnreadableItems()) emitNotice(UNREADABLE_QUEUE_NOTICE);
  }

  get groups(): readonly MutationGroup[] {
    return this.queuedList.items;
  }

  get rejectedGroups(): readonly RejectedGroup[] {
    return this.rejectedList.items;
  }

  enqueueGroup(group: MutationGroup): GroupReceipt {
    this.queuedList.appendItem(group);
    const outcome = new Promise<GroupOutcome>((resolve) =>
      this.outcomeResolvers.set(group.id, resolve),
    );
    return { isQueued: true, outcome };
  }

  /** Rejects a group that was never queued. */
  rejectGroup(group: MutationGroup, rejectionCode: RejectionCode): GroupReceipt {
    const notice = REJECTION_MESSAGES[rejectionCode];
    const outcome = this.recordResult(group, { groupId: group.id, rejectionCode, notice });
    this.emitNotice(notice);
    return { isQueued: false, outcome: Promise.resolve(outcome) };
  }

  /** Removes the groups that `results` name. A result may be another device's, or arrive twice. */
  settleGroups(results: GroupResult[]): void {
    const resultsByGroupId = new Map(results.map((result) => [result.groupId, result]));
    const notices = new Set<string>();
    for (const group of this.groups) {
      const result = resultsByGroupId.get(group.id);
      if (!result) continue;
      const outcome = this.recordResult(group, result);
      this.outcomeResolvers.get(group.id)?.(outcome);
      this.outcomeResolvers.delete(group.id);
      if (result.notice) notices.add(result.notice);
    }
    this.queuedList.removeItems([...resultsByGroupId.keys()]);
    for (const notice of notices) this.emitNotice(notice);
  }

  dismissRejectedGroup(id: string): void {
    this.rejectedList.removeItems([id]);
  }

  private recordResult(group: MutationGroup, { rejectionCode, notice }: GroupResult): GroupOutcome {
    if (!rejectionCode) return { status: 'accepted' };
    const rejection = {
      code: rejectionCode,
      message: notice ?? REJECTION_MESSAGES.invalid_mutation,
    };
    this.rejectedList.appendItem({
      ...rejection,
      id: group.id,
      mutations: group.mutations,
      laterMutations: listLaterMutations(this.groups, group),
    });
    return { status: 'rejected', ...rejection };
  }
}
