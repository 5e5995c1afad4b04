import { mapValues } from 'es-toolkit';
import type { CollectionReference } from 'firebase-admin/firestore';
import type { GroupState } from '../../../src/domain/group-state';
import type { GroupDocument } from '../../../src/domain/models';
import type { OptimisticTransaction } from '../store/transaction';
import { addAdminSecret } from './group-secrets';
import type { StoredState } from './load-group';
import { getRecordChanges } from './record-changes';

/**
 * Writes the documents of `changed` whose reference differs from `stored`, and returns the
 * state as written. The conditional write of the counters serializes a group's changes.
 */
export async function saveGroup(
  transaction: OptimisticTransaction,
  stored: StoredState,
  changed: GroupState,
): Promise<StoredState> {
  const { collections, now } = transaction;
  const { group, counters } = changed;
  const updatedAt = Math.max(now, stored.updatedAt + 1);

  function saveDocument<Model extends GroupDocument>(
    collection: CollectionReference<Model>,
    storedModel: Model | undefined,
    model: Model,
  ): Model {
    if (model === storedModel) {
      return model;
    }
    const savedModel = { ...model, updatedAt };
    transaction.setDocument(collection.doc(model.id), savedModel);
    return savedModel;
  }

  function saveDocuments<Model extends GroupDocument>(
    collection: CollectionReference<Model>,
    storedModels: Record<string, Model> | undefined,
    models: Record<string, Model>,
  ): Record<string, Model> {
    return mapValues(models, (model, key) =>
      saveDocument(collection, storedModels?.[key], model),
    );
  }

  transaction.setIfUnchanged(collections.groupCounters.doc(group.id), {
    ...counters,
    updatedAt,
  });
  const saved: StoredState = {
    counters,
    updatedAt,
    group: saveDocument(collections.groups, stored.group, group),
    memberships: saveDocuments(
      collections.memberships,
      stored.memberships,
      changed.memberships,
    ),
    sessions: saveDocuments(
      collections.sessions,
      stored.sessions,
      changed.sessions,
    ),
    sheets: saveDocuments(
      collections.attendanceSheets,
      stored.sheets,
      changed.sheets,
    ),
    checkIns: mapValues(changed.checkIns, (checkIns, sessionId) =>
      saveDocuments(collections.checkIns, stored.checkIns[sessionId], checkIns),
    ),
  };
  for (const { previous, record } of getRecordChanges(stored, saved)) {
    saveDocument(collections.attendanceRecords, previous, record);
  }
  if (group.secretVersion > stored.group.secretVersion) {
    await addAdminSecret(transaction, group);
  }
  return saved;
}
