import type { Mark } from '../../domain/attendance/mark';
import { getMark } from '../../domain/attendance/sheet';
import { getKnownMark } from '../../redux/overlay/round-overlay';
import type { HeardRoundRow } from '../../redux/slices/table-rows';
import type { RootState } from '../../redux/store';
import type { AccountContext } from '../context';
import type { Tables } from '../storage/tables';
import { listCheckIns, removeCheckIns } from './check-in-store';
import { findCloudRound, findCloudSession } from './cloud-round';
import type { RoundEngine } from './engine/round-engine-types';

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
function isObsolete(state: RootState, tables: Tables, row: HeardRoundRow) {
  const membership = state.cache.ownMemberships[row.groupId];
  const session = findCloudSession(state, row);
  if (membership?.active === false || session?.deleted) {
    return true;
  }
  if (!membership || session?.rounds[row.id]?.phase !== 'closed') {
    return false;
  }
  const knownMark = getKnownMark(row);
  const sheet = state.cache.groups[row.groupId]?.sheets[session.id];
  return knownMark
    ? supersedesMark(getMark(sheet, membership.memberNumber), knownMark)
    : listCheckIns(tables, row.id).length === 0;
}

/** Ends heard rounds that the cloud has as closed, and drops them once it has caught up. */
export function reconcileHeardRounds(
  { scope, store, tables }: AccountContext,
  engine: RoundEngine,
): void {
  scope.watch(
    state => state.cache.groups,
    () => {
      for (const row of tables.list('heardRounds')) {
        const cloudRound = findCloudRound(store.getState(), row);
        if (cloudRound?.phase === 'closed' && !row.hasEnded) {
          updateHeardRound(tables, row.id, { hasEnded: true });
          engine.markRoundClosed({ groupId: row.groupId, roundId: row.id });
        }
        if (isObsolete(store.getState(), tables, row)) {
          removeCheckIns(tables, row.id);
          tables.remove('heardRounds', [row.id]);
        }
      }
    },
  );
}
