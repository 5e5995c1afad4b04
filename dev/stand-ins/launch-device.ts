import { createMeshTransport } from '../../mesh/mesh-transport';
import type { LocalNetwork } from '../../mesh/local-network';
import type { Radio } from '../../mesh/radio';
import type { Clock } from '../../src/device/clock';
import type { HeadlessDevice } from '../../src/device/device';
import type { Passkeys } from '../../src/device/passkeys';
import type { AppProcess } from './app-process';
import type { PhoneSystem } from './phone-system';

async function rejectCeremony(): Promise<never> {
  throw new Error('A phone without a screen has no authenticator');
}

const UNSUPPORTED_PASSKEYS: Passkeys = {
  isSupported: () => false,
  createCredential: rejectCeremony,
  getAssertion: rejectCeremony,
};

function guardClock(clock: Clock, app: AppProcess): Clock {
  return {
    getWallTime: () => clock.getWallTime(),
    getMonotonicTime: () => clock.getMonotonicTime(),
    getBootId: () => clock.getBootId(),
    setTimer: (callback, delayMs) =>
      app.isAlive() ? clock.setTimer(callback, delayMs) : () => {},
  };
}

function guardRadio(radio: Radio, app: AppProcess): Radio {
  return {
    platform: radio.platform,
    open: () => radio.open(),
    getState: () => radio.getState(),
    onStateChange: app.guardSubscription(radio.onStateChange.bind(radio)),
    startAdvertising: app.guardCall(uuid => radio.startAdvertising(uuid)),
    stopAdvertising: app.guardCall(() => radio.stopAdvertising()),
    startScanning: app.guardCall(listener => radio.startScanning(listener)),
    stopScanning: app.guardCall(() => radio.stopScanning()),
  };
}

function guardNetwork(network: LocalNetwork, app: AppProcess): LocalNetwork {
  return {
    publish: app.guardCall(frame => network.publish(frame)),
    unpublish: app.guardCall(() => network.unpublish()),
    startBrowsing: app.guardCall(onFrame => network.startBrowsing(onFrame)),
    stopBrowsing: app.guardCall(() => network.stopBrowsing()),
  };
}

/** The device that one launch sees. It has no effect on `phone` once `app` is killed. */
export function createLaunchDevice(
  phone: PhoneSystem,
  app: AppProcess,
): HeadlessDevice {
  const { getRandomBytes, hardware, keychain, permissions, storage } = phone;
  const { notifications, resultNotifier, sharedFiles } = phone;
  const clock = guardClock(phone.clock, app);
  const lifecycle = {
    isForeground: phone.isForeground.get,
    onChange: app.guardSubscription(phone.isForeground.subscribe),
  };
  return {
    clock,
    getRandomBytes,
    lifecycle,
    mesh: createMeshTransport({
      radio: guardRadio(hardware.radio, app),
      localNetwork: guardNetwork(hardware.localNetwork, app),
      clock,
      getRandomBytes,
      lifecycle,
    }),
    storage: {
      getString: key => storage.getString(key),
      getAllKeys: () => storage.getAllKeys(),
      set: app.guardCall((key, value) => storage.set(key, value)),
      remove: app.guardCall(key => storage.remove(key)),
    },
    secureStorage: {
      read: app.guardAsyncCall(key => keychain.read(key)),
      write: app.guardAsyncCall((key, value) => keychain.write(key, value)),
      remove: app.guardAsyncCall(key => keychain.remove(key)),
    },
    connectivity: {
      isConnected: phone.isConnected.get,
      onChange: app.guardSubscription(phone.isConnected.subscribe),
    },
    permissions: {
      getBluetoothStatus: () => permissions.getBluetoothStatus(),
      requestNearbyAccess: app.guardAsyncCall(() =>
        permissions.requestNearbyAccess(),
      ),
      openSettings: app.guardAsyncCall(() => permissions.openSettings()),
    },
    notifications: {
      requestPermission: app.guardAsyncCall(async () =>
        permissions.recordPrompt('notifications'),
      ),
      show: app.guardAsyncCall(async notification =>
        notifications.set([...notifications.get(), notification]),
      ),
    },
    resultNotifier: {
      register: () => resultNotifier.register(),
      onResult: app.guardSubscription(handler =>
        resultNotifier.onResult(handler),
      ),
    },
    passkeys: UNSUPPORTED_PASSKEYS,
    getTimeZone: () => phone.timeZone,
    setKeepAwake: app.guardCall(phone.isKeptAwake.set),
    shareCsv: app.guardAsyncCall(async file =>
      sharedFiles.set([...sharedFiles.get(), file]),
    ),
  };
}
