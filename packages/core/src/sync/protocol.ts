import type { RejectionCode } from '../rows/rejection.ts';
import { SECOND_MS } from '../time/durations.ts';
import type { Mutation } from './mutation.ts';
import type { RowChanges, RowIds } from './scope-rows.ts';

export const HEARTBEAT_INTERVAL_MS = 20 * SECOND_MS;

/** `shared` is the household's scope, or the user's own without a household. */
export const SCOPE_NAMES = ['shared', 'personal'] as const;
export type ScopeName = (typeof SCOPE_NAMES)[number];

/** A position in a scope's history. Versions are comparable only within one epoch. */
export interface ScopeCursor {
  epoch: string;
  version: number;
}

/** The mutations of one user action, which are applied together or not at all. */
export interface MutationGroup {
  /** A UUID. The server processes each id once. */
  id: string;
  scopeName: ScopeName;
  /** The user's household at `editedAt`, as far as the device knew. */
  householdId: string | null;
  editedAt: number;
  mutations: Mutation[];
}

export interface GroupResult {
  groupId: string;
  /** Null if the group was applied. */
  rejectionCode: RejectionCode | null;
  /** The text to show the group's author, if any. A rejection always has one. */
  notice: string | null;
}

/** Exactly one version of a scope: the result of one batch of groups. */
export interface ScopeUpdate {
  scopeId: string;
  cursor: ScopeCursor;
  /** Every row that the batch targets, changed or not, so that its author needs no pull. */
  changes: RowChanges;
  results: GroupResult[];
}

/** `results` covers the leading groups of the request that belong to one scope. */
export interface PushResponse extends ScopeUpdate {
  serverTime: number;
}

export interface PullCursor extends ScopeCursor {
  /** Set between the pages of a pull, during which `version` stays where the pull started. */
  lastRow?: { version: number; id: string; tableName: string };
}

/** The rows that changed after the request's cursor. More follow if `cursor` has a `lastRow`. */
export interface PullPage {
  cursor: PullCursor;
  /** The scope's version when the page was read. */
  scopeVersion: number;
  /** True if the request's cursor is unusable, so this page and the following ones hold all rows. */
  startsSnapshot: boolean;
  changes: RowChanges;
  purgedIds: RowIds;
}

export interface PullResponse extends PullPage {
  serverTime: number;
}

/** What the server sends over `/v1/socket` after the client has sent its session token. */
export type SocketMessage =
  | { type: 'ready' }
  | { type: 'scopeUpdated'; update: ScopeUpdate }
  /** The heartbeat, and the result of a write on another server instance. */
  | { type: 'cursor'; scopeId: string; cursor: ScopeCursor }
  | { type: 'accountChanged' };
