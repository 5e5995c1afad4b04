import { randomBytes, randomInt } from 'node:crypto';

export function createRandomHex(byteCount: number): string {
  return randomBytes(byteCount).toString('hex');
}

export function createRandomCode(alphabet: string, length: number): string {
  return Array.from(
    { length },
    () => alphabet[randomInt(alphabet.length)],
  ).join('');
}
