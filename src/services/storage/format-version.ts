import type { KeyValueStorage } from '../../device/storage';
import { createStoredValue } from './stored-value';

/** Covers everything on the phone, the keychain too. Raise it together with a migration. */
export const STORAGE_FORMAT_VERSION = 1;

/** Stamps new storage, and throws rather than touch storage that a later release wrote. */
export function checkStorageFormat(storage: KeyValueStorage): void {
  const storedVersion = createStoredValue<number>(storage, 'formatVersion');
  const version = storedVersion.read();
  if (version === undefined) {
    storedVersion.write(STORAGE_FORMAT_VERSION);
  } else if (version !== STORAGE_FORMAT_VERSION) {
    throw new Error(
      `Storage format version is ${version}; this release reads version ${STORAGE_FORMAT_VERSION}`,
    );
  }
}
