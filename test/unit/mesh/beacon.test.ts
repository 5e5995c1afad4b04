import { TestSite } from './test-site';

const MS_PER_MINUTE = 60_000;

function addBeaconPhone(site, options = {}) {
  const phone = site.addAttendee({ model: 'android11', ...options });
  phone.engine.startBeacon(site.group.groupId, 150_000);
  return phone;
}

test('an Android 11 phone is counted from its beacon without scanning', () => {
  const site = new TestSite();
  const { memberNumber, hardware } = addBeaconPhone(site);
  const startScanning = jest.spyOn(hardware.radio, 'startScanning');

  const round = site.runCapture(10);

  expect(site.getCountedNumbers(round)).toEqual([memberNumber]);
  expect(startScanning).not.toHaveBeenCalled();
});

test('a beacon is relayed over three hops', () => {
  const site = new TestSite();
  site.addAttendee({ distance: 1 });
  site.addAttendee({ distance: 2 });
  const { memberNumber } = addBeaconPhone(site, { distance: 3 });

  const { checkIns } = site.lead.host.getLog(site.runCapture(20));

  expect(checkIns.get(memberNumber).hopCount).toBe(3);
});

test('a beacon at a fourth hop is not counted', () => {
  const site = new TestSite();
  [1, 2, 3].forEach(distance => site.addAttendee({ distance }));
  addBeaconPhone(site, { distance: 4 });

  const round = site.runCapture(150);

  expect(site.getCountedNumbers(round)).toEqual([2, 3, 4]);
});

test.each([
  [-6, 0],
  [-5, 1],
  [5, 1],
  [6, 0],
  [-256, 0],
])('a beacon %i minutes off gives a count of %i', (errorMinutes, count) => {
  const site = new TestSite();
  addBeaconPhone(site).clock.setWallError(errorMinutes * MS_PER_MINUTE);

  const round = site.runCapture(20);

  expect(site.getCountedNumbers(round)).toHaveLength(count);
});

test('a beacon from a member enrolled with a phone that can scan is not counted', () => {
  const site = new TestSite();
  addBeaconPhone(site, { keys: site.enrollMember({ canScan: true }) });

  const round = site.runCapture(20);

  expect(site.getCountedNumbers(round)).toEqual([]);
});

test('a lead with an older secret version counts a beacon', () => {
  const site = new TestSite();
  site.group.rotateSecret();
  const { memberNumber } = addBeaconPhone(site);

  const round = site.runCapture(20);

  expect(site.getCountedNumbers(round)).toEqual([memberNumber]);
});

test.each([
  ['its duration', site => site.advanceSeconds(150)],
  ['stopBeacon', (site, engine) => engine.stopBeacon(site.group.groupId)],
  ['leaving the group', (_site, engine) => engine.setGroups([])],
])('a beacon leaves no advert or timer after %s', (_name, stopBeacon) => {
  const site = new TestSite();
  const { engine, hardware, clock, host } = addBeaconPhone(site);
  site.advanceSeconds(0.1);
  expect(hardware.radio.getAdvertisedUuid()).not.toBeNull();

  stopBeacon(site, engine);

  expect(hardware.radio.getAdvertisedUuid()).toBeNull();
  expect(clock.getPendingTimerCount()).toBe(0);
  expect(host.isActive).toBe(false);
});
