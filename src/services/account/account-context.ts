import { INITIAL_STATUS } from '../../redux/slices/status-slice';
import { createAccountStore } from '../../redux/store';
import { createApiClient } from '../backend/api-client';
import type { Backend } from '../backend/backend';
import type { AccountContext, PhoneContext } from '../context';
import { ConnectionError } from '../errors';
import { createCacheStorage } from '../storage/cache-storage';
import { getAccountStorage } from '../storage/scoped-storage';
import { createTables, readTables } from '../storage/tables';
import { createScope, type Scope } from './scope';
import type { StoredAccount } from './stored-account';

/** Sends only while Auth holds `userId`, and drops replies that arrive after sign-out. */
function restrictToUser(
  backend: Backend,
  userId: string,
  scope: Scope,
): Backend {
  const authentication = new Promise<void>(resolve => {
    scope.addCleanup(
      backend.onUserChange(currentUserId => {
        if (currentUserId === userId) {
          resolve();
        }
      }),
    );
  });

  function assertSignedIn(): void {
    if (scope.isDisposed()) {
      throw new ConnectionError(`User ${userId} is no longer signed in`);
    }
  }

  async function sendAsUser<Value>(sendRequest: () => Promise<Value>) {
    await authentication;
    assertSignedIn();
    return sendRequest().finally(assertSignedIn);
  }

  return {
    ...backend,
    call: (name, request) => sendAsUser(() => backend.call(name, request)),
    updateUser: (id, fields) =>
      sendAsUser(() => backend.updateUser(id, fields)),
  };
}

export async function createAccountContext(
  phone: PhoneContext,
  { userId, email, displayName }: StoredAccount,
): Promise<AccountContext> {
  const storage = getAccountStorage(phone.device.storage, userId);
  const cacheStorage = createCacheStorage(storage);
  const { store, persistor } = await createAccountStore(cacheStorage, {
    tables: readTables(storage),
    status: { ...INITIAL_STATUS, userId, email, savedDisplayName: displayName },
  });
  const scope = createScope(store);
  const backend = restrictToUser(phone.backend, userId, scope);
  scope.addCleanup(() => persistor.pause());
  return {
    ...phone,
    userId,
    store,
    scope,
    backend,
    api: createApiClient(phone.device, backend, phone.clock),
    tables: createTables(storage, store),
    flushCache: () => persistor.flush(),
    async eraseCache() {
      await persistor.flush();
      await persistor.purge();
    },
  };
}
