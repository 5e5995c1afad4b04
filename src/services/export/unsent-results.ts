import type { GroupState } from '../../domain/group-state';
import { selectQueuedStates } from '../../redux/selectors/group-state-selectors';
import type { OutboxEntry } from '../../redux/slices/table-rows';
import type { AccountContext } from '../context';
import type { Outbox } from '../sync/outbox';
import { createSessionFile } from './attendance-files';

/**
 * Keeps a CSV copy of each captured session until the server accepts its close. A refusal
 * usually means that the session or the role is gone, and the cached roster with it.
 */
export interface UnsentResults {
  saveCopy(state: GroupState, sessionId: string): void;
  /** Brings an existing copy up to date after a manual edit. */
  updateCopy(groupId: string, sessionId: string): void;
}

function getClosedSessionId(entry: OutboxEntry): string | undefined {
  return entry.kind === 'command' && entry.command.type === 'closeRound'
    ? entry.command.sessionId
    : undefined;
}

export function createUnsentResults(
  { i18n, store, tables }: AccountContext,
  outbox: Outbox,
): UnsentResults {
  function saveCopy(state: GroupState, sessionId: string): void {
    const session = state.sessions[sessionId];
    if (session) {
      tables.put('unsentResults', {
        id: sessionId,
        groupName: state.group.name,
        sessionTitle: session.title,
        file: createSessionFile(i18n.t, state, session),
        refusal: null,
      });
    }
  }

  outbox.onSettled((entry, refusal) => {
    const sessionId = getClosedSessionId(entry);
    const row = sessionId && tables.get('unsentResults', sessionId);
    if (!row) {
      return;
    }
    const hasLaterClose = tables
      .list('outbox')
      .some(
        other => other.id !== entry.id && getClosedSessionId(other) === row.id,
      );
    if (refusal) {
      // Under a new id, so that a later capture of the session cannot replace it.
      tables.put('unsentResults', {
        ...row,
        id: entry.id,
        refusal: refusal.code,
      });
    }
    if (refusal || !hasLaterClose) {
      tables.remove('unsentResults', [row.id]);
    }
  });

  return {
    saveCopy,
    updateCopy(groupId, sessionId) {
      const state = selectQueuedStates(store.getState())[groupId];
      if (state && tables.get('unsentResults', sessionId)?.refusal === null) {
        saveCopy(state, sessionId);
      }
    },
  };
}
