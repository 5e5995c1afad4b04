import {
  collection,
  doc,
  onSnapshot,
  query,
  where,
  type DocumentData,
  type Firestore,
} from 'firebase/firestore';
import type { Unsubscribe } from '../../device/subscription';
import type { QueryListener } from './backend';
import type { CollectionName, DocumentQuery, FilterQuery } from './queries';

// Offline, Firestore reports its own empty cache as a snapshot. Only metadata tells them apart.
const SNAPSHOT_OPTIONS = { includeMetadataChanges: true };

export function listenToDocument(
  firestore: Firestore,
  source: DocumentQuery<CollectionName>,
  listener: QueryListener<DocumentData>,
): Unsubscribe {
  return onSnapshot(
    doc(firestore, source.collection, source.documentId),
    SNAPSHOT_OPTIONS,
    snapshot => {
      if (snapshot.metadata.fromCache) {
        listener.onDisconnect?.();
      } else if (!snapshot.metadata.hasPendingWrites) {
        listener.onDocuments(snapshot.exists() ? [snapshot.data()] : []);
      }
    },
    listener.onError,
  );
}

export function listenToQuery(
  firestore: Firestore,
  source: FilterQuery<CollectionName>,
  listener: QueryListener<DocumentData>,
): Unsubscribe {
  const filters = Object.entries(source.equalFields).map(([field, value]) =>
    where(field, '==', value),
  );
  if (source.updatedAfter !== undefined) {
    filters.push(where('updatedAt', '>', source.updatedAfter));
  }
  // A change is reported once, possibly in a snapshot that is not yet complete.
  const undelivered = new Map<string, DocumentData>();
  return onSnapshot(
    query(collection(firestore, source.collection), ...filters),
    SNAPSHOT_OPTIONS,
    snapshot => {
      for (const change of snapshot.docChanges()) {
        if (change.type === 'removed') {
          undelivered.delete(change.doc.id);
        } else {
          undelivered.set(change.doc.id, change.doc.data());
        }
      }
      if (snapshot.metadata.fromCache) {
        listener.onDisconnect?.();
        return;
      }
      const documents = [...undelivered.values()];
      undelivered.clear();
      listener.onDocuments(documents);
    },
    listener.onError,
  );
}
