import { setTimeout as sleep } from 'node:timers/promises';
import type { DocumentReference, Query } from 'firebase-admin/firestore';
import { readBackendAddress } from '../../../dev/emulators/environment';
import {
  connectServer,
  planSessions,
  seedGroup,
  seedUniqueAccounts,
  type EmulatorServer,
  type SeededAccount,
} from '../../../dev/seed';
import { handleFetchKeys } from '../../../functions/src/accounts/fetch-keys';
import { handleRunCommand } from '../../../functions/src/commands/run-command';
import { createRandomHex } from '../../../functions/src/random';
import type { Caller, Server } from '../../../functions/src/server';
import type { CallableRequest } from '../../../src/domain/api';
import type { Command } from '../../../src/domain/commands/command';
import {
  getMembershipId,
  RANDOM_ID_BYTES,
  ROUND_ID_BYTES,
} from '../../../src/domain/ids';
import type { HeardCheckIn } from '../../../src/domain/mesh/heard-check-in';
import { Refusal } from '../../../src/domain/refusal';

const POLL_INTERVAL_MS = 50;
const POLL_TIMEOUT_MS = 90_000;

export type TestUser = SeededAccount & Caller;
export type Classroom = Awaited<ReturnType<typeof seedClassroom>>;

/** Call at the top level of a test file. */
export function connectTestServer(): EmulatorServer {
  const server = connectServer(readBackendAddress());
  afterAll(() => server.disconnect());
  return server;
}

export function offsetClock(server: Server, offsetMs: number): Server {
  return { ...server, getTime: () => server.getTime() + offsetMs };
}

export function createRandomId(): string {
  return createRandomHex(RANDOM_ID_BYTES);
}

/** Each user has a distinct `ipAddress`, so that tests share no rate limit. */
export async function seedUsers(
  server: Server,
  count: number,
): Promise<TestUser[]> {
  const accounts = await seedUniqueAccounts(server, count);
  return accounts.map(account => ({ ...account, ipAddress: createRandomId() }));
}

export function createCommandRequest(
  groupId: string,
  command: Command,
): CallableRequest<'runCommand'> {
  const now = Date.now();
  return { id: createRandomId(), groupId, command, issuedAt: now, sentAt: now };
}

export function createRoundFields(sessionId: string, startedAt = Date.now()) {
  return { sessionId, roundId: createRandomHex(ROUND_ID_BYTES), startedAt };
}

export function createHeardCheckIn(memberNumber: number): HeardCheckIn {
  return {
    memberNumber,
    generation: 0,
    hopCount: 1,
    sentOffsetMs: 0,
    receivedOffsetMs: 0,
    isConfirmed: true,
  };
}

export function createCloseCommand(
  round: ReturnType<typeof createRoundFields>,
  presentNumbers: number[],
): Command {
  const checkIns = presentNumbers.map(createHeardCheckIn);
  return { type: 'closeRound', ...round, durationMs: 0, checkIns };
}

/** Fetches keys as the user's first install, unless `overrides` names another. */
export function fetchKeys(
  server: Server,
  user: TestUser,
  overrides: Partial<CallableRequest<'fetchKeys'>> = {},
) {
  return handleFetchKeys(server, user, {
    installId: '01'.repeat(RANDOM_ID_BYTES),
    canScan: true,
    shouldClaim: false,
    ...overrides,
  });
}

/** Resolves to 'ok' or the refusal code; any other error still rejects. */
export async function getOutcome(request: Promise<unknown>): Promise<string> {
  try {
    await request;
    return 'ok';
  } catch (error) {
    if (error instanceof Refusal) {
      return error.code;
    }
    throw error;
  }
}

export async function getSortedOutcomes(
  requests: Promise<unknown>[],
): Promise<string[]> {
  const outcomes = await Promise.all(requests.map(getOutcome));
  return outcomes.sort();
}

export async function readDocument<Model>(reference: DocumentReference<Model>) {
  return (await reference.get()).data();
}

export async function readDocuments<Model>(query: Query<Model>) {
  return (await query.get()).docs.map(snapshot => snapshot.data());
}

/** For the effects of Firestore triggers. */
export async function waitUntil(
  isSatisfied: () => Promise<boolean>,
): Promise<void> {
  const deadline = Date.now() + POLL_TIMEOUT_MS;
  while (!(await isSatisfied())) {
    if (Date.now() > deadline) {
      throw new Error(`Condition still false after ${POLL_TIMEOUT_MS} ms`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
}

/** Member numbers: admin (the creator) 1, coAdmin 2, attendee 3, classmate 4, then the rest. */
export async function seedClassroom(server: Server, attendeeCount = 2) {
  const { collections } = server;
  const [stranger, admin, coAdmin, ...attendees] = await seedUsers(
    server,
    3 + attendeeCount,
  );
  const { group, sessions } = await seedGroup(server, {
    name: 'Bio 101',
    admins: [admin, coAdmin],
    attendees,
    sessions: planSessions(0, 2),
  });
  const groupId = group.id;

  function readRecords(sessionId = sessions[0].id) {
    return readDocuments(
      collections.attendanceRecords.where('sessionId', '==', sessionId),
    );
  }

  return {
    groupId,
    joinCode: group.joinCode,
    sessionId: sessions[0].id,
    otherSessionId: sessions[1].id,
    stranger,
    admin,
    coAdmin,
    attendee: attendees[0],
    classmate: attendees[1],
    readRecords,
    runCommand: (actor: TestUser, command: Command) =>
      handleRunCommand(server, actor, createCommandRequest(groupId, command)),
    readGroup: () => readDocument(collections.groups.doc(groupId)),
    readCounters: () => readDocument(collections.groupCounters.doc(groupId)),
    readMembership: ({ userId }: TestUser) =>
      readDocument(
        collections.memberships.doc(getMembershipId(groupId, userId)),
      ),
    async readAdminSecret() {
      const { groups } = await fetchKeys(server, admin);
      return groups[0].adminSecrets[0].key;
    },
    /** By member number, in the form 'present/auto'. */
    async readMarks(sessionId?: string) {
      const records = await readRecords(sessionId);
      return Object.fromEntries(
        records.map(({ memberNumber, status, source }) => [
          memberNumber,
          `${status}/${source}`,
        ]),
      );
    },
  };
}
