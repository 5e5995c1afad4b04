import {
  computeCheckInProof,
  computeStopProof,
} from '../../../src/domain/mesh/proofs';
import { TestSite } from './test-site';

function createCheckIn(round, memberNumber, signerKeys) {
  const [{ key }] = signerKeys.memberKeys;
  return {
    kind: 'checkIn',
    roundId: round.roundId,
    memberNumber,
    generation: 0,
    timestamp: 0,
    proof: computeCheckInProof(key, round.roundSecret, 0),
  };
}

test("a member's key counts their own number but not another's", () => {
  const site = new TestSite();
  const [forger, absentee] = [site.enrollMember(), site.enrollMember()];
  const round = site.startCapture();

  site.injectFrame(createCheckIn(round, forger.memberNumber, forger));
  site.injectFrame(createCheckIn(round, absentee.memberNumber, forger));
  site.advanceSeconds(20);

  expect(site.getCountedNumbers(round)).toEqual([forger.memberNumber]);
});

test("a forged check-in does not block the member's real one at a relay", () => {
  const site = new TestSite();
  const relay = site.addAttendee({ distance: 1 });
  const keys = site.enrollMember();
  const round = site.startCapture();
  site.injectFrame(createCheckIn(round, keys.memberNumber, relay.keys), 2);
  site.advanceSeconds(10);

  site.addAttendee({ distance: 2, keys });
  site.advanceSeconds(20);

  expect(site.getCountedNumbers(round)).toContain(keys.memberNumber);
});

test("the previous round's frames are not counted when replayed", () => {
  const site = new TestSite();
  const attendee = site.addAttendee();
  const uuids = site.recordUuids();
  const firstRound = site.runCapture(5);
  expect(site.getCountedNumbers(firstRound)).toEqual([attendee.memberNumber]);
  site.killApp(attendee);
  site.lead.engine.endRound(firstRound);

  uuids.forEach(uuid => site.addBareHardware().radio.startAdvertising(uuid));
  const secondRound = site.runCapture(30);

  expect(site.getCountedNumbers(secondRound)).toEqual([]);
});

test("the previous round's proof is not counted under the new round's id", () => {
  const site = new TestSite();
  const keys = site.enrollMember();
  const firstRound = site.runCapture(1);
  site.endCapture(firstRound);
  const secondRound = site.startCapture();

  const oldCheckIn = createCheckIn(firstRound, keys.memberNumber, keys);
  site.injectFrame({ ...oldCheckIn, roundId: secondRound.roundId });
  site.advanceSeconds(20);

  expect(site.getCountedNumbers(secondRound)).toEqual([]);
});

test('a removed member is not counted', () => {
  const site = new TestSite();
  const removed = site.addAttendee();
  site.group.enrollMember(removed.memberNumber, { isAttendee: false });

  const round = site.runCapture(30);

  expect(removed.host.getLog(round).checkInStates).toEqual(['searching']);
  expect(site.getCountedNumbers(round)).toEqual([]);
});

test('a removed member cannot claim a higher generation', () => {
  const site = new TestSite();
  const keys = site.enrollMember();
  site.group.enrollMember(keys.memberNumber, { isAttendee: false });
  const round = site.startCapture();

  const checkIn = createCheckIn(round, keys.memberNumber, keys);
  site.injectFrame({ ...checkIn, generation: 1 });
  site.advanceSeconds(20);

  expect(site.getCountedNumbers(round)).toEqual([]);
});

test('a second account on one install is not counted', () => {
  const site = new TestSite();
  const phone = site.addAttendee();
  const round = site.runCapture(10);
  phone.engine.dispose();

  const secondLaunch = site.launchApp(phone.hardware);
  secondLaunch.host.claimRound = () => false;
  site.signIn(secondLaunch, site.enrollMember());
  site.advanceSeconds(30);

  expect(secondLaunch.host.getLog(round).heardRound).not.toBeNull();
  expect(site.getCountedNumbers(round)).toEqual([phone.memberNumber]);
});

test("an attendee's key cannot stop a round", () => {
  const site = new TestSite();
  const [{ key }] = site.enrollMember().memberKeys;
  const round = site.startCapture();

  const proof = computeStopProof(key, round.roundSecret);
  site.injectFrame({ kind: 'stop', roundId: round.roundId, proof });
  site.advanceSeconds(20);

  expect(site.lead.host.getLog(round).result).toBeNull();
});

test('a forged page does not make the lead skip a check-in', () => {
  const site = new TestSite();
  const keys = site.enrollMember();
  const round = site.startCapture();
  const chunk = 'ff'.repeat(10);
  site.injectFrame({ kind: 'page', roundId: round.roundId, index: 0, chunk });
  site.advanceSeconds(10);

  site.injectFrame(createCheckIn(round, keys.memberNumber, keys));
  site.advanceSeconds(10);

  expect(site.getCountedNumbers(round)).toEqual([keys.memberNumber]);
});
