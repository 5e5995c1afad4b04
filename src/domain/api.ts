import { z } from 'zod';
import { issuedCommandSchema } from './commands/command';
import { randomIdSchema } from './ids';
import {
  emailSchema,
  groupDetailsSchema,
  joinCodeSchema,
  signInCodeSchema,
  timeSchema,
} from './inputs';
import type { GroupKeys } from './mesh/keys';
import type { AttendanceSheet, Group, Membership, Session } from './models';
import { REFUSAL_CODES } from './refusal';

const emptyRequest = z.strictObject({});
const groupRequest = z.strictObject({ groupId: randomIdSchema });
const passkeyResponseRequest = z.strictObject({
  challengeId: randomIdSchema,
  response: z.record(z.string(), z.unknown()),
});

/** The request of each callable Cloud Function. */
export const REQUEST_SCHEMAS = {
  requestCode: z.strictObject({ email: emailSchema }),
  verifyCode: z.strictObject({ email: emailSchema, code: signInCodeSchema }),
  startPasskeySignIn: emptyRequest,
  finishPasskeySignIn: passkeyResponseRequest,
  startPasskeyRegistration: emptyRequest,
  finishPasskeyRegistration: passkeyResponseRequest,
  deleteAccount: emptyRequest,
  fetchKeys: z.strictObject({
    installId: randomIdSchema,
    canScan: z.boolean(),
    /** Makes this install the account's counted phone in place of another. */
    shouldClaim: z.boolean(),
  }),
  /** The phone makes the id, so that a repeated request makes no second group. */
  createGroup: groupRequest.extend({ details: groupDetailsSchema }),
  joinGroup: z.strictObject({ joinCode: joinCodeSchema }),
  regenerateJoinCode: groupRequest,
  deleteGroup: groupRequest,
  runCommand: issuedCommandSchema.extend({ sentAt: timeSchema.nullable() }),
};

/** The `details` of the HttpsError that carries a Refusal. */
export const refusalDetailsSchema = z.object({
  refusal: z.enum(REFUSAL_CODES),
});

/**
 * The stored documents that a request concerns, limited to what the caller may read. The
 * phone caches them at once, so that nothing flickers until its listeners catch up.
 */
export interface GroupChanges {
  group: Group;
  memberships: Membership[];
  sessions: Session[];
  sheets: AttendanceSheet[];
}

export interface SignInGrant {
  token: string;
  userId: string;
  email: string;
  /** Empty for a new account. */
  displayName: string;
}

export interface PasskeyChallenge {
  challengeId: string;
  options: Record<string, unknown>;
}

export interface AccountKeys {
  isCountedPhone: boolean;
  groups: GroupKeys[];
}

export interface CallableResults {
  requestCode: null;
  verifyCode: SignInGrant;
  startPasskeySignIn: PasskeyChallenge;
  finishPasskeySignIn: SignInGrant;
  startPasskeyRegistration: PasskeyChallenge;
  finishPasskeyRegistration: null;
  deleteAccount: null;
  fetchKeys: AccountKeys;
  createGroup: GroupChanges;
  joinGroup: GroupChanges;
  regenerateJoinCode: GroupChanges;
  deleteGroup: GroupChanges;
  runCommand: GroupChanges;
}

export type CallableName = keyof typeof REQUEST_SCHEMAS;

export type CallableRequest<Name extends CallableName> = z.infer<
  (typeof REQUEST_SCHEMAS)[Name]
>;

export interface CallableReply<Name extends CallableName> {
  result: CallableResults[Name];
  /** Taken as the reply leaves, so that phones can keep their offset from it. */
  serverTime: number;
}
