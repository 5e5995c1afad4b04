import { handleRunCommand } from '../../../functions/src/commands/run-command';
import { CLOUD_FORMAT_VERSION } from '../../../src/domain/models';
import { createDefaultDetails } from '../../../src/domain/session';
import {
  connectTestServer,
  createCloseCommand,
  createCommandRequest,
  createRandomId,
  createRoundFields,
  getOutcome,
  offsetClock,
  readDocument,
  seedClassroom,
} from '../../support/backend/fixtures';

const server = connectTestServer();
let classroom;

beforeEach(async () => {
  classroom = await seedClassroom(server);
});

function createRenameCommand(name) {
  return { type: 'updateGroup', details: { name, description: '' } };
}

function createAddMemberCommand() {
  return { type: 'addMember', userId: createRandomId(), displayName: 'Ada' };
}

function closeSession() {
  const round = createRoundFields(classroom.sessionId);
  return classroom.runCommand(classroom.admin, createCloseCommand(round, [3]));
}

describe('a repeated command id', () => {
  test('is not applied again, and returns the current documents', async () => {
    const { admin, coAdmin, groupId } = classroom;
    const request = createCommandRequest(groupId, createRenameCommand('First'));
    await handleRunCommand(server, admin, request);
    await classroom.runCommand(coAdmin, createRenameCommand('Second'));

    const { group } = await handleRunCommand(server, admin, request);

    expect(group.name).toBe('Second');
  });

  test('is applied once when sent twice in parallel', async () => {
    const { admin, groupId } = classroom;
    const request = createCommandRequest(groupId, createRenameCommand('First'));

    const [first, second] = await Promise.all([
      handleRunCommand(server, admin, request),
      handleRunCommand(server, admin, request),
    ]);

    expect(second).toEqual(first);
  });

  test('succeeds although the command ended the membership', async () => {
    const { attendee, groupId } = classroom;
    const request = createCommandRequest(groupId, { type: 'leaveGroup' });
    await handleRunCommand(server, attendee, request);

    const { memberships } = await handleRunCommand(server, attendee, request);

    expect(memberships).toMatchObject([{ active: false }]);
  });

  test('reveals nothing to an admin who has since left', async () => {
    const { coAdmin, groupId, sessionId } = classroom;
    const request = createCommandRequest(
      groupId,
      createCloseCommand(createRoundFields(sessionId), [3]),
    );
    await handleRunCommand(server, coAdmin, request);
    await classroom.runCommand(coAdmin, { type: 'leaveGroup' });

    expect(await handleRunCommand(server, coAdmin, request)).toMatchObject({
      group: { name: '', joinCode: '' },
      memberships: [{ userId: coAdmin.userId }],
      sessions: [],
      sheets: [],
    });
  });
});

describe("an admin's reply", () => {
  test('equals the stored documents', async () => {
    const { sessions, attendanceSheets } = server.collections;

    expect(await closeSession()).toEqual({
      group: await classroom.readGroup(),
      memberships: [await classroom.readMembership(classroom.admin)],
      sessions: [await readDocument(sessions.doc(classroom.sessionId))],
      sheets: [await readDocument(attendanceSheets.doc(classroom.sessionId))],
    });
  });

  test('includes a changed membership', async () => {
    const { memberships } = await classroom.runCommand(
      classroom.admin,
      createAddMemberCommand(),
    );

    expect(memberships).toMatchObject([
      { memberNumber: 1 },
      { memberNumber: 5, kind: 'nameOnly' },
    ]);
  });
});

describe('written documents', () => {
  test('get increasing updatedAt values from a server whose clock is behind', async () => {
    const { admin, groupId } = classroom;
    const { updatedAt: cursor } = await classroom.readCounters();
    const requests = ['A', 'B', 'C'].map(name =>
      createCommandRequest(groupId, createRenameCommand(name)),
    );

    const replies = await Promise.all(
      requests.map(request =>
        handleRunCommand(offsetClock(server, -3_600_000), admin, request),
      ),
    );

    const increments = replies.map(({ group }) => group.updatedAt - cursor);
    expect(increments.sort()).toEqual([1, 2, 3]);
  });

  test.each(['sessions', 'attendanceSheets', 'attendanceRecords', 'checkIns'])(
    'in %s are past the cursor and carry formatVersion',
    async collectionName => {
      const { updatedAt: cursor } = await classroom.readCounters();
      await closeSession();

      const { docs } = await server.firestore
        .collection(collectionName)
        .where('groupId', '==', classroom.groupId)
        .where('updatedAt', '>', cursor)
        .get();

      const versions = new Set(
        docs.map(snapshot => snapshot.get('formatVersion')),
      );
      expect([...versions]).toEqual([CLOUD_FORMAT_VERSION]);
    },
  );
});

test.each([
  { type: 'createSession', details: createDefaultDetails(0, 'UTC') },
  { type: 'updateSession', details: createDefaultDetails(0, 'UTC') },
  { type: 'deleteSession', isRecordLossConfirmed: true },
  createCloseCommand(createRoundFields(''), [3]),
])("$type refuses another group's session id", async command => {
  const { sessionId } = await seedClassroom(server);

  const request = classroom.runCommand(classroom.admin, {
    ...command,
    sessionId,
  });

  expect(await getOutcome(request)).toBe('forbidden');
});

test('an unknown group is refused like a group of strangers', async () => {
  const request = createCommandRequest(createRandomId(), {
    type: 'leaveGroup',
  });

  expect(
    await getOutcome(handleRunCommand(server, classroom.admin, request)),
  ).toBe('notMember');
});
