import { handleDeleteAccount } from '../../../functions/src/accounts/delete-account';
import { isAdmin } from '../../../src/domain/membership';
import {
  connectTestServer,
  getOutcome,
  getSortedOutcomes,
  seedClassroom,
} from '../../support/backend/fixtures';

const server = connectTestServer();
let classroom;

beforeEach(async () => {
  classroom = await seedClassroom(server);
});

function setRole(actor, { userId }, role) {
  return classroom.runCommand(actor, { type: 'setRole', userId, role });
}

function leaveGroup(user) {
  return classroom.runCommand(user, { type: 'leaveGroup' });
}

async function countAdmins(users) {
  const memberships = await Promise.all(users.map(classroom.readMembership));
  return memberships.filter(isAdmin).length;
}

describe.each([
  ['leave', leaveGroup],
  ['demote themselves', user => setRole(user, user, 'attendee')],
  ['delete their account', user => handleDeleteAccount(server, user)],
])('admins who %s', (_, dropAdminRole) => {
  test('are refused when no other admin remains', async () => {
    await leaveGroup(classroom.coAdmin);

    expect(await getOutcome(dropAdminRole(classroom.admin))).toBe('lastAdmin');
  });

  test('leave one admin when both do so at once', async () => {
    const admins = [classroom.admin, classroom.coAdmin];

    const outcomes = await getSortedOutcomes(admins.map(dropAdminRole));

    expect(outcomes).toEqual(['lastAdmin', 'ok']);
    expect(await countAdmins(admins)).toBe(1);
  });

  test('cause a new version of the admin secret', async () => {
    const previousSecret = await classroom.readAdminSecret();

    await dropAdminRole(classroom.coAdmin);

    expect(await classroom.readGroup()).toMatchObject({ secretVersion: 2 });
    expect(await classroom.readAdminSecret()).not.toBe(previousSecret);
  });
});

test('of two admins who demote each other at once, one is told lastAdmin', async () => {
  const { admin: creator, coAdmin: first, attendee: second } = classroom;
  await setRole(creator, second, 'admin');
  await leaveGroup(creator);

  const outcomes = await getSortedOutcomes([
    setRole(first, second, 'attendee'),
    setRole(second, first, 'attendee'),
  ]);

  expect(outcomes).toEqual(['lastAdmin', 'ok']);
  expect(await countAdmins([first, second])).toBe(1);
});

test.each([{ type: 'removeMember' }, { type: 'setRole', role: 'attendee' }])(
  'a co-admin cannot apply $type to the creator',
  async command => {
    const { admin, coAdmin } = classroom;

    const request = classroom.runCommand(coAdmin, {
      ...command,
      userId: admin.userId,
    });

    expect(await getOutcome(request)).toBe('creatorProtected');
  },
);
