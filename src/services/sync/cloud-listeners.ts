import type { Unsubscribe } from '../../device/subscription';
import type { CheckIn, Membership } from '../../domain/models';
import { selectActiveMemberships } from '../../redux/selectors/group-selectors';
import {
  selectAdministeredRounds,
  type LiveRound,
} from '../../redux/selectors/round-selectors';
import {
  documentsReceived,
  ownMembershipsReceived,
  type CursorName,
} from '../../redux/slices/cache-slice';
import {
  cloudCheckInsChanged,
  statusChanged,
} from '../../redux/slices/status-slice';
import { QUERIES, type CollectionName } from '../backend/queries';
import type { AccountContext } from '../context';
import { listenWithRetry } from './listen-with-retry';

/** Reads only what has changed since the cached cursor. */
export function listenFromCursor(
  context: AccountContext,
  groupId: string,
  cursorName: CursorName,
): Unsubscribe {
  const { store, userId } = context;
  const createQuery = () => {
    const cursors = store.getState().cache.groups[groupId]?.cursors;
    return QUERIES[cursorName](groupId, cursors?.[cursorName] ?? 0, userId);
  };
  return listenWithRetry<CollectionName>(context, createQuery, {
    onDocuments: documents =>
      store.dispatch(
        documentsReceived({ groupId, cursorName, [cursorName]: documents }),
      ),
  });
}

function listenToGroup(
  context: AccountContext,
  { groupId, role }: Membership,
): Unsubscribe {
  // Sessions come last, so that a close is not shown before its records.
  const cursorNames: CursorName[] =
    role === 'admin'
      ? ['memberships', 'sheets', 'sessions']
      : ['records', 'sessions'];
  const subscriptions = [
    listenWithRetry(context, () => QUERIES.group(groupId), {
      onDocuments: ([group]) =>
        context.store.dispatch(documentsReceived({ groupId, group })),
    }),
    ...cursorNames.map(name => listenFromCursor(context, groupId, name)),
  ];
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}

function listenToCheckIns(
  context: AccountContext,
  { groupId, sessionId }: LiveRound,
): Unsubscribe {
  const checkInsById = new Map<string, CheckIn>();
  const publishCheckIns = (checkIns: CheckIn[]) =>
    context.store.dispatch(cloudCheckInsChanged({ sessionId, checkIns }));
  const unsubscribe = listenWithRetry(
    context,
    () => QUERIES.checkIns(groupId, sessionId),
    {
      onDocuments(checkIns) {
        checkIns.forEach(checkIn => checkInsById.set(checkIn.id, checkIn));
        publishCheckIns([...checkInsById.values()]);
      },
    },
  );
  return () => {
    unsubscribe();
    publishCheckIns([]);
  };
}

/** This listener always runs, so it also tells whether the server is reachable. */
function listenToOwnMemberships(context: AccountContext): Unsubscribe {
  const { store, userId } = context;
  return listenWithRetry(context, () => QUERIES.ownMemberships(userId), {
    onDocuments(memberships) {
      store.dispatch(ownMembershipsReceived(memberships));
      store.dispatch(statusChanged({ isServerReachable: true }));
    },
    onDisconnect: () =>
      store.dispatch(statusChanged({ isServerReachable: false })),
  });
}

/** Keeps the cache current with everything that the user's roles let them read. */
export function startCloudListeners(context: AccountContext): void {
  const { scope } = context;
  scope.addCleanup(listenToOwnMemberships(context));
  scope.keepOpen(
    selectActiveMemberships,
    ({ groupId, role }) => `${groupId}/${role}`,
    membership => listenToGroup(context, membership),
  );
  scope.keepOpen(
    selectAdministeredRounds,
    ({ sessionId }) => sessionId,
    round => listenToCheckIns(context, round),
  );
}
