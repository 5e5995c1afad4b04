import { createView } from '@noble/hashes/utils.js';
import type { RandomSource } from '../src/device/random';

/** Returns a uniform number in [min, max). */
export type RandomRange = (min: number, max: number) => number;

export function createRandomRange(getRandomBytes: RandomSource): RandomRange {
  return (min, max) => {
    const fraction = createView(getRandomBytes(4)).getUint32(0) / 2 ** 32;
    return min + fraction * (max - min);
  };
}

/** A factor with mean 1 that keeps phones' periodic timers from synchronising. */
export function getJitterFactor(getRandomInRange: RandomRange): number {
  return getRandomInRange(0.5, 1.5);
}
