import { randomUUID } from 'node:crypto';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import type { Mail } from '../../functions/src/mailer';
import { createServer, type Server } from '../../functions/src/server';
import { PROJECT_ID, type BackendAddress } from '../emulators/address';
import { createEnvironment } from '../emulators/environment';
import { DEV_HASH_KEY, DEV_RELYING_PARTY } from '../emulators/server-settings';

/** Runs the Cloud Functions' own code in this process, on the emulators' data. */
export interface EmulatorServer extends Server {
  /** The mail of handlers called in this process, oldest first. */
  sentMail: Mail[];
  disconnect(): Promise<void>;
}

export function connectServer(address: BackendAddress): EmulatorServer {
  // firebase-admin takes emulator addresses only from the environment.
  Object.assign(process.env, createEnvironment(address));
  const app = initializeApp({ projectId: PROJECT_ID }, randomUUID());
  const sentMail: Mail[] = [];
  const server = createServer(app, {
    hashKey: DEV_HASH_KEY,
    relyingParty: DEV_RELYING_PARTY,
    mailer: {
      async sendMail(mail) {
        sentMail.push(mail);
      },
    },
  });
  return {
    ...server,
    sentMail,
    async disconnect() {
      await server.firestore.terminate();
      await deleteApp(app);
    },
  };
}
