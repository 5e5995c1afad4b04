import { DeviceEventEmitter, NativeModules } from 'react-native';

import { createZeroconfNetwork } from '../../native/zeroconf-network';
import { flushPromises } from './support/fakes';
import { setPlatform } from './support/platform';

const { RNZeroconf } = NativeModules;

const FIRST_FRAME = '11111111-2222-3333-4444-555555555555';
const SECOND_FRAME = 'aaaaaaaa-bbbb-cccc-dddd-eeeeeeeeeeee';

function startBrowsing() {
  const network = createZeroconfNetwork();
  const onFrame = jest.fn();
  network.startBrowsing(onFrame);
  return { network, onFrame };
}

async function publishFrame(frame: string) {
  const network = createZeroconfNetwork();
  network.publish(frame);
  await flushPromises();
  return network;
}

function emitFound(name: string) {
  DeviceEventEmitter.emit('RNZeroconfFound', { name });
}

function getRegisteredNames() {
  return RNZeroconf.registerService.mock.calls.map(
    ([_type, _protocol, _domain, name]) => name,
  );
}

describe('browsing', () => {
  test('uses NSD on Android', () => {
    setPlatform('android', 33);

    startBrowsing();

    expect(RNZeroconf.scan.mock.lastCall).toContain('NSD');
  });

  test('reads the frame from the instance name, without waiting for resolution', () => {
    const { onFrame } = startBrowsing();

    emitFound(FIRST_FRAME);

    expect(onFrame.mock.calls).toEqual([[FIRST_FRAME]]);
  });

  test('reads the frame of a service renamed after a conflict', () => {
    const { onFrame } = startBrowsing();

    emitFound(`${FIRST_FRAME} (2)`);

    expect(onFrame.mock.calls).toEqual([[FIRST_FRAME]]);
  });

  test('ignores a name that is not a frame', () => {
    const { onFrame } = startBrowsing();

    emitFound('rnzeroconf-1A2B3C4D');

    expect(onFrame).not.toHaveBeenCalled();
  });

  test('ignores an event that arrives after stopBrowsing', () => {
    const { network, onFrame } = startBrowsing();

    network.stopBrowsing();
    emitFound(FIRST_FRAME);

    expect(RNZeroconf.stop).toHaveBeenCalledTimes(1);
    expect(onFrame).not.toHaveBeenCalled();
  });
});

describe('publishing', () => {
  test('replaces the previous frame', async () => {
    const network = await publishFrame(FIRST_FRAME);

    network.publish(SECOND_FRAME);
    await flushPromises();

    expect(RNZeroconf.unregisterService.mock.calls).toEqual([[FIRST_FRAME]]);
    expect(getRegisteredNames()).toEqual([FIRST_FRAME, SECOND_FRAME]);
  });

  test('sends no update for an unchanged frame', async () => {
    const network = await publishFrame(FIRST_FRAME);

    network.publish(FIRST_FRAME);
    await flushPromises();

    expect(getRegisteredNames()).toEqual([FIRST_FRAME]);
  });

  test('unpublishes under the name that mDNS assigned', async () => {
    const assignedName = `${FIRST_FRAME} (2)`;
    RNZeroconf.registerService.mockResolvedValue({ name: assignedName });
    const network = await publishFrame(FIRST_FRAME);

    network.unpublish();
    await flushPromises();

    expect(RNZeroconf.unregisterService.mock.calls).toEqual([[assignedName]]);
  });

  test('unpublishes a service whose registration was still pending', async () => {
    let resolveRegistration;
    RNZeroconf.registerService.mockReturnValue(
      new Promise(resolve => (resolveRegistration = resolve)),
    );
    const network = await publishFrame(FIRST_FRAME);

    network.unpublish();
    resolveRegistration({ name: FIRST_FRAME });
    await flushPromises();

    expect(RNZeroconf.unregisterService.mock.calls).toEqual([[FIRST_FRAME]]);
  });

  test('publishes again after a failed registration', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    RNZeroconf.registerService.mockRejectedValueOnce(new Error('no network'));
    const network = await publishFrame(FIRST_FRAME);

    network.publish(FIRST_FRAME);
    await flushPromises();

    expect(getRegisteredNames()).toEqual([FIRST_FRAME, FIRST_FRAME]);
  });
});
