import {
  selectLiveTotals,
  type LiveTotals,
} from '../redux/selectors/live-count-selectors';
import { selectLiveRound } from '../redux/selectors/round-selectors';
import { useAppSelector } from './useAppSelector';

/**
 * One figure of the live count, updated on each check-in. It keeps its last value when the
 * round ends, so that the screen does not show zeros while it slides away.
 */
export function useLiveCountValue<Value extends number | boolean>(
  groupId: string,
  getValue: (totals: LiveTotals) => Value,
): Value {
  const { value } = useAppSelector(
    state => ({
      isLive: selectLiveRound(state, groupId) !== undefined,
      value: getValue(selectLiveTotals(state, groupId)),
    }),
    (previous, next) => !next.isLive || previous.value === next.value,
  );
  return value;
}
