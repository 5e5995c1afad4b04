import type { AttendanceStatus } from '../../domain/attendance/mark';
import { SESSION_ID_BYTES } from '../../domain/ids';
import { sessionDetailsSchema, type SessionDetails } from '../../domain/inputs';
import { getLatestRound } from '../../domain/session';
import { selectGroupState } from '../../redux/selectors/group-state-selectors';
import { selectSession } from '../../redux/selectors/session-selectors';
import { listCheckIns } from '../capture/check-in-store';
import { createRandomId, type AccountContext } from '../context';
import type { UnsentResults } from '../export/unsent-results';
import type { Outbox } from '../sync/outbox';

/** Every method works offline, through the outbox, and throws a Refusal if a check fails. */
export interface SessionService {
  /** Returns the session's id. */
  createSession(groupId: string, details: SessionDetails): string;
  updateSession(
    groupId: string,
    sessionId: string,
    details: SessionDetails,
  ): void;
  deleteSession(
    groupId: string,
    sessionId: string,
    options: { isRecordLossConfirmed: boolean },
  ): void;
  /** A `status` of null undoes the manual edit. */
  setStatus(
    groupId: string,
    sessionId: string,
    userId: string,
    status: AttendanceStatus | null,
  ): void;
  /** Closes a session that is waiting for its lead's results. The rest become absent. */
  closeOverdueSession(groupId: string, sessionId: string): void;
}

export function createSessionService(
  context: AccountContext,
  outbox: Outbox,
  unsentResults: UnsentResults,
): SessionService {
  const { store, tables } = context;
  return {
    createSession(groupId, input) {
      const details = sessionDetailsSchema.parse(input);
      const sessionId = createRandomId(context, SESSION_ID_BYTES);
      outbox.submit(groupId, { type: 'createSession', sessionId, details });
      return sessionId;
    },
    updateSession(groupId, sessionId, input) {
      const details = sessionDetailsSchema.parse(input);
      outbox.submit(groupId, { type: 'updateSession', sessionId, details });
    },
    deleteSession(groupId, sessionId, options) {
      outbox.submit(groupId, { type: 'deleteSession', sessionId, ...options });
    },
    setStatus(groupId, sessionId, userId, status) {
      const state = selectGroupState(store.getState(), groupId);
      const memberNumber = state?.memberships[userId]?.memberNumber ?? 0;
      const seenEdit = state?.sheets[sessionId]?.edits[memberNumber];
      outbox.submit(groupId, {
        type: 'setStatus',
        sessionId,
        userId,
        status,
        seenEditId: seenEdit?.editId ?? null,
      });
      unsentResults.updateCopy(groupId, sessionId);
    },
    closeOverdueSession(groupId, sessionId) {
      const session = selectSession(store.getState(), groupId, sessionId);
      const round = session && getLatestRound(session);
      if (!round) {
        return;
      }
      const fields = {
        sessionId,
        roundId: round.id,
        startedAt: round.startedAt,
      };
      const checkIns = listCheckIns(tables, round.id);
      // The cache holds no check-ins, so without these an offline close would show them absent.
      if (checkIns.length > 0) {
        outbox.submit(groupId, { type: 'addCheckIns', ...fields, checkIns });
      }
      outbox.submit(groupId, { type: 'abandonRound', ...fields });
    },
  };
}
