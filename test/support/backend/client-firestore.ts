import { deleteApp, getApps, initializeApp } from 'firebase/app';
import {
  connectFirestoreEmulator,
  getFirestore,
  setLogLevel,
  type Firestore,
} from 'firebase/firestore';
import { FIREBASE_OPTIONS } from '../../../dev/emulators/address';
import { readBackendAddress } from '../../../dev/emulators/environment';
import { createRandomId } from './fixtures';

/** A client that firestore.rules applies to; signed out if `userId` is undefined. */
export function connectClient(userId: string | undefined): Firestore {
  // The SDK logs every denied write, which these tests cause on purpose.
  setLogLevel('silent');
  const { host, firestorePort } = readBackendAddress();
  const firestore = getFirestore(
    initializeApp(FIREBASE_OPTIONS, createRandomId()),
  );
  connectFirestoreEmulator(firestore, host, firestorePort, {
    mockUserToken: userId && { sub: userId },
  });
  return firestore;
}

export async function disconnectClients(): Promise<void> {
  await Promise.all(getApps().map(deleteApp));
}

/** Rejects on any failure other than a denial by the rules. */
export async function isAllowed(request: Promise<unknown>): Promise<boolean> {
  try {
    await request;
    return true;
  } catch (error) {
    if ((error as { code?: string }).code === 'permission-denied') {
      return false;
    }
    throw error;
  }
}
