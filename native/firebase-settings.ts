import { getReactNativePersistence, type Persistence } from 'firebase/auth';
import Config from 'react-native-config';

import type { FirebaseSettings } from '../src/device/firebase-settings';
import type { KeyValueStorage } from '../src/device/storage';

type FirebaseTarget = Pick<FirebaseSettings, 'options' | 'emulator'>;

function createAuthPersistence(storage: KeyValueStorage): Persistence {
  return getReactNativePersistence({
    getItem: async key => storage.getString(key) ?? null,
    setItem: async (key, value) => storage.set(key, value),
    removeItem: async key => storage.remove(key),
  });
}

function getFirebaseTarget(): FirebaseTarget | null {
  const apiKey = Config.FIREBASE_API_KEY?.trim();
  const projectId = Config.FIREBASE_PROJECT_ID?.trim();
  if (apiKey && projectId) {
    return { options: { apiKey, projectId } };
  }
  // Metro removes this branch from release bundles.
  if (__DEV__ && !apiKey && !projectId) {
    return {
      options: { apiKey: 'demo-api-key', projectId: 'demo-rollwave' },
      emulator: {
        // Android reaches the computer's loopback through `adb reverse`.
        host: Config.FIREBASE_EMULATOR_HOST?.trim() || '127.0.0.1',
        authPort: 9099,
        firestorePort: 8080,
        functionsPort: 5001,
      },
    };
  }
  return null;
}

export function getFirebaseSettings(
  storage: KeyValueStorage,
): FirebaseSettings | null {
  const target = getFirebaseTarget();
  if (!target) {
    return null;
  }
  return {
    ...target,
    appName: 'rollwave',
    authPersistence: createAuthPersistence(storage),
  };
}
