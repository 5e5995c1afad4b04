import { randomInt } from 'node:crypto';
import {
  millisecondsInDay,
  millisecondsInHour,
  millisecondsInMinute,
} from 'date-fns/constants';
import { Timestamp } from 'firebase-admin/firestore';
import { Refusal } from '../../src/domain/refusal';
import type { AnonymousCaller, Caller, Server } from './server';
import type { OptimisticTransaction } from './store/transaction';

export interface RateLimit {
  key: string;
  maxEventCount: number;
  windowMs: number;
}

export const BURST_WINDOW_MS = 10 * millisecondsInMinute;
export const IP_SHARD_COUNT = 30;
export const MAX_EVENTS_PER_IP_SHARD = 100;

function createSubjectLimits(
  key: string,
  maxEventCounts: { burst: number; daily: number },
): RateLimit[] {
  return [
    {
      key: `${key}:burst`,
      maxEventCount: maxEventCounts.burst,
      windowMs: BURST_WINDOW_MS,
    },
    {
      key: `${key}:daily`,
      maxEventCount: maxEventCounts.daily,
      windowMs: millisecondsInDay,
    },
  ];
}

/** A whole campus may share one address, so its limit is high and its counter sharded. */
function createIpLimit(action: string, caller: AnonymousCaller): RateLimit {
  return {
    key: `${action}:${caller.ipAddress}:${randomInt(IP_SHARD_COUNT)}`,
    maxEventCount: MAX_EVENTS_PER_IP_SHARD,
    windowMs: millisecondsInHour,
  };
}

export function getCodeRequestLimits(
  caller: AnonymousCaller,
  email: string,
): RateLimit[] {
  return [
    ...createSubjectLimits(`codeRequest:${email}`, { burst: 5, daily: 20 }),
    createIpLimit('codeRequest', caller),
  ];
}

export function getJoinGuessLimits(caller: Caller): RateLimit[] {
  return [
    ...createSubjectLimits(`joinGuess:${caller.userId}`, {
      burst: 10,
      daily: 40,
    }),
    createIpLimit('joinGuess', caller),
  ];
}

export function getPasskeySignInLimits(caller: AnonymousCaller): RateLimit[] {
  return [createIpLimit('passkeySignIn', caller)];
}

export function getPasskeyRegistrationLimits({ userId }: Caller): RateLimit[] {
  return createSubjectLimits(`passkeyRegistration:${userId}`, {
    burst: 10,
    daily: 20,
  });
}

/**
 * Throws a `rateLimited` Refusal if any of `limits` is exhausted. Otherwise resolves to a
 * function that counts one event against all of them.
 */
export async function checkRateLimits(
  server: Server,
  transaction: OptimisticTransaction,
  limits: RateLimit[],
): Promise<() => void> {
  const { collections, now } = transaction;
  const windows = await Promise.all(
    limits.map(async ({ key, maxEventCount, windowMs }) => {
      const reference = collections.rateLimits.doc(server.computeHash(key));
      const stored = await transaction.getDocument(reference);
      const { eventCount, expiresAt } =
        stored && now < stored.expiresAt.toMillis()
          ? stored
          : { eventCount: 0, expiresAt: Timestamp.fromMillis(now + windowMs) };
      if (eventCount >= maxEventCount) {
        const retryTime = expiresAt.toDate().toISOString();
        throw new Refusal('rateLimited', `retry after ${retryTime}`);
      }
      return { reference, eventCount, expiresAt };
    }),
  );
  return function countEvent() {
    for (const { reference, eventCount, expiresAt } of windows) {
      transaction.setIfUnchanged(reference, {
        eventCount: eventCount + 1,
        expiresAt,
      });
    }
  };
}

export async function consumeRateLimits(
  server: Server,
  transaction: OptimisticTransaction,
  limits: RateLimit[],
): Promise<void> {
  const countEvent = await checkRateLimits(server, transaction, limits);
  countEvent();
}
