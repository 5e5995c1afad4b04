import { planSessions, seedSessions } from '../../../dev/seed';
import { createEmulatorCloud } from '../../support/room/emulator-cloud';
import { ReadRecorder } from '../../support/room/read-recorder';
import { createRoomFactory } from '../../support/room/test-room';

/** The user, their own membership and the group have no cursor. */
const RELAUNCH_READS = { users: 1, memberships: 1, groups: 1 };

/** Gives each phone `reads`, the recorder of its current launch. */
function createRecordingCloud() {
  const cloud = createEmulatorCloud();
  return {
    ...cloud,
    createBackend(phone, device) {
      phone.reads = new ReadRecorder();
      return phone.reads.wrapBackend(cloud.createBackend(phone, device));
    },
  };
}

const openRoom = createRoomFactory(createRecordingCloud);

async function openRoomWithHistory() {
  const room = await openRoom();
  const sessions = await seedSessions(
    room.cloud.server,
    room.groupId,
    planSessions(5, 0),
  );
  const closedSessionId = sessions[0].id;
  await room.waitUntil(() =>
    room.phones.every(
      phone => Object.keys(phone.getRecords(closedSessionId)).length > 0,
    ),
  );
  return { room, closedSessionId };
}

/** Unlike a kill, this waits for the cache to be written. */
async function closeApp(phone) {
  await phone.services.dispose();
  await phone.kill();
}

async function countLaunchReads(room, phone) {
  await phone.openApp();
  await room.waitUntil(() => phone.reads.pendingListenerCount === 0);
  return phone.reads.documentCounts;
}

test.each(['admins', 'attendees'])(
  'a relaunch by one of the %s re-reads no session, roster or record',
  async role => {
    const { room } = await openRoomWithHistory();
    const [phone] = room[role];
    await closeApp(phone);

    expect(await countLaunchReads(room, phone)).toEqual(RELAUNCH_READS);
  },
);

test('a relaunch reads the one record that changed while the app was closed', async () => {
  const { room, closedSessionId } = await openRoomWithHistory();
  const [admin] = room.admins;
  const [attendee] = room.attendees;
  await closeApp(attendee);

  admin.setStatus(attendee, 'absent', closedSessionId);
  await room.waitUntilSent([admin]);

  expect(await countLaunchReads(room, attendee)).toEqual({
    ...RELAUNCH_READS,
    attendanceRecords: 1,
  });
});

test.each([1, 4])(
  'an attendee reads 3 documents in a capture of %i',
  async attendeeCount => {
    const room = await openRoom({ attendeeCount });
    const [attendee] = room.attendees;
    await closeApp(attendee);
    await countLaunchReads(room, attendee);

    await room.capture(room.admins[0], room.attendees);
    await room.waitUntil(() => {
      const { sessions, attendanceRecords } = attendee.reads.documentCounts;
      return sessions >= 2 && attendanceRecords >= 1;
    });

    expect(attendee.reads.documentCounts).toEqual({
      ...RELAUNCH_READS,
      sessions: 2,
      attendanceRecords: 1,
    });
  },
);
