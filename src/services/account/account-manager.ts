import type { Unsubscribe } from '../../device/subscription';
import type { SignInGrant } from '../../domain/api';
import type { AccountContext, PhoneContext } from '../context';
import { createEmitter } from '../emitter';
import { logError } from '../errors';
import { clearStorage, getAccountStorage } from '../storage/scoped-storage';
import { createAccountContext } from './account-context';
import { startAccountServices, type AccountServices } from './account-services';
import { getStoredAccount, type StoredAccount } from './stored-account';

/** Opens and closes the one account that is signed in on this phone. */
export interface AccountManager {
  getAccount(): AccountServices | null;
  onAccountChange(handler: () => void): Unsubscribe;
  signIn(grant: SignInGrant): Promise<void>;
  /** Erases the cache and keys. Unsent work stays and is sent at this account's next sign-in. */
  signOut(): Promise<void>;
  /** Sends unsent work first. Needs a connection. */
  deleteAccount(): Promise<void>;
  /** Stops the services and leaves the account signed in. */
  dispose(): Promise<void>;
}

export async function createAccountManager(
  phone: PhoneContext,
): Promise<AccountManager> {
  const { api, backend, clock, device } = phone;
  const storedAccount = getStoredAccount(device.storage);
  const accountChanges = createEmitter<[]>();
  let current: { context: AccountContext; services: AccountServices } | null =
    null;
  let pendingSignOut = Promise.resolve();

  async function openAccount(account: StoredAccount): Promise<void> {
    const context = await createAccountContext(phone, account);
    current = {
      context,
      services: await startAccountServices(context, account),
    };
    // Auth drops the user only when the server has revoked or deleted the account.
    context.scope.addCleanup(
      backend.onUserChange(userId => {
        if (userId !== account.userId) {
          signOut().catch(logError);
        }
      }),
    );
    accountChanges.emit();
  }

  async function closeAccount(): Promise<void> {
    if (!current) {
      return;
    }
    const { context, services } = current;
    services.capture.endOwnRounds();
    context.scope.dispose();
    storedAccount.remove();
    current = null;
    accountChanges.emit();
    await Promise.all([
      context.eraseCache(),
      services.keys.erase(),
      backend.signOut(),
    ]);
  }

  function signOut(): Promise<void> {
    const closing = closeAccount();
    pendingSignOut = closing.catch(logError);
    return closing;
  }

  const account = storedAccount.read();
  if (account) {
    await openAccount(account);
  }

  return {
    getAccount: () => current?.services ?? null,
    onAccountChange: accountChanges.subscribe,
    signOut,
    async signIn({ token, ...identity }) {
      await pendingSignOut;
      await api.runRequest(() => backend.signIn(token));
      const signedIn = { ...identity, signedInAt: clock.getServerTime() };
      storedAccount.write(signedIn);
      await openAccount(signedIn);
    },
    async deleteAccount() {
      if (!current) {
        return;
      }
      const { context, services } = current;
      await services.sync.sendUnsentWork();
      await api.call('deleteAccount', {});
      await signOut();
      clearStorage(getAccountStorage(device.storage, context.userId));
    },
    async dispose() {
      current?.context.scope.dispose();
      await current?.context.flushCache();
      await backend.dispose();
    },
  };
}
