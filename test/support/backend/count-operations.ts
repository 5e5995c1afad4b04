import { mock } from 'node:test';
import { sumBy } from 'es-toolkit';
import {
  QuerySnapshot,
  Transaction,
  WriteBatch,
} from 'firebase-admin/firestore';

const WRITE_METHODS = ['create', 'set', 'update', 'delete'] as const;

/** Firestore bills an empty result or a count as one read. */
function countBilledReads(snapshot: unknown): number {
  return snapshot instanceof QuerySnapshot ? Math.max(snapshot.size, 1) : 1;
}

/**
 * Counts the documents that `operation` reads and writes in this process's transactions.
 * The spies are Node's, because the benchmark runs outside Jest.
 */
export async function countOperations(operation: () => Promise<unknown>) {
  const lookupSpy = mock.method(Transaction.prototype, 'getAll');
  const querySpy = mock.method(Transaction.prototype, 'get');
  const writeSpies = WRITE_METHODS.map(method =>
    mock.method(WriteBatch.prototype, method),
  );
  try {
    await operation();
    const querySnapshots = await Promise.all(
      querySpy.mock.calls.map(({ result }) => result),
    );
    const lookupCount = sumBy(
      lookupSpy.mock.calls,
      call => call.arguments.length,
    );
    return {
      readCount: lookupCount + sumBy(querySnapshots, countBilledReads),
      writeCount: sumBy(writeSpies, spy => spy.mock.callCount()),
    };
  } finally {
    mock.reset();
  }
}
