// Usage: npm run emulators -- [--fixed-ports] [--lan] [--passkey-origin ORIGIN]...
// Keeps the emulators running until Ctrl-C, and prints their addresses as shell exports.

import { parseArgs } from 'node:util';
import { createEnvironment } from './environment';
import { runMain } from './run-main';
import { startEmulators } from './start-emulators';

runMain(async () => {
  const { values } = parseArgs({
    options: {
      'fixed-ports': { type: 'boolean' },
      lan: { type: 'boolean' },
      'passkey-origin': { type: 'string', multiple: true },
    },
  });
  const { address, logPath } = await startEmulators({
    hasFixedPorts: values['fixed-ports'],
    isExposedToLan: values.lan,
    passkeyOrigins: values['passkey-origin'],
  });
  for (const [name, value] of Object.entries(createEnvironment(address))) {
    console.log(`export ${name}=${value}`);
  }
  console.log(`# The emulators are ready; Ctrl-C stops them. Log: ${logPath}`);
});
