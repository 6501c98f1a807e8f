import type { QueuedMutation, ScopeCursor } from '@weeknight/core/sync/protocol.ts';
import {
  applyRowChanges,
  EMPTY_SCOPE_ROWS,
  TABLE_NAMES,
  type ScopeRows,
  type TableName,
} from '@weeknight/core/sync/scope-rows.ts';
import type { SyncedRow } from '@weeknight/core/rows/synced-row.ts';
import type { KeyValueStorage } from '../storage/storage.ts';
import { StoredValue } from '../storage/stored-value.ts';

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
  readonly queue: StoredValue<MutationQueue>;
  private readonly cursor: StoredValue<ScopeCursor | null>;
  private readonly tables: Map<TableName, StoredValue<SyncedRow[]>>;

  constructor(storage: KeyValueStorage, scopeId: string) {
    this.queue = new StoredValue(storage, `scope.${scopeId}.queue`);
    this.cursor = new StoredValue(storage, `scope.${scopeId}.cursor`);
    this.tables = new Map(
      TABLE_NAMES.map((name) => [name, new StoredValue(storage, `scope.${scopeId}.${name}`)]),
    );
  }

  readConfirmedState(): ConfirmedState {
    const cursor = this.cursor.read();
    const tables = Array.from(this.tables, ([name, table]) => [name, table.read()] as const);
    if (!cursor || !tables.every(([, rows]) => Array.isArray(rows))) return EMPTY_CONFIRMED_STATE;
    return { cursor, rows: applyRowChanges(EMPTY_SCOPE_ROWS, Object.fromEntries(tables)) };
  }

  /** Writes the changed tables and then the cursor: after a crash in between, the pull is repeated. */
  writeConfirmedState(state: ConfirmedState, previousState: ConfirmedState): void {
    for (const [name, table] of this.tables) {
      if (previousState.cursor && state.rows[name] === previousState.rows[name]) continue;
      table.write(Array.from<SyncedRow>(state.rows[name].values()));
    }
    this.cursor.write(state.cursor);
  }

  removeAll(): void {
    for (const value of [this.cursor, this.queue, ...this.tables.values()]) value.remove();
  }
}
