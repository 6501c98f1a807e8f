import { FakeStorage } from '../fakes/client/fake-storage.ts';

/** Keeps values in `localStorage`, so that a reload behaves like a restart of the app. */
export class BrowserStorage extends FakeStorage {
  override getString(key: string): string | undefined {
    return localStorage.getItem(key) ?? undefined;
  }

  override getAllKeys(): string[] {
    return Object.keys(localStorage);
  }

  override set(key: string, value: string): void {
    if (this.isFull) throw new Error(`BrowserStorage has no space for key ${key}`);
    localStorage.setItem(key, value);
  }

  override remove(key: string): boolean {
    if (!this.isFull) localStorage.removeItem(key);
    return !this.isFull;
  }

  override clearAll(): void {
    localStorage.clear();
  }
}
