import { mapValues } from 'es-toolkit';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import { getMembershipId, getSessionMemberId } from '../../../src/domain/ids';
import { CALLER_ROLES, seedCallers } from '../../support/backend/callers';
import {
  connectClient,
  disconnectClients,
  isAllowed,
} from '../../support/backend/client-firestore';
import {
  connectTestServer,
  createCloseCommand,
  createRandomId,
  createRoundFields,
  seedClassroom,
} from '../../support/backend/fixtures';

const MEMBERS = ['attendee', 'admin'];
const OPERATIONS = ['get', 'list', 'listAll', 'create', 'update', 'delete'];

// The roles that may perform each operation; an omitted operation allows none. `list` filters
// by groupId and `listAll` has no filter. A document about one member is the attendee's.
const ALLOWED_ROLES = {
  users: { get: ['attendee'], update: ['attendee'] },
  groups: { get: MEMBERS },
  memberships: { get: MEMBERS, list: MEMBERS },
  sessions: { get: MEMBERS, list: MEMBERS },
  attendanceSheets: { get: ['admin'], list: ['admin'] },
  attendanceRecords: { get: MEMBERS, list: ['admin'] },
  checkIns: { get: ['admin'], list: ['admin'] },
  accounts: {},
  groupCounters: {},
  groupSecrets: {},
  joinCodes: {},
  commandReceipts: {},
  purgeJobs: {},
  signInCodes: {},
  rateLimits: {},
  passkeys: {},
  passkeyChallenges: {},
};

const server = connectTestServer();
let classroom;
let clients;

beforeAll(async () => {
  classroom = await seedClassroom(server);
  const round = createRoundFields(classroom.sessionId);
  await classroom.runCommand(
    classroom.admin,
    createCloseCommand(round, [3, 4]),
  );
  const callers = await seedCallers(server, classroom);
  clients = mapValues(callers, user => connectClient(user?.userId));
});

afterAll(disconnectClients);

function getDocumentId(collectionName) {
  const { groupId, sessionId, joinCode } = classroom;
  const { userId } = classroom.attendee;
  const documentIds = {
    users: userId,
    accounts: userId,
    memberships: getMembershipId(groupId, userId),
    sessions: sessionId,
    attendanceSheets: sessionId,
    attendanceRecords: getSessionMemberId(sessionId, userId),
    checkIns: getSessionMemberId(sessionId, userId),
    joinCodes: joinCode,
  };
  return documentIds[collectionName] ?? groupId;
}

function listDocuments(client, collectionName, ...filters) {
  return getDocs(query(collection(client, collectionName), ...filters));
}

function performOperation(client, collectionName, operation) {
  const { groupId, sessionId, attendee } = classroom;
  const reference = doc(client, collectionName, getDocumentId(collectionName));
  const operations = {
    get: () => getDoc(reference),
    list: () =>
      listDocuments(client, collectionName, where('groupId', '==', groupId)),
    listAll: () => listDocuments(client, collectionName),
    create: () =>
      setDoc(doc(client, collectionName, createRandomId()), {
        groupId,
        sessionId,
        userId: attendee.userId,
      }),
    update: () => updateDoc(reference, { displayName: attendee.displayName }),
    delete: () => deleteDoc(reference),
  };
  return operations[operation]();
}

async function findAllowedRoles(sendRequest) {
  const results = await Promise.all(
    CALLER_ROLES.map(role => isAllowed(sendRequest(clients[role]))),
  );
  return CALLER_ROLES.filter((_, index) => results[index]);
}

test('the table covers every collection that the server uses', () => {
  expect(Object.keys(ALLOWED_ROLES)).toEqual(Object.keys(server.collections));
});

describe.each(Object.keys(ALLOWED_ROLES))('%s', collectionName => {
  test.each(OPERATIONS)(
    '%s is limited to the listed roles',
    async operation => {
      const roles = await findAllowedRoles(client =>
        performOperation(client, collectionName, operation),
      );

      expect(roles).toEqual(ALLOWED_ROLES[collectionName][operation] ?? []);
    },
  );
});

test("an attendee cannot get another member's record", async () => {
  const recordId = getSessionMemberId(
    classroom.sessionId,
    classroom.classmate.userId,
  );

  const roles = await findAllowedRoles(client =>
    getDoc(doc(client, 'attendanceRecords', recordId)),
  );

  expect(roles).toEqual(['removed', 'admin']);
});

test("a member's records are listed from a cursor only by that member and admins", async () => {
  const roles = await findAllowedRoles(client =>
    listDocuments(
      client,
      'attendanceRecords',
      where('groupId', '==', classroom.groupId),
      where('userId', '==', classroom.classmate.userId),
      where('updatedAt', '>', 0),
    ),
  );

  expect(roles).toEqual(['removed', 'admin']);
});

test('only the user lists their memberships across groups, ended ones too', async () => {
  const roles = await findAllowedRoles(client =>
    listDocuments(
      client,
      'memberships',
      where('userId', '==', classroom.classmate.userId),
    ),
  );

  expect(roles).toEqual(['removed']);
});

test('nobody can search groups by join code', async () => {
  const roles = await findAllowedRoles(client =>
    listDocuments(
      client,
      'groups',
      where('joinCode', '==', classroom.joinCode),
    ),
  );

  expect(roles).toEqual([]);
});

test.each([
  ['memberships', { role: 'admin' }],
  ['attendanceRecords', { status: 'present', source: 'manual' }],
  ['checkIns', { isConfirmed: true }],
])('nobody can merge into %s the fields %j', async (collectionName, fields) => {
  const roles = await findAllowedRoles(client =>
    setDoc(doc(client, collectionName, getDocumentId(collectionName)), fields, {
      merge: true,
    }),
  );

  expect(roles).toEqual([]);
});

test('a removed admin cannot get a sheet', async () => {
  const { admin, coAdmin, sessionId } = classroom;
  await classroom.runCommand(admin, {
    type: 'removeMember',
    userId: coAdmin.userId,
  });

  const request = getDoc(
    doc(connectClient(coAdmin.userId), 'attendanceSheets', sessionId),
  );

  expect(await isAllowed(request)).toBe(false);
});
