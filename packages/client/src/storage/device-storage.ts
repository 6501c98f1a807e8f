import type { ErrorReporter } from '@weeknight/core/api/error-reporter.ts';
import type { StorageKey } from './storage-key.ts';
import type { KeyValueStorage } from './storage.ts';

interface DeviceStorageOptions {
  reportError: ErrorReporter;
  /** Called when a write fails while every earlier value is persisted. */
  onFull(): void;
}

/**
 * Typed JSON values on the device. No method throws: a change that a full device cannot persist is
 * kept in memory, where reads find it, until `flush` succeeds.
 */
export class DeviceStorage {
  private readonly storage: KeyValueStorage;
  private readonly options: DeviceStorageOptions;
  /** Undefined stands for a removal. */
  private readonly unsavedValues = new Map<string, string | undefined>();
  private readonly listeners = new Set<(key: string | null) => void>();

  constructor(storage: KeyValueStorage, options: DeviceStorageOptions) {
    this.storage = storage;
    this.options = options;
  }

  /** Returns null if the value is absent or is not valid JSON. */
  read<Value>(key: StorageKey<Value>): Value | null {
    try {
      return JSON.parse(this.readJson(key) ?? 'null') as Value | null;
    } catch (cause) {
      this.options.reportError(new Error(`The value of ${key} is not valid JSON`, { cause }));
      return null;
    }
  }

  readJson(key: StorageKey<unknown>): string | undefined {
    return this.unsavedValues.has(key) ? this.unsavedValues.get(key) : this.storage.getString(key);
  }

  has(key: StorageKey<unknown>): boolean {
    return this.readJson(key) !== undefined;
  }

  /** Lists the keys that start with `prefix`, in no particular order. */
  listKeys<Value>(prefix: StorageKey<Value>): StorageKey<Value>[] {
    const savedKeys = this.storage.getAllKeys().filter((key) => !this.unsavedValues.has(key));
    const unsavedKeys = [...this.unsavedValues].flatMap(([key, json]) => (json ? [key] : []));
    return [...savedKeys, ...unsavedKeys].filter((key): key is StorageKey<Value> =>
      key.startsWith(prefix),
    );
  }

  write<Value>(key: StorageKey<Value>, value: NoInfer<Value>): void {
    this.writeJson(key, JSON.stringify(value));
  }

  /** Like `write`, but `value` is persisted only once every earlier change is. */
  writeInOrder<Value>(key: StorageKey<Value>, value: NoInfer<Value>): void {
    if (this.flush()) return this.write(key, value);
    // Moves `key` to the end of the order in which `flush` retries.
    this.unsavedValues.delete(key);
    this.unsavedValues.set(key, JSON.stringify(value));
    this.notifyListeners(key);
  }

  /** An undefined `json` removes the value. */
  writeJson(key: StorageKey<unknown>, json: string | undefined): void {
    if (json === this.readJson(key)) return;
    // If there is space again, the earlier changes are persisted first.
    this.flush();
    try {
      this.persistValue(key, json);
    } catch (error) {
      const isFirstFailure = this.unsavedValues.size === 0;
      this.unsavedValues.set(key, json);
      if (isFirstFailure) {
        this.options.reportError(error);
        this.options.onFull();
      }
    }
    this.notifyListeners(key);
  }

  remove(key: StorageKey<unknown>): void {
    this.writeJson(key, undefined);
  }

  clearAll(): void {
    this.unsavedValues.clear();
    this.storage.clearAll();
    this.notifyListeners(null);
  }

  /** Retries the writes that failed. Returns whether every value is now persisted. */
  flush(): boolean {
    try {
      for (const [key, json] of this.unsavedValues) this.persistValue(key, json);
      return true;
    } catch {
      // `writeJson` has reported the failure.
      return false;
    }
  }

  /** Calls `listener` whenever the value of `key` may have changed. Returns the unsubscribe function. */
  subscribe(key: StorageKey<unknown>, listener: () => void): () => void {
    function handleChange(changedKey: string | null): void {
      if (changedKey === null || changedKey === key) listener();
    }
    this.listeners.add(handleChange);
    return () => void this.listeners.delete(handleChange);
  }

  private persistValue(key: string, json: string | undefined): void {
    if (json !== undefined) this.storage.set(key, json);
    else if (this.storage.getString(key) !== undefined && !this.storage.remove(key))
      throw new Error(`Failed to remove the value of ${key}`);
    this.unsavedValues.delete(key);
  }

  /** A null `key` stands for every key. */
  private notifyListeners(key: string | null): void {
    this.listeners.forEach((listener) => listener(key));
  }
}
