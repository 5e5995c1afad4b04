import { z } from 'zod';

export const SESSION_ID_BYTES = 8;
export const SESSION_HINT_BYTES = 3;
export const ROUND_ID_BYTES = 4;
/** For groups, commands, installs and members without an account. */
export const RANDOM_ID_BYTES = 10;

export function createHexSchema(byteCount: number) {
  return z.string().regex(new RegExp(`^[0-9a-f]{${byteCount * 2}}$`));
}

export const sessionIdSchema = createHexSchema(SESSION_ID_BYTES);
export const roundIdSchema = createHexSchema(ROUND_ID_BYTES);
export const randomIdSchema = createHexSchema(RANDOM_ID_BYTES);
/** Either a random id or the longer id that the server gives an account. */
export const userIdSchema = z.string().regex(/^[0-9a-f]{20,28}$/);

/** The prefix of the session id that a call carries. */
export function getSessionHint(sessionId: string): string {
  return sessionId.slice(0, SESSION_HINT_BYTES * 2);
}

export function getMembershipId(groupId: string, userId: string): string {
  return `${groupId}_${userId}`;
}

/** The id of a member's check-in and of their record: one of each per session. */
export function getSessionMemberId(sessionId: string, userId: string): string {
  return `${sessionId}_${userId}`;
}
