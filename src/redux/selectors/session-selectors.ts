import { listSessionRows } from '../../domain/attendance/session-rows';
import { countStatuses } from '../../domain/attendance/statistics';
import { hasAttendance } from '../../domain/commands/session-commands';
import {
  compareBySchedule,
  getSessionPhase,
  isUpcoming,
} from '../../domain/session';
import {
  findRoundSession,
  findSession,
  getKnownMark,
} from '../overlay/round-overlay';
import type { RootState } from '../store';
import { createAppSelector } from './create-selector';
import { selectPeople } from './group-selectors';
import { selectGroupState, selectGroupStates } from './group-state-selectors';
import { selectQueuedCommands } from './sync-selectors';

export const selectSessionsById = (state: RootState, groupId: string) =>
  selectGroupState(state, groupId)?.sessions;

export const selectSheet = (
  state: RootState,
  groupId: string,
  sessionId: string,
) => selectGroupState(state, groupId)?.sheets[sessionId];

/** Upcoming sessions soonest first, and past ones latest first. */
export const selectSessionLists = createAppSelector(
  [selectSessionsById, state => state.status.currentTime],
  (sessionsById = {}, currentTime) => {
    const sessions = Object.values(sessionsById)
      .filter(({ deleted }) => !deleted)
      .sort(compareBySchedule);
    return {
      upcoming: sessions.filter(session => isUpcoming(session, currentTime)),
      past: sessions
        .filter(session => !isUpcoming(session, currentTime))
        .reverse(),
    };
  },
);

export function selectSession(
  state: RootState,
  groupId: string,
  sessionId: string,
) {
  const sessions = selectSessionsById(state, groupId) ?? {};
  const session = findSession(sessions, sessionId);
  return session?.deleted ? undefined : session;
}

export function selectSessionPhase(
  state: RootState,
  groupId: string,
  sessionId: string,
) {
  const session = selectSession(state, groupId, sessionId);
  return session && getSessionPhase(session, state.status.currentTime);
}

/** True if deleting the session needs confirming. */
export function selectSessionHasAttendance(
  state: RootState,
  groupId: string,
  sessionId: string,
): boolean {
  const groupState = selectGroupState(state, groupId);
  const session = selectSession(state, groupId, sessionId);
  return !!groupState && !!session && hasAttendance(groupState, session);
}

/** For admins: current attendees and everyone else with a record, by name. */
export const selectSessionRows = createAppSelector(
  [
    (state, groupId: string) => selectPeople(state, groupId),
    selectSession,
    selectSheet,
  ],
  (people, session, sheet) =>
    session ? listSessionRows(people, session, sheet) : [],
);

export const selectSessionTally = createAppSelector([selectSessionRows], rows =>
  countStatuses(rows.map(({ status }) => status)),
);

/** The ids of the groups and sessions whose results or changes the cloud lacks. */
const selectUnsyncedIds = createAppSelector(
  [selectQueuedCommands, state => state.tables.heardRounds, selectGroupStates],
  (commands, heardRounds, states) => {
    const ids = new Set<string>();
    for (const { groupId, command } of commands) {
      ids.add(groupId);
      if ('sessionId' in command) {
        ids.add(command.sessionId);
      }
    }
    for (const row of Object.values(heardRounds)) {
      const session = findRoundSession(
        states[row.groupId]?.sessions ?? {},
        row,
      );
      if (session && getKnownMark(row)) {
        ids.add(row.groupId).add(session.id);
      }
    }
    return ids;
  },
);

/** True if "Not yet synced" applies to the group or session with this id. */
export const selectIsUnsynced = (state: RootState, groupOrSessionId: string) =>
  selectUnsyncedIds(state).has(groupOrSessionId);
