import { MAX_REQUEST_BYTES } from '../../../functions/src/callable';
import { REQUEST_SCHEMAS } from '../../../src/domain/api';
import {
  CAPTURE_WINDOW_MS,
  MAX_KEY_GENERATION,
  MAX_MEMBER_NUMBER,
} from '../../../src/domain/limits';
import {
  callFunction,
  getResponseOutcome,
} from '../../../dev/emulators/callable-client';
import { fetchIdToken } from '../../support/backend/callers';
import {
  connectTestServer,
  createCommandRequest,
  createHeardCheckIn,
  createRandomId,
  createRoundFields,
  seedClassroom,
} from '../../support/backend/fixtures';

const server = connectTestServer();
const unusedId = createRandomId();
let classroom;
let idToken;

beforeAll(async () => {
  classroom = await seedClassroom(server);
  idToken = await fetchIdToken(server, classroom.admin);
});

async function expectInvalidRequest(name, request, expectedDetail) {
  const { error } = await callFunction(name, request, idToken);
  expect(error).toEqual({
    status: 'INVALID_ARGUMENT',
    details: { refusal: 'invalidRequest' },
    message: expect.stringContaining(expectedDetail),
  });
}

function createCheckInRequest(checkInCount) {
  const longestCheckIn = {
    ...createHeardCheckIn(MAX_MEMBER_NUMBER),
    generation: MAX_KEY_GENERATION,
    sentOffsetMs: CAPTURE_WINDOW_MS,
    receivedOffsetMs: CAPTURE_WINDOW_MS,
  };
  return createCommandRequest(classroom.groupId, {
    type: 'addCheckIns',
    ...createRoundFields(classroom.sessionId),
    checkIns: Array(checkInCount).fill(longestCheckIn),
  });
}

describe.each(Object.keys(REQUEST_SCHEMAS))('%s', name => {
  test.each([[null], ['text'], [[]]])(
    'refuses the request %j',
    async request => {
      await expectInvalidRequest(name, request, 'expected object');
    },
  );

  test('refuses a request past the size limit', async () => {
    const request = { padding: 'a'.repeat(MAX_REQUEST_BYTES) };

    await expectInvalidRequest(name, request, `limit of ${MAX_REQUEST_BYTES}`);
  });
});

test.each([
  ['requestCode', 'email', { email: 'not an address' }],
  ['requestCode', 'email', { email: 'a@b.test\r\nBcc: c@d.test' }],
  ['requestCode', 'email', { email: `${'a'.repeat(255)}@b.test` }],
  ['verifyCode', 'code', { email: 'a@b.test', code: '12345' }],
  [
    'finishPasskeySignIn',
    'response.id',
    { challengeId: unusedId, response: {} },
  ],
  [
    'finishPasskeyRegistration',
    'challengeId',
    { challengeId: 'a/b', response: {} },
  ],
  ['deleteAccount', 'userId', { userId: unusedId }],
  [
    'fetchKeys',
    'installId',
    { installId: 7, canScan: true, shouldClaim: false },
  ],
  [
    'createGroup',
    'details.name',
    { groupId: unusedId, details: { name: '  ', description: '' } },
  ],
  [
    'createGroup',
    'details.description',
    {
      groupId: unusedId,
      details: { name: 'Bio', description: 'a'.repeat(501) },
    },
  ],
  ['joinGroup', 'joinCode', { joinCode: 'AB/CDE' }],
  ['regenerateJoinCode', 'groupId', {}],
  ['deleteGroup', 'groupId', { groupId: '../users' }],
  [
    'runCommand',
    'sentAt',
    { ...createCommandRequest(unusedId, { type: 'leaveGroup' }), sentAt: -1 },
  ],
])('%s names the invalid field %s', async (name, field, request) => {
  await expectInvalidRequest(name, request, field);
});

test('a command with 2,000 check-ins is within the size limit', async () => {
  const response = await callFunction(
    'runCommand',
    createCheckInRequest(2_000),
    idToken,
  );

  expect(getResponseOutcome(response)).toBe('ok');
});

test('a command with 2,001 check-ins is refused', async () => {
  await expectInvalidRequest(
    'runCommand',
    createCheckInRequest(2_001),
    'command.checkIns',
  );
});

test('text that ends in half a surrogate pair is stored', async () => {
  const details = { name: 'Bio \ud83d', description: '\ud83d' };

  const response = await callFunction(
    'createGroup',
    { groupId: createRandomId(), details },
    idToken,
  );

  expect(getResponseOutcome(response)).toBe('ok');
});
