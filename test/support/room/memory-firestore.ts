import { GrpcStatus } from 'firebase-admin/firestore';
import { createEmitter } from '../../../src/services/emitter';

const OPERATORS = {
  '==': (actual, expected) => actual === expected,
  '>': (actual, expected) => actual > expected,
  in: (actual, expected) => expected.includes(actual),
};

function createQuery(collection, filters = []) {
  return {
    collection,
    filters,
    withConverter: () => createQuery(collection),
    where: (...filter) => createQuery(collection, [...filters, filter]),
    count: () => createQuery(collection, filters),
    doc: id => ({ collection, id, path: `${collection}/${id}` }),
  };
}

/** The part of firebase-admin's Firestore that the functions' transactions use. */
export class MemoryFirestore {
  readonly commits = createEmitter();
  private readonly collections = new Map();
  private commitCount = 0;

  collection(name) {
    return createQuery(name);
  }

  /** Returns `{ id, data, updateTime }` entries; a write replaces its entry. */
  findEntries({ collection, filters }) {
    return [...this.getEntries(collection).values()].filter(({ data }) =>
      filters.every(([field, operator, value]) =>
        OPERATORS[operator](data[field], value),
      ),
    );
  }

  runTransaction(operation) {
    return operation({
      getAll: async (...references) =>
        references.map(ref => {
          const entry = this.getEntries(ref.collection).get(ref.id);
          return {
            ref,
            updateTime: entry?.updateTime,
            data: () => entry?.data,
          };
        }),
      get: async query => {
        const docs = this.findEntries(query).map(({ data }) => ({
          data: () => data,
        }));
        return { docs, data: () => ({ count: docs.length }) };
      },
    });
  }

  batch() {
    const writes = [];
    const preconditions = [];
    const set = (ref, data) => writes.push({ ref, data });
    const update = (ref, data, { lastUpdateTime }) => {
      preconditions.push({ ref, lastUpdateTime });
      set(ref, data);
    };
    return {
      set,
      update,
      create: (ref, data) => update(ref, data, { lastUpdateTime: undefined }),
      commit: async () => this.commit(writes, preconditions),
    };
  }

  private commit(writes, preconditions) {
    for (const { ref, lastUpdateTime } of preconditions) {
      const entry = this.getEntries(ref.collection).get(ref.id);
      if (entry?.updateTime !== lastUpdateTime) {
        const error = new Error(`Document ${ref.path} has changed`);
        throw Object.assign(error, { code: GrpcStatus.FAILED_PRECONDITION });
      }
    }
    const updateTime = ++this.commitCount;
    for (const { ref, data } of writes) {
      const { collection, id } = ref;
      this.getEntries(collection).set(id, { id, data, updateTime });
    }
    this.commits.emit();
  }

  private getEntries(collection) {
    if (!this.collections.has(collection)) {
      this.collections.set(collection, new Map());
    }
    return this.collections.get(collection);
  }
}
