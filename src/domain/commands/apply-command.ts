import type { GroupState } from '../group-state';
import { isAdmin } from '../membership';
import { Refusal } from '../refusal';
import type { Command } from './command';
import type { CommandContext } from './context';
import {
  applyAddMember,
  applyRoleChange,
  assertNotLastAdmin,
} from './member-commands';
import { applySetStatus } from './record-commands';
import { applySubmitResult } from './result-commands';
import {
  applyAbandonRound,
  applyAddCheckIns,
  applyCloseRound,
  applyStartRound,
  applyStopRound,
} from './round-commands';
import {
  applyCreateSession,
  applyDeleteSession,
  applyUpdateSession,
} from './session-commands';

export function authorizeCommand(
  state: Pick<GroupState, 'memberships'>,
  command: Command,
  actorId: string,
): void {
  const actor = state.memberships[actorId];
  if (!actor?.active) {
    throw new Refusal('notMember', `user ${actorId} is not a member`);
  }
  // Of two admins who demote each other at once, the second has just lost the role.
  if (command.type === 'setRole' && command.role === 'attendee') {
    const wasAdmin = actor.roleHistory.some(({ role }) => role === 'admin');
    if (wasAdmin) {
      assertNotLastAdmin(state, command.userId);
    }
  }
  const isOpenToAttendees =
    command.type === 'leaveGroup' || command.type === 'submitResult';
  if (!isOpenToAttendees && !isAdmin(actor)) {
    throw new Refusal('notAdmin', `${command.type} needs the admin role`);
  }
}

/** The checks and effect of every command, for the phone and the server. Throws a Refusal. */
export function applyCommand(
  state: GroupState,
  command: Command,
  context: CommandContext,
): GroupState {
  authorizeCommand(state, command, context.actorId);
  switch (command.type) {
    case 'updateGroup':
      return { ...state, group: { ...state.group, ...command.details } };
    case 'addMember':
      return applyAddMember(state, command, context);
    case 'setRole':
      return applyRoleChange(state, command.userId, command.role, context);
    case 'removeMember':
      return applyRoleChange(state, command.userId, null, context);
    case 'leaveGroup':
      return applyRoleChange(state, context.actorId, null, context);
    case 'createSession':
      return applyCreateSession(state, command);
    case 'updateSession':
      return applyUpdateSession(state, command);
    case 'deleteSession':
      return applyDeleteSession(state, command, context);
    case 'startRound':
      return applyStartRound(state, command, context);
    case 'addCheckIns':
      return applyAddCheckIns(state, command, context);
    case 'stopRound':
      return applyStopRound(state, command, context);
    case 'closeRound':
      return applyCloseRound(state, command, context);
    case 'abandonRound':
      return applyAbandonRound(state, command, context);
    case 'submitResult':
      return applySubmitResult(state, command, context);
    case 'setStatus':
      return applySetStatus(state, command, context);
  }
}
