import { setCounters, setMemberships, type GroupState } from '../group-state';
import {
  MAX_KEY_GENERATION,
  MAX_MEMBERS_PER_GROUP,
  MAX_MEMBER_NUMBER,
} from '../limits';
import { changeRole, createMembership, isAdmin } from '../membership';
import type { Membership, Role } from '../models';
import { Refusal } from '../refusal';
import type { CommandOf } from './command';
import type { CommandContext } from './context';

/** Adds a new or returning member, within the group's limits. */
export function admitMember(
  state: GroupState,
  membership: Membership,
): GroupState {
  const { activeMemberCount, lastMemberNumber } = state.counters;
  if (activeMemberCount >= MAX_MEMBERS_PER_GROUP) {
    throw new Refusal('memberLimit', `limit is ${MAX_MEMBERS_PER_GROUP}`);
  }
  if (membership.memberNumber > MAX_MEMBER_NUMBER) {
    throw new Refusal('memberNumberLimit', `limit is ${MAX_MEMBER_NUMBER}`);
  }
  return setCounters(setMemberships(state, [membership]), {
    activeMemberCount: activeMemberCount + 1,
    lastMemberNumber: Math.max(lastMemberNumber, membership.memberNumber),
  });
}

export function applyAddMember(
  state: GroupState,
  { userId, displayName }: CommandOf<'addMember'>,
  context: CommandContext,
): GroupState {
  if (state.memberships[userId]) {
    return state;
  }
  const membership = createMembership({
    groupId: state.group.id,
    userId,
    displayName,
    role: 'attendee',
    kind: 'nameOnly',
    joinedAt: context.issuedAt,
    memberNumber: state.counters.lastMemberNumber + 1,
  });
  const admitted = admitMember(state, membership);
  if (context.isAuthoritative) {
    return admitted;
  }
  // The server may have given the next number to someone else, so a phone uses one that
  // no frame can carry.
  const memberNumber = MAX_MEMBER_NUMBER + membership.memberNumber;
  return setMemberships(admitted, [{ ...membership, memberNumber }]);
}

export function assertNotLastAdmin(
  { memberships }: Pick<GroupState, 'memberships'>,
  userId: string,
): void {
  const admins = Object.values(memberships).filter(isAdmin);
  if (admins.length === 1 && isAdmin(memberships[userId])) {
    throw new Refusal('lastAdmin', `user ${userId} is the only admin`);
  }
}

/** The admin secret gets a new version, since the former admin knows the current one. */
function revokeAdmin(state: GroupState, userId: string): GroupState {
  assertNotLastAdmin(state, userId);
  const secretVersion = state.group.secretVersion + 1;
  return { ...state, group: { ...state.group, secretVersion } };
}

/** Promotes or demotes a member, or ends the membership when `role` is null. */
export function applyRoleChange(
  state: GroupState,
  userId: string,
  role: Role | null,
  context: Pick<CommandContext, 'actorId' | 'now'>,
): GroupState {
  const membership = state.memberships[userId];
  if (!membership?.active) {
    throw new Refusal('memberNotFound', `user ${userId} is not a member`);
  }
  if (membership.role === role) {
    return state;
  }
  if (role === 'admin' && membership.kind !== 'account') {
    throw new Refusal('memberHasNoAccount', `kind is ${membership.kind}`);
  }
  const isCreator = userId === state.group.creatorId;
  if (isCreator && role !== 'admin' && context.actorId !== userId) {
    throw new Refusal('creatorProtected', `user ${userId} is the creator`);
  }
  // A new generation tells a lead with a stale roster that this member is now an attendee.
  const keyGeneration = Math.min(
    membership.keyGeneration + 1,
    MAX_KEY_GENERATION,
  );
  const rekeyed =
    role === 'attendee'
      ? { ...membership, keyGeneration, countedGeneration: keyGeneration }
      : membership;
  const changed = setMemberships(
    isAdmin(membership) ? revokeAdmin(state, userId) : state,
    [changeRole(rekeyed, role, context.now)],
  );
  const activeMemberCount = state.counters.activeMemberCount - 1;
  return role === null ? setCounters(changed, { activeMemberCount }) : changed;
}
