import { spawn, spawnSync } from 'node:child_process';
import { closeSync, openSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { once } from 'es-toolkit';
import { PROJECT_ID } from './address';
import { NO_METADATA_SERVER } from './environment';

/** Long enough for the CLI's one-time download of the Firestore emulator. */
const START_TIMEOUT_MS = 300_000;
const POLL_INTERVAL_MS = 200;

export interface FirebaseProcess {
  readLog(): string;
  waitUntilReady(): Promise<void>;
  /** Signals the CLI synchronously, and resolves once it has exited. */
  stop(): Promise<void>;
}

export function getLogPath(directory: string): string {
  return path.join(directory, 'emulators.log');
}

export function checkPrerequisites(): void {
  if (spawnSync('/bin/sh', ['-c', 'command -v firebase']).status !== 0) {
    throw new Error(
      'The Firebase CLI is not on PATH: install it with "npm install -g firebase-tools".',
    );
  }
  if (spawnSync('java', ['-version']).status !== 0) {
    throw new Error(
      'Java is not on PATH: install a JDK, which the Firestore emulator needs.',
    );
  }
}

function createCliEnvironment(directory: string, hubPort: number) {
  return {
    ...process.env,
    ...NO_METADATA_SERVER,
    // Isolates the hub's locator file, and hides the developer's login and analytics consent.
    TMPDIR: directory,
    XDG_CONFIG_HOME: directory,
    // Disables the version checks of the CLI and of firebase-functions.
    NO_UPDATE_NOTIFIER: '1',
    npm_config_offline: 'true',
    // The CLI otherwise posts its status to whichever process holds port 40001.
    VSCODE_WEBHOOK_PORT: String(hubPort),
    // Discovers the functions through a file instead of a randomly chosen port.
    FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
    FUNCTIONS_DISCOVERY_TIMEOUT: '120',
    // Each concurrent request needs its own Node process; further requests queue.
    FUNCTIONS_EMULATOR_PARALLEL: '8',
  };
}

function killProcessGroup(groupId: number): void {
  try {
    process.kill(-groupId, 'SIGKILL');
  } catch {
    // The group has no process left.
  }
}

export function spawnFirebase(
  directory: string,
  hubPort: number,
): FirebaseProcess {
  const logPath = getLogPath(directory);
  const logDescriptor = openSync(logPath, 'a');
  // Detached, so that Ctrl-C does not reach it: on a second signal the CLI exits at once
  // and leaves the Firestore emulator running.
  const child = spawn(
    'firebase',
    [
      'emulators:start',
      '--only=auth,firestore,functions',
      `--project=${PROJECT_ID}`,
    ],
    {
      cwd: directory,
      env: createCliEnvironment(directory, hubPort),
      detached: true,
      stdio: ['ignore', logDescriptor, logDescriptor],
    },
  );
  closeSync(logDescriptor);
  const exit = new Promise(resolve => child.once('close', resolve));
  const hasExited = () => child.exitCode !== null || child.signalCode !== null;
  const readLog = () => readFileSync(logPath, 'utf8');

  async function waitUntilReady(): Promise<void> {
    const deadline = Date.now() + START_TIMEOUT_MS;
    while (!readLog().includes('All emulators ready')) {
      if (hasExited() || Date.now() > deadline) {
        throw new Error(`The Firebase emulators did not start: see ${logPath}`);
      }
      await sleep(POLL_INTERVAL_MS);
    }
    if (readLog().includes('Failed to load function definition')) {
      throw new Error(`The Cloud Functions did not load: see ${logPath}`);
    }
  }

  const stop = once(async () => {
    child.kill('SIGTERM');
    await exit;
    // A function worker that was still starting outlives the CLI.
    if (child.pid !== undefined) {
      killProcessGroup(child.pid);
    }
  });

  return { readLog, waitUntilReady, stop };
}
