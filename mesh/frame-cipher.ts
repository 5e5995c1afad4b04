import { ecb } from '@noble/ciphers/aes.js';
import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';
import type { MeshGroup } from '../src/device/mesh-transport';
import { DECODE_CACHE_CAPACITY } from './constants';
import { decodeFrame, encodeFrame, FRAME_BYTES, type Frame } from './frame';
import type { ServiceUuid } from './radio';

const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;
const UUID_GROUP_RANGES = [
  [0, 8],
  [8, 12],
  [12, 16],
  [16, 20],
  [20, 32],
];

interface OpenRound {
  groupId: string;
  roundId: string;
}

interface Candidate {
  groupId: string;
  key: Uint8Array;
  openRoundIds: string[];
}

export function formatUuid(bytes: Uint8Array): ServiceUuid {
  const hex = bytesToHex(bytes);
  return UUID_GROUP_RANGES.map(range => hex.slice(...range)).join('-');
}

/** A frame is exactly one block, so ECB is the plain block cipher. */
function createBlockCipher(key: Uint8Array) {
  return ecb(key, { disablePadding: true });
}

/** Converts between frames and service UUIDs under the keys of this phone's groups. */
export class FrameCipher {
  private readonly isIos: boolean;
  private readonly plaintextBuffer = new Uint8Array(FRAME_BYTES);
  private keysByGroupId = new Map<string, Uint8Array>();
  private openRounds: readonly OpenRound[] = [];
  private candidates: readonly Candidate[] = [];
  /** A scanner reports each UUID many times. Null marks a foreign one. */
  private readonly cache = new Map<ServiceUuid, Frame | null>();

  constructor(isIos: boolean) {
    this.isIos = isIos;
  }

  setGroups(groups: readonly MeshGroup[]): void {
    this.keysByGroupId = new Map(
      groups.map(group => [group.groupId, hexToBytes(group.groupKey)]),
    );
    this.updateCandidates();
  }

  setOpenRounds(openRounds: readonly OpenRound[]): void {
    this.openRounds = openRounds;
    this.updateCandidates();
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

  /** Most frames belong to a group with an open round, so those keys are tried first. */
  private updateCandidates(): void {
    this.candidates = [...this.keysByGroupId]
      .map(([groupId, key]) => ({
        groupId,
        key,
        openRoundIds: this.openRounds
          .filter(round => round.groupId === groupId)
          .map(round => round.roundId),
      }))
      .sort(
        (first, second) =>
          second.openRoundIds.length - first.openRoundIds.length,
      );
    this.cache.clear();
  }

  private tryEachKey(ciphertext: Uint8Array): Frame | null {
    for (const { groupId, key, openRoundIds } of this.candidates) {
      createBlockCipher(key).decrypt(ciphertext, this.plaintextBuffer);
      const frame = decodeFrame(this.plaintextBuffer, groupId, openRoundIds);
      if (frame) {
        return frame;
      }
    }
    return null;
  }
}
