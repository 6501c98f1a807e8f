import type { DeviceStorage } from '../storage/device-storage.ts';
import type { StorageKey } from '../storage/storage-key.ts';

const KEY_PREFIX = 'v1.';

export function buildFormat1Key<Value>(name: string): StorageKey<Value> {
  return (KEY_PREFIX + name) as StorageKey<Value>;
}

/** Lists the keys of format 1 without their prefix. */
export function listFormat1Names(storage: DeviceStorage): string[] {
  return storage.listKeys(buildFormat1Key('')).map((key) => key.slice(KEY_PREFIX.length));
}
