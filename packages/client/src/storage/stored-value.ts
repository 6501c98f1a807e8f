import type { KeyValueStorage } from './storage.ts';

/** The version of every stored format. A later release migrates keys with an earlier prefix. */
export const STORAGE_KEY_PREFIX = 'v1.';

/** A typed JSON value under one storage key. */
export class StoredValue<Value> {
  private readonly storage: KeyValueStorage;
  private readonly key: string;

  constructor(storage: KeyValueStorage, name: string) {
    this.storage = storage;
    this.key = STORAGE_KEY_PREFIX + name;
  }

  /** Returns null if the value is absent or is not valid JSON. */
  read(): Value | null {
    try {
      return JSON.parse(this.storage.getString(this.key) ?? 'null') as Value | null;
    } catch {
      return null;
    }
  }

  exists(): boolean {
    return this.storage.getString(this.key) !== undefined;
  }

  write(value: Value): void {
    this.storage.set(this.key, JSON.stringify(value));
  }

  remove(): void {
    this.storage.remove(this.key);
  }
}
