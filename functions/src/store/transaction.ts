import { setTimeout as sleep } from 'node:timers/promises';
import {
  GrpcStatus,
  type DocumentReference,
  type Query,
  type Timestamp,
  type Transaction,
  type WriteBatch,
} from 'firebase-admin/firestore';
import type { Server } from '../server';
import { addFormatVersion, type Collections } from './collections';

const MAX_ATTEMPT_COUNT = 30;
const INITIAL_BACKOFF_MS = 20;
const MAX_BACKOFF_MS = 1_000;
const CONFLICT_STATUSES: unknown[] = [
  GrpcStatus.ABORTED,
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.NOT_FOUND,
];

/**
 * Reads one consistent snapshot without locks and commits its writes atomically. The commit
 * fails if a document passed to `setIfUnchanged` or `deleteIfUnchanged` has changed since.
 *
 * Firestore's read-write transactions lock what they read, so two on one group deadlock
 * until one is aborted and backs off, which takes longer than a phone waits for a start.
 */
export class OptimisticTransaction {
  /** By document path; null for a document that does not exist. */
  private readonly updateTimes = new Map<string, Timestamp | null>();
  private hasWrites = false;

  constructor(
    readonly collections: Collections,
    readonly now: number,
    private readonly reader: Transaction,
    private readonly batch: WriteBatch,
  ) {}

  async getDocument<Model>(
    reference: DocumentReference<Model>,
  ): Promise<Model | undefined> {
    const [model] = await this.getDocuments([reference]);
    return model;
  }

  /** For a document whose absence means corrupt data. */
  async requireDocument<Model>(
    reference: DocumentReference<Model>,
  ): Promise<Model> {
    const model = await this.getDocument(reference);
    if (model === undefined) {
      throw new Error(`Document ${reference.path} does not exist`);
    }
    return model;
  }

  /** Omits documents that do not exist. */
  async getDocuments<Model>(
    references: DocumentReference<Model>[],
  ): Promise<Model[]> {
    if (references.length === 0) {
      return [];
    }
    const snapshots = await this.reader.getAll(...references);
    for (const snapshot of snapshots) {
      this.updateTimes.set(snapshot.ref.path, snapshot.updateTime ?? null);
    }
    return snapshots.flatMap(snapshot => snapshot.data() ?? []);
  }

  async runQuery<Model>(query: Query<Model>): Promise<Model[]> {
    const { docs } = await this.reader.get(query);
    return docs.map(snapshot => snapshot.data());
  }

  async countDocuments<Model>(query: Query<Model>): Promise<number> {
    const snapshot = await this.reader.get(query.count());
    return snapshot.data().count;
  }

  setDocument<Model>(reference: DocumentReference<Model>, model: Model): void {
    this.batch.set(reference, model);
    this.hasWrites = true;
  }

  deleteDocument<Model>(reference: DocumentReference<Model>): void {
    this.batch.delete(reference);
    this.hasWrites = true;
  }

  setIfUnchanged<Model extends object>(
    reference: DocumentReference<Model>,
    model: Model,
  ): void {
    const lastUpdateTime = this.getUpdateTime(reference.path);
    if (lastUpdateTime) {
      // Unlike create and set, update bypasses the collection's converter.
      this.batch.update(reference, addFormatVersion(model), { lastUpdateTime });
    } else {
      this.batch.create(reference, model);
    }
    this.hasWrites = true;
  }

  deleteIfUnchanged<Model>(reference: DocumentReference<Model>): void {
    const lastUpdateTime = this.getUpdateTime(reference.path);
    this.batch.delete(
      reference,
      lastUpdateTime ? { lastUpdateTime } : { exists: false },
    );
    this.hasWrites = true;
  }

  /** Resolves to false on a conflict, in which case nothing was written. */
  async tryCommit(): Promise<boolean> {
    try {
      if (this.hasWrites) {
        await this.batch.commit();
      }
      return true;
    } catch (error) {
      if (CONFLICT_STATUSES.includes((error as { code?: unknown }).code)) {
        return false;
      }
      throw error;
    }
  }

  private getUpdateTime(path: string): Timestamp | null {
    const updateTime = this.updateTimes.get(path);
    if (updateTime === undefined) {
      throw new Error(
        `Document ${path} must be read before a conditional write`,
      );
    }
    return updateTime;
  }
}

/** Runs `operation` again after each conflict. If it throws, nothing is written. */
export async function runTransaction<Result>(
  server: Server,
  operation: (transaction: OptimisticTransaction) => Promise<Result>,
): Promise<Result> {
  const { firestore, collections } = server;
  for (let attemptIndex = 0; attemptIndex < MAX_ATTEMPT_COUNT; attemptIndex++) {
    const attempt = await firestore.runTransaction(
      async reader => {
        const transaction = new OptimisticTransaction(
          collections,
          server.getTime(),
          reader,
          firestore.batch(),
        );
        return { transaction, result: await operation(transaction) };
      },
      { readOnly: true },
    );
    if (await attempt.transaction.tryCommit()) {
      return attempt.result;
    }
    const backoffMs = INITIAL_BACKOFF_MS * 2 ** attemptIndex;
    await sleep(Math.random() * Math.min(backoffMs, MAX_BACKOFF_MS));
  }
  throw new Error(`Transaction conflicted ${MAX_ATTEMPT_COUNT} times`);
}
