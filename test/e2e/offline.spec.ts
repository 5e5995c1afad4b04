import { expect, test } from './support/fixtures';
import { ADMIN, ANA, CO_ADMIN, TOM } from './support/people';

test('acceptance 9: a capture in airplane mode reaches the other admin after reconnecting', async ({
  room,
}) => {
  await room.seedClass({ admins: [ADMIN, CO_ADMIN], attendees: [ANA, TOM] });
  const admin = await room.addPhone(ADMIN, { internet: 'offline' });
  const farAdmin = await room.addPhone(CO_ADMIN, { position: [500, 0] });
  await room.addCrowdPhone(ANA);
  await admin.startAttendance('Lab');
  await expect(admin.getFigure('1 of 2 counted')).toBeVisible();
  await admin.tapButton('End now');
  await expect(admin.getText('Not yet synced')).toBeVisible();
  await farAdmin.openSession('Lab');
  await expect(farAdmin.getText('Scheduled')).toBeVisible();

  await admin.system.setInternet('online');

  await expect(farAdmin.getText('Closed')).toBeVisible();
  await expect(farAdmin.getRow(ANA)).toContainText('Present');
  await expect(farAdmin.getRow(TOM)).toContainText('Absent');
  await expect(admin.getText('Not yet synced')).toBeHidden();
});

test('an offline launch shows the cached groups with the "Offline" chip until it reconnects', async ({
  room,
}) => {
  await room.seedClass({ attendees: [ANA] });
  const phone = await room.addPhone(ANA, { internet: 'offline' });
  await expect(phone.getCard('Bio 101')).toContainText('Next: Lab');
  await expect(phone.getText('Offline')).toBeVisible();

  await phone.system.setInternet('online');

  await expect(phone.getText('Offline')).toBeHidden();
});

test('capture starts within 2 s on a network that passes nothing', async ({
  room,
}) => {
  await room.seedClass({ attendees: [ANA] });
  const admin = await room.addPhone(ADMIN, { internet: 'stalled' });
  await admin.openSession('Lab');
  await room.pauseClock();

  await admin.tapButton('Start attendance');
  await room.advanceClock(2_000);

  await expect(admin.countdown).toBeVisible();
});

test('"Count now" runs a whole round with no internet on any phone', async ({
  room,
}) => {
  await room.seedClass({ attendees: [ANA] });
  const admin = await room.addPhone(ADMIN, { internet: 'offline' });
  const attendee = await room.addPhone(ANA, { internet: 'offline' });
  await admin.openGroup();

  await admin.tapButton('Count now');
  await expect(
    attendee.getHeading('Attendance open — keep the app open'),
  ).toBeVisible();
  await expect(admin.getFigure('1 of 1 counted')).toBeVisible();
  await admin.tapButton('End now');

  await expect(admin.getFigure('1 present')).toBeVisible();
  await expect(attendee.getHeading('Present')).toBeVisible();
  await expect(attendee.dialog).toContainText('Not yet synced');
});

test('a round whose lead lost the connection reads "Waiting for results" until the lead syncs', async ({
  room,
}) => {
  await room.seedClass({ admins: [ADMIN, CO_ADMIN], attendees: [TOM] });
  const admin = await room.addPhone(ADMIN);
  const farAdmin = await room.addPhone(CO_ADMIN, { position: [500, 0] });
  const farAttendee = await room.addPhone(TOM, { position: [1000, 0] });
  await farAdmin.openSession('Lab');
  await admin.startAttendance('Lab');
  await expect(farAttendee.getHeading('Searching')).toBeVisible();

  await admin.system.setInternet('offline');
  await room.advanceClock(155_000);
  await expect(farAdmin.getText('Waiting for results')).toBeVisible();
  await expect(farAttendee.getHeading('Waiting for results')).toBeVisible();
  expect(await farAttendee.system.listNotificationTitles()).toEqual([]);

  await admin.system.setInternet('online');
  await expect(farAdmin.getText('Closed')).toBeVisible();
  await expect(farAttendee.getHeading('Absent')).toBeVisible();
});

test('a write that the server refuses is shown and rolled back', async ({
  room,
}) => {
  await room.seedClass({ admins: [ADMIN, CO_ADMIN] });
  const admin = await room.addPhone(ADMIN);
  const coAdmin = await room.addPhone(CO_ADMIN, { internet: 'offline' });
  await coAdmin.openGroup();
  await coAdmin.tapButton('Group options');
  await coAdmin.tapButton('Edit group');
  await coAdmin.getField('Group name').fill('Botany');
  await coAdmin.tapButton('Save');
  await expect(coAdmin.getHeading('Botany')).toBeVisible();
  await admin.openGroup();
  await admin.openTab('Members');
  await admin.tapButton(`Options for ${CO_ADMIN}`);
  await admin.tapButton('Demote to attendee');
  await admin.confirmDialog(`Demote ${CO_ADMIN}?`, 'Demote to attendee');
  await expect(admin.getRow(CO_ADMIN)).toContainText('Attendee');

  await coAdmin.system.setInternet('online');

  await expect(
    coAdmin.getBanner('The group’s details were not saved'),
  ).toContainText('You are no longer an admin');
  await expect(coAdmin.getHeading('Bio 101')).toBeVisible();
});

test('signing out with unsent work needs a confirmation that says so', async ({
  room,
}) => {
  await room.seedClass({ attendees: [ANA], closedSessions: [[]] });
  const admin = await room.addPhone(ADMIN, { internet: 'offline' });
  await admin.openSession('Week 1');
  await admin.markAttendee(ANA, 'present');
  await admin.system.relaunchApp();
  await expect(admin.getText('1 change to send')).toBeVisible();

  await admin.tapButton('Profile');
  await admin.tapButton('Sign out');

  await expect(admin.getHeading('Sign out with unsent work?')).toBeVisible();
});
