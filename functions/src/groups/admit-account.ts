import { admitMember } from '../../../src/domain/commands/member-commands';
import type { GroupState } from '../../../src/domain/group-state';
import { changeRole, createMembership } from '../../../src/domain/membership';
import type { Membership, Role } from '../../../src/domain/models';
import {
  checkGroupLimit,
  loadDisplayName,
  saveAccount,
} from '../accounts/account-store';
import type { Account } from '../store/private-models';
import type { OptimisticTransaction } from '../store/transaction';
import { getNextKeyGeneration } from './group-secrets';

/** The new generation invalidates the old key without showing as a new phone. */
function restoreMembership(
  ended: Membership,
  role: Role,
  now: number,
): Membership {
  const keyGeneration = getNextKeyGeneration(ended);
  return {
    ...changeRole(ended, role, now),
    keyGeneration,
    countedGeneration: keyGeneration,
  };
}

/** Adds `account` to `state` as a new or returning member, within the limits of both. */
export async function admitAccount(
  transaction: OptimisticTransaction,
  state: GroupState,
  account: Account,
  role: Role,
): Promise<GroupState> {
  const { userId, canScan } = account;
  const [displayName] = await Promise.all([
    loadDisplayName(transaction, userId),
    checkGroupLimit(transaction, userId),
  ]);
  const ended = state.memberships[userId];
  const membership = ended
    ? restoreMembership(ended, role, transaction.now)
    : createMembership({
        groupId: state.group.id,
        userId,
        role,
        displayName,
        kind: 'account',
        joinedAt: transaction.now,
        memberNumber: state.counters.lastMemberNumber + 1,
      });
  saveAccount(transaction, account);
  return admitMember(state, { ...membership, displayName, canScan });
}
