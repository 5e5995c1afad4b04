import { Platform } from 'react-native';
import { BleManager, State as AdapterState } from 'react-native-ble-plx';
import { shallowEqual } from 'react-redux';

import type { Radio } from '../mesh/radio';
import type { AppLifecycle } from '../src/device/app-lifecycle';
import type { BluetoothState, MeshState } from '../src/device/mesh-transport';
import type { Permissions } from '../src/device/permissions';
import { createBleScanner, type BleScanner } from './ble-scanner';
import { logRejection } from './log-rejection';
import { createObservableValue } from './observable-value';
import NativeAdvertiser from './specs/NativeAdvertiser';

// The first API level that can scan without the location permission.
const ANDROID_12_API_LEVEL = 31;

interface BleRadioDependencies {
  permissions: Pick<Permissions, 'getBluetoothStatus'>;
  lifecycle: AppLifecycle;
}

function getBluetoothState(
  adapterState: AdapterState,
  isPermitted: boolean,
): BluetoothState {
  if (adapterState === AdapterState.Unsupported) {
    return 'unsupported';
  }
  // On Android, ble-plx reports `PoweredOn` even without the permission.
  if (adapterState === AdapterState.Unauthorized || !isPermitted) {
    return 'unauthorized';
  }
  return adapterState === AdapterState.PoweredOn ? 'on' : 'off';
}

export function createBleRadio({
  permissions,
  lifecycle,
}: BleRadioDependencies): Radio {
  const canScan =
    Platform.OS !== 'android' || Platform.Version >= ANDROID_12_API_LEVEL;
  const state = createObservableValue<MeshState>(
    { bluetooth: 'off', canScan, canAdvertise: true },
    shallowEqual,
  );
  let scanner: BleScanner | null = null;
  let adapterState = AdapterState.Unknown;

  const isBluetoothOn = () => state.getValue().bluetooth === 'on';

  function setBluetoothState(bluetooth: BluetoothState) {
    if (bluetooth === 'on') {
      const canAdvertise = NativeAdvertiser.canAdvertise();
      state.setValue({ bluetooth, canScan, canAdvertise });
      return;
    }
    NativeAdvertiser.stopAdvertising();
    state.setValue({ ...state.getValue(), bluetooth });
    scanner?.abortScan('unavailable');
  }

  function refreshState() {
    const refresh = permissions.getBluetoothStatus().then(status => {
      setBluetoothState(getBluetoothState(adapterState, status === 'granted'));
    });
    logRejection('Bluetooth state refresh', refresh);
  }

  function handleAdvertisingError(error: { code?: string }) {
    if (error.code === 'unsupported') {
      state.setValue({ ...state.getValue(), canAdvertise: false });
    } else {
      // Transient: the next `startAdvertising` call starts a new advert.
      console.warn('NativeAdvertiser.startAdvertising failed', error);
    }
  }

  function attachManager() {
    const manager = new BleManager();
    scanner = createBleScanner(manager);
    const emitCurrentState = true;
    manager.onStateChange(nextAdapterState => {
      adapterState = nextAdapterState;
      refreshState();
    }, emitCurrentState);
    // Android sends no event when the permission is granted in Settings.
    lifecycle.onChange(isForeground => {
      if (isForeground) {
        refreshState();
      }
    });
  }

  return {
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
    open() {
      if (scanner) {
        refreshState();
      } else {
        attachManager();
      }
    },
    getState: state.getValue,
    onStateChange: state.onChange,
    startAdvertising(uuid) {
      if (isBluetoothOn()) {
        NativeAdvertiser.startAdvertising(uuid).catch(handleAdvertisingError);
      }
    },
    stopAdvertising: () => NativeAdvertiser.stopAdvertising(),
    startScanning(listener) {
      if (scanner && canScan && isBluetoothOn()) {
        scanner.startScan(listener);
      } else {
        listener.onFailure('unavailable');
      }
    },
    stopScanning: () => scanner?.stopScan(),
  };
}
