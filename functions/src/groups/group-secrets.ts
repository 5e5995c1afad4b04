import {
  ADMIN_SECRET_BYTES,
  GROUP_KEY_BYTES,
  RETAINED_SECRET_VERSIONS,
  type VersionedKey,
} from '../../../src/domain/mesh/keys';
import { MAX_KEY_GENERATION } from '../../../src/domain/limits';
import type { Group, Membership } from '../../../src/domain/models';
import { Refusal } from '../../../src/domain/refusal';
import { createRandomHex } from '../random';
import type { GroupSecrets } from '../store/private-models';
import type { OptimisticTransaction } from '../store/transaction';

function createAdminSecret(version: number): VersionedKey {
  return { version, key: createRandomHex(ADMIN_SECRET_BYTES) };
}

export function createGroupSecrets(
  transaction: OptimisticTransaction,
  group: Group,
): void {
  transaction.setDocument(transaction.collections.groupSecrets.doc(group.id), {
    groupKey: createRandomHex(GROUP_KEY_BYTES),
    adminSecrets: [createAdminSecret(group.secretVersion)],
  });
}

export function loadGroupSecrets(
  transaction: OptimisticTransaction,
  groupId: string,
): Promise<GroupSecrets> {
  return transaction.requireDocument(
    transaction.collections.groupSecrets.doc(groupId),
  );
}

/** Adds the secret for `group.secretVersion` and drops versions past the retained count. */
export async function addAdminSecret(
  transaction: OptimisticTransaction,
  group: Group,
): Promise<void> {
  const { groupKey, adminSecrets } = await loadGroupSecrets(
    transaction,
    group.id,
  );
  transaction.setDocument(transaction.collections.groupSecrets.doc(group.id), {
    groupKey,
    adminSecrets: [
      createAdminSecret(group.secretVersion),
      ...adminSecrets.slice(0, RETAINED_SECRET_VERSIONS - 1),
    ],
  });
}

export function getNextKeyGeneration({ keyGeneration }: Membership): number {
  if (keyGeneration >= MAX_KEY_GENERATION) {
    throw new Refusal('generationLimit', `limit is ${MAX_KEY_GENERATION}`);
  }
  return keyGeneration + 1;
}
