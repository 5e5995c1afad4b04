import { weakMapMemoize } from '@reduxjs/toolkit';
import type { GroupState } from '../../domain/group-state';
import type { Group, Role, Session } from '../../domain/models';
import { flagNameCollisions, sortByName } from '../../domain/people';
import { compareBySchedule, isUpcoming } from '../../domain/session';
import type { RootState } from '../store';
import { createAppSelector } from './create-selector';
import { selectGroupState, selectGroupStates } from './group-state-selectors';

export interface GroupSummary {
  group: Group;
  role: Role;
  nextSession: Session | undefined;
}

export const selectGroup = (state: RootState, groupId: string) =>
  selectGroupState(state, groupId)?.group;

export const selectRole = (state: RootState, groupId: string) =>
  state.cache.groups[groupId] && state.cache.ownMemberships[groupId]?.role;

/** False until the first answer from the server, when an empty list would be a guess. */
export const selectHasLoadedGroups = ({ cache }: RootState) =>
  cache.hasLoadedMemberships &&
  Object.values(cache.groups).every(({ group }) => group !== null);

/** True once the group's sessions and records, and an admin's roster, have been cached. */
export function selectHasLoadedGroup(state: RootState, groupId: string) {
  const cursors = state.cache.groups[groupId]?.cursors ?? {};
  const required =
    selectRole(state, groupId) === 'admin'
      ? [cursors.sessions, cursors.sheets, cursors.memberships]
      : [cursors.sessions, cursors.records];
  return required.every(cursor => cursor !== undefined);
}

export const selectHasLoadedRoster = (state: RootState, groupId: string) =>
  state.cache.groups[groupId]?.cursors.memberships !== undefined;

export const selectGroupSummaries = createAppSelector(
  [
    selectGroupStates,
    state => state.cache.ownMemberships,
    state => state.status.currentTime,
  ],
  (states, ownMemberships, currentTime): GroupSummary[] =>
    Object.values(states)
      .map(({ group, sessions }) => ({
        group,
        role: ownMemberships[group.id]?.role ?? 'attendee',
        nextSession: Object.values(sessions)
          .filter(session => isUpcoming(session, currentTime))
          .sort(compareBySchedule)[0],
      }))
      .sort((a, b) => a.group.name.localeCompare(b.group.name)),
);

/** Everyone who is or was a member, by name. Memoized, because collation is slow. */
export const listPeople = weakMapMemoize(
  (memberships: GroupState['memberships'] = {}) =>
    flagNameCollisions(sortByName(Object.values(memberships))),
);

export const selectPeople = (state: RootState, groupId: string) =>
  listPeople(selectGroupState(state, groupId)?.memberships);

export const selectCurrentMembers = createAppSelector([selectPeople], people =>
  people.filter(({ active }) => active),
);

/** The user's own memberships. */
export const selectActiveMemberships = createAppSelector(
  [state => state.cache.ownMemberships],
  memberships => Object.values(memberships).filter(({ active }) => active),
);
