import type { Persistence } from 'firebase/auth';
import type { KeyValueStorage } from '../../src/device/storage';

/**
 * Stands in for `getReactNativePersistence`, which only the React Native build of
 * firebase/auth exports. Auth instantiates the class and calls these methods.
 */
export function createAuthPersistence(storage: KeyValueStorage): Persistence {
  return class StoragePersistence {
    static readonly type = 'LOCAL';
    readonly type = 'LOCAL';

    async _isAvailable(): Promise<boolean> {
      return true;
    }

    async _set(key: string, value: unknown): Promise<void> {
      storage.set(key, JSON.stringify(value));
    }

    async _get(key: string): Promise<unknown> {
      return JSON.parse(storage.getString(key) ?? 'null');
    }

    async _remove(key: string): Promise<void> {
      storage.remove(key);
    }

    _addListener(): void {}

    _removeListener(): void {}
  };
}
