import { range } from 'es-toolkit';
import { handleCreateGroup } from '../../../functions/src/groups/create-group';
import { handleRegenerateJoinCode } from '../../../functions/src/groups/join-codes';
import { handleJoinGroup } from '../../../functions/src/groups/join-group';
import { BURST_WINDOW_MS } from '../../../functions/src/rate-limits';
import { JOIN_CODE_ALPHABET } from '../../../src/domain/inputs';
import {
  callFunction,
  getResponseOutcome,
} from '../../../dev/emulators/callable-client';
import { fetchIdToken } from '../../support/backend/callers';
import {
  connectTestServer,
  createRandomId,
  getOutcome,
  getSortedOutcomes,
  offsetClock,
  seedClassroom,
  seedUsers,
} from '../../support/backend/fixtures';

const DETAILS = { name: 'Chem 201', description: 'Tuesdays' };

const server = connectTestServer();
const secondInstance = connectTestServer();
let classroom;

beforeEach(async () => {
  classroom = await seedClassroom(server);
});

function joinGroup(user, joinCode = classroom.joinCode, instance = server) {
  return handleJoinGroup(instance, user, { joinCode });
}

describe('createGroup', () => {
  function createGroup(groupId) {
    return handleCreateGroup(server, classroom.stranger, {
      groupId,
      details: DETAILS,
    });
  }

  test('makes the caller its creator and first admin', async () => {
    const { userId, displayName } = classroom.stranger;

    expect(await createGroup(createRandomId())).toMatchObject({
      group: {
        ...DETAILS,
        creatorId: userId,
        deleted: false,
        secretVersion: 1,
      },
      memberships: [{ userId, displayName, role: 'admin', memberNumber: 1 }],
    });
  });

  test('generates a join code without look-alike characters', async () => {
    const { group } = await createGroup(createRandomId());

    expect(group.joinCode).toMatch(new RegExp(`^[${JOIN_CODE_ALPHABET}]{6}$`));
  });

  test('returns the same group to a repeated request', async () => {
    const groupId = createRandomId();

    const [first, second] = await Promise.all([
      createGroup(groupId),
      createGroup(groupId),
    ]);

    expect(second).toEqual(first);
  });

  test("refuses the id of someone else's group", async () => {
    expect(await getOutcome(createGroup(classroom.groupId))).toBe('forbidden');
  });
});

describe('joinGroup', () => {
  test('adds an attendee with the next member number', async () => {
    const { userId, displayName } = classroom.stranger;

    expect(await joinGroup(classroom.stranger)).toMatchObject({
      group: { id: classroom.groupId },
      memberships: [{ userId, displayName, role: 'attendee', memberNumber: 5 }],
    });
  });

  test('accepts a code typed in lower case with spaces', async () => {
    const joinCode = ` ${[...classroom.joinCode.toLowerCase()].join(' ')} `;
    const idToken = await fetchIdToken(server, classroom.stranger);

    const response = await callFunction('joinGroup', { joinCode }, idToken);

    expect(getResponseOutcome(response)).toBe('ok');
  });

  test('does not write the group document', async () => {
    const groupBefore = await classroom.readGroup();

    await joinGroup(classroom.stranger);

    expect(await classroom.readGroup()).toEqual(groupBefore);
  });

  test('gives distinct numbers to 30 parallel joins on two instances', async () => {
    const users = await seedUsers(server, 30);

    const replies = await Promise.all(
      users.map((user, index) =>
        joinGroup(
          user,
          classroom.joinCode,
          index % 2 ? server : secondInstance,
        ),
      ),
    );

    const memberNumbers = replies.map(
      ({ memberships }) => memberships[0].memberNumber,
    );
    expect(memberNumbers.sort((a, b) => a - b)).toEqual(range(5, 35));
  });

  test('restores an ended membership with a new key generation', async () => {
    const { attendee } = classroom;
    const { id, memberNumber, joinedAt } =
      await classroom.readMembership(attendee);
    await classroom.runCommand(attendee, { type: 'leaveGroup' });

    const { memberships } = await joinGroup(attendee);

    expect(memberships).toMatchObject([
      {
        id,
        memberNumber,
        joinedAt,
        active: true,
        keyGeneration: 1,
        countedGeneration: 1,
      },
    ]);
  });

  test('restores a former admin as an attendee', async () => {
    await classroom.runCommand(classroom.coAdmin, { type: 'leaveGroup' });

    const { memberships } = await joinGroup(classroom.coAdmin);

    expect(memberships).toMatchObject([{ role: 'attendee' }]);
  });
});

describe('guessing join codes', () => {
  // JOIN_CODE_ALPHABET has no 0, so no group has one of these codes.
  function sendWrongGuesses(guessCount) {
    return getSortedOutcomes(
      range(guessCount).map(index =>
        joinGroup(classroom.stranger, String(index).padStart(6, '0')),
      ),
    );
  }

  test('is limited to 10 wrong codes, in parallel too', async () => {
    expect(await sendWrongGuesses(15)).toEqual([
      ...Array(5).fill('rateLimited'),
      ...Array(10).fill('unknownJoinCode'),
    ]);
  });

  test('past the limit also blocks the correct code', async () => {
    await sendWrongGuesses(10);

    expect(await getOutcome(joinGroup(classroom.stranger))).toBe('rateLimited');
  });

  test('is allowed again after 10 minutes', async () => {
    await sendWrongGuesses(10);

    const request = joinGroup(
      classroom.stranger,
      classroom.joinCode,
      offsetClock(server, BURST_WINDOW_MS),
    );

    expect(await getOutcome(request)).toBe('ok');
  });

  test('does not block another user at the same IP address', async () => {
    const [user] = await seedUsers(server, 1);
    const { ipAddress } = classroom.stranger;
    await sendWrongGuesses(10);

    expect(await getOutcome(joinGroup({ ...user, ipAddress }))).toBe('ok');
  });
});

test('regenerateJoinCode replaces the code', async () => {
  const { admin, stranger, groupId } = classroom;

  const { group } = await handleRegenerateJoinCode(server, admin, { groupId });

  expect(await getOutcome(joinGroup(stranger, classroom.joinCode))).toBe(
    'unknownJoinCode',
  );
  expect(await getOutcome(joinGroup(stranger, group.joinCode))).toBe('ok');
});
