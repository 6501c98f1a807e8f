import type { RejectionCode } from '../rows/rejection.ts';
import type { Mutation } from './mutation.ts';

interface Rejection {
  code: RejectionCode;
  /** The notice that the user is shown. */
  message: string;
}

export type GroupOutcome = { status: 'accepted' } | ({ status: 'rejected' } & Rejection);

/** What the caller of `applyMutations` learns about its group. */
export interface GroupReceipt {
  /** False if the device itself rejected the group, in which case nothing changed. */
  isQueued: boolean;
  /** Never rejects. It stays pending while offline, and for good if the session ends first. */
  outcome: Promise<GroupOutcome>;
}

/** Kept on the device, so that a screen can give back what the user typed. */
export interface RejectedGroup extends Rejection {
  id: string;
  mutations: Mutation[];
  /** The edits of the same rows that were queued behind it. They miss any row that it would create. */
  laterMutations: Mutation[];
}
