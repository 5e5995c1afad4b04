export const REFUSAL_CODES = [
  'invalidRequest',
  'forbidden',
  'rateLimited',
  'wrongCode',
  'expiredCode',
  'tooManyGuesses',
  'passkeyRejected',
  'unknownJoinCode',
  'alreadyMember',
  'notMember',
  'notAdmin',
  'lastAdmin',
  'creatorProtected',
  'memberNotFound',
  'memberHasNoAccount',
  'memberNotAttendee',
  'sessionNotFound',
  'sessionHasRecords',
  'captureInProgress',
  'invalidSeal',
  'memberLimit',
  'memberNumberLimit',
  'sessionLimit',
  'groupLimit',
  'generationLimit',
] as const;

export type RefusalCode = (typeof REFUSAL_CODES)[number];

/** A final rejection: repeating the request cannot succeed, so the outbox does not retry it. */
export class Refusal extends Error {
  readonly code: RefusalCode;

  constructor(code: RefusalCode, detail: string) {
    super(`${code}: ${detail}`);
    this.name = 'Refusal';
    this.code = code;
  }
}
