import { weakMapMemoize } from '@reduxjs/toolkit';
import type { AttendanceStatus } from '../../domain/attendance/mark';
import {
  computeStatistics,
  countStatuses,
  createStatusReader,
  listClosedSessions,
  type Tally,
} from '../../domain/attendance/statistics';
import type { GroupState } from '../../domain/group-state';
import type { Group, Session } from '../../domain/models';
import type { RootState } from '../store';
import { createAppSelector } from './create-selector';
import { selectPeople } from './group-selectors';
import { selectGroupState, selectGroupStates } from './group-state-selectors';
import { selectSession, selectSessionsById } from './session-selectors';
import { selectUserId } from './sync-selectors';

export interface OwnResult {
  group: Group;
  session: Session;
  status: AttendanceStatus;
  /** When the session closed or the status was edited, whichever is later. */
  decidedAt: number;
}

export interface OwnStatistics extends Tally {
  group: Group;
  /** Latest first. */
  results: OwnResult[];
}

/** For admins. */
export const selectGroupStatistics = createAppSelector(
  [
    selectPeople,
    selectSessionsById,
    (state, groupId: string) => selectGroupState(state, groupId)?.sheets,
  ],
  (people, sessions = {}, sheets = {}) =>
    computeStatistics(people, sessions, sheets),
);

function getOwnResult(
  { group, memberships, sheets }: GroupState,
  session: Session,
  userId: string,
): OwnResult | undefined {
  const membership = memberships[userId];
  const sheet = sheets[session.id];
  const status = membership && createStatusReader(session, sheet)(membership);
  if (!status) {
    return undefined;
  }
  const editedAt = sheet?.edits[membership.memberNumber]?.editedAt;
  const decidedAt = Math.max(session.closedAt ?? 0, editedAt ?? 0);
  return { group, session, status, decidedAt };
}

const computeOwnStatistics = weakMapMemoize(
  (state: GroupState, userId: string): OwnStatistics => {
    const results = listClosedSessions(state.sessions)
      .flatMap(session => getOwnResult(state, session, userId) ?? [])
      .reverse();
    const tally = countStatuses(results.map(({ status }) => status));
    return { ...tally, group: state.group, results };
  },
);

/** One per group in which the user is an attendee or has records, by group name. */
export const selectOwnStatistics = createAppSelector(
  [selectGroupStates, selectUserId],
  (states, userId) =>
    Object.values(states)
      .flatMap(state => {
        const statistics = computeOwnStatistics(state, userId);
        const isAttending = state.memberships[userId]?.role === 'attendee';
        return isAttending || statistics.rate !== null ? statistics : [];
      })
      .sort((a, b) => a.group.name.localeCompare(b.group.name)),
);

/** The user's own status; undefined while it is unknown or they have no record. */
export function selectOwnStatus(
  state: RootState,
  groupId: string,
  sessionId: string,
): AttendanceStatus | undefined {
  const groupState = selectGroupState(state, groupId);
  const session = selectSession(state, groupId, sessionId);
  return groupState && session
    ? getOwnResult(groupState, session, selectUserId(state))?.status
    : undefined;
}

/** The announced results that the user has not dismissed, latest first. */
export const selectResultCards = createAppSelector(
  [selectOwnStatistics, state => state.tables.notices],
  (statistics, notices) =>
    statistics
      .flatMap(({ results }) => results)
      .filter(({ session }) => notices[session.id]?.isDismissed === false)
      .sort((a, b) => b.decidedAt - a.decidedAt),
);
