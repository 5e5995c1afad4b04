import { getClosingMarks } from '../attendance/closing';
import { AUTO_ABSENT } from '../attendance/mark';
import { mergeMarks } from '../attendance/sheet';
import { indexByMemberNumber, type GroupState } from '../group-state';
import { parseSealedResult } from '../mesh/sealed-result';
import type { Round } from '../models';
import { Refusal } from '../refusal';
import { createDefaultDetails, createSession } from '../session';
import type { CommandOf } from './command';
import type { CommandContext } from './context';
import { updateSheet } from './record-commands';
import { createRound, finishRound, getRoundEnd } from './round-commands';
import { addSession, requireSession } from './session-commands';

function ensureSession(
  state: GroupState,
  { sessionId, timeZone }: CommandOf<'submitResult'>,
  startedAt: number,
): GroupState {
  if (sessionId in state.sessions) {
    return state;
  }
  const details = createDefaultDetails(startedAt, timeZone);
  const session = createSession(state.group.id, sessionId, details);
  return addSession(state, { ...session, isPlaceholder: true });
}

/** The caller checks the seal, since only it holds the admin secret. */
export function applySubmitResult(
  state: GroupState,
  command: CommandOf<'submitResult'>,
  context: CommandContext,
): GroupState {
  const { sessionId, roundId } = command;
  const result = parseSealedResult(command.sealedResult);
  if (result?.sessionId !== sessionId || result.roundId !== roundId) {
    throw new Refusal('invalidSeal', `sealedResult is not round ${roundId}`);
  }
  // These times are the lead's, so the uploader's clock skew does not apply.
  const startedAt = Math.min(result.startedAt, context.now);
  const withSession = ensureSession(state, command, startedAt);
  const knownRound = requireSession(withSession, sessionId).rounds[roundId];
  if (knownRound?.phase === 'closed') {
    return state;
  }
  const lead = indexByMemberNumber(state.memberships).get(result.leadNumber);
  const round: Round = {
    ...(knownRound ?? createRound(roundId, startedAt, lead?.userId ?? '')),
    phase: 'closed',
    durationMs: result.durationMs,
  };
  const marks = getClosingMarks(
    Object.values(state.memberships),
    getRoundEnd(round, context.now),
    ({ memberNumber }) => result.marks[memberNumber - 1] ?? AUTO_ABSENT,
  );
  const recorded = updateSheet(withSession, sessionId, sheet =>
    mergeMarks(sheet, marks),
  );
  return finishRound(recorded, sessionId, round, context.now);
}
