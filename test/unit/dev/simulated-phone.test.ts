import { RadioSimulator } from '../../../dev/radio/radio-simulator';
import { VirtualClock } from '../../../dev/radio/virtual-clock';
import { SimulatedPhone } from '../../../dev/stand-ins/simulated-phone';

let clock;
let phone;
let device;

beforeEach(() => {
  clock = new VirtualClock();
  const simulator = new RadioSimulator({ clock, seed: 1 });
  phone = new SimulatedPhone({ clock, simulator });
  device = phone.launch();
});

test('storage and the keychain survive a relaunch', async () => {
  device.storage.set('outbox', 'queued');
  await device.secureStorage.write('keys', 'secret');

  await phone.kill();
  const relaunched = phone.launch();

  expect(relaunched.storage.getString('outbox')).toBe('queued');
  expect(await relaunched.secureStorage.read('keys')).toBe('secret');
});

test('a killed launch cannot write', async () => {
  await phone.kill();

  device.storage.set('outbox', 'late');
  device.secureStorage.write('keys', 'late');

  expect(phone.storage.entries.size).toBe(0);
  expect(phone.keychain.entries.size).toBe(0);
});

test('no timer of a killed launch fires, whether set before or after the kill', async () => {
  const callback = jest.fn();
  device.clock.setTimer(callback, 10);

  await phone.kill();
  device.clock.setTimer(callback, 10);
  clock.advance(100);

  expect(callback).not.toHaveBeenCalled();
});

test('a killed launch receives no OS event', async () => {
  const handler = jest.fn();
  device.connectivity.onChange(handler);
  device.lifecycle.onChange(handler);
  device.mesh.onStateChange(handler);

  await phone.kill();
  await phone.setInternet('offline');
  phone.setForeground(false);
  phone.setBluetooth(false);

  expect(handler).not.toHaveBeenCalled();
});

test('a stalled network is reported as connected', async () => {
  await phone.setInternet('stalled');

  expect(device.connectivity.isConnected()).toBe(true);
});

test('a timer that falls due in the background fires on returning', () => {
  const callback = jest.fn();
  device.clock.setTimer(callback, 10);
  phone.setForeground(false);
  clock.advance(100);
  expect(callback).not.toHaveBeenCalled();

  phone.setForeground(true);

  expect(callback).toHaveBeenCalledTimes(1);
});
