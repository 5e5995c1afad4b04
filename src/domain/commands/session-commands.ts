import { setCounters, setSession, type GroupState } from '../group-state';
import { MAX_SESSIONS_PER_GROUP } from '../limits';
import type { Session } from '../models';
import { Refusal } from '../refusal';
import { createSession, getSessionPhase } from '../session';
import type { CommandOf } from './command';
import type { CommandContext } from './context';

export function requireSession(state: GroupState, sessionId: string): Session {
  const session = state.sessions[sessionId];
  if (!session || session.deleted) {
    throw new Refusal('sessionNotFound', `no session has id ${sessionId}`);
  }
  return session;
}

export function addSession(state: GroupState, session: Session): GroupState {
  const sessionCount = state.counters.sessionCount + 1;
  if (sessionCount > MAX_SESSIONS_PER_GROUP) {
    throw new Refusal('sessionLimit', `limit is ${MAX_SESSIONS_PER_GROUP}`);
  }
  return setCounters(setSession(state, session), { sessionCount });
}

/** True if deleting the session would lose attendance, which needs confirming. */
export function hasAttendance(state: GroupState, session: Session): boolean {
  return session.state !== 'scheduled' || session.id in state.sheets;
}

export function applyCreateSession(
  state: GroupState,
  { sessionId, details }: CommandOf<'createSession'>,
): GroupState {
  const existing = state.sessions[sessionId];
  if (!existing) {
    return addSession(state, createSession(state.group.id, sessionId, details));
  }
  return existing.isPlaceholder
    ? applyUpdateSession(state, { sessionId, details })
    : state;
}

export function applyUpdateSession(
  state: GroupState,
  { sessionId, details }: Omit<CommandOf<'updateSession'>, 'type'>,
): GroupState {
  const session = requireSession(state, sessionId);
  return setSession(state, { ...session, ...details, isPlaceholder: false });
}

/** Leaves a tombstone, so that listeners see the deletion and late uploads cannot undo it. */
export function applyDeleteSession(
  state: GroupState,
  { sessionId, isRecordLossConfirmed }: CommandOf<'deleteSession'>,
  context: CommandContext,
): GroupState {
  const session = state.sessions[sessionId];
  if (!session || session.deleted) {
    return state;
  }
  if (getSessionPhase(session, context.now) === 'capturing') {
    throw new Refusal('captureInProgress', `session ${sessionId} is capturing`);
  }
  if (hasAttendance(state, session) && !isRecordLossConfirmed) {
    throw new Refusal('sessionHasRecords', 'isRecordLossConfirmed is false');
  }
  const { scheduledAt, timeZone } = session;
  const details = { title: '', note: '', scheduledAt, timeZone };
  const tombstone = {
    ...createSession(state.group.id, sessionId, details),
    deleted: true,
  };
  return setCounters(setSession(state, tombstone), {
    sessionCount: state.counters.sessionCount - 1,
  });
}
