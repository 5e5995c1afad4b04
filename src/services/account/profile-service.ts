import { displayNameSchema } from '../../domain/inputs';
import type { User } from '../../domain/models';
import { statusChanged } from '../../redux/slices/status-slice';
import { QUERIES } from '../backend/queries';
import type { AccountContext } from '../context';
import { logError } from '../errors';
import { listenWithRetry } from '../sync/listen-with-retry';
import type { Outbox } from '../sync/outbox';
import { getStoredAccount, type StoredAccount } from './stored-account';

export interface ProfileService {
  /** Works offline, through the outbox. */
  setDisplayName(displayName: string): void;
  /** Resolves to false if the user cancels. Needs a connection. */
  addPasskey(): Promise<boolean>;
}

export function createProfileService(
  context: AccountContext,
  account: StoredAccount,
  outbox: Outbox,
): ProfileService {
  const { api, device, scope, store, userId } = context;
  let hasCheckedPushToken = false;

  function saveDisplayName(displayName: string): void {
    getStoredAccount(device.storage).tryWrite({ ...account, displayName });
    store.dispatch(statusChanged({ savedDisplayName: displayName }));
  }

  async function updatePushToken(user: User): Promise<void> {
    if (hasCheckedPushToken) {
      return;
    }
    hasCheckedPushToken = true;
    const pushToken = await device.resultNotifier?.register();
    if (pushToken && pushToken !== user.pushToken) {
      outbox.enqueueProfile({ pushToken });
    }
  }

  scope.addCleanup(
    listenWithRetry(context, () => QUERIES.user(userId), {
      onDocuments([user]) {
        if (user) {
          saveDisplayName(user.displayName);
          updatePushToken(user).catch(logError);
        }
      },
    }),
  );
  outbox.onSettled((entry, refusal) => {
    if (entry.kind === 'profile' && entry.fields.displayName && !refusal) {
      saveDisplayName(entry.fields.displayName);
    }
  });

  return {
    setDisplayName: input =>
      outbox.enqueueProfile({ displayName: displayNameSchema.parse(input) }),
    async addPasskey() {
      const { challengeId, options } = await api.call(
        'startPasskeyRegistration',
        {},
      );
      const response = await device.passkeys.createCredential(options);
      if (response) {
        await api.call('finishPasskeyRegistration', { challengeId, response });
      }
      return response !== null;
    },
  };
}
