import { setTimeout as sleep } from 'node:timers/promises';
import { setLogLevel } from 'firebase/firestore';
import { readBackendAddress } from '../../../dev/emulators/environment';
import { openGatewayLink } from '../../../dev/network/gateway-link';
import { VirtualClock } from '../../../dev/radio/virtual-clock';
import { connectServer, createSignInGrant } from '../../../dev/seed';
import { createFirebaseBackend } from '../../../src/services/backend/firebase-backend';

const STEP_MS = 20;

/** The Firebase SDK against the emulators. While a test waits, virtual time follows real time. */
export function createEmulatorCloud() {
  // These tests cut connections on purpose, and Firestore logs each cut.
  setLogLevel('silent');
  const address = readBackendAddress();
  const server = connectServer(address);
  return {
    clock: new VirtualClock(Date.now()),
    server,
    createLink: () => openGatewayLink(address),
    createBackend: (phone, device) =>
      createFirebaseBackend(phone.getFirebaseSettings(device)),
    createGrant: ({ userId }) => createSignInGrant(server, userId),
    stepMs: STEP_MS,
    waitForIo: () => sleep(STEP_MS),
    close: () => server.disconnect(),
  };
}
