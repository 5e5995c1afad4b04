import { deleteApp, FirebaseError, initializeApp } from 'firebase/app';
import {
  connectAuthEmulator,
  initializeAuth,
  onAuthStateChanged,
  signInWithCustomToken,
  signOut,
} from 'firebase/auth';
import {
  connectFirestoreEmulator,
  disableNetwork,
  doc,
  enableNetwork,
  getFirestore,
  updateDoc,
} from 'firebase/firestore';
import {
  connectFunctionsEmulator,
  FunctionsError,
  getFunctions,
  httpsCallable,
} from 'firebase/functions';
import type { FirebaseSettings } from '../../device/firebase-settings';
import {
  refusalDetailsSchema,
  type CallableName,
  type CallableReply,
  type CallableRequest,
} from '../../domain/api';
import { Refusal } from '../../domain/refusal';
import type { Backend } from './backend';
import { listenToDocument, listenToQuery } from './firestore-listener';

/** Offline, Firebase reports codes such as `internal`, so only these two cases are final. */
function rethrowAsRefusal(error: unknown): never {
  if (error instanceof FunctionsError) {
    const details = refusalDetailsSchema.safeParse(error.details);
    if (details.success) {
      throw new Refusal(details.data.refusal, error.message);
    }
  }
  if (error instanceof FirebaseError && error.code === 'permission-denied') {
    throw new Refusal('forbidden', error.message);
  }
  throw error;
}

export function createFirebaseBackend(settings: FirebaseSettings): Backend {
  const app = initializeApp(settings.options, settings.appName);
  const auth = initializeAuth(app, { persistence: settings.authPersistence });
  const firestore = getFirestore(app);
  const functions = getFunctions(app);
  if (settings.emulator) {
    const { host, authPort, firestorePort, functionsPort } = settings.emulator;
    connectAuthEmulator(auth, `http://${host}:${authPort}`, {
      disableWarnings: true,
    });
    connectFirestoreEmulator(firestore, host, firestorePort);
    connectFunctionsEmulator(functions, host, functionsPort);
  }

  return {
    async call<Name extends CallableName>(
      name: Name,
      request: CallableRequest<Name>,
    ) {
      const callable = httpsCallable<unknown, CallableReply<Name>>(
        functions,
        name,
      );
      return (await callable(request).catch(rethrowAsRefusal)).data;
    },
    updateUser: (userId, fields) =>
      updateDoc(doc(firestore, 'users', userId), fields).catch(
        rethrowAsRefusal,
      ),
    listen: (query, listener) =>
      'documentId' in query
        ? listenToDocument(firestore, query, listener)
        : listenToQuery(firestore, query, listener),
    async reconnect() {
      await disableNetwork(firestore);
      await enableNetwork(firestore);
    },
    async signIn(token) {
      await signInWithCustomToken(auth, token);
    },
    signOut: () => signOut(auth),
    onUserChange: handler =>
      onAuthStateChanged(auth, user => handler(user?.uid ?? null)),
    dispose: () => deleteApp(app),
  };
}
