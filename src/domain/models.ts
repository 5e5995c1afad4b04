import type { AttendanceStatus, Mark } from './attendance/mark';

// Every time in these documents is in epoch milliseconds.

/** Written to every Firestore document as `formatVersion`. */
export const CLOUD_FORMAT_VERSION = 1;

export interface User {
  id: string;
  /** Empty until the user has chosen one. */
  displayName: string;
  createdAt: number;
  pushToken: string | null;
}

export interface GroupDocument {
  id: string;
  /** Set by the server and strictly increasing within a group, so it serves as a cursor. */
  updatedAt: number;
}

export interface Group extends GroupDocument {
  name: string;
  description: string;
  joinCode: string;
  creatorId: string;
  createdAt: number;
  deleted: boolean;
  secretVersion: number;
}

export const ROLES = ['admin', 'attendee'] as const;

export type Role = (typeof ROLES)[number];

export interface RoleChange {
  at: number;
  /** Null when the membership ended. */
  role: Role | null;
}

/** `unknown` exists only on a phone, for a member who joined after its last sync. */
export type MemberKind = 'account' | 'nameOnly' | 'deletedAccount' | 'unknown';

/** Kept after the member leaves, since their records refer to it. */
export interface Membership extends GroupDocument {
  groupId: string;
  userId: string;
  role: Role;
  joinedAt: number;
  memberNumber: number;
  displayName: string;
  kind: MemberKind;
  active: boolean;
  /** Oldest first. */
  roleHistory: RoleChange[];
  keyGeneration: number;
  /** The generation last counted; a check-in under a higher one comes from a new phone. */
  countedGeneration: number;
  canScan: boolean;
}

/**
 * `stopping`: a co-admin has asked the lead to end it.
 * `abandoned`: another admin closed it without the lead's results.
 */
export type RoundPhase = 'open' | 'stopping' | 'abandoned' | 'closed';

export interface Round {
  id: string;
  phase: RoundPhase;
  startedAt: number;
  startedBy: string;
  durationMs: number;
  closedAt: number | null;
}

export type SessionState = 'scheduled' | 'capturing' | 'closed';

export interface Session extends GroupDocument {
  groupId: string;
  title: string;
  note: string;
  scheduledAt: number;
  timeZone: string;
  /** This and the next four fields are derived from `rounds`. */
  state: SessionState;
  captureStartedAt: number | null;
  captureEndsAt: number | null;
  startedBy: string | null;
  closedAt: number | null;
  rounds: Record<string, Round>;
  /** True while the session is known only from a result that a peer uploaded. */
  isPlaceholder: boolean;
  deleted: boolean;
}

export interface CheckIn extends GroupDocument {
  groupId: string;
  sessionId: string;
  userId: string;
  memberNumber: number;
  deviceTs: number;
  hopCount: number;
  receivedAt: number;
  isNewPhone: boolean;
  isConfirmed: boolean;
  /** By round id: the milliseconds into that round at which it was first received. */
  receivedOffsets: Record<string, number>;
}

/** One member's row of an attendance sheet, which that member may read. */
export interface AttendanceRecord extends GroupDocument, Mark {
  groupId: string;
  sessionId: string;
  userId: string;
  memberNumber: number;
  editedBy: string | null;
  editedAt: number | null;
}

export interface ManualEdit {
  /** Null undoes the earlier edits, leaving the automatic mark. */
  status: AttendanceStatus | null;
  /** Null, like the next two fields, if the edit is known only from a result sent by radio. */
  editId: string | null;
  editedBy: string | null;
  editedAt: number | null;
}

/** All records of the session with this id, in one document for admins and the server. */
export interface AttendanceSheet extends GroupDocument {
  groupId: string;
  /** The automatic marks by member number from 1: `p` present, `a` absent, `-` no record. */
  marks: string;
  /** By member number. */
  edits: Record<string, ManualEdit>;
}
