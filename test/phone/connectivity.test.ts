import { DeviceEventEmitter, NativeModules } from 'react-native';

import { createConnectivity } from '../../native/connectivity';
import { createFakeLifecycle, flushPromises } from './support/fakes';

const OFFLINE_STATE = { type: 'none', isConnected: false };

test('sends no reachability request', async () => {
  createConnectivity(createFakeLifecycle());
  await flushPromises();

  expect(fetch).not.toHaveBeenCalled();
});

test('notifies once when the network is lost', async () => {
  const handler = jest.fn();
  createConnectivity(createFakeLifecycle()).onChange(handler);
  await flushPromises();

  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', OFFLINE_STATE);

  expect(handler.mock.calls).toEqual([[false]]);
});

test('detects a change that occurred in the background', async () => {
  const lifecycle = createFakeLifecycle();
  const connectivity = createConnectivity(lifecycle);
  await flushPromises();

  lifecycle.setForeground(false);
  NativeModules.RNCNetInfo.state = OFFLINE_STATE;
  lifecycle.setForeground(true);
  await flushPromises();

  expect(connectivity.isConnected()).toBe(false);
});
