import type { KeyValueStorage } from '../../device/storage';
import { createStoredValue } from '../storage/stored-value';

/** Who is signed in. The app boots from this, because Auth can stall on a bad network. */
export interface StoredAccount {
  userId: string;
  email: string;
  displayName: string;
  signedInAt: number;
}

export function getStoredAccount(storage: KeyValueStorage) {
  return createStoredValue<StoredAccount>(storage, 'account');
}
