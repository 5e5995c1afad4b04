import type { GroupChanges } from '../../domain/api';
import { isAdmin } from '../../domain/membership';
import {
  documentsReceived,
  ownMembershipsReceived,
} from '../../redux/slices/cache-slice';
import type { AccountContext } from '../context';

/** Caches a callable's reply durably, ahead of the listeners. */
export async function storeChanges(
  { store, userId, flushCache }: AccountContext,
  changes: GroupChanges,
): Promise<void> {
  const own = changes.memberships.filter(member => member.userId === userId);
  store.dispatch(ownMembershipsReceived(own));
  // An attendee's reply lacks their record, and a close must not arrive without it.
  const sessions = own.some(isAdmin) ? changes.sessions : [];
  store.dispatch(
    documentsReceived({ ...changes, sessions, groupId: changes.group.id }),
  );
  await flushCache();
}
