import { createRandomHex } from '../../../functions/src/random';
import { commandSchema } from '../../../src/domain/commands/command';
import { SESSION_ID_BYTES } from '../../../src/domain/ids';
import { sealResult } from '../../../src/domain/mesh/sealed-result';
import { createDefaultDetails } from '../../../src/domain/session';
import {
  callFunction,
  getResponseOutcome,
} from '../../../dev/emulators/callable-client';
import {
  ADMIN_ONLY_OUTCOMES,
  collectOutcomesByRole,
  fetchIdToken,
} from '../../support/backend/callers';
import {
  connectTestServer,
  createCommandRequest,
  createHeardCheckIn,
  createRandomId,
  createRoundFields,
  seedClassroom,
} from '../../support/backend/fixtures';

const COMMAND_TYPES = commandSchema.options.map(
  ({ shape }) => shape.type.value,
);
const ATTENDEE_COMMAND_TYPES = ['leaveGroup', 'submitResult'];

const server = connectTestServer();

async function createValidCommand(classroom, type) {
  const round = createRoundFields(classroom.sessionId);
  const { sessionId, roundId } = round;
  const { userId } = classroom.attendee;
  const details = createDefaultDetails(Date.now(), 'UTC');
  const checkIns = [createHeardCheckIn(3)];
  const sealedResult = sealResult(
    { ...round, durationMs: 0, leadNumber: 1, marks: [] },
    await classroom.readAdminSecret(),
  );
  const fieldsByType = {
    updateGroup: { details: { name: 'Bio 102', description: '' } },
    addMember: { userId: createRandomId(), displayName: 'Ada' },
    setRole: { userId, role: 'admin' },
    removeMember: { userId },
    leaveGroup: {},
    createSession: { sessionId: createRandomHex(SESSION_ID_BYTES), details },
    updateSession: { sessionId, details },
    deleteSession: { sessionId, isRecordLossConfirmed: false },
    startRound: round,
    addCheckIns: { ...round, checkIns },
    stopRound: { sessionId, roundId },
    closeRound: { ...round, checkIns, durationMs: 0 },
    abandonRound: round,
    submitResult: { sessionId, roundId, sealedResult, timeZone: 'UTC' },
    setStatus: { sessionId, userId, status: 'present', seenEditId: null },
  };
  return { type, ...fieldsByType[type] };
}

function sendCommand({ groupId }, command, idToken) {
  return callFunction(
    'runCommand',
    createCommandRequest(groupId, command),
    idToken,
  );
}

describe.each(COMMAND_TYPES)('%s', type => {
  test('is limited to the roles that may issue it', async () => {
    const classroom = await seedClassroom(server);
    const command = await createValidCommand(classroom, type);

    const outcomes = await collectOutcomesByRole(
      server,
      classroom,
      async idToken =>
        getResponseOutcome(await sendCommand(classroom, command, idToken)),
    );

    expect(outcomes).toEqual({
      ...ADMIN_ONLY_OUTCOMES,
      attendee: ATTENDEE_COMMAND_TYPES.includes(type) ? 'ok' : 'notAdmin',
    });
  });

  test.each([
    ['malformed', [[]]],
    ['oversized', 'a'.repeat(10_000)],
  ])('names each %s field', async (_, value) => {
    const classroom = await seedClassroom(server);
    const command = await createValidCommand(classroom, type);
    const idToken = await fetchIdToken(server, classroom.admin);

    for (const field of Object.keys(command)) {
      const { error } = await sendCommand(
        classroom,
        { ...command, [field]: value },
        idToken,
      );

      expect(error?.message).toContain(`invalidRequest: command.${field}`);
    }
  });
});
