import { handleJoinGroup } from '../../../functions/src/groups/join-group';
import { CAPTURE_WINDOW_MS } from '../../../src/domain/limits';
import {
  connectTestServer,
  createCloseCommand,
  createHeardCheckIn,
  createRoundFields,
  getOutcome,
  getSortedOutcomes,
  seedClassroom,
} from '../../support/backend/fixtures';

const server = connectTestServer();
let classroom;
let round;
let pastRound;

beforeEach(async () => {
  classroom = await seedClassroom(server);
  round = createRoundFields(classroom.sessionId);
  pastRound = createRoundFields(
    classroom.sessionId,
    Date.now() - 2 * CAPTURE_WINDOW_MS,
  );
});

function runAsAdmin(command) {
  return classroom.runCommand(classroom.admin, command);
}

function startOtherSession() {
  const otherRound = createRoundFields(classroom.otherSessionId);
  return classroom.runCommand(classroom.coAdmin, {
    type: 'startRound',
    ...otherRound,
  });
}

function setStatus({ userId }, status) {
  const { sessionId } = classroom;
  return runAsAdmin({
    type: 'setStatus',
    sessionId,
    userId,
    status,
    seenEditId: null,
  });
}

function addCheckIn(roundFields, memberNumber) {
  const checkIns = [createHeardCheckIn(memberNumber)];
  return runAsAdmin({ type: 'addCheckIns', ...roundFields, checkIns });
}

describe('starting', () => {
  test('of two sessions started at once, exactly one runs', async () => {
    const outcomes = await getSortedOutcomes([
      runAsAdmin({ type: 'startRound', ...round }),
      startOtherSession(),
    ]);

    expect(outcomes).toEqual(['captureInProgress', 'ok']);
  });

  test('an overdue session does not block the next', async () => {
    await runAsAdmin({ type: 'startRound', ...pastRound });

    expect(await getOutcome(startOtherSession())).toBe('ok');
  });
});

describe('closing', () => {
  test('writes a record for each attendee and none for admins', async () => {
    await runAsAdmin(createCloseCommand(round, [3]));

    expect(await classroom.readMarks()).toEqual({
      3: 'present/auto',
      4: 'absent/auto',
    });
  });

  test('counts the check-ins uploaded earlier', async () => {
    await addCheckIn(round, 4);

    await runAsAdmin(createCloseCommand(round, [3]));

    expect(await classroom.readMarks()).toEqual({
      3: 'present/auto',
      4: 'present/auto',
    });
  });

  test('by abandonRound counts the check-ins uploaded earlier', async () => {
    await addCheckIn(pastRound, 4);

    await runAsAdmin({ type: 'abandonRound', ...pastRound });

    expect(await classroom.readMarks()).toEqual({
      3: 'absent/auto',
      4: 'present/auto',
    });
  });

  test('late records the roster at the time of the round', async () => {
    const { stranger, attendee, classmate, joinCode } = classroom;
    await handleJoinGroup(server, stranger, { joinCode });
    await runAsAdmin({ type: 'removeMember', userId: attendee.userId });
    await runAsAdmin({
      type: 'setRole',
      userId: classmate.userId,
      role: 'admin',
    });

    await runAsAdmin(createCloseCommand(pastRound, [3]));

    expect(await classroom.readMarks()).toEqual({
      3: 'present/auto',
      4: 'absent/auto',
    });
  });

  test('does not write the group document', async () => {
    const groupBefore = await classroom.readGroup();

    await runAsAdmin({ type: 'startRound', ...round });
    await runAsAdmin(createCloseCommand(round, [3]));

    expect(await classroom.readGroup()).toEqual(groupBefore);
  });
});

test('a check-in uploaded after the close changes only its own record', async () => {
  await runAsAdmin(createCloseCommand(round, [3]));

  await addCheckIn(round, 4);

  expect(await classroom.readMarks()).toEqual({
    3: 'present/auto',
    4: 'present/auto',
  });
});

describe('a manual edit', () => {
  test('writes no record before the first close', async () => {
    await setStatus(classroom.attendee, 'present');

    expect(await classroom.readRecords()).toEqual([]);
  });

  test('made before the first close is recorded by it', async () => {
    await setStatus(classroom.attendee, 'present');

    await runAsAdmin(createCloseCommand(round, []));

    expect(await classroom.readMarks()).toEqual({
      3: 'present/manual',
      4: 'absent/auto',
    });
  });

  test('survives a re-capture', async () => {
    await runAsAdmin(createCloseCommand(pastRound, []));
    await setStatus(classroom.attendee, 'present');

    await runAsAdmin(createCloseCommand(round, []));

    expect(await classroom.readMarks()).toMatchObject({ 3: 'present/manual' });
  });

  test('when undone restores the automatic record', async () => {
    await runAsAdmin(createCloseCommand(round, [3]));
    await setStatus(classroom.attendee, 'absent');

    await setStatus(classroom.attendee, null);

    expect(await classroom.readMarks()).toMatchObject({ 3: 'present/auto' });
  });

  test('when undone with no automatic mark leaves an absent record', async () => {
    const { stranger, joinCode } = classroom;
    await runAsAdmin(createCloseCommand(pastRound, []));
    await handleJoinGroup(server, stranger, { joinCode });
    await setStatus(stranger, 'present');

    await setStatus(stranger, null);

    expect(await classroom.readMarks()).toMatchObject({ 5: 'absent/auto' });
  });
});
