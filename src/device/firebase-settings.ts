import type { FirebaseOptions } from 'firebase/app';
import type { Persistence } from 'firebase/auth';

export interface EmulatorAddress {
  host: string;
  authPort: number;
  firestorePort: number;
  functionsPort: number;
}

export interface FirebaseSettings {
  /** Unique within the process and stable across launches: Auth stores the user under it. */
  appName: string;
  options: FirebaseOptions;
  authPersistence: Persistence;
  emulator?: EmulatorAddress;
}
