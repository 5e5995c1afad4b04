import type { Clock } from '../../../device/clock';
import type { MeshTransport } from '../../../device/mesh-transport';
import type { Mark } from '../../../domain/attendance/mark';
import type { HeardCheckIn } from '../../../domain/mesh/heard-check-in';
import type { GroupKeys } from '../../../domain/mesh/keys';
import type { RoundResult } from '../../../domain/mesh/round-result';

export interface RoundRef {
  groupId: string;
  /** Derived from the round secret, so every phone that hears the call knows it. */
  roundId: string;
}

export interface LeadRoundOptions {
  groupId: string;
  sessionId: string;
  /** Hexadecimal. Travels by Bluetooth only. */
  roundSecret: string;
  /** Above 0 when the round resumes. At or past the window, it closes at once. */
  elapsedMs: number;
  /** Members whose check-ins were stored before a relaunch. */
  storedMemberNumbers: readonly number[];
}

/** A round that another phone leads, as its call describes it. */
export interface HeardRound extends RoundRef {
  sessionHint: string;
  elapsedMs: number;
}

export interface RosterEntry {
  isAttendee: boolean;
  /** Rises on a change of phone and on rejoining: a higher one is newer than this roster. */
  generation: number;
  canScan: boolean;
}

/** Every membership that this phone knows, ended ones included, by member number. */
export type Roster = ReadonlyMap<number, RosterEntry>;

export type CheckInState = 'searching' | 'relayed' | 'confirmed';

/** What the engine needs from storage and the rest of the app. Every call is synchronous. */
export interface RoundHost {
  /** Epoch milliseconds in this phone's estimate of server time. */
  getServerTime(): number;
  getRoster(groupId: string): Roster;
  isRoundClosed(round: RoundRef): boolean;
  /** False if another account on this install has answered the round. */
  claimRound(round: RoundRef): boolean;
  /** Admins. Durable on return; if it throws, the member is not confirmed. */
  storeCheckIn(round: RoundRef, checkIn: HeardCheckIn): void;
  /** The lead. Stores the close and returns the result to announce. */
  closeRound(round: RoundRef, durationMs: number): RoundResult;
  /** Attendees and co-admins, once a round, before any other callback for it. */
  onRoundHeard(round: HeardRound): void;
  onCheckInStateChange(round: RoundRef, state: CheckInState): void;
  /** Co-admins: whom the pages show as counted. Pages carry no proof, so this is for display. */
  onPagedMembers(round: RoundRef, memberNumbers: number[]): void;
  /** Once for each heard round: its deadline has passed or it is known to be closed. */
  onRoundEnded(round: RoundRef): void;
  /** Attendees, as soon as the result frames give their own mark. */
  onOwnMark(round: RoundRef, mark: Mark): void;
  /** The whole sealed result of a heard round, in hexadecimal. */
  onSealedResult(round: RoundRef, sealedResult: string): void;
  /** True while a round or its result needs this phone on the air. */
  onActiveChange(isActive: boolean): void;
}

/** Runs this phone's part in the rounds of all its groups: as lead, co-admin or attendee. */
export interface RoundEngine {
  /** Listens for these groups' calls. The first non-empty list opens the radio. */
  setGroups(groups: readonly GroupKeys[]): void;
  leadRound(options: LeadRoundOptions): void;
  /** The lead closes the round; a co-admin asks the lead to. */
  endRound(round: RoundRef): void;
  /** The lead confirms members whose check-ins the host has stored from the cloud. */
  confirmMembers(round: RoundRef, memberNumbers: readonly number[]): void;
  /** Tells an attendee or co-admin that the cloud has this round as closed. */
  markRoundClosed(round: RoundRef): void;
  /** A phone that cannot scan advertises its check-in for `durationMs`, with no call. */
  startBeacon(groupId: string, durationMs: number): void;
  stopBeacon(groupId: string): void;
  /** Leaves the air and cancels every timer, without closing a round. */
  dispose(): void;
}

export interface RoundEngineOptions {
  transport: MeshTransport;
  clock: Clock;
  host: RoundHost;
}
