import { useCallback, useEffect, useRef, useState } from 'react';
import { selectLiveCount } from '../redux/selectors/live-count-selectors';
import { selectLiveRound } from '../redux/selectors/round-selectors';
import { useDevice } from './useDevice';
import { useAccount } from './useServices';

/**
 * The live count, sampled every `intervalMs` instead of on each check-in. It keeps its last
 * value when the round ends, and for `durationMs` after a call of `pauseUpdates`.
 */
export function useLiveCountSnapshot(groupId: string, intervalMs: number) {
  const { store } = useAccount();
  const { clock } = useDevice();
  const [snapshot, setSnapshot] = useState(() =>
    selectLiveCount(store.getState(), groupId),
  );
  const pausedUntil = useRef(-Infinity);

  useEffect(() => {
    const timer = setInterval(() => {
      const state = store.getState();
      if (
        clock.getMonotonicTime() >= pausedUntil.current &&
        selectLiveRound(state, groupId)
      ) {
        setSnapshot(selectLiveCount(state, groupId));
      }
    }, intervalMs);
    return () => clearInterval(timer);
  }, [clock, groupId, intervalMs, store]);

  const pauseUpdates = useCallback(
    (durationMs: number) => {
      pausedUntil.current = clock.getMonotonicTime() + durationMs;
    },
    [clock],
  );

  return { snapshot, pauseUpdates };
}
