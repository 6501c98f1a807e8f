/** Synchronous, persistent storage. Signing out clears all of it. */
export interface KeyValueStorage {
  getString(key: string): string | undefined;
  getAllKeys(): string[];
  /** @throws Error if the device has no space left. */
  set(key: string, value: string): void;
  /** Returns whether it removed a value. MMKV appends each removal, so a full device fails it too. */
  remove(key: string): boolean;
  clearAll(): void;
}

/** Encrypted storage for the session. */
export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  deleteItem(key: string): Promise<void>;
}
