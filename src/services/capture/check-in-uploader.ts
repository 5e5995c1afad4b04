import type { CancelTimer } from '../../device/clock';
import { findRoundSession } from '../../redux/overlay/round-overlay';
import { createAppSelector } from '../../redux/selectors/create-selector';
import { selectQueuedStates } from '../../redux/selectors/group-state-selectors';
import {
  selectAdministeredRounds,
  selectLiveHeardRounds,
} from '../../redux/selectors/round-selectors';
import { selectIsOffline } from '../../redux/selectors/sync-selectors';
import type { LocalRound } from '../../redux/slices/table-rows';
import type { AccountContext } from '../context';
import { logError } from '../errors';
import type { Outbox } from '../sync/outbox';
import { listCheckIns } from './check-in-store';
import { findCloudSession } from './cloud-round';
import { updateHeardRound } from './heard-rounds';

const BATCH_INTERVAL_MS = 2_000;

/** A new list whenever a round ends or a session becomes known. */
const selectUnqueuedRounds = createAppSelector(
  [
    state => state.tables.heardRounds,
    selectLiveHeardRounds,
    selectQueuedStates,
  ],
  (rows, liveRows) =>
    Object.values(rows).filter(
      row => !row.hasQueuedCheckIns && !liveRows.includes(row),
    ),
);

/**
 * Uploads an admin's check-ins in batches during a round, for the other admins' live counts,
 * and a co-admin's remainder after it. The lead's close carries all of its own.
 */
export function startCheckInUploader(
  { clock, device, scope, store, tables }: AccountContext,
  outbox: Outbox,
): void {
  const queuedCheckIns = new WeakSet<object>();

  /** Returns false if some remain: the session is still unknown, or storage is full. */
  function enqueueNewCheckIns(row: LocalRound): boolean {
    const checkIns = listCheckIns(tables, row.id).filter(
      checkIn => !queuedCheckIns.has(checkIn),
    );
    if (checkIns.length === 0) {
      return true;
    }
    const state = selectQueuedStates(store.getState())[row.groupId];
    const session = findRoundSession(state?.sessions ?? {}, row);
    if (!session) {
      return false;
    }
    try {
      outbox.enqueue(row.groupId, {
        type: 'addCheckIns',
        sessionId: session.id,
        roundId: row.id,
        startedAt: row.steadyStartedAt + clock.getOffset(),
        checkIns,
      });
    } catch (error) {
      logError(error);
      return false;
    }
    checkIns.forEach(checkIn => queuedCheckIns.add(checkIn));
    return true;
  }

  function startBatches(roundId: string): CancelTimer {
    let cancelTimer = device.clock.setTimer(sendBatch, BATCH_INTERVAL_MS);
    function sendBatch(): void {
      cancelTimer = device.clock.setTimer(sendBatch, BATCH_INTERVAL_MS);
      const row =
        tables.get('leadRounds', roundId) ?? tables.get('heardRounds', roundId);
      const isOutboxEmpty = tables.list('outbox').length === 0;
      if (row && isOutboxEmpty && !selectIsOffline(store.getState())) {
        enqueueNewCheckIns(row);
      }
    }
    return () => cancelTimer();
  }

  function enqueueRemainder(row: LocalRound): void {
    if (enqueueNewCheckIns(row)) {
      updateHeardRound(tables, row.id, { hasQueuedCheckIns: true });
    }
  }

  // The session was known only from a result that the server refused: wait for the lead's.
  outbox.onSettled((entry, refusal) => {
    if (entry.kind !== 'command' || entry.command.type !== 'addCheckIns') {
      return;
    }
    const row = tables.get('heardRounds', entry.command.roundId);
    if (refusal && row && !findCloudSession(store.getState(), row)) {
      entry.command.checkIns.forEach(checkIn => queuedCheckIns.delete(checkIn));
      updateHeardRound(tables, row.id, { hasQueuedCheckIns: false });
    }
  });
  scope.keepOpen(
    selectAdministeredRounds,
    ({ roundId }) => roundId,
    ({ roundId }) => startBatches(roundId),
  );
  scope.watch(selectUnqueuedRounds, rows => rows.forEach(enqueueRemainder));
}
