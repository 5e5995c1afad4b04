import type { SignInGrant } from '../../../src/domain/api';
import { loadDisplayName, requireAccount } from '../accounts/account-store';
import type { Server } from '../server';
import { runTransaction } from '../store/transaction';

/** Firebase Auth creates its user, which holds only the id, when the token is first used. */
export async function createSignInGrant(
  server: Server,
  userId: string,
): Promise<SignInGrant> {
  const profile = await runTransaction(server, async transaction => {
    const { email } = await requireAccount(transaction, userId);
    return { email, displayName: await loadDisplayName(transaction, userId) };
  });
  const token = await server.auth.createCustomToken(userId);
  return { ...profile, userId, token };
}
