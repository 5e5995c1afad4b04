import { handleDeleteGroup } from '../../../functions/src/groups/delete-group';
import { handleJoinGroup } from '../../../functions/src/groups/join-group';
import {
  connectTestServer,
  createCloseCommand,
  createRoundFields,
  getOutcome,
  readDocument,
  readDocuments,
  seedClassroom,
  waitUntil,
} from '../../support/backend/fixtures';

const server = connectTestServer();
const { collections } = server;

/** Closes both sessions, each with one check-in. */
async function seedCapturedClassroom(attendeeCount = 2) {
  const classroom = await seedClassroom(server, attendeeCount);
  for (const sessionId of [classroom.sessionId, classroom.otherSessionId]) {
    await classroom.runCommand(
      classroom.admin,
      createCloseCommand(createRoundFields(sessionId), [3]),
    );
  }
  return classroom;
}

function readGroupDocuments({ groupId }, collectionName) {
  return readDocuments(
    collections[collectionName].where('groupId', '==', groupId),
  );
}

async function countDocumentsAfterPurge(classroom) {
  const countDocuments = async name =>
    (await readGroupDocuments(classroom, name)).length;
  await waitUntil(async () => (await countDocuments('purgeJobs')) === 0);
  return {
    sessions: await countDocuments('sessions'),
    sheets: await countDocuments('attendanceSheets'),
    records: await countDocuments('attendanceRecords'),
    checkIns: await countDocuments('checkIns'),
  };
}

describe('deleteSession', () => {
  function deleteSession(
    { runCommand, admin, sessionId },
    isRecordLossConfirmed = true,
  ) {
    return runCommand(admin, {
      type: 'deleteSession',
      sessionId,
      isRecordLossConfirmed,
    });
  }

  test("leaves a tombstone and removes only that session's attendance", async () => {
    const classroom = await seedCapturedClassroom();

    await deleteSession(classroom);

    expect(await countDocumentsAfterPurge(classroom)).toEqual({
      sessions: 2,
      sheets: 1,
      records: 2,
      checkIns: 1,
    });
    expect(await classroom.readRecords()).toEqual([]);
  });

  test('replies with the tombstone and no sheet', async () => {
    const reply = await deleteSession(await seedCapturedClassroom());

    expect(reply).toMatchObject({ sessions: [{ deleted: true }], sheets: [] });
  });

  test('needs confirmation for a captured session', async () => {
    const request = deleteSession(await seedCapturedClassroom(), false);

    expect(await getOutcome(request)).toBe('sessionHasRecords');
  });
});

describe('deleteGroup', () => {
  function deleteGroup({ admin, groupId }) {
    return handleDeleteGroup(server, admin, { groupId });
  }

  test('removes sessions and attendance, across several pages', async () => {
    const classroom = await seedCapturedClassroom(260);

    await deleteGroup(classroom);

    expect(await countDocumentsAfterPurge(classroom)).toEqual({
      sessions: 0,
      sheets: 0,
      records: 0,
      checkIns: 0,
    });
  });

  test('leaves a tombstone without the details', async () => {
    const classroom = await seedClassroom(server);

    await deleteGroup(classroom);

    expect(await classroom.readGroup()).toMatchObject({
      deleted: true,
      name: '',
      joinCode: '',
    });
  });

  test('ends every membership and removes its name', async () => {
    const classroom = await seedClassroom(server);

    await deleteGroup(classroom);

    expect(await readGroupDocuments(classroom, 'memberships')).toMatchObject(
      Array(4).fill({ active: false, displayName: '' }),
    );
  });

  test('deletes the keys', async () => {
    const classroom = await seedClassroom(server);

    await deleteGroup(classroom);

    expect(
      await readDocument(collections.groupSecrets.doc(classroom.groupId)),
    ).toBeUndefined();
  });

  test('invalidates the join code', async () => {
    const classroom = await seedClassroom(server);
    const { stranger, joinCode } = classroom;

    await deleteGroup(classroom);

    expect(
      await getOutcome(handleJoinGroup(server, stranger, { joinCode })),
    ).toBe('unknownJoinCode');
  });

  test('gives the same reply when repeated', async () => {
    const classroom = await seedClassroom(server);

    const firstReply = await deleteGroup(classroom);

    expect(await deleteGroup(classroom)).toEqual(firstReply);
  });
});
