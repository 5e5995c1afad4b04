import type { Backend } from '../../../src/services/backend/backend';
import type { CollectionName } from '../../../src/services/backend/queries';

/** Records what the listeners of one launch receive from Firestore. */
export class ReadRecorder {
  /** Omits a collection from which no document has arrived. */
  readonly documentCounts: Partial<Record<CollectionName, number>> = {};
  /** Firestore bills a listener's first snapshot as one read even if it is empty. */
  billedReadCount = 0;
  /** Listeners that have not received their first snapshot. */
  pendingListenerCount = 0;

  wrapBackend(backend: Backend): Backend {
    return {
      ...backend,
      listen: (query, listener) => {
        let isFirstSnapshot = true;
        this.pendingListenerCount += 1;
        return backend.listen(query, {
          ...listener,
          onDocuments: documents => {
            this.recordSnapshot(
              query.collection,
              documents.length,
              isFirstSnapshot,
            );
            isFirstSnapshot = false;
            listener.onDocuments(documents);
          },
        });
      },
    };
  }

  private recordSnapshot(
    collection: CollectionName,
    documentCount: number,
    isFirstSnapshot: boolean,
  ): void {
    if (documentCount > 0) {
      this.documentCounts[collection] =
        (this.documentCounts[collection] ?? 0) + documentCount;
    }
    if (isFirstSnapshot) {
      this.pendingListenerCount -= 1;
    }
    this.billedReadCount += Math.max(documentCount, isFirstSnapshot ? 1 : 0);
  }
}
