import {
  ACCESSIBLE,
  getAllGenericPasswordServices,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import type { KeyValueStorage, SecureStorage } from '../src/device/storage';

const KEYCHAIN_INITIALIZED_KEY = 'keychainInitialized';
const KEYCHAIN_USERNAME = 'rollwave';

// The iOS keychain outlives an uninstall and `storage` does not, so a missing
// marker means that every entry belongs to a previous install.
async function removePreviousInstallEntries(storage: KeyValueStorage) {
  if (storage.getString(KEYCHAIN_INITIALIZED_KEY) === 'true') {
    return;
  }
  for (const service of await getAllGenericPasswordServices()) {
    await resetGenericPassword({ service });
  }
  storage.set(KEYCHAIN_INITIALIZED_KEY, 'true');
}

export function createSecureStorage(storage: KeyValueStorage): SecureStorage {
  let pendingInitialization: Promise<void> | null = null;

  // Concurrent callers share one run. After a failure, the next caller retries.
  function initializeKeychain(): Promise<void> {
    pendingInitialization ??= removePreviousInstallEntries(storage).finally(
      () => {
        pendingInitialization = null;
      },
    );
    return pendingInitialization;
  }

  return {
    async read(key) {
      await initializeKeychain();
      const entry = await getGenericPassword({ service: key });
      return entry ? entry.password : null;
    },
    async write(key, value) {
      await initializeKeychain();
      const result = await setGenericPassword(KEYCHAIN_USERNAME, value, {
        service: key,
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
      if (!result) {
        throw new Error(`Keychain write failed for key "${key}"`);
      }
    },
    async remove(key) {
      await initializeKeychain();
      await resetGenericPassword({ service: key });
    },
  };
}
