import type { AttendanceStatus } from '../../domain/attendance/mark';
import type { GroupState } from '../../domain/group-state';
import { CAPTURE_WINDOW_MS } from '../../domain/limits';
import type { Role } from '../../domain/models';
import { getLatestRound, getSessionPhase } from '../../domain/session';
import { findRoundSession } from '../overlay/round-overlay';
import type { LocalRound, OwnCheckInState } from '../slices/table-rows';
import type { RootState } from '../store';
import { createAppSelector } from './create-selector';
import { selectGroupStates } from './group-state-selectors';
import { selectSession } from './session-selectors';
import { selectOwnStatus } from './statistics-selectors';

export interface LiveRound {
  groupId: string;
  roundId: string;
  /** Only the hint if this phone does not know the session; selectSession accepts both. */
  sessionId: string;
  role: Role;
  /** How this phone knows of the round: it leads it, hears it, or reads it in the cloud. */
  origin: 'lead' | 'radio' | 'cloud';
  /** Like `endsAt`, in server time as `AccountServices.clock` gives it. */
  startedAt: number;
  endsAt: number;
}

type RoundIdentity = Pick<LiveRound, 'groupId' | 'roundId' | 'sessionId'>;
type RoundDescription = Omit<LiveRound, 'groupId' | 'role'>;

function describeLocalRound(
  state: GroupState,
  row: LocalRound,
  origin: LiveRound['origin'],
  clockOffsetMs: number,
): RoundDescription {
  const startedAt = row.steadyStartedAt + clockOffsetMs;
  return {
    origin,
    startedAt,
    roundId: row.id,
    sessionId: findRoundSession(state.sessions, row)?.id ?? row.sessionId,
    endsAt: startedAt + CAPTURE_WINDOW_MS,
  };
}

function describeCloudRound(
  state: GroupState,
  currentTime: number,
): RoundDescription | undefined {
  const session = Object.values(state.sessions).find(
    candidate => getSessionPhase(candidate, currentTime) === 'capturing',
  );
  const round = session && getLatestRound(session);
  return (
    round && {
      origin: 'cloud',
      roundId: round.id,
      sessionId: session.id,
      startedAt: round.startedAt,
      endsAt: round.startedAt + round.durationMs,
    }
  );
}

/** Latest first. */
export const selectLiveHeardRounds = createAppSelector(
  [
    state => state.tables.heardRounds,
    state => state.status.currentTime - state.status.clockOffsetMs,
  ],
  (rows, steadyTime) =>
    Object.values(rows)
      .filter(
        ({ hasEnded, steadyStartedAt }) =>
          !hasEnded && steadyTime < steadyStartedAt + CAPTURE_WINDOW_MS,
      )
      .sort((a, b) => b.steadyStartedAt - a.steadyStartedAt),
);

/** At most one per group: this phone's own round, else the latest heard, else the cloud's. */
export const selectLiveRounds = createAppSelector(
  [
    selectGroupStates,
    state => state.cache.ownMemberships,
    state => state.tables.leadRounds,
    selectLiveHeardRounds,
    state => state.status.clockOffsetMs,
    state => state.status.currentTime,
  ],
  (states, memberships, leadRounds, liveHeardRounds, offsetMs, currentTime) => {
    return Object.values(states).flatMap((state): LiveRound[] => {
      const groupId = state.group.id;
      const isInGroup = (row: LocalRound) => row.groupId === groupId;
      const led = Object.values(leadRounds).find(isInGroup);
      const heard = liveHeardRounds.find(isInGroup);
      const round =
        (led && describeLocalRound(state, led, 'lead', offsetMs)) ??
        (heard && describeLocalRound(state, heard, 'radio', offsetMs)) ??
        describeCloudRound(state, currentTime);
      const role = memberships[groupId]?.role;
      return round && role ? [{ ...round, groupId, role }] : [];
    });
  },
);

export const selectAdministeredRounds = createAppSelector(
  [selectLiveRounds],
  rounds => rounds.filter(({ role }) => role === 'admin'),
);

export const selectLiveRound = (state: RootState, groupId: string) =>
  selectLiveRounds(state).find(round => round.groupId === groupId);

export const selectCheckInState = (
  state: RootState,
  roundId: string,
): OwnCheckInState =>
  state.tables.heardRounds[roundId]?.checkInState ?? 'searching';

/** The user's status after this round; undefined until its result is known. */
export function selectRoundResult(
  state: RootState,
  { groupId, sessionId, roundId }: RoundIdentity,
): AttendanceStatus | undefined {
  const round = selectSession(state, groupId, sessionId)?.rounds[roundId];
  return round && round.closedAt !== null
    ? selectOwnStatus(state, groupId, sessionId)
    : undefined;
}
