import type { CallableRequest, GroupChanges } from '../../../src/domain/api';
import { Refusal } from '../../../src/domain/refusal';
import { requireAccount, saveAccount } from '../accounts/account-store';
import { checkRateLimits, getJoinGuessLimits } from '../rate-limits';
import type { Caller, Server } from '../server';
import { runTransaction } from '../store/transaction';
import { admitAccount } from './admit-account';
import { getGroupChanges } from './group-changes';
import { loadGroup } from './load-group';
import { saveGroup } from './save-group';

/** Resolves to null for an unknown code, because throwing would discard the counted guess. */
function joinByCode(
  server: Server,
  caller: Caller,
  joinCode: string,
): Promise<GroupChanges | null> {
  const { userId } = caller;
  return runTransaction(server, async transaction => {
    const [account, countWrongGuess, match] = await Promise.all([
      requireAccount(transaction, userId),
      checkRateLimits(server, transaction, getJoinGuessLimits(caller)),
      transaction.getDocument(server.collections.joinCodes.doc(joinCode)),
    ]);
    if (!match) {
      // A correct guess sent in parallel now conflicts, and is checked against the new count.
      saveAccount(transaction, account);
      countWrongGuess();
      return null;
    }
    const stored = await loadGroup(transaction, match.groupId, [userId]);
    if (stored.memberships[userId]?.active) {
      throw new Refusal('alreadyMember', `user ${userId} is a member`);
    }
    const changed = await admitAccount(
      transaction,
      stored,
      account,
      'attendee',
    );
    return getGroupChanges(
      await saveGroup(transaction, stored, changed),
      userId,
    );
  });
}

export async function handleJoinGroup(
  server: Server,
  caller: Caller,
  { joinCode }: CallableRequest<'joinGroup'>,
): Promise<GroupChanges> {
  // A whole class joins at once, and every join writes the group's counters.
  const changes = await server.instanceLock.acquire(`join:${joinCode}`, () =>
    joinByCode(server, caller, joinCode),
  );
  if (!changes) {
    throw new Refusal('unknownJoinCode', `no group has joinCode ${joinCode}`);
  }
  return changes;
}
