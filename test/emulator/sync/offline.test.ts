import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { selectGroupSummaries } from '../../../src/redux/selectors/group-selectors';
import { selectIsUnsynced } from '../../../src/redux/selectors/session-selectors';
import {
  selectHasUnsentWork,
  selectIsOffline,
  selectRefusedChanges,
} from '../../../src/redux/selectors/sync-selectors';
import { createEmulatorCloud } from '../../support/room/emulator-cloud';
import { createRoomFactory, OUT_OF_RANGE } from '../../support/room/test-room';

const openRoom = createRoomFactory(createEmulatorCloud);

test('two days offline: 12 rounds with edits and restarts reach the cloud whole', async () => {
  const room = await openRoom({ attendeeCount: 3 });
  const [lead] = room.admins;
  const [first, second, absentee] = room.attendees;
  absentee.setPosition(OUT_OF_RANGE);
  await room.setInternet('offline');

  const sessionIds = [];
  for (let roundCount = 1; roundCount <= 12; roundCount++) {
    await Promise.all(room.phones.map(phone => phone.kill()));
    room.skipTime(4 * millisecondsInHour);
    await Promise.all(room.phones.map(phone => phone.openApp()));
    const sessionId = await lead.countNow();
    sessionIds.push(sessionId);
    room.skipTime(20_000);
    lead.endCapture();
    room.skipTime(20_000);
    if (roundCount % 2 === 0) {
      lead.setStatus(absentee, 'present', sessionId);
    }
    const expectedTitles = Array(roundCount).fill('Present');
    expect(first.listNotificationTitles()).toEqual(expectedTitles);
    expect(second.listNotificationTitles()).toEqual(expectedTitles);
  }
  const expectedRecords = sessionIds.map((_, index) => ({
    [first.userId]: 'present/auto',
    [second.userId]: 'present/auto',
    [absentee.userId]: index % 2 === 1 ? 'present/manual' : 'absent/auto',
  }));
  expect(sessionIds.map(id => lead.getRecords(id))).toEqual(expectedRecords);
  expect(lead.selectInGroup(selectIsUnsynced)).toBe(true);

  await room.setInternet('online');
  await room.waitUntilSent(room.phones);

  const cloudRecords = sessionIds.map(id => room.readCloudRecords(id));
  expect(await Promise.all(cloudRecords)).toEqual(expectedRecords);
  expect(sessionIds.map(id => lead.getRecords(id))).toEqual(expectedRecords);
  await room.expectValue(() => first.selectInGroup(selectIsUnsynced), false);
  expect(first.listNotificationTitles()).toHaveLength(12);
});

test("Monday's round syncs on Friday with Monday's roster", async () => {
  const room = await openRoom({ adminCount: 2, attendeeCount: 3 });
  const [creator, lead] = room.admins;
  const [removed, promoted, absentee] = room.attendees;
  creator.setPosition(OUT_OF_RANGE);
  absentee.setPosition(OUT_OF_RANGE);
  await room.setInternet('offline');
  await room.capture(lead, [removed, promoted]);
  await Promise.all(room.phones.map(phone => phone.kill()));
  room.skipTime(4 * millisecondsInDay);

  await creator.setInternet('online');
  await creator.openApp();
  const joiner = await room.addPhone(await room.createUser());
  await joiner.account.groups.joinGroup(room.joinCode);
  await creator.account.groups.removeMember(room.groupId, removed.userId);
  await creator.account.groups.setRole(room.groupId, promoted.userId, 'admin');
  await lead.openApp();
  await room.syncPhone(lead);

  expect(await room.readCloudRecords()).toEqual({
    [removed.userId]: 'present/auto',
    [promoted.userId]: 'present/auto',
    [absentee.userId]: 'absent/auto',
  });
});

describe('on WiFi that is connected but passes nothing', () => {
  test('a cold start shows the cached groups without any wait', async () => {
    const room = await openRoom({ attendeeCount: 0 });
    const [admin] = room.admins;
    await admin.setInternet('stalled');

    await admin.restartApp();

    expect(admin.select(selectGroupSummaries)).toMatchObject([
      { group: { name: 'Bio 101' }, nextSession: { title: 'Lecture 1' } },
    ]);
  });

  test('capture starts within 2 s', async () => {
    const room = await openRoom({ attendeeCount: 1 });
    const [lead] = room.admins;
    await room.setInternet('stalled');
    const tappedAt = lead.clock.getMonotonicTime();

    await lead.startCapture();

    expect(lead.clock.getMonotonicTime() - tappedAt).toBeLessThan(2_000);
    await room.expectValue(() => lead.getLiveCount().checkInCount, 1);
  });

  test('nothing is rolled back and the cache is not emptied', async () => {
    const room = await openRoom({ attendeeCount: 1 });
    const [admin] = room.admins;
    const [attendee] = room.attendees;
    await admin.setInternet('stalled');
    await admin.restartApp();
    // Auth gives up after 30 s; Firestore then reports its empty cache after 10 s more.
    await room.waitUntil(() => admin.select(selectIsOffline));

    admin.setStatus(attendee, 'present');
    room.skipTime(30_000);
    await room.runFor(100);

    const expected = { [attendee.userId]: 'present/manual' };
    expect(admin.getRecords()).toEqual(expected);
    expect(admin.select(selectRefusedChanges)).toEqual([]);
    await room.syncPhone(admin);
    expect(admin.getRecords()).toEqual(expected);
  });
});

describe('when a second account signs in on the phone', () => {
  async function switchAccountWithUnsentEdit() {
    const room = await openRoom({ attendeeCount: 1 });
    const [phone] = room.admins;
    await phone.setInternet('offline');
    phone.setStatus(room.attendees[0], 'present');
    await phone.services.auth.signOut();
    await phone.setInternet('online');
    await phone.signIn(await room.createUser());
    await room.waitUntilLoaded(phone);
    return { room, phone };
  }

  test("it sees none of the first one's data and sends none of its queue", async () => {
    const { room, phone } = await switchAccountWithUnsentEdit();

    await room.waitFor(phone.account.sync.refresh());

    expect(phone.select(JSON.stringify)).not.toContain(room.groupId);
    expect(phone.select(selectHasUnsentWork)).toBe(false);
    expect(await room.readCloud('attendanceSheets')).toEqual([]);
  });

  test("the first one's queue is sent at its next sign-in", async () => {
    const { room, phone } = await switchAccountWithUnsentEdit();

    await phone.services.auth.signOut();
    await phone.signIn();

    await room.waitUntilSent([phone]);
    await room.expectValue(() => phone.getRecords(), {
      [room.attendees[0].userId]: 'present/manual',
    });
  });
});
