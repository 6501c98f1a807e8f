import type { Household } from '@weeknight/core/account/account.ts';
import { getMutationTargets } from '@weeknight/core/sync/mutation-targets.ts';
import type { Mutation } from '@weeknight/core/sync/mutation.ts';
import { MutationRejectedError, REJECTION_MESSAGES } from '@weeknight/core/rows/rejection.ts';
import type { RetryingTask } from '../api/retrying-task.ts';
import type { ClientContext } from '../client-context.ts';
import { buildHouseholdEndedNotice } from './notices.ts';
import { ScopeSynchronizer } from './scope-synchronizer.ts';
import { ServerClock } from './server-clock.ts';

/** `shared` is the household's scope, or the user's own without a household. */
export type ScopeName = 'shared' | 'personal';

/** Synchronizes a user's own scope and their household's, and publishes their rows to the store. */
export class SyncClient {
  private readonly context: ClientContext;
  private readonly userId: string;
  private readonly serverClock: ServerClock;
  private readonly personalScope: ScopeSynchronizer;
  private household: { name: string; scope: ScopeSynchronizer } | null = null;

  constructor(context: ClientContext, userId: string) {
    this.context = context;
    this.userId = userId;
    this.serverClock = new ServerClock(context.clock, context.storage);
    this.personalScope = this.openScope(userId);
  }

  /** Opens the scope of `household`, after dropping the rows and queue of any other household. */
  setHousehold(household: Household | null): void {
    if (this.household && this.household.scope.scopeId !== household?.id) {
      const { name, scope } = this.household;
      scope.task.stop();
      scope.replica.deleteStoredData();
      this.household = null;
      this.context.emitNotice(
        buildHouseholdEndedNotice(name, scope.replica.queue.mutations.length),
      );
    }
    if (household)
      this.household = {
        name: household.name,
        scope: this.household?.scope ?? this.openScope(household.id),
      };
    this.publishState();
  }

  enqueueMutations(mutations: Mutation[], scopeName: ScopeName): void {
    const scope = scopeName === 'shared' ? this.getSharedScope() : this.personalScope;
    for (const mutation of mutations) {
      try {
        scope.replica.enqueueMutation(mutation, this.serverClock.getTime());
      } catch (error) {
        if (!(error instanceof MutationRejectedError)) throw error;
        this.context.emitNotice(REJECTION_MESSAGES[error.code]);
      }
    }
    this.publishState();
    scope.task.schedule();
  }

  regenerateDeviceIds(): void {
    for (const scope of this.listScopes()) scope.replica.regenerateDeviceId();
  }

  listTasks(): RetryingTask[] {
    return this.listScopes().map((scope) => scope.task);
  }

  findScope(scopeId: string): ScopeSynchronizer | undefined {
    return this.listScopes().find((scope) => scope.scopeId === scopeId);
  }

  private listScopes(): ScopeSynchronizer[] {
    return this.household ? [this.personalScope, this.household.scope] : [this.personalScope];
  }

  private getSharedScope(): ScopeSynchronizer {
    return this.household?.scope ?? this.personalScope;
  }

  private openScope(scopeId: string): ScopeSynchronizer {
    const { userId, serverClock } = this;
    const scope = new ScopeSynchronizer(this.context, {
      scopeId,
      userId,
      serverClock,
      onChange: () => this.publishState(),
    });
    scope.task.schedule();
    return scope;
  }

  private publishState(): void {
    const { visibleRows, confirmedState, queue } = this.getSharedScope().replica;
    this.context.store.setState({
      sharedRows: visibleRows,
      personalRows: this.personalScope.replica.visibleRows,
      hasLoadedRows: confirmedState.cursor !== null,
      pendingMutationCount: this.listScopes().reduce(
        (count, scope) => count + scope.replica.queue.mutations.length,
        0,
      ),
      pendingRowIds: new Set(
        queue.mutations.flatMap(({ mutation }) => getMutationTargets(mutation).ids),
      ),
    });
  }
}
