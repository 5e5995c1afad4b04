import { EMULATOR_HOST, PROJECT_ID, type BackendAddress } from './address';

/** Stops Google's auth library from probing the cloud metadata address. */
export const NO_METADATA_SERVER = { METADATA_SERVER_DETECTION: 'none' };

/** The variables that point firebase-admin and `readBackendAddress` at the emulators. */
export function createEnvironment(
  address: BackendAddress,
): Record<string, string> {
  return {
    ...NO_METADATA_SERVER,
    GCLOUD_PROJECT: PROJECT_ID,
    FIREBASE_AUTH_EMULATOR_HOST: `${address.host}:${address.authPort}`,
    FIRESTORE_EMULATOR_HOST: `${address.host}:${address.firestorePort}`,
    FUNCTIONS_EMULATOR_HOST: `${address.host}:${address.functionsPort}`,
    MAIL_INBOX_URL: address.inboxUrl,
  };
}

export function hasBackendAddress(): boolean {
  return Boolean(process.env.FUNCTIONS_EMULATOR_HOST);
}

function readVariable(name: string): string {
  const value = process.env[name];
  if (!value) {
    throw new Error(
      `${name} is not set: use "npm run test:emulator", or export the variables that "npm run emulators" prints`,
    );
  }
  return value;
}

function readPort(name: string): number {
  return Number(readVariable(name).split(':').at(-1));
}

export function readBackendAddress(): BackendAddress {
  return {
    host: EMULATOR_HOST,
    authPort: readPort('FIREBASE_AUTH_EMULATOR_HOST'),
    firestorePort: readPort('FIRESTORE_EMULATOR_HOST'),
    functionsPort: readPort('FUNCTIONS_EMULATOR_HOST'),
    inboxUrl: readVariable('MAIL_INBOX_URL'),
  };
}
