import { chunk, range } from 'es-toolkit';
import { countOperations } from '../../support/backend/count-operations';
import {
  connectTestServer,
  createCloseCommand,
  createHeardCheckIn,
  createRoundFields,
  getOutcome,
  seedClassroom,
} from '../../support/backend/fixtures';

const ATTENDEE_COUNT = 500;
const ATTENDEE_NUMBERS = range(3, 3 + ATTENDEE_COUNT);
const UPLOAD_BATCH_SIZE = 25;

const server = connectTestServer();
let classroom;

beforeAll(async () => {
  classroom = await seedClassroom(server, ATTENDEE_COUNT);
});

test('a capture of 500 attendees in 20 uploads costs about 4 reads and 2 writes each', async () => {
  const { admin, sessionId, runCommand } = classroom;
  const round = createRoundFields(sessionId);

  const counts = await countOperations(async () => {
    await runCommand(admin, { type: 'startRound', ...round });
    for (const memberNumbers of chunk(ATTENDEE_NUMBERS, UPLOAD_BATCH_SIZE)) {
      const checkIns = memberNumbers.map(createHeardCheckIn);
      await runCommand(admin, { type: 'addCheckIns', ...round, checkIns });
    }
    await runCommand(admin, createCloseCommand(round, ATTENDEE_NUMBERS));
  });

  expect(counts).toEqual({ readCount: 2_135, writeCount: 1_047 });
});

test('a manual edit reads and writes no other member', async () => {
  const { admin, attendee, otherSessionId: sessionId, runCommand } = classroom;
  await runCommand(admin, createCloseCommand(createRoundFields(sessionId), []));

  const counts = await countOperations(() =>
    runCommand(admin, {
      type: 'setStatus',
      sessionId,
      userId: attendee.userId,
      status: 'present',
      seenEditId: null,
    }),
  );

  expect(counts).toEqual({ readCount: 7, writeCount: 4 });
});

test('an unauthorized close does not read the roster', async () => {
  const { attendee, sessionId, runCommand } = classroom;
  const command = createCloseCommand(
    createRoundFields(sessionId),
    ATTENDEE_NUMBERS,
  );

  const counts = await countOperations(() =>
    getOutcome(runCommand(attendee, command)),
  );

  expect(counts).toEqual({ readCount: 6, writeCount: 0 });
});
