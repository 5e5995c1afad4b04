import { expect, test } from './support/fixtures';
import { ADMIN, ANA } from './support/people';

// `npm run check:native` covers the other half: no manifest declares a location permission.
test('acceptance 10: the primer asks for no location', async ({
  page,
  room,
}) => {
  await page.addInitScript(() => {
    Object.defineProperty(navigator, 'geolocation', {
      get: () => console.error('The app read navigator.geolocation'),
    });
  });
  await room.seedAccounts([ANA]);
  const phone = await room.addPhone(ANA, { permission: 'undetermined' });
  await expect(
    phone.getText('Rollwave never uses GPS or your location.'),
  ).toBeVisible();
  expect(await phone.system.listPrompts()).toEqual([]);

  await phone.tapButton('Continue');

  await expect(phone.getHeading('Groups')).toBeVisible();
  expect(await phone.system.listPrompts()).toEqual([
    'bluetooth',
    'localNetwork',
    'notifications',
  ]);
});

test('a refused permission shows a banner that opens Settings', async ({
  room,
}) => {
  await room.seedAccounts([ANA]);
  const phone = await room.addPhone(ANA, { permission: 'undetermined' });
  await phone.system.denyBluetoothPrompt();

  await phone.tapButton('Continue');
  await expect(
    phone.getBanner('Automatic capture will not work'),
  ).toBeVisible();
  await phone.tapButton('Open Settings');

  await expect.poll(() => phone.system.getSettingsOpenCount()).toBe(1);
});

test('an attendee with Bluetooth off is asked to turn it on, and is then counted', async ({
  room,
}) => {
  await room.seedClass({ attendees: [ANA] });
  const admin = await room.addPhone(ADMIN);
  const attendee = await room.addPhone(ANA);
  await attendee.system.setBluetooth(false);

  await admin.startAttendance('Lab');
  await expect(
    attendee.getHeading('Turn on Bluetooth to be counted'),
  ).toBeVisible();

  await attendee.system.setBluetooth(true);
  await expect(attendee.getHeading('Confirmed')).toBeVisible();
});

test("capture runs with a warning while the admin's Bluetooth is off", async ({
  room,
}) => {
  await room.seedClass({ attendees: [ANA] });
  const admin = await room.addPhone(ADMIN);
  await room.addCrowdPhone(ANA);
  await admin.system.setBluetooth(false);

  await admin.startAttendance('Lab');
  await expect(admin.getBanner('Bluetooth is off')).toBeVisible();

  await admin.system.setBluetooth(true);
  await expect(admin.getFigure('1 of 1 counted')).toBeVisible();
  await expect(admin.getBanner('Bluetooth is off')).toBeHidden();
});
