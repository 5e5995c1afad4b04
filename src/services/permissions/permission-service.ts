import { statusChanged } from '../../redux/slices/status-slice';
import type { AccountContext } from '../context';
import { logError } from '../errors';
import { createStoredValue } from '../storage/stored-value';

export interface PermissionService {
  /** Raises the system prompts that the primer has explained, and ends the primer. */
  requestAll(): Promise<void>;
  openSettings(): Promise<void>;
}

export async function createPermissionService({
  device,
  scope,
  store,
}: AccountContext): Promise<PermissionService> {
  // Permissions belong to the install, so a second account is not asked again.
  const hasSeenPrimer = createStoredValue<boolean>(
    device.storage,
    'hasSeenPrimer',
  );

  async function readPermission(): Promise<void> {
    const bluetoothPermission = await device.permissions.getBluetoothStatus();
    store.dispatch(statusChanged({ bluetoothPermission }));
  }

  store.dispatch(
    statusChanged({
      hasSeenPrimer: hasSeenPrimer.read() ?? false,
      mesh: device.mesh.state(),
    }),
  );
  scope.addCleanup(
    device.mesh.onStateChange(mesh => store.dispatch(statusChanged({ mesh }))),
  );
  scope.addCleanup(
    device.lifecycle.onChange(isForeground => {
      if (isForeground) {
        readPermission().catch(logError);
      }
    }),
  );
  await readPermission().catch(logError);

  return {
    async requestAll() {
      const bluetoothPermission =
        await device.permissions.requestNearbyAccess();
      await device.notifications.requestPermission().catch(logError);
      hasSeenPrimer.write(true);
      store.dispatch(
        statusChanged({ bluetoothPermission, hasSeenPrimer: true }),
      );
    },
    openSettings: () => device.permissions.openSettings(),
  };
}
