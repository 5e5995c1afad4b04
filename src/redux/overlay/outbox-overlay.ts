import { weakMapMemoize } from '@reduxjs/toolkit';
import { applyCommand } from '../../domain/commands/apply-command';
import type { IssuedCommand } from '../../domain/commands/command';
import { createLocalContext } from '../../domain/commands/context';
import {
  indexByMemberNumber,
  setMemberships,
  type GroupState,
} from '../../domain/group-state';
import { createMembership, isAdmin } from '../../domain/membership';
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

function addUnknownMembers(
  state: GroupState,
  { groupId, command }: IssuedCommand,
): GroupState {
  if (!('checkIns' in command)) {
    return state;
  }
  const known = indexByMemberNumber(state.memberships);
  const unknownMembers = command.checkIns
    .filter(({ memberNumber }) => !known.has(memberNumber))
    .map(({ memberNumber }) =>
      createUnknownMember(groupId, memberNumber, command.startedAt),
    );
  return setMemberships(state, unknownMembers);
}

/** Applies a command ahead of the server. Memoized, so a longer outbox reuses its prefix. */
export const applyLocally = weakMapMemoize(
  (state: GroupState, issued: IssuedCommand, userId: string): GroupState =>
    applyCommand(
      addUnknownMembers(state, issued),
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
