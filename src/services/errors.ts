import { Refusal, type RefusalCode } from '../domain/refusal';

/** The server gave no answer. Repeating the request may succeed. */
export class ConnectionError extends Error {
  constructor(message: string) {
    super(message);
    this.name = 'ConnectionError';
  }
}

/** This phone has not been online since the user gained the admin role. */
export class MissingKeysError extends Error {
  constructor(groupId: string) {
    super(`The admin keys of group ${groupId} are not on this phone`);
    this.name = 'MissingKeysError';
  }
}

/** Another account on this install has just checked in to the group. */
export class AlreadyAnsweredError extends Error {
  constructor(groupId: string) {
    super(`Another account on this install has answered group ${groupId}`);
    this.name = 'AlreadyAnsweredError';
  }
}

/** The phone's storage rejected a write, usually because it is full. */
export class StorageError extends Error {
  constructor(message: string) {
    super(message);
    this.name = 'StorageError';
  }
}

export type FailureCode =
  | RefusalCode
  | 'needsConnection'
  | 'missingKeys'
  | 'alreadyAnswered'
  | 'storageFull'
  | 'unexpected';

/** Classifies anything that a service throws, for the message shown to the user. */
export function getFailureCode(error: unknown): FailureCode {
  if (error instanceof Refusal) {
    return error.code;
  }
  if (error instanceof ConnectionError) {
    return 'needsConnection';
  }
  if (error instanceof AlreadyAnsweredError) {
    return 'alreadyAnswered';
  }
  if (error instanceof StorageError) {
    return 'storageFull';
  }
  return error instanceof MissingKeysError ? 'missingKeys' : 'unexpected';
}

/** For a failure in the background that the user can do nothing about. */
export function logError(error: unknown): void {
  console.warn(error);
}
