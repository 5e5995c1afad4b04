import { DeviceEventEmitter, NativeModules } from 'react-native';
import { BleManager } from 'react-native-ble-plx';

import { createBleRadio } from '../../native/ble-radio';
import { createFakeLifecycle, flushPromises } from './support/fakes';
import { setPlatform } from './support/platform';

const { BlePlx, RollwaveAdvertiser } = NativeModules;

const FIRST_UUID = '11111111-2222-3333-4444-555555555555';
const SECOND_UUID = 'aaaaaaaa-bbbb-cccc-dddd-eeeeeeeeeeee';
const EXPANDED_16_BIT_UUID = '0000180d-0000-1000-8000-00805f9b34fb';

function createRadio(permissionStatus = 'granted') {
  const lifecycle = createFakeLifecycle();
  const getBluetoothStatus = jest.fn().mockResolvedValue(permissionStatus);
  const radio = createBleRadio({
    permissions: { getBluetoothStatus },
    lifecycle,
  });
  const listener = { onUuid: jest.fn(), onFailure: jest.fn() };
  return { radio, listener, lifecycle, getBluetoothStatus };
}

async function openRadio(permissionStatus = 'granted') {
  const fixture = createRadio(permissionStatus);
  fixture.radio.open();
  await flushPromises();
  return fixture;
}

async function emitAdapterState(state: string) {
  DeviceEventEmitter.emit(BlePlx.StateChangeEvent, state);
  await flushPromises();
}

function emitScanReport(serviceUUIDs: string[] | null) {
  DeviceEventEmitter.emit(BlePlx.ScanEvent, [
    null,
    { serviceUUIDs, rssi: -60 },
  ]);
}

function emitScanError(errorCode: number) {
  DeviceEventEmitter.emit(BlePlx.ScanEvent, [
    JSON.stringify({ errorCode }),
    null,
  ]);
}

// BleManager is a singleton until it is destroyed.
afterEach(() => new BleManager().destroy());

describe('state', () => {
  test('creates no manager before open, because that raises the iOS prompt', async () => {
    createRadio().radio.getState();
    await flushPromises();

    expect(BlePlx.createClient).not.toHaveBeenCalled();
    expect(RollwaveAdvertiser.canAdvertise).not.toHaveBeenCalled();
  });

  test.each([
    ['PoweredOn', 'on'],
    ['PoweredOff', 'off'],
    ['Resetting', 'off'],
    ['Unauthorized', 'unauthorized'],
    ['Unsupported', 'unsupported'],
  ])('maps adapter state %s to %s', async (adapterState, expectedState) => {
    const { radio } = await openRadio();

    await emitAdapterState(adapterState);

    expect(radio.getState().bluetooth).toBe(expectedState);
  });

  test('notifies once per change, also after a repeated open', async () => {
    const { radio } = await openRadio();
    const handler = jest.fn();
    radio.onStateChange(handler);

    radio.open();
    await emitAdapterState('Resetting');
    await emitAdapterState('PoweredOff');

    expect(handler.mock.calls).toEqual([
      [{ bluetooth: 'off', canScan: true, canAdvertise: true }],
    ]);
  });

  test('is unauthorized when Android reports PoweredOn without the permission', async () => {
    setPlatform('android', 34);

    const { radio } = await openRadio('denied');

    expect(radio.getState().bluetooth).toBe('unauthorized');
  });

  test('detects a permission granted in Settings', async () => {
    const { radio, lifecycle, getBluetoothStatus } = await openRadio('denied');

    lifecycle.setForeground(false);
    getBluetoothStatus.mockResolvedValue('granted');
    lifecycle.setForeground(true);
    await flushPromises();

    expect(radio.getState().bluetooth).toBe('on');
  });

  test.each([
    [30, false],
    [31, true],
  ])('on Android API %i, canScan is %s before open', (apiLevel, expected) => {
    setPlatform('android', apiLevel);

    expect(createRadio().radio.getState().canScan).toBe(expected);
  });
});

describe('scanning', () => {
  test('scans unfiltered, at low latency, with duplicates', async () => {
    const { radio, listener } = await openRadio();

    radio.startScanning(listener);

    expect(BlePlx.startDeviceScan).toHaveBeenCalledWith(null, {
      scanMode: 2,
      allowDuplicates: true,
    });
  });

  test('delivers every 128-bit UUID of a report', async () => {
    const { radio, listener } = await openRadio();
    radio.startScanning(listener);

    emitScanReport([FIRST_UUID, EXPANDED_16_BIT_UUID, SECOND_UUID]);

    expect(listener.onUuid.mock.calls).toEqual([
      [FIRST_UUID, -60],
      [SECOND_UUID, -60],
    ]);
  });

  test('ignores a report without service UUIDs', async () => {
    const { radio, listener } = await openRadio();
    radio.startScanning(listener);

    emitScanReport(null);

    expect(listener.onUuid).not.toHaveBeenCalled();
  });

  test('leaks no event listener when started twice', async () => {
    const { radio, listener } = await openRadio();

    radio.startScanning(listener);
    radio.startScanning(listener);
    radio.stopScanning();

    expect(DeviceEventEmitter.listenerCount(BlePlx.ScanEvent)).toBe(0);
  });

  test.each([
    [101, 'unavailable'],
    [102, 'unavailable'],
    [600, 'throttled'],
  ])('reports scan error %i as %s', async (errorCode, expectedFailure) => {
    const { radio, listener } = await openRadio();
    radio.startScanning(listener);
    await flushPromises();

    emitScanError(errorCode);

    expect(listener.onFailure.mock.calls).toEqual([[expectedFailure]]);
  });

  test('delivers each UUID once after restarting a failed scan', async () => {
    const { radio, listener } = await openRadio();
    radio.startScanning(listener);
    emitScanError(600);

    radio.startScanning(listener);
    emitScanReport([FIRST_UUID]);

    expect(listener.onUuid).toHaveBeenCalledTimes(1);
  });

  test('ends the scan when Bluetooth goes off', async () => {
    const { radio, listener } = await openRadio();
    radio.startScanning(listener);

    await emitAdapterState('PoweredOff');

    expect(BlePlx.stopDeviceScan).toHaveBeenCalledTimes(1);
    expect(listener.onFailure.mock.calls).toEqual([['unavailable']]);
  });

  test('never scans on Android 11', async () => {
    setPlatform('android', 30);
    const { radio, listener } = await openRadio();

    radio.startScanning(listener);

    expect(BlePlx.startDeviceScan).not.toHaveBeenCalled();
    expect(listener.onFailure).toHaveBeenCalledWith('unavailable');
  });
});

describe('advertising', () => {
  test('advertises on Android 11', async () => {
    setPlatform('android', 30);
    const { radio } = await openRadio();

    radio.startAdvertising(FIRST_UUID);

    expect(RollwaveAdvertiser.startAdvertising).toHaveBeenCalledWith(
      FIRST_UUID,
    );
  });

  test('does not advertise without the permission', async () => {
    const { radio } = await openRadio('denied');

    radio.startAdvertising(FIRST_UUID);

    expect(RollwaveAdvertiser.startAdvertising).not.toHaveBeenCalled();
  });

  test('ends the advert when Bluetooth goes off', async () => {
    const { radio } = await openRadio();
    radio.startAdvertising(FIRST_UUID);

    await emitAdapterState('PoweredOff');

    expect(RollwaveAdvertiser.stopAdvertising).toHaveBeenCalledTimes(1);
  });

  test('clears canAdvertise on a phone without an advertiser', async () => {
    RollwaveAdvertiser.canAdvertise.mockReturnValue(false);

    const { radio } = await openRadio();

    expect(radio.getState().canAdvertise).toBe(false);
  });

  test.each([
    ['unsupported', false],
    ['failed', true],
  ])('after error code %s, canAdvertise is %s', async (code, expected) => {
    jest.spyOn(console, 'warn').mockImplementation();
    RollwaveAdvertiser.startAdvertising.mockRejectedValue({ code });
    const { radio } = await openRadio();

    radio.startAdvertising(FIRST_UUID);
    await flushPromises();

    expect(radio.getState().canAdvertise).toBe(expected);
  });
});
