import { equalBytes } from '@noble/ciphers/utils.js';
import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import {
  bytesToHex,
  concatBytes,
  createView,
  hexToBytes,
  utf8ToBytes,
} from '@noble/hashes/utils.js';
import type { Mark } from '../attendance/mark';
import { CAPTURE_WINDOW_MS, MAX_MEMBER_NUMBER } from '../limits';
import type { RoundResult } from './round-result';

const FORMAT_VERSION = 1;

/** Byte offsets. Each field ends where the next starts. */
const OFFSETS = {
  version: 0,
  markCount: 1,
  leadNumber: 3,
  startedAtSeconds: 5,
  durationSeconds: 9,
  sessionId: 10,
  roundId: 18,
  seal: 22,
  marks: 30,
} as const;

const MARKS_PER_BYTE = 4;
const PRESENT_BIT = 0b01;
const MANUAL_BIT = 0b10;

export const MAX_SEALED_RESULT_BYTES = getSealedLength(MAX_MEMBER_NUMBER);

export function getSealedLength(markCount: number): number {
  return OFFSETS.marks + Math.ceil(markCount / MARKS_PER_BYTE);
}

/** Needs only the first 3 bytes of a sealed result. */
export function readMarkCount(bytes: Uint8Array): number {
  return createView(bytes).getUint16(OFFSETS.markCount);
}

/** The offset of the byte that holds the mark of `memberNumber`. */
export function getMarkOffset(memberNumber: number): number {
  return OFFSETS.marks + Math.floor((memberNumber - 1) / MARKS_PER_BYTE);
}

function getMarkShift(memberNumber: number): number {
  return ((memberNumber - 1) % MARKS_PER_BYTE) * 2;
}

/** `markByte` is the byte at `getMarkOffset(memberNumber)`. */
export function decodeMark(markByte: number, memberNumber: number): Mark {
  const bits = markByte >> getMarkShift(memberNumber);
  return {
    status: bits & PRESENT_BIT ? 'present' : 'absent',
    source: bits & MANUAL_BIT ? 'manual' : 'auto',
  };
}

function encodeMark(mark: Mark, memberNumber: number): number {
  const bits =
    (mark.status === 'present' ? PRESENT_BIT : 0) |
    (mark.source === 'manual' ? MANUAL_BIT : 0);
  return bits << getMarkShift(memberNumber);
}

function computeSeal(bytes: Uint8Array, adminSecret: string): Uint8Array {
  const message = concatBytes(
    utf8ToBytes('result:'),
    bytes.subarray(0, OFFSETS.seal),
    bytes.subarray(OFFSETS.marks),
  );
  const digest = hmac(sha256, hexToBytes(adminSecret), message);
  return digest.subarray(0, OFFSETS.marks - OFFSETS.seal);
}

/** Returns hexadecimal. `startedAt` is rounded down and `durationMs` up, to whole seconds. */
export function sealResult(result: RoundResult, adminSecret: string): string {
  const bytes = new Uint8Array(getSealedLength(result.marks.length));
  const view = createView(bytes);
  view.setUint8(OFFSETS.version, FORMAT_VERSION);
  view.setUint16(OFFSETS.markCount, result.marks.length);
  view.setUint16(OFFSETS.leadNumber, result.leadNumber);
  view.setUint32(OFFSETS.startedAtSeconds, Math.floor(result.startedAt / 1000));
  view.setUint8(OFFSETS.durationSeconds, Math.ceil(result.durationMs / 1000));
  bytes.set(hexToBytes(result.sessionId), OFFSETS.sessionId);
  bytes.set(hexToBytes(result.roundId), OFFSETS.roundId);
  result.marks.forEach((mark, index) => {
    const offset = getMarkOffset(index + 1);
    view.setUint8(offset, view.getUint8(offset) | encodeMark(mark, index + 1));
  });
  bytes.set(computeSeal(bytes, adminSecret), OFFSETS.seal);
  return bytesToHex(bytes);
}

function decodeWellFormedBytes(sealedResult: string): Uint8Array | null {
  const byteCount = sealedResult.length / 2;
  if (
    !Number.isInteger(byteCount) ||
    byteCount < OFFSETS.marks ||
    byteCount > MAX_SEALED_RESULT_BYTES ||
    !/^[0-9a-f]+$/.test(sealedResult)
  ) {
    return null;
  }
  const bytes = hexToBytes(sealedResult);
  const view = createView(bytes);
  const isWellFormed =
    view.getUint8(OFFSETS.version) === FORMAT_VERSION &&
    view.getUint8(OFFSETS.durationSeconds) * 1000 <= CAPTURE_WINDOW_MS &&
    byteCount === getSealedLength(readMarkCount(bytes));
  return isWellFormed ? bytes : null;
}

/** Does not verify the seal. Returns null if `sealedResult` is malformed. */
export function parseSealedResult(sealedResult: string): RoundResult | null {
  const bytes = decodeWellFormedBytes(sealedResult);
  if (!bytes) {
    return null;
  }
  const view = createView(bytes);
  return {
    sessionId: bytesToHex(bytes.subarray(OFFSETS.sessionId, OFFSETS.roundId)),
    roundId: bytesToHex(bytes.subarray(OFFSETS.roundId, OFFSETS.seal)),
    startedAt: view.getUint32(OFFSETS.startedAtSeconds) * 1000,
    durationMs: view.getUint8(OFFSETS.durationSeconds) * 1000,
    leadNumber: view.getUint16(OFFSETS.leadNumber),
    marks: Array.from({ length: readMarkCount(bytes) }, (_, index) =>
      decodeMark(view.getUint8(getMarkOffset(index + 1)), index + 1),
    ),
  };
}

export function hasValidSeal(
  sealedResult: string,
  adminSecret: string,
): boolean {
  const bytes = decodeWellFormedBytes(sealedResult);
  return (
    bytes !== null &&
    equalBytes(
      bytes.subarray(OFFSETS.seal, OFFSETS.marks),
      computeSeal(bytes, adminSecret),
    )
  );
}
