import type { SessionDetails } from './inputs';
import type { Round, Session } from './models';

/** Stored as the title of a session that nobody has named. */
export const DEFAULT_SESSION_TITLE = 'Attendance';

const LATE_START_ALLOWANCE_MS = 3 * 60 * 60 * 1000;

/** `overdue` is a capturing session whose window has passed without results. */
export type SessionPhase = 'scheduled' | 'capturing' | 'overdue' | 'closed';

export function createSession(
  groupId: string,
  sessionId: string,
  details: SessionDetails,
): Session {
  return {
    ...details,
    id: sessionId,
    groupId,
    state: 'scheduled',
    captureStartedAt: null,
    captureEndsAt: null,
    startedBy: null,
    closedAt: null,
    rounds: {},
    isPlaceholder: false,
    deleted: false,
    updatedAt: 0,
  };
}

export function createDefaultDetails(
  scheduledAt: number,
  timeZone: string,
): SessionDetails {
  return { title: DEFAULT_SESSION_TITLE, note: '', scheduledAt, timeZone };
}

export function getLatestRound(
  session: Pick<Session, 'rounds'>,
): Round | undefined {
  return Object.values(session.rounds)
    .sort((a, b) => a.startedAt - b.startedAt || (a.id < b.id ? -1 : 1))
    .at(-1);
}

export function getCloseTimes(session: Pick<Session, 'rounds'>): number[] {
  return Object.values(session.rounds).flatMap(round => round.closedAt ?? []);
}

/** Adds or replaces `round`. The round that started last gives the session its state. */
export function setRound(session: Session, round: Round): Session {
  const rounds = { ...session.rounds, [round.id]: round };
  const latest = getLatestRound({ rounds }) ?? round;
  const closeTimes = getCloseTimes({ rounds });
  return {
    ...session,
    rounds,
    state: latest.closedAt === null ? 'capturing' : 'closed',
    captureStartedAt: latest.startedAt,
    captureEndsAt: latest.startedAt + latest.durationMs,
    startedBy: latest.startedBy,
    closedAt: closeTimes.length > 0 ? Math.max(...closeTimes) : null,
  };
}

export function isRoundLive(round: Round | undefined, now: number): boolean {
  return round?.phase === 'open' && now < round.startedAt + round.durationMs;
}

export function getSessionPhase(session: Session, now: number): SessionPhase {
  if (session.state !== 'capturing') {
    return session.state;
  }
  return isRoundLive(getLatestRound(session), now) ? 'capturing' : 'overdue';
}

export function compareBySchedule(a: Session, b: Session): number {
  return a.scheduledAt - b.scheduledAt || (a.id < b.id ? -1 : 1);
}

/** A session stays upcoming for a while past its start, since classes begin late. */
export function isUpcoming(session: Session, now: number): boolean {
  const phase = getSessionPhase(session, now);
  const isDue = now < session.scheduledAt + LATE_START_ALLOWANCE_MS;
  return (
    !session.deleted &&
    (phase === 'capturing' || (phase === 'scheduled' && isDue))
  );
}
