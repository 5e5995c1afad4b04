import type { CancelTimer, Clock } from '../src/device/clock';

/** Holds at most one pending callback. */
export class Timer {
  private readonly clock: Clock;
  private cancelPending: CancelTimer | null = null;

  constructor(clock: Clock) {
    this.clock = clock;
  }

  isPending(): boolean {
    return this.cancelPending !== null;
  }

  /** Replaces the pending callback. */
  schedule(callback: () => void, delayMs: number): void {
    this.cancel();
    this.cancelPending = this.clock.setTimer(
      () => {
        this.cancelPending = null;
        callback();
      },
      Math.max(0, delayMs),
    );
  }

  cancel(): void {
    this.cancelPending?.();
    this.cancelPending = null;
  }
}
