import { setSession, type GroupState } from '../group-state';
import { CAPTURE_WINDOW_MS } from '../limits';
import type { Round } from '../models';
import { Refusal } from '../refusal';
import { getSessionPhase, isRoundLive, setRound } from '../session';
import type { CommandOf } from './command';
import type { CommandContext } from './context';
import { storeCheckIns, writeClosingRecords } from './record-commands';
import { requireSession } from './session-commands';

export function createRound(
  id: string,
  startedAt: number,
  startedBy: string,
): Round {
  const durationMs = CAPTURE_WINDOW_MS;
  return {
    id,
    phase: 'open',
    startedAt,
    startedBy,
    durationMs,
    closedAt: null,
  };
}

/** The stored round, or else the one that `command` describes. */
function resolveRound(
  state: GroupState,
  command: Omit<CommandOf<'startRound'>, 'type'>,
  context: CommandContext,
): Round {
  const startedAt = context.correctTime(command.startedAt);
  return (
    requireSession(state, command.sessionId).rounds[command.roundId] ??
    createRound(command.roundId, startedAt, context.actorId)
  );
}

function storeRound(state: GroupState, sessionId: string, round: Round) {
  return setSession(state, setRound(requireSession(state, sessionId), round));
}

/** Ends `round` after its `durationMs` and writes its records. */
export function finishRound(
  state: GroupState,
  sessionId: string,
  round: Round,
  now: number,
): GroupState {
  const closedAt = getRoundEnd(round, now);
  const closed = storeRound(state, sessionId, { ...round, closedAt });
  return writeClosingRecords(closed, sessionId, closedAt);
}

export function getRoundEnd(round: Round, now: number): number {
  return Math.min(round.startedAt + round.durationMs, now);
}

export function applyStartRound(
  state: GroupState,
  command: CommandOf<'startRound'>,
  context: CommandContext,
): GroupState {
  if (command.roundId in requireSession(state, command.sessionId).rounds) {
    return state;
  }
  const round = resolveRound(state, command, context);
  const capturing = Object.values(state.sessions).find(
    session => getSessionPhase(session, context.now) === 'capturing',
  );
  if (capturing && isRoundLive(round, context.now)) {
    throw new Refusal('captureInProgress', `session ${capturing.id} is live`);
  }
  return storeRound(state, command.sessionId, round);
}

export function applyAddCheckIns(
  state: GroupState,
  command: CommandOf<'addCheckIns'>,
  context: CommandContext,
): GroupState {
  const { sessionId, checkIns } = command;
  const round = resolveRound(state, command, context);
  const stored = storeCheckIns(state, sessionId, round, checkIns);
  return round.closedAt === null
    ? stored
    : writeClosingRecords(stored, sessionId, round.closedAt);
}

/** Writes no records: only the lead knows whom it has confirmed. */
export function applyStopRound(
  state: GroupState,
  { sessionId, roundId }: CommandOf<'stopRound'>,
  context: CommandContext,
): GroupState {
  const round = requireSession(state, sessionId).rounds[roundId];
  if (!round || !isRoundLive(round, context.issuedAt)) {
    return state;
  }
  const durationMs = Math.max(0, context.issuedAt - round.startedAt);
  return storeRound(state, sessionId, {
    ...round,
    phase: 'stopping',
    durationMs,
  });
}

/** Also accepts a round whose start never reached the server, as history. */
export function applyCloseRound(
  state: GroupState,
  command: CommandOf<'closeRound'>,
  context: CommandContext,
): GroupState {
  const { sessionId, checkIns, durationMs } = command;
  const round = resolveRound(state, command, context);
  return finishRound(
    storeCheckIns(state, sessionId, round, checkIns),
    sessionId,
    { ...round, phase: 'closed', durationMs },
    context.now,
  );
}

/** Also accepts a round that the admin heard by radio and the server has not seen. */
export function applyAbandonRound(
  state: GroupState,
  command: CommandOf<'abandonRound'>,
  context: CommandContext,
): GroupState {
  const { sessionId, roundId } = command;
  const storedRound = requireSession(state, sessionId).rounds[roundId];
  if (isRoundLive(storedRound, context.now)) {
    throw new Refusal('captureInProgress', `round ${roundId} is live`);
  }
  const round = resolveRound(state, command, context);
  const abandoned: Round = { ...round, phase: 'abandoned' };
  return round.closedAt === null
    ? finishRound(state, sessionId, abandoned, context.now)
    : state;
}
