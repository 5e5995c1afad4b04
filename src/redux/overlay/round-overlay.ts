import { weakMapMemoize } from '@reduxjs/toolkit';
import { AUTO_PRESENT, type Mark } from '../../domain/attendance/mark';
import { createSheet, mergeMarks } from '../../domain/attendance/sheet';
import { createRound } from '../../domain/commands/round-commands';
import { setSession, type GroupState } from '../../domain/group-state';
import { CAPTURE_WINDOW_MS } from '../../domain/limits';
import { isAdmin } from '../../domain/membership';
import type { Round, Session } from '../../domain/models';
import {
  createDefaultDetails,
  createSession,
  setRound,
} from '../../domain/session';
import type {
  HeardRoundRow,
  LeadRoundRow,
  LocalRound,
} from '../slices/table-rows';

/** What a round row is read against. */
export interface RoundOverlayContext {
  userId: string;
  timeZone: string;
  clockOffsetMs: number;
  currentTime: number;
}

/** Finds a session, deleted or not, by its id or by the hint that a call carries. */
export function findSession(
  sessions: GroupState['sessions'],
  idOrHint: string,
): Session | undefined {
  return (
    sessions[idOrHint] ??
    Object.values(sessions).find(
      ({ id }) => id.startsWith(idOrHint) || idOrHint.startsWith(id),
    )
  );
}

export function findRoundSession(
  sessions: GroupState['sessions'],
  row: LocalRound,
): Session | undefined {
  return (
    Object.values(sessions).find(({ rounds }) => row.id in rounds) ??
    findSession(sessions, row.sessionId)
  );
}

/** An automatic absent never overrides a confirmed check-in. */
export function getKnownMark({ mark, checkInState }: HeardRoundRow) {
  const isCounted = checkInState === 'confirmed' && mark?.source !== 'manual';
  return isCounted ? AUTO_PRESENT : mark;
}

/** Shows the session as capturing even when the server has refused or not seen the start. */
export const overlayLeadRound = weakMapMemoize(
  (state: GroupState, row: LeadRoundRow, context: RoundOverlayContext) => {
    const session = state.sessions[row.sessionId];
    if (!session || session.deleted || row.id in session.rounds) {
      return state;
    }
    const startedAt = row.steadyStartedAt + context.clockOffsetMs;
    const round = createRound(row.id, startedAt, context.userId);
    return setSession(state, setRound(session, round));
  },
);

function overlayOwnMark(
  state: GroupState,
  session: Session,
  round: Round,
  memberNumber: number,
  mark: Mark,
): GroupState {
  const sheet =
    state.sheets[session.id] ?? createSheet(session.groupId, session.id);
  const marked = mergeMarks(sheet, [[memberNumber, mark]]);
  const closedAt = round.closedAt ?? round.startedAt + round.durationMs;
  const closed = setRound(session, { ...round, phase: 'closed', closedAt });
  return {
    ...setSession(state, closed),
    sheets: { ...state.sheets, [session.id]: marked },
  };
}

/** Lays what this phone heard of another's round over the cloud's state. */
export const overlayHeardRound = weakMapMemoize(
  (state: GroupState, row: HeardRoundRow, context: RoundOverlayContext) => {
    const membership = state.memberships[context.userId];
    const known = findRoundSession(state.sessions, row);
    // An admin could not act on a session that is known only by its hint.
    if (!membership || known?.deleted || (!known && isAdmin(membership))) {
      return state;
    }
    const startedAt = row.steadyStartedAt + context.clockOffsetMs;
    const details = createDefaultDetails(startedAt, context.timeZone);
    const session = known ?? createSession(row.groupId, row.sessionId, details);
    const round = session.rounds[row.id] ?? createRound(row.id, startedAt, '');
    const hasEnded =
      row.hasEnded ||
      round.closedAt !== null ||
      context.currentTime >= startedAt + CAPTURE_WINDOW_MS;
    const mark = getKnownMark(row);
    if (hasEnded && mark) {
      const { memberNumber } = membership;
      return overlayOwnMark(state, session, round, memberNumber, mark);
    }
    const phase = hasEnded && round.phase === 'open' ? 'stopping' : round.phase;
    return setSession(state, setRound(session, { ...round, phase }));
  },
);
