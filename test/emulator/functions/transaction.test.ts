import { range } from 'es-toolkit';
import { runTransaction } from '../../../functions/src/store/transaction';
import {
  connectTestServer,
  readDocument,
  seedClassroom,
} from '../../support/backend/fixtures';

const server = connectTestServer();
let reference;

beforeEach(async () => {
  const { groupId } = await seedClassroom(server);
  reference = server.collections.groupCounters.doc(groupId);
  await reference.update({ sessionCount: 0 });
});

async function incrementSessionCount(transaction) {
  const counters = await transaction.requireDocument(reference);
  transaction.setIfUnchanged(reference, {
    ...counters,
    sessionCount: counters.sessionCount + 1,
  });
}

test('parallel transactions lose no update', async () => {
  await Promise.all(
    range(15).map(() => runTransaction(server, incrementSessionCount)),
  );

  expect(await readDocument(reference)).toMatchObject({ sessionCount: 15 });
});

test('reads come from one snapshot, and do not block a writer', async () => {
  const counters = await runTransaction(server, async transaction => {
    await transaction.getDocument(reference);
    await reference.update({ sessionCount: 1 });
    return transaction.getDocument(reference);
  });

  expect(counters).toMatchObject({ sessionCount: 0 });
});

test('an operation that throws writes nothing', async () => {
  const request = runTransaction(server, async transaction => {
    await incrementSessionCount(transaction);
    throw new Error('Operation failed');
  });

  await expect(request).rejects.toThrow('Operation failed');
  expect(await readDocument(reference)).toMatchObject({ sessionCount: 0 });
});

test('a conditional write of an unread document is an error', async () => {
  const request = runTransaction(server, async transaction =>
    transaction.deleteIfUnchanged(reference),
  );

  await expect(request).rejects.toThrow(
    'must be read before a conditional write',
  );
});
