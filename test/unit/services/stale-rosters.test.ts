import { selectIsUnsynced } from '../../../src/redux/selectors/session-selectors';
import { createMemoryCloud } from '../../support/room/memory-cloud';
import { createRoomFactory } from '../../support/room/test-room';

const openRoom = createRoomFactory(createMemoryCloud);

describe('an offline lead counts', () => {
  test('someone who joined after its last sync, as "New member"', async () => {
    const room = await openRoom({ attendeeCount: 0 });
    const [lead] = room.admins;
    await lead.setInternet('offline');
    const joiner = await room.addPhone(await room.createMember());

    await room.capture(lead, [joiner]);
    await lead.account.exports.exportSession(room.groupId, room.sessionId);
    await room.syncPhone(lead);

    expect(lead.parseSharedCsv()[1]).toEqual([
      'New member',
      'present',
      'auto',
      '',
    ]);
    await room.expectValue(() => lead.getRecords(), {
      [joiner.userId]: 'present/auto',
    });
  });

  test('someone whom it knows as removed and who has rejoined', async () => {
    const room = await openRoom({ attendeeCount: 1 });
    const [lead, attendee] = room.phones;
    await lead.removeMember(attendee);
    await lead.setInternet('offline');
    await attendee.joinGroup();

    await lead.startCapture();
    await room.expectValue(() => lead.getLiveCount().checkInCount, 1);
    lead.endCapture();

    expect(lead.getRecords()).toEqual({ [attendee.userId]: 'present/auto' });
  });

  test('someone whom it knows as an admin and who has been demoted', async () => {
    const room = await openRoom({ adminCount: 3, attendeeCount: 0 });
    const [creator, lead, demoted] = room.admins;
    creator.setBluetooth(false);
    await lead.setInternet('offline');
    await creator.setRole(demoted, 'attendee');
    await room.runFor(5_000);

    await room.capture(lead, [demoted]);

    expect(lead.getRecords()).toEqual({ [demoted.userId]: 'present/auto' });
  });
});

test('a member who was promoted while offline keeps no record of a round heard meanwhile', async () => {
  const room = await openRoom();
  const [lead, promoted, attendee] = room.phones;
  await promoted.setInternet('offline');
  await lead.setRole(promoted, 'admin');
  await room.capture(lead, [attendee]);
  await room.runFor(70_000);

  await room.syncPhone(promoted);

  await room.expectValue(() => promoted.getRecords(), {
    [attendee.userId]: 'present/auto',
  });
  expect(promoted.selectInGroup(selectIsUnsynced)).toBe(false);
});
