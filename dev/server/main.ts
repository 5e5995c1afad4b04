// Usage: npm run dev -- [--free-ports] [--production]
// Runs the emulators and serves the room until Ctrl-C.

import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';
import type { InlineConfig } from 'vite';
import { isPortFree } from '../emulators/ports';
import { startEmulators } from '../emulators/start-emulators';
import { createApiPlugin } from './api-plugin';
import { createRoomApi } from './room-api';
import { createViteConfig } from './vite-config';

const DEFAULT_PORT = 5173;
const FREE_PORT_RANGE_SIZE = 800;

async function chooseRoomPort(hasFreePorts: boolean): Promise<number> {
  if (!hasFreePorts) {
    if (!(await isPortFree(DEFAULT_PORT))) {
      throw new Error(
        `Port ${DEFAULT_PORT}, which the room needs, is in use: stop the process that holds it, or run "npm run dev -- --free-ports".`,
      );
    }
    return DEFAULT_PORT;
  }
  let port: number;
  do {
    port = DEFAULT_PORT + Math.ceil(Math.random() * FREE_PORT_RANGE_SIZE);
  } while (!(await isPortFree(port)));
  return port;
}

function createOutputDirectory(): string {
  const directory = mkdtempSync(path.join(tmpdir(), 'rollwave-room-'));
  process.once('exit', () =>
    rmSync(directory, { recursive: true, force: true }),
  );
  return directory;
}

/** Resolves to the development server, or to undefined for a production build. */
async function servePages(config: InlineConfig, isProduction: boolean) {
  const vite = await import('vite');
  if (isProduction) {
    await vite.build(config);
    await vite.preview(config);
    return undefined;
  }
  return (await vite.createServer(config)).listen();
}

async function startRoom(): Promise<void> {
  const { values } = parseArgs({
    options: {
      'free-ports': { type: 'boolean', default: false },
      production: { type: 'boolean', default: false },
    },
  });
  const { 'free-ports': hasFreePorts, production: isProduction } = values;
  const port = await chooseRoomPort(hasFreePorts);
  // WebAuthn accepts localhost as a relying party, but no IP address.
  const roomUrl = `http://localhost:${port}`;
  const { default: createReactPlugin } = await import('@vitejs/plugin-react');

  console.log('Starting the Firebase emulators, which takes about 30 seconds…');
  const pendingApi = startEmulators({
    hasFixedPorts: !hasFreePorts,
    passkeyOrigins: [roomUrl],
  }).then(createRoomApi);
  const config = createViteConfig({
    port,
    isProduction,
    outputDirectory: createOutputDirectory(),
    plugins: [createReactPlugin(), createApiPlugin(pendingApi)],
  });
  const [developmentServer] = await Promise.all([
    servePages(config, isProduction),
    pendingApi,
  ]);
  console.log(`The room is ready at ${roomUrl} (Ctrl-C stops everything)`);
  developmentServer?.openBrowser();
}

startRoom().catch((error: Error) => {
  console.error(error.message);
  // Whichever of Vite and the emulators did start would keep the process alive.
  process.exit(1);
});
