import type { GroupState } from '../group-state';
import { isAttendee, wasAttendeeSince } from '../membership';
import type { AttendanceSheet, Membership, Session } from '../models';
import { compareBySchedule, getCloseTimes } from '../session';
import type { AttendanceStatus } from './mark';
import { getMark } from './sheet';

export interface Tally {
  presentCount: number;
  absentCount: number;
  /** A percentage rounded to one decimal; null when there are no records. */
  rate: number | null;
}

export interface SessionTally extends Tally {
  session: Session;
}

export interface MemberTally<Member> extends Tally {
  member: Member;
  /** One per closed session, in time order; undefined where there is no record. */
  statuses: (AttendanceStatus | undefined)[];
}

export interface GroupStatistics<Member> extends Tally {
  /** Closed sessions, in time order. */
  sessions: SessionTally[];
  /** Current attendees and everyone else who has a record. */
  members: MemberTally<Member>[];
}

function createTally(presentCount: number, absentCount: number): Tally {
  const recordCount = presentCount + absentCount;
  const rate =
    recordCount === 0
      ? null
      : Math.round((presentCount * 1000) / recordCount) / 10;
  return { presentCount, absentCount, rate };
}

export function countStatuses(
  statuses: readonly (AttendanceStatus | undefined)[],
): Tally {
  let presentCount = 0;
  let absentCount = 0;
  for (const status of statuses) {
    if (status === 'present') {
      presentCount += 1;
    } else if (status === 'absent') {
      absentCount += 1;
    }
  }
  return createTally(presentCount, absentCount);
}

/** A mark made in advance is void if its member was no longer an attendee at the close. */
export function createStatusReader(
  session: Session,
  sheet: AttendanceSheet | undefined,
): (membership: Membership) => AttendanceStatus | undefined {
  const firstClosedAt =
    session.closedAt === null ? 0 : Math.min(...getCloseTimes(session));
  return membership => {
    const mark = getMark(sheet, membership.memberNumber);
    const isVoid =
      mark?.source === 'manual' && !wasAttendeeSince(membership, firstClosedAt);
    return isVoid ? undefined : mark?.status;
  };
}

/** A closed session keeps counting while it is being captured again. */
export function listClosedSessions(
  sessions: GroupState['sessions'],
): Session[] {
  return Object.values(sessions)
    .filter(session => session.closedAt !== null)
    .sort(compareBySchedule);
}

export function computeStatistics<Member extends Membership>(
  allMembers: readonly Member[],
  allSessions: GroupState['sessions'],
  sheets: GroupState['sheets'],
): GroupStatistics<Member> {
  const closedSessions = listClosedSessions(allSessions);
  const readers = closedSessions.map(session =>
    createStatusReader(session, sheets[session.id]),
  );
  const members = allMembers
    .map(member => {
      const statuses = readers.map(readStatus => readStatus(member));
      return { member, statuses, ...countStatuses(statuses) };
    })
    .filter(({ member, rate }) => rate !== null || isAttendee(member));
  const sessions = closedSessions.map((session, index) => ({
    session,
    ...countStatuses(members.map(({ statuses }) => statuses[index])),
  }));
  const total = createTally(
    sessions.reduce((sum, { presentCount }) => sum + presentCount, 0),
    sessions.reduce((sum, { absentCount }) => sum + absentCount, 0),
  );
  return { ...total, sessions, members };
}
