import type { EmulatorAddress } from '../../src/device/firebase-settings';

// Runs in Node and in a browser.

export const EMULATOR_HOST = '127.0.0.1';
/** The `demo-` prefix keeps the Firebase CLI from contacting a real project. */
export const PROJECT_ID = 'demo-rollwave';
export const FIREBASE_OPTIONS = { projectId: PROJECT_ID, apiKey: 'emulator' };

export interface BackendAddress extends EmulatorAddress {
  inboxUrl: string;
}

export function getCallableUrl(
  { host, functionsPort }: EmulatorAddress,
  name: string,
): string {
  return `http://${host}:${functionsPort}/${PROJECT_ID}/us-central1/${name}`;
}

/** `method` is a method of the Auth REST API, such as `signUp`. */
export function getAuthUrl(
  { host, authPort }: EmulatorAddress,
  method: string,
): string {
  return `http://${host}:${authPort}/identitytoolkit.googleapis.com/v1/accounts:${method}?key=${FIREBASE_OPTIONS.apiKey}`;
}
