import type { CancelTimer } from '../../device/clock';
import { createAppSelector } from '../../redux/selectors/create-selector';
import {
  selectAdministeredRounds,
  selectLiveHeardRounds,
} from '../../redux/selectors/round-selectors';
import { selectIsOffline } from '../../redux/selectors/sync-selectors';
import type { LocalRound } from '../../redux/slices/table-rows';
import type { AccountContext } from '../context';
import type { Outbox } from '../sync/outbox';
import { listCheckIns, removeCheckIns } from './check-in-store';
import { findCloudSession } from './cloud-round';

const BATCH_INTERVAL_MS = 2_000;

const selectEndedHeardRounds = createAppSelector(
  [state => state.tables.heardRounds, selectLiveHeardRounds],
  (rows, liveRows) =>
    Object.values(rows).filter(row => !liveRows.includes(row)),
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

  /** Returns false while the cloud does not have the round's session. */
  function enqueueNewCheckIns(row: LocalRound): boolean {
    const session = findCloudSession(store.getState(), row);
    const checkIns = listCheckIns(tables, row.id).filter(
      checkIn => !queuedCheckIns.has(checkIn),
    );
    if (session && checkIns.length > 0) {
      outbox.enqueue(row.groupId, {
        type: 'addCheckIns',
        sessionId: session.id,
        roundId: row.id,
        startedAt: row.steadyStartedAt + clock.getOffset(),
        checkIns,
      });
      checkIns.forEach(checkIn => queuedCheckIns.add(checkIn));
    }
    return session !== undefined;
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

  function enqueueEndedRounds(): void {
    for (const row of selectEndedHeardRounds(store.getState())) {
      if (enqueueNewCheckIns(row)) {
        removeCheckIns(tables, row.id);
      }
    }
  }

  scope.keepOpen(
    selectAdministeredRounds,
    ({ roundId }) => roundId,
    ({ roundId }) => startBatches(roundId),
  );
  scope.watch(selectEndedHeardRounds, enqueueEndedRounds);
  scope.watch(state => state.cache.groups, enqueueEndedRounds);
}
