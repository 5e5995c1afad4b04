import type { Unsubscribe } from '../../device/subscription';
import type { QueryListener } from '../backend/backend';
import type {
  CloudQuery,
  CollectionDocuments,
  CollectionName,
} from '../backend/queries';
import type { AccountContext } from '../context';
import { createBackoffTimer } from '../time/backoff-timer';

/** Firestore ends a listener for good on an error, such as a denial during a role change. */
export function listenWithRetry<Name extends CollectionName>(
  { backend, device }: AccountContext,
  createQuery: () => CloudQuery<Name>,
  listener: Omit<QueryListener<CollectionDocuments[Name]>, 'onError'>,
): Unsubscribe {
  const backoff = createBackoffTimer(device.clock);
  let unsubscribe: Unsubscribe;

  function subscribe(): void {
    unsubscribe = backend.listen(createQuery(), {
      ...listener,
      onError: () => backoff.schedule(subscribe),
    });
  }

  subscribe();
  return () => {
    backoff.reset();
    unsubscribe();
  };
}
