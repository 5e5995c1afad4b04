import { PhoneClock } from '../../../dev/radio/phone-clock';
import { computePathLossDb } from '../../../dev/radio/radio-model';
import { RadioSimulator } from '../../../dev/radio/radio-simulator';
import { VirtualClock } from '../../../dev/radio/virtual-clock';

const IDEAL_RADIO = {
  shadowingDb: 0,
  fadingDb: 0,
  loss: 0,
  foreignPerPerson: 0,
};
const DURATION_MS = 100_000;
const ANDROID_PACKET_COUNT = DURATION_MS / 105;
const IOS_PACKET_COUNT = DURATION_MS / 35;

/** Each test enables one effect on an otherwise ideal radio. */
function createSimulation(overrides = {}) {
  const clock = new VirtualClock();
  const parameters = { ...IDEAL_RADIO, ...overrides };
  const simulator = new RadioSimulator({ clock, seed: 1, parameters });
  const addPhone = (model, x = 5) =>
    simulator.addPhone({ model, position: [x, 0] });
  return {
    clock,
    addPhone,
    addAdvertiser(model, uuid, x) {
      const { radio } = addPhone(model, x);
      radio.startAdvertising(uuid);
      return radio;
    },
    addScanner(model) {
      const uuids = [];
      const onUuid = uuid => uuids.push(uuid);
      addPhone(model, 0).radio.startScanning({ onUuid, onFailure() {} });
      return uuids;
    },
  };
}

test.each([
  [1, false, 40.1],
  [10, false, 65.2],
  [100, false, 103.5],
  [10, true, 66],
  [100, true, 101.3],
])(
  'path loss at %i m with isOutdoors %s is %d dB',
  (distance, isOutdoors, lossDb) => {
    expect(computePathLossDb(distance, isOutdoors)).toBeCloseTo(lossDb);
  },
);

test('shadowing has a standard deviation of 8 dB', () => {
  const { addPhone } = createSimulation({ shadowingDb: 8 });
  const origin = addPhone('ios', 0);

  const squaredErrors = Array.from(
    { length: 1000 },
    () => (origin.getLinkPowerDbm(addPhone('ios', 10)) + 6 + 65.2) ** 2,
  );

  const variance = squaredErrors.reduce((sum, value) => sum + value) / 1000;
  expect(Math.sqrt(variance)).toBeCloseTo(8, 0);
});

test('a packet is heard only above -92 dBm', () => {
  const simulation = createSimulation();
  simulation.addAdvertiser('android', 'near', 34);
  simulation.addAdvertiser('android', 'far', 36);
  const uuids = simulation.addScanner('android');

  simulation.clock.advance(1000);

  expect(new Set(uuids)).toEqual(new Set(['near']));
});

test.each([
  ['android', 0, ANDROID_PACKET_COUNT],
  ['ios', 0, IOS_PACKET_COUNT],
  ['ios', 0.2, IOS_PACKET_COUNT * 0.8],
])(
  'an %s advert with loss %d is reported at its rate',
  (model, loss, expectedCount) => {
    const simulation = createSimulation({ loss });
    simulation.addAdvertiser(model, 'frame');
    const uuids = simulation.addScanner('ios');

    simulation.clock.advance(DURATION_MS);

    expect(uuids.length / expectedCount).toBeCloseTo(1, 1);
  },
);

test('an advert that changes every 100 ms sends nothing', () => {
  const simulation = createSimulation();
  const { radio } = simulation.addPhone('ios');
  const uuids = simulation.addScanner('ios');

  for (let index = 0; index < 20; index += 1) {
    radio.startAdvertising(`frame ${index}`);
    simulation.clock.advance(100);
  }

  expect(uuids).toEqual([]);
});

describe('among 100 equally strong advertisers', () => {
  function measureDeliveryRate(x) {
    const simulation = createSimulation({ reportsPerSecond: 100_000 });
    Array.from({ length: 100 }, () =>
      simulation.addAdvertiser('android', 'other', 20),
    );
    simulation.addAdvertiser('ios', 'frame', x);
    const uuids = simulation.addScanner('ios');
    simulation.clock.advance(DURATION_MS);
    return uuids.filter(uuid => uuid === 'frame').length / IOS_PACKET_COUNT;
  }

  test('a packet of the same strength survives at the pure ALOHA rate', () => {
    const expectedRate = Math.exp((-2 * 0.376 * 100) / 105);

    expect(measureDeliveryRate(20)).toBeCloseTo(expectedRate, 1);
  });

  test('a packet that is 10 dB stronger always survives', () => {
    expect(measureDeliveryRate(10)).toBeCloseTo(1, 1);
  });
});

test('foreign adverts are reported, and destroy a stronger packet that they overlap', () => {
  const simulation = createSimulation({
    foreignPerPerson: 1,
    reportsPerSecond: 100_000,
  });
  Array.from({ length: 498 }, () => simulation.addPhone('ios', 30));
  simulation.addAdvertiser('ios', 'frame', 1);
  const uuids = simulation.addScanner('ios');

  simulation.clock.advance(DURATION_MS);

  const frameCount = uuids.filter(uuid => uuid === 'frame').length;
  expect(frameCount / IOS_PACKET_COUNT).toBeCloseTo(Math.exp(-0.376), 1);
  expect(new Set(uuids).size).toBe(501);
});

test("each of 15 scanning Androids gets a tenth of an iPhone's packets", () => {
  const simulation = createSimulation();
  simulation.addAdvertiser('ios', 'frame');
  const reports = Array.from({ length: 15 }, () =>
    simulation.addScanner('android'),
  );

  simulation.clock.advance(DURATION_MS);

  expect(reports.flat().length / 15 / IOS_PACKET_COUNT).toBeCloseTo(0.1, 2);
});

test('a phone takes at most 300 reports a second', () => {
  const simulation = createSimulation();
  Array.from({ length: 30 }, () => simulation.addAdvertiser('ios', 'frame'));
  const uuids = simulation.addScanner('ios');

  simulation.clock.advance(10_000);

  expect(uuids.length).toBeGreaterThan(2_800);
  expect(uuids.length).toBeLessThanOrEqual(3_000);
});

test.each([
  ['ios', 'old'],
  ['android', 'new'],
])(
  'after an advert changes, %s first reports the %s frame',
  (model, expectedUuid) => {
    const simulation = createSimulation();
    const radio = simulation.addAdvertiser('android', 'old');
    const uuids = simulation.addScanner(model);
    simulation.clock.advance(1000);

    radio.startAdvertising('new');
    simulation.clock.advance(50);
    uuids.length = 0;
    simulation.clock.advance(200);

    expect(uuids).toEqual([expectedUuid, 'new']);
  },
);

test('Android refuses a sixth scan start within 30 s', () => {
  const { radio } = createSimulation().addPhone('android');
  const onFailure = jest.fn();

  for (let startCount = 0; startCount < 6; startCount += 1) {
    radio.startScanning({ onUuid() {}, onFailure });
  }

  expect(onFailure.mock.calls).toEqual([['throttled']]);
});

test('the virtual clock runs timers at their due times, in order, unless cancelled', () => {
  const clock = new VirtualClock();
  const events = [];
  const addTimer = (name, delayMs) =>
    clock.setTimer(
      () => events.push([name, clock.getMonotonicTime()]),
      delayMs,
    );
  addTimer('third', 20);
  addTimer('first', 10);
  const cancelTimer = addTimer('cancelled', 10);
  addTimer('second', 10);
  addTimer('pending', 31);

  cancelTimer();
  clock.advance(30);

  expect(events).toEqual([
    ['first', 10],
    ['second', 10],
    ['third', 20],
  ]);
});

test("a suspended phone's timer runs when it resumes", () => {
  const timeline = new VirtualClock();
  const clock = new PhoneClock(timeline);
  const callback = jest.fn();
  clock.setTimer(callback, 10);
  clock.setSuspended(true);
  timeline.advance(100);
  expect(callback).not.toHaveBeenCalled();

  clock.setSuspended(false);

  expect(callback).toHaveBeenCalledTimes(1);
});
