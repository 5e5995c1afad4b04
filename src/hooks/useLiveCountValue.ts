import {
  selectLiveCount,
  type LiveCount,
} from '../redux/selectors/live-count-selectors';
import { selectLiveRound } from '../redux/selectors/round-selectors';
import { useAppSelector } from './useAppSelector';

/**
 * One figure of the live count, updated on each check-in. It keeps its last value when the
 * round ends, so that the screen does not show zeros while it slides away.
 */
export function useLiveCountValue<Value extends number | boolean>(
  groupId: string,
  getValue: (liveCount: LiveCount) => Value,
): Value {
  const { value } = useAppSelector(
    state => ({
      isLive: selectLiveRound(state, groupId) !== undefined,
      value: getValue(selectLiveCount(state, groupId)),
    }),
    (previous, next) => !next.isLive || previous.value === next.value,
  );
  return value;
}
