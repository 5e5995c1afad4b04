import { createEmulatorCloud } from '../../support/room/emulator-cloud';
import { createRoomFactory, OUT_OF_RANGE } from '../../support/room/test-room';

const openRoom = createRoomFactory(createEmulatorCloud);

describe('two offline admins', () => {
  async function openClosedSessionOffline() {
    const room = await openRoom({ adminCount: 2 });
    room.phones.forEach(phone => phone.setBluetooth(false));
    await room.capture(room.admins[0], []);
    await room.waitUntil(
      () => Object.keys(room.admins[1].getRecords()).length > 0,
    );
    await room.setInternet('offline');
    return room;
  }

  test('capture one session in different places: the union is present', async () => {
    const room = await openRoom({ adminCount: 2 });
    const [firstAdmin, secondAdmin] = room.admins;
    const [first, second] = room.attendees;
    secondAdmin.setPosition(OUT_OF_RANGE);
    second.setPosition([OUT_OF_RANGE[0], 2]);
    await room.setInternet('offline');
    await room.capture(firstAdmin, [first]);
    await room.capture(secondAdmin, [second]);

    await room.setInternet('online');

    const expected = {
      [first.userId]: 'present/auto',
      [second.userId]: 'present/auto',
    };
    await room.expectValue(() => firstAdmin.getRecords(), expected);
    await room.expectValue(() => secondAdmin.getRecords(), expected);
    await room.expectValue(() => room.readCloudRecords(), expected);
    expect(first.listNotificationTitles()).not.toContain('Absent');
    expect(second.listNotificationTitles()).not.toContain('Absent');
  });

  test('edit different rows: both edits stay', async () => {
    const room = await openClosedSessionOffline();
    const [first, second] = room.attendees;
    room.admins[0].setStatus(first, 'present');
    room.admins[1].setStatus(second, 'present');

    await room.setInternet('online');

    await room.expectValue(() => room.readCloudRecords(), {
      [first.userId]: 'present/manual',
      [second.userId]: 'present/manual',
    });
  });

  test.each([
    ['first', [1, 0]],
    ['last', [0, 1]],
  ])(
    'edit one row: the later edit wins when it syncs %s',
    async (_name, syncOrder) => {
      const room = await openClosedSessionOffline();
      const [attendee] = room.attendees;
      room.admins[0].setStatus(attendee, 'absent');
      await room.runFor(3_000);
      room.admins[1].setStatus(attendee, 'present');

      for (const adminIndex of syncOrder) {
        await room.syncPhone(room.admins[adminIndex]);
      }

      const records = await room.readCloudRecords();
      expect(records[attendee.userId]).toBe('present/manual');
    },
  );
});

test('two online admins start different sessions at once: exactly one runs', async () => {
  const room = await openRoom({ adminCount: 2, attendeeCount: 0 });

  const outcomes = await Promise.allSettled(
    room.admins.map((admin, index) =>
      admin.account.capture.startCapture(room.groupId, room.sessionIds[index]),
    ),
  );

  const refusals = outcomes.flatMap(outcome => outcome.reason?.code ?? []);
  expect(refusals).toEqual(['captureInProgress']);
  const states = (await room.readCloud('sessions')).map(({ state }) => state);
  expect(states.sort()).toEqual(['capturing', 'scheduled']);
  const leads = room.admins.filter(
    admin => admin.getLiveRound()?.origin === 'lead',
  );
  expect(leads).toHaveLength(1);
});

test('an upload repeated after a lost reply makes one record and one notice', async () => {
  const room = await openRoom({ attendeeCount: 1 });
  const [lead, attendee] = room.phones;
  await lead.link.dropNextReply('closeRound');

  await room.capture(lead, [attendee]);
  await room.waitUntilSent(room.phones);

  expect(await lead.link.getDroppedReplyCount()).toBe(1);
  expect(await room.readCloud('attendanceRecords')).toHaveLength(1);
  expect(await room.readCloud('checkIns')).toHaveLength(1);
  await room.expectValue(() => attendee.listNotificationTitles(), ['Present']);
});
