import type { ScopeUpdate } from '@weeknight/core/sync/protocol.ts';

/**
 * Delivers committed changes to sockets on all server instances. Delivery is best effort: the
 * heartbeat repairs a missed change of rows, membership or access.
 */
export interface EventPublisher {
  /** Only the sockets of `memberIds` receive the rows. */
  publishScopeUpdate(update: ScopeUpdate, memberIds: string[]): void;
  /** Makes the devices of a user or a household reload their accounts. */
  publishAccountChange(scopeId: string): void;
}
