import type { Clock } from '../../device/clock';

export class TimeoutError extends Error {
  constructor(timeoutMs: number) {
    super(`No result within ${timeoutMs} ms`);
    this.name = 'TimeoutError';
  }
}

/** Rejects with a TimeoutError unless `promise` settles within `timeoutMs`. */
export function applyTimeout<Value>(
  promise: Promise<Value>,
  timeoutMs: number,
  clock: Clock,
): Promise<Value> {
  return new Promise((resolve, reject) => {
    const cancelTimer = clock.setTimer(
      () => reject(new TimeoutError(timeoutMs)),
      timeoutMs,
    );
    promise.finally(cancelTimer).then(resolve, reject);
  });
}
