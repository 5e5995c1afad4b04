import { mapValues } from 'es-toolkit';
import type { CallableRequest, GroupChanges } from '../../../src/domain/api';
import type { GroupState } from '../../../src/domain/group-state';
import { changeRole } from '../../../src/domain/membership';
import type { Caller, Server } from '../server';
import { runTransaction } from '../store/transaction';
import { getGroupChanges, redactGroup } from './group-changes';
import {
  includeMemberships,
  loadGroup,
  loadRoster,
  requireAdmin,
} from './load-group';
import { schedulePurge } from './purge';
import { saveGroup } from './save-group';

function convertToTombstones(state: GroupState, now: number): GroupState {
  return {
    ...state,
    group: { ...redactGroup(state.group), deleted: true },
    counters: { ...state.counters, activeMemberCount: 0, sessionCount: 0 },
    memberships: mapValues(state.memberships, membership => ({
      ...(membership.active ? changeRole(membership, null, now) : membership),
      displayName: '',
    })),
  };
}

export function handleDeleteGroup(
  server: Server,
  { userId }: Caller,
  { groupId }: CallableRequest<'deleteGroup'>,
): Promise<GroupChanges> {
  const { groupSecrets, joinCodes } = server.collections;
  return runTransaction(server, async transaction => {
    const base = await loadGroup(transaction, groupId, [userId]);
    if (base.group.deleted && base.memberships[userId]) {
      return getGroupChanges(base, userId);
    }
    requireAdmin(base, userId);
    const stored = includeMemberships(
      base,
      await loadRoster(transaction, groupId),
    );
    const changed = convertToTombstones(stored, transaction.now);
    const saved = await saveGroup(transaction, stored, changed);
    transaction.deleteDocument(groupSecrets.doc(groupId));
    transaction.deleteDocument(joinCodes.doc(stored.group.joinCode));
    schedulePurge(transaction, { groupId, sessionId: null });
    return getGroupChanges(saved, userId);
  });
}
