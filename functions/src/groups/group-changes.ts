import type { GroupChanges } from '../../../src/domain/api';
import type { GroupState } from '../../../src/domain/group-state';
import { isAdmin } from '../../../src/domain/membership';
import type { Group } from '../../../src/domain/models';

/** The documents that a request concerns, besides the group and the caller's membership. */
export interface ChangeScope {
  sessionId?: string;
  userIds?: string[];
}

export function redactGroup(group: Group): Group {
  return { ...group, name: '', description: '', joinCode: '' };
}

/** Applies the read permissions of firestore.rules to a reply. */
export function getGroupChanges(
  state: GroupState,
  callerId: string,
  { sessionId, userIds = [] }: ChangeScope = {},
): GroupChanges {
  const caller = state.memberships[callerId];
  const session =
    caller?.active && sessionId ? state.sessions[sessionId] : undefined;
  const sheet =
    isAdmin(caller) && session && !session.deleted
      ? state.sheets[session.id]
      : undefined;
  const readableUserIds = new Set([
    callerId,
    ...(isAdmin(caller) ? userIds : []),
  ]);
  return {
    group: caller?.active ? state.group : redactGroup(state.group),
    memberships: Object.values(state.memberships).filter(({ userId }) =>
      readableUserIds.has(userId),
    ),
    sessions: session ? [session] : [],
    sheets: sheet ? [sheet] : [],
  };
}
