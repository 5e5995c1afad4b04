import { ecb } from '@noble/ciphers/aes.js';
import { hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { DECODE_CACHE_CAPACITY } from '../../../mesh/constants';
import { FRAME_BYTES } from '../../../mesh/frame';
import { formatUuid } from '../../../mesh/frame-cipher';
import { TestSite } from './test-site';

/** Enough to fill every bounded collection. */
const WARM_UP_FRAME_COUNT = 35_000;
const FLOOD_FRAME_COUNT = 10_000;

/** Counts the values that the phone's transport and engine retain, without the simulator's. */
function countRetainedValues({ engine, transport, hardware, clock, host }) {
  const visited = new Set([hardware.radio, hardware.localNetwork, clock, host]);
  const values = [engine, transport];
  for (const value of values) {
    if (typeof value === 'object' && value !== null && !visited.has(value)) {
      visited.add(value);
      const isCollection = value instanceof Map || value instanceof Set;
      const isFrame = 'hopCount' in value;
      const children = isCollection ? value.values() : Object.values(value);
      values.push(...(isFrame ? [] : children));
    }
  }
  return values.length;
}

/** Returns a confirmed attendee in a round, and a function that feeds reports to its scan. */
function createFloodTarget() {
  const site = new TestSite();
  const hardware = site.addBareHardware();
  const startScanning = jest.spyOn(hardware.radio, 'startScanning');
  const phone = site.signIn(site.launchApp(hardware), site.enrollMember());
  const round = site.runCapture(10);
  const [[listener]] = startScanning.mock.calls;
  function sendFlood(createUuid, frameCount) {
    for (let count = 0; count < frameCount; count += 1) {
      listener.onUuid(createUuid(site, round), -50);
    }
  }
  return { phone, sendFlood };
}

function createForeignUuid(site) {
  return formatUuid(site.getRandomBytes(FRAME_BYTES));
}

function createRandomFrameUuid(site, tag) {
  const plaintext = site.getRandomBytes(FRAME_BYTES);
  plaintext.set(tag, 1);
  const cipher = ecb(hexToBytes(site.group.groupKey), { disablePadding: true });
  return formatUuid(cipher.encrypt(plaintext));
}

function createCrowdSite(count) {
  const site = new TestSite();
  const attendees = Array.from({ length: count }, (_, index) =>
    site.addAttendee({
      distance: 0.1 + index / 1000,
      model: index % 2 ? 'ios' : 'android',
    }),
  );
  const phones = [site.lead, ...attendees];
  phones.forEach(phone => phone.hardware.setWifi(true));
  return { site, phones };
}

test.each([
  ['foreign UUIDs', createForeignUuid],
  [
    'random frames with the protocol tag',
    site => createRandomFrameUuid(site, utf8ToBytes('RWv1')),
  ],
  [
    "random frames with the round's id",
    (site, round) => createRandomFrameUuid(site, hexToBytes(round.roundId)),
  ],
])('a continuing flood of %s does not grow memory', (_name, createUuid) => {
  const { phone, sendFlood } = createFloodTarget();
  sendFlood(createUuid, WARM_UP_FRAME_COUNT);
  const initialCount = countRetainedValues(phone);

  sendFlood(createUuid, FLOOD_FRAME_COUNT);

  // The decode cache fills and clears in a cycle.
  const growth = countRetainedValues(phone) - initialCount;
  expect(growth).toBeLessThan(DECODE_CACHE_CAPACITY);
});

describe('once a round and its result are over', () => {
  const { site, phones } = createCrowdSite(6);
  beforeAll(() => {
    site.runCapture(215);
  });

  test('nothing is advertised or published', () => {
    for (const { hardware } of phones) {
      expect(hardware.radio.getAdvertisedUuid()).toBeNull();
      expect(hardware.localNetwork.getPublishedFrame()).toBeNull();
    }
  });

  test('the only timer left is the one that listens for calls', () => {
    for (const { clock } of phones) {
      expect(clock.getPendingTimerCount()).toBe(1);
    }
  });

  test('no phone is kept awake', () => {
    expect(phones.filter(({ host }) => host.isActive)).toHaveLength(0);
  });
});

test('disposing mid-round leaves no scan, advert or timer', () => {
  const { site, phones } = createCrowdSite(6);
  site.runCapture(1);

  for (const { engine, hardware, clock } of phones) {
    engine.dispose();

    expect(hardware.radio.isScanning()).toBe(false);
    expect(hardware.radio.getAdvertisedUuid()).toBeNull();
    expect(clock.getPendingTimerCount()).toBe(0);
  }
});

test('disposing the lead does not close its round', () => {
  const site = new TestSite();
  const round = site.runCapture(10);

  site.lead.engine.dispose();
  site.advanceSeconds(200);

  expect(site.lead.host.getLog(round).result).toBeNull();
});

test('most of a confirmed crowd neither scans nor advertises', () => {
  const { site, phones } = createCrowdSite(150);

  site.runCapture(40);

  const silentPhones = phones.filter(
    ({ hardware: { radio } }) =>
      !radio.isScanning() && !radio.getAdvertisedUuid(),
  );
  expect(silentPhones.length).toBeGreaterThan(100);
});

test('an Android never starts a sixth scan within 30 s', () => {
  const site = new TestSite();
  const { hardware } = site.addAttendee({ model: 'android' });
  const startScanning = jest.spyOn(hardware.radio, 'startScanning');
  site.startCapture();

  for (let second = 0; second < 30; second += 1) {
    hardware.setForeground(second % 2 === 1);
    site.advanceSeconds(1);
  }

  // The first start, on sign-in, preceded the spy.
  expect(startScanning).toHaveBeenCalledTimes(4);
});
