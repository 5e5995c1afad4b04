import { DeviceEventEmitter } from 'react-native';

import { installNativeModules } from './native-modules';
import { setPlatform } from './platform';

// MMKV replaces itself with an in-memory store under Jest, but still imports Nitro.
jest.mock('react-native-nitro-modules', () => ({}));

// Libraries look up their native module at import time, before any hook runs.
installNativeModules();

beforeEach(() => {
  installNativeModules();
  setPlatform('ios', '18.0');
  global.fetch = jest
    .fn()
    .mockRejectedValue(new TypeError('Network request failed'));
});

afterEach(() => {
  DeviceEventEmitter.removeAllListeners();
});
