import { mkdtemp, rm } from 'node:fs/promises';
import { constants, tmpdir } from 'node:os';
import path from 'node:path';
import { once } from 'es-toolkit';
import { startMailCatcher } from '../mail/mail-catcher';
import { EMULATOR_HOST, type BackendAddress } from './address';
import { assertNoExternalRequest } from './external-requests';
import {
  checkPrerequisites,
  getLogPath,
  spawnFirebase,
} from './firebase-process';
import { choosePorts } from './ports';
import { writeProject } from './project-directory';
import { DEV_RELYING_PARTY } from './server-settings';
import { warmUpCallables } from './warm-up';

const EXIT_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'] as const;

export interface EmulatorOptions {
  /** Uses the ports in firebase.json instead of free ones. */
  hasFixedPorts?: boolean;
  /** Accepts connections from the local network, which a physical iPhone needs. */
  isExposedToLan?: boolean;
  /** The origins of the pages that use passkeys. Their host must be `localhost`. */
  passkeyOrigins?: string[];
}

export interface RunningEmulators {
  address: BackendAddress;
  logPath: string;
  /** Idempotent. Rejects, after stopping, if a function requested an external URL. */
  stop(): Promise<void>;
}

/** Calls `stop` when this process is signalled or exits. Returns the unsubscribe function. */
function stopOnExit(stop: () => Promise<void>): () => void {
  async function handleSignal(signal: (typeof EXIT_SIGNALS)[number]) {
    await stop().catch((error: Error) => console.error(error.message));
    process.exit(128 + constants.signals[signal]);
  }

  process.on('exit', stop);
  EXIT_SIGNALS.forEach(signal => process.on(signal, handleSignal));
  return () => {
    process.off('exit', stop);
    EXIT_SIGNALS.forEach(signal => process.off(signal, handleSignal));
  };
}

/** Starts Auth, Firestore, Functions and the mail catcher, all with empty data. */
export async function startEmulators({
  hasFixedPorts = false,
  isExposedToLan = false,
  passkeyOrigins = DEV_RELYING_PARTY.origins,
}: EmulatorOptions = {}): Promise<RunningEmulators> {
  checkPrerequisites();
  const ports = await choosePorts(hasFixedPorts);
  const directory = await mkdtemp(path.join(tmpdir(), 'rollwave-'));
  const mailCatcher = await startMailCatcher(EMULATOR_HOST);
  const { smtpUrl, inboxUrl } = mailCatcher;
  try {
    const listenHost = isExposedToLan ? '0.0.0.0' : EMULATOR_HOST;
    await writeProject(directory, {
      listenHost,
      ports,
      smtpUrl,
      passkeyOrigins,
    });
  } catch (error) {
    await mailCatcher.stop();
    throw error;
  }

  const firebase = spawnFirebase(directory, ports.hub);
  const stopProcesses = once(async () => {
    await firebase.stop();
    await mailCatcher.stop();
    removeExitListeners();
  });
  const stop = once(async () => {
    await stopProcesses();
    assertNoExternalRequest(firebase.readLog());
    await rm(directory, { recursive: true, force: true });
  });
  const removeExitListeners = stopOnExit(stop);

  const address: BackendAddress = {
    host: EMULATOR_HOST,
    authPort: ports.auth,
    firestorePort: ports.firestore,
    functionsPort: ports.functions,
    inboxUrl,
  };
  try {
    await firebase.waitUntilReady();
    await warmUpCallables(address);
  } catch (error) {
    // Keeps the directory, because the error refers to the log in it.
    await stopProcesses();
    throw error;
  }
  return { address, logPath: getLogPath(directory), stop };
}
