import type { CancelTimer } from '../../device/clock';
import { createAppSelector } from '../../redux/selectors/create-selector';
import { selectLiveRounds } from '../../redux/selectors/round-selectors';
import { statusChanged } from '../../redux/slices/status-slice';
import type { AccountContext } from '../context';

const selectNextDeadline = createAppSelector(
  [
    selectLiveRounds,
    state => state.status.beaconEndTimes,
    state => state.status.currentTime,
  ],
  (rounds, beaconEndTimes, currentTime) => {
    const deadlines = [
      ...rounds.map(({ endsAt }) => endsAt),
      ...Object.values(beaconEndTimes),
    ];
    return Math.min(...deadlines.filter(deadline => deadline > currentTime));
  },
);

/** Updates the store's time only when that changes what a selector returns. */
export function trackCurrentTime(context: AccountContext): void {
  const { clock, device, scope, store } = context;
  let cancelTimer: CancelTimer | undefined;

  function updateTime(): void {
    store.dispatch(
      statusChanged({
        currentTime: clock.getServerTime(),
        clockOffsetMs: clock.getOffset(),
        timeZone: device.getTimeZone(),
      }),
    );
    scheduleUpdate();
  }

  function scheduleUpdate(): void {
    cancelTimer?.();
    const delayMs =
      selectNextDeadline(store.getState()) - clock.getServerTime();
    if (delayMs <= 0) {
      updateTime();
    } else if (Number.isFinite(delayMs)) {
      cancelTimer = device.clock.setTimer(updateTime, delayMs);
    }
  }

  updateTime();
  scope.watch(selectNextDeadline, scheduleUpdate);
  scope.addCleanup(clock.onOffsetChange(updateTime));
  scope.addCleanup(device.lifecycle.onChange(updateTime));
  scope.addCleanup(() => cancelTimer?.());
}
