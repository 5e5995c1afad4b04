import { randomInt } from 'node:crypto';
import { createServer } from 'node:net';
import firebaseConfig from '../../firebase.json';
import { EMULATOR_HOST } from './address';

// Below the ephemeral range, so that no outgoing connection takes a port before it is bound.
const MIN_RANDOM_PORT = 12_000;
const MAX_RANDOM_PORT = 32_000;

export type EmulatorPorts = Awaited<ReturnType<typeof choosePorts>>;

export function isPortFree(port: number): Promise<boolean> {
  return new Promise(resolve => {
    const server = createServer();
    server.once('error', () => resolve(false));
    server.listen(port, EMULATOR_HOST, () => server.close(() => resolve(true)));
  });
}

async function requireFixedPort(
  name: 'auth' | 'firestore' | 'functions',
): Promise<number> {
  const { port } = firebaseConfig.emulators[name];
  if (!(await isPortFree(port))) {
    throw new Error(
      `Port ${port}, which the ${name} emulator needs, is in use: stop the process that holds it.`,
    );
  }
  return port;
}

/** With `hasFixedPorts`, the three that phones connect to come from firebase.json. */
export async function choosePorts(hasFixedPorts: boolean) {
  let candidatePort = randomInt(MIN_RANDOM_PORT, MAX_RANDOM_PORT);

  async function findFreePort(): Promise<number> {
    do {
      candidatePort += 1;
    } while (!(await isPortFree(candidatePort)));
    return candidatePort;
  }

  const choosePublicPort = hasFixedPorts ? requireFixedPort : findFreePort;
  return {
    auth: await choosePublicPort('auth'),
    firestore: await choosePublicPort('firestore'),
    functions: await choosePublicPort('functions'),
    websocket: await findFreePort(),
    hub: await findFreePort(),
    logging: await findFreePort(),
    eventarc: await findFreePort(),
    tasks: await findFreePort(),
  };
}
