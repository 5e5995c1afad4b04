import type { RandomSource } from '../../src/device/random';

/** Returns a uniform number in [0, 1). */
export type RandomFraction = () => number;

/** SplitMix32. Repeatable from `seed`, and not secure. */
export function createSeededFraction(seed: number): RandomFraction {
  let state = Math.imul(seed, 0x85ebca6b);
  return () => {
    state = (state + 0x9e3779b9) | 0;
    let mixed = Math.imul(state ^ (state >>> 16), 0x21f0aaad);
    mixed = Math.imul(mixed ^ (mixed >>> 15), 0x735a2d97);
    return ((mixed ^ (mixed >>> 15)) >>> 0) / 2 ** 32;
  };
}

export function createSeededRandom(seed: number): RandomSource {
  const getFraction = createSeededFraction(seed);
  return byteCount => new Uint8Array(byteCount).map(() => getFraction() * 256);
}
