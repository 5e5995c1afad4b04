import { Platform } from 'react-native';
import {
  checkMultiple,
  openSettings,
  PERMISSIONS,
  requestMultiple,
  RESULTS,
  type Permission,
} from 'react-native-permissions';

import type { Permissions, PermissionStatus } from '../src/device/permissions';
import type { KeyValueStorage } from '../src/device/storage';

const BLUETOOTH_REQUESTED_KEY = 'bluetoothRequested';

const IOS_PERMISSIONS: Permission[] = [PERMISSIONS.IOS.BLUETOOTH];
// All three share the one "Nearby devices" prompt.
const ANDROID_PERMISSIONS: Permission[] = [
  PERMISSIONS.ANDROID.BLUETOOTH_SCAN,
  PERMISSIONS.ANDROID.BLUETOOTH_ADVERTISE,
  // Phones never connect, but ble-plx reads the name of each scanned device,
  // which throws without this permission.
  PERMISSIONS.ANDROID.BLUETOOTH_CONNECT,
];

interface PermissionsDependencies {
  storage: KeyValueStorage;
  requestLocalNetworkAccess(): Promise<void>;
}

export function createPermissions({
  storage,
  requestLocalNetworkAccess,
}: PermissionsDependencies): Permissions {
  const isAndroid = Platform.OS === 'android';
  const bluetoothPermissions = isAndroid
    ? ANDROID_PERMISSIONS
    : IOS_PERMISSIONS;

  async function getBluetoothStatus(): Promise<PermissionStatus> {
    const results = Object.values(await checkMultiple(bluetoothPermissions));
    if (results.includes(RESULTS.BLOCKED)) {
      return 'denied';
    }
    if (results.includes(RESULTS.DENIED)) {
      // DENIED means "not requested" on iOS. On Android it also means "refused".
      const wasRequested =
        storage.getString(BLUETOOTH_REQUESTED_KEY) === 'true';
      return isAndroid && wasRequested ? 'denied' : 'undetermined';
    }
    // Includes UNAVAILABLE: Android 11 and older have no runtime permission.
    return 'granted';
  }

  return {
    getBluetoothStatus,
    async requestNearbyAccess() {
      await requestMultiple(bluetoothPermissions);
      storage.set(BLUETOOTH_REQUESTED_KEY, 'true');
      await requestLocalNetworkAccess();
      // Checked again: on iOS the request's result is UNAVAILABLE whenever
      // Bluetooth is off, regardless of the user's answer.
      return getBluetoothStatus();
    },
    openSettings: () => openSettings('application'),
  };
}
