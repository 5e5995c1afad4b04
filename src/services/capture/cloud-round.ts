import type { Round, Session } from '../../domain/models';
import { findRoundSession } from '../../redux/overlay/round-overlay';
import type { LocalRound } from '../../redux/slices/table-rows';
import type { RootState } from '../../redux/store';

// These read the cache alone: what the server has, without this phone's unsent changes.

export function findCloudSession(
  state: RootState,
  row: LocalRound,
): Session | undefined {
  return findRoundSession(state.cache.groups[row.groupId]?.sessions ?? {}, row);
}

export function findCloudRound(
  state: RootState,
  row: LocalRound,
): Round | undefined {
  return findCloudSession(state, row)?.rounds[row.id];
}
