import type { Clock } from '../../device/clock';
import type { KeyValueStorage } from '../../device/storage';
import type { Unsubscribe } from '../../device/subscription';
import { createEmitter } from '../emitter';
import { createStoredValue } from '../storage/stored-value';

/** A smaller disagreement between the two clocks is drift, not a change of the time. */
const WALL_CLOCK_JUMP_MS = 1_000;

interface ClockCalibration {
  bootId: string;
  steadyMinusMonotonicMs: number;
  steadyMinusWallMs: number;
  serverMinusSteadyMs: number;
  isCalibrated: boolean;
}

export interface ServerClock {
  /** This phone's estimate of server time. */
  getServerTime(): number;
  /** A timeline that continues across launches and ignores changes of the wall clock. */
  getSteadyTime(): number;
  /** Server time minus steady time. */
  getOffset(): number;
  /** True once a reply has arrived since the phone last booted. */
  isCalibrated(): boolean;
  onOffsetChange(handler: () => void): Unsubscribe;
  /** Calibrates from a reply stamped `serverTime` to a request sent at `steadySentAt`. */
  recordReply(serverTime: number, steadySentAt: number): void;
}

export function createServerClock(
  clock: Clock,
  storage: KeyValueStorage,
): ServerClock {
  const stored = createStoredValue<ClockCalibration>(storage, 'clock');
  const offsetChanges = createEmitter<[]>();
  let calibration = stored.read() ?? {
    bootId: '',
    steadyMinusMonotonicMs: 0,
    steadyMinusWallMs: 0,
    serverMinusSteadyMs: 0,
    isCalibrated: false,
  };

  function updateCalibration(changes: Partial<ClockCalibration>): void {
    calibration = { ...calibration, ...changes };
    stored.tryWrite(calibration);
  }

  function getSteadyTime(): number {
    const steadyTime = Math.round(
      clock.getMonotonicTime() + calibration.steadyMinusMonotonicMs,
    );
    const steadyMinusWallMs = steadyTime - clock.getWallTime();
    const jumpMs = Math.abs(steadyMinusWallMs - calibration.steadyMinusWallMs);
    if (jumpMs > WALL_CLOCK_JUMP_MS) {
      updateCalibration({ steadyMinusWallMs });
    }
    return steadyTime;
  }

  // Only the wall clock can tell how long the phone was switched off.
  if (calibration.bootId !== clock.getBootId()) {
    const steadyTime = clock.getWallTime() + calibration.steadyMinusWallMs;
    updateCalibration({
      bootId: clock.getBootId(),
      isCalibrated: false,
      steadyMinusMonotonicMs: steadyTime - clock.getMonotonicTime(),
    });
  }

  return {
    getSteadyTime,
    getServerTime: () => getSteadyTime() + calibration.serverMinusSteadyMs,
    getOffset: () => calibration.serverMinusSteadyMs,
    isCalibrated: () => calibration.isCalibrated,
    onOffsetChange: offsetChanges.subscribe,
    recordReply(serverTime, steadySentAt) {
      // The server stamped the reply between sending and now, which bounds the offset. Moving
      // it no further than the nearer bound means that a slow reply cannot make it worse.
      const minimumMs = serverTime - getSteadyTime();
      const maximumMs = serverTime - steadySentAt;
      const currentMs = calibration.serverMinusSteadyMs;
      const boundedMs = Math.min(Math.max(currentMs, minimumMs), maximumMs);
      if (boundedMs !== currentMs || !calibration.isCalibrated) {
        updateCalibration({
          serverMinusSteadyMs: boundedMs,
          isCalibrated: true,
        });
        offsetChanges.emit();
      }
    },
  };
}
