import { setImmediate as flushTasks } from 'node:timers/promises';
import AsyncLock from 'async-lock';
import {
  createSeededFraction,
  createSeededRandom,
} from '../../../dev/radio/seeded-random';
import { VirtualClock } from '../../../dev/radio/virtual-clock';
import { createCollections } from '../../../functions/src/store/collections';
import { createMemoryBackend } from './memory-backend';
import { MemoryFirestore } from './memory-firestore';

const MIN_LATENCY_MS = 20;
const MAX_LATENCY_MS = 300;

function createLink() {
  let dropFilter = null;
  return {
    setMode: async () => {},
    close: async () => {},
    dropNextReply: async requestText => {
      dropFilter = requestText;
    },
    consumeDrop(requestText) {
      const shouldDrop =
        dropFilter !== null && requestText.includes(dropFilter);
      if (shouldDrop) {
        dropFilter = null;
      }
      return shouldDrop;
    },
  };
}

/** The real command handlers over an in-memory database, all on virtual time. */
export function createMemoryCloud(seed = 1) {
  const clock = new VirtualClock();
  const firestore = new MemoryFirestore();
  const instanceLock = new AsyncLock();
  const getFraction = createSeededFraction(seed);
  let phoneCount = 0;
  const cloud = {
    clock,
    server: {
      firestore,
      instanceLock,
      collections: createCollections(firestore),
      computeHash: text => text,
      getTime: () => clock.getWallTime(),
    },
    getLatencyMs: () =>
      MIN_LATENCY_MS + getFraction() * (MAX_LATENCY_MS - MIN_LATENCY_MS),
    createRandom: () => createSeededRandom(seed + phoneCount++),
    runExclusively: handler => instanceLock.acquire('request', handler),
    createLink: async () => createLink(),
    createBackend: (phone, device) => createMemoryBackend(cloud, phone, device),
    createGrant: async account => ({ ...account, token: account.userId }),
    stepMs: 100,
    waitForIo: () => flushTasks(),
    close: async () => {},
  };
  return cloud;
}
