import { NativeModules } from 'react-native';

import { createPermissions } from '../../native/permissions';
import { createZeroconfNetwork } from '../../native/zeroconf-network';
import { createMemoryStorage } from './support/fakes';
import { setPlatform } from './support/platform';

const { RNPermissions, RNZeroconf } = NativeModules;

function createAdapter() {
  return createPermissions({
    storage: createMemoryStorage(),
    requestLocalNetworkAccess: createZeroconfNetwork().requestAccess,
  });
}

test('acceptance 10: on Android the primer requests Bluetooth permissions only', async () => {
  setPlatform('android', 34);

  await createAdapter().requestNearbyAccess();

  expect(RNPermissions.request.mock.calls.flat()).toEqual([
    'android.permission.BLUETOOTH_SCAN',
    'android.permission.BLUETOOTH_ADVERTISE',
    'android.permission.BLUETOOTH_CONNECT',
  ]);
});

test('acceptance 10: on iOS the primer requests Bluetooth and the local network only', async () => {
  await createAdapter().requestNearbyAccess();

  expect(RNPermissions.request.mock.calls.flat()).toEqual([
    'ios.permission.BLUETOOTH',
  ]);
  expect(RNZeroconf.checkLocalNetworkAccess).toHaveBeenCalledTimes(1);
});

test.each([
  ['denied', 'undetermined'],
  ['blocked', 'denied'],
  ['granted', 'granted'],
  ['unavailable', 'granted'],
])(
  'maps check result %s to %s before any request',
  async (result, expected) => {
    RNPermissions.check.mockResolvedValue(result);

    expect(await createAdapter().getBluetoothStatus()).toBe(expected);
  },
);

test('on Android, a refusal is distinct from a missing request', async () => {
  setPlatform('android', 34);
  RNPermissions.check.mockResolvedValue('denied');
  const permissions = createAdapter();
  expect(await permissions.getBluetoothStatus()).toBe('undetermined');

  await permissions.requestNearbyAccess();

  expect(await permissions.getBluetoothStatus()).toBe('denied');
});

test('on iOS, a grant counts while Bluetooth is off', async () => {
  RNPermissions.request.mockResolvedValue('unavailable');
  RNPermissions.check.mockResolvedValue('granted');

  expect(await createAdapter().requestNearbyAccess()).toBe('granted');
});
