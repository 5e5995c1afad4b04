import { AUTO_ABSENT, type Mark } from '../../domain/attendance/mark';
import { getMark } from '../../domain/attendance/sheet';
import type { GroupState } from '../../domain/group-state';
import { MAX_MEMBER_NUMBER } from '../../domain/limits';
import { isAdmin } from '../../domain/membership';
import type { RoundResult } from '../../domain/mesh/round-result';
import { overlayCommand } from '../../redux/overlay/outbox-overlay';
import { selectQueuedStates } from '../../redux/selectors/group-state-selectors';
import type { LeadRoundRow } from '../../redux/slices/table-rows';
import type { AccountContext } from '../context';
import type { UnsentResults } from '../export/unsent-results';
import type { Outbox } from '../sync/outbox';
import { listCheckIns, removeCheckIns } from './check-in-store';

/** The stored side of the rounds that this phone leads. */
export interface LeadJournal {
  /** False once the user has lost the admin role or the session has been deleted. */
  canContinue(row: LeadRoundRow): boolean;
  /** Moves the round and its check-ins into the outbox. */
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
  { clock, scope, store, tables, userId }: AccountContext,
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

  function closeRound(roundId: string, durationMs: number): RoundResult {
    const row = tables.get('leadRounds', roundId);
    if (!row) {
      throw new Error(`This phone does not lead round ${roundId}`);
    }
    const { groupId, sessionId } = row;
    const startedAt = row.steadyStartedAt + clock.getOffset();
    const round = { sessionId, roundId, startedAt, durationMs };
    const openState = lastUsableStates.get(roundId);
    const entry = outbox.enqueue(groupId, {
      type: 'closeRound',
      ...round,
      checkIns: listCheckIns(tables, roundId),
    });
    const closedState = openState && overlayCommand(openState, entry, userId);
    if (closedState) {
      unsentResults.saveCopy(closedState, sessionId);
    }
    discardRound(roundId);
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
