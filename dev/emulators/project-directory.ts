import { execFile } from 'node:child_process';
import { cp, mkdir, symlink, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import firebaseConfig from '../../firebase.json';
import { EMULATOR_HOST } from './address';
import type { EmulatorPorts } from './ports';
import { DEV_HASH_KEY, DEV_RELYING_PARTY } from './server-settings';

const REPOSITORY_ROOT = path.resolve(__dirname, '../..');

export interface ProjectOptions {
  listenHost: string;
  ports: EmulatorPorts;
  smtpUrl: string;
  passkeyOrigins: string[];
}

function createFirebaseConfig({ listenHost: host, ports }: ProjectOptions) {
  return {
    ...firebaseConfig,
    emulators: {
      ...firebaseConfig.emulators,
      auth: { host, port: ports.auth },
      firestore: {
        host,
        port: ports.firestore,
        websocketPort: ports.websocket,
      },
      functions: { host, port: ports.functions },
      hub: { host: EMULATOR_HOST, port: ports.hub },
      logging: { host: EMULATOR_HOST, port: ports.logging },
      eventarc: { host: EMULATOR_HOST, port: ports.eventarc },
      tasks: { host: EMULATOR_HOST, port: ports.tasks },
    },
  };
}

function createFiles(options: ProjectOptions): Record<string, string> {
  return {
    'firebase.json': JSON.stringify(createFirebaseConfig(options)),
    'functions/.env.local': [
      'MAIL_FROM="Rollwave <sign-in@rollwave.test>"',
      `PASSKEY_RP_ID=${DEV_RELYING_PARTY.id}`,
      `PASSKEY_ORIGINS=${options.passkeyOrigins.join(',')}`,
      'COMMAND_MIN_INSTANCES=0',
    ].join('\n'),
    // The emulator asks Secret Manager for any secret that is missing from this file.
    'functions/.secret.local': [
      `SMTP_URL=${options.smtpUrl}`,
      `HASH_KEY=${DEV_HASH_KEY}`,
    ].join('\n'),
    // The CLI downloads its message of the day unless its config holds a recent one.
    'configstore/firebase-tools.json': JSON.stringify({
      motd: { fetched: Date.now() },
    }),
  };
}

/** Fills `directory` with a Firebase project, so that concurrent runs share no file. */
export async function writeProject(
  directory: string,
  options: ProjectOptions,
): Promise<void> {
  for (const [name, content] of Object.entries(createFiles(options))) {
    const filePath = path.join(directory, name);
    await mkdir(path.dirname(filePath), { recursive: true });
    await writeFile(filePath, content);
  }
  const { rules, indexes } = firebaseConfig.firestore;
  for (const name of [rules, indexes, 'functions/package.json']) {
    await cp(path.join(REPOSITORY_ROOT, name), path.join(directory, name));
  }
  await symlink(
    path.join(REPOSITORY_ROOT, 'node_modules'),
    path.join(directory, 'node_modules'),
  );
  const outputDirectory = path.join(directory, 'functions/lib');
  await promisify(execFile)(
    'npm',
    [
      'run',
      'build',
      '--no-update-notifier',
      '--',
      `--outdir=${outputDirectory}`,
    ],
    {
      cwd: path.join(REPOSITORY_ROOT, 'functions'),
    },
  );
}
