import { DocumentDirectoryPath, mkdir } from '@dr.pogodin/react-native-fs';
import { createMMKV } from 'react-native-mmkv';

import type { KeyValueStorage } from '../src/device/storage';
import { logRejection } from './log-rejection';

const STORAGE_DIRECTORY = `${DocumentDirectoryPath}/mmkv`;

interface PhoneStorage {
  /** The app's caches, outbox and rounds. */
  appStorage: KeyValueStorage;
  /** The adapters' own entries, which clearing `appStorage` must not remove. */
  adapterStorage: KeyValueStorage;
}

function openInstance(id: string): KeyValueStorage {
  return createMMKV({
    id,
    path: STORAGE_DIRECTORY,
    // The default discards the whole file, outbox included, on a CRC error.
    recoveryStrategy: 'recover-on-error',
  });
}

export function openPhoneStorage(): PhoneStorage {
  // iOS backs up Documents by default. Android's manifest disables backups.
  logRejection(
    `Backup exclusion of ${STORAGE_DIRECTORY}`,
    mkdir(STORAGE_DIRECTORY, { NSURLIsExcludedFromBackupKey: true }),
  );
  return {
    appStorage: openInstance('app'),
    adapterStorage: openInstance('adapters'),
  };
}
