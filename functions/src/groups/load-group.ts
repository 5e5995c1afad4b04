import { chunk, keyBy, uniq } from 'es-toolkit';
import type { GroupState } from '../../../src/domain/group-state';
import { getMembershipId } from '../../../src/domain/ids';
import { isAdmin } from '../../../src/domain/membership';
import type { Membership } from '../../../src/domain/models';
import { Refusal } from '../../../src/domain/refusal';
import type { OptimisticTransaction } from '../store/transaction';

/** Firestore's limit on the values of an `in` filter. */
export const MAX_IN_FILTER_VALUES = 30;

/** The part of a group that a transaction has read. */
export interface StoredState extends GroupState {
  /** The `updatedAt` of the group's latest change. */
  updatedAt: number;
}

export function includeMemberships(
  stored: StoredState,
  memberships: Membership[],
): StoredState {
  const membershipsByUserId = keyBy(memberships, ({ userId }) => userId);
  return {
    ...stored,
    memberships: { ...stored.memberships, ...membershipsByUserId },
  };
}

/** Reads the group, its counters and the memberships of `userIds`. */
export async function findGroup(
  transaction: OptimisticTransaction,
  groupId: string,
  userIds: string[],
): Promise<StoredState | undefined> {
  const { collections } = transaction;
  const [group, storedCounters, memberships] = await Promise.all([
    transaction.getDocument(collections.groups.doc(groupId)),
    transaction.getDocument(collections.groupCounters.doc(groupId)),
    transaction.getDocuments(
      uniq(userIds).map(userId =>
        collections.memberships.doc(getMembershipId(groupId, userId)),
      ),
    ),
  ]);
  if (!group || !storedCounters) {
    return undefined;
  }
  const { updatedAt, ...counters } = storedCounters;
  return includeMemberships(
    {
      group,
      counters,
      updatedAt,
      memberships: {},
      sessions: {},
      sheets: {},
      checkIns: {},
    },
    memberships,
  );
}

/** Like `findGroup`, but refuses an unknown `groupId` as it would a stranger. */
export async function loadGroup(
  transaction: OptimisticTransaction,
  groupId: string,
  userIds: string[],
): Promise<StoredState> {
  const stored = await findGroup(transaction, groupId, userIds);
  if (!stored) {
    throw new Refusal('notMember', `caller is not in group ${groupId}`);
  }
  return stored;
}

export async function loadGroupOfMembership(
  transaction: OptimisticTransaction,
  membership: Membership,
): Promise<StoredState> {
  const stored = await loadGroup(transaction, membership.groupId, []);
  return includeMemberships(stored, [membership]);
}

export function requireAdmin(state: GroupState, userId: string): void {
  const membership = state.memberships[userId];
  if (!isAdmin(membership)) {
    const code = membership?.active ? 'notAdmin' : 'notMember';
    throw new Refusal(code, `user ${userId} is not an admin`);
  }
}

function queryRoster(transaction: OptimisticTransaction, groupId: string) {
  return transaction.collections.memberships.where('groupId', '==', groupId);
}

/** Includes ended memberships. */
export function loadRoster(
  transaction: OptimisticTransaction,
  groupId: string,
): Promise<Membership[]> {
  return transaction.runQuery(queryRoster(transaction, groupId));
}

export async function includeAdmins(
  transaction: OptimisticTransaction,
  stored: StoredState,
): Promise<StoredState> {
  const admins = await transaction.runQuery(
    queryRoster(transaction, stored.group.id)
      .where('role', '==', 'admin')
      .where('active', '==', true),
  );
  return includeMemberships(stored, admins);
}

export async function loadMembershipsByNumber(
  transaction: OptimisticTransaction,
  groupId: string,
  memberNumbers: number[],
): Promise<Membership[]> {
  const pages = await Promise.all(
    chunk(uniq(memberNumbers), MAX_IN_FILTER_VALUES).map(numbers =>
      transaction.runQuery(
        queryRoster(transaction, groupId).where('memberNumber', 'in', numbers),
      ),
    ),
  );
  return pages.flat();
}
