import {
  selectIsUnsynced,
  selectSessionLists,
} from '../../../src/redux/selectors/session-selectors';
import { createMemoryCloud } from '../../support/room/memory-cloud';
import { createRoomFactory, OUT_OF_RANGE } from '../../support/room/test-room';

const openRoom = createRoomFactory(createMemoryCloud);

describe('attendees', () => {
  test('one who is online but far away gets the prompt and then "Absent"', async () => {
    const room = await openRoom({ attendeeCount: 1 });
    const [lead, attendee] = room.phones;
    attendee.setPosition(OUT_OF_RANGE);

    await lead.startCapture();
    await room.expectValue(() => attendee.getCheckInState(), 'searching');
    await room.runFor(152_000);

    expect(attendee.listNotificationTitles()).toEqual(['Absent']);
  });

  test('one who is offline gets the result by radio, as not yet synced', async () => {
    const room = await openRoom({ attendeeCount: 1 });
    const [lead, attendee] = room.phones;
    await room.setInternet('offline');

    await room.capture(lead, [attendee]);

    await room.expectValue(() => attendee.getOwnStatus(), 'present');
    expect(attendee.select(selectIsUnsynced, room.sessionId)).toBe(true);
  });

  test('a second notice follows only a change of status', async () => {
    const room = await openRoom({ attendeeCount: 1 });
    const [lead, attendee] = room.phones;
    await room.capture(lead, [attendee]);
    await room.runFor(5_000);
    await room.capture(lead, [attendee]);
    await room.runFor(5_000);

    lead.setStatus(attendee, 'absent');
    await room.runFor(5_000);

    expect(attendee.listNotificationTitles()).toEqual(['Present', 'Absent']);
  });

  test('a confirmed one stays present when another admin closes the overdue round', async () => {
    const room = await openRoom({ adminCount: 2, attendeeCount: 1 });
    const [lead, otherAdmin, attendee] = room.phones;
    otherAdmin.setPosition(OUT_OF_RANGE);
    await lead.startCapture();
    await lead.setInternet('offline');
    await room.waitUntilConfirmed([attendee]);
    await lead.kill();
    await room.runFor(150_000);

    otherAdmin.account.sessions.closeOverdueSession(
      room.groupId,
      room.sessionId,
    );
    await room.runFor(2_000);

    expect(await room.readCloudRecords()).toEqual({
      [attendee.userId]: 'absent/auto',
    });
    expect(attendee.listNotificationTitles()).toEqual(['Present']);
  });

  test('the screen is kept awake during the round and released after it', async () => {
    const room = await openRoom({ attendeeCount: 1 });
    const listKeptAwake = () =>
      room.phones.map(phone => phone.isKeptAwake.get());

    await room.admins[0].startCapture();
    await room.waitUntilConfirmed(room.attendees);
    expect(listKeptAwake()).toEqual([true, true]);
    await room.runFor(215_000);

    expect(listKeptAwake()).toEqual([false, false]);
  });
});

describe('the live count', () => {
  test('a mark by hand leaves the missing list without counting as a check-in', async () => {
    const room = await openRoom();
    const [lead, present, phoneless] = room.phones;
    phoneless.setBluetooth(false);
    await lead.startCapture();
    await room.waitUntilConfirmed([present]);

    lead.setStatus(phoneless, 'present');

    expect(lead.getLiveCount()).toMatchObject({
      checkInCount: 1,
      manualCount: 1,
      attendeeCount: 2,
      missingCount: 0,
    });
  });

  test('a member added by name offline keeps their mark under their real number', async () => {
    const room = await openRoom({ attendeeCount: 0 });
    const [lead] = room.admins;
    await lead.setInternet('offline');
    lead.account.groups.addMember(room.groupId, ' Little  Tim ');
    await lead.startCapture();
    const [member] = lead.getLiveCount().withoutCheckIn;
    lead.setStatus(member, 'present');
    lead.endCapture();

    await room.syncPhone(lead);

    expect(await room.readCloud('attendanceRecords')).toMatchObject([
      { userId: member.userId, memberNumber: 2, status: 'present' },
    ]);
  });
});

describe('co-admins', () => {
  test('one who hears a live call cannot start another', async () => {
    const room = await openRoom({ adminCount: 2 });
    const [lead, coAdmin] = room.admins;
    await room.setInternet('offline');
    await lead.startCapture();
    await room.waitUntil(() => coAdmin.getLiveRound());

    await expect(coAdmin.countNow()).rejects.toThrow('captureInProgress');
  });

  test('one who arrives late and offline sees whom the lead has counted', async () => {
    const room = await openRoom({ adminCount: 2 });
    const [lead, coAdmin] = room.admins;
    await room.setInternet('offline');
    coAdmin.setBluetooth(false);
    await lead.startCapture();
    await room.runFor(60_000);

    coAdmin.setBluetooth(true);
    await room.runFor(15_000);

    expect(coAdmin.getLiveCount().checkInCount).toBe(2);
  });

  test('a "Count now" that the server refuses leaves no session behind', async () => {
    const room = await openRoom({ adminCount: 2, attendeeCount: 0 });

    await Promise.allSettled(room.admins.map(admin => admin.countNow()));
    await room.runFor(3_000);

    const { upcoming } = room.admins[0].selectInGroup(selectSessionLists);
    expect(upcoming.filter(({ title }) => title === 'Attendance')).toHaveLength(
      1,
    );
  });

  test.each([
    ['by radio', room => room.setInternet('offline')],
    ['through the cloud', room => room.admins[1].setPosition(OUT_OF_RANGE)],
  ])('one can end the round %s', async (_name, cutOtherRoute) => {
    const room = await openRoom({ adminCount: 2, attendeeCount: 1 });
    const [lead, coAdmin, attendee] = room.phones;
    await cutOtherRoute(room);
    await lead.startCapture();
    await room.runFor(10_000);

    coAdmin.endCapture();
    await room.runFor(15_000);

    expect(lead.getPhase()).toBe('closed');
    expect(coAdmin.getRecords()).toEqual({ [attendee.userId]: 'present/auto' });
  });
});
