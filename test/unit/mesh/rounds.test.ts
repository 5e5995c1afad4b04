import {
  LEAD_NUMBER,
  SESSION_ID,
  SimulatedGroup,
} from '../../../bench/mesh/simulated-group';
import { getSessionHint } from '../../../src/domain/ids';
import { MAX_MEMBER_NUMBER } from '../../../src/domain/limits';
import { hasValidSeal } from '../../../src/domain/mesh/sealed-result';
import { ABSENT, PRESENT, TestSite } from './test-site';

function addGroupWithLead(site) {
  const group = new SimulatedGroup(site.getRandomBytes);
  const keys = group.enrollMember(LEAD_NUMBER, { isAttendee: false });
  const lead = site.addAttendee({ keys });
  lead.host.rostersByGroupId.set(group.groupId, group.roster);
  return { group, lead };
}

test('the call tells an attendee the round, the session and the elapsed time', () => {
  const site = new TestSite();
  const round = site.runCapture(40);

  const attendee = site.addAttendee();
  site.advanceSeconds(1);

  expect(attendee.host.getLog(round).heardRound).toEqual({
    groupId: round.groupId,
    roundId: round.roundId,
    sessionHint: getSessionHint(SESSION_ID),
    elapsedMs: expect.closeTo(40_000, -3.4),
  });
});

test('a round closes by itself after 150 s', () => {
  const site = new TestSite();
  const log = site.lead.host.getLog(site.runCapture(149.9));
  expect(log.result).toBeNull();

  site.advanceSeconds(0.1);

  expect(log.result.durationMs).toBe(150_000);
});

test('a change of the wall clock does not move the deadline', () => {
  const site = new TestSite();
  const round = site.runCapture(10);

  site.lead.clock.setWallError(3_600_000);
  site.advanceSeconds(200);

  expect(site.lead.host.getLog(round).endedAt).toBe(150_000);
});

test('a check-in sent after "End now" is not counted, and its sender is told Absent', () => {
  const site = new TestSite();
  const attendee = site.addAttendee();
  attendee.host.onRoundHeard = round => site.lead.engine.endRound(round);

  const round = site.runCapture(30);

  expect(site.getCountedNumbers(round)).toEqual([]);
  expect(attendee.host.getLog(round).ownMark).toEqual(ABSENT);
});

test("an attendee receives the whole result with the lead's seal", () => {
  const site = new TestSite();
  const attendee = site.addAttendee();
  const round = site.runCapture(10);

  site.endCapture(round);

  const { sealedResult } = attendee.host.getLog(round);
  const [adminSecret] = site.lead.keys.adminSecrets;
  expect(hasValidSeal(sealedResult, adminSecret.key)).toBe(true);
});

test('a member is confirmed only once the lead has stored the check-in', () => {
  const site = new TestSite();
  const attendee = site.addAttendee();
  const storeCheckIn = jest.spyOn(site.lead.host, 'storeCheckIn');
  storeCheckIn.mockImplementation(() => {
    throw new Error('ENOSPC');
  });
  const { checkInStates } = attendee.host.getLog(site.runCapture(20));
  expect(checkInStates).toEqual(['searching']);

  storeCheckIn.mockRestore();
  site.advanceSeconds(10);

  expect(checkInStates).toEqual(['searching', 'confirmed']);
});

test('the lead stores a repeated check-in once', () => {
  const site = new TestSite();
  site.addAttendee();
  const storeCheckIn = jest.spyOn(site.lead.host, 'storeCheckIn');

  site.runCapture(20);

  expect(storeCheckIn).toHaveBeenCalledTimes(1);
});

test('confirmMembers confirms a member whom the lead cannot hear', () => {
  const site = new TestSite();
  const attendee = site.addAttendee({ canAdvertise: false });
  const round = site.runCapture(10);

  site.lead.engine.confirmMembers(round, [attendee.memberNumber]);
  site.advanceSeconds(10);

  expect(attendee.host.getLog(round).checkInStates).toContain('confirmed');
});

test('the highest member number is counted and confirmed', () => {
  const site = new TestSite();
  const keys = site.group.enrollMember(MAX_MEMBER_NUMBER);
  const attendee = site.addAttendee({ keys });

  const round = site.runCapture(10);

  expect(attendee.host.getLog(round).checkInStates).toContain('confirmed');
});

test('two groups capture in one room at the same time', () => {
  const site = new TestSite();
  const other = addGroupWithLead(site);
  site.addAttendee({ keys: site.group.enrollMember(2) });
  site.addAttendee({ keys: other.group.enrollMember(3) });
  const sharedPhone = site.addAttendee({ keys: site.group.enrollMember(4) });
  sharedPhone.engine.setGroups([sharedPhone.keys, other.group.enrollMember(5)]);

  const otherRound = site.startRound(other.lead, other.group.groupId);
  const round = site.runCapture(15);

  expect(site.getCountedNumbers(round)).toEqual([2, 4]);
  expect(site.getCountedNumbers(otherRound, other.lead)).toEqual([3, 5]);
});

test('a user in 20 groups is counted in the one that captures', () => {
  const site = new TestSite();
  const attendee = site.addAttendee();
  const otherKeys = Array.from({ length: 19 }, () =>
    new SimulatedGroup(site.getRandomBytes).enrollMember(7),
  );
  attendee.engine.setGroups([...otherKeys, attendee.keys]);

  const round = site.runCapture(10);

  expect(site.getCountedNumbers(round)).toEqual([attendee.memberNumber]);
});

describe('re-capturing straight after "End now"', () => {
  function runTwoRounds() {
    const site = new TestSite();
    const attendee = site.addAttendee();
    const firstRound = site.runCapture(10);
    site.lead.engine.endRound(firstRound);
    return { site, attendee, firstRound, secondRound: site.runCapture(20) };
  }

  test('counts the attendee again', () => {
    const { site, attendee, secondRound } = runTwoRounds();

    expect(site.getCountedNumbers(secondRound)).toEqual([
      attendee.memberNumber,
    ]);
  });

  test('still delivers the first result', () => {
    const { attendee, firstRound } = runTwoRounds();

    expect(attendee.host.getLog(firstRound).ownMark).toEqual(PRESENT);
  });
});

test('each of 12 rounds within one minute counts the attendee', () => {
  const site = new TestSite();
  const attendee = site.addAttendee();

  for (let index = 0; index < 12; index += 1) {
    const round = site.runCapture(5);
    site.lead.engine.endRound(round);

    expect(site.getCountedNumbers(round)).toEqual([attendee.memberNumber]);
  }
});

test('the call of a round that the host knows to be closed is ignored', () => {
  const site = new TestSite();
  const attendee = site.addAttendee();
  attendee.host.isRoundClosed = () => true;

  const round = site.runCapture(10);

  expect(attendee.host.getLog(round).heardRound).toBeNull();
});

test('a round that the cloud closes first is reported as ended once', () => {
  const site = new TestSite();
  const attendee = site.addAttendee();
  const onRoundEnded = jest.spyOn(attendee.host, 'onRoundEnded');
  const round = site.runCapture(10);

  attendee.engine.markRoundClosed(round);
  expect(onRoundEnded).toHaveBeenCalledTimes(1);
  site.endCapture(round);

  expect(onRoundEnded).toHaveBeenCalledTimes(1);
});

test('leadRound without an admin secret throws an error that names the group', () => {
  const site = new TestSite();
  const { groupId } = site.group;

  expect(() => site.startRound(site.addAttendee(), groupId)).toThrow(groupId);
});
