import fc from 'fast-check';
import { selectIsUnsynced } from '../../src/redux/selectors/session-selectors';
import { selectRefusedChanges } from '../../src/redux/selectors/sync-selectors';
import { createMemoryCloud } from '../support/room/memory-cloud';
import { TestRoom } from '../support/room/test-room';
import { ADMIN_COUNT, ATTENDEE_COUNT, history, HistoryPlayer } from './history';

const HISTORY_COUNT = Number(process.env.CHAOS_HISTORIES ?? 200);
const SEED = Number(process.env.CHAOS_SEED ?? 1);
const TIMEOUT_PER_HISTORY_MS = 5_000;

async function synchronizeAll(room, player) {
  await room.setInternet('online');
  await player.crashAll();
  await room.waitUntilSent(room.phones);
  await room.runFor(1_000);
}

function expectPhonesToEqualServer(room, sessionId, records) {
  const isCaptured = Object.keys(records).length > 0;
  for (const phone of room.phones) {
    expect(phone.getPhase(sessionId)).toBe(isCaptured ? 'closed' : 'scheduled');
    expect(phone.selectInGroup(selectIsUnsynced)).toBe(false);
    expect(phone.select(selectRefusedChanges)).toEqual([]);
  }
  // Before the first close, manual marks exist only on the admins' sheet.
  const adminRecords = isCaptured
    ? records
    : room.admins[0].getRecords(sessionId);
  for (const admin of room.admins) {
    expect(admin.getRecords(sessionId)).toEqual(adminRecords);
  }
  for (const attendee of room.attendees) {
    const expectedStatus = records[attendee.userId]?.split('/')[0];
    expect(attendee.getOwnStatus(sessionId)).toBe(expectedStatus);
  }
}

function expectRecordsToFollowRules(room, sessionId, player) {
  const records = room.admins[0].getRecords(sessionId);
  for (const { userId } of room.attendees) {
    const key = `${sessionId}/${userId}`;
    const editedStatus = player.lastEdits.get(key);
    if (editedStatus) {
      expect(records[userId]).toBe(`${editedStatus}/manual`);
    } else if (player.confirmations.has(key)) {
      expect(records[userId]).toBe('present/auto');
    } else {
      expect(records[userId] ?? '').not.toContain('manual');
    }
  }
}

async function checkHistory({ seed, events }) {
  const room = new TestRoom(createMemoryCloud(seed));
  await room.open({ adminCount: ADMIN_COUNT, attendeeCount: ATTENDEE_COUNT });
  const player = new HistoryPlayer(room);

  for (const event of events) {
    await player.play(event);
  }
  await synchronizeAll(room, player);

  for (const sessionId of room.sessionIds) {
    const records = await room.readCloudRecords(sessionId);
    expectPhonesToEqualServer(room, sessionId, records);
    expectRecordsToFollowRules(room, sessionId, player);
  }
  await room.close();
  return player.confirmations.size;
}

test(
  `${HISTORY_COUNT} histories end equal everywhere, with manual edits winning and no confirmed check-in lost`,
  async () => {
    let confirmationCount = 0;

    await fc.assert(
      fc.asyncProperty(history, async generated => {
        confirmationCount += await checkHistory(generated);
      }),
      { numRuns: HISTORY_COUNT, seed: SEED },
    );

    // Guards against histories in which no capture ever gets far enough to matter.
    expect(confirmationCount).toBeGreaterThan(HISTORY_COUNT);
  },
  HISTORY_COUNT * TIMEOUT_PER_HISTORY_MS,
);
