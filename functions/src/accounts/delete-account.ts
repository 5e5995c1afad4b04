import { applyRoleChange } from '../../../src/domain/commands/member-commands';
import { setMemberships } from '../../../src/domain/group-state';
import { isAdmin } from '../../../src/domain/membership';
import type { Membership } from '../../../src/domain/models';
import { includeAdmins, loadGroupOfMembership } from '../groups/load-group';
import { saveGroup } from '../groups/save-group';
import type { Caller, Server } from '../server';
import { getCodeReference } from '../sign-in/email-codes';
import { getPasskeyReference, loadPasskeys } from '../sign-in/passkey-store';
import {
  runTransaction,
  type OptimisticTransaction,
} from '../store/transaction';
import { loadAllMemberships } from './account-store';

/** Throws a `lastAdmin` Refusal if the group would be left without an admin. */
async function anonymizeMembership(
  transaction: OptimisticTransaction,
  membership: Membership,
): Promise<void> {
  const { userId } = membership;
  const base = await loadGroupOfMembership(transaction, membership);
  const stored = isAdmin(membership)
    ? await includeAdmins(transaction, base)
    : base;
  const ended = membership.active
    ? applyRoleChange(stored, userId, null, {
        actorId: userId,
        now: transaction.now,
      })
    : stored;
  const anonymized: Membership = {
    ...(ended.memberships[userId] ?? membership),
    kind: 'deletedAccount',
    displayName: '',
  };
  await saveGroup(transaction, stored, setMemberships(ended, [anonymized]));
}

function deleteAccountDocuments(server: Server, userId: string): Promise<void> {
  const { accounts, users } = server.collections;
  return runTransaction(server, async transaction => {
    const account = await transaction.getDocument(accounts.doc(userId));
    if (!account) {
      return;
    }
    const [memberships, passkeys] = await Promise.all([
      loadAllMemberships(transaction, userId),
      loadPasskeys(transaction, userId),
    ]);
    transaction.deleteIfUnchanged(accounts.doc(userId));
    transaction.deleteDocument(users.doc(userId));
    transaction.deleteDocument(getCodeReference(server, account.email));
    for (const { credentialId } of passkeys) {
      transaction.deleteDocument(getPasskeyReference(server, credentialId));
    }
    await Promise.all(
      memberships.map(membership =>
        anonymizeMembership(transaction, membership),
      ),
    );
  });
}

/** Idempotent, so a repeat completes a deletion that stopped before the Auth user. */
export async function handleDeleteAccount(
  server: Server,
  { userId }: Caller,
): Promise<null> {
  await deleteAccountDocuments(server, userId);
  try {
    await server.auth.deleteUser(userId);
  } catch (error) {
    if ((error as { code?: unknown }).code !== 'auth/user-not-found') {
      throw error;
    }
  }
  return null;
}
