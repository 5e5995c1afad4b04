import type { Unsubscribe } from '../../device/subscription';
import type { AccountKeys } from '../../domain/api';
import type { GroupKeys } from '../../domain/mesh/keys';
import type { Membership } from '../../domain/models';
import { createAppSelector } from '../../redux/selectors/create-selector';
import {
  selectActiveMemberships,
  selectHasLoadedGroups,
} from '../../redux/selectors/group-selectors';
import { statusChanged } from '../../redux/slices/status-slice';
import { createRandomId, type AccountContext } from '../context';
import { createEmitter } from '../emitter';
import { logError } from '../errors';
import { createStoredValue } from '../storage/stored-value';
import { createRetryingTask } from '../sync/retrying-task';

interface StoredKeys extends AccountKeys {
  /** Describes the state that these keys were fetched for. */
  fingerprint: string;
}

export interface KeyService {
  /** The keys of the user's current groups, limited to their current roles. */
  listGroupKeys(): GroupKeys[];
  hasAdminKeys(groupId: string): boolean;
  onChange(handler: () => void): Unsubscribe;
  /** Fetches the keys if a group, role or secret has changed since they were stored. */
  ensureCurrent(): Promise<void>;
  refresh(): Promise<void>;
  /** Makes this the phone that the account is counted with. Needs a connection. */
  claimPhone(): Promise<void>;
  erase(): Promise<void>;
}

/** Changes whenever the server would hand out different keys. */
const selectKeyFingerprint = createAppSelector(
  [
    selectActiveMemberships,
    state => state.cache.groups,
    state => state.status.mesh.canScan,
  ],
  (memberships, groups, canScan) => {
    const parts = memberships.map(({ groupId, role, keyGeneration }) =>
      [
        groupId,
        role,
        keyGeneration,
        groups[groupId]?.group?.secretVersion,
      ].join(),
    );
    return [canScan, ...parts.sort()].join(';');
  },
);

function getInstallId(context: AccountContext): string {
  const stored = createStoredValue<string>(context.device.storage, 'installId');
  let installId = stored.read();
  if (installId === undefined) {
    installId = createRandomId(context);
    stored.write(installId);
  }
  return installId;
}

function limitToRole(keys: GroupKeys, { role }: Membership): GroupKeys {
  return role === 'admin'
    ? { ...keys, memberKeys: [] }
    : { ...keys, adminSecrets: [] };
}

export async function createKeyService(
  context: AccountContext,
): Promise<KeyService> {
  const { api, device, scope, store, userId } = context;
  const keychainKey = `keys.${userId}`;
  const keyChanges = createEmitter<[]>();
  // An unreadable keychain is no reason not to start: the keys are fetched again.
  const storedText = await device.secureStorage
    .read(keychainKey)
    .catch(logError);
  let keys = storedText ? (JSON.parse(storedText) as StoredKeys) : undefined;
  let lastRequestNumber = 0;

  // One fetch after each reboot also recalibrates a clock that was changed in between.
  const getFingerprint = () =>
    `${device.clock.getBootId()};${selectKeyFingerprint(store.getState())}`;

  function publishKeys(): void {
    const isCountedPhone = keys?.isCountedPhone ?? true;
    store.dispatch(statusChanged({ isCountedPhone }));
    keyChanges.emit();
  }

  async function fetchKeys(shouldClaim: boolean): Promise<void> {
    const requestNumber = ++lastRequestNumber;
    const fingerprint = getFingerprint();
    const fetched = await api.call('fetchKeys', {
      installId: getInstallId(context),
      canScan: device.mesh.state().canScan,
      shouldClaim,
    });
    // Replies to overlapping requests may arrive in either order, so all but the latest
    // request leave the keys marked as stale.
    const isLatest = requestNumber === lastRequestNumber;
    const updated = { ...fetched, fingerprint: isLatest ? fingerprint : '' };
    await device.secureStorage
      .write(keychainKey, JSON.stringify(updated))
      .catch(logError);
    keys = updated;
    publishKeys();
    fetcher.trigger();
  }

  const fetcher = createRetryingTask(
    context,
    () =>
      selectHasLoadedGroups(store.getState()) &&
      keys?.fingerprint !== getFingerprint(),
    () => fetchKeys(false),
  );
  scope.watch(selectKeyFingerprint, () => {
    publishKeys();
    fetcher.trigger();
  });
  scope.watch(selectHasLoadedGroups, fetcher.trigger);

  function listGroupKeys(): GroupKeys[] {
    const { ownMemberships } = store.getState().cache;
    return (keys?.groups ?? []).flatMap(groupKeys => {
      const membership = ownMemberships[groupKeys.groupId];
      return membership?.active ? limitToRole(groupKeys, membership) : [];
    });
  }

  return {
    listGroupKeys,
    hasAdminKeys: id =>
      listGroupKeys().some(
        ({ groupId, adminSecrets }) =>
          groupId === id && adminSecrets.length > 0,
      ),
    onChange: keyChanges.subscribe,
    ensureCurrent: fetcher.run,
    refresh: () => fetchKeys(false),
    claimPhone: () => fetchKeys(true),
    erase: () => device.secureStorage.remove(keychainKey),
  };
}
