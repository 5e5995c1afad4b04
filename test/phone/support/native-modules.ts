// Mocks of the native side only: the libraries' own JavaScript runs on top.
import { randomBytes } from 'node:crypto';

import { NativeModules } from 'react-native';

const mockAsync = (value?: unknown) => jest.fn().mockResolvedValue(value);
const EVENT_EMITTER_METHODS = { addListener() {}, removeListeners() {} };

function createKeychainModule() {
  const entries = new Map();
  return {
    getAllGenericPasswordServices: jest.fn(async () => [...entries.keys()]),
    getGenericPasswordForOptions: async ({ service }) =>
      entries.get(service) ?? false,
    resetGenericPasswordForOptions: async ({ service }) =>
      entries.delete(service),
    setGenericPasswordForOptions: jest.fn(
      async ({ service }, username, password) => {
        entries.set(service, { username, password });
        return { service };
      },
    ),
  };
}

function createFileSystemModule() {
  const base64ByPath = new Map<string, string>();
  const listFiles = (directory: string) =>
    [...base64ByPath.keys()].filter(path => path.startsWith(directory));
  return {
    ...EVENT_EMITTER_METHODS,
    base64ByPath,
    getConstants: () => ({
      CachesDirectoryPath: '/caches',
      DocumentDirectoryPath: '/documents',
    }),
    exists: async directory => listFiles(directory).length > 0,
    mkdir: mockAsync(),
    unlink: async directory =>
      listFiles(directory).forEach(path => base64ByPath.delete(path)),
    writeFile: async (path, base64) => base64ByPath.set(path, base64),
  };
}

function createNativeModules() {
  return {
    BlePlx: {
      ...EVENT_EMITTER_METHODS,
      ScanEvent: 'ScanEvent',
      StateChangeEvent: 'StateChangeEvent',
      createClient: jest.fn(),
      destroyClient: mockAsync(),
      startDeviceScan: mockAsync(),
      state: mockAsync('PoweredOn'),
      stopDeviceScan: mockAsync(),
    },
    NotifeeApiModule: {
      ...EVENT_EMITTER_METHODS,
      displayNotification: mockAsync(),
      requestPermission: mockAsync({ authorizationStatus: 1 }),
    },
    Passkey: { create: mockAsync(), get: mockAsync() },
    ReactNativeFs: createFileSystemModule(),
    ReactNativeKCKeepAwake: { activate: jest.fn(), deactivate: jest.fn() },
    RNBootSplash: { getConstants: () => ({}), hide: mockAsync() },
    RNCClipboard: { ...EVENT_EMITTER_METHODS, setString: jest.fn() },
    RNCConfigModule: { getConfig: () => ({ config: {} }) },
    RNCNetInfo: {
      ...EVENT_EMITTER_METHODS,
      configure: jest.fn(),
      // NetInfo copies this method at import time, so tests assign `state`.
      getCurrentState: async () => NativeModules.RNCNetInfo.state,
      state: { type: 'wifi', isConnected: true },
    },
    RNCSafeAreaContext: {
      getConstants: () => ({
        initialWindowMetrics: {
          frame: { x: 0, y: 0, width: 390, height: 844 },
          insets: { top: 47, right: 0, bottom: 34, left: 0 },
        },
      }),
    },
    RNGetRandomValues: {
      getRandomBase64: byteCount => randomBytes(byteCount).toString('base64'),
    },
    RNKeychainManager: createKeychainModule(),
    RNLocalize: { getTimeZone: () => 'Asia/Kolkata' },
    RNPermissions: {
      check: mockAsync('denied'),
      request: mockAsync('granted'),
    },
    RNShare: { getConstants: () => ({}), open: mockAsync({ success: true }) },
    RNZeroconf: {
      checkLocalNetworkAccess: mockAsync('granted'),
      registerService: jest.fn(async (_type, _protocol, _domain, name) => ({
        name,
      })),
      scan: jest.fn(),
      stop: jest.fn(),
      unregisterService: mockAsync(),
    },
    RollwaveAdvertiser: {
      canAdvertise: jest.fn(() => true),
      startAdvertising: mockAsync(),
      stopAdvertising: jest.fn(),
    },
    RollwaveClock: {
      getBootId: jest.fn(() => 'boot-1'),
      getMonotonicTime: () => Date.now(),
    },
  };
}

/** Resets each module in place, because libraries keep a reference to it. */
export function installNativeModules() {
  for (const [name, members] of Object.entries(createNativeModules())) {
    NativeModules[name] = Object.assign(NativeModules[name] ?? {}, members);
  }
}
