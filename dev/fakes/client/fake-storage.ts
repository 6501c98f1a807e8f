import type { KeyValueStorage, SecureStorage } from '@weeknight/client/storage/storage.ts';

/** In-memory storage that serves as either storage interface. */
export class FakeStorage implements KeyValueStorage, SecureStorage {
  readonly values = new Map<string, string>();
  /** While true, every write and removal fails. */
  isFull = false;

  getString(key: string): string | undefined {
    return this.values.get(key);
  }

  getAllKeys(): string[] {
    return [...this.values.keys()];
  }

  set(key: string, value: string): void {
    if (this.isFull) throw new Error(`FakeStorage has no space for key ${key}`);
    this.values.set(key, value);
  }

  remove(key: string): boolean {
    return !this.isFull && this.values.delete(key);
  }

  clearAll(): void {
    this.values.clear();
  }

  async getItem(key: string): Promise<string | null> {
    return this.getString(key) ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    this.set(key, value);
  }

  async deleteItem(key: string): Promise<void> {
    this.remove(key);
  }
}
