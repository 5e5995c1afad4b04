import type { CsvFile } from '../../device/device';
import type { AttendanceStatus, Mark } from '../../domain/attendance/mark';
import type { Command, IssuedCommand } from '../../domain/commands/command';
import type { HeardCheckIn } from '../../domain/mesh/heard-check-in';
import type { User } from '../../domain/models';
import type { RefusalCode } from '../../domain/refusal';

// These rows are stored on the phone as JSON: a change here needs a storage migration.
// A `steady` time is on the phone's own timeline, which a change of its clock does not move.

interface QueuedEntry {
  id: string;
  sequence: number;
}

export interface CommandEntry extends QueuedEntry, IssuedCommand {
  kind: 'command';
  /** The offset that its times were made with, if no reply since the last reboot vouched for it. */
  unverifiedOffsetMs: number | null;
}

export type ProfileFields = Partial<Pick<User, 'displayName' | 'pushToken'>>;

export interface ProfileEntry extends QueuedEntry {
  kind: 'profile';
  fields: ProfileFields;
}

export type OutboxEntry = CommandEntry | ProfileEntry;

/** `id` is the round id. */
export interface LocalRound {
  id: string;
  groupId: string;
  /** Only the session hint while a heard round's full session id is unknown. */
  sessionId: string;
  steadyStartedAt: number;
}

/** A round that this phone leads, until its close is in the outbox. */
export interface LeadRoundRow extends LocalRound {
  roundSecret: string;
}

/** `blocked`: another account on this install has answered the round. */
export type OwnCheckInState = 'searching' | 'relayed' | 'confirmed' | 'blocked';

/** A round that another phone leads, until the cloud knows all that this row does. */
export interface HeardRoundRow extends LocalRound {
  hasEnded: boolean;
  checkInState: OwnCheckInState;
  /** The user's own mark in the result sent by radio. */
  mark: Mark | null;
  /** True once the round has ended and every check-in that this phone stored is queued. */
  hasQueuedCheckIns: boolean;
}

export interface CheckInRow {
  id: string;
  roundId: string;
  checkIn: HeardCheckIn;
  isNewPhone: boolean;
}

/** A copy of a session's results, until the server has accepted them. `id` is the session's until a refusal. */
export interface UnsentResultRow {
  id: string;
  groupName: string;
  sessionTitle: string;
  file: CsvFile;
  refusal: RefusalCode | null;
}

/** A change that the server refused and that has been rolled back. */
export interface RefusedChangeRow {
  id: string;
  changeType: Command['type'] | 'updateProfile';
  refusal: RefusalCode;
}

/** The status last announced for a session. `id` is the session's. */
export interface NoticeRow {
  id: string;
  status: AttendanceStatus;
  isDismissed: boolean;
}

export interface TableRows {
  outbox: OutboxEntry;
  leadRounds: LeadRoundRow;
  heardRounds: HeardRoundRow;
  checkIns: CheckInRow;
  unsentResults: UnsentResultRow;
  refusedChanges: RefusedChangeRow;
  notices: NoticeRow;
}

export type TableName = keyof TableRows;
