import type {
  PullCursor,
  PullPage,
  ScopeCursor,
  ScopeUpdate,
} from '@weeknight/core/sync/protocol.ts';
import type { ScopeRows } from '@weeknight/core/sync/scope-rows.ts';
import type { DeviceStorage } from '../storage/device-storage.ts';
import { defineStorageKey, type StorageKey } from '../storage/storage-key.ts';
import { RowCache } from './row-cache.ts';

type RowUpdate = Pick<ScopeUpdate, 'cursor' | 'changes'>;

interface ReplicaState {
  /** Which of the scope's two caches, 0 or 1, is in use. The other one receives snapshots. */
  activeCacheIndex: number;
  /** Null until the first snapshot is complete. */
  cursor: PullCursor | null;
  /** Null unless a snapshot is in progress. */
  snapshotCursor: PullCursor | null;
}

const INITIAL_STATE: ReplicaState = { activeCacheIndex: 0, cursor: null, snapshotCursor: null };

/**
 * The device's persistent copy of the rows that the server has confirmed for one scope. A snapshot
 * replaces them only once it is complete. It does no networking.
 */
export class ScopeReplica {
  private readonly storage: DeviceStorage;
  private readonly stateKey: StorageKey<ReplicaState>;
  private state: ReplicaState;
  private activeCache: RowCache;
  private snapshotCache: RowCache;
  /** Updates that arrived before some earlier version did, in order. Their rows are already shown. */
  private earlyUpdates: RowUpdate[] = [];

  constructor(storage: DeviceStorage, scopeId: string) {
    this.storage = storage;
    this.stateKey = defineStorageKey(`scope.${scopeId}`);
    this.state = storage.read(this.stateKey) ?? INITIAL_STATE;
    const { activeCacheIndex, snapshotCursor } = this.state;
    this.activeCache = new RowCache(storage, `scope.${scopeId}.${activeCacheIndex}`);
    this.snapshotCache = new RowCache(storage, `scope.${scopeId}.${1 - activeCacheIndex}`);
    const isReadable =
      this.activeCache.loadRows() && (!snapshotCursor || this.snapshotCache.loadRows());
    if (!isReadable) this.removeAllRows();
  }

  get rows(): ScopeRows {
    return this.activeCache.rows;
  }

  get isLoaded(): boolean {
    return this.state.cursor !== null;
  }

  /** The cursor for the next pull request. */
  get pullCursor(): PullCursor | null {
    return this.state.snapshotCursor ?? this.state.cursor;
  }

  /** Returns whether `rows` include every change up to `version`. */
  includesVersion({ epoch, version }: ScopeCursor): boolean {
    const { cursor } = this.state;
    if (cursor?.epoch !== epoch) return false;
    return cursor.lastRow ? version < cursor.lastRow.version : version <= cursor.version;
  }

  /** Shows the rows of `update` at once. The cursor advances only if no earlier version is missing. */
  applyUpdate(update: RowUpdate): void {
    if (this.includesVersion(update.cursor)) return;
    this.earlyUpdates = [...this.earlyUpdates, update].sort(
      (left, right) => left.cursor.version - right.cursor.version,
    );
    this.replayEarlyUpdates(update.cursor.version);
    this.saveState();
  }

  /** `page` is the response to a request with `pullCursor`. */
  applyPage(page: PullPage): void {
    this.earlyUpdates = this.earlyUpdates.filter(
      ({ cursor }) => cursor.epoch === page.cursor.epoch,
    );
    if (page.startsSnapshot || this.state.snapshotCursor) return this.applySnapshotPage(page);
    // Updates may have overtaken the response.
    if (this.includesVersion({ epoch: page.cursor.epoch, version: page.scopeVersion })) return;
    this.activeCache.applyChanges(page.changes, page.purgedIds);
    this.state = { ...this.state, cursor: page.cursor };
    this.replayEarlyUpdates(page.scopeVersion + 1);
    this.saveState();
  }

  removeAllRows(): void {
    this.storage.remove(this.stateKey);
    this.state = { ...this.state, cursor: null, snapshotCursor: null };
    this.activeCache.removeAllRows();
    this.snapshotCache.removeAllRows();
  }

  private applySnapshotPage({
    cursor,
    scopeVersion,
    startsSnapshot,
    changes,
    purgedIds,
  }: PullPage): void {
    if (startsSnapshot) this.snapshotCache.removeAllRows();
    this.snapshotCache.applyChanges(changes, purgedIds);
    if (cursor.lastRow) {
      this.state = { ...this.state, snapshotCursor: cursor };
      return this.saveState();
    }
    [this.activeCache, this.snapshotCache] = [this.snapshotCache, this.activeCache];
    this.state = {
      activeCacheIndex: 1 - this.state.activeCacheIndex,
      cursor,
      snapshotCursor: null,
    };
    this.replayEarlyUpdates(scopeVersion + 1);
    this.saveState();
    if (this.storage.flush()) this.snapshotCache.removeAllRows();
  }

  /** Reapplies the updates from `minVersion` on, whose rows an older version may have overwritten. */
  private replayEarlyUpdates(minVersion: number): void {
    for (const { cursor, changes } of this.earlyUpdates) {
      if (cursor.version >= minVersion) this.activeCache.applyChanges(changes);
      if (this.isNextVersion(cursor)) this.state = { ...this.state, cursor };
    }
    this.earlyUpdates = this.earlyUpdates.filter(({ cursor }) => !this.includesVersion(cursor));
  }

  private isNextVersion({ epoch, version }: ScopeCursor): boolean {
    const cursor = this.pullCursor;
    return cursor?.epoch === epoch && !cursor.lastRow && cursor.version + 1 === version;
  }

  /** A cursor is persisted only after its rows, so a crash or a full device merely repeats a pull. */
  private saveState(): void {
    this.storage.writeInOrder(this.stateKey, this.state);
  }
}
