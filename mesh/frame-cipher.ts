import { ecb } from '@noble/ciphers/aes.js';
import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';
import type { MeshGroup } from '../src/device/mesh-transport';
import { DECODE_CACHE_CAPACITY } from './constants';
import { decodeFrame, encodeFrame, type Frame } from './frame';
import type { ServiceUuid } from './radio';

const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

interface OpenRound {
  groupId: string;
  roundId: string;
}

export function formatUuid(bytes: Uint8Array): ServiceUuid {
  return bytesToHex(bytes).replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
}

/** A frame is exactly one block, so ECB is the plain block cipher. */
function createBlockCipher(key: Uint8Array) {
  return ecb(key, { disablePadding: true });
}

/** Converts between frames and service UUIDs under the keys of this phone's groups. */
export class FrameCipher {
  private readonly isIos: boolean;
  private keysByGroupId = new Map<string, Uint8Array>();
  private openRounds: readonly OpenRound[] = [];
  /** A scanner reports each UUID many times. Null marks a foreign one. */
  private readonly cache = new Map<ServiceUuid, Frame | null>();

  constructor(isIos: boolean) {
    this.isIos = isIos;
  }

  setGroups(groups: readonly MeshGroup[]): void {
    this.keysByGroupId = new Map(
      groups.map(group => [group.groupId, hexToBytes(group.groupKey)]),
    );
    this.cache.clear();
  }

  setOpenRounds(openRounds: readonly OpenRound[]): void {
    this.openRounds = openRounds;
    this.cache.clear();
  }

  /** Returns null if this phone has no key for the frame's group. */
  encryptFrame(frame: Frame): ServiceUuid | null {
    const key = this.keysByGroupId.get(frame.groupId);
    if (!key) {
      return null;
    }
    const plaintext = encodeFrame(frame, this.isIos);
    return formatUuid(createBlockCipher(key).encrypt(plaintext));
  }

  /** Returns null for any string that is not a frame of this phone's groups. */
  decryptFrame(uuid: string): Frame | null {
    const cached = this.cache.get(uuid);
    if (cached !== undefined) {
      return cached;
    }
    if (!UUID_PATTERN.test(uuid)) {
      return null;
    }
    if (this.cache.size >= DECODE_CACHE_CAPACITY) {
      this.cache.clear();
    }
    const frame = this.tryEachKey(hexToBytes(uuid.replace(/-/g, '')));
    this.cache.set(uuid, frame);
    return frame;
  }

  private tryEachKey(ciphertext: Uint8Array): Frame | null {
    // Most frames belong to a group with an open round, so those keys come first.
    const groupIds = new Set([
      ...this.openRounds.map(round => round.groupId),
      ...this.keysByGroupId.keys(),
    ]);
    for (const groupId of groupIds) {
      const frame = this.tryGroupKey(ciphertext, groupId);
      if (frame) {
        return frame;
      }
    }
    return null;
  }

  private tryGroupKey(ciphertext: Uint8Array, groupId: string): Frame | null {
    const key = this.keysByGroupId.get(groupId);
    if (!key) {
      return null;
    }
    const openRoundIds = this.openRounds
      .filter(round => round.groupId === groupId)
      .map(round => round.roundId);
    const plaintext = createBlockCipher(key).decrypt(ciphertext);
    return decodeFrame(plaintext, groupId, openRoundIds);
  }
}
