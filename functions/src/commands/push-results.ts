import { keyBy } from 'es-toolkit';
import * as logger from 'firebase-functions/logger';
import type { GroupState } from '../../../src/domain/group-state';
import type { AttendanceRecord } from '../../../src/domain/models';
import { getRecordChanges } from '../groups/record-changes';
import type { ResultPush } from '../push-sender';
import type { Server } from '../server';
import { runTransaction } from '../store/transaction';

async function createPushes(
  server: Server,
  records: AttendanceRecord[],
): Promise<ResultPush[]> {
  const users = await runTransaction(server, transaction =>
    transaction.getDocuments(
      records.map(({ userId }) => server.collections.users.doc(userId)),
    ),
  );
  const usersById = keyBy(users, ({ id }) => id);
  return records.flatMap(({ userId, groupId, sessionId, status }) => {
    const pushToken = usersById[userId]?.pushToken;
    return pushToken ? [{ pushToken, groupId, sessionId, status }] : [];
  });
}

/** Never rejects: the command has committed, and results also arrive by listener. */
export async function pushChangedResults(
  server: Server,
  before: GroupState,
  after: GroupState,
): Promise<void> {
  if (!server.pushSender) {
    return;
  }
  const records = getRecordChanges(before, after)
    .filter(({ previous, record }) => record.status !== previous?.status)
    .map(({ record }) => record)
    .filter(({ userId }) => after.memberships[userId]?.active);
  try {
    const pushes = await createPushes(server, records);
    if (pushes.length > 0) {
      await server.pushSender.sendResults(pushes);
    }
  } catch (error) {
    logger.error(`Pushing results for group ${after.group.id} failed`, error);
  }
}
