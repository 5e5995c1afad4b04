import type { i18n } from 'i18next';
import type { HeadlessDevice } from '../device/device';
import { createI18n } from '../i18n/create-i18n';
import {
  createAccountManager,
  type AccountManager,
} from './account/account-manager';
import { createAuthService, type AuthService } from './auth/auth-service';
import { createApiClient } from './backend/api-client';
import type { Backend } from './backend/backend';
import { checkStorageFormat } from './storage/format-version';
import { createServerClock } from './time/server-clock';

export interface Services extends Pick<
  AccountManager,
  'getAccount' | 'onAccountChange' | 'dispose'
> {
  auth: AuthService;
}

/** Starts one phone's services from its storage. It never waits for the network. */
export async function createServices(
  device: HeadlessDevice,
  backend: Backend,
  translations: i18n = createI18n(),
): Promise<Services> {
  checkStorageFormat(device.storage);
  const clock = createServerClock(device.clock, device.storage);
  const api = createApiClient(device, backend, clock);
  const phone = { device, backend, api, clock, i18n: translations };
  const accounts = await createAccountManager(phone);
  return {
    auth: createAuthService(phone, accounts),
    getAccount: accounts.getAccount,
    onAccountChange: accounts.onAccountChange,
    dispose: accounts.dispose,
  };
}
