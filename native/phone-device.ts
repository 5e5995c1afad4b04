import { randomBytes } from '@noble/hashes/utils.js';
import Clipboard from '@react-native-clipboard/clipboard';
import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import { Platform } from 'react-native';
import BootSplash from 'react-native-bootsplash';

import { createMeshTransport } from '../mesh/mesh-transport';
import type { Device } from '../src/device/device';
import { createAppLifecycle } from './app-lifecycle';
import { createBleRadio } from './ble-radio';
import { createClock } from './clock';
import { createConnectivity } from './connectivity';
import { removeExportedFiles, shareCsv } from './csv-sharing';
import { getFirebaseSettings } from './firebase-settings';
import { openPhoneStorage } from './key-value-storage';
import { logRejection } from './log-rejection';
import { createNotifications } from './notifications';
import { passkeys } from './passkeys';
import { createPermissions } from './permissions';
import { createSecureStorage } from './secure-storage';
import { createTimeZoneReader } from './time-zone';
import { AndroidDateTimePicker } from './views/AndroidDateTimePicker';
import { IosDateTimePicker } from './views/IosDateTimePicker';
import { Skeleton } from './views/Skeleton';
import { createZeroconfNetwork } from './zeroconf-network';

/** Call once per process: the adapters subscribe to OS events for its lifetime. */
export function createPhoneDevice(): Device {
  const { appStorage, adapterStorage } = openPhoneStorage();
  const lifecycle = createAppLifecycle();
  const clock = createClock(lifecycle);
  const localNetwork = createZeroconfNetwork();
  const permissions = createPermissions({
    storage: adapterStorage,
    requestLocalNetworkAccess: localNetwork.requestAccess,
  });
  const mesh = createMeshTransport({
    radio: createBleRadio({ permissions, lifecycle }),
    localNetwork,
    clock,
    getRandomBytes: randomBytes,
    lifecycle,
  });
  logRejection('removeExportedFiles', removeExportedFiles());

  return {
    clock,
    getRandomBytes: randomBytes,
    storage: appStorage,
    secureStorage: createSecureStorage(adapterStorage),
    mesh,
    connectivity: createConnectivity(lifecycle),
    lifecycle,
    permissions,
    notifications: createNotifications(),
    passkeys,
    getTimeZone: createTimeZoneReader(),
    setKeepAwake: isEnabled =>
      isEnabled ? activateKeepAwake() : deactivateKeepAwake(),
    shareCsv,
    firebase: getFirebaseSettings(adapterStorage),
    views: {
      DateTimePicker:
        Platform.OS === 'ios' ? IosDateTimePicker : AndroidDateTimePicker,
      Skeleton,
    },
    copyText: text => Clipboard.setString(text),
    hideSplash: () =>
      logRejection('BootSplash.hide', BootSplash.hide({ fade: true })),
  };
}
