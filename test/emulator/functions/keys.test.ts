import { seedGroup } from '../../../dev/seed';
import { handleJoinGroup } from '../../../functions/src/groups/join-group';
import { deriveMemberKey } from '../../../src/domain/mesh/keys';
import { countOperations } from '../../support/backend/count-operations';
import {
  connectTestServer,
  createRandomId,
  fetchKeys,
  seedClassroom,
} from '../../support/backend/fixtures';

const SECOND_INSTALL = { installId: createRandomId() };
const CLAIM = { ...SECOND_INSTALL, shouldClaim: true };

const server = connectTestServer();
let classroom;

beforeEach(async () => {
  classroom = await seedClassroom(server);
});

function setRole({ userId }, role) {
  return classroom.runCommand(classroom.admin, {
    type: 'setRole',
    userId,
    role,
  });
}

describe('keys by role', () => {
  test('an attendee gets the derived member key and no admin secret', async () => {
    const key = deriveMemberKey(await classroom.readAdminSecret(), 3, 0);

    expect(await fetchKeys(server, classroom.attendee)).toEqual({
      isCountedPhone: true,
      groups: [
        {
          groupId: classroom.groupId,
          groupKey: expect.stringMatching(/^[0-9a-f]{32}$/),
          memberNumber: 3,
          generation: 0,
          secretVersion: 1,
          memberKeys: [{ version: 1, key }],
          adminSecrets: [],
        },
      ],
    });
  });

  test('an admin gets the admin secret and no member key', async () => {
    const { groups } = await fetchKeys(server, classroom.admin);

    expect(groups).toMatchObject([
      { memberKeys: [], adminSecrets: [{ version: 1 }] },
    ]);
  });

  test('a demoted admin gets no admin secret', async () => {
    await setRole(classroom.coAdmin, 'attendee');

    const { groups } = await fetchKeys(server, classroom.coAdmin);

    expect(groups).toMatchObject([{ secretVersion: 2, adminSecrets: [] }]);
  });

  test.each(['attendee', 'coAdmin'])(
    'a removed %s gets no keys',
    async role => {
      const user = classroom[role];
      await classroom.runCommand(classroom.admin, {
        type: 'removeMember',
        userId: user.userId,
      });

      expect((await fetchKeys(server, user)).groups).toEqual([]);
    },
  );

  test('the newest 4 admin secrets are retained, each distinct', async () => {
    for (let demotionCount = 0; demotionCount < 5; demotionCount++) {
      await setRole(classroom.coAdmin, 'attendee');
      await setRole(classroom.coAdmin, 'admin');
    }

    const [{ adminSecrets }] = (await fetchKeys(server, classroom.admin))
      .groups;

    expect(adminSecrets.map(({ version }) => version)).toEqual([6, 5, 4, 3]);
    expect(new Set(adminSecrets.map(({ key }) => key)).size).toBe(4);
  });
});

describe('the counted phone', () => {
  beforeEach(() => fetchKeys(server, classroom.attendee));

  test('fetches again without a write', async () => {
    const { writeCount } = await countOperations(() =>
      fetchKeys(server, classroom.attendee),
    );

    expect(writeCount).toBe(0);
  });

  test('is not replaced by a second install, which gets no member key', async () => {
    expect(
      await fetchKeys(server, classroom.attendee, SECOND_INSTALL),
    ).toMatchObject({
      isCountedPhone: false,
      groups: [{ generation: 0, memberKeys: [] }],
    });
  });

  test('is replaced by a claim, which raises the generation in every group', async () => {
    const { admin, attendee } = classroom;
    await seedGroup(server, {
      name: 'Chem 201',
      admins: [admin],
      attendees: [attendee],
    });

    expect(await fetchKeys(server, attendee, CLAIM)).toMatchObject({
      isCountedPhone: true,
      groups: [{ generation: 1 }, { generation: 1 }],
    });
    expect(await classroom.readMembership(attendee)).toMatchObject({
      keyGeneration: 1,
      countedGeneration: 0,
    });
  });

  test('gets no member key after another install has claimed', async () => {
    await fetchKeys(server, classroom.attendee, CLAIM);

    expect(await fetchKeys(server, classroom.attendee)).toMatchObject({
      isCountedPhone: false,
      groups: [{ memberKeys: [] }],
    });
  });

  test('keeps its generation when the claim is repeated', async () => {
    const { attendee } = classroom;

    await Promise.all([
      fetchKeys(server, attendee, CLAIM),
      fetchKeys(server, attendee, CLAIM),
    ]);

    expect(await classroom.readMembership(attendee)).toMatchObject({
      keyGeneration: 1,
    });
  });
});

describe('canScan', () => {
  test('is copied from the counted phone to its memberships', async () => {
    await fetchKeys(server, classroom.attendee, { canScan: false });

    expect(await classroom.readMembership(classroom.attendee)).toMatchObject({
      canScan: false,
      keyGeneration: 0,
    });
  });

  test('is not copied from another install', async () => {
    await fetchKeys(server, classroom.attendee);

    await fetchKeys(server, classroom.attendee, {
      ...SECOND_INSTALL,
      canScan: false,
    });

    expect(await classroom.readMembership(classroom.attendee)).toMatchObject({
      canScan: true,
    });
  });

  test('applies to a group joined later', async () => {
    const { stranger, joinCode } = classroom;
    await fetchKeys(server, stranger, { canScan: false });

    const { memberships } = await handleJoinGroup(server, stranger, {
      joinCode,
    });

    expect(memberships).toMatchObject([{ canScan: false }]);
  });
});
