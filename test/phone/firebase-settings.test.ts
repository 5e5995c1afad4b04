import { deleteApp, initializeApp } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';
import Config from 'react-native-config';

import { emulators } from '../../firebase.json';
import { getFirebaseSettings } from '../../native/firebase-settings';
import { createMemoryStorage } from './support/fakes';

beforeEach(() => {
  global.__DEV__ = true;
  Object.keys(Config).forEach(name => delete Config[name]);
});

test('a debug build without settings uses the emulators of firebase.json', () => {
  expect(getFirebaseSettings(createMemoryStorage())).toMatchObject({
    options: { projectId: 'demo-rollwave' },
    emulator: {
      host: '127.0.0.1',
      authPort: emulators.auth.port,
      firestorePort: emulators.firestore.port,
      functionsPort: emulators.functions.port,
    },
  });
});

test('FIREBASE_EMULATOR_HOST overrides the emulator host', () => {
  Config.FIREBASE_EMULATOR_HOST = '192.0.2.1';

  expect(getFirebaseSettings(createMemoryStorage()).emulator.host).toBe(
    '192.0.2.1',
  );
});

test('a release build without settings has none', () => {
  global.__DEV__ = false;

  expect(getFirebaseSettings(createMemoryStorage())).toBeNull();
});

test('incomplete settings do not fall back to the emulators', () => {
  Config.FIREBASE_PROJECT_ID = 'demo-school';

  expect(getFirebaseSettings(createMemoryStorage())).toBeNull();
});

test('complete settings select that project', () => {
  Config.FIREBASE_API_KEY = 'key ';
  Config.FIREBASE_PROJECT_ID = 'demo-school';

  const settings = getFirebaseSettings(createMemoryStorage());

  expect(settings.options).toEqual({ apiKey: 'key', projectId: 'demo-school' });
  expect(settings.emulator).toBeUndefined();
});

test('Auth restores the stored user while offline', async () => {
  // Auth leaves its request timeout pending after a failed request.
  jest.useFakeTimers();
  const storage = createMemoryStorage();
  const { appName, options, authPersistence } = getFirebaseSettings(storage);
  const storedUser = {
    uid: 'user-1',
    emailVerified: false,
    isAnonymous: false,
    stsTokenManager: { refreshToken: 'refresh-token' },
  };
  storage.set(
    `firebase:authUser:${options.apiKey}:${appName}`,
    JSON.stringify(storedUser),
  );

  const app = initializeApp(options, appName);
  const auth = initializeAuth(app, { persistence: authPersistence });
  await auth.authStateReady();

  expect(auth.currentUser?.uid).toBe('user-1');
  await deleteApp(app);
});
