import { DeviceEventEmitter } from 'react-native';

import { installNativeModules } from './native-modules';
import { setPlatform } from './platform';

// MMKV replaces itself with an in-memory store under Jest, but still imports Nitro.
jest.mock('react-native-nitro-modules', () => ({}));

// Libraries look these up at import time, before any hook runs.
installNativeModules();
global.fetch = jest.fn();
// Without it, react-native-get-random-values assumes a remote debugger.
global.nativeCallSyncHook = () => {};

beforeEach(() => {
  installNativeModules();
  setPlatform('ios', '18.0');
  jest
    .mocked(fetch)
    .mockReset()
    .mockRejectedValue(new TypeError('Network request failed'));
});

afterEach(() => {
  DeviceEventEmitter.removeAllListeners();
});
