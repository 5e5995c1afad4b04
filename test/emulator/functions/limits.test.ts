import { millisecondsInHour } from 'date-fns/constants';
import { chunk, range } from 'es-toolkit';
import { Timestamp } from 'firebase-admin/firestore';
import { seedGroup } from '../../../dev/seed';
import { handleCreateGroup } from '../../../functions/src/groups/create-group';
import { handleJoinGroup } from '../../../functions/src/groups/join-group';
import { createRandomHex } from '../../../functions/src/random';
import {
  IP_SHARD_COUNT,
  MAX_EVENTS_PER_IP_SHARD,
} from '../../../functions/src/rate-limits';
import { handleRequestCode } from '../../../functions/src/sign-in/email-codes';
import { handleStartPasskeySignIn } from '../../../functions/src/sign-in/passkey-sign-in';
import { getMembershipId, SESSION_ID_BYTES } from '../../../src/domain/ids';
import {
  MAX_GROUPS_PER_USER,
  MAX_KEY_GENERATION,
  MAX_MEMBER_NUMBER,
  MAX_MEMBERS_PER_GROUP,
  MAX_SESSIONS_PER_GROUP,
} from '../../../src/domain/limits';
import { createDefaultDetails } from '../../../src/domain/session';
import {
  connectTestServer,
  createRandomId,
  fetchKeys,
  getOutcome,
  getSortedOutcomes,
  seedClassroom,
  seedUsers,
} from '../../support/backend/fixtures';

const server = connectTestServer();
const { collections } = server;
let classroom;

beforeEach(async () => {
  classroom = await seedClassroom(server);
});

function setCounters(counters) {
  return collections.groupCounters.doc(classroom.groupId).update(counters);
}

function joinGroup(user) {
  return handleJoinGroup(server, user, { joinCode: classroom.joinCode });
}

function claimPhone(user) {
  return fetchKeys(server, user, {
    installId: createRandomId(),
    shouldClaim: true,
  });
}

test('of a parallel join and addMember, only one becomes member 1,000', async () => {
  await setCounters({ activeMemberCount: MAX_MEMBERS_PER_GROUP - 1 });

  const outcomes = await getSortedOutcomes([
    joinGroup(classroom.stranger),
    classroom.runCommand(classroom.admin, {
      type: 'addMember',
      userId: createRandomId(),
      displayName: 'Ada',
    }),
  ]);

  expect(outcomes).toEqual(['memberLimit', 'ok']);
});

test('a full group accepts a join after a member leaves', async () => {
  await setCounters({ activeMemberCount: MAX_MEMBERS_PER_GROUP });
  await classroom.runCommand(classroom.attendee, { type: 'leaveGroup' });

  expect(await getOutcome(joinGroup(classroom.stranger))).toBe('ok');
});

test('a join is refused once the member numbers are exhausted', async () => {
  await setCounters({ lastMemberNumber: MAX_MEMBER_NUMBER });

  expect(await getOutcome(joinGroup(classroom.stranger))).toBe(
    'memberNumberLimit',
  );
});

test('session 2,001 is refused', async () => {
  await setCounters({ sessionCount: MAX_SESSIONS_PER_GROUP - 1 });

  const outcomes = await getSortedOutcomes(
    range(2).map(() =>
      classroom.runCommand(classroom.admin, {
        type: 'createSession',
        sessionId: createRandomHex(SESSION_ID_BYTES),
        details: createDefaultDetails(0, 'UTC'),
      }),
    ),
  );

  expect(outcomes).toEqual(['ok', 'sessionLimit']);
});

test('a claim is refused once the key generations are exhausted', async () => {
  const { groupId, attendee } = classroom;
  await fetchKeys(server, attendee);
  await collections.memberships
    .doc(getMembershipId(groupId, attendee.userId))
    .update({ keyGeneration: MAX_KEY_GENERATION });

  expect(await getOutcome(claimPhone(attendee))).toBe('generationLimit');
});

describe('a user in 200 groups', () => {
  let user;

  beforeAll(async () => {
    [user] = await seedUsers(server, 1);
    for (const indexes of chunk(range(MAX_GROUPS_PER_USER), 20)) {
      await Promise.all(
        indexes.map(index =>
          seedGroup(server, { name: `Group ${index}`, admins: [user] }),
        ),
      );
    }
  });

  test('cannot join another', async () => {
    expect(await getOutcome(joinGroup(user))).toBe('groupLimit');
  });

  test('cannot create another', async () => {
    const request = {
      groupId: createRandomId(),
      details: { name: 'Chem 201', description: '' },
    };

    expect(await getOutcome(handleCreateGroup(server, user, request))).toBe(
      'groupLimit',
    );
  });

  test('can claim a new phone in all of them', async () => {
    await fetchKeys(server, user);

    const { groups } = await claimPhone(user);

    expect(groups.map(({ generation }) => generation)).toEqual(
      Array(MAX_GROUPS_PER_USER).fill(1),
    );
  });
});

test.each([
  [
    'codeRequest',
    user => handleRequestCode(server, user, { email: user.email }),
  ],
  ['joinGuess', joinGroup],
  ['passkeySignIn', user => handleStartPasskeySignIn(server, user)],
])(
  '%s is refused from an IP address that has used up its hour',
  async (action, sendRequest) => {
    const { stranger } = classroom;
    const exhaustedWindow = {
      eventCount: MAX_EVENTS_PER_IP_SHARD,
      expiresAt: Timestamp.fromMillis(Date.now() + millisecondsInHour),
    };
    await Promise.all(
      range(IP_SHARD_COUNT).map(shardIndex =>
        collections.rateLimits
          .doc(
            server.computeHash(`${action}:${stranger.ipAddress}:${shardIndex}`),
          )
          .set(exhaustedWindow),
      ),
    );

    expect(await getOutcome(sendRequest(stranger))).toBe('rateLimited');
  },
);
