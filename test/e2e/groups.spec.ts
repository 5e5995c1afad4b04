import { expect, test } from './support/fixtures';
import { ADMIN, ANA } from './support/people';
import type { PhoneDriver } from './support/phone-driver';

function getJoinCode(phone: PhoneDriver) {
  return phone.getFigure(/^Join code/).getByText(/^[A-Z0-9]{6}$/);
}

async function submitJoinCode(phone: PhoneDriver, joinCode: string) {
  await phone.tapButton('Join with code');
  await phone.getField('Join code').fill(joinCode);
  await phone.tapButton('Join group');
}

test('acceptance 2: a second user joins "Bio 101" by its code and gets an attendee badge', async ({
  room,
}) => {
  await room.seedAccounts([ADMIN, ANA]);
  const admin = await room.addPhone(ADMIN);
  const attendee = await room.addPhone(ANA);
  await admin.tapButton('Create group');
  await admin.getField('Group name').fill('Bio 101');
  await admin.tapButton('Save');
  const joinCode = await getJoinCode(admin).innerText();

  await submitJoinCode(attendee, ` ${joinCode.toLowerCase()} `);

  await expect(attendee.getCard('Bio 101')).toContainText('Attendee');
  await expect(admin.getRow(ANA)).toContainText('Attendee');
});

test('a member who enters the code again sees "Already a member"', async ({
  room,
}) => {
  const { joinCode } = await room.seedClass({ attendees: [ANA] });
  const attendee = await room.addPhone(ANA);

  await submitJoinCode(attendee, joinCode);

  await expect(attendee.errorText).toHaveText('Already a member');
});

test('after the code is regenerated, the old one shows "No group with that code"', async ({
  room,
}) => {
  const { joinCode: oldCode } = await room.seedClass();
  await room.seedAccounts([ANA]);
  const admin = await room.addPhone(ADMIN);
  const nonMember = await room.addPhone(ANA);
  await admin.openGroup();
  await admin.openTab('Members');

  await admin.tapButton('Regenerate code');
  await admin.confirmDialog('Regenerate the code?', 'Regenerate code');
  await expect(getJoinCode(admin)).not.toHaveText(oldCode);
  await submitJoinCode(nonMember, oldCode);

  await expect(nonMember.errorText).toHaveText('No group with that code');
});

test('"Copy code" puts the join code on the clipboard', async ({
  context,
  page,
  room,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  const { joinCode } = await room.seedClass();
  const admin = await room.addPhone(ADMIN);
  await admin.openGroup();
  await admin.openTab('Members');

  await admin.tapButton('Copy code');

  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toBe(joinCode);
});

test('a group name past its length shows an inline error and keeps the text', async ({
  room,
}) => {
  const longName = 'B'.repeat(81);
  await room.seedAccounts([ADMIN]);
  const admin = await room.addPhone(ADMIN);
  await admin.tapButton('Create group');

  await admin.getField('Group name').fill(longName);
  await admin.tapButton('Save');

  await expect(admin.errorText).toHaveText('Use 80 characters or fewer');
  await expect(admin.getField('Group name')).toHaveValue(longName);
});

test("a new group name reaches the members' phones", async ({ room }) => {
  await room.seedClass({ attendees: [ANA] });
  const admin = await room.addPhone(ADMIN);
  const attendee = await room.addPhone(ANA);
  await admin.openGroup();

  await admin.tapButton('Group options');
  await admin.tapButton('Edit group');
  await admin.getField('Group name').fill('Botany');
  await admin.tapButton('Save');

  await expect(attendee.getCard('Botany')).toBeVisible();
});

test('deleting a group removes it for every member', async ({ room }) => {
  await room.seedClass({ attendees: [ANA] });
  const admin = await room.addPhone(ADMIN);
  const attendee = await room.addPhone(ANA);
  await admin.openGroup();

  await admin.tapButton('Group options');
  await admin.tapButton('Delete group');
  await admin.confirmDialog('Delete Bio 101?', 'Delete group');

  await expect(admin.getText('No groups yet')).toBeVisible();
  await expect(attendee.getText('No groups yet')).toBeVisible();
});

test('saving a new group again after a lost reply creates one group', async ({
  room,
}) => {
  await room.seedAccounts([ADMIN]);
  const admin = await room.addPhone(ADMIN);
  await admin.system.dropNextReply('createGroup');
  await admin.tapButton('Create group');
  await admin.getField('Group name').fill('Bio 101');
  await admin.tapButton('Save');
  await expect(admin.errorText).toContainText('needs an internet connection');

  await admin.tapButton('Save');
  await expect(getJoinCode(admin)).toBeVisible();
  await admin.tapButton('Back');

  await expect(admin.getCard('Bio 101')).toHaveCount(1);
});
