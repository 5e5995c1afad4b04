import { LINK_METRES, PRESENT, TestSite } from './test-site';

const PLATFORM_PAIRS = [
  ['android', 'android'],
  ['android', 'ios'],
  ['ios', 'android'],
  ['ios', 'ios'],
];

function addChain(site, length, model = 'android') {
  return Array.from({ length }, (_, index) =>
    site.addAttendee({ distance: index + 1, model }),
  );
}

test.each(PLATFORM_PAIRS)(
  'an %s lead counts a chain of three %s phones with hop counts 1, 2 and 3',
  (leadModel, model) => {
    const site = new TestSite({ model: leadModel });
    const chain = addChain(site, 3, model);

    const { checkIns } = site.lead.host.getLog(site.runCapture(20));

    expect(
      chain.map(phone => checkIns.get(phone.memberNumber).hopCount),
    ).toEqual([1, 2, 3]);
  },
);

test('a fourth hop is not counted', () => {
  const site = new TestSite();
  addChain(site, 4);

  const round = site.runCapture(150);

  expect(site.getCountedNumbers(round)).toEqual([2, 3, 4]);
});

test('a phone that hears the call and then moves to a fourth hop is not counted', () => {
  const site = new TestSite();
  addChain(site, 3);
  const mover = site.addAttendee();
  mover.host.onRoundHeard = () =>
    mover.hardware.setPosition([4 * LINK_METRES, 0]);

  const round = site.runCapture(150);

  expect(mover.host.getLog(round).checkInStates).toContain('searching');
  expect(site.getCountedNumbers(round)).not.toContain(mover.memberNumber);
});

test('a relayed attendee goes from searching through relayed to confirmed', () => {
  const site = new TestSite();
  const [, farPhone] = addChain(site, 2);

  const round = site.runCapture(20);

  expect(farPhone.host.getLog(round).checkInStates).toEqual([
    'searching',
    'relayed',
    'confirmed',
  ]);
});

test('the result reaches the third hop', () => {
  const site = new TestSite();
  const [, , farPhone] = addChain(site, 3);
  const round = site.runCapture(20);

  site.endCapture(round);

  expect(farPhone.host.getLog(round).ownMark).toEqual(PRESENT);
});

test('when the only relay leaves, a phone is counted once another arrives', () => {
  const site = new TestSite();
  const firstRelay = site.addAttendee({ distance: 1 });
  const farPhone = site.addAttendee({ distance: 2 });
  farPhone.host.onRoundHeard = () => firstRelay.hardware.setForeground(false);
  const round = site.runCapture(60);
  expect(site.getCountedNumbers(round)).not.toContain(farPhone.memberNumber);

  site.addAttendee({ distance: 1 });
  site.advanceSeconds(20);

  expect(site.getCountedNumbers(round)).toContain(farPhone.memberNumber);
});

test('a confirmed crowd relays for a phone that opens two minutes late', () => {
  const site = new TestSite();
  for (let index = 0; index < 40; index += 1) {
    site.addAttendee({ distance: 0.9 + index / 400 });
  }
  const round = site.runCapture(120);

  const latePhone = site.addAttendee({ distance: 2 });
  site.advanceSeconds(15);

  expect(site.getCountedNumbers(round)).toContain(latePhone.memberNumber);
});

test('one relay carries a crowd of 40 within a minute', () => {
  const site = new TestSite();
  site.addAttendee({ distance: 1 });
  for (let index = 0; index < 40; index += 1) {
    site.addAttendee({ distance: 1.3 + index / 400 });
  }

  const round = site.runCapture(60);

  expect(site.getCountedNumbers(round)).toHaveLength(41);
});

test('a chain of three is counted in a group of 1,000 whose other members are absent', () => {
  const site = new TestSite();
  addChain(site, 3);
  while (site.group.roster.size < 1000) {
    site.enrollMember();
  }

  const round = site.runCapture(60);

  expect(site.getCountedNumbers(round)).toEqual([2, 3, 4]);
});

test("an account's second phone relays but does not check in", () => {
  const site = new TestSite();
  const keys = { ...site.enrollMember(), memberKeys: [] };
  site.addAttendee({ distance: 1, keys });
  const farPhone = site.addAttendee({ distance: 2 });

  const round = site.runCapture(20);

  expect(site.getCountedNumbers(round)).toEqual([farPhone.memberNumber]);
});
