// Usage: exec.ts COMMAND [ARGUMENT...]
// Runs COMMAND with the emulators' addresses in its environment. Starts and stops the
// emulators unless the environment already names running ones.

import { spawn } from 'node:child_process';
import { once } from 'node:events';
import type { BackendAddress } from './address';
import {
  createEnvironment,
  hasBackendAddress,
  readBackendAddress,
} from './environment';
import { runMain } from './run-main';
import { startEmulators } from './start-emulators';

async function runChildProcess(
  command: string,
  commandArguments: string[],
  address: BackendAddress,
): Promise<void> {
  const child = spawn(command, commandArguments, {
    env: { ...process.env, ...createEnvironment(address) },
    stdio: 'inherit',
  });
  process.once('exit', () => child.kill());
  await once(child, 'exit');
  process.exitCode = child.exitCode ?? 1;
}

runMain(async () => {
  const [command, ...commandArguments] = process.argv.slice(2);
  if (!command) {
    throw new Error('Usage: exec.ts COMMAND [ARGUMENT...]');
  }
  const emulators = hasBackendAddress() ? undefined : await startEmulators();
  try {
    const address = emulators?.address ?? readBackendAddress();
    await runChildProcess(command, commandArguments, address);
  } finally {
    await emulators?.stop();
  }
});
