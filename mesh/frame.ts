import { bytesToHex, createView, hexToBytes } from '@noble/hashes/utils.js';
import type {
  FrameHeader,
  MeshCall,
  MeshCheckIn,
  MeshStop,
} from '../src/device/mesh-transport';
import { ROUND_ID_BYTES, SESSION_HINT_BYTES } from '../src/domain/ids';
import { RESULT_CHUNK_BYTES } from '../src/domain/mesh/partial-result';
import { PROOF_BYTES, VERSION_HINT_MODULUS } from '../src/domain/mesh/proofs';
import {
  getRoundId,
  ROUND_SECRET_BYTES,
} from '../src/domain/mesh/round-secret';

/** One page of confirmation bits, or one chunk of the sealed result. */
export interface ChunkFrame extends FrameHeader {
  kind: 'page' | 'result';
  roundId: string;
  index: number;
  /** Hexadecimal, `CHUNK_BYTES` long. */
  chunk: string;
}

export type Frame = MeshCall | MeshCheckIn | MeshStop | ChunkFrame;

export const FRAME_BYTES = 16;
export const CHUNK_BYTES = RESULT_CHUNK_BYTES;

/** Stands in for the round id in calls and beacons: "RWv1". A new wire format takes a new tag. */
const PROTOCOL_TAG = '52577631';
const KINDS = ['call', 'checkIn', 'stop', 'page', 'result'] as const;

const LEAD_IS_IOS_BIT = 0b1000_0000;
const KIND_MASK = 0b0111_0000;
const KIND_SHIFT = 4;
const FROM_IOS_BIT = 0b0000_1000;
const LEAD_CAN_SCAN_BIT = 0b0000_0100;
const HOP_COUNT_MASK = 0b0000_0011;

const TAG_OFFSET = 1;
const CALL_OFFSETS = { secret: 5, hint: 11, elapsed: 14, pacing: 15 };
const CHECK_IN_OFFSETS = { number: 5, generation: 7, timestamp: 8 };
const PROOF_OFFSET = 9;
const CHUNK_OFFSETS = { index: 5, chunk: 6 };

/** The pending count travels as a 5-bit logarithm. */
const PENDING_STEPS_PER_DOUBLING = 3;
const MAX_PENDING_STEP = 31;

function encodePacing({ pendingCount, versionHint }: MeshCall): number {
  const exponent = Math.log2(Math.max(1, pendingCount));
  const step = Math.round(exponent * PENDING_STEPS_PER_DOUBLING);
  return Math.min(step, MAX_PENDING_STEP) * VERSION_HINT_MODULUS + versionHint;
}

function decodePacing(pacing: number) {
  const step = Math.floor(pacing / VERSION_HINT_MODULUS);
  return {
    pendingCount: Math.round(2 ** (step / PENDING_STEPS_PER_DOUBLING)),
    versionHint: pacing % VERSION_HINT_MODULUS,
  };
}

/** Returns the plaintext block. docs/mesh.md has the layout. */
export function encodeFrame(frame: Frame, isFromIos: boolean): Uint8Array {
  const bytes = new Uint8Array(FRAME_BYTES);
  const view = createView(bytes);
  const writeHex = (offset: number, hex: string) =>
    bytes.set(hexToBytes(hex), offset);

  const isCall = frame.kind === 'call';
  bytes[0] =
    (isCall && frame.isLeadIos ? LEAD_IS_IOS_BIT : 0) |
    (KINDS.indexOf(frame.kind) << KIND_SHIFT) |
    (isFromIos ? FROM_IOS_BIT : 0) |
    (isCall && frame.canLeadScan ? LEAD_CAN_SCAN_BIT : 0) |
    frame.hopCount;
  writeHex(TAG_OFFSET, isCall ? PROTOCOL_TAG : (frame.roundId ?? PROTOCOL_TAG));

  switch (frame.kind) {
    case 'call':
      writeHex(CALL_OFFSETS.secret, frame.roundSecret);
      writeHex(CALL_OFFSETS.hint, frame.sessionHint);
      view.setUint8(CALL_OFFSETS.elapsed, Math.floor(frame.elapsedMs / 1000));
      view.setUint8(CALL_OFFSETS.pacing, encodePacing(frame));
      break;
    case 'checkIn':
      view.setUint16(CHECK_IN_OFFSETS.number, frame.memberNumber);
      view.setUint8(CHECK_IN_OFFSETS.generation, frame.generation);
      view.setUint8(CHECK_IN_OFFSETS.timestamp, frame.timestamp);
      writeHex(PROOF_OFFSET, frame.proof);
      break;
    case 'stop':
      writeHex(PROOF_OFFSET, frame.proof);
      break;
    case 'page':
    case 'result':
      view.setUint8(CHUNK_OFFSETS.index, frame.index);
      writeHex(CHUNK_OFFSETS.chunk, frame.chunk);
      break;
  }
  return bytes;
}

function decodeBody(
  bytes: Uint8Array,
  groupId: string,
  roundId: string | null,
): Frame | null {
  const view = createView(bytes);
  const readHex = (offset: number, byteCount: number) =>
    bytesToHex(bytes.subarray(offset, offset + byteCount));
  const header = view.getUint8(0);
  const kind = KINDS[(header & KIND_MASK) >> KIND_SHIFT];
  const hopCount = header & HOP_COUNT_MASK;
  const isFromIos = (header & FROM_IOS_BIT) !== 0;

  if (kind === undefined || hopCount === 0) {
    return null;
  }
  if (kind === 'call') {
    const roundSecret = readHex(CALL_OFFSETS.secret, ROUND_SECRET_BYTES);
    return {
      kind,
      groupId,
      roundId: getRoundId(roundSecret),
      hopCount,
      isFromIos,
      roundSecret,
      sessionHint: readHex(CALL_OFFSETS.hint, SESSION_HINT_BYTES),
      elapsedMs: view.getUint8(CALL_OFFSETS.elapsed) * 1000,
      canLeadScan: (header & LEAD_CAN_SCAN_BIT) !== 0,
      isLeadIos: (header & LEAD_IS_IOS_BIT) !== 0,
      ...decodePacing(view.getUint8(CALL_OFFSETS.pacing)),
    };
  }
  const proof = readHex(PROOF_OFFSET, PROOF_BYTES);
  if (kind === 'checkIn') {
    return {
      kind,
      groupId,
      roundId,
      hopCount,
      isFromIos,
      memberNumber: view.getUint16(CHECK_IN_OFFSETS.number),
      generation: view.getUint8(CHECK_IN_OFFSETS.generation),
      timestamp: view.getUint8(CHECK_IN_OFFSETS.timestamp),
      proof,
    };
  }
  if (roundId === null) {
    return null;
  }
  if (kind === 'stop') {
    return { kind, groupId, roundId, hopCount, isFromIos, proof };
  }
  const index = view.getUint8(CHUNK_OFFSETS.index);
  const chunk = readHex(CHUNK_OFFSETS.chunk, CHUNK_BYTES);
  return { kind, groupId, roundId, hopCount, isFromIos, index, chunk };
}

/** Returns null unless the block holds the protocol tag or one of `openRoundIds`. */
export function decodeFrame(
  bytes: Uint8Array,
  groupId: string,
  openRoundIds: readonly string[],
): Frame | null {
  const tag = bytesToHex(
    bytes.subarray(TAG_OFFSET, TAG_OFFSET + ROUND_ID_BYTES),
  );
  if (tag !== PROTOCOL_TAG && !openRoundIds.includes(tag)) {
    return null;
  }
  return decodeBody(bytes, groupId, tag === PROTOCOL_TAG ? null : tag);
}
