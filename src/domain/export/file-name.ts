import { utf8ToBytes } from '@noble/hashes/utils.js';

// Three parts stay under the 255 bytes that file systems allow.
const MAX_PART_BYTES = 80;
// Reserved by Windows, Android or iOS, or special in a file URL.
const RESERVED_CHARACTERS = /[<>:"/\\|?*#%\p{Cc}]/gu;

function sanitizePart(part: string): string {
  const characters = Array.from(
    part.replace(RESERVED_CHARACTERS, ' ').replace(/\s+/g, ' '),
  );
  while (utf8ToBytes(characters.join('')).length > MAX_PART_BYTES) {
    characters.pop();
  }
  return characters.join('').replace(/^[. ]+|[. ]+$/g, '');
}

export function createCsvFileName(parts: readonly string[]): string {
  return `${parts.map(sanitizePart).filter(Boolean).join(' - ')}.csv`;
}
