import type { CallableRequest, GroupChanges } from '../../../src/domain/api';
import type { Group } from '../../../src/domain/models';
import { Refusal } from '../../../src/domain/refusal';
import { requireAccount } from '../accounts/account-store';
import type { Caller, Server } from '../server';
import {
  runTransaction,
  type OptimisticTransaction,
} from '../store/transaction';
import { admitAccount } from './admit-account';
import { getGroupChanges } from './group-changes';
import { createGroupSecrets } from './group-secrets';
import { reserveJoinCode } from './join-codes';
import { findGroup, type StoredState } from './load-group';
import { saveGroup } from './save-group';

type NewGroup = Pick<
  Group,
  'id' | 'name' | 'description' | 'creatorId' | 'createdAt'
>;

/** Writes a group with its join code and secrets. The caller adds members and saves it. */
export async function createEmptyGroup(
  transaction: OptimisticTransaction,
  fields: NewGroup,
): Promise<StoredState> {
  const group: Group = {
    ...fields,
    joinCode: await reserveJoinCode(transaction, fields.id),
    deleted: false,
    secretVersion: 1,
    updatedAt: transaction.now,
  };
  transaction.setDocument(transaction.collections.groups.doc(group.id), group);
  createGroupSecrets(transaction, group);
  return {
    group,
    counters: { activeMemberCount: 0, lastMemberNumber: 0, sessionCount: 0 },
    memberships: {},
    sessions: {},
    sheets: {},
    checkIns: {},
    updatedAt: 0,
  };
}

export function handleCreateGroup(
  server: Server,
  { userId }: Caller,
  { groupId, details }: CallableRequest<'createGroup'>,
): Promise<GroupChanges> {
  return runTransaction(server, async transaction => {
    const account = await requireAccount(transaction, userId);
    const existing = await findGroup(transaction, groupId, [userId]);
    if (existing?.group.creatorId === userId) {
      return getGroupChanges(existing, userId);
    }
    if (existing) {
      throw new Refusal('forbidden', `groupId ${groupId} is in use`);
    }
    const empty = await createEmptyGroup(transaction, {
      ...details,
      id: groupId,
      creatorId: userId,
      createdAt: transaction.now,
    });
    const changed = await admitAccount(transaction, empty, account, 'admin');
    return getGroupChanges(
      await saveGroup(transaction, empty, changed),
      userId,
    );
  });
}
