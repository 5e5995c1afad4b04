import { sum } from 'es-toolkit';
import { Transaction, WriteBatch } from 'firebase-admin/firestore';

const WRITE_METHODS = ['create', 'set', 'update', 'delete'] as const;

/** Counts the documents that `operation` reads and writes in this process's transactions. */
export async function countOperations(operation: () => Promise<unknown>) {
  const lookupSpy = jest.spyOn(Transaction.prototype, 'getAll');
  const querySpy = jest.spyOn(Transaction.prototype, 'get');
  const writeSpies = WRITE_METHODS.map(method =>
    jest.spyOn(WriteBatch.prototype, method),
  );
  try {
    await operation();
    const querySnapshots = await Promise.all(
      querySpy.mock.results.map(({ value }) => value),
    );
    // Firestore bills an empty result or a count as one read.
    const queryReadCount = sum(querySnapshots.map(({ size }) => size || 1));
    return {
      readCount: lookupSpy.mock.calls.flat().length + queryReadCount,
      writeCount: sum(writeSpies.map(spy => spy.mock.calls.length)),
    };
  } finally {
    [lookupSpy, querySpy, ...writeSpies].forEach(spy => spy.mockRestore());
  }
}
