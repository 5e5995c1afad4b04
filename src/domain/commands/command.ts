import { z } from 'zod';
import { ATTENDANCE_STATUSES } from '../attendance/mark';
import {
  randomIdSchema,
  roundIdSchema,
  sessionIdSchema,
  userIdSchema,
} from '../ids';
import {
  displayNameSchema,
  groupDetailsSchema,
  sessionDetailsSchema,
  timeSchema,
  timeZoneSchema,
} from '../inputs';
import { MAX_MEMBERS_PER_GROUP } from '../limits';
import { heardCheckInSchema, roundOffsetSchema } from '../mesh/heard-check-in';
import { MAX_SEALED_RESULT_BYTES } from '../mesh/sealed-result';
import { ROLES } from '../models';

// A stale roster and the members who replaced it may both check in.
const MAX_CHECK_INS_PER_COMMAND = 2 * MAX_MEMBERS_PER_GROUP;

function defineCommand<Type extends string, Shape extends z.ZodRawShape>(
  type: Type,
  shape: Shape,
) {
  return z.strictObject({ type: z.literal(type), ...shape });
}

const roundFields = { sessionId: sessionIdSchema, roundId: roundIdSchema };
const checkInFields = {
  ...roundFields,
  startedAt: timeSchema,
  checkIns: z.array(heardCheckInSchema).max(MAX_CHECK_INS_PER_COMMAND),
};
const sessionFields = {
  sessionId: sessionIdSchema,
  details: sessionDetailsSchema,
};

export const commandSchema = z.discriminatedUnion('type', [
  defineCommand('updateGroup', { details: groupDetailsSchema }),
  defineCommand('addMember', {
    userId: randomIdSchema,
    displayName: displayNameSchema,
  }),
  defineCommand('setRole', { userId: userIdSchema, role: z.enum(ROLES) }),
  defineCommand('removeMember', { userId: userIdSchema }),
  defineCommand('leaveGroup', {}),
  defineCommand('createSession', sessionFields),
  defineCommand('updateSession', sessionFields),
  defineCommand('deleteSession', {
    sessionId: sessionIdSchema,
    isRecordLossConfirmed: z.boolean(),
  }),
  defineCommand('startRound', { ...roundFields, startedAt: timeSchema }),
  defineCommand('addCheckIns', checkInFields),
  defineCommand('stopRound', roundFields),
  defineCommand('closeRound', {
    ...checkInFields,
    durationMs: roundOffsetSchema,
  }),
  defineCommand('abandonRound', { ...roundFields, startedAt: timeSchema }),
  defineCommand('submitResult', {
    ...roundFields,
    sealedResult: z.hex().max(2 * MAX_SEALED_RESULT_BYTES),
    timeZone: timeZoneSchema,
  }),
  defineCommand('setStatus', {
    sessionId: sessionIdSchema,
    userId: userIdSchema,
    status: z.enum(ATTENDANCE_STATUSES).nullable(),
    /** The manual edit that the editor saw on this row, if any. */
    seenEditId: randomIdSchema.nullable(),
  }),
]);

export const issuedCommandSchema = z.strictObject({
  id: randomIdSchema,
  groupId: randomIdSchema,
  /** Like every time in a command, in the phone's estimate of server time. */
  issuedAt: timeSchema,
  command: commandSchema,
});

export type Command = z.infer<typeof commandSchema>;
export type IssuedCommand = z.infer<typeof issuedCommandSchema>;
export type CommandOf<Type extends Command['type']> = Extract<
  Command,
  { type: Type }
>;
