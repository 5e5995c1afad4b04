import { seedGroup } from '../../../dev/seed';
import { copyDisplayName } from '../../../functions/src/accounts/copy-display-name';
import { handleDeleteAccount } from '../../../functions/src/accounts/delete-account';
import {
  getCodeReference,
  handleRequestCode,
} from '../../../functions/src/sign-in/email-codes';
import {
  callFunction,
  getResponseOutcome,
} from '../../../dev/emulators/callable-client';
import { fetchIdToken } from '../../support/backend/callers';
import {
  connectTestServer,
  createCloseCommand,
  createRandomId,
  createRoundFields,
  getOutcome,
  readDocument,
  seedClassroom,
} from '../../support/backend/fixtures';

const ANONYMIZED = { active: false, kind: 'deletedAccount', displayName: '' };

const server = connectTestServer();
const { accounts, users } = server.collections;
let classroom;
let user;

beforeEach(async () => {
  classroom = await seedClassroom(server);
  user = classroom.attendee;
});

test('ends and anonymizes a current membership', async () => {
  await handleDeleteAccount(server, user);

  expect(await classroom.readMembership(user)).toMatchObject(ANONYMIZED);
  expect(await classroom.readCounters()).toMatchObject({
    activeMemberCount: 3,
  });
});

test('anonymizes a membership that had already ended', async () => {
  await classroom.runCommand(user, { type: 'leaveGroup' });

  await handleDeleteAccount(server, user);

  expect(await classroom.readMembership(user)).toMatchObject(ANONYMIZED);
});

test("keeps the user's records", async () => {
  const round = createRoundFields(classroom.sessionId);
  await classroom.runCommand(classroom.admin, createCloseCommand(round, [3]));

  await handleDeleteAccount(server, user);

  expect(await classroom.readMarks()).toMatchObject({ 3: 'present/auto' });
});

test('deletes the profile, the email and a pending code', async () => {
  await handleRequestCode(server, user, { email: user.email });

  await handleDeleteAccount(server, user);

  expect(await readDocument(users.doc(user.userId))).toBeUndefined();
  expect(await readDocument(accounts.doc(user.userId))).toBeUndefined();
  expect(
    await readDocument(getCodeReference(server, user.email)),
  ).toBeUndefined();
});

test('deletes the Auth user', async () => {
  await fetchIdToken(server, user);

  await handleDeleteAccount(server, user);

  await expect(server.auth.getUser(user.userId)).rejects.toMatchObject({
    code: 'auth/user-not-found',
  });
});

test('succeeds when repeated', async () => {
  await handleDeleteAccount(server, user);

  expect(await getOutcome(handleDeleteAccount(server, user))).toBe('ok');
});

test('changes nothing if the user is the last admin of any group', async () => {
  await seedGroup(server, { name: 'Chem 201', admins: [user] });
  const membershipBefore = await classroom.readMembership(user);

  expect(await getOutcome(handleDeleteAccount(server, user))).toBe('lastAdmin');

  expect(await classroom.readMembership(user)).toEqual(membershipBefore);
  expect(await readDocument(accounts.doc(user.userId))).toBeDefined();
});

test('a late rename event does not restore the name', async () => {
  await handleDeleteAccount(server, user);

  await copyDisplayName(server, user.userId);

  expect(await classroom.readMembership(user)).toMatchObject(ANONYMIZED);
});

test.each([
  [
    'createGroup',
    () => ({
      groupId: createRandomId(),
      details: { name: 'Chem 201', description: '' },
    }),
  ],
  ['joinGroup', () => ({ joinCode: classroom.joinCode })],
  [
    'fetchKeys',
    () => ({ installId: createRandomId(), canScan: true, shouldClaim: true }),
  ],
  ['startPasskeyRegistration', () => ({})],
])(
  "%s refuses the deleted account's unexpired ID token",
  async (name, createRequest) => {
    const idToken = await fetchIdToken(server, user);
    await handleDeleteAccount(server, user);

    const response = await callFunction(name, createRequest(), idToken);

    expect(getResponseOutcome(response)).toBe('forbidden');
  },
);
