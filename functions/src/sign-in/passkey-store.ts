import { createHash } from 'node:crypto';
import { millisecondsInMinute } from 'date-fns/constants';
import { Timestamp } from 'firebase-admin/firestore';
import type { PasskeyChallenge } from '../../../src/domain/api';
import { RANDOM_ID_BYTES } from '../../../src/domain/ids';
import { Refusal } from '../../../src/domain/refusal';
import { createRandomHex } from '../random';
import type { Server } from '../server';
import type { Passkey } from '../store/private-models';
import type { OptimisticTransaction } from '../store/transaction';

export const CHALLENGE_TTL_MS = 5 * millisecondsInMinute;

/** Not keyed with HASH_KEY, so that passkeys survive a rotation of that secret. */
export function getPasskeyReference(server: Server, credentialId: string) {
  const documentId = createHash('sha256').update(credentialId).digest('hex');
  return server.collections.passkeys.doc(documentId);
}

export function loadPasskeys(
  transaction: OptimisticTransaction,
  userId: string,
): Promise<Passkey[]> {
  return transaction.runQuery(
    transaction.collections.passkeys.where('userId', '==', userId),
  );
}

/** `userId` is the registering user, or null for a sign-in. */
export function saveChallenge(
  transaction: OptimisticTransaction,
  options: { challenge: string },
  userId: string | null,
): PasskeyChallenge {
  const challengeId = createRandomHex(RANDOM_ID_BYTES);
  transaction.setDocument(
    transaction.collections.passkeyChallenges.doc(challengeId),
    {
      challenge: options.challenge,
      userId,
      expiresAt: Timestamp.fromMillis(transaction.now + CHALLENGE_TTL_MS),
    },
  );
  // A callable encodes an undefined field as null, which WebAuthn clients reject.
  return { challengeId, options: JSON.parse(JSON.stringify(options)) };
}

/** Resolves to the challenge, which only one transaction can consume. */
export async function consumeChallenge(
  transaction: OptimisticTransaction,
  challengeId: string,
  userId: string | null,
): Promise<string> {
  const reference = transaction.collections.passkeyChallenges.doc(challengeId);
  const stored = await transaction.getDocument(reference);
  if (
    stored?.userId !== userId ||
    transaction.now >= stored.expiresAt.toMillis()
  ) {
    throw new Refusal(
      'passkeyRejected',
      `challengeId ${challengeId} is unknown or expired`,
    );
  }
  transaction.deleteIfUnchanged(reference);
  return stored.challenge;
}

/** The WebAuthn library reports some failures by throwing and others by `verified: false`. */
export async function requireVerified<Result extends { verified: boolean }>(
  verification: Promise<Result>,
): Promise<Result & { verified: true }> {
  const result = await verification.catch((error: Error) => {
    throw new Refusal('passkeyRejected', error.message);
  });
  if (!result.verified) {
    throw new Refusal('passkeyRejected', 'response has an invalid signature');
  }
  return { ...result, verified: true };
}
