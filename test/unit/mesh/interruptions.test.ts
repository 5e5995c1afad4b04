import { PRESENT, TestSite } from './test-site';

describe.each([
  ['Bluetooth', 'setBluetooth'],
  ['the permission', 'setPermission'],
  ['the foreground', 'setForeground'],
])('losing %s mid-round', (_name, setterName) => {
  test('delays an attendee until it is restored', () => {
    const site = new TestSite();
    const attendee = site.addAttendee();
    attendee.host.onRoundHeard = () => attendee.hardware[setterName](false);
    const round = site.runCapture(60);
    expect(site.getCountedNumbers(round)).toEqual([]);

    attendee.hardware[setterName](true);
    site.advanceSeconds(15);

    expect(attendee.host.getLog(round).checkInStates).toContain('confirmed');
  });

  test('pauses the lead until it is restored', () => {
    const site = new TestSite();
    site.addAttendee();
    const round = site.runCapture(10);
    site.lead.hardware[setterName](false);
    site.addAttendee();
    site.advanceSeconds(50);
    expect(site.getCountedNumbers(round)).toEqual([2]);

    site.lead.hardware[setterName](true);
    site.advanceSeconds(15);

    expect(site.getCountedNumbers(round)).toEqual([2, 3]);
  });
});

test('the transport reports Bluetooth going off', () => {
  const { transport, hardware } = new TestSite().lead;
  const handler = jest.fn();
  transport.onStateChange(handler);

  hardware.setBluetooth(false);

  expect(transport.state().bluetooth).toBe('off');
  expect(handler).toHaveBeenCalledWith(transport.state());
});

test('a lead with Bluetooth off still runs to its deadline', () => {
  const site = new TestSite();
  site.lead.hardware.setBluetooth(false);

  const round = site.runCapture(150);

  expect(site.lead.host.getLog(round).result.durationMs).toBe(150_000);
});

test('a lead that returns from the background after the deadline closes at 150 s', () => {
  const site = new TestSite();
  const round = site.runCapture(10);
  site.lead.hardware.setForeground(false);
  site.advanceSeconds(170);

  site.lead.hardware.setForeground(true);

  expect(site.lead.host.getLog(round).result.durationMs).toBe(150_000);
});

test('a check-in that arrives after the deadline but before its late timer is not counted', () => {
  const site = new TestSite();
  const oldPhone = site.addAttendee({ model: 'android11' });
  const round = site.runCapture(149);
  site.lead.clock.setSuspended(true);
  site.advanceSeconds(2);

  oldPhone.engine.startBeacon(round.groupId, 10_000);
  site.advanceSeconds(10);

  expect(site.lead.host.getLog(round).result.durationMs).toBe(150_000);
  expect(site.getCountedNumbers(round)).toEqual([]);
});

test('an Android whose scan is throttled retries and is counted', () => {
  const site = new TestSite();
  const hardware = site.addBareHardware();
  for (let startCount = 0; startCount < 5; startCount += 1) {
    hardware.radio.startScanning({ onUuid() {}, onFailure() {} });
    hardware.radio.stopScanning();
  }
  const attendee = site.signIn(site.launchApp(hardware), site.enrollMember());

  const round = site.runCapture(45);

  expect(site.getCountedNumbers(round)).toEqual([attendee.memberNumber]);
});

describe("after the lead's app is killed at 60 s", () => {
  function resumeAt(seconds) {
    const site = new TestSite();
    const attendee = site.addAttendee();
    const round = site.runCapture(60);
    const { checkIns } = site.lead.host.getLog(round);
    site.killApp(site.lead);
    site.advanceSeconds(seconds - 60);
    site.lead = site.relaunchApp(site.lead);
    checkIns.forEach(checkIn => site.lead.host.storeCheckIn(round, checkIn));
    site.startCapture({
      roundSecret: round.roundSecret,
      elapsedMs: seconds * 1000,
      storedMemberNumbers: [...checkIns.keys()],
    });
    return { site, attendee, round };
  }

  test('a round resumed at 90 s counts new arrivals', () => {
    const { site, round } = resumeAt(90);

    site.addAttendee();
    site.advanceSeconds(15);

    expect(site.getCountedNumbers(round)).toEqual([2, 3]);
  });

  test('a round resumed at 90 s keeps its deadline', () => {
    const { site, round } = resumeAt(90);

    site.advanceSeconds(100);

    expect(site.lead.host.getLog(round).endedAt).toBe(150_000);
  });

  test('a round resumed at 170 s announces its result', () => {
    const { site, attendee, round } = resumeAt(170);

    site.advanceSeconds(20);

    expect(attendee.host.getLog(round).ownMark).toEqual(PRESENT);
  });

  test('a round resumed after an hour closes at once with 150 s', () => {
    const { site, round } = resumeAt(3600);

    expect(site.lead.host.getLog(round).result.durationMs).toBe(150_000);
  });

  test('a round resumed after an hour sends nothing', () => {
    const { site } = resumeAt(3600);
    const uuids = site.recordUuids();

    site.advanceSeconds(20);

    expect(uuids.size).toBe(0);
  });

  test('an attendee who hears no result is given no mark', () => {
    const { attendee, round } = resumeAt(3600);

    expect(attendee.host.getLog(round).ownMark).toBeNull();
  });
});
