import type { KeyValueStorage } from '../../device/storage';
import { logError, StorageError } from '../errors';

export interface StoredValue<Value> {
  read(): Value | undefined;
  /** Throws a StorageError if the value cannot be stored. */
  write(value: Value): void;
  /** Logs a failure, for a value whose loss must not stop a capture. */
  tryWrite(value: Value): void;
  remove(): void;
}

/** A JSON value under one key. The storage format version vouches for its shape. */
export function createStoredValue<Value>(
  storage: KeyValueStorage,
  key: string,
): StoredValue<Value> {
  function write(value: Value): void {
    try {
      storage.set(key, JSON.stringify(value));
    } catch (error) {
      throw new StorageError(`Writing key ${key} failed: ${error}`);
    }
  }

  return {
    read() {
      const text = storage.getString(key);
      return text === undefined ? undefined : (JSON.parse(text) as Value);
    },
    write,
    tryWrite(value) {
      try {
        write(value);
      } catch (error) {
        logError(error);
      }
    },
    remove: () => storage.remove(key),
  };
}
