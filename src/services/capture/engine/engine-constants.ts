/** How long after the close a phone stays on the air to spread the result. */
export const RESULT_WINDOW_MS = 60_000;

/** A beacon is accepted if its minute is at most this far from the admin's. */
export const BEACON_TOLERANCE_MINUTES = 5;

/** Memory bounds, since any member can send calls. */
export const MAX_ROUNDS_PER_GROUP = 8;
export const MAX_FINISHED_ROUND_COUNT = 256;
