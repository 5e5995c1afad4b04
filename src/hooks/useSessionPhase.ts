import type { Session } from '../domain/models';
import type { SessionPhase } from '../domain/session';
import { selectSessionPhase } from '../redux/selectors/session-selectors';
import { useAppSelector } from './useAppSelector';

export function useSessionPhase(session: Session): SessionPhase {
  return useAppSelector(
    state =>
      selectSessionPhase(state, session.groupId, session.id) ?? session.state,
  );
}
