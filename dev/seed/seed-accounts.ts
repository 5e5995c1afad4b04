import { chunk, keyBy } from 'es-toolkit';
import { createAccount } from '../../functions/src/accounts/account-store';
import { MAX_IN_FILTER_VALUES } from '../../functions/src/groups/load-group';
import { createRandomHex } from '../../functions/src/random';
import type { Server } from '../../functions/src/server';
import { runTransaction } from '../../functions/src/store/transaction';
import { createPeople, type Person } from './people';

export interface SeededAccount extends Person {
  userId: string;
}

/** Reuses the account of an email that already has one. Emails must be in lower case. */
export function seedAccounts(
  server: Server,
  people: Person[],
): Promise<SeededAccount[]> {
  const allEmails = people.map(({ email }) => email);
  return runTransaction(server, async transaction => {
    const pages = await Promise.all(
      chunk(allEmails, MAX_IN_FILTER_VALUES).map(emails =>
        transaction.runQuery(
          server.collections.accounts.where('email', 'in', emails),
        ),
      ),
    );
    const accountsByEmail = keyBy(pages.flat(), ({ email }) => email);
    return people.map(({ email, displayName }) => {
      const { userId } =
        accountsByEmail[email] ??
        createAccount(transaction, email, displayName);
      return { userId, email, displayName };
    });
  });
}

/** Creates `count` accounts whose emails no other call uses. */
export function seedUniqueAccounts(
  server: Server,
  count: number,
): Promise<SeededAccount[]> {
  return seedAccounts(
    server,
    createPeople(count, `${createRandomHex(6)}.test`),
  );
}
