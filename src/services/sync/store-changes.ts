import type { GroupChanges } from '../../domain/api';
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
  store.dispatch(documentsReceived({ ...changes, groupId: changes.group.id }));
  await flushCache();
}
