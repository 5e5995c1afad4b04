import { readFile } from 'node:fs/promises';
import { randomUUID } from 'node:crypto';
import { parse } from 'csv-parse/sync';
import { expect, test } from './support/fixtures';
import { ADMIN, ANA, LENA, OMAR, TOM } from './support/people';
import { PhoneDriver } from './support/phone-driver';

// These tests use the page that `npm run dev` opens, with its own sample class.
test.beforeEach(async ({ page }) => {
  test.slow();
  await page.goto('/');
  await expect(page.locator('iframe')).toHaveCount(6, { timeout: 120_000 });
  await expect(page.getByText('Opening Rollwave…')).toHaveCount(0);
});

test('one tap counts the room, also through a relay, and each attendee gets the right result', async ({
  page,
}) => {
  const admin = new PhoneDriver(page, ADMIN);
  const nearAttendees = [ANA, TOM, LENA].map(
    name => new PhoneDriver(page, name),
  );
  const farAttendee = new PhoneDriver(page, OMAR);
  const relaySwitch = page
    .getByRole('region', { name: TOM })
    .getByRole('switch', { name: 'Bluetooth' });
  await relaySwitch.uncheck();

  await admin.startAttendance('Lecture 5');
  await page.evaluate(() => window.room.clock.advance(20_000));
  await expect(admin.getFigure('1 of 4 counted')).toBeVisible();

  // Only Tom's phone is in range of Lena's.
  await relaySwitch.check();
  await expect(admin.getFigure('3 of 4 counted')).toBeVisible();
  for (const attendee of nearAttendees) {
    await expect(attendee.getHeading('Confirmed')).toBeVisible();
  }
  await expect(farAttendee.getHeading('Searching')).toBeVisible();

  await page.evaluate(() => window.room.clock.advance(130_000));
  await expect(admin.getText('Closed')).toBeVisible();
  await expect(admin.getFigure('3 present')).toBeVisible();
  await expect(admin.getFigure('1 absent')).toBeVisible();
  for (const attendee of nearAttendees) {
    await expect(attendee.getHeading('Present')).toBeVisible();
  }
  await expect(farAttendee.getHeading('Absent')).toBeVisible();
  await expect(
    page.getByRole('region', { name: OMAR }).getByRole('status'),
  ).toContainText('Absent');
});

test('a crowd of 30 and a phone dragged into the hall are all counted', async ({
  page,
}) => {
  const admin = new PhoneDriver(page, ADMIN);
  const floorPlan = page.getByRole('region', { name: 'Floor plan' });
  await floorPlan
    .getByRole('button', { name: `Move ${OMAR}` })
    .dragTo(floorPlan.getByText('Lecture hall'), { force: true });
  await page.getByRole('button', { name: 'Add a crowd of 30' }).click();
  await expect(floorPlan.getByRole('status')).toHaveText('Crowd of 30', {
    timeout: 180_000,
  });

  await admin.startAttendance('Lecture 5');

  await expect(admin.getFigure('34 of 34 counted')).toBeVisible();
});

test('an added phone signs in with the code from the inbox', async ({
  page,
}) => {
  const email = `${randomUUID()}@rollwave.test`;
  await page.getByRole('button', { name: 'Add a signed-out phone' }).click();
  const phone = new PhoneDriver(page, 'Phone 7');

  await phone.requestSignInCode(email);
  const code = page
    .getByRole('article')
    .filter({ hasText: email })
    .getByRole('code');
  await phone.getField('Sign-in code').fill(await code.innerText());

  await expect(phone.getField('Display name')).toBeVisible();
});

test('the share sheet downloads an export', async ({ page }) => {
  const admin = new PhoneDriver(page, ADMIN);
  await admin.openGroup();
  await admin.tapButton('Export all');

  const pendingDownload = page.waitForEvent('download');
  await page.getByRole('link', { name: 'Download' }).click();

  const download = await pendingDownload;
  const rows = parse(await readFile(await download.path()), { bom: true });
  expect(rows.map(([name]) => name)).toEqual(['Name', ANA, LENA, OMAR, TOM]);
});
