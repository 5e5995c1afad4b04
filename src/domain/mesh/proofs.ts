import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import type { VersionedKey } from './keys';

export const PROOF_BYTES = 7;
/** Twice `RETAINED_SECRET_VERSIONS`, so a hint is unambiguous between phones that share a version. */
export const VERSION_HINT_MODULUS = 8;

/** The part of the lead's secret version that a call carries. */
export function getVersionHint(version: number): number {
  return version % VERSION_HINT_MODULUS;
}

/** Returns the lead's version if `keys` has it, and otherwise the newest. */
export function selectKey(
  keys: readonly VersionedKey[],
  versionHint: number,
): VersionedKey | undefined {
  return (
    keys.find(({ version }) => getVersionHint(version) === versionHint) ??
    keys[0]
  );
}

function computeProof(key: string, message: string): string {
  const digest = hmac(sha256, hexToBytes(key), utf8ToBytes(message));
  return bytesToHex(digest.subarray(0, PROOF_BYTES));
}

/** `memberKey` binds the member number and the generation. */
export function computeCheckInProof(
  memberKey: string,
  roundSecret: string,
  roundSecond: number,
): string {
  return computeProof(memberKey, `check-in:${roundSecret}:${roundSecond}`);
}

export function computeBeaconProof(
  memberKey: string,
  epochMinute: number,
): string {
  return computeProof(memberKey, `beacon:${epochMinute}`);
}

export function computeStopProof(
  adminSecret: string,
  roundSecret: string,
): string {
  return computeProof(adminSecret, `stop:${roundSecret}`);
}
