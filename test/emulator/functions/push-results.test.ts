import * as logger from 'firebase-functions/logger';
import {
  connectTestServer,
  createCloseCommand,
  createRoundFields,
  getOutcome,
  seedClassroom,
} from '../../support/backend/fixtures';

jest.mock('firebase-functions/logger');

const sendResults = jest.fn();
const server = { ...connectTestServer(), pushSender: { sendResults } };
let classroom;

// Only the attendee has a token; the classmate has none.
beforeEach(async () => {
  jest.resetAllMocks();
  classroom = await seedClassroom(server);
  await server.collections.users
    .doc(classroom.attendee.userId)
    .update({ pushToken: 'token' });
});

function closeSession(presentNumbers, startedAt?) {
  const round = createRoundFields(classroom.sessionId, startedAt);
  return classroom.runCommand(
    classroom.admin,
    createCloseCommand(round, presentNumbers),
  );
}

function setAttendeeStatus(status) {
  const { admin, attendee, sessionId } = classroom;
  return classroom.runCommand(admin, {
    type: 'setStatus',
    sessionId,
    userId: attendee.userId,
    status,
    seenEditId: null,
  });
}

function getPushedStatuses() {
  return sendResults.mock.calls.flat(2).map(({ status }) => status);
}

test('a close pushes the result to each member who has a token', async () => {
  const { groupId, sessionId } = classroom;

  await closeSession([3]);

  expect(sendResults.mock.calls).toEqual([
    [[{ pushToken: 'token', groupId, sessionId, status: 'present' }]],
  ]);
});

test('a changed status is pushed again', async () => {
  await closeSession([]);

  await setAttendeeStatus('present');

  expect(getPushedStatuses()).toEqual(['absent', 'present']);
});

test('an unchanged status is not pushed again', async () => {
  await closeSession([3]);

  await closeSession([3]);
  await setAttendeeStatus('present');

  expect(getPushedStatuses()).toEqual(['present']);
});

test('a member who has left gets no push', async () => {
  await classroom.runCommand(classroom.attendee, { type: 'leaveGroup' });

  await closeSession([3], Date.now() - 3_600_000);

  expect(getPushedStatuses()).toEqual([]);
});

test('a failed push is logged and does not fail the command', async () => {
  sendResults.mockRejectedValue(new Error('Vendor unavailable'));

  expect(await getOutcome(closeSession([3]))).toBe('ok');
  expect(logger.error).toHaveBeenCalledTimes(1);
});
