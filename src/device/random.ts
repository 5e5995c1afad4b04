/** Cryptographically secure on a phone; seeded in the simulator. */
export type RandomSource = (byteCount: number) => Uint8Array;
