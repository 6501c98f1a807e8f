import { SECOND_MS } from '../time/durations.ts';
import type { Mutation } from './mutation.ts';
import type { RejectionCode } from '../rows/rejection.ts';
import type { RowChanges } from './scope-rows.ts';

export const HEARTBEAT_INTERVAL_MS = 20 * SECOND_MS;

/** A position in a scope's history. Versions are comparable only within one epoch. */
export interface ScopeCursor {
  epoch: string;
  version: number;
}

export interface QueuedMutation<Payload = Mutation> {
  sequenceNumber: number;
  editedAt: number;
  mutation: Payload;
}

/** The body of `POST /v1/scopes/:scopeId/sync`. Without mutations it is a pull. */
export interface SyncRequest {
  deviceId: string;
  /** Null requests a snapshot. */
  cursor: ScopeCursor | null;
  mutations: QueuedMutation[];
}

export interface Rejection {
  sequenceNumber: number;
  code: RejectionCode;
  message: string;
}

/** Every mutation of the device up to `lastSequenceNumber` is applied, except `rejections`. */
export interface Acknowledgement {
  deviceId: string;
  lastSequenceNumber: number;
  rejections: Rejection[];
}

export interface ScopeUpdate {
  cursor: ScopeCursor;
  changes: RowChanges;
  acknowledgement: Acknowledgement;
}

/** `changes` holds the rows after the request's cursor, or all rows if the epochs differ. */
export interface SyncResponse extends ScopeUpdate {
  serverTime: number;
}

/** What the server sends over `/v1/socket` after the client has sent its session token. */
export type SocketMessage =
  | { type: 'ready' }
  /** The changes of exactly one version. */
  | { type: 'scopeUpdated'; scopeId: string; update: ScopeUpdate }
  /** The heartbeat, and the result of a write on another server instance. */
  | { type: 'cursor'; scopeId: string; cursor: ScopeCursor }
  | { type: 'accountChanged' };
