import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';

export const GROUP_KEY_BYTES = 16;
export const ADMIN_SECRET_BYTES = 32;
/** How many versions of the admin secret the server hands out and phones keep. */
export const RETAINED_SECRET_VERSIONS = 4;

export interface VersionedKey {
  /** The version of the admin secret: starts at 1 and rises when an admin loses the role. */
  version: number;
  /** Hexadecimal. */
  key: string;
}

/** What one member's phone holds for one group. Both lists are newest first. */
export interface GroupKeys {
  groupId: string;
  /** Hexadecimal AES-128 key that all members share. */
  groupKey: string;
  memberNumber: number;
  generation: number;
  secretVersion: number;
  /** Empty for an admin, and on a phone that is not the account's counted phone. */
  memberKeys: VersionedKey[];
  /** Empty for an attendee. */
  adminSecrets: VersionedKey[];
}

export function deriveMemberKey(
  adminSecret: string,
  memberNumber: number,
  generation: number,
): string {
  const label = utf8ToBytes(`member:${memberNumber}:${generation}`);
  return bytesToHex(hmac(sha256, hexToBytes(adminSecret), label));
}
