import { bytesToHex } from '@noble/hashes/utils.js';
import type { i18n } from 'i18next';
import type { HeadlessDevice } from '../device/device';
import { RANDOM_ID_BYTES } from '../domain/ids';
import type { AppStore } from '../redux/store';
import type { Scope } from './account/scope';
import type { ApiClient } from './backend/api-client';
import type { Backend } from './backend/backend';
import type { Tables } from './storage/tables';
import type { ServerClock } from './time/server-clock';

/** What every service of one phone shares. */
export interface PhoneContext {
  device: HeadlessDevice;
  backend: Backend;
  api: ApiClient;
  clock: ServerClock;
  i18n: i18n;
}

/** What the services of the signed-in account share. */
export interface AccountContext extends PhoneContext {
  userId: string;
  store: AppStore;
  tables: Tables;
  scope: Scope;
  /** Writes the cache to storage now instead of on redux-persist's timer. */
  flushCache(): Promise<void>;
  eraseCache(): Promise<void>;
}

export function createRandomId(
  { device }: Pick<PhoneContext, 'device'>,
  byteCount = RANDOM_ID_BYTES,
): string {
  return bytesToHex(device.getRandomBytes(byteCount));
}
