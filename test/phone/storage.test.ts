import { NativeModules } from 'react-native';

import { openPhoneStorage } from '../../native/key-value-storage';
import { createSecureStorage } from '../../native/secure-storage';
import { createMemoryStorage } from './support/fakes';

const { ReactNativeFs, RNKeychainManager } = NativeModules;

test('the MMKV directory is excluded from iOS backups', () => {
  openPhoneStorage();

  expect(ReactNativeFs.mkdir).toHaveBeenCalledWith('/documents/mmkv', {
    NSURLIsExcludedFromBackupKey: true,
  });
});

test('a keychain entry is bound to this device', async () => {
  await createSecureStorage(createMemoryStorage()).write('keys', 'secret');

  const [options] =
    RNKeychainManager.setGenericPasswordForOptions.mock.lastCall;
  expect(options.accessible).toBe('AccessibleAfterFirstUnlockThisDeviceOnly');
});

test('a keychain entry survives a relaunch', async () => {
  const storage = createMemoryStorage();
  await createSecureStorage(storage).write('keys', 'secret');

  expect(await createSecureStorage(storage).read('keys')).toBe('secret');
});

test('a keychain entry does not survive a reinstall', async () => {
  await createSecureStorage(createMemoryStorage()).write('keys', 'secret');

  const reinstalledStorage = createSecureStorage(createMemoryStorage());

  expect(await reinstalledStorage.read('keys')).toBeNull();
});

test('a removed keychain entry reads as null', async () => {
  const secureStorage = createSecureStorage(createMemoryStorage());
  await secureStorage.write('keys', 'secret');

  await secureStorage.remove('keys');

  expect(await secureStorage.read('keys')).toBeNull();
});

test('concurrent first writes share one cleanup', async () => {
  const secureStorage = createSecureStorage(createMemoryStorage());

  await Promise.all([
    secureStorage.write('first', '1'),
    secureStorage.write('second', '2'),
  ]);

  expect(RNKeychainManager.getAllGenericPasswordServices).toHaveBeenCalledTimes(
    1,
  );
});

test('a failed cleanup is retried by the next call', async () => {
  await createSecureStorage(createMemoryStorage()).write('keys', 'secret');
  RNKeychainManager.getAllGenericPasswordServices.mockRejectedValueOnce(
    new Error('keychain locked'),
  );
  const reinstalledStorage = createSecureStorage(createMemoryStorage());

  await expect(reinstalledStorage.read('keys')).rejects.toThrow(
    'keychain locked',
  );
  expect(await reinstalledStorage.read('keys')).toBeNull();
});
