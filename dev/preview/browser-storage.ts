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
    localStorage.setItem(key, value);
  }

  override remove(key: string): void {
    localStorage.removeItem(key);
  }

  override clearAll(): void {
    localStorage.clear();
  }
}
