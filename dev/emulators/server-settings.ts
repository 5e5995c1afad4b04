import type { RelyingParty } from '../../functions/src/server';

export const DEV_HASH_KEY = 'emulator-hash-key';

export const DEV_RELYING_PARTY: RelyingParty = {
  id: 'localhost',
  origins: ['http://localhost:5173'],
};
