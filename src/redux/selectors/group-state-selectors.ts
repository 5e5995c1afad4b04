import { lruMemoize, weakMapMemoize } from '@reduxjs/toolkit';
import type { GroupState } from '../../domain/group-state';
import { overlayCommand } from '../overlay/outbox-overlay';
import {
  overlayHeardRound,
  overlayLeadRound,
  type RoundOverlayContext,
} from '../overlay/round-overlay';
import type { CachedGroup } from '../slices/cache-slice';
import type { RootState } from '../store';
import { createAppSelector } from './create-selector';
import { selectQueuedCommands, selectUserId } from './sync-selectors';

/** By group id. */
export type GroupStates = Record<string, GroupState>;

const createBaseState = weakMapMemoize(
  ({
    group,
    memberships,
    sessions,
    sheets,
  }: CachedGroup): GroupState | null => {
    const members = Object.values(memberships);
    const counters = {
      activeMemberCount: members.filter(({ active }) => active).length,
      lastMemberNumber: Math.max(...members.map(member => member.memberNumber)),
      sessionCount: Object.values(sessions).filter(({ deleted }) => !deleted)
        .length,
    };
    return (
      group && { group, counters, memberships, sessions, sheets, checkIns: {} }
    );
  },
);

function overlayAll<Item extends { groupId: string }>(
  states: GroupStates,
  items: readonly Item[],
  overlayItem: (state: GroupState, item: Item) => GroupState,
): GroupStates {
  const overlaid = { ...states };
  for (const item of items) {
    const state = overlaid[item.groupId];
    if (state) {
      overlaid[item.groupId] = overlayItem(state, item);
    }
  }
  return overlaid;
}

const selectCachedStates = createAppSelector(
  [state => state.cache.groups],
  (groups): GroupStates =>
    Object.fromEntries(
      Object.values(groups)
        .flatMap(cached => createBaseState(cached) ?? [])
        .map(state => [state.group.id, state]),
    ),
);

/** What the server will hold once it has accepted the outbox. */
export const selectQueuedStates = createAppSelector(
  [selectCachedStates, selectQueuedCommands, selectUserId],
  (states, commands, userId) =>
    overlayAll(states, commands, (state, issued) =>
      overlayCommand(state, issued, userId),
    ),
);

const selectRoundOverlayContext = createAppSelector(
  [
    selectUserId,
    state => state.status.timeZone,
    state => state.status.clockOffsetMs,
    state => state.status.currentTime,
  ],
  (userId, timeZone, clockOffsetMs, currentTime): RoundOverlayContext => ({
    userId,
    timeZone,
    clockOffsetMs,
    currentTime,
  }),
  // The default memoizer would keep one entry for every time that it has seen.
  { memoize: lruMemoize },
);

/** What the screens show: the cache, then the outbox, then the rounds known by radio. */
export const selectGroupStates = createAppSelector(
  [
    selectQueuedStates,
    state => state.tables.leadRounds,
    state => state.tables.heardRounds,
    selectRoundOverlayContext,
  ],
  (states, leadRounds, heardRounds, context) =>
    overlayAll(
      overlayAll(states, Object.values(leadRounds), (state, row) =>
        overlayLeadRound(state, row, context),
      ),
      Object.values(heardRounds).sort(
        (a, b) => a.steadyStartedAt - b.steadyStartedAt,
      ),
      (state, row) => overlayHeardRound(state, row, context),
    ),
);

export function selectGroupState(
  state: RootState,
  groupId: string,
): GroupState | undefined {
  return selectGroupStates(state)[groupId];
}
