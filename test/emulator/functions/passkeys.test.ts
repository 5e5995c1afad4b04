import { handleDeleteAccount } from '../../../functions/src/accounts/delete-account';
import {
  handleFinishPasskeyRegistration,
  handleStartPasskeyRegistration,
} from '../../../functions/src/sign-in/passkey-registration';
import {
  handleFinishPasskeySignIn,
  handleStartPasskeySignIn,
} from '../../../functions/src/sign-in/passkey-sign-in';
import { CHALLENGE_TTL_MS } from '../../../functions/src/sign-in/passkey-store';
import {
  connectTestServer,
  createRandomId,
  getOutcome,
  getSortedOutcomes,
  offsetClock,
  readDocuments,
  seedUsers,
} from '../../support/backend/fixtures';
import { SoftwareAuthenticator } from '../../support/backend/software-authenticator';

const AUTHENTICATOR_FAULTS = [
  { origin: 'https://other.test' },
  { relyingPartyId: 'other.test' },
  { isUserVerified: false },
];

const server = connectTestServer();
const caller = { ipAddress: createRandomId() };
let user;
let otherUser;
let authenticator;

beforeEach(async () => {
  [user, otherUser] = await seedUsers(server, 2);
  authenticator = new SoftwareAuthenticator();
});

async function registerPasskey(owner = user) {
  const challenge = await handleStartPasskeyRegistration(server, owner);
  return handleFinishPasskeyRegistration(
    server,
    owner,
    authenticator.createCredential(challenge),
  );
}

async function createAssertion(signer = authenticator) {
  return signer.getAssertion(await handleStartPasskeySignIn(server, caller));
}

async function signIn(signer = authenticator) {
  return handleFinishPasskeySignIn(
    server,
    caller,
    await createAssertion(signer),
  );
}

describe('registration', () => {
  test('asks for a discoverable credential with user verification', async () => {
    const { options } = await handleStartPasskeyRegistration(server, user);

    expect(options).toMatchObject({
      rp: { id: 'localhost' },
      user: { name: user.email, displayName: user.displayName },
      authenticatorSelection: {
        residentKey: 'required',
        userVerification: 'required',
      },
    });
  });

  test("excludes the account's existing credentials", async () => {
    await registerPasskey();

    const { options } = await handleStartPasskeyRegistration(server, user);

    expect(options.excludeCredentials).toMatchObject([
      { id: authenticator.credentialId.toString('base64url') },
    ]);
  });

  test.each(AUTHENTICATOR_FAULTS)('rejects %j', async fault => {
    Object.assign(authenticator, fault);

    expect(await getOutcome(registerPasskey())).toBe('passkeyRejected');
  });

  test("rejects another user's challenge", async () => {
    const challenge = await handleStartPasskeyRegistration(server, otherUser);

    const request = handleFinishPasskeyRegistration(
      server,
      user,
      authenticator.createCredential(challenge),
    );

    expect(await getOutcome(request)).toBe('passkeyRejected');
  });

  test("rejects the id of another user's credential", async () => {
    await registerPasskey(otherUser);

    expect(await getOutcome(registerPasskey())).toBe('passkeyRejected');
  });
});

describe('sign-in', () => {
  beforeEach(() => registerPasskey());

  test("grants the credential's account", async () => {
    const { userId, email, displayName } = user;

    expect(await signIn()).toEqual({
      userId,
      email,
      displayName,
      token: expect.any(String),
    });
  });

  test.each(AUTHENTICATOR_FAULTS)('rejects %j', async fault => {
    Object.assign(authenticator, fault);

    expect(await getOutcome(signIn())).toBe('passkeyRejected');
  });

  test('rejects an unregistered credential', async () => {
    expect(await getOutcome(signIn(new SoftwareAuthenticator()))).toBe(
      'passkeyRejected',
    );
  });

  test('rejects a signature by another key', async () => {
    const otherAuthenticator = new SoftwareAuthenticator();
    otherAuthenticator.credentialId = authenticator.credentialId;

    expect(await getOutcome(signIn(otherAuthenticator))).toBe(
      'passkeyRejected',
    );
  });

  test('accepts an assertion once, even when sent twice in parallel', async () => {
    const assertion = await createAssertion();

    const outcomes = await getSortedOutcomes([
      handleFinishPasskeySignIn(server, caller, assertion),
      handleFinishPasskeySignIn(server, caller, assertion),
    ]);

    expect(outcomes).toEqual(['ok', 'passkeyRejected']);
  });

  test('rejects an expired challenge', async () => {
    const assertion = await createAssertion();

    const request = handleFinishPasskeySignIn(
      offsetClock(server, CHALLENGE_TTL_MS),
      caller,
      assertion,
    );

    expect(await getOutcome(request)).toBe('passkeyRejected');
  });

  test('rejects a signature count that has not risen', async () => {
    authenticator.signatureCount = 5;
    await signIn();

    expect(await getOutcome(signIn())).toBe('passkeyRejected');
  });

  test('accepts a synced passkey, whose signature count stays 0', async () => {
    await signIn();

    expect(await getOutcome(signIn())).toBe('ok');
  });
});

test('deleting the account deletes its passkeys', async () => {
  await registerPasskey();

  await handleDeleteAccount(server, user);

  const passkeyQuery = server.collections.passkeys.where(
    'userId',
    '==',
    user.userId,
  );
  expect(await readDocuments(passkeyQuery)).toEqual([]);
});
