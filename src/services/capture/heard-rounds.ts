import type { Mark } from '../../domain/attendance/mark';
import { getMark } from '../../domain/attendance/sheet';
import { wasAttendeeAt } from '../../domain/membership';
import { getKnownMark } from '../../redux/overlay/round-overlay';
import { createAppSelector } from '../../redux/selectors/create-selector';
import type { HeardRoundRow } from '../../redux/slices/table-rows';
import type { RootState } from '../../redux/store';
import type { AccountContext } from '../context';
import { logError } from '../errors';
import type { Tables } from '../storage/tables';
import { removeCheckIns } from './check-in-store';
import { findCloudRound, findCloudSession } from './cloud-round';
import type { RoundEngine } from './engine/round-engine-types';

/** A new list whenever the rows or the cloud's state change. */
const selectRoundsToReconcile = createAppSelector(
  [state => state.tables.heardRounds, state => state.cache.groups],
  rows => Object.values(rows),
);

export function updateHeardRound(
  tables: Tables,
  roundId: string,
  changes: Partial<HeardRoundRow>,
): void {
  const row = tables.get('heardRounds', roundId);
  if (row) {
    tables.put('heardRounds', { ...row, ...changes });
  }
}

/** Only an automatic absent can still be waiting for a check-in that an admin has to upload. */
function supersedesMark(cloudMark: Mark | undefined, knownMark: Mark): boolean {
  return (
    cloudMark !== undefined &&
    (cloudMark.status === 'present' ||
      cloudMark.source === 'manual' ||
      knownMark.status === 'absent' ||
      knownMark.source === 'manual')
  );
}

/** True once the row adds nothing to what the cloud says. */
function isObsolete(state: RootState, row: HeardRoundRow) {
  const membership = state.cache.ownMemberships[row.groupId];
  const session = findCloudSession(state, row);
  if (membership?.active === false || session?.deleted) {
    return true;
  }
  const closedAt = session?.rounds[row.id]?.closedAt;
  if (!membership || !closedAt) {
    return false;
  }
  const knownMark = getKnownMark(row);
  const sheet = state.cache.groups[row.groupId]?.sheets[session.id];
  return knownMark && wasAttendeeAt(membership, closedAt)
    ? supersedesMark(getMark(sheet, membership.memberNumber), knownMark)
    : row.hasQueuedCheckIns;
}

/** Ends heard rounds that the cloud has as closed, and drops them once it has caught up. */
export function reconcileHeardRounds(
  { flushCache, scope, store, tables }: AccountContext,
  engine: RoundEngine,
): void {
  function reconcileRound(row: HeardRoundRow): void {
    const cloudRound = findCloudRound(store.getState(), row);
    if (cloudRound?.phase === 'closed' && !row.hasEnded) {
      updateHeardRound(tables, row.id, { hasEnded: true });
      engine.markRoundClosed({ groupId: row.groupId, roundId: row.id });
    } else if (isObsolete(store.getState(), row)) {
      // The record that replaces the row must be stored before the row goes.
      flushCache().catch(logError);
      removeCheckIns(tables, row.id);
      tables.remove('heardRounds', [row.id]);
    }
  }

  scope.watch(selectRoundsToReconcile, rows => rows.forEach(reconcileRound));
}
