import { millisecondsInDay } from 'date-fns/constants';
import { Timestamp } from 'firebase-admin/firestore';
import type { CallableRequest, GroupChanges } from '../../../src/domain/api';
import { applyCommand } from '../../../src/domain/commands/apply-command';
import { createServerContext } from '../../../src/domain/commands/context';
import type { GroupState } from '../../../src/domain/group-state';
import { getGroupChanges } from '../groups/group-changes';
import { schedulePurge } from '../groups/purge';
import { saveGroup } from '../groups/save-group';
import type { Caller, Server } from '../server';
import { runTransaction } from '../store/transaction';
import {
  getNamedSessionId,
  getNamedUserIds,
  loadCommandScope,
  loadNamedDocuments,
} from './command-scope';
import { pushChangedResults } from './push-results';

/** Covers a phone that loses the reply and then stays offline for a term. */
const RECEIPT_TTL_MS = 180 * millisecondsInDay;

interface Transition {
  before: GroupState;
  after: GroupState;
}

function commitCommand(
  server: Server,
  actorId: string,
  request: CallableRequest<'runCommand'>,
): Promise<Transition> {
  const { id, groupId, command, sentAt } = request;
  const receiptReference = server.collections.commandReceipts.doc(
    `${groupId}_${actorId}_${id}`,
  );
  return runTransaction(server, async transaction => {
    const { now } = transaction;
    const [receipt, named] = await Promise.all([
      transaction.getDocument(receiptReference),
      loadNamedDocuments(transaction, request, actorId),
    ]);
    if (receipt) {
      return { before: named, after: named };
    }
    const context = createServerContext(request, actorId, sentAt, now);
    const before = await loadCommandScope(transaction, named, command, context);
    const changed = applyCommand(before, command, context);
    if (changed === before) {
      return { before, after: before };
    }
    const after = await saveGroup(transaction, before, changed);
    transaction.setDocument(receiptReference, {
      expiresAt: Timestamp.fromMillis(now + RECEIPT_TTL_MS),
    });
    if (command.type === 'deleteSession') {
      schedulePurge(transaction, { groupId, sessionId: command.sessionId });
    }
    return { before, after };
  });
}

function getChangedUserIds({ before, after }: Transition): string[] {
  return Object.keys(after.memberships).filter(
    userId => after.memberships[userId] !== before.memberships[userId],
  );
}

export async function handleRunCommand(
  server: Server,
  { userId }: Caller,
  request: CallableRequest<'runCommand'>,
): Promise<GroupChanges> {
  const { groupId, command } = request;
  const commitRequest = () => commitCommand(server, userId, request);
  // Every phone in a hall may upload the result at once. Queued, only the first reads the roster.
  const transition =
    command.type === 'submitResult'
      ? await server.instanceLock.acquire(`result:${groupId}`, commitRequest)
      : await commitRequest();
  await pushChangedResults(server, transition.before, transition.after);
  const sessionId = getNamedSessionId(command);
  const userIds = [
    ...getNamedUserIds(command),
    ...getChangedUserIds(transition),
  ];
  return getGroupChanges(transition.after, userId, { sessionId, userIds });
}
