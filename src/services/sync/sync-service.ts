import { isUserChange } from '../../redux/selectors/sync-selectors';
import { statusChanged } from '../../redux/slices/status-slice';
import type { AccountContext } from '../context';
import { logError } from '../errors';
import type { KeyService } from '../keys/key-service';
import { startCloudListeners } from './cloud-listeners';
import type { Outbox } from './outbox';

export interface SyncService {
  /** Reconnects and sends what is queued. Never rejects: failure shows as being offline. */
  refresh(): Promise<void>;
  /** Resolves once the outbox is empty. Needs a connection. */
  sendUnsentWork(): Promise<void>;
  dismissRefusedChange(id: string): void;
}

export function createSyncService(
  context: AccountContext,
  outbox: Outbox,
  keys: KeyService,
): SyncService {
  const { backend, device, scope, store, tables } = context;

  outbox.onSettled((entry, refusal) => {
    const changeType =
      entry.kind === 'command' ? entry.command.type : 'updateProfile';
    // A refused close is reported with its results, which stay on the phone.
    if (refusal && isUserChange(entry) && changeType !== 'closeRound') {
      const row = { id: entry.id, changeType, refusal: refusal.code } as const;
      tables.put('refusedChanges', row);
    }
  });

  function handleConnectivity(isNetworkConnected: boolean): void {
    store.dispatch(statusChanged({ isNetworkConnected }));
    if (isNetworkConnected) {
      backend.reconnect().catch(logError);
    }
  }

  store.dispatch(
    statusChanged({ isNetworkConnected: device.connectivity.isConnected() }),
  );
  scope.addCleanup(device.connectivity.onChange(handleConnectivity));
  startCloudListeners(context);

  return {
    async refresh() {
      const isConnected = store.getState().status.isServerReachable;
      const outcomes = await Promise.allSettled([
        outbox.flush(),
        keys.refresh(),
      ]);
      // After a failure, reconnecting makes the listeners report the true state.
      if (
        !isConnected ||
        outcomes.some(({ status }) => status === 'rejected')
      ) {
        await backend.reconnect().catch(logError);
      }
    },
    sendUnsentWork: outbox.flush,
    dismissRefusedChange: id => tables.remove('refusedChanges', [id]),
  };
}
