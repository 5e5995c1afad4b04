import { millisecondsInMinute } from 'date-fns/constants';
import { chunk, range } from 'es-toolkit';
import { findSignInCode } from '../../../dev/mail/inbox';
import { BURST_WINDOW_MS } from '../../../functions/src/rate-limits';
import {
  getCodeReference,
  handleRequestCode,
  handleVerifyCode,
} from '../../../functions/src/sign-in/email-codes';
import { exchangeCustomToken } from '../../../dev/emulators/callable-client';
import {
  connectTestServer,
  createRandomId,
  fetchKeys,
  getOutcome,
  getSortedOutcomes,
  offsetClock,
  readDocument,
  seedUsers,
} from '../../support/backend/fixtures';

const server = connectTestServer();
const caller = { ipAddress: createRandomId() };

function createEmail() {
  return `${createRandomId()}@rollwave.test`;
}

async function requestCode(email, offsetMs = 0) {
  await handleRequestCode(offsetClock(server, offsetMs), caller, { email });
  return findSignInCode(server.sentMail.findLast(({ to }) => to === email));
}

function verifyCode(email, code, offsetMs = 0) {
  return handleVerifyCode(offsetClock(server, offsetMs), caller, {
    email,
    code,
  });
}

function sendWrongGuesses(email, code, guessCount) {
  const wrongCode = code === '000000' ? '000001' : '000000';
  return getSortedOutcomes(
    range(guessCount).map(() => verifyCode(email, wrongCode)),
  );
}

async function signIn(email) {
  return verifyCode(email, await requestCode(email));
}

describe('accounts', () => {
  test('the first sign-in creates a profile without a name', async () => {
    const { userId } = await signIn(createEmail());

    expect(await readDocument(server.collections.users.doc(userId))).toEqual({
      id: userId,
      displayName: '',
      createdAt: expect.any(Number),
      pushToken: null,
    });
  });

  test('a later sign-in returns the existing account', async () => {
    const [{ userId, email, displayName }] = await seedUsers(server, 1);

    expect(await signIn(email)).toMatchObject({ userId, email, displayName });
  });

  test("the grant's token signs in as its user", async () => {
    const { token, userId } = await signIn(createEmail());

    const { uid } = await server.auth.verifyIdToken(
      await exchangeCustomToken(token),
    );

    expect(uid).toBe(userId);
  });

  test('an email registered through another Auth provider gains no account', async () => {
    const email = createEmail();
    const { uid } = await server.auth.createUser({
      email,
      password: createRandomId(),
    });

    const { userId } = await signIn(email);

    expect(userId).not.toBe(uid);
    expect(
      await getOutcome(fetchKeys(server, { ...caller, userId: uid })),
    ).toBe('forbidden');
  });
});

describe('a code', () => {
  test('is stored only as a hash', async () => {
    const email = createEmail();
    await requestCode(email);

    expect(await readDocument(getCodeReference(server, email))).toEqual({
      codeHash: expect.stringMatching(/^[0-9a-f]{64}$/),
      guessCount: 0,
      expiresAt: expect.anything(),
    });
  });

  test('differs between requests', async () => {
    const email = createEmail();
    const codes = [
      await requestCode(email),
      await requestCode(email),
      await requestCode(email),
    ];

    expect(new Set(codes).size).toBeGreaterThan(1);
  });

  test('works once, even when sent twice in parallel', async () => {
    const email = createEmail();
    const code = await requestCode(email);

    const outcomes = await getSortedOutcomes([
      verifyCode(email, code),
      verifyCode(email, code),
    ]);

    expect(outcomes).toEqual(['expiredCode', 'ok']);
  });

  test.each([
    [9, 'ok'],
    [10, 'expiredCode'],
  ])('after %i minutes gives %s', async (minuteCount, expected) => {
    const email = createEmail();
    const code = await requestCode(email);

    const request = verifyCode(email, code, minuteCount * millisecondsInMinute);

    expect(await getOutcome(request)).toBe(expected);
  });

  test('does not work for another email', async () => {
    const code = await requestCode(createEmail());

    expect(await getOutcome(verifyCode(createEmail(), code))).toBe(
      'expiredCode',
    );
  });

  test.each([
    [4, 'ok'],
    [5, 'tooManyGuesses'],
  ])('after %i wrong guesses gives %s', async (guessCount, expected) => {
    const email = createEmail();
    const code = await requestCode(email);
    await sendWrongGuesses(email, code, guessCount);

    expect(await getOutcome(verifyCode(email, code))).toBe(expected);
  });

  test('answers only 5 of 20 parallel guesses', async () => {
    const email = createEmail();

    const outcomes = await sendWrongGuesses(
      email,
      await requestCode(email),
      20,
    );

    expect(outcomes).toEqual([
      ...Array(15).fill('tooManyGuesses'),
      ...Array(5).fill('wrongCode'),
    ]);
  });

  test('replaces one whose guesses are used up', async () => {
    const email = createEmail();
    await sendWrongGuesses(email, await requestCode(email), 5);

    expect(await getOutcome(signIn(email))).toBe('ok');
  });
});

describe('requests', () => {
  function requestCodes(email, requestCount, offsetMs = 0) {
    return getSortedOutcomes(
      range(requestCount).map(() => requestCode(email, offsetMs)),
    );
  }

  test('are limited to 5 for one email in 10 minutes, in parallel too', async () => {
    const email = createEmail();

    const outcomes = await requestCodes(email, 7);

    expect(outcomes).toEqual([
      ...Array(5).fill('ok'),
      'rateLimited',
      'rateLimited',
    ]);
    expect(server.sentMail.filter(({ to }) => to === email)).toHaveLength(5);
  });

  test('are limited to 20 for one email in a day', async () => {
    const email = createEmail();
    const outcomes = [];

    for (const windowIndex of range(5)) {
      outcomes.push(
        ...(await requestCodes(email, 5, windowIndex * BURST_WINDOW_MS)),
      );
    }

    expect(outcomes).toEqual([
      ...Array(20).fill('ok'),
      ...Array(5).fill('rateLimited'),
    ]);
  });

  test('succeed for 500 students behind one IP address', async () => {
    const outcomes = [];

    for (const emails of chunk(range(500).map(createEmail), 20)) {
      outcomes.push(
        ...(await getSortedOutcomes(emails.map(email => requestCode(email)))),
      );
    }

    expect(outcomes).toEqual(Array(500).fill('ok'));
  });
});
