import { expect, test } from './support/fixtures';
import { ADMIN, ANA, TOM } from './support/people';

test('acceptance 11: the last admin cannot leave', async ({ room }) => {
  await room.seedClass({ attendees: [ANA] });
  const admin = await room.addPhone(ADMIN);
  await admin.openGroup();

  await admin.tapButton('Group options');
  await admin.tapButton('Leave group');

  await expect(admin.getHeading('Promote another admin first')).toBeVisible();
  await admin.system.relaunchApp();
  await expect(admin.getCard('Bio 101')).toContainText('Admin');
});

test('an attendee can leave a group', async ({ room }) => {
  await room.seedClass({ attendees: [ANA] });
  const attendee = await room.addPhone(ANA);
  await attendee.openGroup();

  await attendee.tapButton('Group options');
  await attendee.tapButton('Leave group');
  await attendee.confirmDialog('Leave Bio 101?', 'Leave group');

  await expect(attendee.getText('No groups yet')).toBeVisible();
});

test('a promoted attendee can take attendance', async ({ room }) => {
  await room.seedClass({ attendees: [ANA, TOM] });
  const admin = await room.addPhone(ADMIN);
  const promotedMember = await room.addPhone(ANA);
  await room.addCrowdPhone(TOM);
  await admin.openGroup();
  await admin.openTab('Members');

  await admin.tapButton(`Options for ${ANA}`);
  await admin.tapButton('Promote to admin');
  await admin.confirmDialog(`Promote ${ANA}?`, 'Promote to admin');

  await expect(promotedMember.getCard('Bio 101')).toContainText('Admin');
  await promotedMember.startAttendance('Lab');
  await expect(promotedMember.getFigure('1 of 1 counted')).toBeVisible();
});

test('a removed member keeps their past record, marked as a former member', async ({
  room,
}) => {
  await room.seedClass({ attendees: [ANA, TOM], closedSessions: [[ANA, TOM]] });
  const admin = await room.addPhone(ADMIN);
  await admin.openGroup();
  await admin.openTab('Members');

  await admin.tapButton(`Options for ${ANA}`);
  await admin.tapButton('Remove from group');
  await admin.confirmDialog(`Remove ${ANA}?`, 'Remove from group');

  await expect(admin.getHeading('2 members')).toBeVisible();
  await admin.openTab('Sessions');
  await expect(admin.getCard('Week 1')).toContainText('2 of 2 present');
  await admin.getCard('Week 1').click();
  await expect(admin.getRow(ANA)).toContainText('Present · Former member');
});

test('a member added by name alone can be marked by hand', async ({ room }) => {
  await room.seedClass();
  const admin = await room.addPhone(ADMIN);
  await admin.openGroup();
  await admin.openTab('Members');

  await admin.addMemberByName('Sam Reed');
  await admin.openTab('Sessions');
  await admin.getCard('Lab').click();
  await admin.markAttendee('Sam Reed', 'present');

  await expect(admin.getRow('Sam Reed')).toContainText(
    'Present · Manual · No phone',
  );
});

test('member search ignores letter case and stray spaces', async ({ room }) => {
  await room.seedClass({ attendees: [ANA, TOM] });
  const attendee = await room.addPhone(ANA);
  await attendee.openGroup();
  await attendee.openTab('Members');
  const rows = attendee.screen.getByRole('listitem');
  await expect(rows).toHaveCount(3);

  await attendee.screen.getByRole('searchbox').fill(' WEBER ');

  await expect(rows).toHaveText([new RegExp(TOM)]);
});
