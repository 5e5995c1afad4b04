import type { AccountKeys, CallableRequest } from '../../../src/domain/api';
import { setMemberships } from '../../../src/domain/group-state';
import { isAdmin, isAttendee } from '../../../src/domain/membership';
import { deriveMemberKey, type GroupKeys } from '../../../src/domain/mesh/keys';
import type { Membership } from '../../../src/domain/models';
import {
  getNextKeyGeneration,
  loadGroupSecrets,
} from '../groups/group-secrets';
import { loadGroupOfMembership } from '../groups/load-group';
import { saveGroup } from '../groups/save-group';
import type { Caller, Server } from '../server';
import type { Account } from '../store/private-models';
import {
  runTransaction,
  type OptimisticTransaction,
} from '../store/transaction';
import {
  loadActiveMemberships,
  requireAccount,
  saveAccount,
} from './account-store';

async function loadGroupKeys(
  transaction: OptimisticTransaction,
  membership: Membership,
  isCountedPhone: boolean,
): Promise<GroupKeys> {
  const { groupId, memberNumber, keyGeneration } = membership;
  const { groupKey, adminSecrets } = await loadGroupSecrets(
    transaction,
    groupId,
  );
  const memberKeys = adminSecrets.map(({ version, key }) => ({
    version,
    key: deriveMemberKey(key, memberNumber, keyGeneration),
  }));
  return {
    groupId,
    groupKey,
    memberNumber,
    generation: keyGeneration,
    secretVersion: adminSecrets[0].version,
    memberKeys: isCountedPhone && isAttendee(membership) ? memberKeys : [],
    adminSecrets: isAdmin(membership) ? adminSecrets : [],
  };
}

/** Records the install as the counted phone, and returns `memberships` as they then are. */
async function enrollPhone(
  transaction: OptimisticTransaction,
  account: Account,
  memberships: Membership[],
  { installId, canScan }: CallableRequest<'fetchKeys'>,
): Promise<Membership[]> {
  const { countedInstallId } = account;
  if (countedInstallId === installId && account.canScan === canScan) {
    return memberships;
  }
  saveAccount(transaction, {
    ...account,
    countedInstallId: installId,
    canScan,
  });
  const isReplacement =
    countedInstallId !== null && countedInstallId !== installId;
  if (!isReplacement && account.canScan === canScan) {
    return memberships;
  }
  return Promise.all(
    memberships.map(async membership => {
      const keyGeneration = isReplacement
        ? getNextKeyGeneration(membership)
        : membership.keyGeneration;
      const enrolled = { ...membership, keyGeneration, canScan };
      const stored = await loadGroupOfMembership(transaction, membership);
      await saveGroup(transaction, stored, setMemberships(stored, [enrolled]));
      return enrolled;
    }),
  );
}

export function handleFetchKeys(
  server: Server,
  { userId }: Caller,
  request: CallableRequest<'fetchKeys'>,
): Promise<AccountKeys> {
  return runTransaction(server, async transaction => {
    const [account, storedMemberships] = await Promise.all([
      requireAccount(transaction, userId),
      loadActiveMemberships(transaction, userId),
    ]);
    const isCountedPhone =
      request.shouldClaim ||
      account.countedInstallId === null ||
      account.countedInstallId === request.installId;
    const memberships = isCountedPhone
      ? await enrollPhone(transaction, account, storedMemberships, request)
      : storedMemberships;
    const groups = await Promise.all(
      memberships.map(membership =>
        loadGroupKeys(transaction, membership, isCountedPhone),
      ),
    );
    return { isCountedPhone, groups };
  });
}
