import { getMembershipId } from './ids';
import type { Membership, Role } from './models';

type NewMembership = Pick<
  Membership,
  | 'groupId'
  | 'userId'
  | 'role'
  | 'joinedAt'
  | 'memberNumber'
  | 'displayName'
  | 'kind'
>;

export function createMembership(fields: NewMembership): Membership {
  return {
    ...fields,
    id: getMembershipId(fields.groupId, fields.userId),
    active: true,
    roleHistory: [{ at: fields.joinedAt, role: fields.role }],
    keyGeneration: 0,
    countedGeneration: 0,
    canScan: true,
    updatedAt: 0,
  };
}

/** A `role` of null ends the membership; any other restores it. */
export function changeRole(
  membership: Membership,
  role: Role | null,
  at: number,
): Membership {
  return {
    ...membership,
    role: role ?? membership.role,
    active: role !== null,
    roleHistory: [...membership.roleHistory, { at, role }],
  };
}

export function isAdmin(membership: Membership | undefined): boolean {
  return membership?.active === true && membership.role === 'admin';
}

export function isAttendee(membership: Membership | undefined): boolean {
  return membership?.active === true && membership.role === 'attendee';
}

export function wasAttendeeAt(membership: Membership, time: number): boolean {
  const earlierChanges = membership.roleHistory.filter(({ at }) => at <= time);
  return earlierChanges.at(-1)?.role === 'attendee';
}

/** True if the member was an attendee at `time` or became one later. */
export function wasAttendeeSince(
  membership: Membership,
  time: number,
): boolean {
  return membership.roleHistory.some(({ role }, index, history) => {
    const endedAt = history[index + 1]?.at ?? Infinity;
    return role === 'attendee' && endedAt > time;
  });
}
