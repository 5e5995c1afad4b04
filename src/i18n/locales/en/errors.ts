import type { InputErrorCode } from '../../../domain/inputs';
import * as limits from '../../../domain/limits';

// toLocaleString would load the locale data before the first screen.
const formatCount = (count: number) =>
  String(count).replace(/\B(?=(\d{3})+$)/g, ',');
const describeMaxLength = (maxLength: number) =>
  `Use ${maxLength} characters or fewer`;

/** By FailureCode. */
export const failure = {
  invalidRequest:
    'The server could not read that. Update the app and try again',
  forbidden: 'You are not allowed to change that',
  rateLimited: 'Too many tries. Wait a few minutes and try again',
  wrongCode: 'That code is wrong',
  expiredCode: 'That code has expired. Ask for a new one',
  tooManyGuesses: 'Too many wrong codes. Ask for a new one',
  passkeyRejected: 'That passkey was not accepted',
  unknownJoinCode: 'No group with that code',
  alreadyMember: 'Already a member',
  notMember: 'You are no longer in this group',
  notAdmin: 'You are no longer an admin of this group',
  lastAdmin: 'Promote another admin first',
  creatorProtected: 'The creator of a group cannot be removed or demoted',
  memberNotFound: 'That person is not in this group',
  memberHasNoAccount: 'Someone with no account cannot be an admin',
  memberNotAttendee: 'Admins have no attendance record',
  sessionNotFound: 'That session has been deleted',
  sessionHasRecords: 'Attendance has been taken for that session since',
  captureInProgress: 'Attendance is already running in this group',
  invalidSeal: 'That result could not be verified',
  memberLimit: `A group can have at most ${formatCount(limits.MAX_MEMBERS_PER_GROUP)} members`,
  memberNumberLimit: `This group has had ${formatCount(limits.MAX_MEMBER_NUMBER)} members, the most it can. Start a new group`,
  sessionLimit: `A group can have at most ${formatCount(limits.MAX_SESSIONS_PER_GROUP)} sessions`,
  groupLimit: `You can be in at most ${limits.MAX_GROUPS_PER_USER} groups`,
  generationLimit: `You can change phone or rejoin a group at most ${limits.MAX_KEY_GENERATION} times`,
  needsConnection: 'This needs an internet connection. Try again',
  missingKeys:
    'Connect to the internet once, so this phone can take attendance for this group',
  alreadyAnswered: 'Another account has already checked in on this phone',
  storageFull: 'This phone could not save that. Free some space and try again',
  unexpected: 'Something went wrong. Try again',
} as const;

export const inputError = {
  displayNameRequired: 'Enter a name',
  displayNameTooLong: describeMaxLength(limits.MAX_DISPLAY_NAME_LENGTH),
  groupNameRequired: 'Enter a group name',
  groupNameTooLong: describeMaxLength(limits.MAX_GROUP_NAME_LENGTH),
  descriptionTooLong: describeMaxLength(limits.MAX_DESCRIPTION_LENGTH),
  titleRequired: 'Enter a title',
  titleTooLong: describeMaxLength(limits.MAX_SESSION_TITLE_LENGTH),
  noteTooLong: describeMaxLength(limits.MAX_NOTE_LENGTH),
  emailInvalid: 'Enter a valid email address',
  signInCodeInvalid: 'Enter the 6 digits from the email',
  joinCodeRequired: 'Enter the join code',
  joinCodeInvalid: failure.unknownJoinCode,
  dateInvalid: 'Choose a valid date and time',
} satisfies Record<InputErrorCode, string>;
