import type { Query } from 'firebase-admin/firestore';
import type { Server } from '../server';
import type { PurgeJob } from '../store/private-models';
import type { OptimisticTransaction } from '../store/transaction';

const PAGE_SIZE = 500;

/** The job commits with the tombstone, and its trigger is retried until it completes. */
export function schedulePurge(
  transaction: OptimisticTransaction,
  job: PurgeJob,
): void {
  transaction.setDocument(transaction.collections.purgeJobs.doc(), job);
}

async function deleteMatches<Model>(query: Query<Model>): Promise<void> {
  const pageQuery = query.select().limit(PAGE_SIZE);
  let page = await pageQuery.get();
  while (!page.empty) {
    const batch = query.firestore.batch();
    page.forEach(snapshot => batch.delete(snapshot.ref));
    await batch.commit();
    page = await pageQuery.startAfter(page.docs.at(-1)).get();
  }
}

async function purgeSession(
  { collections }: Server,
  sessionId: string,
): Promise<void> {
  const { checkIns, attendanceRecords, attendanceSheets } = collections;
  await deleteMatches(checkIns.where('sessionId', '==', sessionId));
  await deleteMatches(attendanceRecords.where('sessionId', '==', sessionId));
  await attendanceSheets.doc(sessionId).delete();
}

async function purgeGroup(
  { collections }: Server,
  groupId: string,
): Promise<void> {
  const { checkIns, attendanceRecords, attendanceSheets, sessions } =
    collections;
  await deleteMatches(checkIns.where('groupId', '==', groupId));
  await deleteMatches(attendanceRecords.where('groupId', '==', groupId));
  await deleteMatches(attendanceSheets.where('groupId', '==', groupId));
  // Last, so that no other group can take a session id that still has documents.
  await deleteMatches(sessions.where('groupId', '==', groupId));
}

/** Idempotent: an interrupted job continues with the documents that remain. */
export async function runPurgeJob(
  server: Server,
  jobId: string,
): Promise<void> {
  const reference = server.collections.purgeJobs.doc(jobId);
  const job = (await reference.get()).data();
  if (!job) {
    return;
  }
  if (job.sessionId === null) {
    await purgeGroup(server, job.groupId);
  } else {
    await purgeSession(server, job.sessionId);
  }
  await reference.delete();
}
