import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';
import { ROUND_ID_BYTES } from '../ids';

export const ROUND_SECRET_BYTES = 6;

/** A one-way hash, because the id is stored in the cloud and the secret must not be. */
export function getRoundId(roundSecret: string): string {
  const digest = sha256(hexToBytes(roundSecret));
  return bytesToHex(digest.subarray(0, ROUND_ID_BYTES));
}
