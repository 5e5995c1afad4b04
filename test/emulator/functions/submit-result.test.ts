import { range } from 'es-toolkit';
import { createRandomHex } from '../../../functions/src/random';
import { AUTO_ABSENT, AUTO_PRESENT } from '../../../src/domain/attendance/mark';
import { SESSION_ID_BYTES } from '../../../src/domain/ids';
import { sealResult } from '../../../src/domain/mesh/sealed-result';
import { countOperations } from '../../support/backend/count-operations';
import {
  connectTestServer,
  createRoundFields,
  getOutcome,
  seedClassroom,
} from '../../support/backend/fixtures';

const server = connectTestServer();
let classroom;

beforeEach(async () => {
  classroom = await seedClassroom(server);
});

/** The result has member 3 present and member 4 absent. */
async function createResultCommand(sessionId = classroom.sessionId) {
  const round = createRoundFields(sessionId);
  const marks = [AUTO_ABSENT, AUTO_ABSENT, AUTO_PRESENT, AUTO_ABSENT];
  const sealedResult = sealResult(
    { ...round, durationMs: 0, leadNumber: 1, marks },
    await classroom.readAdminSecret(),
  );
  return {
    type: 'submitResult',
    sessionId,
    roundId: round.roundId,
    sealedResult,
    timeZone: 'UTC',
  };
}

function uploadResult(command) {
  return classroom.runCommand(classroom.attendee, command);
}

test("an attendee's upload writes everyone's records", async () => {
  await uploadResult(await createResultCommand());

  expect(await classroom.readMarks()).toEqual({
    3: 'present/auto',
    4: 'absent/auto',
  });
});

test("the attendee's reply has no sheet and no other membership", async () => {
  expect(await uploadResult(await createResultCommand())).toMatchObject({
    memberships: [{ userId: classroom.attendee.userId }],
    sessions: [{ state: 'closed' }],
    sheets: [],
  });
});

test('an altered result is refused', async () => {
  const command = await createResultCommand();
  const sealedResult = `${command.sealedResult.slice(0, -2)}55`;

  expect(await getOutcome(uploadResult({ ...command, sealedResult }))).toBe(
    'invalidSeal',
  );
});

test('a result uploaded for another session is refused', async () => {
  const command = {
    ...(await createResultCommand()),
    sessionId: classroom.otherSessionId,
  };

  expect(await getOutcome(uploadResult(command))).toBe('invalidSeal');
});

test('a result sealed with a secret that a former admin knows is refused', async () => {
  const command = await createResultCommand();
  await classroom.runCommand(classroom.coAdmin, { type: 'leaveGroup' });

  expect(await getOutcome(uploadResult(command))).toBe('invalidSeal');
});

test('an unknown session is created as a placeholder', async () => {
  const command = await createResultCommand(createRandomHex(SESSION_ID_BYTES));

  const { sessions } = await uploadResult(command);

  expect(sessions).toMatchObject([
    { isPlaceholder: true, startedBy: classroom.admin.userId },
  ]);
});

test('a deleted session stays deleted', async () => {
  const { admin, sessionId } = classroom;
  await classroom.runCommand(admin, {
    type: 'deleteSession',
    sessionId,
    isRecordLossConfirmed: false,
  });

  expect(await getOutcome(uploadResult(await createResultCommand()))).toBe(
    'sessionNotFound',
  );
});

test('an upload for a closed round costs 7 reads and no write', async () => {
  const command = await createResultCommand();
  await uploadResult(command);

  expect(await countOperations(() => uploadResult(command))).toEqual({
    readCount: 7,
    writeCount: 0,
  });
});

test('20 parallel uploads write as much as one', async () => {
  const singleCommand = await createResultCommand(classroom.otherSessionId);
  const single = await countOperations(() => uploadResult(singleCommand));
  const command = await createResultCommand();

  const parallel = await countOperations(() =>
    Promise.all(range(20).map(() => uploadResult(command))),
  );

  expect(parallel.writeCount).toBe(single.writeCount);
});
