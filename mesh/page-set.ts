import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';
import { CHUNK_BYTES } from './frame';

const BITS_PER_BYTE = 8;
const MEMBERS_PER_PAGE = CHUNK_BYTES * BITS_PER_BYTE;

export function getPageIndex(memberNumber: number): number {
  return Math.floor((memberNumber - 1) / MEMBERS_PER_PAGE);
}

function getFirstMemberNumber(pageIndex: number, byteIndex: number): number {
  return pageIndex * MEMBERS_PER_PAGE + byteIndex * BITS_PER_BYTE + 1;
}

/** The confirmed members of a round. Bits only turn on, so pages merge by OR. */
export class PageSet {
  private readonly memberNumbers = new Set<number>();
  /** Hexadecimal, by page index. */
  private readonly pages = new Map<number, string>();

  hasMember(memberNumber: number): boolean {
    return this.memberNumbers.has(memberNumber);
  }

  getMemberCount(): number {
    return this.memberNumbers.size;
  }

  addMember(memberNumber: number): void {
    this.memberNumbers.add(memberNumber);
    this.encodePage(getPageIndex(memberNumber));
  }

  getChunk(pageIndex: number): string | undefined {
    return this.pages.get(pageIndex);
  }

  /** Returns true if `page` confirms a member for the first time. */
  addChunk(pageIndex: number, page: string): boolean {
    if (page === this.pages.get(pageIndex)) {
      return false;
    }
    const previousCount = this.memberNumbers.size;
    hexToBytes(page).forEach((byte, byteIndex) => {
      const firstNumber = getFirstMemberNumber(pageIndex, byteIndex);
      for (let bit = 0; bit < BITS_PER_BYTE; bit += 1) {
        if (byte & (1 << bit)) {
          this.memberNumbers.add(firstNumber + bit);
        }
      }
    });
    const hasChanged = this.memberNumbers.size > previousCount;
    if (hasChanged) {
      this.encodePage(pageIndex);
    }
    return hasChanged;
  }

  private encodePage(pageIndex: number): void {
    const bytes = new Uint8Array(CHUNK_BYTES).map((_, byteIndex) => {
      const firstNumber = getFirstMemberNumber(pageIndex, byteIndex);
      let byte = 0;
      for (let bit = 0; bit < BITS_PER_BYTE; bit += 1) {
        byte |= this.memberNumbers.has(firstNumber + bit) ? 1 << bit : 0;
      }
      return byte;
    });
    this.pages.set(pageIndex, bytesToHex(bytes));
  }
}
