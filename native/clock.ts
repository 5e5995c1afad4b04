import type { AppLifecycle } from '../src/device/app-lifecycle';
import type { CancelTimer, Clock } from '../src/device/clock';
import NativeClock from './specs/NativeClock';

export function createClock(lifecycle: AppLifecycle): Clock {
  // Read once: on iOS the native value follows changes to the wall clock.
  const bootId = NativeClock.getBootId();
  const getMonotonicTime = () => NativeClock.getMonotonicTime();

  // `setTimeout` follows the wall clock on iOS and omits sleep on Android, so
  // the deadline is rechecked on expiry and on every lifecycle change.
  function setTimer(callback: () => void, delayMs: number): CancelTimer {
    const deadline = getMonotonicTime() + delayMs;
    let timeoutId = setTimeout(handleTimeout, delayMs);
    const unsubscribe = lifecycle.onChange(rescheduleTimeout);

    function rescheduleTimeout() {
      clearTimeout(timeoutId);
      const remainingMs = Math.ceil(deadline - getMonotonicTime());
      timeoutId = setTimeout(handleTimeout, Math.max(0, remainingMs));
    }

    function handleTimeout() {
      if (getMonotonicTime() < deadline) {
        rescheduleTimeout();
        return;
      }
      cancelTimer();
      callback();
    }

    function cancelTimer() {
      clearTimeout(timeoutId);
      unsubscribe();
    }

    return cancelTimer;
  }

  return {
    getWallTime: () => Date.now(),
    getMonotonicTime,
    getBootId: () => bootId,
    setTimer,
  };
}
