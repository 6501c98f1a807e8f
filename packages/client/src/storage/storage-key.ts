/** The version of every stored format. A later release migrates keys with an earlier prefix. */
const KEY_PREFIX = 'v2.';

/** The key of a JSON value of type `Value` in `DeviceStorage`. */
export type StorageKey<Value> = string & { readonly valueType: Value };

export function defineStorageKey<Value>(name: string): StorageKey<Value> {
  return (KEY_PREFIX + name) as StorageKey<Value>;
}
