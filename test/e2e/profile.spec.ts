import { expect, test } from './support/fixtures';
import { ADMIN, ANA } from './support/people';
import type { PhoneDriver } from './support/phone-driver';

async function deleteAccount(phone: PhoneDriver) {
  await phone.tapButton('Profile');
  await phone.tapButton('Delete account');
  await phone.confirmDialog('Delete your account?', 'Delete account');
}

test("a new display name reaches the admin's member list", async ({ room }) => {
  await room.seedClass({ attendees: [ANA] });
  const admin = await room.addPhone(ADMIN);
  const attendee = await room.addPhone(ANA);

  await attendee.tapButton('Profile');
  await attendee.getField('Display name').fill('Ana Costa');
  await attendee.tapButton('Save');

  await admin.openGroup();
  await admin.openTab('Members');
  await expect(admin.getRow('Ana Costa')).toBeVisible();
});

test('a deleted account is signed out, and its records are exported as "Deleted user"', async ({
  room,
}) => {
  await room.seedClass({ attendees: [ANA], closedSessions: [[ANA]] });
  const admin = await room.addPhone(ADMIN);
  const attendee = await room.addPhone(ANA);

  await deleteAccount(attendee);

  await expect(attendee.getButton('Send code')).toBeVisible();
  await admin.openSession('Week 1');
  await expect(admin.getRow('Deleted user')).toContainText('Present');
  await admin.tapButton('Export session');
  const { rows } = await admin.system.readSharedCsv();
  expect(rows.slice(1)).toEqual([['Deleted user', 'present', 'auto', '']]);
});

test('the last admin cannot delete their account', async ({ room }) => {
  await room.seedClass({ attendees: [ANA] });
  const admin = await room.addPhone(ADMIN);

  await deleteAccount(admin);

  await expect(admin.dialog).toContainText('Promote another admin first');
});
