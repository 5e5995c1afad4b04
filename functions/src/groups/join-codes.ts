import type { CallableRequest, GroupChanges } from '../../../src/domain/api';
import {
  JOIN_CODE_ALPHABET,
  JOIN_CODE_LENGTH,
} from '../../../src/domain/inputs';
import { createRandomCode } from '../random';
import type { Caller, Server } from '../server';
import {
  runTransaction,
  type OptimisticTransaction,
} from '../store/transaction';
import { getGroupChanges } from './group-changes';
import { loadGroup, requireAdmin } from './load-group';
import { saveGroup } from './save-group';

export async function reserveJoinCode(
  transaction: OptimisticTransaction,
  groupId: string,
): Promise<string> {
  const joinCode = createRandomCode(JOIN_CODE_ALPHABET, JOIN_CODE_LENGTH);
  const reference = transaction.collections.joinCodes.doc(joinCode);
  if (await transaction.getDocument(reference)) {
    return reserveJoinCode(transaction, groupId);
  }
  transaction.setIfUnchanged(reference, { groupId });
  return joinCode;
}

export function handleRegenerateJoinCode(
  server: Server,
  { userId }: Caller,
  { groupId }: CallableRequest<'regenerateJoinCode'>,
): Promise<GroupChanges> {
  return runTransaction(server, async transaction => {
    const stored = await loadGroup(transaction, groupId, [userId]);
    requireAdmin(stored, userId);
    const joinCode = await reserveJoinCode(transaction, groupId);
    const saved = await saveGroup(transaction, stored, {
      ...stored,
      group: { ...stored.group, joinCode },
    });
    transaction.deleteDocument(
      server.collections.joinCodes.doc(stored.group.joinCode),
    );
    return getGroupChanges(saved, userId);
  });
}
