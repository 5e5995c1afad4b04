import { useState } from 'react';
import { shallowEqual } from 'react-redux';
import {
  selectLiveRounds,
  type LiveRound,
} from '../redux/selectors/round-selectors';
import { useAppSelector } from './useAppSelector';

/** The round that the attendee's prompt is about. It outlasts the round, until dismissed. */
export function usePromptRound() {
  const [dismissedRoundIds, setDismissedRoundIds] = useState<string[]>([]);
  const [round, setRound] = useState<LiveRound | null>(null);
  const liveRound = useAppSelector(
    state =>
      selectLiveRounds(state).find(
        ({ role, roundId }) =>
          role === 'attendee' && !dismissedRoundIds.includes(roundId),
      ),
    shallowEqual,
  );

  if (liveRound && !shallowEqual(liveRound, round)) {
    setRound(liveRound);
  }

  function dismissRound() {
    if (round) {
      setDismissedRoundIds([...dismissedRoundIds, round.roundId]);
      setRound(null);
    }
  }

  return { round, dismissRound };
}
