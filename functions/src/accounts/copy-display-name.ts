import { setMemberships } from '../../../src/domain/group-state';
import type { Membership } from '../../../src/domain/models';
import { loadGroupOfMembership } from '../groups/load-group';
import { saveGroup } from '../groups/save-group';
import type { Server } from '../server';
import {
  runTransaction,
  type OptimisticTransaction,
} from '../store/transaction';
import {
  loadAllMemberships,
  loadDisplayName,
  saveAccount,
} from './account-store';

async function renameMembership(
  transaction: OptimisticTransaction,
  membership: Membership,
  displayName: string,
): Promise<void> {
  const stored = await loadGroupOfMembership(transaction, membership);
  if (!stored.group.deleted) {
    const renamed = { ...membership, displayName };
    await saveGroup(transaction, stored, setMemberships(stored, [renamed]));
  }
}

/** Reads the current name, because trigger events can arrive late, twice or out of order. */
export function copyDisplayName(server: Server, userId: string): Promise<void> {
  return runTransaction(server, async transaction => {
    const account = await transaction.getDocument(
      server.collections.accounts.doc(userId),
    );
    if (!account) {
      return;
    }
    const [displayName, memberships] = await Promise.all([
      loadDisplayName(transaction, userId),
      loadAllMemberships(transaction, userId),
    ]);
    saveAccount(transaction, account);
    await Promise.all(
      memberships
        .filter(membership => membership.displayName !== displayName)
        .map(membership =>
          renameMembership(transaction, membership, displayName),
        ),
    );
  });
}
