import { handleFetchKeys } from '../../../functions/src/accounts/fetch-keys';
import { handleRunCommand } from '../../../functions/src/commands/run-command';
import { handleJoinGroup } from '../../../functions/src/groups/join-group';
import { parseInput } from '../../../functions/src/parse-input';
import { REQUEST_SCHEMAS } from '../../../src/domain/api';
import type { Backend } from '../../../src/services/backend/backend';
import { createEmitter } from '../../../src/services/emitter';

const HANDLERS = {
  fetchKeys: handleFetchKeys,
  joinGroup: handleJoinGroup,
  runCommand: handleRunCommand,
};
const USER_ID_KEY = 'memoryBackendUserId';

const cloneAsJson = value => JSON.parse(JSON.stringify(value));

function convertQuery({ collection, documentId, equalFields, updatedAfter }) {
  const fields = documentId ? { id: documentId } : equalFields;
  const filters = Object.entries(fields).map(([field, value]) => [
    field,
    '==',
    value,
  ]);
  if (updatedAfter !== undefined) {
    filters.push(['updatedAt', '>', updatedAfter]);
  }
  return { collection, filters };
}

/** A Backend that runs the functions' handlers in this process, with latency on the virtual clock. */
export function createMemoryBackend(cloud, phone, device): Backend {
  const getUserId = () => device.storage.getString(USER_ID_KEY) ?? null;

  /** One direction of a request. A stalled link holds it, and an offline link drops it. */
  function transmit(clock) {
    return new Promise<void>((resolve, reject) => {
      function checkLink() {
        const mode = phone.internet.get();
        if (mode === 'stalled') {
          clock.setTimer(checkLink, cloud.getLatencyMs());
        } else if (mode === 'online') {
          resolve();
        } else {
          reject(new Error('The link is offline'));
        }
      }
      clock.setTimer(checkLink, cloud.getLatencyMs());
    });
  }

  async function call(name, request) {
    const caller = { userId: getUserId() };
    // A request in flight reaches the server even if the app is killed.
    await transmit(cloud.clock);
    const outcome = cloud.runExclusively(() =>
      HANDLERS[name](
        cloud.server,
        caller,
        parseInput(REQUEST_SCHEMAS[name], cloneAsJson(request)),
      ),
    );
    await Promise.allSettled([outcome]);
    const serverTime = cloud.server.getTime();
    await transmit(device.clock);
    if (phone.link.consumeDrop(JSON.stringify(request))) {
      throw new Error('The reply was lost');
    }
    return { result: cloneAsJson(await outcome), serverTime };
  }

  // Like Firestore, every listener of a phone gets one consistent snapshot, in order.
  const snapshots = createEmitter();
  let isSnapshotScheduled = false;

  function scheduleSnapshot() {
    if (isSnapshotScheduled) {
      return;
    }
    isSnapshotScheduled = true;
    device.clock.setTimer(() => {
      isSnapshotScheduled = false;
      snapshots.emit(phone.internet.get() === 'online');
    }, cloud.getLatencyMs());
  }

  function listen(query, listener) {
    const delivered = new WeakSet();
    let isCurrent = false;
    scheduleSnapshot();
    return snapshots.subscribe(isOnline => {
      const wasCurrent = isCurrent;
      isCurrent = isOnline;
      const entries = cloud.server.firestore
        .findEntries(convertQuery(query))
        .filter(entry => !delivered.has(entry));
      if (isOnline && (entries.length > 0 || !wasCurrent)) {
        entries.forEach(entry => delivered.add(entry));
        listener.onDocuments(entries.map(({ data }) => cloneAsJson(data)));
      }
    });
  }

  cloud.server.firestore.commits.subscribe(scheduleSnapshot);
  phone.internet.subscribe(scheduleSnapshot);
  return {
    call,
    listen,
    updateUser: () => transmit(device.clock),
    reconnect: async () => {},
    signIn: async userId => device.storage.set(USER_ID_KEY, userId),
    signOut: async () => device.storage.remove(USER_ID_KEY),
    onUserChange: handler =>
      device.clock.setTimer(() => handler(getUserId()), 0),
    dispose: async () => {},
  };
}
