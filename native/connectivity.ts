import NetInfo from '@react-native-community/netinfo';

import type { AppLifecycle } from '../src/device/app-lifecycle';
import type { Connectivity } from '../src/device/connectivity';
import { logRejection } from './log-rejection';
import { createObservableValue } from './observable-value';

export function createConnectivity(lifecycle: AppLifecycle): Connectivity {
  NetInfo.configure({
    // By default NetInfo polls a Google host on iOS.
    reachabilityShouldRun: () => false,
    // Reading the SSID requires the location permission.
    shouldFetchWiFiSSID: false,
  });

  // An unknown state counts as connected, so that it never blocks a request.
  const isConnected = createObservableValue(true);
  NetInfo.addEventListener(state =>
    isConnected.setValue(state.isConnected !== false),
  );
  // iOS delivers no network events to a suspended app.
  lifecycle.onChange(isForeground => {
    if (isForeground) {
      logRejection('NetInfo.refresh', NetInfo.refresh());
    }
  });

  return { isConnected: isConnected.getValue, onChange: isConnected.onChange };
}
