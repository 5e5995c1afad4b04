import { expect, test } from './support/fixtures';
import { ADMIN, ANA, TOM } from './support/people';

const THREE_WEEKS = {
  attendees: [ANA, TOM],
  closedSessions: [[ANA, TOM], [ANA], []],
};

test("an offline admin sees the overall rate and each attendee's", async ({
  room,
}) => {
  await room.seedClass(THREE_WEEKS);
  const admin = await room.addPhone(ADMIN, { internet: 'offline' });
  await admin.openGroup();

  await admin.openTab('Stats');

  await expect(admin.screen.locator('body')).toMatchAriaSnapshot(`
    - heading "Overall attendance"
    - text: /^50.0% 3 closed sessions/
  `);
  await expect(admin.getRow(ANA)).toContainText('66.7%');
  await expect(admin.getRow(TOM)).toContainText('33.3%');
});

test('an unsent edit counts in the statistics, which read "Not yet synced"', async ({
  room,
}) => {
  await room.seedClass(THREE_WEEKS);
  const admin = await room.addPhone(ADMIN, { internet: 'offline' });
  await admin.openSession('Week 3');

  await admin.markAttendee(ANA, 'present');
  await admin.tapButton('Back');
  await admin.openTab('Stats');

  await expect(admin.getRow(ANA)).toContainText('100.0%');
  await expect(admin.screen.locator('body')).toMatchAriaSnapshot(`
    - heading "Overall attendance"
    - text: /^Not yet synced 66.7%/
  `);
});

test('a rate is a dash before any session has closed', async ({ room }) => {
  await room.seedClass({ attendees: [ANA] });
  const admin = await room.addPhone(ADMIN);
  await admin.openGroup();

  await admin.openTab('Stats');

  await expect(admin.getRow(ANA)).toContainText('–');
  await expect(admin.getText(/NaN|0\.0/)).toBeHidden();
});

test('"My stats" shows an attendee their rate and each status', async ({
  room,
}) => {
  await room.seedClass(THREE_WEEKS);
  const attendee = await room.addPhone(ANA);

  await attendee.tapButton('My stats');

  await expect(attendee.getText('66.7%')).toBeVisible();
  await expect(attendee.getRow('Week 2')).toContainText('Present');
  await expect(attendee.getRow('Week 3')).toContainText('Absent');
});
