import { createMemoryCloud } from '../../support/room/memory-cloud';
import { createRoomFactory } from '../../support/room/test-room';

const openRoom = createRoomFactory(createMemoryCloud);

test('an edit held up by a stalled network does not beat a later one', async () => {
  const room = await openRoom({ adminCount: 2, attendeeCount: 1 });
  const [stalledAdmin, onlineAdmin, attendee] = room.phones;
  await room.capture(onlineAdmin, [attendee]);
  await stalledAdmin.setInternet('stalled');
  stalledAdmin.setStatus(attendee, 'absent');
  await room.runFor(40_000);
  onlineAdmin.setStatus(attendee, 'present');
  await room.runFor(25_000);

  await room.syncPhone(stalledAdmin);

  expect(await room.readCloudRecords()).toEqual({
    [attendee.userId]: 'present/manual',
  });
});

test('a start held up for ten minutes keeps its time', async () => {
  const room = await openRoom({ attendeeCount: 0 });
  const [lead] = room.admins;
  await lead.setInternet('stalled');
  const startedAt = lead.account.clock.getServerTime();
  await room.capture(lead, []);
  lead.setForeground(false);
  await room.runFor(600_000);

  await lead.setInternet('online');
  await room.runFor(1_000);

  expect(await room.readCloud('sessions', 'id', room.sessionId)).toMatchObject([
    { captureStartedAt: startedAt },
  ]);
});
