import { weakMapMemoize } from '@reduxjs/toolkit';
import { applyCommand } from '../../domain/commands/apply-command';
import type { IssuedCommand } from '../../domain/commands/command';
import { createLocalContext } from '../../domain/commands/context';
import {
  indexByMemberNumber,
  setMemberships,
  type GroupState,
} from '../../domain/group-state';
import {
  changeRole,
  createMembership,
  isAdmin,
  isAttendee,
} from '../../domain/membership';
import type { Membership } from '../../domain/models';
import { Refusal } from '../../domain/refusal';

/** Stands for someone who checked in with a valid proof but joined after the last sync. */
export function createUnknownMember(
  groupId: string,
  memberNumber: number,
  joinedAt: number,
): Membership {
  return createMembership({
    groupId,
    memberNumber,
    joinedAt,
    userId: `unknown-${memberNumber}`,
    role: 'attendee',
    kind: 'unknown',
    displayName: '',
  });
}

/** Only the server issues keys, so a newer one proves a join that this phone has not seen. */
function admitProvenMembers(
  state: GroupState,
  { groupId, command }: IssuedCommand,
): GroupState {
  if (!('checkIns' in command)) {
    return state;
  }
  const known = indexByMemberNumber(state.memberships);
  const admitted = command.checkIns.flatMap(({ memberNumber, generation }) => {
    const member = known.get(memberNumber);
    if (!member) {
      return createUnknownMember(groupId, memberNumber, command.startedAt);
    }
    const hasReturned =
      !isAttendee(member) && generation > member.keyGeneration;
    return hasReturned ? changeRole(member, 'attendee', command.startedAt) : [];
  });
  return setMemberships(state, admitted);
}

/** Applies a command ahead of the server. Memoized, so a longer outbox reuses its prefix. */
export const applyLocally = weakMapMemoize(
  (state: GroupState, issued: IssuedCommand, userId: string): GroupState =>
    applyCommand(
      admitProvenMembers(state, issued),
      issued.command,
      createLocalContext(issued, userId),
    ),
);

/** Skips a command that no longer applies; the server's refusal will report it. */
export function overlayCommand(
  state: GroupState,
  issued: IssuedCommand,
  userId: string,
): GroupState {
  // An attendee only carries the result: the other members' marks are not theirs to see.
  const isCarriedResult =
    issued.command.type === 'submitResult' &&
    !isAdmin(state.memberships[userId]);
  if (isCarriedResult) {
    return state;
  }
  try {
    return applyLocally(state, issued, userId);
  } catch (error) {
    if (error instanceof Refusal) {
      return state;
    }
    throw error;
  }
}
