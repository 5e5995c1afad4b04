import { copyDisplayName } from '../../../functions/src/accounts/copy-display-name';
import { handleDeleteGroup } from '../../../functions/src/groups/delete-group';
import {
  connectTestServer,
  seedClassroom,
  waitUntil,
} from '../../support/backend/fixtures';

const NEW_NAME = 'Ada Lovelace';

const server = connectTestServer();
let classroom;

beforeEach(async () => {
  classroom = await seedClassroom(server);
});

function renameUser({ userId }) {
  return server.collections.users.doc(userId).update({ displayName: NEW_NAME });
}

async function readMemberName(user) {
  return (await classroom.readMembership(user)).displayName;
}

test('the trigger copies a new name to the membership, past the cursor', async () => {
  const { attendee } = classroom;
  const { updatedAt: cursor } = await classroom.readCounters();

  await renameUser(attendee);
  await waitUntil(
    async () => (await classroom.readMembership(attendee)).updatedAt > cursor,
  );

  expect(await readMemberName(attendee)).toBe(NEW_NAME);
});

test('an ended membership gets the new name', async () => {
  const { attendee } = classroom;
  await classroom.runCommand(attendee, { type: 'leaveGroup' });
  await renameUser(attendee);

  await copyDisplayName(server, attendee.userId);

  expect(await readMemberName(attendee)).toBe(NEW_NAME);
});

test("a deleted group's membership stays nameless", async () => {
  const { admin, attendee, groupId } = classroom;
  await handleDeleteGroup(server, admin, { groupId });
  await renameUser(attendee);

  await copyDisplayName(server, attendee.userId);

  expect(await readMemberName(attendee)).toBe('');
});
