import { isAdmin, isAttendee } from '../../domain/membership';
import type { Membership } from '../../domain/models';
import type { RootState } from '../store';
import { createAppSelector } from './create-selector';
import {
  selectCurrentMembers,
  selectGroup,
  selectGroupSummaries,
  selectRole,
} from './group-selectors';
import { selectUserId } from './sync-selectors';

export type MemberAction = 'promote' | 'demote' | 'remove' | 'leave';

export const selectIsLastAdmin = (state: RootState, groupId: string) =>
  selectRole(state, groupId) === 'admin' &&
  selectCurrentMembers(state, groupId).filter(isAdmin).length === 1;

export const selectLastAdminGroupNames = (state: RootState) =>
  selectGroupSummaries(state)
    .filter(({ group }) => selectIsLastAdmin(state, group.id))
    .map(({ group }) => group.name);

/** What the user is offered for `member`. The server checks each action again. */
export function selectMemberActions(
  state: RootState,
  member: Membership,
): MemberAction[] {
  const { groupId, userId, kind } = member;
  if (userId === selectUserId(state)) {
    return isAdmin(member) ? ['demote', 'leave'] : ['leave'];
  }
  if (
    selectRole(state, groupId) !== 'admin' ||
    userId === selectGroup(state, groupId)?.creatorId
  ) {
    return [];
  }
  if (isAdmin(member)) {
    return ['demote', 'remove'];
  }
  return kind === 'account' ? ['promote', 'remove'] : ['remove'];
}

/** Admins and then attendees, each by name. */
export const selectMembersByRole = createAppSelector(
  [selectCurrentMembers],
  members => [...members.filter(isAdmin), ...members.filter(isAttendee)],
);
