import { createMemoryCloud } from '../../support/room/memory-cloud';
import { createRoomFactory } from '../../support/room/test-room';

const openRoom = createRoomFactory(createMemoryCloud);

afterEach(() => jest.restoreAllMocks());

async function openRoomWithAbsentee() {
  const room = await openRoom({ adminCount: 2, attendeeCount: 1 });
  const [lead, coAdmin, attendee] = room.phones;
  attendee.setBluetooth(false);
  await room.capture(lead, []);
  await room.runFor(70_000);
  attendee.setBluetooth(true);
  return { room, lead, coAdmin, attendee };
}

test('two offline rounds of one "Count now" session give one notice', async () => {
  const room = await openRoom({ attendeeCount: 1 });
  const [lead, attendee] = room.phones;
  await room.setInternet('offline');
  const sessionId = await lead.countNow();
  await room.waitUntilConfirmed([attendee]);
  attendee.setForeground(false);
  await room.runFor(300_000);
  attendee.setForeground(true);

  await room.capture(lead, [attendee], sessionId);
  await room.runFor(70_000);

  expect(attendee.listNotificationTitles()).toEqual(['Present']);
});

test('a manual Present heard by radio does not flip back on reconnecting', async () => {
  const { room, lead, attendee } = await openRoomWithAbsentee();
  await room.setInternet('offline');
  lead.setStatus(attendee, 'present');
  await room.capture(lead, [attendee]);
  await room.runFor(70_000);

  await room.syncPhone(lead);
  await room.syncPhone(attendee);
  await room.runFor(3_000);

  expect(attendee.listNotificationTitles()).toEqual(['Absent', 'Present']);
});

test("a stale lead's manual Absent does not override the cloud's manual Present", async () => {
  const { room, lead, coAdmin, attendee } = await openRoomWithAbsentee();
  await lead.setInternet('offline');
  lead.setStatus(attendee, 'absent');
  await room.runFor(1_000);
  coAdmin.setStatus(attendee, 'present');
  await room.runFor(3_000);

  await room.capture(lead, [attendee]);
  await room.runFor(30_000);

  expect(attendee.listNotificationTitles()).toEqual(['Absent', 'Present']);
});

test('a kill while timers are paused raises no stale notice on relaunch', async () => {
  const { room, lead, attendee } = await openRoomWithAbsentee();
  // Android runs no JavaScript interval in the background, redux-persist's included.
  jest.spyOn(globalThis, 'setInterval').mockReturnValue(1);
  lead.setStatus(attendee, 'present');
  await room.runFor(3_000);
  await attendee.setInternet('offline');

  await attendee.restartApp();

  expect(attendee.listNotificationTitles()).toEqual(['Absent', 'Present']);
});

test('results from before the sign-in raise no notice', async () => {
  const { room, attendee } = await openRoomWithAbsentee();

  const newPhone = await room.addPhone(attendee.user);

  expect(newPhone.getOwnStatus()).toBe('absent');
  expect(newPhone.listNotificationTitles()).toEqual([]);
});
