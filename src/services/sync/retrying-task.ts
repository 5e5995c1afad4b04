import type { AccountContext } from '../context';
import { ConnectionError, logError } from '../errors';
import { createBackoffTimer } from '../time/backoff-timer';

export interface RetryingTask {
  /** Starts the task unless it is running. Resolves once it has no work left. */
  run(): Promise<void>;
  /** As `run`, for a caller that does not wait: a failure is retried with backoff anyway. */
  trigger(): void;
}

/**
 * Repeats `runStep` while `hasWork`, one step at a time. A failed step is retried with backoff,
 * and at once when the network, the server or the app comes back.
 */
export function createRetryingTask(
  { device, scope }: AccountContext,
  hasWork: () => boolean,
  runStep: () => Promise<void>,
): RetryingTask {
  const backoff = createBackoffTimer(device.clock);
  let isRunning = false;
  let currentRun = Promise.resolve();

  async function runSteps(): Promise<void> {
    isRunning = true;
    try {
      while (!scope.isDisposed() && hasWork()) {
        await runStep();
        backoff.reset();
      }
    } catch (error) {
      if (!scope.isDisposed()) {
        backoff.schedule(trigger);
      }
      throw error;
    } finally {
      isRunning = false;
    }
  }

  function run(): Promise<void> {
    if (!isRunning) {
      currentRun = runSteps();
    }
    return currentRun;
  }

  function trigger(): void {
    run().catch(error => {
      if (!(error instanceof ConnectionError)) {
        logError(error);
      }
    });
  }

  function retryIfAvailable(isAvailable: boolean): void {
    if (isAvailable) {
      backoff.reset();
      // Deferred, so that the task's owner has finished constructing before the first run.
      Promise.resolve().then(trigger);
    }
  }

  scope.watch(state => state.status.isNetworkConnected, retryIfAvailable);
  scope.watch(state => state.status.isServerReachable, retryIfAvailable);
  scope.addCleanup(device.lifecycle.onChange(retryIfAvailable));
  scope.addCleanup(backoff.reset);
  return { run, trigger };
}
