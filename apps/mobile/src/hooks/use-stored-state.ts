import type { StorageKey } from '@weeknight/client/storage/storage-key.ts';
import { useCallback, useMemo, useSyncExternalStore } from 'react';
import { useServices } from '../services/services-provider.tsx';

type UpdateValue<Value> = (update: (value: Value) => Value) => void;

/** Like `useState`, but shared by every reader and writer of `key` and kept until sign-out. */
export function useStoredState<Value>(
  key: StorageKey<Value>,
  defaultValue: NoInfer<Value>,
): [Value, UpdateValue<Value>] {
  const { storage } = useServices();
  const subscribe = useCallback(
    (listener: () => void) => storage.subscribe(key, listener),
    [storage, key],
  );
  const json = useSyncExternalStore(subscribe, () => storage.readJson(key));
  const value = useMemo(
    () => (json === undefined ? null : storage.read(key)),
    [json, storage, key],
  );

  const updateValue: UpdateValue<Value> = (update) =>
    storage.write(key, update(storage.read(key) ?? defaultValue));
  return [value ?? defaultValue, updateValue];
}
