import type { BluetoothState } from '../../device/mesh-transport';
import type { AttendanceStatus } from '../../domain/attendance/mark';
import { wasAttendeeAt } from '../../domain/membership';
import { getCloseTimes, getSessionPhase } from '../../domain/session';
import type { Session } from '../../domain/models';
import type { OwnCheckInState } from '../slices/table-rows';
import type { RootState } from '../store';
import { selectIsCountedPhone, selectMeshState } from './device-selectors';
import { selectRole } from './group-selectors';
import {
  selectCheckInState,
  selectLiveRound,
  selectRoundResult,
  type LiveRound,
} from './round-selectors';
import { selectOwnStatus } from './statistics-selectors';

export type RadioProblem =
  Exclude<BluetoothState, 'on'> | 'cannotScan' | 'cannotAdvertise';

export type PromptState =
  OwnCheckInState | RadioProblem | AttendanceStatus | 'otherPhone' | 'waiting';

export type OwnSessionState =
  AttendanceStatus | 'scheduled' | 'capturing' | 'waiting' | 'noRecord';

export function selectRadioProblem(state: RootState): RadioProblem | null {
  const { bluetooth, canScan, canAdvertise } = selectMeshState(state);
  if (bluetooth !== 'on') {
    return bluetooth;
  }
  if (!canAdvertise) {
    return 'cannotAdvertise';
  }
  return canScan ? null : 'cannotScan';
}

/** True for an attendee whose phone hears no call, and so offers "I'm here". */
export const selectNeedsManualCheckIn = (state: RootState, groupId: string) =>
  !selectMeshState(state).canScan &&
  selectIsCountedPhone(state) &&
  selectRole(state, groupId) === 'attendee';

export const selectIsRoundLive = (state: RootState, round: LiveRound) =>
  selectLiveRound(state, round.groupId)?.roundId === round.roundId;

/** What an attendee's prompt shows for `round`, during it and after it. */
export function selectPromptState(
  state: RootState,
  round: LiveRound,
): PromptState {
  if (!selectIsRoundLive(state, round)) {
    return selectRoundResult(state, round) ?? 'waiting';
  }
  const checkInState = selectCheckInState(state, round.roundId);
  if (checkInState === 'confirmed' || checkInState === 'blocked') {
    return checkInState;
  }
  if (!selectIsCountedPhone(state)) {
    return 'otherPhone';
  }
  return selectRadioProblem(state) ?? checkInState;
}

/** What an attendee knows of their own status. A record still on its way reads as waiting. */
export function selectOwnSessionState(
  state: RootState,
  session: Session,
): OwnSessionState {
  const phase = getSessionPhase(session, state.status.currentTime);
  if (phase === 'scheduled' || phase === 'capturing') {
    return phase;
  }
  const status = selectOwnStatus(state, session.groupId, session.id);
  if (phase === 'overdue') {
    // The pending round can still turn an earlier round's Absent into Present.
    return status === 'present' ? status : 'waiting';
  }
  const membership = state.cache.ownMemberships[session.groupId];
  const wasOnRoster =
    membership &&
    getCloseTimes(session).some(time => wasAttendeeAt(membership, time));
  return status ?? (wasOnRoster ? 'waiting' : 'noRecord');
}
