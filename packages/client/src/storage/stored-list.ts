import type { DeviceStorage } from './device-storage.ts';
import { defineStorageKey, type StorageKey } from './storage-key.ts';

interface ListEntry<Item> {
  sequenceNumber: number;
  item: Item;
}

/** A persistent list in order of addition. Each item has its own key, so a change writes only that item. */
export class StoredList<Item extends { id: string }> {
  /** Replaced, never modified, on each change. */
  items: readonly Item[];
  private readonly storage: DeviceStorage;
  private readonly name: string;
  private readonly unreadableKeys: StorageKey<ListEntry<Item>>[] = [];
  private lastSequenceNumber: number;

  constructor(storage: DeviceStorage, name: string) {
    this.storage = storage;
    this.name = name;
    const entries: ListEntry<Item>[] = [];
    for (const key of storage.listKeys(this.buildKey(''))) {
      const entry = storage.read(key);
      if (entry) entries.push(entry);
      else this.unreadableKeys.push(key);
    }
    entries.sort((left, right) => left.sequenceNumber - right.sequenceNumber);
    this.items = entries.map((entry) => entry.item);
    this.lastSequenceNumber = entries.at(-1)?.sequenceNumber ?? 0;
  }

  /** Removes the stored items that could not be loaded. Returns whether there were any. */
  removeUnreadableItems(): boolean {
    for (const key of this.unreadableKeys) this.storage.remove(key);
    return this.unreadableKeys.length > 0;
  }

  /** Changes nothing if the list has an item with the same id. */
  appendItem(item: Item): void {
    const key = this.buildKey(item.id);
    if (this.storage.has(key)) return;
    this.lastSequenceNumber += 1;
    this.storage.write(key, { sequenceNumber: this.lastSequenceNumber, item });
    this.items = this.items.concat(item);
  }

  removeItems(ids: string[]): void {
    const removedIds = new Set(ids.filter((id) => this.storage.has(this.buildKey(id))));
    if (removedIds.size === 0) return;
    for (const id of removedIds) this.storage.remove(this.buildKey(id));
    this.items = this.items.filter((item) => !removedIds.has(item.id));
  }

  private buildKey(id: string): StorageKey<ListEntry<Item>> {
    return defineStorageKey(`${this.name}.${id}`);
  }
}
