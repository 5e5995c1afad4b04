import { SESSION_ID } from '../../../bench/mesh/simulated-group';
import { splitSealedResult } from '../../../src/domain/mesh/partial-result';
import { sealResult } from '../../../src/domain/mesh/sealed-result';
import { TestSite } from './test-site';

test('a co-admin stores what it hears as unconfirmed', () => {
  const site = new TestSite();
  const coAdmin = site.addAdmin();
  const round = site.runCapture(10);

  const { memberNumber } = site.addAttendee();
  site.advanceSeconds(10);

  const { checkIns } = coAdmin.host.getLog(round);
  expect(checkIns.get(memberNumber).isConfirmed).toBe(false);
});

test('a co-admin does not confirm for a lead that can scan', () => {
  const site = new TestSite();
  const coAdmin = site.addAdmin();
  const round = site.runCapture(10);
  site.lead.hardware.setBluetooth(false);

  const { memberNumber, host } = site.addAttendee();
  site.advanceSeconds(30);

  expect(site.getCountedNumbers(round, coAdmin)).toEqual([memberNumber]);
  expect(host.getLog(round).checkInStates).not.toContain('confirmed');
});

test('a co-admin relays check-ins', () => {
  const site = new TestSite();
  site.addAdmin({ distance: 1 });
  const attendee = site.addAttendee({ distance: 2 });

  const round = site.runCapture(15);

  expect(site.getCountedNumbers(round)).toEqual([attendee.memberNumber]);
});

test('a co-admin ends the round from three hops away', () => {
  const site = new TestSite();
  site.addAttendee({ distance: 1 });
  site.addAttendee({ distance: 2 });
  const coAdmin = site.addAdmin({ distance: 3 });
  const round = site.runCapture(20);

  coAdmin.engine.endRound(round);
  site.advanceSeconds(20);

  expect(site.lead.host.getLog(round).result).not.toBeNull();
  expect(coAdmin.host.getLog(round).sealedResult).not.toBeNull();
});

test('a co-admin refuses a result with a false seal, which an attendee cannot check', () => {
  const site = new TestSite();
  const [coAdmin, attendee] = [site.addAdmin(), site.addAttendee()];
  const round = site.runCapture(10);
  const { roundId } = round;
  const result = {
    sessionId: SESSION_ID,
    roundId,
    startedAt: 0,
    durationMs: 0,
    leadNumber: 1,
    marks: [],
  };

  splitSealedResult(sealResult(result, '00')).forEach((chunk, index) =>
    site.injectFrame({ kind: 'result', roundId, index, chunk }),
  );
  site.advanceSeconds(20);

  expect(attendee.host.getLog(round).sealedResult).not.toBeNull();
  expect(coAdmin.host.getLog(round).sealedResult).toBeNull();
});

describe('when the lead cannot scan', () => {
  function runRound() {
    const site = new TestSite({ model: 'android11' });
    const [coAdmin, attendee] = [site.addAdmin(), site.addAttendee()];
    return { site, coAdmin, attendee, round: site.runCapture(15) };
  }

  test('a co-admin confirms the check-ins that it stores', () => {
    const { coAdmin, attendee, round } = runRound();

    const { checkIns } = coAdmin.host.getLog(round);
    expect(checkIns.get(attendee.memberNumber).isConfirmed).toBe(true);
    expect(attendee.host.getLog(round).checkInStates).toContain('confirmed');
  });

  test('its result tells nobody an automatic Absent', () => {
    const { site, attendee, round } = runRound();

    site.endCapture(round);

    const { sealedResult, ownMark } = attendee.host.getLog(round);
    expect(sealedResult).not.toBeNull();
    expect(ownMark).toBeNull();
  });
});
