import { useEffect, useState } from 'react';
import type { CancelTimer } from '../device/clock';
import { CAPTURE_WINDOW_MS } from '../domain/limits';
import { useDevice } from './useDevice';
import { useAccount } from './useServices';

/** Whole seconds until `endsAt`, a server time. Re-renders its caller once a second. */
export function useSecondsLeft(endsAt: number): number {
  const { clock } = useDevice();
  const { getServerTime } = useAccount().clock;
  const [remainingMs, setRemainingMs] = useState(
    () => endsAt - getServerTime(),
  );

  useEffect(() => {
    let cancelTimer: CancelTimer | undefined;
    function updateRemaining() {
      const nextRemainingMs = endsAt - getServerTime();
      setRemainingMs(nextRemainingMs);
      if (nextRemainingMs > 0) {
        cancelTimer = clock.setTimer(
          updateRemaining,
          nextRemainingMs % 1000 || 1000,
        );
      }
    }
    updateRemaining();
    return () => cancelTimer?.();
  }, [clock, endsAt, getServerTime]);

  return Math.ceil(
    Math.min(Math.max(remainingMs, 0), CAPTURE_WINDOW_MS) / 1000,
  );
}
