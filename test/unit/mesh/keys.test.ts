import { TestSite } from './test-site';

function renewLeadKeys(site) {
  const { memberNumber, engine } = site.lead;
  const keys = site.group.enrollMember(memberNumber, { isAttendee: false });
  engine.setGroups([keys]);
}

test("a member who joins 30 s into the capture is counted without the lead's roster knowing", () => {
  const site = new TestSite();
  site.freezeLeadRoster();
  const round = site.runCapture(30);

  const newMember = site.addAttendee();
  site.advanceSeconds(10);

  expect(site.getCountedNumbers(round)).toEqual([newMember.memberNumber]);
});

test("an uncounted member outside the lead's roster is not told Absent", () => {
  const site = new TestSite();
  site.freezeLeadRoster();
  const newMember = site.addAttendee({ canAdvertise: false });
  const round = site.runCapture(10);

  site.endCapture(round);

  const { sealedResult, ownMark } = newMember.host.getLog(round);
  expect(sealedResult).not.toBeNull();
  expect(ownMark).toBeNull();
});

test.each([
  ['an attendee on a new phone', true],
  ['a removed member who has rejoined', false],
])(
  "%s is counted with a generation above the roster's",
  (_name, isAttendee) => {
    const site = new TestSite();
    site.group.enrollMember(2, { isAttendee });
    site.freezeLeadRoster();
    site.addAttendee({ keys: site.group.enrollMember(2, { generation: 1 }) });

    const { checkIns } = site.lead.host.getLog(site.runCapture(10));

    expect(checkIns.get(2).generation).toBe(1);
  },
);

test("a replaced phone, with a generation below the roster's, is not counted", () => {
  const site = new TestSite();
  const oldPhone = site.addAttendee();
  site.group.enrollMember(oldPhone.memberNumber, { generation: 1 });

  const round = site.runCapture(20);

  expect(site.getCountedNumbers(round)).toEqual([]);
});

test('keys renewed mid-round replace a refused check-in', () => {
  const site = new TestSite();
  const { memberNumber, engine } = site.addAttendee();
  const newKeys = site.group.enrollMember(memberNumber, { generation: 1 });
  const round = site.runCapture(20);

  engine.setGroups([newKeys]);
  site.advanceSeconds(10);

  expect(site.getCountedNumbers(round)).toEqual([memberNumber]);
});

test('a lead with an older secret version counts a member with the newer one', () => {
  const site = new TestSite();
  site.group.rotateSecret();
  const attendee = site.addAttendee();

  const round = site.runCapture(10);

  expect(site.getCountedNumbers(round)).toEqual([attendee.memberNumber]);
});

test('a lead with a newer secret version counts a member with the older one', () => {
  const site = new TestSite();
  const attendee = site.addAttendee();
  site.group.rotateSecret();
  renewLeadKeys(site);

  const round = site.runCapture(10);

  expect(site.getCountedNumbers(round)).toEqual([attendee.memberNumber]);
});

test("a former admin's secret cannot stop a round", () => {
  const site = new TestSite();
  const formerAdmin = site.addAdmin();
  site.group.rotateSecret();
  renewLeadKeys(site);
  const round = site.runCapture(10);

  formerAdmin.engine.endRound(round);
  site.advanceSeconds(20);

  expect(site.lead.host.getLog(round).result).toBeNull();
});

test('a phone that leaves the group mid-round ends the round and becomes inactive', () => {
  const site = new TestSite();
  const { engine, host } = site.addAttendee();
  const round = site.runCapture(10);

  engine.setGroups([]);

  expect(host.getLog(round).endedAt).toBe(10_000);
  expect(host.isActive).toBe(false);
});

test('a lead that is demoted mid-round keeps counting', () => {
  const site = new TestSite();
  const round = site.runCapture(10);

  site.lead.engine.setGroups([{ ...site.lead.keys, adminSecrets: [] }]);
  const attendee = site.addAttendee();
  site.advanceSeconds(10);

  expect(site.getCountedNumbers(round)).toEqual([attendee.memberNumber]);
});
