import { createBeacon } from '../../../src/services/capture/engine/beacon';
import { PRESENT, TestSite } from './test-site';

function createWifiSite(attendeeOptions) {
  const site = new TestSite();
  const attendee = site.addAttendee(attendeeOptions);
  site.lead.hardware.setWifi(true);
  attendee.hardware.setWifi(true);
  return { site, attendee };
}

function publishUuid(site, uuid) {
  const hardware = site.addBareHardware();
  hardware.setWifi(true);
  hardware.localNetwork.publish(uuid);
}

test('a phone that cannot advertise is counted over the local network', () => {
  const { site, attendee } = createWifiSite({ canAdvertise: false });

  const round = site.runCapture(5);

  expect(site.getCountedNumbers(round)).toEqual([attendee.memberNumber]);
});

test('a phone on the same WiFi but out of Bluetooth range is not counted', () => {
  const { site } = createWifiSite({ distance: 10 });

  const round = site.runCapture(150);

  expect(site.getCountedNumbers(round)).toEqual([]);
});

test('a phone that loses Bluetooth after the call gets its confirmation and result over the network', () => {
  const { site, attendee } = createWifiSite();
  attendee.host.onRoundHeard = () => attendee.hardware.setBluetooth(false);

  const log = attendee.host.getLog(site.runCapture(200));

  expect(log.checkInStates).toEqual(['searching', 'confirmed']);
  expect(log.ownMark).toEqual(PRESENT);
});

test('a call that someone copies to the network is ignored', () => {
  const { site, attendee } = createWifiSite();
  const firstRound = site.runCapture(10);
  attendee.hardware.setBluetooth(false);
  site.lead.engine.endRound(firstRound);
  site.addAttendee();
  const uuids = site.recordUuids();
  const secondRound = site.runCapture(5);

  uuids.forEach(uuid => publishUuid(site, uuid));
  site.advanceSeconds(20);

  expect(attendee.host.isActive).toBe(true);
  expect(attendee.host.getLog(secondRound).heardRound).toBeNull();
});

test('a beacon published on the network is not counted', () => {
  const { site, attendee } = createWifiSite({ model: 'android11' });
  const [{ key }] = attendee.keys.memberKeys;
  const beacon = createBeacon(attendee.keys, key, site.clock.getWallTime());

  publishUuid(site, site.createCipher().encryptFrame(beacon));
  const round = site.runCapture(20);

  expect(site.getCountedNumbers(round)).toEqual([]);
});

test('an attendee whom Bluetooth confirms publishes nothing', () => {
  const { site, attendee } = createWifiSite();
  const publish = jest.spyOn(attendee.hardware.localNetwork, 'publish');

  site.runCapture(220);

  expect(publish).not.toHaveBeenCalled();
});

test('the lead publishes at most 10 updates a minute', () => {
  const { site } = createWifiSite();
  site.runCapture(150);
  const publish = jest.spyOn(site.lead.hardware.localNetwork, 'publish');

  site.advanceSeconds(60);

  expect(publish).toHaveBeenCalled();
  expect(publish.mock.calls.length).toBeLessThanOrEqual(10);
});
