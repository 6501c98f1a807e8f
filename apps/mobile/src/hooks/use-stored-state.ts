import { STORAGE_KEY_PREFIX, StoredValue } from '@weeknight/client/storage/stored-value.ts';
import { useMemo, useSyncExternalStore } from 'react';
import { useServices } from '../services/services-provider.tsx';

const listeners = new Set<() => void>();

function subscribeToWrites(listener: () => void): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

type UpdateValue<Value> = (update: (value: Value) => Value) => void;

/** Like `useState`, but shared by every caller with the same `name` and kept until sign-out. */
export function useStoredState<Value>(
  name: string,
  defaultValue: Value,
): [Value, UpdateValue<Value>] {
  const { storage } = useServices();
  const storedValue = useMemo(() => new StoredValue<Value>(storage, name), [storage, name]);
  const json = useSyncExternalStore(subscribeToWrites, () =>
    storage.getString(STORAGE_KEY_PREFIX + name),
  );
  const value = useMemo(
    () => (json === undefined ? null : storedValue.read()),
    [json, storedValue],
  );

  const updateValue: UpdateValue<Value> = (update) => {
    storedValue.write(update(storedValue.read() ?? defaultValue));
    listeners.forEach((listener) => listener());
  };
  return [value ?? defaultValue, updateValue];
}
