import type { CancelTimer, Clock } from '../../device/clock';

const FIRST_DELAY_MS = 1_000;
const MAX_DELAY_MS = 60_000;

export interface BackoffTimer {
  /** Runs `retry` after a delay that doubles with each call. */
  schedule(retry: () => void): void;
  /** Cancels a pending retry and returns to the first delay. */
  reset(): void;
}

export function createBackoffTimer(clock: Clock): BackoffTimer {
  let delayMs = FIRST_DELAY_MS;
  let cancelTimer: CancelTimer | undefined;
  return {
    schedule(retry) {
      cancelTimer?.();
      cancelTimer = clock.setTimer(retry, delayMs);
      delayMs = Math.min(delayMs * 2, MAX_DELAY_MS);
    },
    reset() {
      cancelTimer?.();
      delayMs = FIRST_DELAY_MS;
    },
  };
}
