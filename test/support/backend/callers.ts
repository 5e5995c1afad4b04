import { createSignInGrant, seedGroup } from '../../../dev/seed';
import type { Server } from '../../../functions/src/server';
import { exchangeCustomToken } from '../../../dev/emulators/callable-client';
import { seedUsers, type Classroom, type TestUser } from './fixtures';

/** The columns of every access table. */
export const CALLER_ROLES = [
  'signedOut',
  'stranger',
  'otherAdmin',
  'removed',
  'attendee',
  'admin',
] as const;

export type CallerRole = (typeof CALLER_ROLES)[number];

/** Removes the classmate from `classroom` and creates the admin of another group. */
export async function seedCallers(
  server: Server,
  classroom: Classroom,
): Promise<Record<CallerRole, TestUser | undefined>> {
  const { stranger, admin, attendee, classmate: removed } = classroom;
  const [otherAdmin] = await seedUsers(server, 1);
  await seedGroup(server, { name: 'Chem 201', admins: [otherAdmin] });
  await classroom.runCommand(admin, {
    type: 'removeMember',
    userId: removed.userId,
  });
  return {
    signedOut: undefined,
    stranger,
    otherAdmin,
    removed,
    attendee,
    admin,
  };
}

export async function fetchIdToken(
  server: Server,
  { userId }: TestUser,
): Promise<string> {
  const { token } = await createSignInGrant(server, userId);
  return exchangeCustomToken(token);
}

/** Runs `sendRequest` as each role in turn, the admin last, and maps roles to its outcomes. */
export async function collectOutcomesByRole(
  server: Server,
  classroom: Classroom,
  sendRequest: (idToken: string | undefined) => Promise<string>,
): Promise<Record<string, string>> {
  const callers = await seedCallers(server, classroom);
  const outcomes: Record<string, string> = {};
  for (const role of CALLER_ROLES) {
    const user = callers[role];
    outcomes[role] = await sendRequest(
      user && (await fetchIdToken(server, user)),
    );
  }
  return outcomes;
}

export const ADMIN_ONLY_OUTCOMES: Record<CallerRole, string> = {
  signedOut: 'UNAUTHENTICATED',
  stranger: 'notMember',
  otherAdmin: 'notMember',
  removed: 'notMember',
  attendee: 'notAdmin',
  admin: 'ok',
};
