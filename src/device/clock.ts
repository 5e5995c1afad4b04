export type CancelTimer = () => void;

export interface Clock {
  /** Epoch milliseconds as the user has set them. May be wrong and may jump. */
  getWallTime(): number;
  /** Milliseconds since an arbitrary origin. Never jumps and counts through sleep. */
  getMonotonicTime(): number;
  /** Equal across two launches only if their monotonic times share an origin. */
  getBootId(): string;
  /** Runs `callback` once after `delayMs` of monotonic time, or later if suspended. */
  setTimer(callback: () => void, delayMs: number): CancelTimer;
}
