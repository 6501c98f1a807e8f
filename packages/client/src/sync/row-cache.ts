import type { SyncedRow } from '@weeknight/core/rows/synced-row.ts';
import {
  EMPTY_SCOPE_ROWS,
  ScopeRowsBuilder,
  TABLE_NAMES,
  type RowChanges,
  type RowIds,
  type ScopeRows,
  type TableName,
} from '@weeknight/core/sync/scope-rows.ts';
import type { DeviceStorage } from '../storage/device-storage.ts';
import { defineStorageKey, type StorageKey } from '../storage/storage-key.ts';

function compareCreationOrder(left: SyncedRow, right: SyncedRow): number {
  return left.createdAt - right.createdAt || (left.id < right.id ? -1 : 1);
}

/** A set of rows in memory and in storage. Each row has its own key, so a change writes only that row. */
export class RowCache {
  rows: ScopeRows = EMPTY_SCOPE_ROWS;
  private readonly storage: DeviceStorage;
  private readonly name: string;

  constructor(storage: DeviceStorage, name: string) {
    this.storage = storage;
    this.name = name;
  }

  /** Reads the stored rows. Returns false, and reads none, if any of them is unreadable. */
  loadRows(): boolean {
    const keys = this.listKeys();
    const builder = new ScopeRowsBuilder(EMPTY_SCOPE_ROWS);
    for (const tableName of TABLE_NAMES) {
      const prefix = this.buildKey(tableName, '');
      const rows = keys
        .filter((key) => key.startsWith(prefix))
        .map((key) => this.storage.read(key));
      if (!rows.every((row) => row !== null)) return false;
      // The order of storage keys is arbitrary, and would otherwise change with every launch.
      builder.applyChanges({ [tableName]: rows.sort(compareCreationOrder) });
    }
    this.rows = builder.rows;
    return true;
  }

  applyChanges(changes: RowChanges, purgedIds: RowIds = {}): void {
    for (const tableName of TABLE_NAMES) {
      for (const id of purgedIds[tableName] ?? [])
        this.storage.remove(this.buildKey(tableName, id));
      for (const row of changes[tableName] ?? [])
        this.storage.write(this.buildKey(tableName, row.id), row);
    }
    const builder = new ScopeRowsBuilder(this.rows);
    builder.removeRows(purgedIds);
    builder.applyChanges(changes);
    this.rows = builder.rows;
  }

  removeAllRows(): void {
    for (const key of this.listKeys()) this.storage.remove(key);
    this.rows = EMPTY_SCOPE_ROWS;
  }

  private buildKey(tableName: TableName, id: string): StorageKey<SyncedRow> {
    return defineStorageKey(`${this.name}.${tableName}.${id}`);
  }

  private listKeys(): StorageKey<SyncedRow>[] {
    return this.storage.listKeys(defineStorageKey(`${this.name}.`));
  }
}
