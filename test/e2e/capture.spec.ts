import { expect, test } from './support/fixtures';
import { ADMIN, ANA, CO_ADMIN, LENA, TOM } from './support/people';

test('acceptance 3: the countdown reaches 0 at 150 s and the session closes', async ({
  room,
}) => {
  await room.seedClass({ attendees: [ANA] });
  const admin = await room.addPhone(ADMIN);
  await room.pauseClock();
  await admin.startAttendance('Lab');
  await expect(admin.countdown).toHaveText('150 s');

  await room.advanceClock(149_900);
  await expect(admin.countdown).toHaveText('1 s');
  // The screen leaves at 0, so the last value is read from the element itself.
  const countdownElement = await admin.countdown.elementHandle();
  await room.advanceClock(100);

  await expect(admin.getText('Closed')).toBeVisible();
  expect(await countdownElement!.textContent()).toBe('0 s');
});

test('acceptance 4: the count rises to 3 as attendees with no internet are heard', async ({
  room,
}) => {
  const attendees = [ANA, TOM, LENA];
  await room.seedClass({ attendees });
  const admin = await room.addPhone(ADMIN);
  await Promise.all(attendees.map(name => room.addCrowdPhone(name)));
  await room.pauseClock();
  await admin.startAttendance('Lab');
  await expect(admin.getFigure('0 of 3 counted')).toBeVisible();

  await room.resumeClock();

  await expect(admin.getFigure('3 of 3 counted')).toBeVisible();
  await expect(admin.getHeading('Everyone is here')).toBeVisible();
  const foundList = admin.screen.getByRole('list', { name: 'Found' });
  for (const name of attendees) {
    await expect(foundList).toContainText(name);
  }
});

test('acceptance 5: "End now" at 40 s closes the session, and a late attendee is not counted', async ({
  room,
}) => {
  await room.seedClass({ attendees: [ANA, TOM] });
  const admin = await room.addPhone(ADMIN);
  await room.addCrowdPhone(ANA);
  const lateAttendee = await room.addPhone(TOM, {
    model: 'android11',
    internet: 'offline',
  });
  await room.pauseClock();
  await admin.startAttendance('Lab');
  await room.advanceClock(40_000);
  await expect(admin.countdown).toHaveText('110 s');

  await admin.tapButton('End now');
  await expect(admin.getText('Closed')).toBeVisible();
  // This phone cannot hear that the round is over, so its check-in does go on the air.
  await lateAttendee.tapButton("I'm here");
  await expect(lateAttendee.getText(/Checking you in/)).toBeVisible();
  await room.advanceClock(15_000);
  await room.resumeClock();

  await expect(admin.getText('Not yet synced')).toBeHidden();
  await expect(admin.getRow(ANA)).toContainText('Present');
  await expect(admin.getRow(TOM)).toContainText('Absent');
});

test('acceptance 6: a counted attendee is told "Present" and an absent one "Absent"', async ({
  room,
}) => {
  await room.seedClass({ attendees: [ANA, TOM] });
  const admin = await room.addPhone(ADMIN);
  const nearAttendee = await room.addPhone(ANA, { internet: 'offline' });
  const farAttendee = await room.addPhone(TOM, { position: [500, 0] });
  await admin.startAttendance('Lab');
  await expect(nearAttendee.getHeading('Confirmed')).toBeVisible();
  await expect(farAttendee.getHeading('Searching')).toBeVisible();

  await admin.tapButton('End now');

  for (const [phone, status] of [
    [nearAttendee, 'Present'],
    [farAttendee, 'Absent'],
  ] as const) {
    await expect(phone.getHeading(status)).toBeVisible();
    await phone.tapButton('Done');
    await expect(phone.getBanner('Bio 101: Lab')).toContainText(status);
    expect(await phone.system.listNotificationTitles()).toEqual([status]);
  }
});

test("acceptance 7: a co-admin's manual Present survives a re-capture without that attendee", async ({
  room,
}) => {
  await room.seedClass({
    admins: [ADMIN, CO_ADMIN],
    attendees: [ANA, TOM],
    closedSessions: [[]],
  });
  const admin = await room.addPhone(ADMIN);
  const coAdmin = await room.addPhone(CO_ADMIN);
  await room.addCrowdPhone(TOM);
  await coAdmin.openSession('Week 1');
  await expect(coAdmin.getRow(ANA)).toContainText('Absent');
  await coAdmin.markAttendee(ANA, 'present');

  await admin.startAttendance('Week 1');
  await expect(admin.getFigure('1 of 2 counted')).toBeVisible();
  await admin.tapButton('End now');

  for (const phone of [admin, coAdmin]) {
    await expect(phone.getRow(TOM)).toContainText('Present');
    await expect(phone.getText('Closed')).toBeVisible();
    await expect(phone.getText('Not yet synced')).toBeHidden();
    await expect(phone.getRow(ANA)).toContainText('Present · Manual');
  }
});

test('one tap under "Still missing" marks someone present', async ({
  room,
}) => {
  await room.seedClass({ attendees: [ANA, TOM] });
  const admin = await room.addPhone(ADMIN);
  await admin.startAttendance('Lab');

  await admin.tapButton(`Mark ${ANA} present`);
  await expect(admin.getText('+1 marked by hand')).toBeVisible();
  await admin.tapButton('End now');

  await expect(admin.getRow(ANA)).toContainText('Present · Manual');
  await expect(admin.getRow(TOM)).toContainText('Absent');
});

test('a co-admin with no internet joins a round and ends it', async ({
  room,
}) => {
  await room.seedClass({ admins: [ADMIN, CO_ADMIN], attendees: [ANA, TOM] });
  const admin = await room.addPhone(ADMIN, { internet: 'offline' });
  const coAdmin = await room.addPhone(CO_ADMIN, { internet: 'offline' });
  await room.addCrowdPhone(ANA);
  await admin.startAttendance('Lab');

  await coAdmin.tapButton('Join live count');
  await expect(coAdmin.getFigure('1 of 2 counted')).toBeVisible();
  await expect(admin.getFigure('1 of 2 counted')).toBeVisible();
  await coAdmin.tapButton('End now');

  for (const phone of [admin, coAdmin]) {
    await expect(phone.getText('Closed')).toBeVisible();
    await expect(phone.getRow(ANA)).toContainText('Present');
    await expect(phone.getRow(TOM)).toContainText('Absent');
  }
});

test("a relaunch of the admin's app resumes the round with its count", async ({
  room,
}) => {
  await room.seedClass({ attendees: [ANA, TOM] });
  const admin = await room.addPhone(ADMIN, { internet: 'offline' });
  const attendee = await room.addPhone(ANA, { internet: 'offline' });
  await admin.startAttendance('Lab');
  await expect(attendee.getHeading('Confirmed')).toBeVisible();
  await attendee.system.setBluetooth(false);

  await admin.system.relaunchApp();

  await expect(admin.countdown).toBeVisible();
  await expect(admin.getFigure('1 of 2 counted')).toBeVisible();
});

test('an Android 11 phone is counted after one tap on "I\'m here"', async ({
  room,
}) => {
  await room.seedClass({ attendees: [ANA] });
  const attendee = await room.addPhone(ANA, {
    model: 'android11',
    internet: 'offline',
  });
  const admin = await room.addPhone(ADMIN);
  await admin.startAttendance('Lab');

  await attendee.tapButton("I'm here");

  await expect(admin.getFigure('1 of 1 counted')).toBeVisible();
});

test('a second phone asks "Count this phone instead?", and is then counted as a new phone', async ({
  room,
}) => {
  await room.seedClass({ attendees: [ANA] });
  const admin = await room.addPhone(ADMIN);
  await room.addPhone(ANA, { position: [500, 0] });
  const secondPhone = await room.addPhone(ANA);
  const question = secondPhone.getBanner('Count this phone instead?');
  await expect(question).toBeVisible();

  await secondPhone.tapButton('Count this phone');
  await expect(question).toBeHidden();
  await admin.startAttendance('Lab');

  await expect(secondPhone.getHeading('Confirmed')).toBeVisible();
  await expect(admin.getRow(`${ANA} · new phone`)).toBeVisible();
});
