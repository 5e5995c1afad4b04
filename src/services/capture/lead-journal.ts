import { AUTO_ABSENT, type Mark } from '../../domain/attendance/mark';
import { getMark } from '../../domain/attendance/sheet';
import type { CommandOf } from '../../domain/commands/command';
import type { GroupState } from '../../domain/group-state';
import { MAX_MEMBER_NUMBER } from '../../domain/limits';
import { isAdmin } from '../../domain/membership';
import type { RoundResult } from '../../domain/mesh/round-result';
import { overlayCommand } from '../../redux/overlay/outbox-overlay';
import { selectQueuedStates } from '../../redux/selectors/group-state-selectors';
import type { LeadRoundRow } from '../../redux/slices/table-rows';
import type { AccountContext } from '../context';
import { logError } from '../errors';
import type { UnsentResults } from '../export/unsent-results';
import type { Outbox } from '../sync/outbox';
import { listCheckIns, removeCheckIns } from './check-in-store';

const STORAGE_RETRY_DELAY_MS = 5_000;

/** The stored side of the rounds that this phone leads. */
export interface LeadJournal {
  /** False once the user has lost the admin role or the session has been deleted. */
  canContinue(row: LeadRoundRow): boolean;
  /** Moves the round and its check-ins into the outbox, retrying while storage is full. */
  closeRound(roundId: string, durationMs: number): RoundResult;
  discardRound(roundId: string): void;
}

function listResultMarks(state: GroupState, sessionId: string): Mark[] {
  const memberNumbers = Object.values(state.memberships)
    .map(({ memberNumber }) => memberNumber)
    .filter(memberNumber => memberNumber <= MAX_MEMBER_NUMBER);
  return Array.from(
    { length: Math.max(...memberNumbers) },
    (_, index) => getMark(state.sheets[sessionId], index + 1) ?? AUTO_ABSENT,
  );
}

export function createLeadJournal(
  { clock, device, scope, store, tables, userId }: AccountContext,
  outbox: Outbox,
  unsentResults: UnsentResults,
): LeadJournal {
  // By round id. Losing the role mid-round empties the cache, and the results need names.
  const lastUsableStates = new Map<string, GroupState>();

  function getUsableState(row: LeadRoundRow): GroupState | undefined {
    const state = selectQueuedStates(store.getState())[row.groupId];
    const hasSession = state?.sessions[row.sessionId]?.deleted === false;
    return hasSession && isAdmin(state.memberships[userId]) ? state : undefined;
  }

  function saveUsableStates(): void {
    for (const row of tables.list('leadRounds')) {
      const state = getUsableState(row);
      if (state) {
        lastUsableStates.set(row.id, state);
      }
    }
  }

  function discardRound(roundId: string): void {
    removeCheckIns(tables, roundId);
    tables.remove('leadRounds', [roundId]);
    lastUsableStates.delete(roundId);
  }

  /** Until it succeeds the round's rows stay, so a relaunch closes it again. */
  function storeClose(
    groupId: string,
    command: CommandOf<'closeRound'>,
    closedState: GroupState | undefined,
  ): void {
    if (scope.isDisposed() || !tables.get('leadRounds', command.roundId)) {
      return;
    }
    try {
      if (closedState) {
        unsentResults.saveCopy(closedState, command.sessionId);
      }
      outbox.enqueue(groupId, command);
      discardRound(command.roundId);
    } catch (error) {
      logError(error);
      device.clock.setTimer(
        () => storeClose(groupId, command, closedState),
        STORAGE_RETRY_DELAY_MS,
      );
    }
  }

  function closeRound(roundId: string, durationMs: number): RoundResult {
    const row = tables.get('leadRounds', roundId);
    if (!row) {
      throw new Error(`This phone does not lead round ${roundId}`);
    }
    const { groupId, sessionId } = row;
    const startedAt = row.steadyStartedAt + clock.getOffset();
    const round = { sessionId, roundId, startedAt, durationMs };
    const checkIns = listCheckIns(tables, roundId);
    const command = { type: 'closeRound', ...round, checkIns } as const;
    const issued = {
      id: roundId,
      groupId,
      issuedAt: clock.getServerTime(),
      command,
    };
    const openState = lastUsableStates.get(roundId);
    const closedState = openState && overlayCommand(openState, issued, userId);
    storeClose(groupId, command, closedState);
    return {
      ...round,
      leadNumber: closedState?.memberships[userId]?.memberNumber ?? 0,
      marks: closedState ? listResultMarks(closedState, sessionId) : [],
    };
  }

  scope.watch(selectQueuedStates, saveUsableStates);
  scope.watch(state => state.tables.leadRounds, saveUsableStates);
  return {
    canContinue: row => getUsableState(row) !== undefined,
    closeRound,
    discardRound,
  };
}
