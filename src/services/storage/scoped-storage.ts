import type { KeyValueStorage } from '../../device/storage';

/** A view of `storage` that holds only the keys under `scope`. */
export function createScopedStorage(
  storage: KeyValueStorage,
  scope: string,
): KeyValueStorage {
  const prefix = `${scope}/`;
  return {
    getString: key => storage.getString(prefix + key),
    set: (key, value) => storage.set(prefix + key, value),
    remove: key => storage.remove(prefix + key),
    getAllKeys: () =>
      storage
        .getAllKeys()
        .filter(key => key.startsWith(prefix))
        .map(key => key.slice(prefix.length)),
  };
}

export function clearStorage(storage: KeyValueStorage): void {
  storage.getAllKeys().forEach(key => storage.remove(key));
}

export function getAccountStorage(storage: KeyValueStorage, userId: string) {
  return createScopedStorage(storage, `accounts/${userId}`);
}
