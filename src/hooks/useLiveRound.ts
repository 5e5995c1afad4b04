import { shallowEqual } from 'react-redux';
import {
  selectLiveRound,
  type LiveRound,
} from '../redux/selectors/round-selectors';
import { useAppSelector } from './useAppSelector';

export function useLiveRound(groupId: string): LiveRound | undefined {
  return useAppSelector(state => selectLiveRound(state, groupId), shallowEqual);
}
