import type { ClientContext } from '../context/client-context.ts';
import type { DeviceStorage } from '../storage/device-storage.ts';
import { defineStorageKey } from '../storage/storage-key.ts';
import { buildFormat1Key, listFormat1Names } from './format-1-keys.ts';
import { migrateScope } from './migrate-scope.ts';
import { VALUE_CONVERTERS } from './value-converters.ts';

type MigrationContext = Pick<ClientContext, 'storage' | 'clock' | 'emitNotice' | 'reportError'>;

/** Exists while the format 1 keys are being removed, after all of their conversions are persisted. */
const IS_CONVERTED_KEY = defineStorageKey<true>('isFormat1Converted');

function migrateValue(storage: DeviceStorage, name: string): void {
  const key = defineStorageKey<unknown>(name);
  if (storage.has(key)) return;
  const json = storage.readJson(buildFormat1Key(name)) ?? 'null';
  const [converterName = ''] = name.split('.');
  const convertValue = VALUE_CONVERTERS[converterName];
  if (!convertValue || json === 'null') return storage.writeJson(key, json);

  const value = convertValue(JSON.parse(json) as never, {
    name,
    storage,
    readValue: (otherName) => storage.read(buildFormat1Key(otherName)),
  });
  if (value !== null) storage.write(key, value);
}

function migrateKey(context: MigrationContext, name: string): void {
  const [category, scopeId = '', partName] = name.split('.');
  if (category !== 'scope') migrateValue(context.storage, name);
  // Every scope has a queue, and its other keys are converted along with it.
  else if (partName === 'queue') migrateScope(context, scopeId);
}

/**
 * Converts every value of format 1, and removes the originals only once all results are persisted.
 * After a crash, or on a full device, the next launch converts the values that are still missing.
 */
export function migrateStorage(context: MigrationContext): void {
  const { storage, reportError } = context;
  const names = listFormat1Names(storage);
  if (names.length === 0) return;
  if (!storage.has(IS_CONVERTED_KEY)) {
    for (const name of names) {
      try {
        migrateKey(context, name);
      } catch (cause) {
        reportError(new Error(`The format 1 value ${name} is unreadable`, { cause }));
      }
    }
    if (!storage.flush()) return;
    storage.write(IS_CONVERTED_KEY, true);
  }
  for (const name of names) storage.remove(buildFormat1Key(name));
  if (storage.flush()) storage.remove(IS_CONVERTED_KEY);
}
