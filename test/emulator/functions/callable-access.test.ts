import { fetchSignInCode } from '../../../dev/mail/inbox';
import { readBackendAddress } from '../../../dev/emulators/environment';
import {
  handleFinishPasskeyRegistration,
  handleStartPasskeyRegistration,
} from '../../../functions/src/sign-in/passkey-registration';
import { REQUEST_SCHEMAS } from '../../../src/domain/api';
import {
  callFunction,
  getResponseOutcome,
} from '../../../dev/emulators/callable-client';
import {
  ADMIN_ONLY_OUTCOMES,
  CALLER_ROLES,
  collectOutcomesByRole,
} from '../../support/backend/callers';
import {
  connectTestServer,
  createCommandRequest,
  createRandomId,
  seedClassroom,
} from '../../support/backend/fixtures';
import { SoftwareAuthenticator } from '../../support/backend/software-authenticator';

const PUBLIC_OUTCOMES = Object.fromEntries(
  CALLER_ROLES.map(role => [role, 'ok']),
);
const SIGNED_IN_OUTCOMES = { ...PUBLIC_OUTCOMES, signedOut: 'UNAUTHENTICATED' };
const GROUP_DETAILS = { name: 'Bio 102', description: '' };

const server = connectTestServer();

function createEmailRequest() {
  return { email: `${createRandomId()}@rollwave.test` };
}

async function createVerifyRequest() {
  const { email } = createEmailRequest();
  await callFunction('requestCode', { email });
  return {
    email,
    code: await fetchSignInCode(readBackendAddress().inboxUrl, email),
  };
}

async function createAssertionRequest({ coAdmin }) {
  const authenticator = new SoftwareAuthenticator();
  const challenge = await handleStartPasskeyRegistration(server, coAdmin);
  await handleFinishPasskeyRegistration(
    server,
    coAdmin,
    authenticator.createCredential(challenge),
  );
  const response = await callFunction('startPasskeySignIn', {});
  return authenticator.getAssertion(response.result.result);
}

async function createRegistrationRequest(_classroom, idToken) {
  const response = await callFunction('startPasskeyRegistration', {}, idToken);
  const challenge = response.result?.result ?? {
    challengeId: createRandomId(),
    options: {},
  };
  return new SoftwareAuthenticator().createCredential(challenge);
}

const ACCESS_TABLE = [
  ['requestCode', createEmailRequest, PUBLIC_OUTCOMES],
  ['verifyCode', createVerifyRequest, PUBLIC_OUTCOMES],
  ['startPasskeySignIn', () => ({}), PUBLIC_OUTCOMES],
  ['finishPasskeySignIn', createAssertionRequest, PUBLIC_OUTCOMES],
  ['startPasskeyRegistration', () => ({}), SIGNED_IN_OUTCOMES],
  ['finishPasskeyRegistration', createRegistrationRequest, SIGNED_IN_OUTCOMES],
  [
    'deleteAccount',
    () => ({}),
    { ...SIGNED_IN_OUTCOMES, otherAdmin: 'lastAdmin' },
  ],
  [
    'fetchKeys',
    () => ({ installId: createRandomId(), canScan: true, shouldClaim: false }),
    SIGNED_IN_OUTCOMES,
  ],
  [
    'createGroup',
    () => ({ groupId: createRandomId(), details: GROUP_DETAILS }),
    SIGNED_IN_OUTCOMES,
  ],
  [
    'joinGroup',
    ({ joinCode }) => ({ joinCode }),
    {
      ...SIGNED_IN_OUTCOMES,
      attendee: 'alreadyMember',
      admin: 'alreadyMember',
    },
  ],
  ['regenerateJoinCode', ({ groupId }) => ({ groupId }), ADMIN_ONLY_OUTCOMES],
  ['deleteGroup', ({ groupId }) => ({ groupId }), ADMIN_ONLY_OUTCOMES],
  [
    'runCommand',
    ({ groupId }) =>
      createCommandRequest(groupId, {
        type: 'updateGroup',
        details: GROUP_DETAILS,
      }),
    ADMIN_ONLY_OUTCOMES,
  ],
] as const;

test('the table covers every callable', () => {
  expect(ACCESS_TABLE.map(([name]) => name)).toEqual(
    Object.keys(REQUEST_SCHEMAS),
  );
});

test.each(ACCESS_TABLE)(
  '%s answers each role as listed',
  async (name, createRequest, expected) => {
    const classroom = await seedClassroom(server);

    const outcomes = await collectOutcomesByRole(
      server,
      classroom,
      async idToken => {
        const request = await createRequest(classroom, idToken);
        return getResponseOutcome(await callFunction(name, request, idToken));
      },
    );

    expect(outcomes).toEqual(expected);
  },
);

test('a reply carries the server time', async () => {
  const requestTime = Date.now();

  const { result: reply } = await callFunction(
    'requestCode',
    createEmailRequest(),
  );

  expect(reply.serverTime).toBeGreaterThanOrEqual(requestTime);
  expect(reply.serverTime).toBeLessThanOrEqual(Date.now());
});
