import type {
  AttendanceSheet,
  CheckIn,
  Group,
  Membership,
  Session,
} from './models';

export interface GroupCounters {
  activeMemberCount: number;
  lastMemberNumber: number;
  sessionCount: number;
}

/**
 * What commands read and change. A phone holds all that it may read; the server loads only
 * a command's scope. Commands never mutate it and leave unchanged documents identical, so
 * comparing references finds what to write.
 */
export interface GroupState {
  group: Group;
  counters: GroupCounters;
  /** By user id. */
  memberships: Record<string, Membership>;
  /** By session id, as are `sheets` and `checkIns`. */
  sessions: Record<string, Session>;
  sheets: Record<string, AttendanceSheet>;
  /** The inner key is the user id. */
  checkIns: Record<string, Record<string, CheckIn>>;
}

export function setMemberships(
  state: GroupState,
  changed: readonly Membership[],
): GroupState {
  if (changed.length === 0) {
    return state;
  }
  const memberships = { ...state.memberships };
  for (const membership of changed) {
    memberships[membership.userId] = membership;
  }
  return { ...state, memberships };
}

export function setSession(state: GroupState, session: Session): GroupState {
  return { ...state, sessions: { ...state.sessions, [session.id]: session } };
}

export function setCounters(
  state: GroupState,
  counters: Partial<GroupCounters>,
): GroupState {
  return { ...state, counters: { ...state.counters, ...counters } };
}

export function indexByMemberNumber(
  memberships: GroupState['memberships'],
): Map<number, Membership> {
  return new Map(
    Object.values(memberships).map(membership => [
      membership.memberNumber,
      membership,
    ]),
  );
}
