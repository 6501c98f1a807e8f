import type { Household } from '@weeknight/core/account/account.ts';
import { LIMITS } from '@weeknight/core/api/limits.ts';
import { MutationRejectedError } from '@weeknight/core/rows/rejection.ts';
import type { EditAuthor } from '@weeknight/core/rows/synced-row.ts';
import type { GroupReceipt } from '@weeknight/core/sync/group-outcome.ts';
import { getMutationTargets } from '@weeknight/core/sync/mutation-targets.ts';
import type { Mutation } from '@weeknight/core/sync/mutation.ts';
import type {
  MutationGroup,
  ScopeCursor,
  ScopeName,
  ScopeUpdate,
} from '@weeknight/core/sync/protocol.ts';
import type { ScopeRows } from '@weeknight/core/sync/scope-rows.ts';
import { shallow } from 'zustand/vanilla/shallow';
import type { RetryingTask } from '../api/retrying-task.ts';
import type { ClientContext } from '../context/client-context.ts';
import { defineStorageKey } from '../storage/storage-key.ts';
import { GroupQueue } from './group-queue.ts';
import { buildHouseholdEndedNotice } from './notices.ts';
import { OptimisticView } from './optimistic-view.ts';
import { createPushTask } from './push-task.ts';
import { ScopePuller } from './scope-puller.ts';
import { ServerClock } from './server-clock.ts';

export const DEVICE_ID_KEY = defineStorageKey<string>('deviceId');

interface OpenScope {
  puller: ScopePuller;
  view: OptimisticView;
}

/** Synchronizes a user's own scope and their household's, and publishes their rows to the store. */
export class SyncClient {
  private readonly context: ClientContext;
  private readonly author: EditAuthor;
  private readonly serverClock: ServerClock;
  private readonly queue: GroupQueue;
  private readonly pushTask: RetryingTask;
  private readonly personalScope: OpenScope;
  private household: { id: string; name: string; scope: OpenScope } | null = null;

  constructor(context: ClientContext, userId: string) {
    const deviceId = context.storage.read(DEVICE_ID_KEY) ?? context.generateId();
    context.storage.write(DEVICE_ID_KEY, deviceId);
    this.context = context;
    this.author = { userId, deviceId };
    this.serverClock = new ServerClock(context.clock, context.storage);
    this.queue = new GroupQueue(context);
    this.personalScope = this.openScope(userId);
    this.pushTask = createPushTask(context, {
      deviceId,
      queue: this.queue,
      serverClock: this.serverClock,
      onUpdate: (update) => this.receiveUpdate(update),
    });
    this.pushTask.schedule();
  }

  /** Opens the scope of `household`, after dropping the rows of any other. Queued groups stay. */
  setHousehold(household: Household | null): void {
    if (this.household && this.household.id !== household?.id) {
      const { name, scope } = this.household;
      const hasQueuedGroups = this.listGroups(scope).length > 0;
      scope.puller.task.stop();
      scope.puller.replica.removeAllRows();
      this.household = null;
      this.personalScope.puller.task.schedule();
      this.context.emitNotice(buildHouseholdEndedNotice(name, hasQueuedGroups));
    }
    if (household) {
      const { id, name, members } = household;
      const scope = this.household?.scope ?? this.openScope(id);
      scope.view.memberIds = members.map((member) => member.id);
      this.household = { id, name, scope };
    }
    this.publishState();
  }

  enqueueGroup(mutations: Mutation[], scopeName: ScopeName): GroupReceipt {
    const receipt = this.addGroup(mutations, scopeName);
    this.publishState();
    this.pushTask.schedule();
    return receipt;
  }

  enqueueGroups(mutationLists: Mutation[][], scopeName: ScopeName): GroupReceipt[] {
    const receipts = mutationLists.map((mutations) => this.addGroup(mutations, scopeName));
    this.publishState();
    this.pushTask.schedule();
    return receipts;
  }

  dismissRejectedGroup(id: string): void {
    this.queue.dismissRejectedGroup(id);
    this.publishState();
  }

  /** Stores the rows of a broadcast or a push response before their groups leave the queue. */
  receiveUpdate(update: ScopeUpdate): void {
    this.findPuller(update.scopeId)?.replica.applyUpdate(update);
    this.receiveCursor(update.scopeId, update.cursor);
    this.queue.settleGroups(update.results);
    this.publishState();
  }

  receiveCursor(scopeId: string, cursor: ScopeCursor): void {
    this.findPuller(scopeId)?.pullIfBehind(cursor);
  }

  /** Sends the queue and then pulls every scope. Rejects if a request fails. */
  async synchronize(): Promise<void> {
    await this.pushTask.run();
    await Promise.all(this.listScopes().map(({ puller }) => puller.task.run()));
  }

  listTasks(): RetryingTask[] {
    return [this.pushTask, ...this.listScopes().map(({ puller }) => puller.task)];
  }

  private addGroup(mutations: Mutation[], scopeName: ScopeName): GroupReceipt {
    if (mutations.length === 0)
      return { isQueued: true, outcome: Promise.resolve({ status: 'accepted' }) };
    const group = {
      id: this.context.generateId(),
      scopeName,
      householdId: this.household?.id ?? null,
      editedAt: this.serverClock.getTime(),
      mutations,
    };
    if (JSON.stringify(mutations).length > LIMITS.groupCharacters)
      return this.queue.rejectGroup(group, 'mutation_too_large');
    try {
      return this.queue.enqueueGroup(this.getGroupScope(group).view.appendGroup(group));
    } catch (error) {
      if (error instanceof MutationRejectedError) return this.queue.rejectGroup(group, error.code);
      throw error;
    }
  }

  /** A group from before a change of household shows in the user's own scope until the server routes it. */
  private getGroupScope({ scopeName, householdId }: MutationGroup): OpenScope {
    return scopeName === 'shared' && householdId === this.household?.id
      ? this.household.scope
      : this.personalScope;
  }

  private listGroups(scope: OpenScope): MutationGroup[] {
    return this.queue.groups.filter((group) => this.getGroupScope(group) === scope);
  }

  private listScopes(): OpenScope[] {
    return this.household ? [this.personalScope, this.household.scope] : [this.personalScope];
  }

  private findPuller(scopeId: string): ScopePuller | undefined {
    return this.listScopes().find(({ puller }) => puller.scopeId === scopeId)?.puller;
  }

  private openScope(scopeId: string): OpenScope {
    const puller = new ScopePuller(this.context, {
      scopeId,
      serverClock: this.serverClock,
      onPage: () => this.publishState(),
    });
    puller.task.schedule();
    return { puller, view: new OptimisticView(this.author, this.context.reportError) };
  }

  private buildVisibleRows(scope: OpenScope): ScopeRows {
    scope.view.rebaseGroups(scope.puller.replica.rows, this.listGroups(scope));
    return scope.view.buildRows();
  }

  private buildPendingRowIds(scope: OpenScope): ReadonlySet<string> {
    const previousIds = this.context.store.getState().pendingRowIds;
    const mutations = this.listGroups(scope).flatMap((group) => group.mutations);
    const ids = new Set(mutations.flatMap((mutation) => getMutationTargets(mutation).ids));
    return shallow(previousIds, ids) ? previousIds : ids;
  }

  private publishState(): void {
    const sharedScope = this.household?.scope ?? this.personalScope;
    this.context.store.setState({
      sharedRows: this.buildVisibleRows(sharedScope),
      personalRows: this.buildVisibleRows(this.personalScope),
      hasLoadedRows: sharedScope.puller.replica.isLoaded,
      pendingGroupCount: this.queue.groups.length,
      pendingRowIds: this.buildPendingRowIds(sharedScope),
      rejectedGroups: this.queue.rejectedGroups,
    });
  }
}
