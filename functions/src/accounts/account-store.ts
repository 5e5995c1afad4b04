import type { Membership } from '../../../src/domain/models';
import { Refusal } from '../../../src/domain/refusal';
import { MAX_GROUPS_PER_USER } from '../../../src/domain/limits';
import { createRandomHex } from '../random';
import type { Collections } from '../store/collections';
import type { Account } from '../store/private-models';
import type { OptimisticTransaction } from '../store/transaction';

/** Differs from RANDOM_ID_BYTES, so that addMember can never name an account's user id. */
const USER_ID_BYTES = 14;

export function createAccount(
  transaction: OptimisticTransaction,
  email: string,
  displayName: string,
): Account {
  const { accounts, users } = transaction.collections;
  const userId = createRandomHex(USER_ID_BYTES);
  const account = {
    userId,
    email,
    countedInstallId: null,
    canScan: true,
    revision: 0,
  };
  transaction.setDocument(accounts.doc(userId), account);
  transaction.setDocument(users.doc(userId), {
    id: userId,
    displayName,
    createdAt: transaction.now,
    pushToken: null,
  });
  return account;
}

/** Never consults Firebase Auth, where another provider can register an unverified email. */
export async function findAccountByEmail(
  transaction: OptimisticTransaction,
  email: string,
): Promise<Account | undefined> {
  const [account] = await transaction.runQuery(
    transaction.collections.accounts.where('email', '==', email),
  );
  return account;
}

/** Refuses the valid ID token of a deleted account or of another Auth provider's user. */
export async function requireAccount(
  transaction: OptimisticTransaction,
  userId: string,
): Promise<Account> {
  const account = await transaction.getDocument(
    transaction.collections.accounts.doc(userId),
  );
  if (!account) {
    throw new Refusal('forbidden', `user ${userId} has no account`);
  }
  return account;
}

/** Also serializes the transaction with the account's joins, renames, claims and deletion. */
export function saveAccount(
  transaction: OptimisticTransaction,
  account: Account,
): void {
  transaction.setIfUnchanged(
    transaction.collections.accounts.doc(account.userId),
    {
      ...account,
      revision: account.revision + 1,
    },
  );
}

export async function loadDisplayName(
  transaction: OptimisticTransaction,
  userId: string,
): Promise<string> {
  const user = await transaction.requireDocument(
    transaction.collections.users.doc(userId),
  );
  return user.displayName;
}

function queryMemberships({ memberships }: Collections, userId: string) {
  return memberships.where('userId', '==', userId);
}

function queryActiveMemberships(collections: Collections, userId: string) {
  return queryMemberships(collections, userId).where('active', '==', true);
}

/** Includes ended memberships. */
export function loadAllMemberships(
  transaction: OptimisticTransaction,
  userId: string,
): Promise<Membership[]> {
  return transaction.runQuery(
    queryMemberships(transaction.collections, userId),
  );
}

export function loadActiveMemberships(
  transaction: OptimisticTransaction,
  userId: string,
): Promise<Membership[]> {
  return transaction.runQuery(
    queryActiveMemberships(transaction.collections, userId),
  );
}

export async function checkGroupLimit(
  transaction: OptimisticTransaction,
  userId: string,
): Promise<void> {
  const groupCount = await transaction.countDocuments(
    queryActiveMemberships(transaction.collections, userId),
  );
  if (groupCount >= MAX_GROUPS_PER_USER) {
    throw new Refusal('groupLimit', `limit is ${MAX_GROUPS_PER_USER}`);
  }
}
