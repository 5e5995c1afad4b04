import { millisecondsInMinute } from 'date-fns/constants';
import { Timestamp } from 'firebase-admin/firestore';
import type { CallableRequest, SignInGrant } from '../../../src/domain/api';
import { SIGN_IN_CODE_LENGTH } from '../../../src/domain/inputs';
import { Refusal } from '../../../src/domain/refusal';
import { createAccount, findAccountByEmail } from '../accounts/account-store';
import type { Mail } from '../mailer';
import { createRandomCode } from '../random';
import { consumeRateLimits, getCodeRequestLimits } from '../rate-limits';
import type { AnonymousCaller, Server } from '../server';
import { runTransaction } from '../store/transaction';
import { createSignInGrant } from './grant';

const CODE_TTL_MINUTES = 10;
const MAX_GUESS_COUNT = 5;

export function getCodeReference(server: Server, email: string) {
  return server.collections.signInCodes.doc(server.computeHash(email));
}

function computeCodeHash(server: Server, email: string, code: string): string {
  return server.computeHash(`${email}:${code}`);
}

function createCodeMail(email: string, code: string): Mail {
  return {
    to: email,
    subject: `${code} is your Rollwave sign-in code`,
    text: [
      `Enter this code in Rollwave to sign in: ${code}`,
      `It works once and expires in ${CODE_TTL_MINUTES} minutes. Don't share it with anyone.`,
      "If you didn't ask for it, you can ignore this email.",
    ].join('\n\n'),
  };
}

/** Replaces any pending code. The reply does not reveal whether the account exists. */
export async function handleRequestCode(
  server: Server,
  caller: AnonymousCaller,
  { email }: CallableRequest<'requestCode'>,
): Promise<null> {
  const code = createRandomCode('0123456789', SIGN_IN_CODE_LENGTH);
  await runTransaction(server, async transaction => {
    await consumeRateLimits(
      server,
      transaction,
      getCodeRequestLimits(caller, email),
    );
    transaction.setDocument(getCodeReference(server, email), {
      codeHash: computeCodeHash(server, email, code),
      guessCount: 0,
      expiresAt: Timestamp.fromMillis(
        transaction.now + CODE_TTL_MINUTES * millisecondsInMinute,
      ),
    });
  });
  await server.mailer.sendMail(createCodeMail(email, code));
  return null;
}

export async function handleVerifyCode(
  server: Server,
  _caller: AnonymousCaller,
  { email, code }: CallableRequest<'verifyCode'>,
): Promise<SignInGrant> {
  const reference = getCodeReference(server, email);
  // Every guess commits a conditional write before it is answered, so parallel ones count.
  const account = await runTransaction(server, async transaction => {
    const pending = await transaction.getDocument(reference);
    if (!pending || transaction.now >= pending.expiresAt.toMillis()) {
      throw new Refusal('expiredCode', 'email has no pending code');
    }
    if (pending.guessCount >= MAX_GUESS_COUNT) {
      throw new Refusal('tooManyGuesses', `limit is ${MAX_GUESS_COUNT}`);
    }
    if (pending.codeHash !== computeCodeHash(server, email, code)) {
      const guessCount = pending.guessCount + 1;
      transaction.setIfUnchanged(reference, { ...pending, guessCount });
      return null;
    }
    transaction.deleteIfUnchanged(reference);
    const existing = await findAccountByEmail(transaction, email);
    return existing ?? createAccount(transaction, email, '');
  });
  if (!account) {
    throw new Refusal('wrongCode', 'code does not match the pending code');
  }
  return createSignInGrant(server, account.userId);
}
