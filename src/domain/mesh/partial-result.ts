import { hexToBytes } from '@noble/hashes/utils.js';
import type { Mark } from '../attendance/mark';
import {
  decodeMark,
  getMarkOffset,
  getSealedLength,
  readMarkCount,
} from './sealed-result';

export const RESULT_CHUNK_BYTES = 10;
const CHUNK_HEX_LENGTH = RESULT_CHUNK_BYTES * 2;

export function isAutomaticAbsent(mark: Mark): boolean {
  return mark.status === 'absent' && mark.source === 'auto';
}

/** Returns hexadecimal chunks; the last is padded with zeros. */
export function splitSealedResult(sealedResult: string): string[] {
  const chunkCount = Math.ceil(sealedResult.length / CHUNK_HEX_LENGTH);
  return Array.from({ length: chunkCount }, (_, index) =>
    sealedResult
      .slice(index * CHUNK_HEX_LENGTH, (index + 1) * CHUNK_HEX_LENGTH)
      .padEnd(CHUNK_HEX_LENGTH, '0'),
  );
}

/** Reassembles a sealed result from chunks that arrive in any order. */
export class PartialResult {
  private readonly chunks = new Map<number, string>();

  /** Returns false, and keeps the earlier chunk, if `index` is already filled. */
  addChunk(index: number, chunk: string): boolean {
    if (this.chunks.has(index)) {
      return false;
    }
    this.chunks.set(index, chunk);
    return true;
  }

  getChunk(index: number): string | undefined {
    return this.chunks.get(index);
  }

  /** Null until the mark has arrived, and for a member past the end of the lead's roster. */
  getMark(memberNumber: number): Mark | null {
    const offset = getMarkOffset(memberNumber);
    const chunk = this.chunks.get(Math.floor(offset / RESULT_CHUNK_BYTES));
    const markByte = hexToBytes(chunk ?? '')[offset % RESULT_CHUNK_BYTES];
    if (markByte === undefined) {
      return null;
    }
    const mark = decodeMark(markByte, memberNumber);
    // Padding also decodes as an automatic absent.
    const mayBePadding =
      isAutomaticAbsent(mark) && memberNumber > (this.getMarkCount() ?? 0);
    return mayBePadding ? null : mark;
  }

  /** Null until every chunk has arrived. The seal is not verified. */
  getSealedResult(): string | null {
    const markCount = this.getMarkCount();
    if (markCount === null) {
      return null;
    }
    const hexLength = getSealedLength(markCount) * 2;
    let sealedResult = '';
    for (let index = 0; sealedResult.length < hexLength; index += 1) {
      const chunk = this.chunks.get(index);
      if (chunk === undefined) {
        return null;
      }
      sealedResult += chunk;
    }
    return sealedResult.slice(0, hexLength);
  }

  private getMarkCount(): number | null {
    const firstChunk = this.chunks.get(0);
    return firstChunk ? readMarkCount(hexToBytes(firstChunk)) : null;
  }
}
