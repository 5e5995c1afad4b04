import { expect, test } from './support/fixtures';
import { ADMIN, ANA, TOM } from './support/people';

test('a new session reaches attendees with its date, time and note', async ({
  room,
}) => {
  await room.seedClass({ attendees: [ANA] });
  const admin = await room.addPhone(ADMIN);
  const attendee = await room.addPhone(ANA);
  await admin.openGroup();

  await admin.tapButton('New session');
  await admin.getField('Title').fill('Field trip');
  await admin.getField('Time').fill('09:30');
  await admin.getField('Date').fill('2040-05-20');
  await admin.getField('Note (optional)').fill('Bring boots');
  await admin.tapButton('Save');

  await attendee.openSession('Field trip');
  await expect(attendee.getText('Bring boots')).toBeVisible();
  await expect(attendee.getText('20 May 2040 09:30')).toBeVisible();
});

test('the session list shows an edited title after going back', async ({
  room,
}) => {
  await room.seedClass();
  const admin = await room.addPhone(ADMIN);
  await admin.openSession('Lab');

  await admin.tapButton('Session options');
  await admin.tapButton('Edit session');
  await admin.getField('Title').fill('Microscopy');
  await admin.tapButton('Save');
  await expect(admin.getHeading('Microscopy')).toBeVisible();
  await admin.tapButton('Back');

  await expect(admin.getCard('Microscopy')).toBeVisible();
});

test('leaving a form asks before discarding typed text', async ({ room }) => {
  await room.seedClass();
  const admin = await room.addPhone(ADMIN);
  await admin.openGroup();
  await admin.tapButton('New session');
  await admin.getField('Title').fill('Field trip');

  await admin.tapButton('Back');
  await admin.confirmDialog('Discard your changes?', 'Keep editing');

  await expect(admin.getField('Title')).toHaveValue('Field trip');
});

test('a session that was never captured is deleted without a confirmation', async ({
  room,
}) => {
  await room.seedClass();
  const admin = await room.addPhone(ADMIN);
  await admin.openSession('Lab');

  await admin.tapButton('Session options');
  await admin.tapButton('Delete session');

  await expect(admin.getText('No sessions yet')).toBeVisible();
});

test('a captured session is deleted after a confirmation', async ({ room }) => {
  await room.seedClass({ attendees: [ANA], closedSessions: [[ANA]] });
  const admin = await room.addPhone(ADMIN);
  await admin.openSession('Week 1');

  await admin.tapButton('Session options');
  await admin.tapButton('Delete session');
  await admin.confirmDialog('Delete Week 1?', 'Delete session');

  await expect(admin.getCard('Lab')).toBeVisible();
  await expect(admin.getCard('Week 1')).toBeHidden();
});

test('the "Absent" filter lists only absent attendees', async ({ room }) => {
  await room.seedClass({ attendees: [ANA, TOM], closedSessions: [[ANA]] });
  const admin = await room.addPhone(ADMIN);
  await admin.openSession('Week 1');

  await admin.screen.getByRole('switch', { name: 'Absent' }).click();

  await expect(admin.screen.getByRole('listitem')).toHaveText([
    new RegExp(TOM),
  ]);
});

test('an attendee sees only their own status in a session', async ({
  room,
}) => {
  await room.seedClass({ attendees: [ANA, TOM], closedSessions: [[ANA]] });
  const attendee = await room.addPhone(ANA);

  await attendee.openSession('Week 1');

  await expect(attendee.getHeading('Present')).toBeVisible();
  await expect(attendee.getText(TOM)).toBeHidden();
  await expect(attendee.getButton('Start attendance')).toBeHidden();
});
