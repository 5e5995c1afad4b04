import type { Unsubscribe } from '../../src/device/subscription';

/** The lifetime of one launch. A function that it guards has no effect after `kill`. */
export class AppProcess {
  private isRunning = true;
  private readonly subscriptions = new Set<Unsubscribe>();

  guardCall<Args extends unknown[]>(call: (...args: Args) => void) {
    return (...args: Args): void => {
      if (this.isRunning) {
        call(...args);
      }
    };
  }

  /** After `kill` the promise never settles, so the caller's continuation never runs. */
  guardAsyncCall<Args extends unknown[], Result>(
    call: (...args: Args) => Promise<Result>,
  ) {
    return (...args: Args): Promise<Result> =>
      this.isRunning ? call(...args) : new Promise(() => {});
  }

  /** `kill` also ends the subscriptions made through the returned function. */
  guardSubscription<Handler>(subscribe: (handler: Handler) => Unsubscribe) {
    return (handler: Handler): Unsubscribe => {
      if (!this.isRunning) {
        return () => {};
      }
      const unsubscribe = subscribe(handler);
      this.subscriptions.add(unsubscribe);
      return unsubscribe;
    };
  }

  isAlive(): boolean {
    return this.isRunning;
  }

  kill(): void {
    this.isRunning = false;
    this.subscriptions.forEach(unsubscribe => unsubscribe());
  }
}
