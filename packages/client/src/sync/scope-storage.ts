import type { QueuedMutation, ScopeCursor } from '@weeknight/core/sync/protocol.ts';
import {
  applyRowChanges,
  EMPTY_SCOPE_ROWS,
  TABLE_NAMES,
  type ScopeRows,
  type TableName,
} from '@weeknight/core/sync/scope-rows.ts';
import type { SyncedRow } from '@weeknight/core/rows/synced-row.ts';
import type { DeviceStorage } from '../storage/device-storage.ts';
import { defineStorageKey, type StorageKey } from '../storage/storage-key.ts';

/** One stored value, so that a device id is never paired with another queue's sequence numbers. */
export interface MutationQueue {
  deviceId: string;
  lastSequenceNumber: number;
  /** The highest number that was put in a request, whether or not it arrived. */
  lastSentSequenceNumber: number;
  mutations: QueuedMutation[];
}

/** The server's rows as of `cursor`. */
export interface ConfirmedState {
  cursor: ScopeCursor | null;
  rows: ScopeRows;
}

const EMPTY_CONFIRMED_STATE: ConfirmedState = { cursor: null, rows: EMPTY_SCOPE_ROWS };

/**
 * Persists one scope. The queue has its own key, so an edit writes only the queue, and an
 * unreadable table costs a snapshot but no queued edit.
 */
export class ScopeStorage {
  readonly queue: StorageKey<MutationQueue>;
  private readonly storage: DeviceStorage;
  private readonly cursor: StorageKey<ScopeCursor | null>;
  private readonly tables: Map<TableName, StorageKey<SyncedRow[]>>;

  constructor(storage: DeviceStorage, scopeId: string) {
    this.storage = storage;
    this.queue = defineStorageKey(`scope.${scopeId}.queue`);
    this.cursor = defineStorageKey(`scope.${scopeId}.cursor`);
    this.tables = new Map(
      TABLE_NAMES.map((name) => [name, defineStorageKey(`scope.${scopeId}.${name}`)]),
    );
  }

  readConfirmedState(): ConfirmedState {
    const cursor = this.storage.read(this.cursor);
    const tables = Array.from(
      this.tables,
      ([name, table]) => [name, this.storage.read(table)] as const,
    );
    if (!cursor || !tables.every(([, rows]) => Array.isArray(rows))) return EMPTY_CONFIRMED_STATE;
    return { cursor, rows: applyRowChanges(EMPTY_SCOPE_ROWS, Object.fromEntries(tables)) };
  }

  /** Writes the changed tables and then the cursor: after a crash in between, the pull is repeated. */
  writeConfirmedState(state: ConfirmedState, previousState: ConfirmedState): void {
    for (const [name, table] of this.tables) {
      if (previousState.cursor && state.rows[name] === previousState.rows[name]) continue;
      this.storage.write(table, Array.from<SyncedRow>(state.rows[name].values()));
    }
    this.storage.write(this.cursor, state.cursor);
  }

  removeAll(): void {
    for (const value of [this.cursor, this.queue, ...this.tables.values()])
      this.storage.remove(value);
  }
}
