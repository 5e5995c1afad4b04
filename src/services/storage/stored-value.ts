import type { KeyValueStorage } from '../../device/storage';

export interface StoredValue<Value> {
  read(): Value | undefined;
  write(value: Value): void;
  remove(): void;
}

/** A JSON value under one key. The storage format version vouches for its shape. */
export function createStoredValue<Value>(
  storage: KeyValueStorage,
  key: string,
): StoredValue<Value> {
  return {
    read() {
      const text = storage.getString(key);
      return text === undefined ? undefined : (JSON.parse(text) as Value);
    },
    write: value => storage.set(key, JSON.stringify(value)),
    remove: () => storage.remove(key),
  };
}
